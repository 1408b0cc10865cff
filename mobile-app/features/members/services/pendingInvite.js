import { create } from 'zustand';

/** Holds the code of an invite link that was opened before signing in. */
export const usePendingInvite = create(() => ({ code: null }));

export const setPendingInviteCode = (code) => usePendingInvite.setState({ code });
