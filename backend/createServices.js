import { createBilling } from './services/billing.js';
import { createLanguageModelClient } from './services/languageModelClient.js';
import { createRateFeedClient } from './services/rateFeedClient.js';
import { createSmtpMailer } from './services/smtpMailer.js';
import { createTranscriptionClient } from './services/transcriptionClient.js';

function createBillingFromSettings(settings) {
  try {
    return createBilling({
      checkoutUrl: settings.BILLING_CHECKOUT_URL,
      portalUrl: settings.BILLING_PORTAL_URL,
      webhookSecret: settings.BILLING_WEBHOOK_SECRET,
      offersJson: settings.BILLING_OFFERS,
    });
  } catch (cause) {
    throw new Error(`Invalid configuration: BILLING_OFFERS: ${cause.message}`, { cause });
  }
}

const createIfConfigured = (url, createClient) => (url ? createClient(url) : null);

/** Returns the `services` of `createFunctions` for the output of `parseSettings`. */
export function createServices(settings) {
  return {
    mailer: createSmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    languageModel: createIfConfigured(settings.LANGUAGE_MODEL_URL, (baseUrl) =>
      createLanguageModelClient({
        baseUrl,
        apiKey: settings.LANGUAGE_MODEL_API_KEY,
        model: settings.LANGUAGE_MODEL_NAME,
      }),
    ),
    transcriber: createIfConfigured(settings.TRANSCRIPTION_URL, (baseUrl) =>
      createTranscriptionClient({
        baseUrl,
        apiKey: settings.TRANSCRIPTION_API_KEY,
        model: settings.TRANSCRIPTION_MODEL,
      }),
    ),
    rateFeed: createIfConfigured(settings.RATE_FEED_URL, (url) => createRateFeedClient({ url })),
    billing: createBillingFromSettings(settings),
    signInCodeSecret: settings.SIGN_IN_CODE_SECRET,
    getCurrentTime: Date.now,
  };
}
