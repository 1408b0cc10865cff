export const PLAN_LIMITS = Object.freeze({
  free: Object.freeze({ memberCount: 2, aiRequestCount: 20 }),
  premium: Object.freeze({ memberCount: 5, aiRequestCount: 500 }),
});

/** Returns 'free' or 'premium'. Premium ends at `planRenewsAt` even if no billing event arrives. */
export function getEffectivePlan(workspace, now) {
  return workspace.plan === 'premium' && workspace.planRenewsAt > now ? 'premium' : 'free';
}
