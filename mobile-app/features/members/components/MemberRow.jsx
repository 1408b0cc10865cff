import Crown from 'lucide-react-native/icons/crown';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';

import { AppText, Avatar, Badge, IconButton, ListRow, Row } from '../../../components';
import { useFormatDate } from '../../../hooks';
import { useSession, useIsOnline } from '../../../services';
import { useConfirmedOperation } from '../hooks/useConfirmedOperation';

export function MemberRow({ member, canRemove }) {
  const { t } = useTranslation('members');
  const formatDate = useFormatDate();
  const isOnline = useIsOnline();
  const removeMember = useConfirmedOperation('removeMember');
  const { userId, displayName: name, role, joinedAt } = member;
  const isSelf = useSession().userId === userId;

  return (
    <ListRow
      leading={<Avatar name={name} size={44} />}
      title={isSelf ? t('people.self', { name }) : name}
      subtitle={
        <Row gap={6} wrap>
          {role === 'owner' ? (
            <Badge tone="primary" icon={Crown} label={t('people.owner')} />
          ) : (
            <Badge label={t('people.member')} />
          )}
          <AppText variant="caption" tone="muted">
            {t('people.joined', { date: formatDate(joinedAt, 'medium') })}
          </AppText>
        </Row>
      }
      trailing={
        canRemove && (
          <IconButton
            icon={UserMinus}
            tone="secondary"
            label={t('people.remove', { name })}
            disabled={!isOnline || removeMember.isPending}
            onPress={() => removeMember.run({ userId }, { name })}
          />
        )
      }
    />
  );
}
