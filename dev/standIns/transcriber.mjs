import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AiServiceError } from '@kinpurse/backend/services/openAiCompatibleApi';
import { LIMITS } from '@kinpurse/domain';
import { execa } from 'execa';
import which from 'which';

const PROCESS_TIMEOUT_MS = 50_000;
const SILENCE_PEAK_DB = -45;

const FFMPEG_ARGUMENTS = [
  ...[
    '-nostdin',
    '-protocol_whitelist',
    'file',
    '-i',
    'recording',
    '-t',
    String(LIMITS.recordingSeconds),
  ],
  ...['-af', 'volumedetect', '-ac', '1', '-ar', '16000', '-f', 's16le', 'speech.raw'],
];

const POCKETSPHINX_ARGUMENTS = [
  ...['-adcin', 'yes', '-dither', 'yes', '-seed', '1', '-remove_silence', 'no'],
  ...['-cepdir', '.', '-cepext', '.raw', '-ctl', 'files.txt', '-hyp', 'transcript.txt'],
];

async function transcribeInDirectory(audio, directory) {
  const runProcess = execa({ cwd: directory, timeout: PROCESS_TIMEOUT_MS });
  await writeFile(path.join(directory, 'recording'), audio);
  const { stderr } = await runProcess('ffmpeg', FFMPEG_ARGUMENTS);
  // pocketsphinx finds words in dither noise.
  const peakDb = Number(/max_volume: (\S+) dB/.exec(stderr)?.[1] ?? -Infinity);
  if (peakDb < SILENCE_PEAK_DB) return '';

  await writeFile(path.join(directory, 'files.txt'), 'speech\n');
  await runProcess('pocketsphinx_batch', POCKETSPHINX_ARGUMENTS);
  const hypothesis = await readFile(path.join(directory, 'transcript.txt'), 'utf8');
  return hypothesis.replace(/\(speech .*\)/, '').trim();
}

/** Returns an English transcriber on ffmpeg and pocketsphinx, or null if either is not installed. */
export function createLocalTranscriber() {
  if (!['ffmpeg', 'pocketsphinx_batch'].every((command) => which.sync(command, { nothrow: true })))
    return null;
  return {
    async transcribeAudio({ audio }) {
      const directory = await mkdtemp(path.join(tmpdir(), 'kinpurse-speech-'));
      try {
        return await transcribeInDirectory(audio, directory);
      } catch (error) {
        throw new AiServiceError(
          error.timedOut ? 'timeout' : 'unavailable',
          error.shortMessage ?? error.message,
        );
      } finally {
        await rm(directory, { recursive: true, force: true });
      }
    },
  };
}
