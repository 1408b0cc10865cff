import { getSignedAmountMinor, isTransactionRecord, mergeShoppingItem } from '@kinpurse/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import { useDocumentMap, useDocuments } from '../../../services';

function getChangeKind(writes) {
  if (writes.every(({ data }) => data.deleted)) return 'deleted';
  return writes.some(({ base }) => base) ? 'changed' : 'added';
}

/** Returns `{ icon, title, changeKind, context?, date?, amount? }` for an outbox entry. */
export function useEntryDescription({ writes }) {
  const { t } = useTranslation('sync');
  const accounts = useDocumentMap('accounts');
  const categories = useDocumentMap('categories');
  const goals = useDocumentMap('goals');
  const shoppingLists = useDocumentMap('shoppingLists');
  const shoppingChanges = useDocuments('shoppingItems');

  const transactionWrites = writes.filter(isTransactionRecord);
  if (transactionWrites.length > 0) {
    const row = (transactionWrites.find(({ data }) => !data.deleted) ?? transactionWrites[0]).data;
    const isTransfer = row.type === 'transfer';
    return {
      icon: isTransfer ? ArrowLeftRight : ReceiptText,
      title: row.note || categories.get(row.categoryId)?.name || t(`entry.types.${row.type}`),
      changeKind: getChangeKind(transactionWrites),
      context: accounts.get(row.accountId)?.name,
      date: row.date,
      amount: {
        amountMinor: isTransfer ? row.amountMinor : getSignedAmountMinor(row),
        currency: row.currency,
      },
    };
  }

  const [{ collectionName, data }] = writes;
  if (collectionName === 'goalContributions') {
    const goal = goals.get(data.goalId);
    return {
      icon: Target,
      title: goal?.name ?? t('entry.contribution'),
      changeKind: getChangeKind(writes),
      date: data.date,
      amount: goal && { amountMinor: data.amountMinor, currency: goal.currency },
    };
  }

  const itemChanges = [...shoppingChanges.filter(({ itemId }) => itemId === data.itemId), data];
  const itemName = writes.length === 1 && mergeShoppingItem(itemChanges).name;
  return {
    icon: ShoppingCart,
    title: itemName || t('entry.shoppingItems', { count: writes.length }),
    changeKind: 'changed',
    context: shoppingLists.get(data.listId)?.name,
  };
}
