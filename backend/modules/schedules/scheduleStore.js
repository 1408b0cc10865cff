import { randomUUID } from 'node:crypto';
import {
  findAccount,
  getSchedulePath,
  getSchedulesPath,
  getStorageAccountId,
  listTemplateAccountIds,
} from '@kinpurse/domain';
import {
  createOperationError,
  listAccounts,
  requestSummary,
  requireReadableAccount,
} from '../../shared/index.js';

export function getPathOfSchedule({ workspaceId }, schedule) {
  return getSchedulePath(workspaceId, schedule.accountId, schedule.id);
}

/** Includes other members' private schedules. */
export async function listSchedules({ store, workspaceId }, accounts) {
  const schedulesByAccount = await Promise.all(
    accounts.map(({ id }) => store.listDocuments(getSchedulesPath(workspaceId, id))),
  );
  return schedulesByAccount.flat();
}

/** Lists every schedule that posts to `accountId`, whichever account stores it. */
export async function listAccountSchedules(context, accountId) {
  const schedules = await listSchedules(context, await listAccounts(context));
  return schedules.filter(({ template }) => listTemplateAccountIds(template).includes(accountId));
}

export async function requireReadableSchedule(context, { accountId, scheduleId }) {
  await requireReadableAccount(context, accountId);
  const path = getSchedulePath(context.workspaceId, accountId, scheduleId);
  return context.store.requireDocument(path, 'schedules.notFound');
}

export function assertScheduleOwner({ userId }, schedule) {
  if (schedule.ownerUserId !== userId) {
    throw createOperationError('permission-denied', 'schedules.notOwner');
  }
}

function requestForecastSummary(context, schedule, accounts) {
  requestSummary(context, findAccount(accounts, schedule.accountId));
}

/** The tombstone drops `template`, which may have moved to an account that fewer members read. */
export function removeSchedule(context, schedule, accounts) {
  const path = getPathOfSchedule(context, schedule);
  context.store.updateDocument(path, { deleted: true, template: null });
  requestForecastSummary(context, schedule, accounts);
}

export function writeSchedule(context, schedule, accounts) {
  context.store.setDocument(getPathOfSchedule(context, schedule), schedule);
  requestForecastSummary(context, schedule, accounts);
}

/**
 * Returns `schedule` itself if the right account stores it. Otherwise leaves a tombstone and returns
 * an unsaved copy for that account. The copy has a new id, because a tombstone is final.
 */
export function assignStorageAccount(context, schedule, accounts) {
  const accountId = getStorageAccountId(schedule.template, accounts);
  if (accountId === schedule.accountId) return schedule;
  removeSchedule(context, schedule, accounts);
  return { ...schedule, id: randomUUID(), accountId };
}

/** Moves each of `schedules` that belongs under another account after a visibility change. */
export function relocateSchedules(context, schedules, accounts) {
  for (const schedule of schedules) {
    const assignedSchedule = assignStorageAccount(context, schedule, accounts);
    if (assignedSchedule !== schedule) writeSchedule(context, assignedSchedule, accounts);
  }
}
