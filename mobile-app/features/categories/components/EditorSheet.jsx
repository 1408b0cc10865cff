import { valibotResolver } from '@hookform/resolvers/valibot';
import { categoryInputSchema, LIMITS, tagInputSchema } from '@kinpurse/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormField,
  IconButton,
  OfflineNotice,
  OnlineButton,
  Row,
  Sheet,
  Stack,
} from '../../../components';
import { confirmDeletion, showErrorToast, showToast } from '../../../hooks';
import { useIsOnline, useOperation } from '../../../services';
import { ColorField, IconField } from './AppearanceFields';

const ITEM_TYPES = {
  category: {
    schema: categoryInputSchema,
    idField: 'categoryId',
    saveOperation: 'saveCategory',
    deleteOperation: 'deleteCategory',
  },
  tag: {
    schema: tagInputSchema,
    idField: 'tagId',
    saveOperation: 'saveTag',
    deleteOperation: 'deleteTag',
  },
};

/** Creates or edits `item`, whose `itemType` is 'category' or 'tag'. It opens when it mounts. */
export function EditorSheet({ itemType, item, isNew }) {
  const { t } = useTranslation('categories');
  const { schema, idField, saveOperation, deleteOperation } = ITEM_TYPES[itemType];
  const { id, name, kind, icon } = item;
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(true);
  const saving = useOperation(saveOperation);
  const deletion = useOperation(deleteOperation);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: valibotResolver(schema),
    defaultValues: { [idField]: id, name, kind, icon, color: item.color },
  });
  const color = useWatch({ control, name: 'color' });

  const saveItem = handleSubmit(async (input) => {
    try {
      await saving.run(input);
      setIsOpen(false);
    } catch (error) {
      if (error.params?.field === 'name')
        setError('name', { message: error.reason }, { shouldFocus: true });
      else showErrorToast(error);
    }
  });

  async function deleteItem() {
    const isConfirmed = await confirmDeletion({
      title: t('deleteTitle', { name }),
      message: t(`${itemType}.deleteMessage`),
    });
    if (!isConfirmed) return;
    await deletion.run({ [idField]: id });
    setIsOpen(false);
    showToast({ message: t(`${itemType}.deleted`) });
  }

  return (
    <Sheet
      isOpen={isOpen}
      isDirty={formState.isDirty}
      onClose={() => setIsOpen(false)}
      title={t(`${itemType}.${isNew ? 'add' : 'edit'}`)}
      footer={
        <Row>
          {!isNew && (
            <IconButton
              icon={Trash}
              tone="expense"
              variant="tinted"
              label={t(`${itemType}.delete`)}
              disabled={!isOnline || deletion.isPending}
              onPress={() => deleteItem().catch(showErrorToast)}
            />
          )}
          <Stack flex={1}>
            <OnlineButton
              label={t('common:actions.save')}
              isLoading={saving.isPending}
              onPress={saveItem}
            />
          </Stack>
        </Row>
      }
    >
      <OfflineNotice message={t('offline')} />
      <FormField
        control={control}
        name="name"
        label={t('fields.name')}
        maxLength={LIMITS.nameLength}
        autoFocus={isNew}
      />
      <FormField control={control} name="color" component={ColorField} label={t('fields.color')} />
      {itemType === 'category' && (
        <FormField
          control={control}
          name="icon"
          component={IconField}
          label={t('fields.icon')}
          color={color}
        />
      )}
    </Sheet>
  );
}
