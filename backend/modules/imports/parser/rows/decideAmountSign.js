import { AMOUNT_SIGNS } from '@kinpurse/domain';

import { createAmbiguity } from './ambiguity.js';

const MIN_UNSIGNED_ROW_COUNT = 2;
const SUSPICIOUS_POSITIVE_SHARE = 0.8;

/**
 * Card statements and home-made expense lists write spending as positive amounts. Nothing in such a
 * file tells it from a savings account, so mostly positive rows without a direction are a question.
 */
export function decideAmountSign(rows, { knownSign, hasDirections, isSignUncertain }) {
  if (knownSign) return { amountSign: knownSign };

  const positiveRows = rows.filter(({ signedAmountMinor }) => signedAmountMinor > 0);
  const isMostlyPositive =
    positiveRows.length >= MIN_UNSIGNED_ROW_COUNT &&
    positiveRows.length >= rows.length * SUSPICIOUS_POSITIVE_SHARE;
  if (!isSignUncertain && (hasDirections || !isMostlyPositive)) return { amountSign: 'asWritten' };

  const examples = (isSignUncertain ? rows : positiveRows).map((row) => ({
    ...row,
    text: row.note,
  }));
  return {
    amountSign: 'asWritten',
    ambiguity: createAmbiguity('amountSign', AMOUNT_SIGNS, examples, (row, option) =>
      option === 'inverted' ? -row.signedAmountMinor : row.signedAmountMinor,
    ),
  };
}

export function invertRow(row) {
  const invertAmount = (item) => ({ ...item, signedAmountMinor: -item.signedAmountMinor });
  return { ...invertAmount(row), splits: row.splits?.map(invertAmount) ?? null };
}
