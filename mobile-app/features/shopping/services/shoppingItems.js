import {
  buildShoppingAddition,
  buildShoppingChange,
  findItemByName,
  isItemOnList,
  mergeShoppingItems,
} from '@kinpurse/domain';
import pLimit from 'p-limit';

import { showErrorToast, showToast } from '../../../hooks';
import { i18n } from '../../../i18n';
import {
  commitWrites,
  createId,
  getCorrectedTime,
  getDeviceId,
  getDocuments,
  getSession,
} from '../../../services';
import { buildTransactionWrites } from '../../transactions';

const enqueue = pLimit(1);

const toWrite = (change) => ({ collectionName: 'shoppingItems', id: change.id, data: change });

/**
 * Commits `buildChanges(options)` and `otherWrites` in one batch. A change replaces the device's
 * whole document for its item, so it is built only after the previous commit has been stored.
 */
function commitChanges(buildChanges, otherWrites = []) {
  return enqueue(() => {
    const changes = buildChanges({
      changes: getDocuments('shoppingItems'),
      deviceId: getDeviceId(),
      userId: getSession().userId,
      now: getCorrectedTime(),
    });
    return commitWrites([...otherWrites, ...changes.map(toWrite)]);
  });
}

/** Applies `getValues(item)` to each of `items`, in one batch with `otherWrites`. */
export function updateItems(items, getValues, otherWrites) {
  return commitChanges(
    (options) => items.map((item) => buildShoppingChange(item, getValues(item), options)),
    otherWrites,
  );
}

/** Skips the `inputs` whose name is already listed, so that a double tap adds one item. */
export function addItems(listId, inputs) {
  return commitChanges(({ now, ...options }) => {
    const items = mergeShoppingItems(options.changes.filter((change) => change.listId === listId));
    const listedItems = items.filter(isItemOnList);
    // A list shows its newest addition first, so decreasing timestamps keep the order of `inputs`.
    return inputs
      .filter(({ name }) => !findItemByName(listedItems, name))
      .map((input, index) =>
        buildShoppingAddition(
          { ...input, listId },
          { ...options, items, newItemId: createId(), now: now - index },
        ),
      );
  });
}

export async function removeItems(items) {
  await updateItems(items, () => ({ removed: true }));
  showToast({
    message: i18n.t('shopping:item.removed', { count: items.length }),
    action: {
      label: i18n.t('common:actions.undo'),
      onPress: () => updateItems(items, () => ({ removed: false })).catch(showErrorToast),
    },
  });
}

/** Saves the expense `transactionInput` and clears `items` in the same batch. */
export function checkOutItems(items, transactionInput) {
  const checkoutId = createId();
  return updateItems(
    items,
    (item) => ({ checkoutId, purchaseCount: item.purchaseCount + 1 }),
    buildTransactionWrites(transactionInput, { checkoutId }),
  );
}
