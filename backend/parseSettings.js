import { pickBy } from 'es-toolkit';
import * as v from 'valibot';

const MIN_SECRET_LENGTH = 32;

/** Each key, once set, needs the settings that it lists. */
const DEPENDENT_SETTINGS = {
  LANGUAGE_MODEL_URL: ['LANGUAGE_MODEL_NAME'],
  TRANSCRIPTION_URL: ['TRANSCRIPTION_MODEL'],
  BILLING_CHECKOUT_URL: ['BILLING_PORTAL_URL', 'BILLING_OFFERS', 'BILLING_WEBHOOK_SECRET'],
};

// Every check has its own message, because a default message would quote a secret value.
const textSchema = v.string('must be a string');

const createUrlSchema = (...schemes) =>
  v.pipe(
    textSchema,
    v.check(
      (value) => URL.canParse(value) && schemes.some((scheme) => value.startsWith(`${scheme}://`)),
      `must be a URL with the scheme ${schemes.join(' or ')}`,
    ),
  );

const optionalTextSchema = v.optional(textSchema);
const optionalUrlSchema = v.optional(createUrlSchema('https', 'http'));

const settingsSchema = v.object(
  {
    MAIL_FROM: textSchema,
    SMTP_URL: createUrlSchema('smtps', 'smtp'),
    SIGN_IN_CODE_SECRET: v.pipe(
      textSchema,
      v.minLength(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
    ),
    RATE_FEED_URL: optionalUrlSchema,
    LANGUAGE_MODEL_URL: optionalUrlSchema,
    LANGUAGE_MODEL_NAME: optionalTextSchema,
    LANGUAGE_MODEL_API_KEY: optionalTextSchema,
    TRANSCRIPTION_URL: optionalUrlSchema,
    TRANSCRIPTION_MODEL: optionalTextSchema,
    TRANSCRIPTION_API_KEY: optionalTextSchema,
    BILLING_CHECKOUT_URL: optionalUrlSchema,
    BILLING_PORTAL_URL: optionalUrlSchema,
    BILLING_OFFERS: optionalTextSchema,
    BILLING_WEBHOOK_SECRET: optionalTextSchema,
  },
  'is not set',
);

/** An empty string counts as unset. Throws one error that names every missing or invalid setting. */
export function parseSettings(values) {
  const settings = pickBy(values, Boolean);
  const { output, issues = [] } = v.safeParse(settingsSchema, settings);
  const problems = [
    ...issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`),
    ...Object.entries(DEPENDENT_SETTINGS).flatMap(([name, dependentNames]) =>
      dependentNames
        .filter((dependentName) => settings[name] && !settings[dependentName])
        .map((dependentName) => `${dependentName} is required with ${name}`),
    ),
  ];
  if (problems.length > 0) throw new Error(`Invalid configuration: ${problems.join('; ')}`);
  return output;
}
