import { groupItems } from '../collections/index.js';
import { compareChronologically, countDaysBetween } from '../dates/index.js';
import { foldText } from '../ledger/index.js';
import { findOccurrenceAfter } from '../planning/index.js';

/** The number of days of history that `findChargePatterns` needs. */
export const CHARGE_HISTORY_DAY_COUNT = 120;

const RECENT_INCREASE_DAY_COUNT = 45;

// Monthly bills vary in amount. Weekly shopping does too but is not a bill, so it must not match.
const CADENCES = [
  { frequency: 'weekly', interval: 1, gapDays: [6, 8], chargeCount: 4, tolerancePercent: 0 },
  { frequency: 'weekly', interval: 2, gapDays: [13, 15], chargeCount: 3, tolerancePercent: 0 },
  { frequency: 'monthly', interval: 1, gapDays: [26, 35], chargeCount: 3, tolerancePercent: 25 },
];

// Digits and punctuation are dropped because statements append references and dates to a payee.
const getPayeeKey = (note) =>
  foldText(note ?? '')
    .replace(/[\s!-@]+/g, ' ')
    .trim();

function getSeriesKey({ accountId, note, scheduleId }) {
  const payeeKey = getPayeeKey(note) || scheduleId;
  return payeeKey && `${accountId}/${payeeKey}`;
}

function groupCharges(transactions, today) {
  const expenses = transactions.filter(
    (row) => row.type === 'expense' && !row.isRefund && !row.deleted && row.date <= today,
  );
  return [...groupItems(expenses, getSeriesKey)]
    .filter(([seriesKey]) => seriesKey)
    .map(([, charges]) => charges.sort((left, right) => compareChronologically(right, left)));
}

/** Returns the cadence of the newest of `charges` (newest first), unless the series has lapsed. */
function findCadence(charges, today) {
  return CADENCES.find(
    ({ gapDays: [minGapDays, maxGapDays], chargeCount }) =>
      charges.length >= chargeCount &&
      countDaysBetween(charges[0].date, today) <= maxGapDays * 1.5 &&
      charges.slice(1, chargeCount).every((charge, index) => {
        const gapDays = countDaysBetween(charge.date, charges[index].date);
        return gapDays >= minGapDays && gapDays <= maxGapDays;
      }),
  );
}

/** An increase needs two equal charges before it, which separates a price from a varying bill. */
function findPriceIncrease({ charges }, today) {
  const [charge] = charges;
  const oldPriceIndex = charges.findIndex(({ amountMinor }) => amountMinor !== charge.amountMinor);
  if (oldPriceIndex === -1) return null;
  const previousAmountMinor = charges[oldPriceIndex].amountMinor;
  const increaseDate = charges[oldPriceIndex - 1].date;
  const isRecentIncrease =
    previousAmountMinor < charge.amountMinor &&
    previousAmountMinor === charges[oldPriceIndex + 1]?.amountMinor &&
    countDaysBetween(increaseDate, today) <= RECENT_INCREASE_DAY_COUNT;
  return isRecentIncrease ? { charge, previousAmountMinor, increaseDate } : null;
}

function isCoveredBySchedule(charge, { template }) {
  const hasSamePayee = getPayeeKey(template.note) === getPayeeKey(charge.note);
  const hasSameTerms =
    template.accountId === charge.accountId &&
    template.categoryId === charge.categoryId &&
    template.amountMinor === charge.amountMinor;
  return template.type === 'expense' && (hasSamePayee || hasSameTerms);
}

function findUnscheduledCharge({ charges, cadence }, schedules) {
  const { frequency, interval, chargeCount, tolerancePercent } = cadence;
  const [charge] = charges;
  const hasStableAmount = charges
    .slice(0, chargeCount)
    .every(
      ({ amountMinor }) =>
        Math.abs(amountMinor - charge.amountMinor) * 100 <= charge.amountMinor * tolerancePercent,
    );
  const isScheduled =
    charge.scheduleId || schedules.some((schedule) => isCoveredBySchedule(charge, schedule));
  if (!hasStableAmount || isScheduled) return null;
  const nextDate = findOccurrenceAfter(
    { frequency, interval, startDate: charge.date },
    charge.date,
  );
  return { charge, frequency, interval, nextDate };
}

/**
 * Finds expenses that repeat at a regular interval with the same account and payee. In each result,
 * `charge` is the newest row of its series.
 *
 * Returns `priceIncreases` as `{ charge, previousAmountMinor, increaseDate }`, and
 * `unscheduledCharges` as `{ charge, frequency, interval, nextDate }`.
 */
export function findChargePatterns(transactions, { schedules, today }) {
  const seriesList = groupCharges(transactions, today)
    .map((charges) => ({ charges, cadence: findCadence(charges, today) }))
    .filter(({ cadence }) => cadence);
  return {
    priceIncreases: seriesList.flatMap((series) => findPriceIncrease(series, today) ?? []),
    unscheduledCharges: seriesList.flatMap(
      (series) => findUnscheduledCharge(series, schedules) ?? [],
    ),
  };
}
