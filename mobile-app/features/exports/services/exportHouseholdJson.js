import { buildHouseholdExport, EXPORTED_COLLECTION_NAMES } from '@kinpurse/domain';

import {
  callOperation,
  getCorrectedTime,
  getDocuments,
  getSession,
  getToday,
  getWorkspace,
  listOutboxEntries,
  queryTransactions,
} from '../../../services';
import { shareFile } from './shareFile';

async function readHousehold(allowPartial) {
  const workspace = getWorkspace();
  if (!workspace) return null;
  const transactions = await queryTransactions({}, { allowPartial });
  const collections = Object.fromEntries(
    EXPORTED_COLLECTION_NAMES.map((name) => [name, getDocuments(name)]),
  );
  return { workspace, collections: { ...collections, transactions } };
}

/**
 * Shares everything that the user may read. It throws rather than leave something out, unless
 * `isDeviceOnly` asks for just what this device holds, which needs no connection.
 */
export async function exportHouseholdJson({ isDeviceOnly = false } = {}) {
  const { user } = getSession();
  const readsFormerHouseholds = !isDeviceOnly && user?.formerWorkspaceIds.length > 0;
  const householdExport = buildHouseholdExport({
    user,
    household: await readHousehold(isDeviceOnly),
    formerHouseholds: readsFormerHouseholds
      ? await callOperation('exportFormerHouseholds', {}, { functionName: 'imports' })
      : [],
    unsentEntries: listOutboxEntries(),
    now: getCorrectedTime(),
  });
  await shareFile({
    name: `kinpurse-${getToday()}.json`,
    content: JSON.stringify(householdExport),
    mimeType: 'application/json',
    typeIdentifier: 'public.json',
  });
}
