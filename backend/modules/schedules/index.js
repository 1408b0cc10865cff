import { deleteSchedule } from './deleteSchedule.js';
import { postDueSchedules } from './postDueSchedules.js';
import { postOccurrence, skipOccurrence } from './resolveOccurrence.js';
import { saveSchedule } from './saveSchedule.js';

export {
  listAccountSchedules,
  listSchedules,
  relocateSchedules,
  removeSchedule,
} from './scheduleStore.js';

export const operations = {
  saveSchedule,
  deleteSchedule,
  postOccurrence,
  skipOccurrence,
  postDueSchedules,
};
