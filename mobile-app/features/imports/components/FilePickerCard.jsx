import FileUp from 'lucide-react-native/icons/file-up';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';

import { AppText, Badge, Card, IconCircle, OnlineButton, Row, Stack } from '../../../components';
import { useIsOnline } from '../../../services';

const FORMAT_NAMES = ['CSV', 'XLSX', 'OFX', 'QFX', 'QIF', 'CAMT'];

export function FilePickerCard({ isPicking, onPick }) {
  const { t } = useTranslation('imports');
  const isOnline = useIsOnline();
  return (
    <Card>
      <Stack align="center" gap={12} style={{ paddingVertical: 12 }}>
        <IconCircle icon={FileUp} size={72} />
        <AppText role="heading" aria-level={2} variant="heading" align="center">
          {t('start.title')}
        </AppText>
        <AppText variant="bodySmall" tone="secondary" align="center">
          {t('start.description')}
        </AppText>
        <Row gap="xs" justify="center" wrap>
          {FORMAT_NAMES.map((name) => (
            <Badge key={name} label={name} />
          ))}
        </Row>
      </Stack>
      <OnlineButton
        icon={FolderOpen}
        label={t('start.pick')}
        isLoading={isPicking}
        onPress={onPick}
      />
      <AppText variant="caption" tone={isOnline ? 'muted' : 'warning'} align="center">
        {t(isOnline ? 'start.privacy' : 'start.offline')}
      </AppText>
    </Card>
  );
}
