import { act, fireEvent, screen } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { File } from 'expo-file-system';
import { AppState } from 'react-native';

import { renderWithProviders } from '../../testing';
import { VoiceScreen } from './index';
import { callOperation, mockState, resetMockServices } from './testing/mockServices';

jest.mock('../../services', () => require('./testing/mockServices'));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: jest.fn(),
}));

let recorder;
let file;

beforeEach(() => {
  jest.useFakeTimers();
  resetMockServices();
  let startTime;
  recorder = {
    uri: 'file:///cache/recording.m4a',
    prepareToRecordAsync: jest.fn(),
    record: () => (startTime = Date.now()),
    stop: jest.fn(),
    getStatus: () => ({ durationMillis: Date.now() - startTime, metering: -20 }),
  };
  file = { exists: true, base64: async () => 'YXVkaW8=', delete: jest.fn() };
  useAudioRecorder.mockReturnValue(recorder);
  File.mockReturnValue(file);
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
});
afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getButton = (name) => screen.getByRole('button', { name });
const listSentRecordings = () =>
  callOperation.mock.calls
    .filter(([operation]) => operation === 'sendVoiceRequest')
    .map(([, input]) => input);

async function renderVoiceScreen() {
  renderWithProviders(<VoiceScreen />);
  await advanceTime(0);
}

async function holdAndRelease({ slideDistance }) {
  const button = getButton('Hold to record');
  fireEvent(button, 'pressIn', { nativeEvent: { pageX: 200 } });
  await advanceTime(2000);
  fireEvent(button, 'pressMove', { nativeEvent: { pageX: 200 - slideDistance } });
  fireEvent(button, 'pressOut');
  await advanceTime(0);
}

test('releasing sends the recording and deletes its file', async () => {
  await renderVoiceScreen();
  await holdAndRelease({ slideDistance: 10 });

  expect(listSentRecordings()).toMatchObject([
    { audioBase64: 'YXVkaW8=', mimeType: 'audio/mp4', durationMs: 2000 },
  ]);
  expect(file.delete).toHaveBeenCalledTimes(1);
});

test('sliding left cancels the recording', async () => {
  await renderVoiceScreen();
  await holdAndRelease({ slideDistance: 120 });

  expect(listSentRecordings()).toEqual([]);
  expect(file.delete).toHaveBeenCalledTimes(1);
});

test('a recording started by a tap stops itself at 60 seconds', async () => {
  await renderVoiceScreen();
  fireEvent.press(getButton('Record without holding'));
  await advanceTime(59_000);
  expect(screen.getByRole('timer')).toHaveTextContent('0:59 / 1:00');

  await advanceTime(2000);
  expect(listSentRecordings()).toMatchObject([{ durationMs: 60_000 }]);
});

test('leaving the screen stops the microphone and sends nothing', async () => {
  await renderVoiceScreen();
  fireEvent.press(getButton('Record without holding'));
  await advanceTime(1000);
  screen.unmount();
  await advanceTime(0);

  expect(recorder.stop).toHaveBeenCalledTimes(1);
  expect(listSentRecordings()).toEqual([]);
});

test('a microphone that cannot start is reported', async () => {
  recorder.prepareToRecordAsync.mockRejectedValue(new Error('Audio session is busy'));
  await renderVoiceScreen();
  fireEvent.press(getButton('Record without holding'));
  await advanceTime(0);

  expect(screen.getByText(/Recording failed/)).toBeOnTheScreen();
  expect(getButton('Hold to record')).toBeEnabled();
});

test('a recorder that fails after preparing is reset, and its file deleted', async () => {
  recorder.record = () => {
    throw new Error('MediaRecorder.start failed');
  };
  await renderVoiceScreen();
  fireEvent.press(getButton('Record without holding'));
  await advanceTime(0);

  expect(recorder.stop).toHaveBeenCalledTimes(1);
  expect(file.delete).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false });
});

test('moving to the background discards the recording', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  await renderVoiceScreen();
  fireEvent.press(getButton('Record without holding'));
  await advanceTime(1000);
  const [, listener] = addEventListener.mock.lastCall;
  await act(async () => listener('background'));

  expect(file.delete).toHaveBeenCalledTimes(1);
  expect(listSentRecordings()).toEqual([]);
});

test('a denied permission offers manual entry and the system settings', async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });
  await renderVoiceScreen();

  expect(getButton('Enter it manually')).toBeOnTheScreen();
  expect(getButton('Open settings')).toBeOnTheScreen();
});

test('without a transcriber, Voice says so and offers typing', async () => {
  callOperation.mockResolvedValue({ isAvailable: false });
  await renderVoiceScreen();

  expect(screen.getByText('Voice entry is not available')).toBeOnTheScreen();
  expect(getButton('Type to the assistant')).toBeOnTheScreen();
});

test('offline, recording is disabled', async () => {
  mockState.isOnline = false;
  await renderVoiceScreen();

  expect(screen.getByText('Voice and AI need a connection.')).toBeOnTheScreen();
  expect(getButton('Hold to record')).toBeDisabled();
});
