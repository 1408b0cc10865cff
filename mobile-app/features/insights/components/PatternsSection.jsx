import { findCategorySpikes, getMonth } from '@kinpurse/domain';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';

import {
  Card,
  CategoryIcon,
  ErrorState,
  ListRow,
  Section,
  SkeletonList,
} from '../../../components';
import { useFormatAmount, useFormatDate } from '../../../hooks';
import { useDocument, useToday, useWorkspace } from '../../../services';
import { useChargePatterns } from '../hooks/useChargePatterns';
import { useTrendTotals } from '../hooks/useTrendTotals';
import { openTransactions } from '../services/openTransactions';
import { UnscheduledChargeRow } from './UnscheduledChargeRow';

const NO_CHARGE_PATTERNS = { priceIncreases: [], unscheduledCharges: [] };

export function PatternsSection({ month, memberId }) {
  const { t } = useTranslation('insights');
  return (
    <Section title={t('patterns.title')} testID="spending-patterns">
      <PatternList month={month} memberId={memberId} />
    </Section>
  );
}

function PatternList({ month, memberId }) {
  const { t } = useTranslation('insights');
  const isCurrentMonth = month === getMonth(useToday());
  const trend = useTrendTotals({ month, memberId });
  const charges = useChargePatterns({ memberId });

  const failedQuery = [trend, charges].find(({ error }) => error);
  if (!trend.data || !charges.data) {
    return (
      <Card>
        {failedQuery ? (
          <ErrorState error={failedQuery.error} onRetry={failedQuery.retry} />
        ) : (
          <SkeletonList rowCount={2} />
        )}
      </Card>
    );
  }

  const spikes = findCategorySpikes(trend.data.at(-1), trend.data.slice(0, -1));
  const { priceIncreases, unscheduledCharges } = isCurrentMonth ? charges.data : NO_CHARGE_PATTERNS;
  return (
    <Card variant="list">
      {spikes.map((spike) => (
        <CategorySpikeRow
          key={spike.categoryId}
          spike={spike}
          onPress={() => openTransactions({ month, memberId, categoryId: spike.categoryId })}
        />
      ))}
      {priceIncreases.map((pattern) => (
        <PriceIncreaseRow key={pattern.charge.id} pattern={pattern} />
      ))}
      {unscheduledCharges.map((pattern) => (
        <UnscheduledChargeRow key={pattern.charge.id} pattern={pattern} />
      ))}
      {spikes.length + priceIncreases.length + unscheduledCharges.length === 0 && (
        <ListRow
          icon={CircleCheck}
          tone="income"
          title={t('patterns.emptyTitle')}
          subtitle={t('patterns.emptyMessage')}
        />
      )}
    </Card>
  );
}

function CategorySpikeRow({ spike, onPress }) {
  const { t } = useTranslation('insights');
  const { baseCurrency } = useWorkspace();
  const formatAmount = useFormatAmount();
  const category = useDocument('categories', spike.categoryId);
  return (
    <ListRow
      leading={<CategoryIcon category={category} />}
      title={category?.name}
      subtitle={t('patterns.spike', {
        excess: formatAmount(spike.excessMinor, baseCurrency),
        usual: formatAmount(spike.usualMinor, baseCurrency),
      })}
      onPress={onPress}
    />
  );
}

function PriceIncreaseRow({ pattern: { charge, previousAmountMinor, increaseDate } }) {
  const { t } = useTranslation('insights');
  const formatAmount = useFormatAmount();
  const formatDate = useFormatDate();
  const category = useDocument('categories', charge.categoryId);
  return (
    <ListRow
      icon={TrendingUp}
      tone="warning"
      title={charge.note || category?.name || t('common:uncategorized')}
      subtitle={t('patterns.priceIncrease', {
        previous: formatAmount(previousAmountMinor, charge.currency),
        current: formatAmount(charge.amountMinor, charge.currency),
        date: formatDate(increaseDate, 'short'),
      })}
      onPress={() => router.navigate(`/transaction/${charge.id}`)}
    />
  );
}
