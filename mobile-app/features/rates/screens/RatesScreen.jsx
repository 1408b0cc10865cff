import { isSupportedCurrency, isValidDate } from '@kinpurse/domain';
import { useLocalSearchParams } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Notice, Screen, SkeletonList } from '../../../components';
import { useFormatDate } from '../../../hooks';
import {
  createId,
  useDocuments,
  useIsCollectionLoaded,
  useToday,
  useWorkspace,
} from '../../../services';
import { RateFeedCard } from '../components/RateFeedCard';
import { RateHistory } from '../components/RateHistory';
import { RateSheet } from '../components/RateSheet';
import { useMissingRates } from '../hooks/useMissingRates';

const createEditor = (initialValues) => ({ key: createId(), initialValues });

/** The route parameters `currency` and `date` open Add rate with those values. */
export function RatesScreen() {
  const { t } = useTranslation('rates');
  const formatDate = useFormatDate();
  const params = useLocalSearchParams();
  const today = useToday();
  const { baseCurrency } = useWorkspace();
  const rates = useDocuments('exchangeRates');
  const isLoaded = useIsCollectionLoaded('exchangeRates');
  const missingRates = useMissingRates();

  const createNewRateEditor = ({ currency = null, date } = {}) =>
    createEditor({
      fromCurrency: currency,
      toCurrency: baseCurrency,
      date: isValidDate(date) ? date : today,
    });
  const [editor, setEditor] = useState(() =>
    isSupportedCurrency(params.currency) ? createNewRateEditor(params) : null,
  );
  const addRate = (missingRate) => setEditor(createNewRateEditor(missingRate));

  return (
    <Screen
      title={t('title')}
      footer={<Button icon={Plus} label={t('add')} onPress={() => addRate(missingRates[0])} />}
    >
      {isLoaded &&
        missingRates.map(({ currency, date }) => (
          <Notice
            key={currency}
            tone="warning"
            title={t('missing.title', { currency })}
            message={t('missing.message', { date: formatDate(date, 'medium') })}
            action={{
              label: t('missing.action', { currency }),
              onPress: () => addRate({ currency, date }),
            }}
          />
        ))}
      <RateFeedCard />
      {!isLoaded && <SkeletonList />}
      {isLoaded && rates.length > 0 && (
        <RateHistory rates={rates} onSelect={(rate) => setEditor(createEditor(rate))} />
      )}
      {isLoaded && rates.length === 0 && (
        <EmptyState
          icon={ArrowLeftRight}
          title={t('empty.title')}
          message={t('empty.message', { currency: baseCurrency })}
        />
      )}
      {editor && <RateSheet key={editor.key} initialValues={editor.initialValues} />}
    </Screen>
  );
}
