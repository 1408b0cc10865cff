import { valibotResolver } from '@hookform/resolvers/valibot';
import { signInRequestSchema } from '@kinpurse/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormField, Notice } from '../../../components';
import { getErrorMessage } from '../../../hooks';
import { useOperation } from '../../../services';
import { SocialButtons } from './SocialButtons';
import { StepHeading } from './StepHeading';

export function EmailStep({ initialEmail, onCodeSent }) {
  const { t } = useTranslation('auth');
  const codeRequest = useOperation('requestSignInCode');
  const { control, handleSubmit, setError, setValue, formState } = useForm({
    resolver: valibotResolver(signInRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const requestError = formState.errors.root;

  async function sendCode(email, linkingError = null) {
    try {
      await codeRequest.run({ email });
      onCodeSent({ email, linkingError });
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  }

  function handleLinkingRequired(linkingError) {
    const { email } = linkingError.customData;
    setValue('email', email);
    return sendCode(email, linkingError);
  }

  const submitEmail = handleSubmit(({ email }) => sendCode(email));

  return (
    <>
      <StepHeading title={t('email.title')} message={t('email.message')} />
      <FormField
        control={control}
        name="email"
        label={t('email.label')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
      {requestError && <Notice tone="expense" message={requestError.message} />}
      <Button
        label={requestError ? t('common:actions.retry') : t('email.submit')}
        isLoading={codeRequest.isPending}
        onPress={submitEmail}
      />
      <SocialButtons onLinkingRequired={handleLinkingRequired} />
    </>
  );
}
