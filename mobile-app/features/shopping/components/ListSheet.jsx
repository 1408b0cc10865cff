import { valibotResolver } from '@hookform/resolvers/valibot';
import { LIMITS, shoppingListInputSchema } from '@kinpurse/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, OfflineNotice, OnlineButton, Sheet } from '../../../components';
import { showErrorToast, showToast, useSingleRun } from '../../../hooks';
import { callOperation, createId, useOperation } from '../../../services';

/** Renames or deletes `list`, or creates one when it is omitted. It opens when it mounts. */
export function ListSheet({ list, onSaved }) {
  const { t } = useTranslation('shopping');
  const [isOpen, setIsOpen] = useState(true);
  const [defaultValues] = useState(() => ({
    listId: list?.id ?? createId(),
    name: list?.name ?? '',
  }));
  const saving = useOperation('saveShoppingList');
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(shoppingListInputSchema),
    defaultValues,
  });

  const saveList = useSingleRun(async (input) => {
    await saving.run(input);
    setIsOpen(false);
    onSaved(input.listId);
  });
  const deleteList = useSingleRun(async () => {
    await callOperation('deleteShoppingList', { listId: list.id });
    setIsOpen(false);
    showToast({
      message: t('list.deleted'),
      action: {
        label: t('common:actions.undo'),
        onPress: () => saving.run(defaultValues).catch(showErrorToast),
      },
    });
  });

  return (
    <Sheet
      isOpen={isOpen}
      isDirty={formState.isDirty}
      onClose={() => setIsOpen(false)}
      title={list ? t('list.edit') : t('list.add')}
      footer={
        <OnlineButton
          label={t('common:actions.save')}
          isLoading={saving.isPending}
          onPress={handleSubmit(saveList)}
        />
      }
    >
      <OfflineNotice message={t('list.offline')} />
      <FormField
        control={control}
        name="name"
        label={t('fields.name')}
        placeholder={t('list.namePlaceholder')}
        maxLength={LIMITS.nameLength}
        autoFocus={!list}
        onSubmitEditing={handleSubmit(saveList)}
      />
      {list && <OnlineButton variant="dangerText" label={t('list.delete')} onPress={deleteList} />}
    </Sheet>
  );
}
