import { addDays, getAllowedDateRange } from '@kinpurse/domain';

import { Chip, DateField, Row, Stack } from '../../../../components';
import { useFormatDate } from '../../../../hooks';
import { useToday } from '../../../../services';

const SHORTCUT_DAY_OFFSETS = [0, -1, -2];

/** A DateField within the allowed range, with one-tap choices for the last three days. */
export function DateShortcutField({ value, onChange, ...dateFieldProps }) {
  const today = useToday();
  const formatDate = useFormatDate();
  const { fromDate, toDate } = getAllowedDateRange(today);
  const shortcutDates = SHORTCUT_DAY_OFFSETS.map((dayOffset) => addDays(today, dayOffset));
  return (
    <Stack gap="xs">
      <DateField
        value={value}
        onChange={onChange}
        minDate={fromDate}
        maxDate={toDate}
        {...dateFieldProps}
      />
      <Row wrap>
        {shortcutDates.map((date) => (
          <Chip
            key={date}
            role="radio"
            label={formatDate(date, 'relative')}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
      </Row>
    </Stack>
  );
}
