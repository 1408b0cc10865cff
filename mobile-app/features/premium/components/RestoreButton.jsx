import { isLiveSubscription } from '@kinpurse/domain';
import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';

import { OnlineButton } from '../../../components';
import { showErrorToast, showToast, useServices } from '../../../hooks';
import { getCorrectedTime } from '../../../services';

export function RestoreButton() {
  const { t } = useTranslation('premium');
  const { billing } = useServices();
  const [isRestoring, startRestore] = useTransition();

  function reportSubscription(subscription) {
    showToast(
      isLiveSubscription(subscription, getCorrectedTime())
        ? { message: t('restored') }
        : { message: t('nothingToRestore'), tone: 'info' },
    );
  }

  return (
    <OnlineButton
      variant="text"
      size="small"
      label={t('restore')}
      isLoading={isRestoring}
      onPress={() => startRestore(() => billing.restore().then(reportSubscription, showErrorToast))}
    />
  );
}
