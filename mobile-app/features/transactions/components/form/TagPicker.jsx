import { foldText, LIMITS } from '@kinpurse/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Chip, Row, SearchField } from '../../../../components';
import { showErrorToast } from '../../../../hooks';
import { createId, useDocuments, useOperation } from '../../../../services';

const MAX_VISIBLE_TAG_COUNT = 40;

/** Finds, toggles and creates tags. It calls `onSelect(tagId, isSelected)`. */
export function TagPicker({ selectedIds, onSelect }) {
  const { t } = useTranslation('transactions');
  const tags = useDocuments('tags');
  const saveTag = useOperation('saveTag');
  const [searchText, setSearchText] = useState('');
  const [newTagId, setNewTagId] = useState(createId);
  const name = searchText.trim();
  const query = foldText(name);
  const matchingTags = tags.filter((tag) => foldText(tag.name).includes(query));
  const canCreate = name !== '' && !matchingTags.some((tag) => foldText(tag.name) === query);

  async function createTag() {
    const { tagId } = await saveTag.run({ tagId: newTagId, name });
    onSelect(tagId, true);
    setSearchText('');
    setNewTagId(createId());
  }

  return (
    <>
      <SearchField
        label={t('tags.search')}
        value={searchText}
        onChange={setSearchText}
        maxLength={LIMITS.nameLength}
      />
      {matchingTags.length > 0 && (
        <Row wrap>
          {matchingTags.slice(0, MAX_VISIBLE_TAG_COUNT).map((tag) => {
            const isSelected = selectedIds.includes(tag.id);
            return (
              <Chip
                key={tag.id}
                label={tag.name}
                isSelected={isSelected}
                onPress={() => onSelect(tag.id, !isSelected)}
              />
            );
          })}
        </Row>
      )}
      {(tags.length === 0 || matchingTags.length > MAX_VISIBLE_TAG_COUNT) && (
        <AppText variant="bodySmall" tone="secondary">
          {t(tags.length === 0 ? 'tags.empty' : 'tags.searchForMore')}
        </AppText>
      )}
      {canCreate && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('tags.create', { name })}
          isLoading={saveTag.isPending}
          onPress={() => createTag().catch(showErrorToast)}
        />
      )}
    </>
  );
}
