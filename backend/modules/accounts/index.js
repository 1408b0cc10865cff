import { deleteAccount } from './deleteAccount.js';
import { reconcileAccount } from './reconcileAccount.js';
import { saveAccount } from './saveAccount.js';

export { removeAccount } from './deleteAccount.js';
export { getOpeningRowPath } from './openingBalance.js';
export { queryBalance } from './queryBalance.js';

export const operations = { saveAccount, deleteAccount, reconcileAccount };
