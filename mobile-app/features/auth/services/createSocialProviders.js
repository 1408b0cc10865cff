import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

// The native module loads on use: a build without Google sign-in, such as Expo Go, lacks it.
async function requestGoogleToken(clientIds) {
  const { GoogleSignin } = await import('@react-native-google-signin/google-signin');
  GoogleSignin.configure(clientIds);
  await GoogleSignin.hasPlayServices();
  // Otherwise the previous account is reused without the account chooser.
  await GoogleSignin.signOut();
  const { type, data } = await GoogleSignin.signIn();
  return type === 'success' ? { idToken: data.idToken } : null;
}

async function requestAppleToken() {
  const { AppleAuthenticationScope, signInAsync } = await import('expo-apple-authentication');
  const rawNonce = randomUUID();
  try {
    const { identityToken } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    });
    return { idToken: identityToken, rawNonce };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

function createProvider(id, requestToken) {
  return {
    id,
    async signIn(auth, { OAuthProvider, signInWithCredential }) {
      const token = await requestToken();
      if (!token) return null;
      return signInWithCredential(auth, new OAuthProvider(`${id}.com`).credential(token));
    },
  };
}

/** Returns the configured providers. `signIn` resolves to null if the user cancels. */
export function createSocialProviders({ googleWebClientId, googleIosClientId, isAppleEnabled }) {
  const isIos = Platform.OS === 'ios';
  const clientIds = { webClientId: googleWebClientId, iosClientId: googleIosClientId };
  const isGoogleEnabled = googleWebClientId && (!isIos || googleIosClientId);
  return [
    isAppleEnabled && isIos && createProvider('apple', requestAppleToken),
    isGoogleEnabled && createProvider('google', () => requestGoogleToken(clientIds)),
  ].filter(Boolean);
}
