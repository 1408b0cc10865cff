import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  Divider,
  PagedItems,
  Section,
  SegmentedControl,
  Stack,
} from '../../../components';
import { StatementRow } from './StatementRow';

/** Rows that resemble an existing entry. Each is left out unless the user marks it as different. */
export function LikelyMatches({ matches, unmatchedRowIndexes, onChange }) {
  const { t } = useTranslation('imports');
  if (matches.length === 0) return null;

  const importsAll = unmatchedRowIndexes.length === matches.length;
  const toggleAllAction = {
    label: t(importsAll ? 'matches.skipAll' : 'matches.importAll'),
    onPress: () => onChange(importsAll ? [] : matches.map(({ rowIndex }) => rowIndex)),
  };

  function renderMatch({ rowIndex, row, storedRow }) {
    const otherIndexes = unmatchedRowIndexes.filter((index) => index !== rowIndex);
    return (
      <Card key={rowIndex}>
        <Stack gap={0} style={{ marginTop: -8 }}>
          <StatementRow row={row} caption={t('matches.inFile')} isInset={false} />
          <Divider />
          <StatementRow row={storedRow} caption={t('matches.inApp')} isInset={false} />
        </Stack>
        <SegmentedControl
          label={t('matches.question', { note: row.note })}
          options={[
            { value: 'same', label: t('matches.same') },
            { value: 'different', label: t('matches.different') },
          ]}
          value={unmatchedRowIndexes.includes(rowIndex) ? 'different' : 'same'}
          onChange={(value) =>
            onChange(value === 'same' ? otherIndexes : [...otherIndexes, rowIndex])
          }
        />
      </Card>
    );
  }

  return (
    <Section title={t('matches.title')} action={matches.length > 1 ? toggleAllAction : undefined}>
      <AppText variant="bodySmall" tone="secondary" style={{ paddingHorizontal: 4 }}>
        {t('matches.intro')}
      </AppText>
      <PagedItems items={matches} renderItem={renderMatch} />
    </Section>
  );
}
