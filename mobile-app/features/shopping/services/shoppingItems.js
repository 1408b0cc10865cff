import { buildShoppingAddition, buildShoppingChange, mergeShoppingItems } from '@kinpurse/domain';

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

const getChangeOptions = () => ({
  changes: getDocuments('shoppingItems'),
  deviceId: getDeviceId(),
  userId: getSession().userId,
  now: getCorrectedTime(),
});

const toWrite = (change) => ({ collectionName: 'shoppingItems', id: change.id, data: change });

function buildItemWrites(items, getValues) {
  const options = getChangeOptions();
  return items.map((item) => toWrite(buildShoppingChange(item, getValues(item), options)));
}

/** Applies `getValues(item)` to each of `items`, in one batch. */
export const updateItems = (items, getValues) => commitWrites(buildItemWrites(items, getValues));

export function addItems(listId, inputs) {
  const { now, ...options } = getChangeOptions();
  const items = mergeShoppingItems(options.changes);
  // A list shows its newest addition first, so decreasing timestamps keep the order of `inputs`.
  const changes = inputs.map((input, index) =>
    buildShoppingAddition(
      { ...input, listId },
      { ...options, items, newItemId: createId(), now: now - index },
    ),
  );
  return commitWrites(changes.map(toWrite));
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
  return commitWrites([
    ...buildTransactionWrites(transactionInput, { checkoutId }),
    ...buildItemWrites(items, (item) => ({ checkoutId, purchaseCount: item.purchaseCount + 1 })),
  ]);
}
