import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, FieldFrame, Row, Sheet } from '../../../../components';
import { useDocuments } from '../../../../services';
import { TagPicker } from './TagPicker';

/** A field whose `value` is a list of tag ids. */
export function TagsField({ label, value, onChange, error }) {
  const { t } = useTranslation('transactions');
  const [isOpen, setIsOpen] = useState(false);
  const selectedTags = useDocuments('tags').filter(({ id }) => value.includes(id));
  const selectedIds = selectedTags.map(({ id }) => id);
  const closeSheet = () => setIsOpen(false);

  function setTagSelected(tagId, isSelected) {
    const otherIds = selectedIds.filter((id) => id !== tagId);
    onChange(isSelected ? [...otherIds, tagId] : otherIds);
  }

  return (
    <FieldFrame label={label} error={error}>
      <Row wrap>
        {selectedTags.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected
            trailingIcon={X}
            onPress={() => setTagSelected(id, false)}
          />
        ))}
        <Chip label={t('tags.add')} icon={Plus} onPress={() => setIsOpen(true)} />
      </Row>
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={label}
        footer={<Button label={t('common:actions.done')} onPress={closeSheet} />}
      >
        <TagPicker selectedIds={selectedIds} onSelect={setTagSelected} />
      </Sheet>
    </FieldFrame>
  );
}
