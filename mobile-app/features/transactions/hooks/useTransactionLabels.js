import { listTransactionParts } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';

import { useDocumentMap } from '../../../services';
import { joinLabels } from '../services/joinLabels';

/** Returns the `{ title, subtitle }` that describe a row. `isAccountView` omits its account. */
export function useTransactionLabels(transaction, { isAccountView = false } = {}) {
  const { t } = useTranslation('transactions');
  const accounts = useDocumentMap('accounts');
  const categories = useDocumentMap('categories');
  const { type, note, accountId, fromAccountId, toAccountId } = transaction;
  const getAccountName = (id) => accounts.get(id ?? accountId)?.name ?? t('deletedAccount');
  const buildLabels = (description) => ({
    title: note || description,
    subtitle: joinLabels(note && description, !isAccountView && getAccountName(accountId)),
  });

  if (type === 'transfer') {
    return {
      title: note || t('types.transfer'),
      subtitle: `${getAccountName(fromAccountId)} → ${getAccountName(toAccountId)}`,
    };
  }
  if (type === 'adjustment') {
    return buildLabels(t(transaction.isOpeningBalance ? 'openingBalance' : 'types.adjustment'));
  }
  const categoryNames = listTransactionParts(transaction)
    .map(({ categoryId }) => categories.get(categoryId)?.name ?? t('common:uncategorized'))
    .join(', ');
  return buildLabels(categoryNames);
}
