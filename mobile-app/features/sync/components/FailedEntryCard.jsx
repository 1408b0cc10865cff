import { planSaveAsNew } from '@kinpurse/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Card, OptionSheet, Row } from '../../../components';
import { getErrorMessage } from '../../../hooks';
import { useDocuments, useSession } from '../../../services';
import { confirmDiscardEntry, retryEntry, saveEntryAsNew } from '../services/failedEntryActions';
import { EntryRow } from './EntryRow';

export function FailedEntryCard({ entry }) {
  const { t } = useTranslation('sync');
  const { userId, workspaceId } = useSession();
  const accounts = useDocuments('accounts');
  const [isChoosingAccount, setIsChoosingAccount] = useState(false);
  const savePlan = planSaveAsNew(entry.writes, { accounts, userId });
  const accountOptions = (savePlan?.replacementAccounts ?? []).map(({ id, name }) => ({
    value: id,
    label: name,
  }));

  function startSaveAsNew() {
    if (accountOptions.length > 0) setIsChoosingAccount(true);
    else saveEntryAsNew(entry);
  }

  return (
    <Card testID="failed-entry">
      <EntryRow entry={entry} tone="expense" isInset={false} />
      <AppText variant="bodySmall" tone="secondary">
        {getErrorMessage(entry.failureReason)}
      </AppText>
      <Row wrap gap="sm">
        {savePlan && <Button size="small" label={t('failed.saveAsNew')} onPress={startSaveAsNew} />}
        {entry.workspaceId === workspaceId && (
          <Button
            size="small"
            variant="secondary"
            label={t('failed.retry')}
            onPress={() => retryEntry(entry)}
          />
        )}
        <Button
          size="small"
          variant="dangerText"
          label={t('common:actions.discard')}
          onPress={() => confirmDiscardEntry(entry)}
        />
      </Row>
      <OptionSheet
        isOpen={isChoosingAccount}
        onClose={() => setIsChoosingAccount(false)}
        title={t('failed.chooseAccount')}
        options={accountOptions}
        onChange={(accountId) => saveEntryAsNew(entry, accountId)}
      />
    </Card>
  );
}
