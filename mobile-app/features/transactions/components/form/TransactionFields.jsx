import { TRANSACTION_INPUT_TYPES } from '@kinpurse/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AmountField, AppText, FormField, SegmentedControl } from '../../../../components';
import { useDocumentMap } from '../../../../services';
import { AccountField } from './AccountField';
import { CategorySection } from './CategorySection';
import { DateShortcutField } from './DateShortcutField';
import { DuplicateWarning } from './DuplicateWarning';
import { MoreOptions } from './MoreOptions';
import { NoteField } from './NoteField';
import { setFormValues } from './setFormValues';
import { TransferFields } from './TransferFields';

// In a shorter window, the keypad would cover every category of the regular layout.
const MIN_REGULAR_LAYOUT_HEIGHT = 700;

/**
 * The fields of a `useTransactionForm` form, as children for a Screen or a Sheet.
 * @param props.types The selectable types. With one, there is no type control.
 * @param props.flaggedFields Names of the fields that the user is asked to check.
 * @param props.renderDateFields `(form) => element`, which replaces the date field.
 * @param props.children Further fields under "More options".
 */
export function TransactionFields({
  form,
  types = TRANSACTION_INPUT_TYPES,
  flaggedFields = [],
  renderDateFields,
  autoFocus = false,
  checksDuplicates = true,
  children,
}) {
  const { t } = useTranslation('transactions');
  const accounts = useDocumentMap('accounts');
  const { control } = form;
  const [type, currency] = useWatch({ control, name: ['type', 'currency'] });
  const isTransfer = type === 'transfer';
  const isCompact = useWindowDimensions().height < MIN_REGULAR_LAYOUT_HEIGHT && autoFocus;
  const getHint = (name) => flaggedFields.includes(name) && t('form.flagged');
  const compactAmountProps = {
    isLabelHidden: true,
    inputStyle: styles.compactAmount,
    leading: (
      <AppText aria-hidden variant="label" tone="secondary">
        {t('fields.amount')}
      </AppText>
    ),
  };

  function changeType(nextType) {
    if (nextType !== type) setFormValues(form, { type: nextType, categoryId: null, splits: null });
  }

  function changeAccount(accountId) {
    setFormValues(form, { currency: accounts.get(accountId).currency });
    // The errors of several fields depend on the account.
    if (form.formState.isSubmitted) form.trigger();
  }

  return (
    <>
      {types.length > 1 && (
        <SegmentedControl
          label={t('fields.type')}
          options={types.map((value) => ({ value, label: t(`types.${value}`) }))}
          value={type}
          onChange={changeType}
        />
      )}
      <FormField
        control={control}
        name="amountMinor"
        component={AmountField}
        {...(isCompact ? compactAmountProps : { size: 'large' })}
        label={t('fields.amount')}
        currency={currency}
        autoFocus={autoFocus}
        hint={getHint('amountMinor')}
      />
      {checksDuplicates && <DuplicateWarning form={form} />}
      {!isTransfer && (
        <CategorySection form={form} hint={getHint('categoryId')} isCompact={isCompact} />
      )}
      <FormField
        control={control}
        name="accountId"
        component={AccountField}
        label={t(isTransfer ? 'fields.fromAccount' : 'fields.account')}
        hint={getHint('accountId')}
        onChange={changeAccount}
      />
      {isTransfer && <TransferFields form={form} hint={getHint('toAccountId')} />}
      <NoteField form={form} />
      {renderDateFields?.(form) ?? (
        <FormField
          control={control}
          name="date"
          component={DateShortcutField}
          label={t('fields.date')}
          hint={getHint('date')}
        />
      )}
      <MoreOptions form={form}>{children}</MoreOptions>
    </>
  );
}

const styles = StyleSheet.create({
  compactAmount: { paddingVertical: 0, fontSize: 22, fontWeight: '700' },
});
