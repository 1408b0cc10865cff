import { isItemOnList } from '@kinpurse/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useDocument } from '../../../services';
import { TransactionForm } from '../../transactions';
import { useShoppingEstimate, useShoppingItems } from '../hooks/useShoppingItems';
import { checkOutItems } from '../services/shoppingItems';

export function CheckoutScreen() {
  const { t } = useTranslation('shopping');
  const { listId } = useLocalSearchParams();
  const list = useDocument('shoppingLists', listId);
  const category = useDocument('categories', 'groceries');
  const items = useShoppingItems();
  // A snapshot, so that an item that another member checks meanwhile is not cleared unpaid.
  const [checkedItems] = useState(() =>
    items.filter((item) => item.listId === listId && item.checked && isItemOnList(item)),
  );
  const { totalMinor, unpricedCount, currency } = useShoppingEstimate(checkedItems);
  if (checkedItems.length === 0) return <Redirect href="/shopping" />;

  return (
    <TransactionForm
      title={t('checkout.title')}
      initialValues={{
        amountMinor: totalMinor || null,
        currency: totalMinor ? currency : undefined,
        categoryId: category?.id,
        note: list?.name,
      }}
      onSubmit={(input) => checkOutItems(checkedItems, input)}
    >
      <Notice
        title={unpricedCount > 0 && t('checkout.unpriced', { count: unpricedCount })}
        message={t('checkout.hint')}
      />
    </TransactionForm>
  );
}
