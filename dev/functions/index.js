import './disableMetadataProbe.js';

import { createFunctions } from '@kinpurse/backend';
import { createRateFeedClient } from '@kinpurse/backend/services/rateFeedClient';
import { createSmtpMailer } from '@kinpurse/backend/services/smtpMailer';

import { billing } from '../standIns/billingProvider.mjs';
import { createLocalTranscriber } from '../standIns/transcriber.mjs';

export { billingProvider } from '../standIns/billingProvider.mjs';

export const { api, assistant, imports, billingWebhook, updateAccountSummaries } = createFunctions({
  // Getters, because the emulator discovers the functions without these environment variables.
  get mailer() {
    return createSmtpMailer({ url: process.env.SMTP_URL, from: 'Kinpurse <hello@kinpurse.test>' });
  },
  get rateFeed() {
    return createRateFeedClient({ url: process.env.RATE_FEED_URL });
  },
  languageModel: null,
  transcriber: createLocalTranscriber(),
  billing,
  signInCodeSecret: 'local-sign-in-code-secret',
  getCurrentTime: Date.now,
});
