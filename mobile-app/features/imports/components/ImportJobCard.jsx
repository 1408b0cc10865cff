import FileCheck from 'lucide-react-native/icons/file-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import Play from 'lucide-react-native/icons/play';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { AppText, Card, IconCircle, OnlineButton, Row, Stack } from '../../../components';
import { requestConfirmation, showErrorToast, showToast, useFormatDate } from '../../../hooks';
import { useOperation } from '../../../services';
import { IMPORT_CALL_OPTIONS } from '../services/importCallOptions';

const STATUS_ICONS = {
  running: { icon: FileClock, tone: 'warning' },
  completed: { icon: FileCheck, tone: 'income' },
  undoing: { icon: Undo2, tone: 'warning' },
  undone: { icon: Undo2, tone: 'secondary' },
};

export function ImportJobCard({ job, onResume }) {
  const { t } = useTranslation('imports');
  const formatDate = useFormatDate();
  const undoImport = useOperation('undoImport', IMPORT_CALL_OPTIONS);
  const { id: importId, fileName, status, importedCount, rowCount, createdAt } = job;

  async function confirmAndUndo() {
    const isConfirmed = await requestConfirmation({
      title: t('history.undoTitle'),
      message: t('history.undoMessage', { fileName }),
      confirmLabel: t('history.undoConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await undoImport
      .run({ importId })
      .then(() => showToast({ message: t('history.undone') }), showErrorToast);
  }

  return (
    <Card role="group" aria-label={fileName}>
      <Row gap={12}>
        <IconCircle {...STATUS_ICONS[status]} />
        <Stack gap={0} flex={1}>
          <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </AppText>
          <AppText variant="bodySmall" tone="secondary">
            {t(`history.statuses.${status}`, { count: importedCount, rowCount })}
          </AppText>
          <AppText variant="caption" tone="muted">
            {formatDate(createdAt, 'dateTime')}
          </AppText>
        </Stack>
      </Row>
      {status !== 'undone' && (
        <Row justify="flex-end" wrap>
          <OnlineButton
            variant="outline"
            size="small"
            icon={Undo2}
            label={t('common:actions.undo')}
            isLoading={undoImport.isPending}
            onPress={confirmAndUndo}
          />
          {status === 'running' && (
            <OnlineButton size="small" icon={Play} label={t('history.resume')} onPress={onResume} />
          )}
        </Row>
      )}
    </Card>
  );
}
