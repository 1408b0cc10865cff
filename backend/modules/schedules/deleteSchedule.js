import { scheduleReferenceSchema } from '@kinpurse/domain';
import { defineOperation, listAccounts } from '../../shared/index.js';
import { assertScheduleOwner, removeSchedule, requireReadableSchedule } from './scheduleStore.js';

/** Keeps the transactions that the schedule has posted. */
export const deleteSchedule = defineOperation({
  access: 'member',
  inputSchema: scheduleReferenceSchema,
  async handle(context, input) {
    const schedule = await requireReadableSchedule(context, input);
    assertScheduleOwner(context, schedule);
    removeSchedule(context, schedule, await listAccounts(context));
  },
});
