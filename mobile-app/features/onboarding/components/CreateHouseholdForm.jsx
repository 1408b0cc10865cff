import { valibotResolver } from '@hookform/resolvers/valibot';
import { isSupportedCurrency, LIMITS, workspaceInputSchema } from '@kinpurse/domain';
import { getLocales } from 'expo-localization';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, CurrencyField, FormField, Stack } from '../../../components';
import { showErrorToast } from '../../../hooks';
import { useOperation, useSession } from '../../../services';

function getDeviceCurrency() {
  const [{ currencyCode }] = getLocales();
  return isSupportedCurrency(currencyCode) ? currencyCode : 'EUR';
}

/** The session opens the new workspace as soon as the reply is stored. */
export function CreateHouseholdForm() {
  const { t } = useTranslation('onboarding');
  const { user } = useSession();
  const creation = useOperation('createWorkspace');
  const { control, handleSubmit, setFocus } = useForm({
    resolver: valibotResolver(workspaceInputSchema),
    defaultValues: {
      displayName: user?.displayName ?? '',
      name: t('create.defaultName'),
      baseCurrency: getDeviceCurrency(),
    },
  });
  const submitForm = handleSubmit((input) => creation.run(input).catch(showErrorToast));

  return (
    <Stack>
      <FormField
        control={control}
        name="displayName"
        label={t('create.displayName')}
        maxLength={LIMITS.nameLength}
        autoComplete="given-name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('name')}
      />
      <FormField
        control={control}
        name="name"
        label={t('create.name')}
        maxLength={LIMITS.nameLength}
        selectTextOnFocus
      />
      <FormField
        control={control}
        name="baseCurrency"
        component={CurrencyField}
        label={t('create.baseCurrency')}
        hint={t('create.baseCurrencyHint')}
      />
      <Button label={t('create.submit')} isLoading={creation.isPending} onPress={submitForm} />
    </Stack>
  );
}
