import { getMonth, shiftMonth } from '@kinpurse/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../../constants/theme';
import { useFormatDate } from '../../hooks';
import { capitalizeText } from '../../i18n';
import { useToday } from '../../services';
import { AppText } from '../display/AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

/**
 * Steps through months. Pressing the name of another month returns to the current one.
 * @param props.month, props.minMonth, props.maxMonth 'YYYY-MM'; the bounds are optional.
 */
export function MonthSwitcher({ month, onChange, minMonth, maxMonth, style }) {
  const { t } = useTranslation('common');
  const formatDate = useFormatDate();
  const currentMonth = getMonth(useToday());
  const monthName = (
    <AppText variant="subheading" align="center" aria-live="polite">
      {capitalizeText(formatDate(month, 'monthYear'))}
    </AppText>
  );
  return (
    <View style={[styles.switcher, style]}>
      <IconButton
        icon={ChevronLeft}
        label={t('dates.previousMonth')}
        tone="secondary"
        disabled={month <= minMonth}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      {month === currentMonth ? (
        <View style={styles.month}>{monthName}</View>
      ) : (
        <Touchable style={styles.month} onPress={() => onChange(currentMonth)}>
          {monthName}
          <AppText variant="caption" tone="primary">
            {t('dates.backToToday')}
          </AppText>
        </Touchable>
      )}
      <IconButton
        icon={ChevronRight}
        label={t('dates.nextMonth')}
        tone="secondary"
        disabled={month >= maxMonth}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center' },
  month: {
    flex: 1,
    minHeight: sizes.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
