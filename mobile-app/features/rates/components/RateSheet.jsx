import { valibotResolver } from '@hookform/resolvers/valibot';
import { createExchangeRateFormSchema, formatDecimal, getAllowedDateRange } from '@kinpurse/domain';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  CurrencyField,
  DateField,
  FormField,
  OfflineNotice,
  OnlineButton,
  Sheet,
} from '../../../components';
import { confirmDeletion, showErrorToast, showToast, useLocale } from '../../../hooks';
import { useOperation, useToday, useWorkspace } from '../../../services';

/** Adds a rate, or edits the stored one with `id`, whose pair and date are fixed. It opens when it mounts. */
export function RateSheet({ initialValues: { id: rateId, rate = '', ...initialValues } }) {
  const { t } = useTranslation('rates');
  const locale = useLocale();
  const today = useToday();
  // The next update would restore a deleted fetched rate.
  const isKeptByFeed = useWorkspace().isRateFeedEnabled && initialValues.source === 'fetched';
  const [isOpen, setIsOpen] = useState(true);
  const saving = useOperation('saveExchangeRate');
  const deletion = useOperation('deleteExchangeRate');
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(createExchangeRateFormSchema(locale)),
    defaultValues: { ...initialValues, rate: formatDecimal(rate, { locale }) },
  });
  const [fromCurrency, toCurrency] = useWatch({ control, name: ['fromCurrency', 'toCurrency'] });
  const identityFieldProps = { control, disabled: Boolean(rateId) };

  async function runAndClose(operation, input, message) {
    try {
      await operation.run(input);
      setIsOpen(false);
      showToast({ message });
    } catch (error) {
      showErrorToast(error);
    }
  }

  const saveRate = handleSubmit((input) => runAndClose(saving, input, t('saved')));

  async function deleteRate() {
    const isConfirmed = await confirmDeletion({
      title: t('deleteTitle'),
      message: t('deleteMessage'),
    });
    if (isConfirmed) await runAndClose(deletion, { rateId }, t('deleted'));
  }

  return (
    <Sheet
      title={rateId ? t('edit') : t('add')}
      isOpen={isOpen}
      isDirty={formState.isDirty}
      onClose={() => setIsOpen(false)}
      footer={
        <OnlineButton
          label={t('common:actions.save')}
          isLoading={saving.isPending}
          onPress={saveRate}
        />
      }
    >
      <OfflineNotice message={t('offline')} />
      <FormField
        {...identityFieldProps}
        name="fromCurrency"
        component={CurrencyField}
        label={t('fields.fromCurrency')}
      />
      <FormField
        {...identityFieldProps}
        name="toCurrency"
        component={CurrencyField}
        label={t('fields.toCurrency')}
      />
      <FormField
        control={control}
        name="rate"
        label={t('fields.rate')}
        inputMode="decimal"
        autoFocus={!rateId && Boolean(initialValues.fromCurrency)}
        leading={fromCurrency && <AppText tone="secondary">{`1 ${fromCurrency} =`}</AppText>}
        trailing={<AppText tone="secondary">{toCurrency}</AppText>}
        onSubmitEditing={saveRate}
      />
      <FormField
        {...identityFieldProps}
        name="date"
        component={DateField}
        label={t('fields.date')}
        hint={t('fields.dateHint')}
        maxDate={getAllowedDateRange(today).toDate}
      />
      {rateId && !isKeptByFeed && (
        <OnlineButton
          variant="dangerText"
          size="small"
          label={t('delete')}
          isLoading={deletion.isPending}
          onPress={deleteRate}
        />
      )}
    </Sheet>
  );
}
