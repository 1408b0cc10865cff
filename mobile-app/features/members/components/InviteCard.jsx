import { formatInviteCode } from '@kinpurse/domain';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button, Card, IconButton, Row, Stack } from '../../../components';
import { useFormatDate } from '../../../hooks';
import { useIsOnline } from '../../../services';
import { useConfirmedOperation } from '../hooks/useConfirmedOperation';
import { copyInviteCode, shareInvite } from '../services/shareInvite';

export function InviteCard({ invite: { code, expiresAt }, householdName }) {
  const { t } = useTranslation('members');
  const formatDate = useFormatDate();
  const isOnline = useIsOnline();
  const revokeInvite = useConfirmedOperation('revokeInvite');
  const formattedCode = formatInviteCode(code);

  return (
    <Card>
      <Row align="flex-start">
        <Stack flex={1} gap="xxs">
          <AppText
            selectable
            variant="title"
            tone="primary"
            testID="invite-code"
            style={styles.code}
          >
            {formattedCode}
          </AppText>
          <AppText variant="bodySmall" tone="muted">
            {t('invite.expires', { date: formatDate(expiresAt, 'medium') })}
          </AppText>
        </Stack>
        <IconButton
          icon={Trash}
          tone="secondary"
          label={t('invite.revoke', { code: formattedCode })}
          disabled={!isOnline || revokeInvite.isPending}
          onPress={() => revokeInvite.run({ code }, { code: formattedCode })}
        />
      </Row>
      <Row wrap>
        <Button
          variant="outline"
          size="small"
          icon={Copy}
          label={t('invite.copy')}
          style={styles.button}
          onPress={() => copyInviteCode(code)}
        />
        <Button
          variant="secondary"
          size="small"
          icon={Share}
          label={t('invite.share')}
          style={styles.button}
          onPress={() => shareInvite(code, householdName)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2 },
  button: { flexGrow: 1 },
});
