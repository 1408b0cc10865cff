import { parseAmountText, resolveAmountMinor } from '../values/amountText.js';

const COMPARED_ROW_COUNT = 200;
const MIN_AGREEMENT_SHARE = 0.6;
// Any currency with three decimals: the figures are only compared with each other.
const COMPARISON_FORMAT = { currency: 'KWD', decimalSeparator: '.' };

function readFigures(rows, columnIndex) {
  return rows.slice(0, COMPARED_ROW_COUNT).map(({ cells }) => {
    const amount = parseAmountText(cells[columnIndex] ?? '');
    return amount && resolveAmountMinor(amount, COMPARISON_FORMAT);
  });
}

/** True if one column changes from row to row by the other, whether oldest or newest is first. */
export function isRunningBalance(rows, { balanceIndex, amountIndex }) {
  const balances = readFigures(rows, balanceIndex);
  const amounts = readFigures(rows, amountIndex);
  return [-1, 1].some((previousOffset) => {
    const agreements = amounts.flatMap((amount, index) => {
      const previousBalance = balances[index + previousOffset] ?? null;
      if (!amount || balances[index] === null || previousBalance === null) return [];
      return Math.abs(balances[index] - previousBalance) === Math.abs(amount);
    });
    return agreements.filter(Boolean).length > agreements.length * MIN_AGREEMENT_SHARE;
  });
}
