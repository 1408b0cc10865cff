import { AMOUNT_SIGNS } from '@kinpurse/domain';

import { containsKeyword } from '../values/keywordText.js';
import { createAmbiguity } from './ambiguity.js';

const MIN_UNSIGNED_ROW_COUNT = 2;
const SHORT_FILE_ROW_COUNT = 8;

function mayBeInverted(rows, positiveCount) {
  const isCardRepayment = ({ signedAmountMinor, note }) =>
    signedAmountMinor < 0 && containsKeyword('cardRepayment', note);
  const suspiciousShare = rows.length <= SHORT_FILE_ROW_COUNT ? 0.8 : 0.6;
  return (
    positiveCount >= Math.max(rows.length * suspiciousShare, MIN_UNSIGNED_ROW_COUNT) ||
    (positiveCount >= rows.length / 2 && rows.some(isCardRepayment))
  );
}

/**
 * Card statements and home-made expense lists write spending as positive amounts. Nothing in such a
 * file tells it from a savings account, so mostly positive rows without a direction are a question.
 */
export function decideAmountSign(rows, { knownSign, hasDirections, isSignUncertain }) {
  if (knownSign) return { amountSign: knownSign };

  const positiveRows = rows.filter(({ signedAmountMinor }) => signedAmountMinor > 0);
  if (!isSignUncertain && (hasDirections || !mayBeInverted(rows, positiveRows.length))) {
    return { amountSign: 'asWritten' };
  }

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
