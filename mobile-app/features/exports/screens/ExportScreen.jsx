import Archive from 'lucide-react-native/icons/archive';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Notice, Screen } from '../../../components';
import { useIsCollectionLoaded } from '../../../services';
import { CsvExportCard } from '../components/CsvExportCard';
import { ExportCard } from '../components/ExportCard';
import { exportHouseholdJson } from '../services/exportHouseholdJson';

export function ExportScreen() {
  const { t } = useTranslation('exports');
  const isHistoryLoaded = useIsCollectionLoaded('transactions');
  return (
    <Screen title={t('title')}>
      {!isHistoryLoaded && <Notice message={t('sync:errors.downloading')} />}
      <CsvExportCard />
      <ExportCard
        icon={Archive}
        title={t('json.title')}
        description={t('json.description')}
        label={t('json.action')}
        variant="secondary"
        onExport={exportHouseholdJson}
      />
      <Notice tone="primary" icon={Lock} message={t('privacy')} />
    </Screen>
  );
}
