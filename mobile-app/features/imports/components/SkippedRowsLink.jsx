import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { ExcludedRowsLink } from './ExcludedRowsLink';

export function SkippedRowsLink({ rows }) {
  const { t } = useTranslation('imports');
  return (
    <ExcludedRowsLink
      rows={rows}
      icon={TriangleAlert}
      tone="warning"
      title={t('skipped.title', { count: rows.length })}
      subtitle={t('skipped.hint')}
    />
  );
}
