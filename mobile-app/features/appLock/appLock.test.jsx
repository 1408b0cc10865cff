import { act, screen, userEvent } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as screenCapture from 'expo-screen-capture';
import { useState } from 'react';
import { AppState, Platform } from 'react-native';

import { AppText, Sheet, TextField } from '../../components';
import { getSettings, updateSettings } from '../../hooks';
import { renderWithProviders } from '../../testing';
import { AppLockGate, AppLockSettingsRow } from './index';

jest.mock('../../services', () => ({}));
jest.mock('expo-screen-capture');
jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0, SECRET: 1 },
}));

const appStateListeners = new Set();

const emitAppState = (appState) =>
  act(async () => appStateListeners.forEach((listener) => listener(appState)));

function NoteField() {
  const [note, setNote] = useState('');
  return <TextField label="Note" value={note} onChange={setNote} />;
}

async function renderApp({ appLock }) {
  updateSettings({ appLock });
  renderWithProviders(
    <AppLockGate>
      <NoteField />
      <AppLockSettingsRow />
    </AppLockGate>,
  );
  await act(async () => {});
}

function expectLocked(isLocked) {
  expect({
    showsLockScreen: screen.queryByText('Kinpurse is locked') !== null,
    showsContent: screen.queryByLabelText('Note') !== null,
  }).toEqual({ showsLockScreen: isLocked, showsContent: !isLocked });
}

beforeEach(() => {
  jest.clearAllMocks();
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue({ success: true });
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

test('never locks or prompts while the setting is off', async () => {
  await renderApp({ appLock: false });
  await emitAppState('background');
  await emitAppState('active');
  expectLocked(false);
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test('stays locked at start-up until authentication succeeds', async () => {
  authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  await renderApp({ appLock: true });
  expectLocked(true);

  await userEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  expectLocked(false);
});

test('stays locked when the authentication module throws', async () => {
  authenticateAsync.mockRejectedValueOnce(new Error('No foreground activity'));
  await renderApp({ appLock: true });
  expectLocked(true);
  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
});

test('locks in the background, prompts on return and keeps typed text', async () => {
  await renderApp({ appLock: true });
  await userEvent.type(screen.getByLabelText('Note'), 'Rent');

  await emitAppState('background');
  expectLocked(true);
  await emitAppState('active');

  expect(authenticateAsync).toHaveBeenCalledTimes(2);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Rent');
});

test('does not lock for a system dialog that only makes the app inactive', async () => {
  await renderApp({ appLock: true });
  await emitAppState('inactive');
  expectLocked(false);
});

test.each([true, false])(
  'prompts once when the prompt itself backgrounds the app (success: %s)',
  async (success) => {
    let resolvePrompt;
    authenticateAsync.mockReturnValueOnce(new Promise((resolve) => (resolvePrompt = resolve)));
    await renderApp({ appLock: true });

    await emitAppState('background');
    await act(async () => resolvePrompt({ success }));
    await emitAppState('active');

    expect(authenticateAsync).toHaveBeenCalledTimes(1);
    expectLocked(!success);
  },
);

test('turns the setting off when the device passcode was removed', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  await renderApp({ appLock: true });
  expectLocked(false);
  expect(getSettings().appLock).toBe(false);
  expect(screen.getByText(/this phone has no passcode/)).toBeOnTheScreen();
});

test('protects the app switcher only while the setting is on', async () => {
  const [enableProtection, disableProtection] = Platform.select({
    ios: [
      screenCapture.enableAppSwitcherProtectionAsync,
      screenCapture.disableAppSwitcherProtectionAsync,
    ],
    android: [screenCapture.preventScreenCaptureAsync, screenCapture.allowScreenCaptureAsync],
  });
  await renderApp({ appLock: false });
  expect(enableProtection).not.toHaveBeenCalled();

  await userEvent.press(screen.getByRole('switch', { name: 'App lock', checked: false }));
  expect(enableProtection).toHaveBeenCalledTimes(1);
  expectLocked(false);

  await userEvent.press(screen.getByRole('switch', { name: 'App lock', checked: true }));
  expect(disableProtection).toHaveBeenCalledTimes(1);
});

test('keeps the setting on when authentication fails', async () => {
  await renderApp({ appLock: true });
  authenticateAsync.mockResolvedValueOnce({ success: false, error: 'authentication_failed' });
  await userEvent.press(screen.getByRole('switch', { name: 'App lock' }));
  expect(getSettings().appLock).toBe(true);
});

test('refuses to turn the setting on without a device passcode', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  await renderApp({ appLock: false });
  await userEvent.press(screen.getByRole('switch', { name: 'App lock' }));
  expect(getSettings().appLock).toBe(false);
  expect(screen.getByText(/Set a passcode/)).toBeOnTheScreen();
});

test('presents a sheet that opens while locked only after authentication', async () => {
  authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  updateSettings({ appLock: true });
  renderWithProviders(
    <AppLockGate>
      <Sheet title="Draft">
        <AppText>Rent</AppText>
      </Sheet>
    </AppLockGate>,
  );
  await act(async () => {});
  expect(screen.queryByText('Rent', { includeHiddenElements: true })).toBeNull();

  await userEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  expect(screen.getByText('Rent')).toBeOnTheScreen();
});

test('covers the whole iOS window while the app is inactive', async () => {
  await renderApp({ appLock: true });
  await emitAppState('inactive');
  expect(screen.queryByTestId('app-switcher-cover') !== null).toBe(Platform.OS === 'ios');

  await emitAppState('active');
  expect(screen.queryByTestId('app-switcher-cover')).toBeNull();
});
