import { useState } from 'react';

import { playSuccessHaptic } from '../../../hooks';
import { useDocument, useOperation } from '../../../services';
import { IMPORT_CALL_OPTIONS } from '../services/importCallOptions';

/** Runs or resumes one import. `job` is its synced document, which carries the progress. */
export function useImportRun() {
  const { run } = useOperation('runImport', IMPORT_CALL_OPTIONS);
  const [attempt, setAttempt] = useState(null);
  const job = useDocument('importJobs', attempt?.input.importId);

  async function start(input) {
    setAttempt({ input });
    const outcome = await run(input).then(
      (result) => ({ result }),
      (error) => ({ error }),
    );
    if (outcome.result) playSuccessHaptic();
    setAttempt((current) => (current?.input === input ? { input, ...outcome } : current));
  }

  return {
    ...attempt,
    job,
    isStarted: attempt !== null,
    start,
    retry: () => start(attempt.input),
    reset: () => setAttempt(null),
  };
}
