import { signInRequestSchema } from '@kinpurse/domain';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import * as logger from 'firebase-functions/logger';
import { createOperationError, defineOperation, enforceRateLimit } from '../../shared/index.js';
import { computeKeyedHash, issueCode, revokeCode } from './signInCodes.js';
import { buildSignInMail } from './signInMail.js';

const SHORT_WINDOW_MS = 15 * millisecondsInMinute;

// One client address can be a whole office or a mobile carrier's gateway.
const REQUEST_LIMITS = [
  { scope: 'clientAddress', maxCount: 40, windowMs: SHORT_WINDOW_MS },
  { scope: 'email', maxCount: 5, windowMs: SHORT_WINDOW_MS },
  { scope: 'email', maxCount: 30, windowMs: millisecondsInDay },
];

/** Never looks the address up, so neither the reply nor its timing shows whether it is known. */
export const requestSignInCode = defineOperation({
  access: 'public',
  inputSchema: signInRequestSchema,
  isAtomic: false,
  async handle(context, { email }) {
    const { clientAddress, locale, runTransaction, services } = context;
    const scopeValues = { clientAddress, email };
    for (const { scope, ...limit } of REQUEST_LIMITS) {
      const key = computeKeyedHash(context, 'requestSignInCode', scope, scopeValues[scope]);
      await enforceRateLimit(context, { key, ...limit });
    }

    const code = await runTransaction((transactionContext) => issueCode(transactionContext, email));
    if (!code) return;
    try {
      await services.mailer.sendMail(buildSignInMail({ email, code, locale }));
    } catch (error) {
      // An SMTP error's message can quote the recipient.
      logger.error('sendMail failed', { code: error.code, responseCode: error.responseCode });
      await runTransaction((transactionContext) => revokeCode(transactionContext, email));
      throw createOperationError('unavailable', 'auth.mailFailed');
    }
  },
});
