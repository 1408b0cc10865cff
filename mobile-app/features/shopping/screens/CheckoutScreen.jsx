import { findDefaultAccount, isItemOnList } from '@kinpurse/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { getSettings } from '../../../hooks';
import { useDocument, useDocuments, useSession, useWorkspace } from '../../../services';
import { MissingAccountScreen, TransactionForm } from '../../transactions';
import { useShoppingEstimate } from '../hooks/useShoppingEstimate';
import { useShoppingItems } from '../hooks/useShoppingItems';
import { checkOutItems } from '../services/shoppingItems';

function CheckoutForm({ listId, items, account }) {
  const { t } = useTranslation('shopping');
  const list = useDocument('shoppingLists', listId);
  const category = useDocument('categories', 'groceries');
  const { totalMinor, unpricedCount } = useShoppingEstimate(items, account.currency);
  return (
    <TransactionForm
      title={t('checkout.title')}
      types={['expense']}
      initialValues={{
        accountId: account.id,
        amountMinor: totalMinor || null,
        categoryId: category?.id,
        note: list?.name,
      }}
      onSubmit={(input) => checkOutItems(items, input)}
    >
      <Notice
        title={unpricedCount > 0 && t('checkout.unpriced', { count: unpricedCount })}
        message={t('checkout.hint')}
      />
    </TransactionForm>
  );
}

export function CheckoutScreen() {
  const { t } = useTranslation('shopping');
  const { listId } = useLocalSearchParams();
  const { userId } = useSession();
  const { baseCurrency } = useWorkspace();
  const accounts = useDocuments('accounts');
  const items = useShoppingItems();
  // A snapshot, so that an item that another member checks meanwhile is not cleared unpaid.
  const [checkedItems] = useState(() =>
    items.filter((item) => item.listId === listId && item.checked && isItemOnList(item)),
  );
  if (checkedItems.length === 0) return <Redirect href="/shopping" />;

  const accountOptions = { userId, lastAccountId: getSettings().lastAccountId };
  const account =
    findDefaultAccount(accounts, { ...accountOptions, currency: baseCurrency }) ??
    findDefaultAccount(accounts, accountOptions);
  if (!account) return <MissingAccountScreen title={t('checkout.title')} />;
  return <CheckoutForm listId={listId} items={checkedItems} account={account} />;
}
