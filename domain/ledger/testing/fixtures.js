import { buildTransactionRows } from '../transactionRows.js';

export const TODAY = '2027-03-15';

const createAccount = (id, currency, fields) => ({
  id,
  currency,
  ownerUserId: 'alex',
  visibility: 'household',
  ...fields,
});

export const ACCOUNTS = [
  createAccount('joint', 'EUR'),
  createAccount('cash', 'EUR'),
  createAccount('sterling', 'GBP'),
  createAccount('archived', 'EUR', { archived: true }),
  createAccount('ownPrivate', 'EUR', { visibility: 'private_amounts' }),
  createAccount('partnerPrivate', 'EUR', { visibility: 'private_amounts', ownerUserId: 'sam' }),
];

export const ROW_OPTIONS = { id: 'row', accounts: ACCOUNTS, userId: 'alex', now: 1000 };

export function createInput(fields) {
  return {
    type: 'expense',
    accountId: 'joint',
    amountMinor: 1250,
    currency: 'EUR',
    date: TODAY,
    ...fields,
  };
}

export function createRows(fields, options) {
  return buildTransactionRows(createInput(fields), { ...ROW_OPTIONS, ...options });
}
