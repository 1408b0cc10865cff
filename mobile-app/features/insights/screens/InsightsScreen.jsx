import { useScrollToTop } from '@react-navigation/native';
import { router } from 'expo-router';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, HideAmountsButton, MonthSwitcher, Screen, Stack } from '../../../components';
import { useSelectedMonth } from '../../../hooks';
import { useDocuments, useFirstTransactionDate } from '../../../services';
import { AiInsightsCard } from '../../assistant';
import { CategorySection } from '../components/CategorySection';
import { ForecastSection } from '../components/ForecastSection';
import { MemberFilter } from '../components/MemberFilter';
import { PatternsSection } from '../components/PatternsSection';
import { TrendSection } from '../components/TrendSection';
import { useHasBeenFocused } from '../hooks/useHasBeenFocused';

export function InsightsScreen() {
  const { t } = useTranslation('insights');
  const hasNoRows = useFirstTransactionDate().data === null;
  const hasNoSummaries = !useDocuments('accountSummaries').some(
    (summary) => summary.firstTransactionDate,
  );
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  return (
    <Screen title={t('title')} actions={<HideAmountsButton />} scrollRef={scrollRef}>
      {hasNoRows && hasNoSummaries ? (
        <EmptyState
          icon={ChartPie}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            icon: Plus,
            onPress: () => router.navigate('/transaction/new'),
          }}
        />
      ) : (
        <MonthInsights />
      )}
    </Screen>
  );
}

function MonthInsights() {
  const [month, setMonth] = useSelectedMonth();
  const [selectedMemberId, setSelectedMemberId] = useState();
  const members = useDocuments('memberships').filter(({ status }) => status === 'active');
  const memberId = members.find(({ userId }) => userId === selectedMemberId)?.userId;
  const deferredMonth = useDeferredValue(month);
  const deferredMemberId = useDeferredValue(memberId);

  return (
    <>
      <Stack gap={0}>
        <MonthSwitcher month={month} onChange={setMonth} />
        {members.length > 1 && (
          <MemberFilter members={members} memberId={memberId} onChange={setSelectedMemberId} />
        )}
      </Stack>
      <CategorySection month={month} memberId={memberId} />
      <SecondarySections month={deferredMonth} memberId={deferredMemberId} />
    </>
  );
}

const SecondarySections = memo(function SecondarySections({ month, memberId }) {
  if (!useHasBeenFocused()) return null;
  return (
    <>
      <ForecastSection month={month} memberId={memberId} />
      <TrendSection month={month} memberId={memberId} />
      <PatternsSection month={month} memberId={memberId} />
      <AiInsightsCard />
    </>
  );
});
