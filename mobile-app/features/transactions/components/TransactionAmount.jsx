import { getSignedAmountMinor, isIncomeOrExpense } from '@kinpurse/domain';

import { AmountText } from '../../../components';

/** The amount of a row. A transfer has a sign only from the view of one account: `isAccountView`. */
export function TransactionAmount({ transaction, isAccountView = false, ...amountTextProps }) {
  const isSigned = transaction.type !== 'transfer' || isAccountView;
  return (
    <AmountText
      amountMinor={isSigned ? getSignedAmountMinor(transaction) : transaction.amountMinor}
      currency={transaction.currency}
      showSign={isSigned}
      tone={isIncomeOrExpense(transaction) ? 'auto' : 'secondary'}
      {...amountTextProps}
    />
  );
}
