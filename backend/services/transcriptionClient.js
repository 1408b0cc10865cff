import { RECORDING_EXTENSIONS } from '@kinpurse/domain';
import { AiServiceError, createRequestSender } from './openAiCompatibleApi.js';

const DEFAULT_TIMEOUT_MS = 45_000;

/** @param baseUrl The root of an OpenAI-compatible API, usually ending in /v1. It has no default. */
export function createTranscriptionClient({
  baseUrl,
  apiKey,
  model,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}) {
  const sendRequest = createRequestSender({ baseUrl, apiKey, timeoutMs });
  return {
    /** Returns the text spoken in `audio` (a Buffer), or throws an AiServiceError. */
    async transcribeAudio({ audio, mimeType, language }) {
      const file = new File([audio], `recording.${RECORDING_EXTENSIONS[mimeType]}`, {
        type: mimeType,
      });
      const transcription = await sendRequest((client, options) =>
        client.audio.transcriptions.create(
          { file, model, language, response_format: 'json' },
          options,
        ),
      );
      if (typeof transcription?.text !== 'string')
        throw new AiServiceError('malformed', 'The transcription has no text field');
      return transcription.text;
    },
  };
}
