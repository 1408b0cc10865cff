import { isSupportedCurrency, isValidDate } from '@kinpurse/domain';
import { useLocalSearchParams } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Notice, Screen, SkeletonList } from '../../../components';
import { useFormatDate, useSheet } from '../../../hooks';
import { useDocuments, useIsCollectionLoaded, useToday, useWorkspace } from '../../../services';
import { RateFeedCard } from '../components/RateFeedCard';
import { RateHistory } from '../components/RateHistory';
import { RateSheet } from '../components/RateSheet';
import { useMissingRates } from '../hooks/useMissingRates';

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

  const buildNewRateProps = ({ currency = null, date } = {}) => ({
    initialValues: {
      fromCurrency: currency,
      toCurrency: baseCurrency,
      date: isValidDate(date) ? date : today,
    },
  });
  const rateSheet = useSheet(
    RateSheet,
    isSupportedCurrency(params.currency) && buildNewRateProps(params),
  );
  const addRate = (missingRate) => rateSheet.open(buildNewRateProps(missingRate));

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
        <RateHistory rates={rates} onSelect={(rate) => rateSheet.open({ initialValues: rate })} />
      )}
      {isLoaded && rates.length === 0 && (
        <EmptyState
          icon={ArrowLeftRight}
          title={t('empty.title')}
          message={t('empty.message', { currency: baseCurrency })}
        />
      )}
      {rateSheet.render()}
    </Screen>
  );
}
