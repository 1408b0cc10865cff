import { shoppingDraftPayloadSchema } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';

import { FormField, SelectField } from '../../../../components';
import { useDocuments } from '../../../../services';
import { useDraftReview } from '../../hooks/useDraftReview';
import { useItemForm } from '../../hooks/useItemForm';
import { ItemFields } from './ItemFields';
import { ReviewSheet } from './ReviewSheet';

export function ItemReviewSheet({ draft }) {
  const { t } = useTranslation('assistant');
  const review = useDraftReview(draft);
  const lists = useDocuments('shoppingLists');
  const listId = draft.payload.listId ?? lists[0]?.id;
  const form = useItemForm({ ...draft.payload, listId }, shoppingDraftPayloadSchema);

  return (
    <ReviewSheet
      review={review}
      isDirty={form.formState.isDirty}
      onConfirm={form.handleSubmit(review.confirmDraft)}
    >
      <ItemFields form={form} />
      {lists.length > 1 && (
        <FormField
          control={form.control}
          name="listId"
          component={SelectField}
          label={t('drafts.item.list')}
          options={lists.map((list) => ({ value: list.id, label: list.name }))}
        />
      )}
    </ReviewSheet>
  );
}
