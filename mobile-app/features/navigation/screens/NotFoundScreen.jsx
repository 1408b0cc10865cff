import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../../components';
import { useSession } from '../../../services';

const START_ROUTES = { signedOut: '/sign-in', noWorkspace: '/onboarding', ready: '/' };

export function NotFoundScreen() {
  const { t } = useTranslation('navigation');
  const { status } = useSession();
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{
          label: t('notFound.action'),
          onPress: () => router.replace(START_ROUTES[status]),
        }}
      />
    </Screen>
  );
}
