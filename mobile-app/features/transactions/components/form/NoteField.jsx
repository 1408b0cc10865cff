import { LIMITS } from '@kinpurse/domain';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText, FormField, Stack } from '../../../../components';
import { useStableCallback } from '../../../../hooks';
import { useCategorySuggestion } from '../../hooks/useCategorySuggestion';
import { setFormValues } from './setFormValues';

export function NoteField({ form }) {
  const { t } = useTranslation('transactions');
  // The note history loads only once the user types a note.
  const [isEdited, setIsEdited] = useState(false);
  return (
    <Stack gap={6}>
      <FormField
        control={form.control}
        name="note"
        label={t('fields.note')}
        placeholder={t('form.notePlaceholder')}
        maxLength={LIMITS.noteLength}
        autoComplete="off"
        enterKeyHint="done"
        onChange={() => setIsEdited(true)}
      />
      {isEdited && <CategorySuggestion form={form} />}
    </Stack>
  );
}

/** Selects the category that the note suggests, unless the user has selected another. */
function CategorySuggestion({ form }) {
  const { t } = useTranslation('transactions');
  const [note, type, categoryId, splits] = useWatch({
    control: form.control,
    name: ['note', 'type', 'categoryId', 'splits'],
  });
  const category = useCategorySuggestion({ note, type });
  const [appliedId, setAppliedId] = useState(null);

  const applySuggestion = useStableCallback((suggestedId) => {
    if (splits || (categoryId && categoryId !== appliedId)) return;
    setAppliedId(suggestedId);
    setFormValues(form, { categoryId: suggestedId });
  });
  useEffect(() => applySuggestion(category?.id ?? null), [applySuggestion, category?.id]);

  if (splits || category?.id !== appliedId || categoryId !== appliedId) return null;
  return (
    <AppText variant="caption" tone="primary" aria-live="polite">
      {t('form.categorySuggested', { name: category.name })}
    </AppText>
  );
}
