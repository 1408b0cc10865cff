import { getMonth, mergeTotals } from '@kinpurse/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AmountText,
  Card,
  CategoryIcon,
  EmptyState,
  ListRow,
  MissingRateNotice,
  MonthSwitcher,
  Notice,
  Section,
  SkeletonList,
} from '../../../components';
import { useMemberName } from '../../../hooks';
import {
  useDocumentMap,
  useDocuments,
  useIsCollectionLoaded,
  useToday,
  useWorkspace,
} from '../../../services';

/** All that the household sees of another member's private account: monthly totals by category. */
export function PrivateAccountTotals({ account }) {
  const { t } = useTranslation('accounts');
  const getMemberName = useMemberName();
  const [month, setMonth] = useState(getMonth(useToday()));
  return (
    <>
      <Notice
        icon={Lock}
        message={t('private.notice', { name: getMemberName(account.ownerUserId) })}
      />
      <MonthSwitcher month={month} onChange={setMonth} />
      <MonthTotals accountId={account.id} month={month} />
    </>
  );
}

function MonthTotals({ accountId, month }) {
  const { t } = useTranslation('accounts');
  const { baseCurrency } = useWorkspace();
  const categories = useDocumentMap('categories');
  const isLoaded = useIsCollectionLoaded('accountSummaries');
  const summaries = useDocuments('accountSummaries').filter(
    (summary) => summary.accountId === accountId && summary.month === month,
  );
  // After a change of base currency, the server has yet to rewrite the summary.
  if (!isLoaded || summaries.some((summary) => summary.baseCurrency !== baseCurrency))
    return <SkeletonList />;

  const { categoryTotals, missingRateCount } = mergeTotals(summaries, {
    categoryIds: categories.keys(),
  });
  const sections = ['expenseMinor', 'incomeMinor']
    .map((field) => ({ field, rows: listCategoryRows(categoryTotals, field) }))
    .filter(({ rows }) => rows.length > 0);
  return (
    <>
      <MissingRateNotice count={missingRateCount} />
      {sections.map(({ field, rows }) => (
        <Section key={field} title={t(`private.${field}`)}>
          <Card variant="list">
            {rows.map(({ categoryId, amountMinor }) => (
              <ListRow
                key={categoryId}
                leading={<CategoryIcon category={categories.get(categoryId)} />}
                title={categories.get(categoryId)?.name ?? t('common:uncategorized')}
                trailing={<AmountText amountMinor={amountMinor} currency={baseCurrency} />}
              />
            ))}
          </Card>
        </Section>
      ))}
      {sections.length === 0 && (
        <EmptyState
          icon={CalendarOff}
          title={t('private.emptyTitle')}
          message={t('private.emptyMessage')}
        />
      )}
    </>
  );
}

function listCategoryRows(categoryTotals, field) {
  return Object.entries(categoryTotals)
    .map(([categoryId, totals]) => ({ categoryId, amountMinor: totals[field] }))
    .filter(({ amountMinor }) => amountMinor !== 0)
    .sort((left, right) => right.amountMinor - left.amountMinor);
}
