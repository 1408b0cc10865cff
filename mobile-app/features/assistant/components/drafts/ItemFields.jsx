import { LIMITS } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';

import { AmountField, FormField } from '../../../../components';

/** The name, quantity and price fields of a `useItemForm` form. */
export function ItemFields({ form: { control, getValues } }) {
  const { t } = useTranslation('shopping');
  return (
    <>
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
        currency={getValues('estPrice.currency')}
      />
    </>
  );
}
