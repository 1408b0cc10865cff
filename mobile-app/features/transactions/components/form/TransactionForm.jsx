import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Screen } from '../../../../components';
import { navigateBack, playSuccessHaptic, useDiscardGuard, useSingleRun } from '../../../../hooks';
import { useDocument } from '../../../../services';
import { useTransactionForm } from '../../hooks/useTransactionForm';
import { DeleteButton } from '../DeleteButton';
import { RepeatField } from './RepeatField';
import { TransactionFields } from './TransactionFields';

/**
 * A screen that edits a transaction input, and goes back once `onSubmit` or `onDelete` resolves to
 * anything but `false`. It takes the options of `useTransactionForm` and the props of
 * `TransactionFields`. `children` go above the fields.
 */
export function TransactionForm({
  title,
  submitLabel,
  initialValues,
  isEdit = false,
  canRepeat = false,
  onSubmit,
  onDelete,
  children,
  ...fieldsProps
}) {
  const { t } = useTranslation('transactions');
  const { form, submit, isDirty } = useTransactionForm({
    initialValues,
    isEdit,
    onSubmit: (input, options) => closeAfter(onSubmit(input, options)),
  });
  const releaseGuard = useDiscardGuard(isDirty);
  const handleDelete = useSingleRun(() => closeAfter(onDelete()));
  // The keyboard covers the account field, so the header names the account too.
  const account = useDocument('accounts', useWatch({ control: form.control, name: 'accountId' }));

  async function closeAfter(pendingResult) {
    if ((await pendingResult) === false) return false;
    playSuccessHaptic();
    releaseGuard();
    navigateBack();
    return true;
  }

  return (
    <Screen
      title={title}
      subtitle={account?.name}
      leading="close"
      actions={onDelete && <DeleteButton onPress={handleDelete} />}
      footer={
        <>
          <InvalidFormAlert control={form.control} />
          <SubmitButton
            label={submitLabel ?? t('common:actions.save')}
            control={form.control}
            onPress={submit}
          />
        </>
      }
    >
      {children}
      <TransactionFields form={form} checksDuplicates={!isEdit} {...fieldsProps}>
        {canRepeat && <RepeatField form={form} />}
      </TransactionFields>
    </Screen>
  );
}

/** Subscribes to `isSubmitting` here, so that a submission does not render the whole form. */
function SubmitButton({ control, ...buttonProps }) {
  const { isSubmitting } = useFormState({ control });
  return <Button isLoading={isSubmitting} {...buttonProps} />;
}

/** An invalid field may be scrolled out of view. The amount is not, because it receives focus. */
function InvalidFormAlert({ control }) {
  const { t } = useTranslation('transactions');
  const { errors } = useFormState({ control });
  if (Object.keys(errors).every((name) => name === 'amountMinor')) return null;
  return (
    <AppText variant="bodySmall" tone="expense" align="center">
      {t('form.invalid')}
    </AppText>
  );
}
