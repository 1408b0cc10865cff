import { isItemOnList, isPrivateAccount, listCheckoutConflicts } from '@kinpurse/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Row } from '../../../components';
import { useFormatAmount, useMemberName, useSingleRun } from '../../../hooks';
import { useDocuments, useSession, useTransactions } from '../../../services';
import { deleteTransaction } from '../../transactions';
import { updateItems } from '../services/shoppingItems';

function CheckoutConflict({ conflict: { checkouts, items } }) {
  const { t } = useTranslation('shopping');
  const { userId } = useSession();
  const formatAmount = useFormatAmount();
  const getMemberName = useMemberName();
  const accounts = useDocuments('accounts');
  const { data: expenses = [] } = useTransactions({ hasCheckoutId: true });
  const findExpense = ({ checkoutId }) =>
    expenses.find((expense) => expense.checkoutId === checkoutId);
  const ownExpense = checkouts.map(findExpense).find((expense) => expense?.ownerUserId === userId);
  // An expense that this device lacks was deleted, unless it can be in a private account.
  const mayBePrivate = (checkout) =>
    checkout.userId !== userId &&
    accounts.some(
      (account) => isPrivateAccount(account) && account.ownerUserId === checkout.userId,
    );
  const otherCheckout = checkouts.find(
    (checkout) =>
      checkout.checkoutId !== ownExpense?.checkoutId &&
      (findExpense(checkout) || mayBePrivate(checkout)),
  );

  const resolveConflict = useSingleRun(async (deletesOwnExpense) => {
    if (deletesOwnExpense && !(await deleteTransaction(ownExpense))) return false;
    await updateItems(items, (item) => ({ removed: !isItemOnList(item) }));
  });

  if (!ownExpense || !otherCheckout) return null;
  return (
    <Notice
      role="alert"
      tone="warning"
      title={t('conflict.title')}
      message={t('conflict.message', {
        name: getMemberName(otherCheckout.userId),
        amount: formatAmount(ownExpense.amountMinor, ownExpense.currency),
      })}
    >
      <Row wrap>
        <Button
          variant="dangerText"
          size="small"
          label={t('conflict.deleteMine')}
          onPress={() => resolveConflict(true)}
        />
        <Button
          variant="text"
          size="small"
          label={t('conflict.keepBoth')}
          onPress={() => resolveConflict(false)}
        />
      </Row>
    </Notice>
  );
}

/** Tells the user about each of their check-outs whose items were also checked out elsewhere. */
export function CheckoutConflicts() {
  const changes = useDocuments('shoppingItems');
  const conflicts = useMemo(() => listCheckoutConflicts(changes), [changes]);
  return conflicts.map((conflict) => <CheckoutConflict key={conflict.id} conflict={conflict} />);
}
