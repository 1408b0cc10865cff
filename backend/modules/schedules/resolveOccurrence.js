import {
  advanceProgress,
  canReadAccount,
  createTransactionInputSchema,
  getOccurrenceId,
  isOccurrenceUnresolved,
  isSchedulePaused,
  occurrenceReferenceSchema,
  postOccurrenceInputSchema,
} from '@kinpurse/domain';
import {
  createOperationError,
  defineOperation,
  listAccounts,
  parseInput,
} from '../../shared/index.js';
import { postOccurrences } from './postOccurrences.js';
import { requireReadableSchedule, writeSchedule } from './scheduleStore.js';

async function requireUnresolvedSchedule(context, input) {
  const schedule = await requireReadableSchedule(context, input);
  if (!isOccurrenceUnresolved(schedule, input.occurrenceDate)) {
    throw createOperationError('failed-precondition', 'schedules.occurrenceResolved');
  }
  return schedule;
}

export const postOccurrence = defineOperation({
  access: 'member',
  inputSchema: postOccurrenceInputSchema,
  async handle(context, input) {
    const { today, userId } = context;
    const { occurrenceDate, transaction } = input;
    const schedule = await requireUnresolvedSchedule(context, input);
    const accounts = await listAccounts(context);
    if (isSchedulePaused(schedule, accounts)) {
      throw createOperationError('failed-precondition', 'schedules.paused');
    }

    // The schedule's owner will own the row, so they must be able to read its account too.
    const ownerAccounts = accounts.filter((account) =>
      canReadAccount(account, schedule.ownerUserId),
    );
    const editedInput = parseInput(
      createTransactionInputSchema({ accounts: ownerAccounts, today, userId }),
      transaction ?? { ...schedule.template, date: occurrenceDate },
    );
    await postOccurrences(context, schedule, {
      dates: [occurrenceDate],
      accounts,
      editedInput,
      createdBy: transaction && userId,
    });
    return { transactionId: getOccurrenceId(schedule.id, occurrenceDate) };
  },
});

export const skipOccurrence = defineOperation({
  access: 'member',
  inputSchema: occurrenceReferenceSchema,
  async handle(context, input) {
    const schedule = await requireUnresolvedSchedule(context, input);
    const progress = advanceProgress(schedule, [input.occurrenceDate]);
    writeSchedule(context, { ...schedule, ...progress }, await listAccounts(context));
  },
});
