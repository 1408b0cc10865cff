import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { usePendingDrafts } from '../hooks/usePendingDrafts';
import { DraftsCard } from './drafts/DraftsCard';
import { MeteredAction } from './MeteredAction';

export function ShoppingSuggestions({ listId }) {
  const { t } = useTranslation('assistant');
  const drafts = usePendingDrafts().filter(({ payload }) => payload.listId === listId);
  return (
    <>
      <DraftsCard drafts={drafts} />
      {drafts.length === 0 && (
        <MeteredAction
          key={listId}
          operation="suggestShoppingItems"
          input={{ listId }}
          icon={Sparkles}
          label={t('suggestions.ask')}
        />
      )}
    </>
  );
}
