import { useTranslation } from 'react-i18next';

import { MissingRateNotice } from '../../../components';
import { useMonthlyTotals } from '../../../services';
import { openTransactions } from '../services/openTransactions';
import { CategoryBreakdown } from './CategoryBreakdown';
import { ChartSection } from './ChartSection';

export function CategorySection({ month, memberId }) {
  const { t } = useTranslation('insights');
  const query = useMonthlyTotals({ fromMonth: month, toMonth: month, memberId });
  const openCategory = (categoryId) =>
    openTransactions({ month, memberId, categoryId, type: 'expense' });
  return (
    <>
      <MissingRateNotice count={query.data?.[0].missingRateCount} />
      <ChartSection
        title={t('categories.title')}
        query={query}
        renderContent={([totals]) => (
          <CategoryBreakdown totals={totals} onOpenCategory={openCategory} />
        )}
      />
    </>
  );
}
