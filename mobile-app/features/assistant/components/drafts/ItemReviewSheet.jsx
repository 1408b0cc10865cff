import { valibotResolver } from '@hookform/resolvers/valibot';
import { formatDecimal, LIMITS, parseQuantity, shoppingDraftPayloadSchema } from '@kinpurse/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { AmountField, FormField, SelectField } from '../../../../components';
import { useLocale } from '../../../../hooks';
import { useDocuments, useWorkspace } from '../../../../services';
import { useDraftReview } from '../../hooks/useDraftReview';
import { ReviewSheet } from './ReviewSheet';

const formSchema = v.pipe(
  v.any(),
  v.transform(({ qty, amountMinor, currency, ...values }) => ({
    ...values,
    qty: parseQuantity(qty),
    estPrice: amountMinor && { amountMinor, currency },
  })),
  shoppingDraftPayloadSchema,
);

export function ItemReviewSheet({ draft }) {
  const { t } = useTranslation('assistant');
  const locale = useLocale();
  const review = useDraftReview(draft);
  const lists = useDocuments('shoppingLists');
  const { baseCurrency } = useWorkspace();
  const { name, qty, estPrice, listId } = draft.payload;
  const price = estPrice ?? { amountMinor: null, currency: baseCurrency };
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: {
      ...price,
      name,
      listId: listId ?? lists[0]?.id,
      qty: qty ? formatDecimal(String(qty), { locale }) : '',
    },
  });

  return (
    <ReviewSheet
      review={review}
      isDirty={formState.isDirty}
      onConfirm={handleSubmit(review.confirmDraft)}
    >
      <FormField
        control={control}
        name="name"
        label={t('drafts.item.name')}
        maxLength={LIMITS.nameLength}
      />
      <FormField
        control={control}
        name="qty"
        label={t('drafts.item.quantity')}
        inputMode="decimal"
      />
      <FormField
        control={control}
        name="amountMinor"
        component={AmountField}
        label={t('drafts.item.price')}
        currency={price.currency}
      />
      {lists.length > 1 && (
        <FormField
          control={control}
          name="listId"
          component={SelectField}
          label={t('drafts.item.list')}
          options={lists.map((list) => ({ value: list.id, label: list.name }))}
        />
      )}
    </ReviewSheet>
  );
}
