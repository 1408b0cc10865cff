import { getEffectivePlan, PLAN_LIMITS } from '../household/index.js';

/** Returns the workspace's request quota at `now`. A period is a calendar month in UTC. */
export function getAiQuota(workspace, now) {
  const plan = getEffectivePlan(workspace, now);
  const limit = PLAN_LIMITS[plan].aiRequestCount;
  const isPeriodCurrent = now < (workspace.aiQuotaResetAt ?? 0);
  const usedCount = isPeriodCurrent ? workspace.aiQuotaUsed : 0;
  const instant = new Date(now);
  const resetAt = isPeriodCurrent
    ? workspace.aiQuotaResetAt
    : Date.UTC(instant.getUTCFullYear(), instant.getUTCMonth() + 1);
  return { plan, limit, usedCount, remainingCount: Math.max(0, limit - usedCount), resetAt };
}
