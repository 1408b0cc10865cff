import { getMonthRange, listUnresolvedOccurrences } from '@kinpurse/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Card, Section } from '../../../components';
import { useFormatDate, useSelectedMonth } from '../../../hooks';
import { useToday } from '../../../services';
import { TransactionRow } from '../../transactions';
import { usePostedRows } from '../hooks/usePostedRows';
import { MonthCalendar } from './MonthCalendar';
import { OccurrenceList } from './OccurrenceList';

function getMarkTone({ date, type }, today) {
  if (date < today) return 'expense';
  return type === 'income' ? 'income' : 'primary';
}

export function CalendarView({ schedules, accounts, actions }) {
  const { t } = useTranslation('schedules');
  const formatDate = useFormatDate();
  const today = useToday();
  const [month, setMonth] = useSelectedMonth();
  const [pressedDate, setPressedDate] = useState(null);
  const selectedDate = pressedDate?.startsWith(month) ? pressedDate : null;

  const occurrences = listUnresolvedOccurrences(schedules, { ...getMonthRange(month), accounts });
  const postedRows = usePostedRows(month);
  const isSelected = ({ date }) => !selectedDate || date === selectedDate;
  const selectedOccurrences = occurrences.filter(isSelected);
  const selectedRows = postedRows.filter(isSelected);

  return (
    <>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        marks={[
          ...occurrences.map((occurrence) => ({
            date: occurrence.date,
            tone: getMarkTone(occurrence, today),
          })),
          ...postedRows.map(({ date }) => ({ date, tone: 'muted' })),
        ]}
        selectedDate={selectedDate}
        onDatePress={(date) => setPressedDate(date === selectedDate ? null : date)}
      />
      <Section
        title={selectedDate ? formatDate(selectedDate, 'relative') : t('calendar.unposted')}
        action={
          selectedDate && { label: t('calendar.wholeMonth'), onPress: () => setPressedDate(null) }
        }
      >
        {selectedOccurrences.length > 0 ? (
          <OccurrenceList occurrences={selectedOccurrences} actions={actions} />
        ) : (
          <Card>
            <AppText variant="bodySmall" tone="muted" align="center">
              {t('calendar.empty')}
            </AppText>
          </Card>
        )}
      </Section>
      {selectedRows.length > 0 && (
        <Section title={t('calendar.posted')}>
          <Card variant="list">
            {selectedRows.map((row) => (
              <TransactionRow key={row.id} transaction={row} showDate />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
