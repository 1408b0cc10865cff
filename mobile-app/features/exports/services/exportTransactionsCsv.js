import { buildTransactionTable, canReadAccount } from '@kinpurse/domain';
import Papa from 'papaparse';

import { getDocuments, getSession, getToday, queryTransactions } from '../../../services';
import { shareFile } from './shareFile';

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Shares the transactions that match `filter`, as `useTransactions` takes it. */
export async function exportTransactionsCsv(filter = {}) {
  const { userId } = getSession();
  const transactions = await queryTransactions({ ...filter, mergeTransfers: false });
  const table = buildTransactionTable(transactions, {
    accounts: getDocuments('accounts').filter((account) => canReadAccount(account, userId)),
    categories: getDocuments('categories'),
    tags: getDocuments('tags'),
    memberships: getDocuments('memberships'),
  });
  await shareFile({
    name: `kinpurse-transactions-${getToday()}.csv`,
    content: BYTE_ORDER_MARK + Papa.unparse(table),
    mimeType: 'text/csv',
    typeIdentifier: 'public.comma-separated-values-text',
  });
}
