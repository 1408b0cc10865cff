import { convertAmount } from '@kinpurse/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField, FormField } from '../../../../components';
import { useFormatAmount } from '../../../../hooks';
import { useDocument, useDocuments } from '../../../../services';
import { AccountField } from './AccountField';

/** The destination of a transfer and, between currencies, the amount that arrives. */
export function TransferFields({ form: { control }, hint }) {
  const { t } = useTranslation('transactions');
  const formatAmount = useFormatAmount();
  const rates = useDocuments('exchangeRates');
  const [amountMinor, fromCurrency, toAccountId, date] = useWatch({
    control,
    name: ['amountMinor', 'currency', 'toAccountId', 'date'],
  });
  const toCurrency = useDocument('accounts', toAccountId)?.currency ?? fromCurrency;
  const estimateMinor =
    amountMinor && convertAmount(amountMinor, { fromCurrency, toCurrency, date, rates });
  return (
    <>
      <FormField
        control={control}
        name="toAccountId"
        component={AccountField}
        label={t('fields.toAccount')}
        hint={hint}
      />
      {toCurrency !== fromCurrency && (
        <FormField
          control={control}
          name="toAmountMinor"
          component={AmountField}
          label={t('fields.amountReceived')}
          currency={toCurrency}
          hint={
            estimateMinor &&
            t('form.receivedEstimate', { amount: formatAmount(estimateMinor, toCurrency) })
          }
        />
      )}
    </>
  );
}
