import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton, EmptyState, Screen, Section, SegmentedControl } from '../../../components';
import { useDocuments, useSession } from '../../../services';
import { AccountList } from '../components/AccountList';
import { TotalBalance } from '../components/TotalBalance';

const SCOPES = ['household', 'mine'];

const openNewAccount = () => router.navigate('/accounts/new');

export function AccountsScreen() {
  const { t } = useTranslation('accounts');
  const { userId } = useSession();
  const [scope, setScope] = useState(SCOPES[0]);
  const allAccounts = useDocuments('accounts');
  const accounts = allAccounts.filter(
    (account) => scope === 'household' || account.ownerUserId === userId,
  );
  const activeAccounts = accounts.filter((account) => !account.archived);
  const archivedAccounts = accounts.filter((account) => account.archived);

  return (
    <Screen
      title={t('title')}
      actions={<AddButton label={t('form.newTitle')} onPress={openNewAccount} />}
    >
      {allAccounts.length > 0 && (
        <SegmentedControl
          label={t('scope.label')}
          options={SCOPES.map((value) => ({ value, label: t(`scope.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      )}
      {activeAccounts.length > 0 ? (
        <>
          <TotalBalance accounts={activeAccounts} />
          <AccountList accounts={activeAccounts} />
        </>
      ) : (
        <EmptyState
          icon={Wallet}
          title={t(archivedAccounts.length > 0 ? 'empty.noActiveTitle' : 'empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), icon: Plus, onPress: openNewAccount }}
        />
      )}
      {archivedAccounts.length > 0 && (
        <Section title={t('archive.section')}>
          <AccountList accounts={archivedAccounts} />
        </Section>
      )}
    </Screen>
  );
}
