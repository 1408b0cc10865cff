import { onInit } from 'firebase-functions/core';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineJsonSecret, defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './createFunctions.js';
import { createServices } from './createServices.js';
import { parseSettings } from './parseSettings.js';

const OPTIONAL_PARAMETER_NAMES = [
  'RATE_FEED_URL',
  'LANGUAGE_MODEL_URL',
  'LANGUAGE_MODEL_NAME',
  'TRANSCRIPTION_URL',
  'TRANSCRIPTION_MODEL',
  'BILLING_CHECKOUT_URL',
  'BILLING_PORTAL_URL',
  'BILLING_OFFERS',
];

const requiredSecrets = [defineSecret('SMTP_URL'), defineSecret('SIGN_IN_CODE_SECRET')];
// Every declared secret must exist to deploy, so the optional ones share one JSON object.
const optionalSecrets = defineJsonSecret('OPTIONAL_SECRETS');
const parameters = [
  ...requiredSecrets,
  defineString('MAIL_FROM'),
  ...OPTIONAL_PARAMETER_NAMES.map((name) => defineString(name, { default: '' })),
];

setGlobalOptions({
  region: defineString('FUNCTIONS_REGION', { default: 'us-central1' }),
  secrets: [...requiredSecrets, optionalSecrets],
  maxInstances: 20,
});

// Parameters have no value while the Firebase CLI loads this file to deploy it.
const services = {};
onInit(() => {
  const values = Object.fromEntries(
    parameters.map((parameter) => [parameter.name, parameter.value()]),
  );
  Object.assign(services, createServices(parseSettings({ ...optionalSecrets.value(), ...values })));
});

export const { api, assistant, imports, billingWebhook, updateAccountSummaries, runDailyJobs } =
  createFunctions(services);
