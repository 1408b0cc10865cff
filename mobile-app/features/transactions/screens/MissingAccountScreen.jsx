import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, SkeletonList } from '../../../components';
import { useIsCollectionLoaded } from '../../../services';

/** Replaces a transaction form while the user has no account to record in. */
export function MissingAccountScreen({ title }) {
  const { t } = useTranslation('transactions');
  const areAccountsLoaded = useIsCollectionLoaded('accounts');
  return (
    <Screen title={title} leading="close">
      {areAccountsLoaded ? (
        <EmptyState
          icon={Wallet}
          title={t('noAccount.title')}
          message={t('noAccount.message')}
          action={{
            label: t('noAccount.action'),
            icon: Plus,
            onPress: () => router.navigate('/accounts/new'),
          }}
        />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}
