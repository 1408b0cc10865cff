import { canReadAccount } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';

import { AmountText, AppText, Button, Card, Row, Skeleton, Stack } from '../../../../components';
import { getErrorMessage, useFormatAmount } from '../../../../hooks';
import { useDocuments, useSession, useTransactionTotals, useWorkspace } from '../../../../services';
import { joinLabels } from '../../services/joinLabels';

/** The net total of every row that matches `filter`, loaded or not. */
export function FilterTotals({ filter, onClear, style }) {
  const { t } = useTranslation('transactions');
  const formatAmount = useFormatAmount();
  const { userId } = useSession();
  const { baseCurrency } = useWorkspace();
  const { data: totals, error } = useTransactionTotals(filter);
  const omitsPrivateAccounts = useDocuments('accounts').some(
    (account) =>
      !canReadAccount(account, userId) &&
      !filter.accountIds &&
      (filter.memberIds?.includes(account.ownerUserId) ?? true),
  );

  // A split counts only with its part in the selected category.
  const { incomeMinor = 0, expenseMinor = 0 } =
    (filter.categoryIds ? totals?.categoryTotals[filter.categoryIds[0]] : totals) ?? {};
  const captions = [
    incomeMinor !== 0 &&
      expenseMinor !== 0 &&
      joinLabels(
        t('totals.income', { amount: formatAmount(incomeMinor, baseCurrency) }),
        t('totals.expenses', { amount: formatAmount(expenseMinor, baseCurrency) }),
      ),
    totals?.missingRateCount > 0 && t('totals.missingRates', { count: totals.missingRateCount }),
    omitsPrivateAccounts && t('totals.privateOmitted'),
    error && getErrorMessage(error),
  ].filter(Boolean);

  return (
    <Card tone="primary" testID="filter-totals" style={style}>
      <Row>
        <Stack flex={1} gap={0}>
          <AppText variant="captionStrong" tone="secondary">
            {t('totals.title')}
          </AppText>
          {totals && (
            <AmountText
              variant="heading"
              amountMinor={incomeMinor - expenseMinor}
              currency={baseCurrency}
              showSign
              shrinkToFit
            />
          )}
          {!totals && !error && <Skeleton width={120} height={28} />}
        </Stack>
        <Button variant="text" size="small" label={t('common:actions.clear')} onPress={onClear} />
      </Row>
      {captions.map((caption) => (
        <AppText key={caption} variant="caption" tone="secondary">
          {caption}
        </AppText>
      ))}
    </Card>
  );
}
