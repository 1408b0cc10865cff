import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as v from 'valibot';
import { accountInputSchema, validateTransactionInput } from './index.js';
import { ACCOUNTS, createInput, TODAY } from './testing/fixtures.js';

function validateFields(fields, previousInput) {
  const context = { accounts: ACCOUNTS, today: TODAY, userId: 'alex', previousInput };
  return validateTransactionInput(createInput(fields), context);
}

const createSplits = (...amounts) =>
  amounts.map((amountMinor) => ({ categoryId: 'food', amountMinor }));

describe('validateTransactionInput', () => {
  it('fills in omitted fields and clears those of other types', () => {
    const { input } = validateFields({
      type: 'income',
      isRefund: true,
      toAccountId: 'cash',
      note: ' pay ',
    });
    assert.deepEqual(
      input,
      createInput({
        type: 'income',
        categoryId: null,
        splits: null,
        tagIds: [],
        note: 'pay',
        isRefund: false,
        toAccountId: null,
        toAmountMinor: null,
      }),
    );
  });

  it('keeps toAmountMinor only between currencies', () => {
    const transfer = { type: 'transfer', toAmountMinor: 1070 };
    assert.equal(
      validateFields({ ...transfer, toAccountId: 'sterling' }).input.toAmountMinor,
      1070,
    );
    assert.equal(validateFields({ ...transfer, toAccountId: 'cash' }).input.toAmountMinor, null);
  });

  it('accepts both bounds of the date range', () => {
    for (const date of ['2022-03-15', '2029-03-15'])
      assert.equal(validateFields({ date }).input.date, date);
  });

  const invalidCases = [
    ['amountMinor', 'amountRequired', { amountMinor: null }],
    ['amountMinor', 'amountTooSmall', { amountMinor: 0 }],
    ['amountMinor', 'amountTooPrecise', { amountMinor: 1.5 }],
    ['amountMinor', 'amountTooLarge', { amountMinor: 1e11 }],
    ['currency', 'currencyInvalid', { currency: 'XXX' }],
    ['type', 'selectionRequired', { type: 'adjustment' }],
    ['date', 'dateInvalid', { date: '2027-02-30' }],
    ['date', 'dateTooEarly', { date: '2022-03-14' }],
    ['date', 'dateTooLate', { date: '2029-03-16' }],
    ['note', 'noteTooLong', { note: 'a'.repeat(501) }],
    ['tagIds', 'tooManyTags', { tagIds: Array.from({ length: 21 }, (_, index) => `tag${index}`) }],
    ['accountId', 'selectionRequired', { accountId: '../joint' }],
    ['accountId', 'accountUnavailable', { accountId: 'partnerPrivate' }],
    ['accountId', 'accountArchived', { accountId: 'archived' }],
    ['accountId', 'accountCurrencyMismatch', { accountId: 'sterling' }],
    ['splits', 'tooFewSplits', { splits: createSplits(1250) }],
    ['splits', 'tooManySplits', { splits: createSplits(250, ...Array(10).fill(100)) }],
    ['splits', 'splitSumMismatch', { splits: createSplits(1000, 249) }],
    ['splits.1.amountMinor', 'amountTooSmall', { splits: createSplits(1250, 0) }],
    ['toAccountId', 'destinationRequired', { type: 'transfer' }],
    ['toAccountId', 'transferSameAccount', { type: 'transfer', toAccountId: 'joint' }],
    ['toAccountId', 'accountUnavailable', { type: 'transfer', toAccountId: 'unknown' }],
    ['toAmountMinor', 'amountRequired', { type: 'transfer', toAccountId: 'sterling' }],
  ];
  for (const [field, key, fields] of invalidCases) {
    it(`reports ${key} on ${field}`, () => {
      assert.deepEqual(validateFields(fields), { field, errorCode: `validation.${key}` });
    });
  }

  it('keeps an old row of an archived account editable, until its date or account changes', () => {
    const previousInput = createInput({ accountId: 'archived', date: '2020-01-01' });
    const getErrorCode = (fields) =>
      validateFields({ ...previousInput, ...fields }, previousInput).errorCode;
    assert.equal(getErrorCode({ amountMinor: 5 }), undefined);
    assert.equal(getErrorCode({ date: '2020-01-02' }), 'validation.dateTooEarly');
    assert.equal(getErrorCode({ accountId: 'joint' }), 'validation.dateTooEarly');
  });
});

describe('accountInputSchema', () => {
  const account = {
    accountId: 'card',
    name: 'Card',
    type: 'card',
    currency: 'JPY',
    visibility: 'household',
  };
  const getErrorCode = (fields) =>
    v.safeParse(accountInputSchema, { ...account, ...fields }).issues?.[0].message;

  it('accepts a negative opening balance within the range of its currency', () => {
    assert.equal(getErrorCode({ openingBalanceMinor: -999_999_999 }), undefined);
    assert.equal(getErrorCode({ openingBalanceMinor: -1e9 }), 'validation.amountTooLarge');
  });

  it('requires a name of 1 to 60 characters', () => {
    assert.equal(getErrorCode({ name: '  ' }), 'validation.nameRequired');
    assert.equal(getErrorCode({ name: 'a'.repeat(61) }), 'validation.nameTooLong');
  });
});
