import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card } from '../../../components';
import { spacing } from '../../../constants/theme';
import { DueDateText } from './DueDateText';
import { OccurrenceButtons } from './OccurrenceButtons';
import { TemplateRow } from './TemplateRow';

const PAGE_SIZE = 20;

/** A card of rows that open the OccurrenceSheet. `showButtons` repeats its buttons under each row. */
export function OccurrenceList({ occurrences, actions, showButtons = false }) {
  const { t } = useTranslation('schedules');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const nextPageSize = Math.min(PAGE_SIZE, occurrences.length - visibleCount);
  return (
    <Card variant="list">
      {occurrences.slice(0, visibleCount).map((occurrence) => (
        <Fragment key={occurrence.id}>
          <TemplateRow
            testID="occurrence-row"
            template={occurrence.schedule.template}
            subtitle={
              <DueDateText date={occurrence.date} isAutomatic={occurrence.schedule.autoPost} />
            }
            onPress={() => actions.selectOccurrence(occurrence)}
          />
          {showButtons && (
            <OccurrenceButtons occurrence={occurrence} actions={actions} style={styles.buttons} />
          )}
        </Fragment>
      ))}
      {nextPageSize > 0 && (
        <Button
          variant="text"
          size="small"
          label={t('showMore', { count: nextPageSize })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: spacing.md, paddingBottom: 10 },
});
