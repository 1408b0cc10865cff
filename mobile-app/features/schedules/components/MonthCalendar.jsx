import { addDays, fromLocalDate, listMonthDates } from '@kinpurse/domain';
import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, MonthSwitcher, Row, Touchable } from '../../../components';
import { createThemedStyles, useFormatDate, useTheme } from '../../../hooks';
import { useToday } from '../../../services';

const WEEK_LENGTH = 7;
const MAX_DOT_COUNT = 3;
// expo-localization numbers weekdays from Sunday = 1.
const MONDAY = 2;

/** @param props.marks A `{ date, tone }` for each dot. */
export function MonthCalendar({ month, onMonthChange, marks, selectedDate, onDatePress }) {
  const styles = useStyles();
  const formatDate = useFormatDate();
  const dates = listMonthDates(month);
  const firstWeekdayIndex = (getCalendars()[0].firstWeekday ?? MONDAY) - 1;
  const leadingCellCount =
    (fromLocalDate(dates[0]).getDay() - firstWeekdayIndex + WEEK_LENGTH) % WEEK_LENGTH;

  return (
    <Card variant="list" style={styles.card}>
      <MonthSwitcher month={month} onChange={onMonthChange} />
      <Row wrap gap={0}>
        {Array.from({ length: WEEK_LENGTH }, (_, index) => (
          <AppText
            key={index}
            aria-hidden
            variant="captionStrong"
            tone="muted"
            align="center"
            style={[styles.cell, styles.weekday]}
          >
            {formatDate(addDays(dates[0], index - leadingCellCount), 'weekday')}
          </AppText>
        ))}
        {Array.from({ length: leadingCellCount }, (_, index) => (
          <View key={index} style={styles.cell} />
        ))}
        {dates.map((date) => (
          <CalendarDay
            key={date}
            date={date}
            marks={marks.filter((mark) => mark.date === date)}
            isSelected={date === selectedDate}
            onPress={() => onDatePress(date)}
          />
        ))}
      </Row>
    </Card>
  );
}

function CalendarDay({ date, marks, isSelected, onPress }) {
  const { t } = useTranslation('schedules');
  const styles = useStyles();
  const { tones } = useTheme();
  const dateText = useFormatDate()(date, 'full');
  const isToday = date === useToday();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={
        marks.length > 0
          ? t('calendar.dayLabel', { date: dateText, count: marks.length })
          : dateText
      }
      style={[styles.cell, styles.day]}
      onPress={onPress}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          variant={marks.length > 0 ? 'bodyStrong' : 'body'}
          tone={marks.length > 0 ? 'default' : 'muted'}
          maxFontSizeMultiplier={1.25}
          style={isSelected && styles.selectedText}
        >
          {Number(date.slice(-2))}
        </AppText>
      </View>
      <Row gap={3}>
        {marks.slice(0, MAX_DOT_COUNT).map(({ tone }, index) => (
          <View key={index} style={[styles.dot, { backgroundColor: tones[tone].color }]} />
        ))}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  // On the narrowest phones the card extends into the page margin, to keep the touch targets.
  card: { alignSelf: 'center', width: '100%', minWidth: WEEK_LENGTH * sizes.minTouchTarget + 3 },
  // Slightly under a seventh, so that rounding never wraps the last column.
  cell: { width: '14.28%' },
  weekday: { paddingVertical: spacing.sm },
  day: { height: sizes.touchTarget, alignItems: 'center', gap: spacing.xxs },
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  today: { borderWidth: 1.5, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
  selectedText: { color: colors.onPrimary },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
}));
