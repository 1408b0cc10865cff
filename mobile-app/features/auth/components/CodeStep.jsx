import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInVerificationSchema,
} from '@kinpurse/domain';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet } from 'react-native';

import { AppText, Button, FormField, Notice, Stack } from '../../../components';
import { getErrorMessage } from '../../../hooks';
import { signInWithProvider, signInWithToken, useOperation } from '../../../services';
import { createLinkingProvider } from '../services/providerLinking';
import { ResendButton } from './ResendButton';
import { StepHeading } from './StepHeading';

export function CodeStep({ email, linkingError, onBack }) {
  const { t } = useTranslation('auth');
  const verification = useOperation('verifySignInCode');
  // The code works once, so a retry after a failed sign-in reuses its token.
  const [issuedToken, setIssuedToken] = useState(null);
  const { control, handleSubmit, reset, setError, setValue, clearErrors, formState } = useForm({
    resolver: valibotResolver(signInVerificationSchema),
    defaultValues: { email, code: '' },
    reValidateMode: 'onSubmit',
  });
  const requestError = formState.errors.root;

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  const submitCode = handleSubmit(async (input) => {
    try {
      const token = issuedToken ?? (await verification.run(input)).token;
      setIssuedToken(token);
      if (linkingError) await signInWithProvider(createLinkingProvider(token, linkingError));
      else await signInWithToken(token);
    } catch (error) {
      if (error.reason?.startsWith('auth.')) setError('code', { message: error.reason });
      else setError('root', { message: getErrorMessage(error) });
    }
  });

  // maxLength would cut a pasted code that has spaces or a label.
  function handleCodeChange(text) {
    const code = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setValue('code', code);
    clearErrors();
    const hasExtraDigits = /^\d+$/.test(text) && text !== code;
    if (code.length === SIGN_IN_CODE_LENGTH && !hasExtraDigits) submitCode();
  }

  function handleResent() {
    setIssuedToken(null);
    reset();
  }

  return (
    <>
      <StepHeading
        title={t('code.title')}
        message={t('code.message', { digitCount: SIGN_IN_CODE_LENGTH })}
      >
        <AppText variant="label" align="center">
          {email}
        </AppText>
      </StepHeading>
      {linkingError && <Notice message={t('code.linkMessage')} />}
      <FormField
        control={control}
        name="code"
        label={t('code.label')}
        hint={t('code.hint', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
        placeholder={'•'.repeat(SIGN_IN_CODE_LENGTH)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        inputStyle={styles.code}
        onChange={handleCodeChange}
        onSubmitEditing={submitCode}
      />
      {requestError && <Notice tone="expense" message={requestError.message} />}
      <Button
        label={requestError ? t('common:actions.retry') : t('code.submit')}
        isLoading={formState.isSubmitting}
        onPress={submitCode}
      />
      <Stack gap={0} style={styles.links}>
        <ResendButton email={email} onResent={handleResent} />
        <Button variant="text" size="small" label={t('code.changeEmail')} onPress={onBack} />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 60,
    fontSize: 26,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    letterSpacing: 6,
    textAlign: 'center',
  },
  links: { marginVertical: -8 },
});
