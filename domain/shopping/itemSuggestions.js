import { foldText } from '../ledger/index.js';
import { isItemOnList } from './itemChanges.js';

/**
 * Returns `{ name, foldedName, qty, estPrice, purchaseCount }` for each distinct name among the
 * merged `items` (newest addition first), with its latest price, most often bought first.
 */
function listPurchaseHistory(items) {
  const entries = new Map();
  for (const { name, qty, estPrice, purchaseCount } of items) {
    if (!name) continue;
    const foldedName = foldText(name);
    const entry = entries.get(foldedName) ?? { name, foldedName, qty, estPrice, purchaseCount: 0 };
    entry.estPrice ??= estPrice;
    entry.purchaseCount += purchaseCount;
    entries.set(foldedName, entry);
  }
  return [...entries.values()].sort((left, right) => right.purchaseCount - left.purchaseCount);
}

/** Returns the purchase history without the names that are on the list `listId` now. */
export function listItemSuggestions(items, listId) {
  const listedItems = items.filter((item) => item.listId === listId && isItemOnList(item));
  const listedNames = new Set(listedItems.map(({ name }) => foldText(name)));
  const earlierItems = items.filter((item) => item.purchaseCount > 0 || !isItemOnList(item));
  return listPurchaseHistory(earlierItems).filter(({ foldedName }) => !listedNames.has(foldedName));
}
