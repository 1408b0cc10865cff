import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Scale from 'lucide-react-native/icons/scale';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';

import { AppText, Card, ListRow, Stack } from '../../../../components';
import { useLocale } from '../../../../hooks';
import { countAddedRows } from '../../services/countAddedRows';
import { ExcludedRowsLink } from '../ExcludedRowsLink';
import { LikelyMatches } from '../LikelyMatches';
import { SkippedRowsLink } from '../SkippedRowsLink';

/** Each key is both a count of the preview and a translation key. */
const COUNT_ICONS = {
  categorizedCount: Tags,
  transferCount: ArrowLeftRight,
  unpairedTransferCount: Scale,
  duplicateCount: CopyCheck,
};

export function ReviewStep({ preview, options, updateOptions }) {
  const { t } = useTranslation('imports');
  const locale = useLocale();
  const { oldRows, skippedRows, likelyMatches } = preview;
  const addedCount = countAddedRows(preview, options);
  const counts = Object.entries(COUNT_ICONS).filter(([key]) => preview[key] > 0);

  return (
    <>
      <Card variant="gradient">
        <Stack gap={0} accessible aria-live="polite">
          <AppText variant="display" tone="onGradient">
            {addedCount.toLocaleString(locale)}
          </AppText>
          <AppText variant="subheading" tone="onGradient">
            {t('review.added', { count: addedCount })}
          </AppText>
        </Stack>
        <AppText variant="bodySmall" tone="onGradient">
          {t(addedCount + preview.foldedCount > 0 ? 'review.canUndo' : 'review.nothingNew')}
        </AppText>
      </Card>
      {counts.length + oldRows.length + skippedRows.length > 0 && (
        <Card variant="list">
          {counts.map(([key, icon]) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`review.${key}.title`, { count: preview[key] })}
              subtitle={t(`review.${key}.hint`)}
            />
          ))}
          <ExcludedRowsLink
            rows={oldRows}
            icon={CalendarClock}
            title={t('review.old.title', { count: oldRows.length })}
            subtitle={t('review.old.hint')}
          />
          <SkippedRowsLink rows={skippedRows} />
        </Card>
      )}
      <LikelyMatches
        matches={likelyMatches}
        unmatchedRowIndexes={options.unmatchedRowIndexes}
        onChange={(unmatchedRowIndexes) => updateOptions({ unmatchedRowIndexes })}
      />
    </>
  );
}
