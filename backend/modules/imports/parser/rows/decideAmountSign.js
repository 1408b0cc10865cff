import { AMOUNT_SIGNS } from '@kinpurse/domain';

import { countMatches } from '../../aggregates.js';
import { containsKeyword, isKeyword } from '../values/keywordText.js';
import { createAmbiguity } from './ambiguity.js';

const SHORT_FILE_ROW_COUNT = 12;
const EXAMINED_NOTE_COUNT = 200;

const isIncomeNote = (note) => containsKeyword('income', note);
const isRepaymentNote = (note) => containsKeyword('cardRepayment', note);
const isCardCreditNote = (note) => containsKeyword('refund', note) || isKeyword('payment', note);
const listNotes = (rows) => rows.slice(0, EXAMINED_NOTE_COUNT).map(({ note }) => note);

/** In a short file, one salary or refund among the positive rows shows which way the signs go. */
function isSignConfirmed(positiveRows, negativeRows) {
  const hasInflowNote = (rows) =>
    rows.some(({ note }) => isIncomeNote(note) || containsKeyword('refund', note));
  return (
    negativeRows.length > 0 &&
    positiveRows.length + negativeRows.length <= SHORT_FILE_ROW_COUNT &&
    hasInflowNote(positiveRows) &&
    !hasInflowNote(negativeRows) &&
    !negativeRows.some(({ note }) => isRepaymentNote(note) || isCardCreditNote(note))
  );
}

function mayBeInverted(positiveRows, negativeRows, hasRunningBalance) {
  if (positiveRows.length < negativeRows.length) return false;
  const [positiveNotes, negativeNotes] = [positiveRows, negativeRows].map(listNotes);
  if (negativeRows.length === 0) return !positiveNotes.every(isIncomeNote);
  if (negativeNotes.some(isRepaymentNote)) return true;
  if (countMatches(positiveNotes, isIncomeNote) >= positiveNotes.length / 3) return false;
  // Few card statements have a running balance, and only payments and refunds lower theirs.
  if (hasRunningBalance) {
    return negativeNotes.every(
      (note) => containsKeyword('payment', note) || isCardCreditNote(note),
    );
  }

  const rowCount = positiveRows.length + negativeRows.length;
  const suspiciousShare = rowCount <= SHORT_FILE_ROW_COUNT ? 0.7 : 0.6;
  return positiveRows.length >= rowCount * suspiciousShare || negativeNotes.some(isCardCreditNote);
}

/**
 * Card statements and home-made expense lists write spending as positive amounts. Only the notes tell
 * such a file from a savings account, so mostly positive rows that do not read as income are a question.
 */
export function decideAmountSign(
  rows,
  { chosenSign, defaultSign, hasDirections, hasRunningBalance, isSignUncertain },
) {
  if (chosenSign) return { amountSign: chosenSign };

  const positiveRows = rows.filter(({ signedAmountMinor }) => signedAmountMinor > 0);
  const negativeRows = rows.filter(({ signedAmountMinor }) => signedAmountMinor < 0);
  const amountSign = defaultSign ?? 'asWritten';
  const isAmbiguous = defaultSign
    ? defaultSign === 'inverted' && negativeRows.length > positiveRows.length + 1
    : !isSignConfirmed(positiveRows, negativeRows) &&
      (isSignUncertain ||
        (!hasDirections && mayBeInverted(positiveRows, negativeRows, hasRunningBalance)));
  if (!isAmbiguous) return { amountSign };

  const exampleRows = isSignUncertain || defaultSign ? rows : positiveRows;
  const examples = exampleRows.map((row) => ({ ...row, text: row.note }));
  return {
    amountSign,
    ambiguity: createAmbiguity('amountSign', AMOUNT_SIGNS, examples, (row, option) =>
      option === 'inverted' ? -row.signedAmountMinor : row.signedAmountMinor,
    ),
  };
}

export function invertRow(row) {
  const invertAmount = (item) => ({ ...item, signedAmountMinor: -item.signedAmountMinor });
  return { ...invertAmount(row), splits: row.splits?.map(invertAmount) ?? null };
}
