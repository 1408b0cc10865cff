import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedItems, Screen, Section } from '../../../components';
import { requestConfirmation } from '../../../hooks';
import { useDocuments } from '../../../services';
import { FilePickerCard } from '../components/FilePickerCard';
import { ImportJobCard } from '../components/ImportJobCard';
import { ImportProgress } from '../components/ImportProgress';
import { ImportWizard } from '../components/ImportWizard';
import { useImportRun } from '../hooks/useImportRun';
import { pickStatementFile } from '../services/pickStatementFile';

export function ImportScreen() {
  const { t } = useTranslation('imports');
  const jobs = useDocuments('importJobs');
  const resumedRun = useImportRun();
  const [file, setFile] = useState(null);
  const [isPicking, setIsPicking] = useState(false);

  async function pickFile() {
    setIsPicking(true);
    setFile(await pickStatementFile());
    setIsPicking(false);
  }

  async function resumeJob({ id: importId, fileName }) {
    const isConfirmed = await requestConfirmation({
      waitsForDismissal: true,
      title: t('history.resumeTitle'),
      message: t('history.resumeMessage', { fileName }),
      confirmLabel: t('history.resumeConfirm'),
    });
    const pickedFile = isConfirmed && (await pickStatementFile());
    if (pickedFile) await resumedRun.start({ importId, file: pickedFile });
  }

  if (file) return <ImportWizard file={file} onClose={() => setFile(null)} />;
  if (resumedRun.isStarted)
    return <ImportProgress importRun={resumedRun} onClose={resumedRun.reset} />;
  return (
    <Screen title={t('title')}>
      <FilePickerCard isPicking={isPicking} onPick={pickFile} />
      {jobs.length > 0 && (
        <Section title={t('history.title')}>
          <PagedItems
            items={[...jobs].reverse()}
            renderItem={(job) => (
              <ImportJobCard key={job.id} job={job} onResume={() => resumeJob(job)} />
            )}
          />
        </Section>
      )}
    </Screen>
  );
}
