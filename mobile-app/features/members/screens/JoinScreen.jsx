import { Redirect, router, useLocalSearchParams } from 'expo-router';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, Notice, Screen } from '../../../components';
import { useSession, useWorkspace } from '../../../services';
import { JoinHouseholdForm } from '../components/JoinHouseholdForm';
import { navigateBackInSession } from '../services/navigateBackInSession';
import { setPendingInviteCode } from '../services/pendingInvite';

export function JoinScreen() {
  const { t } = useTranslation('members');
  const { code } = useLocalSearchParams();
  const workspace = useWorkspace();
  const isSignedOut = useSession().status === 'signedOut';

  useEffect(() => {
    if (isSignedOut) setPendingInviteCode(code);
  }, [code, isSignedOut]);

  if (isSignedOut) return <Redirect href="/sign-in" />;
  return (
    <Screen title={t('join.title')} onBack={navigateBackInSession}>
      <EmptyState
        icon={HeartHandshake}
        title={t('join.heading')}
        message={t('join.message')}
        style={styles.introduction}
      />
      <JoinHouseholdForm key={code} initialCode={code} onJoined={() => router.dismissTo('/')} />
      {workspace && <Notice message={t('join.replacesHousehold', { household: workspace.name })} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { flexGrow: 0, paddingVertical: 8 } });
