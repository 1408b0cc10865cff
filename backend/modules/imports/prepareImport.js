import { createOperationError } from '../../shared/index.js';
import { loadImportState } from './loadImportState.js';
import { buildEntries } from './plan/buildEntries.js';
import { planImport } from './plan/planImport.js';

async function parseFile({ name, contentBase64 }, { currency, importMapping }) {
  const { parseStatement, StatementError } = await import('./parser/index.js');
  try {
    const bytes = Buffer.from(contentBase64, 'base64');
    return await parseStatement(bytes, { fileName: name, currency, importMapping });
  } catch (error) {
    if (!(error instanceof StatementError)) throw error;
    throw createOperationError('invalid-argument', error.reason, error.params);
  }
}

/** Parses the file and plans its import. Writes nothing. */
export async function prepareImport(context, { file, options, importId }) {
  const currency = options.currency ?? context.workspace.baseCurrency;
  const statement = await parseFile(file, { currency, importMapping: options.importMapping });
  const state = await loadImportState(context, statement, importId);
  const plan = planImport(statement, { fileName: file.name, options }, state);
  return { statement, state, plan, currency, entries: buildEntries(plan, state) };
}
