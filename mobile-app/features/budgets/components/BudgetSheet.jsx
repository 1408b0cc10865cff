import { valibotResolver } from '@hookform/resolvers/valibot';
import { budgetInputSchema } from '@kinpurse/domain';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AmountField,
  AppText,
  FormField,
  ListRow,
  Notice,
  OfflineNotice,
  OnlineButton,
  Sheet,
  SwitchField,
} from '../../../components';
import {
  confirmDiscard,
  playSuccessHaptic,
  requestConfirmation,
  showErrorToast,
  useFormatAmount,
  useFormatDate,
} from '../../../hooks';
import { useOperation, useWorkspace } from '../../../services';

/**
 * Sets, changes or ends the limit of `category` from `month` on. It opens when it mounts.
 * @param props.status The category's budget status, if it has a budget.
 * @param props.proposal The category's proposed limit, if it has recent spending.
 */
export function BudgetSheet({ month, category, status, proposal }) {
  const { t } = useTranslation('budgets');
  const formatAmount = useFormatAmount();
  const monthName = useFormatDate()(month, 'monthYear');
  const { baseCurrency } = useWorkspace();
  const [isOpen, setIsOpen] = useState(true);
  const saveOperation = useOperation('saveBudgets');
  const endOperation = useOperation('endBudget');
  const isPending = saveOperation.isPending || endOperation.isPending;

  const target = { categoryId: category.id, fromMonth: month };
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: valibotResolver(budgetInputSchema),
    defaultValues: {
      ...target,
      limitMinor: status?.limitMinor ?? proposal?.limitMinor ?? null,
      currency: baseCurrency,
      rollover: status?.budget.rollover ?? false,
    },
  });

  function closeAfterSave() {
    playSuccessHaptic();
    setIsOpen(false);
  }

  const saveBudget = handleSubmit((budget) =>
    saveOperation.run({ budgets: [budget] }).then(closeAfterSave, showErrorToast),
  );

  async function endBudget() {
    const isConfirmed = await requestConfirmation({
      title: t('end.title'),
      message: t('form.appliesFrom', { month: monthName }),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await endOperation.run(target).then(closeAfterSave, showErrorToast);
  }

  async function openTransactions() {
    if (isDirty && !(await confirmDiscard({ waitsForDismissal: true }))) return;
    setIsOpen(false);
    router.dismissTo({ pathname: '/transactions', params: { month, categoryId: category.id } });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      title={category.name}
      isDirty={isDirty}
      isDismissible={!isPending}
      footer={
        <>
          <OnlineButton
            label={t('common:actions.save')}
            isLoading={saveOperation.isPending}
            disabled={endOperation.isPending}
            onPress={saveBudget}
          />
          {status && (
            <OnlineButton
              variant="dangerText"
              size="small"
              label={t('end.action')}
              isLoading={endOperation.isPending}
              disabled={saveOperation.isPending}
              onPress={endBudget}
            />
          )}
        </>
      }
    >
      <OfflineNotice message={t('offline')} />
      {status?.state === 'rateMissing' && (
        <Notice
          tone="warning"
          message={t('form.rateMissing', { currency: status.budget.currency, baseCurrency })}
        />
      )}
      <FormField
        control={control}
        name="limitMinor"
        component={AmountField}
        size="large"
        label={t('form.limit')}
        currency={baseCurrency}
        hint={
          proposal &&
          t('proposals.average', { amount: formatAmount(proposal.averageMinor, baseCurrency) })
        }
      />
      <FormField
        control={control}
        name="rollover"
        component={SwitchField}
        label={t('form.rollover')}
        hint={t('form.rolloverHint')}
      />
      <AppText variant="caption" tone="muted">
        {t('form.appliesFrom', { month: monthName })}
      </AppText>
      <ListRow
        icon={ReceiptText}
        title={t('form.transactions')}
        isInset={false}
        onPress={openTransactions}
      />
    </Sheet>
  );
}
