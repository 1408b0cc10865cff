import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormField, SwitchField } from '../../../../components';
import { TagsField } from './TagsField';

/** Tags, the refund switch and `children`, collapsed unless the form starts with one of them set. */
export function MoreOptions({ form: { control }, children }) {
  const { t } = useTranslation('transactions');
  const [type, tagIds, isRefund] = useWatch({ control, name: ['type', 'tagIds', 'isRefund'] });
  const [isExpanded, setIsExpanded] = useState(tagIds.length > 0 || isRefund);

  if (!isExpanded) {
    return (
      <Button
        variant="text"
        size="small"
        icon={ChevronDown}
        label={t('form.moreOptions')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      <FormField control={control} name="tagIds" component={TagsField} label={t('fields.tags')} />
      {type === 'expense' && (
        <FormField
          control={control}
          name="isRefund"
          component={SwitchField}
          label={t('refund')}
          hint={t('form.refundHint')}
        />
      )}
      {children}
    </>
  );
}
