import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { AppText, ListRow, Sheet } from '../../../components';
import { useMaskNumerals } from '../../../hooks';
import { joinLabels } from '../../transactions';

/** Lists the lines of the file that will not become transactions, each with its reason. */
export function ExcludedRowsSheet({ rows, ...sheetProps }) {
  const { t } = useTranslation('imports');
  const maskNumerals = useMaskNumerals();
  const renderRow = ({ item: { line, sheetName, reason, text } }) => (
    <ListRow title={t(`skipReasons.${reason}`)} subtitle={maskNumerals(text)}>
      <AppText variant="captionStrong" tone="secondary">
        {joinLabels(sheetName, t('line', { line }))}
      </AppText>
    </ListRow>
  );
  return (
    <Sheet scroll={false} {...sheetProps}>
      <FlatList tabIndex={0} data={rows} renderItem={renderRow} />
    </Sheet>
  );
}
