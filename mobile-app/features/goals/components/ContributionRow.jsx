import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { AppText, Avatar, Badge, IconButton, ListRow, Row } from '../../../components';
import {
  requestConfirmation,
  showErrorToast,
  useFormatAmount,
  useFormatDate,
  useMemberName,
} from '../../../hooks';
import { useSession } from '../../../services';
import { removeContribution } from '../services/contributions';

export function ContributionRow({ contribution, currency }) {
  const { t } = useTranslation('goals');
  const { userId } = useSession();
  const date = useFormatDate()(contribution.date, 'medium');
  const memberName = useMemberName()(contribution.createdBy);
  const amount = useFormatAmount()(contribution.amountMinor, currency, { showSign: true });

  // Without a confirmation, a double tap would also remove the row that moves up.
  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('history.removeTitle'),
      message: `${amount} · ${date}`,
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await removeContribution(contribution).catch(showErrorToast);
  }

  return (
    <ListRow
      title={amount}
      subtitle={
        <AppText
          variant="bodySmall"
          tone="muted"
          numberOfLines={2}
        >{`${date} · ${memberName}`}</AppText>
      }
      leading={<Avatar name={memberName} />}
      trailing={
        contribution.ownerUserId === userId && (
          <IconButton
            icon={Trash}
            iconSize={18}
            tone="muted"
            label={t('history.remove', { date })}
            onPress={confirmRemoval}
          />
        )
      }
    >
      {contribution.isPending && (
        <Row>
          <Badge icon={Clock} label={t('transactions:pending')} />
        </Row>
      )}
    </ListRow>
  );
}
