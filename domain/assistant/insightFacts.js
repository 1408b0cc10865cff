import { addDays } from '../dates/index.js';
import { buildReportQuery } from './reportQuery.js';
import { buildReport } from './reports.js';
import { getPreviousMonthRange } from './totalsReports.js';

const MAX_FACT_COUNT = 5;
const DUE_SOON_DAY_COUNT = 7;
const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

/** Returns the queries, by name, whose data `listInsightFacts` needs. */
export function getInsightQueries(today) {
  const createQuery = (kind, period) => buildReportQuery({ kind, ...period }, { today });
  return {
    spending: createQuery('spending'),
    previousSpending: createQuery('spending', getPreviousMonthRange({ fromDate: today })),
    forecast: createQuery('forecast'),
    budget: createQuery('budget'),
    due: createQuery('due', { toDate: addDays(today, DUE_SOON_DAY_COUNT) }),
    goals: createQuery('goals'),
  };
}

/**
 * Lists what stands out this month, the most urgent first, as `{ kind, name, currency, amounts }`.
 * The facts hold totals and the names of categories and goals, and nothing of a single transaction.
 */
export function listInsightFacts(data) {
  const { spending, previousSpending, forecast, budget, due, goals } = Object.fromEntries(
    Object.entries(getInsightQueries(data.today)).map(([name, query]) => [
      name,
      buildReport(query, data),
    ]),
  );
  const findName = ({ categoryId, goalId }) =>
    (goalId ? data.goals : data.categories).find(({ id }) => id === (goalId ?? categoryId))?.name ??
    null;
  const createFact = (kind, row, amounts) => ({
    kind,
    name: findName(row),
    currency: row.currency ?? data.baseCurrency,
    amounts,
  });

  const categoryRows = spending.rows.filter((row) => findName(row) && row.amountMinor > 0);
  const [topRow] = categoryRows;
  const [risenRow] = categoryRows
    .map((row) => ({
      ...row,
      previousMinor: previousSpending.rows.find(({ categoryId }) => categoryId === row.categoryId)
        ?.amountMinor,
    }))
    .filter(({ amountMinor, previousMinor }) => previousMinor > 0 && amountMinor > previousMinor)
    .sort(
      (left, right) =>
        right.amountMinor - right.previousMinor - (left.amountMinor - left.previousMinor),
    );
  const overspentRow = budget.rows.find(({ state }) => state === 'over');
  const goalRow = goals.rows.find(({ neededThisMonthMinor }) => neededThisMonthMinor > 0);

  return [
    forecast.amountMinor < 0 && createFact('shortfall', {}, { amount: -forecast.amountMinor }),
    overspentRow &&
      createFact('overBudget', overspentRow, {
        amount: overspentRow.amountMinor - overspentRow.targetMinor,
      }),
    forecast.amountMinor > 0 && createFact('surplus', {}, { amount: forecast.amountMinor }),
    due.amountMinor > 0 && createFact('dueSoon', {}, { amount: due.amountMinor }),
    risenRow &&
      createFact('categoryRise', risenRow, {
        amount: risenRow.amountMinor,
        previous: risenRow.previousMinor,
      }),
    topRow &&
      createFact('topCategory', topRow, {
        amount: topRow.amountMinor,
        total: spending.amountMinor,
      }),
    goalRow && createFact('goalNeed', goalRow, { amount: goalRow.neededThisMonthMinor }),
  ]
    .filter(Boolean)
    .slice(0, MAX_FACT_COUNT);
}

/** Replaces each `{placeholder}` of a model's sentence with its entry in `values`. */
export function fillInsightTemplate(template, values) {
  return template.replace(PLACEHOLDER_PATTERN, (placeholder, name) =>
    Object.hasOwn(values, name) ? values[name] : placeholder,
  );
}

/** Tells whether a model's sentence states the figure of `fact`, and no number of its own. */
export function isInsightTemplateValid(template, { name, amounts }) {
  const placeholders = [...Object.keys(amounts), ...(name ? ['name'] : [])];
  const ownText = fillInsightTemplate(
    template,
    Object.fromEntries(placeholders.map((placeholder) => [placeholder, ''])),
  );
  return template.includes('{amount}') && !/[\d{}]|:\/\//.test(ownText);
}
