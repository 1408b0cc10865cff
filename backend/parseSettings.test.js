import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createServices } from './createServices.js';
import { parseSettings } from './parseSettings.js';

const REQUIRED_SETTINGS = {
  MAIL_FROM: 'Kinpurse <hello@example.test>',
  SMTP_URL: 'smtps://user:password@smtp.example.test',
  SIGN_IN_CODE_SECRET: 's'.repeat(32),
};
const SERVICE_URL = 'https://service.example.test/v1';
const BILLING_SETTINGS = {
  BILLING_CHECKOUT_URL: SERVICE_URL,
  BILLING_PORTAL_URL: SERVICE_URL,
  BILLING_WEBHOOK_SECRET: 'whsec_c2VjcmV0',
  BILLING_OFFERS: '[{"plan":"weekly","priceMinor":199,"currency":"EUR"}]',
};

const loadServices = (settings) =>
  createServices(parseSettings({ ...REQUIRED_SETTINGS, ...settings }));
const listNullNames = (services) => Object.keys(services).filter((name) => services[name] === null);

test('an optional service is null unless its address is set', () => {
  assert.deepEqual(listNullNames(loadServices({ RATE_FEED_URL: '' })), [
    'languageModel',
    'transcriber',
    'rateFeed',
    'billing',
  ]);
  const allSettings = {
    ...BILLING_SETTINGS,
    RATE_FEED_URL: SERVICE_URL,
    LANGUAGE_MODEL_URL: SERVICE_URL,
    LANGUAGE_MODEL_NAME: 'chat',
    TRANSCRIPTION_URL: SERVICE_URL,
    TRANSCRIPTION_MODEL: 'speech',
  };
  assert.deepEqual(listNullNames(loadServices(allSettings)), []);
});

test('the error names every missing setting', () => {
  assert.throws(() => parseSettings({ MAIL_FROM: '', LANGUAGE_MODEL_URL: SERVICE_URL }), {
    message:
      'Invalid configuration: MAIL_FROM is not set; SMTP_URL is not set; SIGN_IN_CODE_SECRET is not set; ' +
      'LANGUAGE_MODEL_NAME is required with LANGUAGE_MODEL_URL',
  });
});

test('the error names an invalid setting, and never quotes a secret', () => {
  for (const name of ['SMTP_URL', 'SIGN_IN_CODE_SECRET']) {
    assert.throws(
      () => loadServices({ [name]: 'private-value' }),
      ({ message }) => message.includes(name) && !message.includes('private-value'),
    );
  }
  assert.throws(
    () => loadServices({ ...BILLING_SETTINGS, BILLING_OFFERS: '[{}]' }),
    /BILLING_OFFERS/,
  );
});
