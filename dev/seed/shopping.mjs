import { buildShoppingChange } from '@kinpurse/domain';

/** Rows of [name, quantity, unit price in EUR, checked, purchase count]. */
const ITEMS_BY_LIST = {
  Groceries: [
    ['Oat milk', 3, 189],
    ['Sourdough bread', 1, 380],
    ['Cherry tomatoes', 2, 229],
    ['Eggs', 1, 349],
    ['Fresh basil', 1, null],
    ['Coffee beans', 1, 890, true],
    ['Bananas', 6, 32, true],
    ['Greek yogurt', 2, 249, true, 14],
    ['Pasta', 3, 119, true, 11],
    ['Apples', 6, 45, true, 9],
    ['Olive oil', 1, 799, true, 4],
  ],
  'Hardware store': [
    ['Light bulbs', 4, 350],
    ['Picture hooks', 1, null],
  ],
};

/** Creates a list with `itemRows` in order. A row with a purchase count is history, not listed. */
export async function addShoppingList(household, { listId, name: listName, itemRows }) {
  await household.call(household.owner, 'saveShoppingList', { listId, name: listName });
  const { userId } = household.users.at(-1);
  const now = Date.now();
  const changes = itemRows.map(
    ([name, qty = 1, amountMinor = null, checked = false, purchaseCount = 0], index) => {
      const estPrice = amountMinor && { amountMinor, currency: 'EUR' };
      return buildShoppingChange(
        { id: `${listId}-${index}`, listId },
        { name, qty, estPrice, checked, purchaseCount, removed: purchaseCount > 0 },
        { changes: [], deviceId: 'seed', userId, now: now - index },
      );
    },
  );
  await household.setDocuments('shoppingItems', changes);
}

export async function seedShopping({ household }) {
  for (const [index, [name, itemRows]] of Object.entries(ITEMS_BY_LIST).entries()) {
    await addShoppingList(household, { listId: `list${index}`, name, itemRows });
  }
}
