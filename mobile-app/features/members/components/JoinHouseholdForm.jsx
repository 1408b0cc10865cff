import { valibotResolver } from '@hookform/resolvers/valibot';
import { joinInputSchema } from '@kinpurse/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormField, Notice, Stack } from '../../../components';
import { getErrorMessage, showToast } from '../../../hooks';
import { useOperation, useSession } from '../../../services';

export function JoinHouseholdForm({ initialCode = '', onJoined }) {
  const { t } = useTranslation('members');
  const { user } = useSession();
  const { run, isPending } = useOperation('joinWorkspace');
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: valibotResolver(joinInputSchema),
    defaultValues: { code: initialCode, displayName: user?.displayName ?? '' },
  });

  const submit = handleSubmit(async (input) => {
    try {
      await run(input);
      showToast({ message: t('join.done') });
      onJoined?.();
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <Stack>
      <FormField
        control={control}
        name="code"
        label={t('join.code')}
        hint={initialCode ? undefined : t('join.codeHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('displayName')}
      />
      <FormField
        control={control}
        name="displayName"
        label={t('join.displayName')}
        autoCapitalize="words"
        autoComplete="given-name"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {formState.errors.root && <Notice tone="expense" message={formState.errors.root.message} />}
      <Button label={t('join.submit')} isLoading={isPending} onPress={submit} />
    </Stack>
  );
}
