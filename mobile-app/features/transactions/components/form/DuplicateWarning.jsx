import { findPartnerDuplicates, getDuplicateDateRange, isValidDate } from '@kinpurse/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../../components';
import { useFormatAmount, useFormatDate, useMemberName } from '../../../../hooks';
import { useDocuments, useSession, useTransactions } from '../../../../services';
import { useTransactionLabels } from '../../hooks/useTransactionLabels';
import { joinLabels } from '../../services/joinLabels';

/** Shows another member's entry that the form's values would duplicate. */
export function DuplicateWarning({ form: { control } }) {
  const hasOtherMembers = useDocuments('memberships').length > 1;
  const [type, accountId, amountMinor, date, isRefund] = useWatch({
    control,
    name: ['type', 'accountId', 'amountMinor', 'date', 'isRefund'],
  });
  if (!hasOtherMembers || !accountId || !isValidDate(date)) return null;
  return <DuplicateLookup input={{ type, accountId, amountMinor, date, isRefund }} />;
}

/** The same warning for a transaction `input` that has an account and a date. */
export function DuplicateLookup({ input }) {
  const { userId } = useSession();
  // The amount is not in the filter, so the warning renders with the keystroke that completes it.
  const { data: transactions = [] } = useTransactions({
    accountIds: [input.accountId],
    ...getDuplicateDateRange(input.date),
  });
  const [duplicate] = findPartnerDuplicates(input, { transactions, userId });
  return duplicate ? <DuplicateNotice transaction={duplicate} /> : null;
}

function DuplicateNotice({ transaction }) {
  const { t } = useTranslation('transactions');
  const formatAmount = useFormatAmount();
  const formatDate = useFormatDate();
  const getMemberName = useMemberName();
  const { title } = useTransactionLabels(transaction);
  const { amountMinor, currency, date, createdBy } = transaction;
  return (
    <Notice
      role="alert"
      tone="warning"
      title={t('form.duplicate', { name: getMemberName(createdBy) })}
      message={joinLabels(title, formatAmount(amountMinor, currency), formatDate(date, 'relative'))}
    />
  );
}
