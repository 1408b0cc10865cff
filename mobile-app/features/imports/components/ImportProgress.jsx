import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';

import { AppText, Button, EmptyState, ProgressBar, Screen, Stack } from '../../../components';
import { getErrorMessage } from '../../../hooks';
import { useBackOverride } from '../hooks/useBackOverride';

function JobProgress({ job }) {
  const { t } = useTranslation('imports');
  return (
    <Stack gap="sm" style={{ alignSelf: 'stretch', marginTop: 16 }}>
      <ProgressBar
        label={t('progress.running')}
        progress={job?.rowCount ? job.importedCount / job.rowCount : 0}
      />
      <AppText variant="label" tone="secondary" align="center" aria-live="polite">
        {job
          ? t('progress.count', { importedCount: job.importedCount, rowCount: job.rowCount })
          : t('progress.starting')}
      </AppText>
    </Stack>
  );
}

/** The screen for a started import: its progress, then its result or error. */
export function ImportProgress({ importRun: { job, result, error, retry }, onClose }) {
  const { t } = useTranslation('imports');
  useBackOverride(onClose);

  const renderFooter = (label, onPress) => (
    <>
      <Button label={label} onPress={onPress} />
      <Button
        variant="text"
        label={t(result ? 'common:actions.done' : 'common:actions.close')}
        onPress={onClose}
      />
    </>
  );

  if (result) {
    return (
      <Screen
        title={t('title')}
        onBack={onClose}
        footer={renderFooter(t('progress.seeTransactions'), () =>
          router.dismissTo('/transactions'),
        )}
      >
        <EmptyState
          role="status"
          icon={CircleCheck}
          tone="income"
          title={t('progress.done', { count: result.importedCount })}
          message={t('progress.doneHint')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('title')}
      onBack={onClose}
      footer={error && renderFooter(t('common:actions.retry'), retry)}
    >
      {error ? (
        <EmptyState
          role="alert"
          icon={CircleAlert}
          tone="expense"
          title={t('progress.failed')}
          message={getErrorMessage(error)}
        >
          {job && <JobProgress job={job} />}
        </EmptyState>
      ) : (
        <EmptyState icon={FileUp} title={t('progress.running')} message={t('progress.runningHint')}>
          <JobProgress job={job} />
        </EmptyState>
      )}
    </Screen>
  );
}
