import { randomUUID } from 'node:crypto';
import { computeBalance } from '@kinpurse/domain';

import { createTestHousehold } from '../../../testing/index.js';

export function createFile(lines, name = 'statement.csv') {
  return { name, contentBase64: Buffer.from(lines.join('\n')).toString('base64') };
}

export const createBankFile = (lines) => createFile(['Date,Description,Amount', ...lines]);

/** A test household with shortcuts for importing files and reading the result. */
export async function createImportHousehold(backend) {
  const household = await createTestHousehold(backend);
  const listRows = ({ id }) => household.listDocuments(`accounts/${id}/transactions`);

  /** Options that send the file's only account to `account`. */
  async function buildOptions(file, { client, account, keepsBalance, ...options }) {
    if (!account) return options;
    const { accounts } = await client.call('previewImport', { file, options });
    const choice = { action: 'match', accountId: account.id, keepsBalance };
    return { ...options, accountChoices: { [accounts[0].key]: choice } };
  }

  async function callWithFile(
    operation,
    file,
    { client = household.owner, importId = randomUUID(), ...choices } = {},
  ) {
    return client.call(operation, {
      importId,
      file,
      options: await buildOptions(file, { client, ...choices }),
    });
  }

  return {
    ...household,
    listRows,
    previewFile: (file, choices) => callWithFile('previewImport', file, choices),
    importFile: (file, choices) => callWithFile('runImport', file, choices),
    undoImport: ({ importId }, client = household.owner) => client.call('undoImport', { importId }),
    getBalance: async (account) =>
      computeBalance(await listRows(account), { accountId: account.id, today: backend.getToday() }),
  };
}
