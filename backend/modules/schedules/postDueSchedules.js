import {
  canReadAccount,
  CATCH_UP_LIMIT,
  findAccount,
  isPrivateAccount,
  isSchedulePaused,
  listUnresolvedDates,
  sumValues,
} from '@kinpurse/domain';
import { defineOperation, listAccounts, requestSummary } from '../../shared/index.js';
import { getForecastSummaryPath } from '../summaries/index.js';
import { postOccurrences } from './postOccurrences.js';
import { getPathOfSchedule, listSchedules } from './scheduleStore.js';

function listAutoPostDates(schedule, { accounts, today }) {
  if (schedule.deleted || !schedule.autoPost || isSchedulePaused(schedule, accounts)) return [];
  return listUnresolvedDates(schedule, { toDate: today }).slice(0, CATCH_UP_LIMIT);
}

/** Returns the number of posted occurrences that the caller may know about. */
async function catchUpSchedule(context, listedSchedule) {
  const schedule = await context.store.getDocument(getPathOfSchedule(context, listedSchedule));
  // A parallel call has already caught up, and a second pass would exceed the limit.
  if (schedule?.nextDate !== listedSchedule.nextDate) return 0;

  const accounts = await listAccounts(context);
  const dates = listAutoPostDates(schedule, { accounts, today: context.today });
  if (dates.length === 0) return 0;
  await postOccurrences(context, schedule, { dates, accounts });
  const account = findAccount(accounts, schedule.accountId);
  return canReadAccount(account, context.userId) ? dates.length : 0;
}

async function listAccountsWithStaleForecast({ store, workspaceId, today }, accounts) {
  const privateAccounts = accounts.filter(isPrivateAccount);
  const summaries = await store.getDocuments(
    privateAccounts.map(({ id }) => getForecastSummaryPath(workspaceId, id)),
  );
  return privateAccounts.filter(
    (_, index) => !summaries[index] || summaries[index].asOfDate < today,
  );
}

/**
 * Runs when any member opens the app. Posts the due occurrences of every autoPost schedule in the
 * workspace, and brings the forecast summaries of private accounts up to `today`.
 */
export const postDueSchedules = defineOperation({
  access: 'member',
  // Most calls find nothing due, so the scan takes no lock and each due schedule commits alone.
  isAtomic: false,
  async handle(context) {
    const accounts = await listAccounts(context);
    const dueSchedules = (await listSchedules(context, accounts)).filter(
      (schedule) => listAutoPostDates(schedule, { accounts, today: context.today }).length > 0,
    );
    const postedCounts = await Promise.all(
      dueSchedules.map((schedule) =>
        context.runTransaction((transactionContext) =>
          catchUpSchedule(transactionContext, schedule),
        ),
      ),
    );

    const staleAccounts = await listAccountsWithStaleForecast(context, accounts);
    return context.commit((transactionContext) => {
      for (const account of staleAccounts) requestSummary(transactionContext, account);
      return { postedCount: sumValues(postedCounts) };
    });
  },
});
