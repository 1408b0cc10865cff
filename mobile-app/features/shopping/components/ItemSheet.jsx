import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  formatDecimal,
  LIMITS,
  parseQuantity,
  selectActiveMemberships,
  shoppingItemInputSchema,
} from '@kinpurse/domain';
import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { AmountField, Button, FormField, SelectField, Sheet } from '../../../components';
import { useLocale, useSingleRun } from '../../../hooks';
import { useDocuments, useWorkspace } from '../../../services';
import { removeItems, updateItems } from '../services/shoppingItems';

const formSchema = v.pipe(
  v.any(),
  v.transform(({ qty, estPrice, ...values }) => ({
    ...values,
    qty: parseQuantity(qty),
    estPrice: estPrice.amountMinor === null ? null : estPrice,
  })),
  shoppingItemInputSchema,
);

/** Edits `item`, the snapshot from when the sheet opened. It opens when it mounts. */
export function ItemSheet({ item }) {
  const { t } = useTranslation('shopping');
  const [isOpen, setIsOpen] = useState(true);
  const { baseCurrency } = useWorkspace();
  const members = selectActiveMemberships(useDocuments('memberships'));
  const estPrice = item.estPrice ?? { amountMinor: null, currency: baseCurrency };
  const qty = formatDecimal(String(item.qty), { locale: useLocale() });
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: { name: item.name, qty, estPrice, assigneeId: item.assigneeId },
  });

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
      <FormField
        control={control}
        name="name"
        label={t('fields.name')}
        maxLength={LIMITS.nameLength}
      />
      <FormField
        control={control}
        name="qty"
        label={t('fields.quantity')}
        inputMode="decimal"
        selectTextOnFocus
      />
      <FormField
        control={control}
        name="estPrice.amountMinor"
        component={AmountField}
        label={t('fields.price')}
        currency={estPrice.currency}
      />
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
