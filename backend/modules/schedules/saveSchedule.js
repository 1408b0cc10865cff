import {
  createProgress,
  createTransactionInputSchema,
  getStorageAccountId,
  isOccurrenceUnresolved,
  normalizeRecurrence,
  resumeProgress,
  scheduleInputSchema,
} from '@kinpurse/domain';
import {
  createOperationError,
  defineOperation,
  listAccounts,
  parseInput,
} from '../../shared/index.js';
import { postOccurrences } from './postOccurrences.js';
import {
  assertScheduleOwner,
  assignStorageAccount,
  getPathOfSchedule,
  requireReadableSchedule,
  writeSchedule,
} from './scheduleStore.js';

const toFirstOccurrence = ({ template, startDate }) => ({ ...template, date: startDate });

function validateTemplate({ today, userId }, input, { accounts, storedSchedule }) {
  const previousInput = storedSchedule && toFirstOccurrence(storedSchedule);
  const schema = createTransactionInputSchema({ accounts, today, userId, previousInput });
  parseInput(schema, toFirstOccurrence(input));
}

function pickEditableFields(input) {
  return { template: input.template, autoPost: input.autoPost, ...normalizeRecurrence(input) };
}

async function buildNewSchedule(context, input, accounts) {
  validateTemplate(context, input, { accounts });
  const schedule = {
    id: input.scheduleId,
    accountId: getStorageAccountId(input.template, accounts),
    ...pickEditableFields(input),
    ...createProgress(input),
    ownerUserId: context.userId,
    createdBy: context.userId,
    createdAt: context.now,
  };
  if (await context.store.getDocument(getPathOfSchedule(context, schedule))) {
    throw createOperationError('already-exists', 'operation.alreadyApplied');
  }
  return schedule;
}

async function buildEditedSchedule(context, input, accounts) {
  const storedSchedule = await requireReadableSchedule(context, input);
  assertScheduleOwner(context, storedSchedule);
  validateTemplate(context, input, { accounts, storedSchedule });
  const fields = pickEditableFields(input);
  const schedule = { ...storedSchedule, ...fields, ...resumeProgress(storedSchedule, fields) };
  return assignStorageAccount(context, schedule, accounts);
}

export const saveSchedule = defineOperation({
  access: 'member',
  inputSchema: scheduleInputSchema,
  async handle(context, input) {
    const accounts = await listAccounts(context);
    const buildSchedule = input.accountId ? buildEditedSchedule : buildNewSchedule;
    const schedule = await buildSchedule(context, input, accounts);

    if (input.postFirstOccurrence && isOccurrenceUnresolved(schedule, schedule.startDate)) {
      await postOccurrences(context, schedule, { dates: [schedule.startDate], accounts });
    } else {
      writeSchedule(context, schedule, accounts);
    }
    return { scheduleId: schedule.id, accountId: schedule.accountId };
  },
});
