import { PLAN_LIMITS } from '@kinpurse/domain';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { OnlineButton } from '../../../components';
import { requestConfirmation, showErrorToast, showToast } from '../../../hooks';
import { useOperation } from '../../../services';

/** Creates an invite, or explains the member cap at once if `capUsage` shows that it is reached. */
export function InviteButton({ capUsage: { isFull, plan, limit } }) {
  const { t } = useTranslation('members');
  const { run, isPending } = useOperation('createInvite');

  async function offerUpgrade() {
    const isAccepted = await requestConfirmation({
      title: t('upgrade.title'),
      message: t('upgrade.message', { limit, premiumLimit: PLAN_LIMITS.premium.memberCount }),
      confirmLabel: t('upgrade.confirm'),
      cancelLabel: t('upgrade.cancel'),
    });
    if (isAccepted) router.push('/premium');
  }

  function handlePress() {
    if (!isFull) run().then(() => showToast({ message: t('invite.created') }), showErrorToast);
    else if (plan === 'free') offerUpgrade();
    else showToast({ tone: 'warning', message: t('errors.memberLimitReached', { limit }) });
  }

  return (
    <OnlineButton
      icon={UserPlus}
      label={t('invite.create')}
      isLoading={isPending}
      onPress={handlePress}
    />
  );
}
