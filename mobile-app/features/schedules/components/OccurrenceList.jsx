import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { Card, PagedItems } from '../../../components';
import { spacing } from '../../../constants/theme';
import { DueDateText } from './DueDateText';
import { OccurrenceButtons } from './OccurrenceButtons';
import { TemplateRow } from './TemplateRow';

/** A card of rows that open the OccurrenceSheet. `showButtons` repeats its buttons under each row. */
export function OccurrenceList({ occurrences, actions, showButtons = false }) {
  return (
    <Card variant="list">
      <PagedItems
        items={occurrences}
        renderItem={(occurrence) => (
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
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: spacing.md, paddingBottom: 10 },
});
