import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@kinpurse/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';

const MAX_ATTEMPT_COUNT = 5;
const CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MINUTES * millisecondsInMinute;

/** Keyed, because an unkeyed hash of an address or of eight digits can be brute-forced. */
export function computeKeyedHash({ services }, ...values) {
  return createHmac('sha256', services.signInCodeSecret)
    .update(JSON.stringify(values))
    .digest('hex');
}

const getCodePath = (context, email) => `signInCodes/${computeKeyedHash(context, email)}`;

/** Replaces the code of `email` and returns it, or returns null if this request already issued one. */
export async function issueCode(context, email) {
  const path = getCodePath(context, email);
  const requestHash = computeKeyedHash(context, context.idempotencyKey);
  const record = await context.store.getDocument(path);
  if (record?.issuedBy === requestHash && record.expiresAt > context.now) return null;

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const expiresAt = context.now + CODE_LIFETIME_MS;
  context.store.setUnsyncedDocument(path, {
    codeHash: computeKeyedHash(context, email, code),
    attemptCount: 0,
    issuedBy: requestHash,
    expiresAt,
    purgeAt: Timestamp.fromMillis(expiresAt),
  });
  return code;
}

export function revokeCode(context, email) {
  context.store.eraseDocument(getCodePath(context, email));
}

/** Returns null on success, or an error code. Throwing would roll the attempt count back. */
export async function redeemCode(context, { email, code }) {
  const path = getCodePath(context, email);
  const record = await context.store.getDocument(path);
  if (!record || record.expiresAt <= context.now) return 'auth.codeExpired';
  if (record.attemptCount >= MAX_ATTEMPT_COUNT) return 'auth.tooManyAttempts';

  const codeHash = computeKeyedHash(context, email, code);
  if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(record.codeHash))) {
    const attemptCount = record.attemptCount + 1;
    context.store.setUnsyncedDocument(path, { attemptCount }, { merge: true });
    return attemptCount < MAX_ATTEMPT_COUNT ? 'auth.wrongCode' : 'auth.tooManyAttempts';
  }
  revokeCode(context, email);
  return null;
}
