import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Stack } from '../../../components';
import { sizes } from '../../../constants/theme';
import { showErrorToast, showToast } from '../../../hooks';
import { useOperation } from '../../../services';

const COOLDOWN_SECONDS = 30;

export function ResendButton({ email, onResent }) {
  const { t } = useTranslation('auth');
  const codeRequest = useOperation('requestSignInCode');
  const [remainingSeconds, setRemainingSeconds] = useState(COOLDOWN_SECONDS);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return undefined;
    // Measured against a deadline, because timers pause while the user is in their mail app.
    const deadline = Date.now() + COOLDOWN_SECONDS * 1000;
    const intervalId = setInterval(
      () => setRemainingSeconds(Math.round((deadline - Date.now()) / 1000)),
      1000,
    );
    return () => clearInterval(intervalId);
  }, [isWaiting]);

  async function resendCode() {
    try {
      await codeRequest.run({ email });
      setRemainingSeconds(COOLDOWN_SECONDS);
      showToast({ message: t('code.resent') });
      onResent();
    } catch (error) {
      showErrorToast(error);
    }
  }

  if (isWaiting) {
    return (
      <Stack justify="center" style={{ minHeight: sizes.minTouchTarget }}>
        <AppText variant="bodySmall" tone="muted" align="center">
          {t('code.resendIn', { seconds: remainingSeconds })}
        </AppText>
      </Stack>
    );
  }
  return (
    <Button
      variant="text"
      size="small"
      label={t('code.resend')}
      isLoading={codeRequest.isPending}
      onPress={resendCode}
    />
  );
}
