import { isOpenInvite } from './invites.js';
import { getEffectivePlan, PLAN_LIMITS } from './plans.js';

export function selectActiveMemberships(memberships) {
  return memberships.filter(({ status }) => status === 'active');
}

/** Counts active members and open invites against the cap of the plan in effect at `now`. */
export function getMemberCapUsage({ workspace, memberships, invites, now }) {
  const plan = getEffectivePlan(workspace, now);
  const limit = PLAN_LIMITS[plan].memberCount;
  const usedCount =
    selectActiveMemberships(memberships).length +
    invites.filter((invite) => isOpenInvite(invite, now)).length;
  return { plan, limit, usedCount, isFull: usedCount >= limit };
}
