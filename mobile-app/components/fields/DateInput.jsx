import { fromLocalDate, toLocalDate } from '@kinpurse/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { useFormatDate, useLocale, useTheme } from '../../hooks';
import { useToday } from '../../services';
import { Button } from '../controls/Button';
import { Sheet } from '../overlays/Sheet';
import { PickerTrigger } from './PickerTrigger';

/** Opens Android's date dialog, or the iOS calendar in a sheet. */
export function DateInput({ label, value, onChange, minDate, maxDate, isInvalid, disabled }) {
  const { t } = useTranslation('common');
  const { colors, isDark } = useTheme();
  const locale = useLocale();
  const formatDate = useFormatDate();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pickerDate = value ?? (minDate > today ? minDate : today);

  const pickerProps = {
    mode: 'date',
    value: fromLocalDate(pickerDate),
    minimumDate: minDate ? fromLocalDate(minDate) : undefined,
    maximumDate: maxDate ? fromLocalDate(maxDate) : undefined,
    onChange(event, date) {
      if (event.type === 'set') onChange(toLocalDate(date));
    },
  };

  function openPicker() {
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsSheetOpen(true);
  }

  // The calendar emits no event for the date that it opened on.
  function acceptPickerDate() {
    onChange(pickerDate);
    setIsSheetOpen(false);
  }

  return (
    <>
      <PickerTrigger
        label={label}
        text={value ? formatDate(value) : null}
        placeholder={t('fields.choose')}
        icon={Calendar}
        isInvalid={isInvalid}
        disabled={disabled}
        style={styles.trigger}
        onPress={openPicker}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        footer={<Button label={t('actions.done')} onPress={acceptPickerDate} />}
      >
        <DateTimePicker
          {...pickerProps}
          display="inline"
          locale={locale}
          accentColor={colors.primary}
          themeVariant={isDark ? 'dark' : 'light'}
          style={styles.calendar}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ trigger: { flex: 1 }, calendar: { alignSelf: 'center' } });
