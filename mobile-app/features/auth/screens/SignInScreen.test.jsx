import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { signInWithToken } from '../../../services';
import { renderWithProviders } from '../../../testing';
import { SignInScreen } from './SignInScreen';

const mockOperations = { requestSignInCode: jest.fn(), verifySignInCode: jest.fn() };
const { requestSignInCode, verifySignInCode } = mockOperations;
const mockAuthSdk = {
  signInWithCustomToken: async (_auth, token) => ({ user: `user of ${token}` }),
  linkWithCredential: jest.fn(),
  OAuthProvider: { credentialFromError: () => 'credential' },
};

jest.mock('../../../services', () => ({
  useOperation: (name) => ({ run: mockOperations[name], isPending: false }),
  signInWithToken: jest.fn(),
  signInWithProvider: (provider) => provider.signIn('auth', mockAuthSdk),
}));

const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const typeText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

async function requestCode(email = ' Ana@Example.test ') {
  renderWithProviders(<SignInScreen />);
  await typeText('E-mail address', email);
  await pressButton('Send code');
}

async function signInWithGoogle(signIn) {
  renderWithProviders(<SignInScreen />, {
    services: { socialProviders: [{ id: 'google', signIn }] },
  });
  await pressButton('Continue with Google');
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  verifySignInCode.mockResolvedValue({ token: 'token' });
});
afterEach(() => jest.useRealTimers());

test('renders SignInFooter, and no button for an unconfigured provider', () => {
  renderWithProviders(<SignInScreen />, { services: { SignInFooter: () => <Text>Footer</Text> } });
  expect(screen.getByText('Footer')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Continue with/ })).toBeNull();
});

test('shows the error of a malformed address, and sends nothing', async () => {
  await requestCode('ana@');
  expect(screen.getByText(/Enter an address like/)).toBeOnTheScreen();
  expect(requestSignInCode).not.toHaveBeenCalled();
});

test('retries a failed request with the typed address', async () => {
  requestSignInCode.mockRejectedValueOnce({ reason: 'sync.unreachable' });
  await requestCode();
  await pressButton('Try again');
  expect(requestSignInCode).toHaveBeenNthCalledWith(2, { email: 'ana@example.test' });
  expect(screen.getByText('Check your e-mail')).toBeOnTheScreen();
});

test('submits a pasted code without a tap', async () => {
  await requestCode();
  await typeText('Sign-in code', 'Code: 0123 4567');
  expect(verifySignInCode).toHaveBeenCalledWith({ email: 'ana@example.test', code: '01234567' });
  expect(signInWithToken).toHaveBeenCalledWith('token');
});

test('spends no attempt on a digit typed after a wrong code', async () => {
  verifySignInCode.mockRejectedValue({ reason: 'auth.wrongCode' });
  await requestCode();
  await typeText('Sign-in code', '01234567');
  expect(screen.getByText(/That code is not right/)).toBeOnTheScreen();
  await typeText('Sign-in code', '012345678');
  expect(verifySignInCode).toHaveBeenCalledTimes(1);
});

test('reuses the token when the connection fails after the code was accepted', async () => {
  signInWithToken.mockRejectedValueOnce({ reason: 'sync.unreachable' });
  await requestCode();
  await typeText('Sign-in code', '01234567');
  await pressButton('Try again');
  expect(verifySignInCode).toHaveBeenCalledTimes(1);
  expect(signInWithToken).toHaveBeenCalledTimes(2);
});

test('offers a new code after the cooldown, and keeps the address on going back', async () => {
  await requestCode();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  act(() => jest.advanceTimersByTime(30_000));
  await pressButton('Send a new code');
  expect(requestSignInCode).toHaveBeenCalledTimes(2);
  await pressButton('Use another address');
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('ana@example.test');
});

test('reports a provider failure', async () => {
  await signInWithGoogle(() => Promise.reject(new Error('Network error')));
  expect(screen.getByText(/That sign-in did not finish/)).toBeOnTheScreen();
});

test('links a provider after a code proves the address of an existing user', async () => {
  const code = 'auth/account-exists-with-different-credential';
  await signInWithGoogle(() => Promise.reject({ code, customData: { email: 'ana@example.test' } }));
  expect(requestSignInCode).toHaveBeenCalledWith({ email: 'ana@example.test' });
  await typeText('Sign-in code', '01234567');
  await waitFor(() =>
    expect(mockAuthSdk.linkWithCredential).toHaveBeenCalledWith('user of token', 'credential'),
  );
});
