import * as v from 'valibot';
import { AiServiceError, createRequestSender } from './openAiCompatibleApi.js';

const DEFAULT_TIMEOUT_MS = 40_000;
const MAX_OUTPUT_TOKEN_COUNT = 3000;

function parseCompletion(completion, schema) {
  const { message, finish_reason: finishReason } = completion?.choices?.[0] ?? {};
  if (message?.refusal || finishReason === 'content_filter')
    throw new AiServiceError('refused', 'The model refused the request');
  const { success, output } = v.safeParse(
    v.pipe(v.string(), v.parseJson(), schema),
    message?.content,
  );
  if (!success || finishReason === 'length') {
    throw new AiServiceError(
      'malformed',
      `The completion does not match the schema; finish_reason is ${finishReason}`,
    );
  }
  return output;
}

/** @param baseUrl The root of an OpenAI-compatible API, usually ending in /v1. It has no default. */
export function createLanguageModelClient({
  baseUrl,
  apiKey,
  model,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}) {
  const sendRequest = createRequestSender({ baseUrl, apiKey, timeoutMs });
  return {
    /**
     * Returns the model's reply as validated by the valibot `schema`, or throws an AiServiceError.
     * `data` is sent as JSON in its own message, so that no user text joins the `instructions`.
     */
    async completeJson({ instructions, data, schema }) {
      const { toJsonSchema } = await import('@valibot/to-json-schema');
      const body = {
        model,
        temperature: 0,
        max_tokens: MAX_OUTPUT_TOKEN_COUNT,
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: JSON.stringify(data) },
        ],
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'reply', strict: true, schema: toJsonSchema(schema) },
        },
      };
      return parseCompletion(
        await sendRequest((client, options) => client.chat.completions.create(body, options)),
        schema,
      );
    },
  };
}
