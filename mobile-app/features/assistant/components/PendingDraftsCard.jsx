import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { usePendingDrafts } from '../hooks/usePendingDrafts';
import { DraftsCard } from './drafts/DraftsCard';

/** Shows the latest pending draft, and links to the others. */
export function PendingDraftsCard() {
  const { t } = useTranslation('assistant');
  const drafts = usePendingDrafts();
  return (
    <DraftsCard
      drafts={drafts.slice(-1)}
      footer={
        drafts.length > 1 && (
          <Button
            size="small"
            variant="text"
            label={t('drafts.reviewAll', { totalCount: drafts.length })}
            onPress={() => router.navigate('/assistant')}
          />
        )
      }
    />
  );
}
