const CANCELLATION_CODES = [
  'auth/cancelled-popup-request',
  'auth/popup-closed-by-user',
  'auth/user-cancelled',
];

function createPopupProvider(id) {
  return {
    id,
    async signIn(auth, { browserPopupRedirectResolver, OAuthProvider, signInWithPopup }) {
      const provider = new OAuthProvider(`${id}.com`).addScope('email');
      try {
        return await signInWithPopup(auth, provider, browserPopupRedirectResolver);
      } catch (error) {
        if (CANCELLATION_CODES.includes(error.code)) return null;
        throw error;
      }
    },
  };
}

/** Returns the configured providers. `signIn` resolves to null if the user cancels. */
export function createSocialProviders({ googleWebClientId, isAppleEnabled }) {
  return [googleWebClientId && 'google', isAppleEnabled && 'apple']
    .filter(Boolean)
    .map(createPopupProvider);
}
