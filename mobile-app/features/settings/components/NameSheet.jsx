import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormField, Notice, Sheet } from '../../../components';
import { getErrorMessage } from '../../../hooks';
import { useOperation } from '../../../services';

/** Edits one name: validates it as `fieldName` of `schema`, and saves it through `operation`. */
export function NameSheet({ isOpen, onClose, title, name, fieldName, schema, operation }) {
  const { t } = useTranslation('settings');
  const { run: saveName, isPending } = useOperation(operation);
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: valibotResolver(schema),
    defaultValues: { [fieldName]: name },
  });

  useEffect(() => {
    if (!isOpen) reset({ [fieldName]: name });
  }, [fieldName, isOpen, name, reset]);

  const submitForm = handleSubmit((changes) =>
    saveName(changes).then(onClose, (error) =>
      setError('root', { message: getErrorMessage(error) }),
    ),
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      isDirty={formState.isDirty}
      isDismissible={!isPending}
      footer={
        <Button label={t('common:actions.save')} isLoading={isPending} onPress={submitForm} />
      }
    >
      <FormField
        control={control}
        name={fieldName}
        label={title}
        isLabelHidden
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {formState.errors.root && <Notice tone="expense" message={formState.errors.root.message} />}
    </Sheet>
  );
}
