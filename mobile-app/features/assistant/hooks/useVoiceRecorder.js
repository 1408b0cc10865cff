import { LIMITS } from '@kinpurse/domain';
import { RecordingPresets, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { playSelectionHaptic, showErrorToast, useStableCallback } from '../../../hooks';
import { deleteRecording, readRecording } from '../services/recordingFile';

export const MAX_DURATION_MS = LIMITS.recordingSeconds * 1000;

const MIN_DURATION_MS = 400;
const SAMPLE_INTERVAL_MS = 100;
const METER_RANGE_DB = 60;
const INITIAL_METER = { durationMs: 0, levels: Array(28).fill(0) };
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

const toLevel = (decibels = -METER_RANGE_DB) =>
  Math.min(1, Math.max(0, 1 + decibels / METER_RANGE_DB));

/** Stops `recorder` and deletes its file, after reading it if `shouldRead`. */
async function stopRecorder(recorder, { initialUri, shouldRead }) {
  let uri = initialUri;
  try {
    const durationMs = Math.min(recorder.getStatus().durationMillis, MAX_DURATION_MS);
    await recorder.stop();
    uri = recorder.uri;
    return shouldRead && durationMs >= MIN_DURATION_MS
      ? { ...(await readRecording(uri)), durationMs }
      : null;
  } finally {
    if (uri) deleteRecording(uri);
    await setAudioModeAsync({ allowsRecording: false });
  }
}

/** Resolves to the uri of the output file, which the web assigns only when recording stops. */
async function startRecorder(recorder) {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
    return recorder.uri;
  } catch (error) {
    // Android refuses to prepare a recorder again until it has been stopped.
    await stopRecorder(recorder, { shouldRead: false });
    throw error;
  }
}

/** Records up to `MAX_DURATION_MS`, and passes `{ audioBase64, mimeType, durationMs }` to `onRecorded`. */
export function useVoiceRecorder({ onRecorded }) {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [isRecording, setIsRecording] = useState(false);
  const [meter, setMeter] = useState(INITIAL_METER);
  const sessionRef = useRef(null);

  const endSession = useStableCallback(async ({ shouldSend }) => {
    const session = sessionRef.current;
    if (!session || session.isEnding) return;
    session.isEnding = true;
    setIsRecording(false);
    try {
      const recording = await stopRecorder(recorder, {
        initialUri: await session.startPromise,
        shouldRead: shouldSend,
      });
      if (recording) onRecorded(recording);
      else if (shouldSend) showErrorToast('assistant.recordingTooShort');
    } catch {
      if (shouldSend) showErrorToast('assistant.recordingFailed');
    } finally {
      sessionRef.current = null;
      setMeter(INITIAL_METER);
    }
  });
  const finishRecording = useStableCallback(() => endSession({ shouldSend: true }));
  const cancelRecording = useStableCallback(() => endSession({ shouldSend: false }));

  function startRecording() {
    if (sessionRef.current) return;
    playSelectionHaptic();
    setIsRecording(true);
    sessionRef.current = { startPromise: startRecorder(recorder), isEnding: false };
    sessionRef.current.startPromise.catch(finishRecording);
  }

  useEffect(() => {
    if (!isRecording) return undefined;
    const timer = setInterval(() => {
      const { durationMillis, metering } = recorder.getStatus();
      setMeter(({ levels }) => ({
        durationMs: durationMillis,
        levels: [...levels.slice(1), toLevel(metering)],
      }));
      if (durationMillis >= MAX_DURATION_MS) finishRecording();
    }, SAMPLE_INTERVAL_MS);
    const subscription = AppState.addEventListener(
      'change',
      (appState) => appState === 'background' && cancelRecording(),
    );
    return () => {
      clearInterval(timer);
      subscription.remove();
      cancelRecording();
    };
  }, [cancelRecording, finishRecording, isRecording, recorder]);

  return { isRecording, ...meter, startRecording, finishRecording, cancelRecording };
}
