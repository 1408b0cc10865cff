import { canRecordInAccount, isPrivateAccount } from '@kinpurse/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Card, ListRow, SelectField, Stack, SwitchField } from '../../../components';
import { useDocuments, useSession } from '../../../services';
import { ACCOUNT_TYPE_ICONS } from '../../transactions';
import { BalanceEffect } from './BalanceEffect';
import { NewAccountSheet } from './NewAccountSheet';

// No account id contains a colon.
const CREATE_VALUE = ':create';
const SKIP_VALUE = ':skip';

function NewAccountRow({ choice, onChange }) {
  const { t } = useTranslation('accounts');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={ACCOUNT_TYPE_ICONS[choice.type]}
        title={choice.name}
        subtitle={`${t(`types.${choice.type}`)} · ${t(`visibility.${choice.visibility}`)}`}
        isInset={false}
        onPress={() => setIsOpen(true)}
      />
      <NewAccountSheet
        isOpen={isOpen}
        account={choice}
        onSave={(fields) => onChange({ ...choice, ...fields })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/**
 * Chooses where one account of the file goes. `onSelect` receives a choice with another
 * destination, and `onEdit` the same destination with other settings.
 */
export function AccountChoiceCard({ source, choice, isLoading, onSelect, onEdit }) {
  const { t } = useTranslation('imports');
  const { userId } = useSession();
  const accountOptions = useDocuments('accounts')
    .filter(
      (account) => canRecordInAccount(account, userId) && account.currency === source.currency,
    )
    .map((account) => ({
      value: account.id,
      label: account.name,
      description: isPrivateAccount(account) ? t('accounts:visibility.private_amounts') : undefined,
      icon: ACCOUNT_TYPE_ICONS[account.type],
    }));

  function selectDestination(value) {
    if (value === SKIP_VALUE) return onSelect({ action: 'skip' });
    if (value !== CREATE_VALUE) return onSelect({ action: 'match', accountId: value });
    return onSelect(choice.action === 'create' ? choice : source.createChoice);
  }

  return (
    <Card>
      <Stack gap="xxs">
        <AppText role="heading" aria-level={2} variant="subheading" numberOfLines={2}>
          {source.name ?? t('accounts.wholeFile')}
        </AppText>
        <AppText variant="bodySmall" tone="secondary">
          {`${t('rowCount', { count: source.rowCount })} · ${source.currency}`}
        </AppText>
      </Stack>
      <SelectField
        label={t('accounts.destination')}
        hint={choice.action === 'create' && accountOptions.length > 0 && t('accounts.existingHint')}
        options={[
          ...accountOptions,
          { value: CREATE_VALUE, label: t('accounts.newAccount'), icon: Plus },
          { value: SKIP_VALUE, label: t('accounts.skip'), icon: X },
        ]}
        value={choice.accountId ?? `:${choice.action}`}
        onChange={selectDestination}
      />
      {choice.action === 'create' && <NewAccountRow choice={choice} onChange={onEdit} />}
      {/* Until the preview suggests `keepsBalance`, the switch would show a value that then flips. */}
      {choice.action === 'match' && choice.keepsBalance !== undefined && (
        <SwitchField
          label={t('accounts.keepBalance')}
          hint={t('accounts.keepBalanceHint')}
          value={choice.keepsBalance}
          onChange={(keepsBalance) => onEdit({ ...choice, keepsBalance })}
        />
      )}
      {choice.action !== 'skip' && (
        <BalanceEffect source={source} choice={choice} isLoading={isLoading} />
      )}
    </Card>
  );
}
