import { getSupportedLanguage, SIGN_IN_CODE_LIFETIME_MINUTES } from '@kinpurse/domain';

const MAIL_TEXTS = {
  en: {
    title: 'Your Kinpurse sign-in code',
    instruction: `Enter it in the app. It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
    warning: 'Never share this code. If you didn’t ask for it, you can ignore this e-mail.',
  },
  es: {
    title: 'Tu código de acceso a Kinpurse',
    instruction: `Escríbelo en la app. Sirve una sola vez, durante ${SIGN_IN_CODE_LIFETIME_MINUTES} minutos.`,
    warning: 'No compartas este código. Si no lo has pedido, puedes ignorar este correo.',
  },
  fr: {
    title: 'Votre code de connexion Kinpurse',
    instruction: `Saisissez-le dans l’application. Il est valable une seule fois, pendant ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
    warning: 'Ne partagez jamais ce code. Si vous ne l’avez pas demandé, ignorez cet e-mail.',
  },
  el: {
    title: 'Ο κωδικός σύνδεσής σας στο Kinpurse',
    instruction: `Πληκτρολογήστε τον στην εφαρμογή. Ισχύει μία φορά, για ${SIGN_IN_CODE_LIFETIME_MINUTES} λεπτά.`,
    warning: 'Μην κοινοποιείτε αυτόν τον κωδικό. Αν δεν τον ζητήσατε, αγνοήστε αυτό το μήνυμα.',
  },
};

/** The subject omits `code`, because a locked phone shows subjects. */
export function buildSignInMail({ email, code, locale }) {
  const language = getSupportedLanguage(locale);
  const { title, instruction, warning } = MAIL_TEXTS[language];
  return {
    to: email,
    subject: title,
    text: [title, code, instruction, warning].join('\n\n'),
    html: `<div lang="${language}" style="max-width:420px;margin:0 auto;padding:32px 16px;font-family:system-ui,sans-serif;color:#1E293B">
  <h1 style="font-size:20px">${title}</h1>
  <p style="padding:20px;border-radius:16px;background:#F3EEFE;color:#6D28D9;font-size:32px;font-weight:700;letter-spacing:6px;text-align:center">${code}</p>
  <p>${instruction}</p>
  <p style="color:#475569;font-size:14px">${warning}</p>
</div>`,
  };
}
