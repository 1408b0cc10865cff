import { profileChangesSchema } from '@kinpurse/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Avatar, Card, IconButton, Row, Stack } from '../../../components';
import { useSession } from '../../../services';
import { NameSheet } from './NameSheet';

export function ProfileCard() {
  const { t } = useTranslation('settings');
  const { user, email } = useSession();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      <Row gap={12}>
        <Avatar name={user.displayName} size={56} />
        <Stack flex={1} gap="xxs">
          <AppText variant="subheading" numberOfLines={2}>
            {user.displayName}
          </AppText>
          {Boolean(email) && (
            <AppText variant="bodySmall" tone="muted" numberOfLines={1} ellipsizeMode="middle">
              {email}
            </AppText>
          )}
        </Stack>
        <IconButton
          icon={Pencil}
          iconSize={18}
          tone="primary"
          variant="tinted"
          label={t('profile.edit')}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      <NameSheet
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
        title={t('profile.name')}
        name={user.displayName}
        fieldName="displayName"
        schema={profileChangesSchema}
        operation="updateProfile"
      />
    </Card>
  );
}
