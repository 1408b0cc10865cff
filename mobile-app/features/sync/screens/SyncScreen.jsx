import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Card, EmptyState, Screen, Section } from '../../../components';
import { reconnect, useIsCollectionLoaded, useIsOnline, useOutboxEntries } from '../../../services';
import { EntryRow } from '../components/EntryRow';
import { FailedEntryCard } from '../components/FailedEntryCard';

const IDLE_STATES = {
  synced: { icon: CloudCheck, tone: 'income' },
  downloading: { icon: CloudDownload, tone: 'primary' },
  offline: { icon: CloudOff, tone: 'warning' },
};

function IdleState({ isOnline }) {
  const { t } = useTranslation('sync');
  const onlineState = useIsCollectionLoaded('transactions') ? 'synced' : 'downloading';
  const stateName = isOnline ? onlineState : 'offline';
  return (
    <EmptyState
      {...IDLE_STATES[stateName]}
      title={t(`idle.${stateName}.title`)}
      message={t(`idle.${stateName}.message`)}
    />
  );
}

export function SyncScreen() {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const entries = useOutboxEntries();
  const failedEntries = entries.filter(({ failureReason }) => failureReason);
  const pendingEntries = entries.filter(({ failureReason }) => !failureReason);

  return (
    <Screen
      title={t('title')}
      footer={
        !isOnline && (
          <Button variant="secondary" icon={RefreshCw} label={t('reconnect')} onPress={reconnect} />
        )
      }
    >
      {entries.length === 0 && <IdleState isOnline={isOnline} />}
      {failedEntries.length > 0 && (
        <Section title={t('failed.title')}>
          <AppText variant="bodySmall" tone="secondary">
            {t('failed.explanation')}
          </AppText>
          {failedEntries.map((entry) => (
            <FailedEntryCard key={entry.id} entry={entry} />
          ))}
        </Section>
      )}
      {pendingEntries.length > 0 && (
        <Section title={t('pending.title')}>
          <AppText variant="bodySmall" tone="secondary">
            {t('pending.explanation')}
          </AppText>
          <Card variant="list">
            {pendingEntries.map((entry) => (
              <EntryRow key={entry.id} entry={entry} testID="pending-entry" />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}
