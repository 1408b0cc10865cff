import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { LIMITS } from '@kinpurse/domain';
import { createTranscriptionClient } from '../../services/transcriptionClient.js';
import { assertRejectsWithReason, createTestBackend } from '../../testing/index.js';
import { createAssistantFixture } from './testing/createAssistantFixture.js';
import { replyWithJson, startAiServer } from './testing/startAiServer.js';

const RECORDING = { audioBase64: btoa('recorded-audio'), mimeType: 'audio/mp4', durationMs: 2000 };

const server = await startAiServer();
const backend = createTestBackend();
let fixture;

function configureTranscriber(options) {
  backend.services.transcriber = createTranscriptionClient({
    baseUrl: server.baseUrl,
    model: 'test-model',
    ...options,
  });
}

const sendRecording = (fields, envelope) =>
  fixture.owner.call('sendVoiceRequest', { ...RECORDING, ...fields }, envelope);

beforeEach(async () => {
  configureTranscriber();
  fixture = await createAssistantFixture(backend);
});
after(() => Promise.all([server.close(), backend.close()]));

test('a recording becomes a voice draft with its transcript, for one unit', async () => {
  server.reply = replyWithJson({ text: ' Taxi, dieciocho euros con tarjeta.\n' });

  const { draftIds } = await sendRecording({}, { locale: 'es-ES' });
  await fixture.owner.call('confirmDrafts', { draftIds });

  const { url, headers, body } = server.requests.at(-1);
  assert.deepEqual([url, headers.authorization], ['/v1/audio/transcriptions', undefined]);
  assert.match(body, /filename="recording\.m4a"[^]*recorded-audio/);
  assert.match(body, /name="language"\s+es\s/);
  assert.equal(
    (await fixture.getDraft(draftIds[0])).requestText,
    'Taxi, dieciocho euros con tarjeta.',
  );
  const [{ amountMinor, source }] = await fixture.listRows(fixture.card);
  assert.deepEqual([amountMinor, source, await fixture.getUsedCount()], [1800, 'voice', 1]);
});

test('silence and transcriber failures spend no unit', async () => {
  for (const [reply, expectedReason] of [
    [replyWithJson({ text: '' }), 'assistant.silence'],
    [replyWithJson({ text: ' [BLANK_AUDIO] ...' }), 'assistant.silence'],
    [replyWithJson({}, 429), 'assistant.busy'],
    [replyWithJson({ error: 'failed to read audio' }), 'assistant.malformed'],
  ]) {
    server.reply = reply;
    await assertRejectsWithReason(sendRecording(), expectedReason);
  }
  configureTranscriber({ timeoutMs: 300 });
  server.reply = () => {};
  await assertRejectsWithReason(sendRecording(), 'assistant.timeout');
  assert.equal(await fixture.getUsedCount(), 0);
});

test('a recording over 60 s or 5 MB is refused', async () => {
  const audioBase64 = Buffer.alloc(LIMITS.recordingBytes + 3).toString('base64');
  await assertRejectsWithReason(
    sendRecording({ durationMs: 60_001 }),
    'assistant.recordingTooLong',
  );
  await assertRejectsWithReason(sendRecording({ audioBase64 }), 'assistant.recordingTooLong');
});

test('without a transcriber, voice reports that it is unavailable', async () => {
  backend.services.transcriber = null;
  assert.deepEqual(await fixture.owner.call('getVoiceStatus'), { isAvailable: false });
  await assertRejectsWithReason(sendRecording(), 'assistant.voiceUnavailable');
});
