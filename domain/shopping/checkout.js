import Big from 'big.js';
import { convertAmount, getRateIndex } from '../money/index.js';
import { getItemAddedAt, groupShoppingChanges, mergeShoppingItem } from './itemChanges.js';

/** Returns quantity × unit price in the price's currency, rounded once. */
export function computeItemTotalMinor({ qty, estPrice }) {
  return new Big(estPrice.amountMinor).times(qty).round(0, Big.roundHalfUp).toNumber();
}

/** Totals `items` in `currency`. An item with no price, or no rate for it, counts as unpriced. */
export function estimateShoppingTotal(items, { currency, date, rates }) {
  const estimate = { totalMinor: 0, unpricedCount: 0 };
  const target = { toCurrency: currency, date, rates: getRateIndex(rates) };
  for (const item of items) {
    const conversion = { ...target, fromCurrency: item.estPrice?.currency };
    const amountMinor = item.estPrice && convertAmount(computeItemTotalMinor(item), conversion);
    if (amountMinor === null) estimate.unpricedCount += 1;
    else estimate.totalMinor += amountMinor;
  }
  return estimate;
}

/**
 * Finds items that several devices checked out, as `{ checkouts: [{ checkoutId, userId }], items }`
 * for each set of check-outs. Adding or removing an item afterwards resolves its conflict.
 */
export function listCheckoutConflicts(changes) {
  const conflicts = new Map();
  for (const itemChanges of groupShoppingChanges(changes).values()) {
    const checkoutChanges = itemChanges.filter(({ fields }) => fields.checkoutId?.value);
    if (checkoutChanges.length < 2) continue;
    const item = mergeShoppingItem(itemChanges);
    const checkouts = checkoutChanges
      .filter(({ fields }) => fields.checkoutId.updatedAt > getItemAddedAt(item))
      .map(({ fields, createdBy }) => ({ checkoutId: fields.checkoutId.value, userId: createdBy }));
    if (checkouts.length < 2) continue;
    const id = checkouts
      .map(({ checkoutId }) => checkoutId)
      .sort()
      .join();
    if (!conflicts.has(id)) conflicts.set(id, { id, checkouts, items: [] });
    conflicts.get(id).items.push(item);
  }
  return [...conflicts.values()];
}
