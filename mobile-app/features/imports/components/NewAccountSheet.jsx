import { valibotResolver } from '@hookform/resolvers/valibot';
import { importedAccountSchema, LIMITS } from '@kinpurse/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormField, Sheet } from '../../../components';
import { AccountTypeField, VisibilityField } from '../../accounts';

/** Edits the account that an import will create. Nothing is stored until the import runs. */
export function NewAccountSheet({ isOpen, account: { name, type, visibility }, onSave, onClose }) {
  const { t } = useTranslation('imports');
  const { control, handleSubmit, reset, formState } = useForm({
    values: { name, type, visibility },
    resolver: valibotResolver(importedAccountSchema),
  });
  const saveAccount = handleSubmit((fields) => {
    onSave(fields);
    onClose();
  });
  return (
    <Sheet
      isOpen={isOpen}
      isDirty={formState.isDirty}
      title={t('accounts.newAccount')}
      footer={<Button label={t('common:actions.done')} onPress={saveAccount} />}
      onClose={() => {
        reset();
        onClose();
      }}
    >
      <FormField
        control={control}
        name="name"
        label={t('accounts:form.name')}
        maxLength={LIMITS.nameLength}
      />
      <FormField control={control} name="type" component={AccountTypeField} />
      <FormField control={control} name="visibility" component={VisibilityField} />
    </Sheet>
  );
}
