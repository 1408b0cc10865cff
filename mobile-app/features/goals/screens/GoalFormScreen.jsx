import { valibotResolver } from '@hookform/resolvers/valibot';
import { goalInputSchema, LIMITS } from '@kinpurse/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AmountField,
  CurrencyField,
  DateField,
  FormField,
  OfflineNotice,
  OnlineButton,
  Screen,
  SwitchField,
} from '../../../components';
import {
  confirmDeletion,
  navigateBack,
  useDiscardGuard,
  useSingleRun,
  useTheme,
} from '../../../hooks';
import {
  callOperation,
  createId,
  useDocuments,
  useOperation,
  useToday,
  useWorkspace,
} from '../../../services';
import { IconField } from '../../categories';

const NEW_GOAL = { name: '', icon: 'piggy-bank', targetAmountMinor: null, deadline: null };

/** Edits `goal`, or creates one when it is omitted. */
export function GoalFormScreen({ goal }) {
  const { t } = useTranslation('goals');
  const { colors } = useTheme();
  const today = useToday();
  const [goalId] = useState(() => goal?.id ?? createId());
  const hasContributions = useDocuments('goalContributions').some((item) => item.goalId === goalId);
  const saving = useOperation('saveGoal');
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(goalInputSchema),
    defaultValues: { ...NEW_GOAL, currency: useWorkspace().baseCurrency, ...goal, goalId },
  });
  const currency = useWatch({ control, name: 'currency' });
  const releaseGuard = useDiscardGuard(formState.isDirty);

  const saveGoal = useSingleRun(async (input) => {
    await saving.run(input);
    releaseGuard();
    navigateBack();
  });

  const deleteGoal = useSingleRun(async () => {
    const isConfirmed = await confirmDeletion({
      title: t('deleteTitle', { name: goal.name }),
    });
    if (!isConfirmed) return false;
    await callOperation('deleteGoal', { goalId });
    releaseGuard();
    router.dismissTo('/goals');
  });

  return (
    <Screen
      title={goal ? t('edit') : t('newTitle')}
      leading="close"
      footer={
        <OnlineButton
          label={t('common:actions.save')}
          isLoading={saving.isPending}
          onPress={handleSubmit(saveGoal)}
        />
      }
    >
      <OfflineNotice message={t('offline')} />
      <FormField
        control={control}
        name="name"
        label={t('fields.name')}
        placeholder={t('fields.namePlaceholder')}
        maxLength={LIMITS.nameLength}
        autoFocus={!goal}
      />
      <FormField
        control={control}
        name="targetAmountMinor"
        component={AmountField}
        label={t('fields.target')}
        currency={currency}
      />
      {!goal && (
        <FormField
          control={control}
          name="currency"
          component={CurrencyField}
          label={t('fields.currency')}
        />
      )}
      <FormField
        control={control}
        name="deadline"
        component={DateField}
        label={t('deadline')}
        hint={t('fields.deadlineHint')}
        minDate={today}
        isClearable
      />
      <FormField
        control={control}
        name="icon"
        component={IconField}
        label={t('fields.icon')}
        color={colors.primary}
      />
      {goal && (
        <FormField
          control={control}
          name="archived"
          component={SwitchField}
          label={t('status.archived')}
          hint={t('fields.archivedHint')}
          isInset={false}
        />
      )}
      {goal && !hasContributions && (
        <OnlineButton variant="dangerText" label={t('delete')} onPress={deleteGoal} />
      )}
    </Screen>
  );
}
