const SOCIAL_TEST_USER = { email: 'social@example.test', name: 'Robin Social' };

// The Auth emulator accepts a JSON object of claims in place of a provider's ID token.
function createEmulatorProvider(id) {
  return {
    id,
    signIn(auth, { OAuthProvider, signInWithCredential }) {
      const idToken = JSON.stringify({
        ...SOCIAL_TEST_USER,
        sub: `${id}-test-user`,
        email_verified: true,
      });
      return signInWithCredential(auth, new OAuthProvider(`${id}.com`).credential({ idToken }));
    },
  };
}

export const socialProviders = ['google', 'apple'].map(createEmulatorProvider);
