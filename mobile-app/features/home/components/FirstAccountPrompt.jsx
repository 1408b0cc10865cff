import { router } from 'expo-router';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, EmptyState, ListRow } from '../../../components';

export function FirstAccountPrompt() {
  const { t } = useTranslation('home');
  return (
    <>
      <Card>
        <EmptyState
          icon={Wallet}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            icon: Plus,
            onPress: () => router.navigate('/accounts/new'),
          }}
          style={styles.emptyState}
        />
      </Card>
      <Card variant="list">
        <ListRow
          icon={ShieldCheck}
          tone="income"
          title={t('empty.privacyTitle')}
          subtitle={t('empty.privacyMessage')}
        />
        <ListRow
          icon={ChartPie}
          tone="info"
          title={t('empty.outlookTitle')}
          subtitle={t('empty.outlookMessage')}
        />
        <ListRow
          icon={Users}
          title={t('empty.membersTitle')}
          subtitle={t('empty.membersMessage')}
          onPress={() => router.navigate('/members')}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ emptyState: { paddingHorizontal: 0, paddingVertical: 16 } });
