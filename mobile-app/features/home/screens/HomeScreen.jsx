import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { HideAmountsButton, Screen } from '../../../components';
import { useDocuments, useSession, useWorkspace } from '../../../services';
import { FailedEntriesNotice } from '../components/FailedEntriesNotice';
import { FirstAccountPrompt } from '../components/FirstAccountPrompt';
import { MonthOverview } from '../components/MonthOverview';

export function HomeScreen() {
  const { t } = useTranslation('home');
  const { user } = useSession();
  const workspace = useWorkspace();
  const hasAccounts = useDocuments('accounts').length > 0;
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  return (
    <Screen
      title={t('greeting', { name: user.displayName.split(' ')[0] })}
      subtitle={workspace.name}
      actions={<HideAmountsButton />}
      scrollRef={scrollRef}
    >
      <FailedEntriesNotice />
      {hasAccounts ? <MonthOverview /> : <FirstAccountPrompt />}
    </Screen>
  );
}
