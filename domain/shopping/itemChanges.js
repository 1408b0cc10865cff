import { compareText, groupItems } from '../collections/index.js';
import { foldText } from '../ledger/index.js';

/** The values that put an item on its list, whatever happened to it before. */
export const UNPURCHASED_ITEM_VALUES = { checked: false, removed: false, checkoutId: null };

const DEFAULT_VALUES = {
  ...UNPURCHASED_ITEM_VALUES,
  assigneeId: null,
  name: '',
  qty: 1,
  estPrice: null,
  purchaseCount: 0,
};

/** Equal timestamps fall back to the id and the value, so that every device picks one winner. */
function isNewerEntry(entry, otherEntry) {
  if (entry.updatedAt !== otherEntry.updatedAt) return entry.updatedAt > otherEntry.updatedAt;
  const getTieKey = ({ change, value }) => JSON.stringify([change.id, value]);
  return getTieKey(entry) > getTieKey(otherEntry);
}

/** Merges one item's change documents, in any order, by taking the newest value of each field. */
export function mergeShoppingItem(changes) {
  const newestEntries = {};
  for (const change of changes) {
    for (const [field, { value, updatedAt }] of Object.entries(change.fields)) {
      const entry = { value, updatedAt, change };
      if (!newestEntries[field] || isNewerEntry(entry, newestEntries[field])) {
        newestEntries[field] = entry;
      }
    }
  }
  const item = { id: changes[0]?.itemId, listId: changes[0]?.listId, ...DEFAULT_VALUES };
  const updatedAtByField = {};
  for (const field of Object.keys(newestEntries).sort()) {
    item[field] = newestEntries[field].value;
    updatedAtByField[field] = newestEntries[field].updatedAt;
  }
  const checkedBy = (item.checked && newestEntries.checked.change.createdBy) || null;
  return { ...item, checkedBy, updatedAtByField };
}

/** Returns a Map from item id to that item's change documents. */
export const groupShoppingChanges = (changes) => groupItems(changes, ({ itemId }) => itemId);

/**
 * A check-out clears an item only while it is checked, so an item that another device unchecked or
 * added again in the meantime stays on the list.
 */
export const isItemOnList = (item) =>
  !item.removed && !(item.checkoutId && item.checked) && item.name !== '';

/** Returns the values that invert a listed item's check mark and drop a superseded `checkoutId`. */
export const getToggledValues = (item) => ({
  ...(item.checkoutId && UNPURCHASED_ITEM_VALUES),
  checked: !item.checked,
});

/** Every addition writes `removed`, so its timestamp is when a listed item was added. */
export const getItemAddedAt = (item) => item.updatedAtByField.removed ?? 0;

/** Merges every item of `changes`, removed and checked-out ones too, newest addition first. */
export function mergeShoppingItems(changes) {
  return [...groupShoppingChanges(changes).values()]
    .map(mergeShoppingItem)
    .sort(
      (left, right) =>
        getItemAddedAt(right) - getItemAddedAt(left) || compareText(left.id, right.id),
    );
}

/**
 * Returns the device's change document for `item` (`{ id, listId }`) with `values` applied.
 * `changes` holds the known change documents; each timestamp is later than the value it replaces.
 */
export function buildShoppingChange(item, values, { changes, deviceId, userId, now }) {
  const id = `${item.id}_${deviceId}`;
  const itemChanges = changes.filter(({ itemId }) => itemId === item.id);
  const previousChange = itemChanges.find((change) => change.id === id);
  const { updatedAtByField } = mergeShoppingItem(itemChanges);
  const fields = { ...previousChange?.fields };
  for (const [field, value] of Object.entries(values)) {
    fields[field] = { value, updatedAt: Math.max(now, (updatedAtByField[field] ?? 0) + 1) };
  }
  return {
    id,
    itemId: item.id,
    listId: item.listId,
    fields,
    ownerUserId: userId,
    createdBy: userId,
    createdAt: previousChange?.createdAt ?? now,
    updatedAt: now,
    deleted: false,
  };
}

// Each pasted line searches the same items, and folding dominates that search.
const foldedNamesByItem = new WeakMap();

function getFoldedName(item) {
  if (!foldedNamesByItem.has(item)) foldedNamesByItem.set(item, foldText(item.name));
  return foldedNamesByItem.get(item);
}

export function findItemByName(items, name) {
  const foldedName = foldText(name);
  return items.find((item) => getFoldedName(item) === foldedName);
}

/**
 * Returns the change that puts an item on a list. It reuses that list's earlier item of the same
 * name, which keeps its price and stops weekly shopping from adding documents without bound.
 * `options` is that of `buildShoppingChange`, plus the merged `items` and an unused `newItemId`.
 */
export function buildShoppingAddition({ listId, name, qty, estPrice, assigneeId = null }, options) {
  const earlierItems = options.items.filter(
    (item) => item.listId === listId && !isItemOnList(item),
  );
  const item = findItemByName(earlierItems, name) ?? { id: options.newItemId, listId };
  const values = {
    ...UNPURCHASED_ITEM_VALUES,
    name,
    qty,
    assigneeId,
    ...(estPrice && { estPrice }),
  };
  return buildShoppingChange(item, values, options);
}
