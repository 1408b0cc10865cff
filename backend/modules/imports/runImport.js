import { createHash } from 'node:crypto';
import { idSchema, importRequestSchema } from '@kinpurse/domain';
import { chunk } from 'es-toolkit';
import * as v from 'valibot';

import { createOperationError, defineOperation } from '../../shared/index.js';
import { ENTRIES_PER_STEP, findOwnJob, updateJob } from './importJob.js';
import { runWithImportLock } from './importLock.js';
import { prepareImport } from './prepareImport.js';
import { startJob } from './startJob.js';
import { writeEntries } from './writeEntries.js';

function assertResumable(job, fileHash) {
  if (job.fileHash !== fileHash) {
    throw createOperationError('invalid-argument', 'imports.differentFile', {
      fileName: job.fileName,
    });
  }
  if (job.status === 'undoing' || job.status === 'undone') {
    throw createOperationError('failed-precondition', 'imports.alreadyUndone');
  }
}

async function importFile(context, input, runStep) {
  const { importId, file } = input;
  const fileHash = createHash('sha256').update(file.contentBase64, 'base64').digest('hex');
  const job = await findOwnJob(context, importId);
  if (job) assertResumable(job, fileHash);
  if (job?.status === 'completed') return { importId, importedCount: job.importedCount };

  const request = { ...input, fileHash, ...(job && { options: JSON.parse(job.optionsJson) }) };
  const preparation = await prepareImport(context, request);
  if (preparation.statement.ambiguities.length > 0) {
    throw createOperationError('failed-precondition', 'imports.unansweredQuestions');
  }

  if (!job) await runStep((stepContext) => startJob(stepContext, request, preparation));
  for (const entries of chunk(preparation.entries, ENTRIES_PER_STEP)) {
    await runStep((stepContext) => writeEntries(stepContext, entries, preparation), {
      includeInReply: false,
    });
  }
  return runStep(async (stepContext) => {
    const { importedCount } = await findOwnJob(stepContext, importId);
    updateJob(stepContext, importId, { status: 'completed', optionsJson: null });
    return { importId, importedCount };
  });
}

/**
 * Imports a file. The file is not stored: to resume, the client sends it again with the same
 * `importId`, and the job's stored options apply.
 */
export const runImport = defineOperation({
  functionName: 'imports',
  access: 'member',
  inputSchema: v.object({ ...importRequestSchema.entries, importId: idSchema }),
  isAtomic: false,
  handle: (context, input) =>
    runWithImportLock(context, input.importId, (runStep) => importFile(context, input, runStep)),
});
