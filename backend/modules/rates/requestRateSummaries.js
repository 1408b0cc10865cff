import {
  getAllowedDateRange,
  getMonth,
  isPrivateAccount,
  listMonths,
  shiftMonth,
} from '@kinpurse/domain';
import { listAccounts, requestFullSummary, requestSummary } from '../../shared/index.js';

/** Requests the summaries that a rate dated `rateDate` can change: later ones, in other currencies. */
export async function requestRateSummaries(context, rateDate) {
  const { fromDate, toDate } = getAllowedDateRange(context.today);
  // The security rules accept a row a few days after `toDate`.
  const lastMonth = shiftMonth(getMonth(toDate), 1);
  for (const account of await listAccounts(context)) {
    if (!isPrivateAccount(account) || account.currency === context.workspace.baseCurrency) continue;
    if (rateDate < fromDate) requestFullSummary(context, account);
    else requestSummary(context, account, listMonths(getMonth(rateDate), lastMonth));
  }
}
