import { selectActiveMemberships, shoppingItemInputSchema } from '@kinpurse/domain';
import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormField, SelectField, Sheet } from '../../../components';
import { useSingleRun } from '../../../hooks';
import { useDocuments } from '../../../services';
import { ItemFields, useItemForm } from '../../assistant';
import { removeItems, updateItems } from '../services/shoppingItems';

/** Edits `item`, the snapshot from when the sheet opened. It opens when it mounts. */
export function ItemSheet({ item }) {
  const { t } = useTranslation('shopping');
  const [isOpen, setIsOpen] = useState(true);
  const members = selectActiveMemberships(useDocuments('memberships'));
  const form = useItemForm(item, shoppingItemInputSchema);
  const { control, handleSubmit, formState } = form;

  const saveItem = useSingleRun(async (input) => {
    // Writing an unchanged field would overwrite another member's concurrent edit of it.
    const changedEntries = Object.entries(input).filter(
      ([field, value]) => !isDeepEqual(value, item[field]),
    );
    if (changedEntries.length > 0)
      await updateItems([item], () => Object.fromEntries(changedEntries));
    setIsOpen(false);
  });
  const deleteItem = useSingleRun(() => {
    setIsOpen(false);
    return removeItems([item]);
  });

  return (
    <Sheet
      isOpen={isOpen}
      isDirty={formState.isDirty}
      onClose={() => setIsOpen(false)}
      title={t('item.edit')}
      footer={<Button label={t('common:actions.save')} onPress={handleSubmit(saveItem)} />}
    >
      <ItemFields form={form} />
      <FormField
        control={control}
        name="assigneeId"
        component={SelectField}
        label={t('fields.assignee')}
        options={[
          { value: null, label: t('fields.anyone') },
          ...members.map(({ id, displayName }) => ({ value: id, label: displayName })),
        ]}
      />
      <Button variant="dangerText" label={t('item.delete')} onPress={deleteItem} />
    </Sheet>
  );
}
