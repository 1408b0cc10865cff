import { DATE_ORDERS } from '@kinpurse/domain';

import { countMatches } from '../../collections.js';
import { createAmbiguity } from './ambiguity.js';

function measureSpan(dates, order) {
  const sortedDates = dates.flatMap(({ readings }) => readings[order] ?? []).sort();
  return Date.parse(sortedDates.at(-1)) - Date.parse(sortedDates[0]);
}

/** The orders that the column leaves possible, most likely first. */
function listPossibleOrders(dates) {
  const countValid = (order) => countMatches(dates, ({ readings }) => readings[order]);
  const [best, ...others] = DATE_ORDERS.filter(countValid)
    .map((order) => ({ order, validCount: countValid(order), span: measureSpan(dates, order) }))
    .sort((first, second) => second.validCount - first.validCount || first.span - second.span);
  const isRival = ({ order, validCount }) =>
    // Nearly any date with a two-digit year also reads year first, so that order must be the best.
    order !== 'ymd' &&
    dates.some(({ readings }) =>
      validCount === best.validCount
        ? readings[order] !== readings[best.order]
        : readings[order] && !readings[best.order],
    );
  return [best, ...others.filter(isRival)].map(({ order }) => order);
}

/** Decides the field order from all of a column's distinct `{ text, readings }` dates. */
export function decideDateOrder(allDates, { chosenOrder, defaultOrder }) {
  const dates = allDates.filter(({ readings }) => readings && !readings.isFixed);
  if (dates.length === 0) return { dateOrder: null };
  if (chosenOrder) return { dateOrder: chosenOrder };

  const possibleOrders = listPossibleOrders(dates);
  const readsAllDates = (order) => dates.every(({ readings }) => readings[order]);
  if (possibleOrders.includes(defaultOrder) && readsAllDates(defaultOrder)) {
    return { dateOrder: defaultOrder };
  }
  // No country writes the month first with dots.
  const excludesMonthFirst =
    readsAllDates('dmy') && dates.every(({ readings }) => readings.isDotted);
  const options = possibleOrders.filter((order) => !(excludesMonthFirst && order === 'mdy'));
  if (options.length === 1) return { dateOrder: options[0] };

  const examples = dates.filter(({ readings }) => readings[options[0]] !== readings[options[1]]);
  return {
    dateOrder: options[0],
    ambiguity: createAmbiguity(
      'dateOrder',
      DATE_ORDERS.filter((order) => options.includes(order)),
      examples,
      ({ readings }, order) => readings[order],
    ),
  };
}
