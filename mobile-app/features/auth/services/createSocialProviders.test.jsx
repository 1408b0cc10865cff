import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { createSocialProviders } from './createSocialProviders';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
  randomUUID: () => 'nonce',
}));

const authSdk = {
  OAuthProvider: jest.fn((providerId) => ({ credential: (token) => ({ providerId, ...token }) })),
  signInWithCredential: async (_auth, credential) => credential,
};

const CONFIG = { googleWebClientId: 'web', googleIosClientId: 'ios', isAppleEnabled: true };
const isIos = Platform.OS === 'ios';

const listProviderIds = (config) => createSocialProviders(config).map(({ id }) => id);
const signInWith = (providerId) =>
  createSocialProviders(CONFIG)
    .find(({ id }) => id === providerId)
    .signIn({}, authSdk);

test('lists only the providers that are configured for the platform', () => {
  expect(listProviderIds({})).toEqual([]);
  expect(listProviderIds({ googleWebClientId: 'web' })).toEqual(isIos ? [] : ['google']);
  expect(listProviderIds(CONFIG)).toEqual(isIos ? ['apple', 'google'] : ['google']);
});

test('Google passes its ID token to Firebase, and resolves to null on cancellation', async () => {
  GoogleSignin.signIn.mockResolvedValueOnce({ type: 'success', data: { idToken: 'token' } });
  await expect(signInWith('google')).resolves.toEqual({
    providerId: 'google.com',
    idToken: 'token',
  });
  GoogleSignin.signIn.mockResolvedValueOnce({ type: 'cancelled', data: null });
  await expect(signInWith('google')).resolves.toBeNull();
});

if (isIos) {
  test('Apple receives the hashed nonce, and Firebase the raw one', async () => {
    signInAsync.mockResolvedValueOnce({ identityToken: 'token' });
    await expect(signInWith('apple')).resolves.toEqual({
      providerId: 'apple.com',
      idToken: 'token',
      rawNonce: 'nonce',
    });
    expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'SHA-256(nonce)' }));
    signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
    await expect(signInWith('apple')).resolves.toBeNull();
  });
}
