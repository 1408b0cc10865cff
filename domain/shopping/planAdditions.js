import Big from 'big.js';
import * as v from 'valibot';
import { LIMITS } from '../validation/index.js';
import { findItemByName } from './itemChanges.js';
import { MAX_QUANTITY, shoppingItemInputSchema } from './shoppingSchemas.js';

const addQuantities = (left, right) => Math.min(MAX_QUANTITY, new Big(left).plus(right).toNumber());

/**
 * Sorts parsed `entries` into `additions`, priced from `suggestions`, and `increases`, which are
 * `listedItems` with a raised `qty`. Returns `{ errorCode, name }` if any entry cannot be added.
 */
export function planShoppingAdditions(entries, { listedItems, suggestions }) {
  const additions = [];
  const increases = [];
  for (const { name, qty } of entries) {
    const { issues } = v.safeParse(shoppingItemInputSchema, { name, qty });
    if (issues) return { errorCode: issues[0].message, name };

    const plannedItem = findItemByName([...additions, ...increases], name);
    const listedItem = findItemByName(listedItems, name);
    if (plannedItem) plannedItem.qty = addQuantities(plannedItem.qty, qty);
    else if (listedItem) increases.push({ ...listedItem, qty: addQuantities(listedItem.qty, qty) });
    else
      additions.push({ name, qty, estPrice: findItemByName(suggestions, name)?.estPrice ?? null });

    if (additions.length > 0 && listedItems.length + additions.length > LIMITS.itemsPerList) {
      return { errorCode: 'shopping.listFull', name };
    }
  }
  return { additions, increases };
}
