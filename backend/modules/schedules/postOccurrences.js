import {
  advanceProgress,
  buildTransactionRows,
  getOccurrenceId,
  getTransactionPath,
} from '@kinpurse/domain';
import { writeTransactionRows } from '../../shared/index.js';
import { writeSchedule } from './scheduleStore.js';

/**
 * Writes the transactions of the unresolved occurrences on `dates` and the advanced `schedule`.
 * `editedInput` replaces the template of a single occurrence, and `createdBy` names its editor.
 */
export async function postOccurrences(
  context,
  schedule,
  { dates, accounts, editedInput, createdBy },
) {
  const rows = dates.flatMap((date) =>
    buildTransactionRows(editedInput ?? { ...schedule.template, date }, {
      id: getOccurrenceId(schedule.id, date),
      accounts,
      userId: schedule.ownerUserId,
      createdBy,
      now: context.now,
      source: 'schedule',
      scheduleId: schedule.id,
    }),
  );
  // An edit to the recurrence can bring back a posted date. Its row, or tombstone, must survive.
  const storedRows = await context.store.getDocuments(
    rows.map((row) => getTransactionPath(context.workspaceId, row.accountId, row.id)),
  );
  const newRows = rows.filter((_, index) => !storedRows[index]);
  writeTransactionRows(context, newRows, accounts);
  writeSchedule(context, { ...schedule, ...advanceProgress(schedule, dates) }, accounts);
}
