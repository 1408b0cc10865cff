import * as v from 'valibot';

export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const emailSchema = v.pipe(
  v.string('auth.invalidEmail'),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254, 'auth.invalidEmail'),
  v.rfcEmail('auth.invalidEmail'),
  v.regex(/@.+\../, 'auth.invalidEmail'),
);

const signInCodeSchema = v.pipe(
  v.string('auth.invalidCode'),
  v.digits('auth.invalidCode'),
  v.length(SIGN_IN_CODE_LENGTH, 'auth.invalidCode'),
);

export const signInRequestSchema = v.object({ email: emailSchema });

export const signInVerificationSchema = v.object({ email: emailSchema, code: signInCodeSchema });
