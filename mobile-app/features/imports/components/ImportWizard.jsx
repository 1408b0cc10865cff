import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, ProgressBar, Screen } from '../../../components';
import { confirmDiscard, getErrorMessage } from '../../../hooks';
import { createId } from '../../../services';
import { useBackOverride } from '../hooks/useBackOverride';
import { useImportPreview } from '../hooks/useImportPreview';
import { useImportRun } from '../hooks/useImportRun';
import { countAddedRows } from '../services/countAddedRows';
import { ImportProgress } from './ImportProgress';
import { AccountsStep } from './steps/AccountsStep';
import { CategoriesStep } from './steps/CategoriesStep';
import { PreviewStep } from './steps/PreviewStep';
import { ReviewStep } from './steps/ReviewStep';

const STEP_COMPONENTS = {
  preview: PreviewStep,
  accounts: AccountsStep,
  categories: CategoriesStep,
  review: ReviewStep,
};

function StepButton({
  step,
  draft: { preview, options, error, isLoading },
  onContinue,
  onImport,
  onClose,
}) {
  const { t } = useTranslation('imports');
  const isFileUnusable =
    step === 'preview' &&
    !isLoading &&
    (error || preview.rowCount + preview.ambiguities.length === 0);
  if (isFileUnusable)
    return <Button variant="secondary" label={t('preview.chooseAnother')} onPress={onClose} />;

  const stateProps = { isLoading, disabled: Boolean(error) || preview?.ambiguities.length > 0 };
  if (step !== 'review') {
    return (
      <Button
        label={t(preview ? 'common:actions.continue' : 'preview.reading')}
        onPress={onContinue}
        {...stateProps}
      />
    );
  }
  const addedCount = countAddedRows(preview, options);
  if (addedCount + preview.foldedCount === 0)
    return <Button label={t('common:actions.done')} onPress={onClose} />;
  const label =
    addedCount > 0 ? t('review.import', { count: addedCount }) : t('review.importBalance');
  return <Button label={label} onPress={onImport} {...stateProps} />;
}

function StepScreen({ file, draft, step, onStepChange, onImport, onClose }) {
  const { t } = useTranslation('imports');
  const { preview, error, isDirty, isStale, reload } = draft;
  const steps = Object.keys(STEP_COMPONENTS).filter(
    (name) => name !== 'categories' || step === name || preview?.categories.length > 0,
  );
  const stepIndex = steps.indexOf(step);
  const stepLabel = t('stepCount', { number: stepIndex + 1, total: steps.length });
  const Step = STEP_COMPONENTS[step];

  async function goBack() {
    if (stepIndex > 0) onStepChange(steps[stepIndex - 1]);
    else if (!isDirty || (await confirmDiscard())) onClose();
  }
  useBackOverride(goBack);

  function goForward() {
    if (isStale) reload();
    onStepChange(steps[stepIndex + 1]);
  }

  return (
    <Screen
      title={t(`steps.${step}`)}
      subtitle={stepLabel}
      onBack={goBack}
      footer={
        <StepButton
          step={step}
          draft={draft}
          onContinue={goForward}
          onImport={onImport}
          onClose={onClose}
        />
      }
    >
      <ProgressBar label={stepLabel} progress={(stepIndex + 1) / steps.length} />
      {error && step !== 'preview' && (
        <Notice
          tone="expense"
          message={getErrorMessage(error)}
          action={{ label: t('common:actions.retry'), onPress: () => reload() }}
        />
      )}
      <Step file={file} {...draft} />
    </Screen>
  );
}

/** Takes a picked file from preview to result. Nothing is stored before the last step's button. */
export function ImportWizard({ file, onClose }) {
  const draft = useImportPreview(file);
  const importRun = useImportRun();
  const [importId] = useState(createId);
  const [step, setStep] = useState('preview');

  if (importRun.isStarted) {
    // Once the job exists its options are fixed, and the history offers Resume and Undo.
    const canEditOptions = importRun.error && !importRun.job;
    return (
      <ImportProgress importRun={importRun} onClose={canEditOptions ? importRun.reset : onClose} />
    );
  }
  return (
    <StepScreen
      key={step}
      file={file}
      draft={draft}
      step={step}
      onStepChange={setStep}
      onImport={() => importRun.start({ importId, file, options: draft.options })}
      onClose={onClose}
    />
  );
}
