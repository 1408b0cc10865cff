/**
 * Firebase links a provider to an existing user only if it trusts the provider for that address, as
 * it does Google for gmail.com. Otherwise the user must first prove the address with a code.
 */
export const requiresLinking = (error) =>
  error.code === 'auth/account-exists-with-different-credential' &&
  Boolean(error.customData?.email);

/** Returns a provider that signs in with `token`, then links the credential in `linkingError`. */
export function createLinkingProvider(token, linkingError) {
  return {
    async signIn(auth, { linkWithCredential, OAuthProvider, signInWithCustomToken }) {
      const { user } = await signInWithCustomToken(auth, token);
      return linkWithCredential(user, OAuthProvider.credentialFromError(linkingError));
    },
  };
}
