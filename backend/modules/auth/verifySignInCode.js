import { signInVerificationSchema } from '@kinpurse/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { createOperationError, defineOperation, enforceRateLimit } from '../../shared/index.js';
import { findOrCreateUser } from './findOrCreateUser.js';
import { computeKeyedHash, redeemCode } from './signInCodes.js';

const CLIENT_LIMIT = { maxCount: 100, windowMs: 15 * millisecondsInMinute };

export const verifySignInCode = defineOperation({
  access: 'public',
  inputSchema: signInVerificationSchema,
  isAtomic: false,
  async handle(context, input) {
    const { auth, clientAddress, runTransaction } = context;
    const key = computeKeyedHash(context, 'verifySignInCode', clientAddress);
    await enforceRateLimit(context, { key, ...CLIENT_LIMIT });

    const errorCode = await runTransaction((transactionContext) =>
      redeemCode(transactionContext, input),
    );
    if (errorCode) throw createOperationError('permission-denied', errorCode);
    return { token: await auth.createCustomToken(await findOrCreateUser(auth, input.email)) };
  },
});
