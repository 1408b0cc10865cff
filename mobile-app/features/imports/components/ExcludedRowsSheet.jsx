import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { AppText, ListRow, Sheet } from '../../../components';
import { useFileText } from '../hooks/useFileText';

/** Lists the lines of the file that will not become transactions, each with its reason. */
export function ExcludedRowsSheet({ rows, ...sheetProps }) {
  const { t } = useTranslation('imports');
  const formatFileText = useFileText();
  const renderRow = ({ item: { line, sheetName, reason, text } }) => (
    <ListRow title={t(`skipReasons.${reason}`)} subtitle={formatFileText(text)}>
      <AppText variant="captionStrong" tone="secondary">
        {[sheetName, t('line', { line })].filter(Boolean).join(' · ')}
      </AppText>
    </ListRow>
  );
  return (
    <Sheet scroll={false} {...sheetProps}>
      <FlatList tabIndex={0} data={rows} renderItem={renderRow} />
    </Sheet>
  );
}
