import { valibotResolver } from '@hookform/resolvers/valibot';
import { accountInputSchema, isPrivateAccount, LIMITS } from '@kinpurse/domain';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AmountField,
  CurrencyField,
  FormField,
  OfflineNotice,
  OnlineButton,
  Screen,
} from '../../../components';
import {
  navigateBack,
  requestConfirmation,
  showToast,
  useDiscardGuard,
  useSingleRun,
} from '../../../hooks';
import { useOperation } from '../../../services';
import { AccountTypeField } from './AccountTypeField';
import { VisibilityField } from './VisibilityField';

/** The screen that creates or edits an account. `defaultValues` is an `accountInputSchema` input. */
export function AccountForm({ defaultValues, isNew = false, isCurrencyLocked = false }) {
  const { t } = useTranslation('accounts');
  const saveAccount = useOperation('saveAccount');
  const { control, handleSubmit, formState } = useForm({
    defaultValues,
    resolver: valibotResolver(accountInputSchema),
  });
  const [type, currency] = useWatch({ control, name: ['type', 'currency'] });
  const releaseGuard = useDiscardGuard(formState.isDirty);

  const confirmSharing = () =>
    requestConfirmation({
      title: t('visibility.shareTitle'),
      message: t('visibility.shareMessage'),
      confirmLabel: t('visibility.shareAction'),
    });

  const submitInput = useSingleRun(async (input) => {
    const revealsHistory = isPrivateAccount(defaultValues) && !isPrivateAccount(input);
    if (revealsHistory && !(await confirmSharing())) return false;
    await saveAccount.run(input);
    showToast({ message: t('form.saved') });
    releaseGuard();
    navigateBack();
    return true;
  });

  return (
    <Screen
      title={t(isNew ? 'form.newTitle' : 'form.editTitle')}
      leading="close"
      footer={
        <OnlineButton
          label={t('common:actions.save')}
          isLoading={saveAccount.isPending}
          onPress={handleSubmit(submitInput)}
        />
      }
    >
      <OfflineNotice message={t('offline')} />
      <FormField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        maxLength={LIMITS.nameLength}
        autoComplete="off"
        autoFocus={isNew}
      />
      <FormField control={control} name="type" component={AccountTypeField} />
      <FormField
        control={control}
        name="currency"
        component={CurrencyField}
        label={t('form.currency')}
        disabled={isCurrencyLocked}
        hint={isCurrencyLocked && t('form.currencyLocked')}
      />
      <FormField
        control={control}
        name="openingBalanceMinor"
        component={AmountField}
        label={t('transactions:openingBalance')}
        hint={t(type === 'card' ? 'form.cardBalanceHint' : 'form.openingBalanceHint')}
        currency={currency}
        emptyValue={0}
        allowNegative
        allowZero
      />
      <FormField control={control} name="visibility" component={VisibilityField} />
    </Screen>
  );
}
