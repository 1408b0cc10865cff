import { valibotResolver } from '@hookform/resolvers/valibot';
import { createContributionSchema } from '@kinpurse/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField, Button, DateField, FormField, Sheet } from '../../../components';
import { playSuccessHaptic, useSingleRun } from '../../../hooks';
import { useToday } from '../../../services';
import { addContribution } from '../services/contributions';

/** Opens when it mounts. */
export function ContributionSheet({ goal, isWithdrawal }) {
  const { t } = useTranslation('goals');
  const today = useToday();
  const [isOpen, setIsOpen] = useState(true);
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(createContributionSchema({ today, savedMinor: goal.savedMinor })),
    defaultValues: { amountMinor: null, date: today, isWithdrawal },
  });
  const saveContribution = useSingleRun(async (input) => {
    await addContribution({ ...input, goalId: goal.id });
    playSuccessHaptic();
    setIsOpen(false);
  });

  return (
    <Sheet
      isOpen={isOpen}
      isDirty={formState.isDirty}
      onClose={() => setIsOpen(false)}
      title={isWithdrawal ? t('withdraw') : t('contribute')}
      footer={<Button label={t('common:actions.save')} onPress={handleSubmit(saveContribution)} />}
    >
      <FormField
        control={control}
        name="amountMinor"
        component={AmountField}
        label={t('fields.amount')}
        hint={t('fields.amountHint')}
        currency={goal.currency}
        size="large"
        autoFocus
      />
      <FormField
        control={control}
        name="date"
        component={DateField}
        label={t('fields.date')}
        maxDate={today}
      />
    </Sheet>
  );
}
