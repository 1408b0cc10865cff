import { getUserPath } from '@kinpurse/domain';

/** Applies `changes` to the caller's user document, which is created on first use. */
export function saveUser({ store, userId, user, locale, now }, changes) {
  const defaults = {
    displayName: '',
    locale,
    workspaceId: null,
    formerWorkspaceIds: [],
    createdAt: now,
  };
  store.setDocument(getUserPath(userId), { ...defaults, ...user, ...changes });
}
