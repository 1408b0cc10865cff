import { formatDecimal } from '@kinpurse/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Chip, ChipRow, ListRow, PagedItems, Section } from '../../../components';
import { useFormatDate, useLocale } from '../../../hooks';

const MANUAL_FILTER = 'manual';

const compareNewestFirst = (left, right) => (left.date + right.id < right.date + left.id ? 1 : -1);

const listFilterValues = ({ source, fromCurrency, toCurrency }) =>
  source === 'manual' ? [MANUAL_FILTER, fromCurrency, toCurrency] : [fromCurrency, toCurrency];

const filterRates = (rates, filter) =>
  rates.filter((rate) => listFilterValues(rate).includes(filter));

/** Omits a filter that every rate passes. */
function listFilters(rates) {
  const filters = [...new Set(rates.flatMap(listFilterValues))].sort();
  return filters.filter((filter) => filterRates(rates, filter).length < rates.length);
}

export function RateHistory({ rates, onSelect }) {
  const { t } = useTranslation('rates');
  const locale = useLocale();
  const formatDate = useFormatDate();
  const [selectedFilter, setSelectedFilter] = useState(null);
  const filters = useMemo(() => listFilters(rates), [rates]);
  const sortedRates = useMemo(() => [...rates].sort(compareNewestFirst), [rates]);
  const listedRates = filters.includes(selectedFilter)
    ? filterRates(sortedRates, selectedFilter)
    : sortedRates;

  return (
    <Section title={t('history.title')}>
      {filters.length > 0 && (
        <ChipRow>
          {filters.map((filter) => (
            <Chip
              key={filter}
              label={filter === MANUAL_FILTER ? t('sources.manual') : filter}
              isSelected={filter === selectedFilter}
              onPress={() => setSelectedFilter(filter === selectedFilter ? null : filter)}
            />
          ))}
        </ChipRow>
      )}
      <Card variant="list">
        <PagedItems
          items={listedRates}
          renderItem={(rate) => (
            <ListRow
              key={rate.id}
              icon={rate.source === 'manual' ? Pencil : RefreshCw}
              tone={rate.source === 'manual' ? 'primary' : 'info'}
              title={`1 ${rate.fromCurrency} = ${formatDecimal(rate.rate, { locale })} ${rate.toCurrency}`}
              subtitle={`${formatDate(rate.date, 'medium')} · ${t(`sources.${rate.source}`)}`}
              onPress={() => onSelect(rate)}
            />
          )}
        />
      </Card>
    </Section>
  );
}
