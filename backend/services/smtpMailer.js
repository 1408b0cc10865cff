const TIMEOUT_MS = 10_000;
const TIMEOUT_OPTION_NAMES = ['connectionTimeout', 'greetingTimeout', 'socketTimeout'];

/** @param url A Nodemailer connection URL, such as smtps://user:password@host:465. */
export function createSmtpMailer({ url, from }) {
  const connectionUrl = new URL(url);
  // Nodemailer's defaults, of up to ten minutes, outlast the app's request.
  for (const name of TIMEOUT_OPTION_NAMES) {
    if (!connectionUrl.searchParams.has(name)) connectionUrl.searchParams.set(name, TIMEOUT_MS);
  }

  return {
    async sendMail({ to, subject, text, html }) {
      const { createTransport } = await import('nodemailer');
      await createTransport(connectionUrl.href).sendMail({ from, to, subject, text, html });
    },
  };
}
