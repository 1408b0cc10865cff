import { valibotResolver } from '@hookform/resolvers/valibot';
import { reconciliationInputSchema } from '@kinpurse/domain';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField, AppText, Button, FormField, Notice, Sheet } from '../../../components';
import { playSuccessHaptic, showErrorToast, showToast, useFormatAmount } from '../../../hooks';
import { useOperation, useSyncStatus } from '../../../services';

/** Asks for the real balance of `account`, and has the server record the difference. */
export function ReconcileSheet({
  account: { id: accountId, type, currency },
  balanceMinor,
  isOpen,
  onClose,
}) {
  const { t } = useTranslation('accounts');
  const formatAmount = useFormatAmount();
  const { isOnline, pendingCount } = useSyncStatus();
  const reconcileAccount = useOperation('reconcileAccount');
  const { control, handleSubmit, reset, formState } = useForm({
    defaultValues: { accountId, actualBalanceMinor: null },
    resolver: valibotResolver(reconciliationInputSchema),
  });
  const actualBalanceMinor = useWatch({ control, name: 'actualBalanceMinor' });
  const formatDifference = (differenceMinor) =>
    formatAmount(differenceMinor, currency, { showSign: true });
  // The server cannot count entries that are still in the outbox.
  const isSynced = isOnline && pendingCount === 0;

  function closeSheet() {
    onClose();
    reset();
  }

  async function submitInput(input) {
    try {
      const { differenceMinor } = await reconcileAccount.run({
        ...input,
        expectedBalanceMinor: balanceMinor,
      });
      playSuccessHaptic();
      closeSheet();
      showToast({
        message: t(differenceMinor ? 'reconcile.done' : 'reconcile.matches', {
          amount: formatDifference(differenceMinor),
        }),
      });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('reconcile.title')}
      isDirty={formState.isDirty}
      isDismissible={!reconcileAccount.isPending}
      footer={
        <Button
          label={t('reconcile.confirm')}
          isLoading={reconcileAccount.isPending}
          disabled={!isSynced}
          onPress={handleSubmit(submitInput)}
        />
      }
    >
      <AppText tone="secondary">
        {t('reconcile.message', { amount: formatAmount(balanceMinor, currency) })}
      </AppText>
      <FormField
        control={control}
        name="actualBalanceMinor"
        component={AmountField}
        size="large"
        label={t('reconcile.actualBalance')}
        hint={type === 'card' && t('form.cardBalanceHint')}
        currency={currency}
        allowNegative
        allowZero
        autoFocus
      />
      {actualBalanceMinor === balanceMinor && (
        <Notice tone="income" message={t('reconcile.matches')} />
      )}
      {actualBalanceMinor !== balanceMinor && actualBalanceMinor !== null && (
        <Notice
          title={t('reconcile.difference', {
            amount: formatDifference(actualBalanceMinor - balanceMinor),
          })}
          message={t('reconcile.differenceMessage')}
        />
      )}
      {!isSynced && <Notice tone="warning" message={t('reconcile.notSynced')} />}
    </Sheet>
  );
}
