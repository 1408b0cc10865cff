import { canRecordInAccount } from '@kinpurse/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Section } from '../../../components';
import { useDocuments, useSession } from '../../../services';
import { AccountList } from './AccountList';

const MAX_ACCOUNT_COUNT = 5;

/** The first active accounts whose balance the user may see. */
export function AccountsCard() {
  const { t } = useTranslation('accounts');
  const { userId } = useSession();
  const accounts = useDocuments('accounts').filter((account) =>
    canRecordInAccount(account, userId),
  );
  if (accounts.length === 0) return null;
  return (
    <Section
      title={t('title')}
      action={{ label: t('common:actions.seeAll'), onPress: () => router.navigate('/accounts') }}
    >
      <AccountList accounts={accounts.slice(0, MAX_ACCOUNT_COUNT)} />
    </Section>
  );
}
