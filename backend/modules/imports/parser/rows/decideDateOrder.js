import { DATE_ORDERS } from '@kinpurse/domain';

import { countMatches } from '../../aggregates.js';
import { parseDateText } from '../values/dateText.js';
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
  const isAlternative = ({ order, validCount }) =>
    // Nearly any date with a two-digit year also reads year first, so that order must be the best.
    order !== 'ymd' &&
    dates.some(({ readings }) =>
      validCount === best.validCount
        ? readings[order] !== readings[best.order]
        : readings[order] && !readings[best.order],
    );
  return [best, ...others.filter(isAlternative)].map(({ order }) => order);
}

/** Keeps the orders that also read the file's other date column, if any order does. */
function narrowOrders(orders, otherDateTexts) {
  const otherReadings = otherDateTexts.flatMap((text) => parseDateText(text) ?? []);
  const fittingOrders = orders.filter((order) => otherReadings.every((item) => item[order]));
  return fittingOrders.length > 0 ? fittingOrders : orders;
}

/** Decides the field order from all of a column's distinct `{ text, readings }` dates. */
export function decideDateOrder(
  allDates,
  { chosenOrder, defaultOrder, otherDateTexts = [], hasDecimalComma },
) {
  const dates = allDates.filter(({ readings }) => readings && !readings.isFixed);
  if (dates.length === 0) return { dateOrder: null };
  if (chosenOrder) return { dateOrder: chosenOrder };

  let options = listPossibleOrders(dates);
  const readsAllDates = (order) => dates.every(({ readings }) => readings[order]);
  if (options.every(readsAllDates)) options = narrowOrders(options, otherDateTexts);
  const fitsColumn = (order) => options.includes(order) && readsAllDates(order);
  if (fitsColumn(defaultOrder)) return { dateOrder: defaultOrder };
  if (fitsColumn('dmy') && fitsColumn('mdy') && dates.every(({ readings }) => readings.isDotted)) {
    // A few programs write the month first with dots, but no locale with a decimal comma does.
    options = options.filter((order) => order !== 'mdy').concat(hasDecimalComma ? [] : 'mdy');
  }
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
