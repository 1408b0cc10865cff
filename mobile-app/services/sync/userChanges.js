import { selectOutboxEntries } from '../database/selectors';

const NO_USER = { userId: null, email: null, deviceId: null, isSignInExpired: false };

/** Empties the replica for `user` (`{ userId, email, deviceId }`). Every user's entries are kept. */
export async function switchUser(draft, user) {
  await draft.deleteAllRecords();
  await draft.putMetadata({ ...NO_USER, ...user });
}

/** Erases the records, and keeps the unsent entries for the user's next sign-in. */
export const expireSignIn = (draft) => switchUser(draft, { isSignInExpired: true });

/** Erases the records and the signed-in user's unsent entries. */
export async function eraseUser(draft) {
  for (const { id } of selectOutboxEntries(draft.state)) await draft.deleteEntry(id);
  await switchUser(draft, NO_USER);
}
