import { canReadAccount, isPrivateAccount } from '@kinpurse/domain';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { AmountText, AppText, Badge, ListRow, Skeleton, Stack } from '../../../components';
import { useMemberName } from '../../../hooks';
import { useSession } from '../../../services';
import { ACCOUNT_TYPE_ICONS, joinLabels } from '../../transactions';

/** @param props.balanceMinor Undefined while it loads, and for another member's private account. */
export function AccountRow({ account, balanceMinor }) {
  const { t } = useTranslation('accounts');
  const getMemberName = useMemberName();
  const isReadable = canReadAccount(account, useSession().userId);
  return (
    <ListRow
      icon={ACCOUNT_TYPE_ICONS[account.type]}
      tone={account.archived ? 'muted' : 'primary'}
      title={account.name}
      subtitle={
        <AppText variant="bodySmall" tone="muted" numberOfLines={1}>
          {joinLabels(account.currency, getMemberName(account.ownerUserId))}
        </AppText>
      }
      trailing={
        <Stack gap="xxs" align="flex-end">
          {isReadable && <Balance account={account} balanceMinor={balanceMinor} />}
          {isPrivateAccount(account) && (
            <Badge icon={Lock} label={t('visibility.private_amounts')} />
          )}
        </Stack>
      }
      onPress={() => router.navigate(`/accounts/${account.id}`)}
    />
  );
}

function Balance({ account: { type, currency }, balanceMinor }) {
  if (balanceMinor === undefined) return <Skeleton width={72} />;
  const isOverdrawn = balanceMinor < 0 && type !== 'card';
  return (
    <AmountText
      amountMinor={balanceMinor}
      currency={currency}
      tone={isOverdrawn ? 'expense' : 'default'}
    />
  );
}
