import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import Ticket from 'lucide-react-native/icons/ticket';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, ListRow, OptionSheet } from '../../../components';
import { useConfirmedOperation } from '../hooks/useConfirmedOperation';

export function OwnerActions({ otherMembers }) {
  const { t } = useTranslation('members');
  const [isChoosingOwner, setIsChoosingOwner] = useState(false);
  const transferOwnership = useConfirmedOperation('transferOwnership');
  const options = otherMembers.map(({ userId, displayName }) => ({
    value: userId,
    label: displayName,
    leading: <Avatar name={displayName} />,
  }));

  function handleOwnerChange(userId) {
    const name = options.find(({ value }) => value === userId).label;
    transferOwnership.run({ userId }, { name });
  }

  return (
    <>
      <Card variant="list">
        {options.length > 0 ? (
          <ListRow
            icon={Crown}
            title={t('transfer.action')}
            disabled={transferOwnership.isPending}
            onPress={() => setIsChoosingOwner(true)}
          />
        ) : (
          <ListRow icon={Ticket} title={t('join.another')} onPress={() => router.push('/join')} />
        )}
        <ListRow
          icon={Trash}
          tone="expense"
          title={t('deleteHousehold.title')}
          onPress={() => router.push('/delete-household')}
        />
      </Card>
      <OptionSheet
        isOpen={isChoosingOwner}
        title={t('transfer.choose')}
        options={options}
        onChange={handleOwnerChange}
        onClose={() => setIsChoosingOwner(false)}
      />
    </>
  );
}
