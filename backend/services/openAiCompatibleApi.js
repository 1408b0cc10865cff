/** `failure` is 'refused', 'timeout', 'busy', 'malformed' or 'unavailable'. */
export class AiServiceError extends Error {
  constructor(failure, message) {
    super(message);
    this.name = 'AiServiceError';
    this.failure = failure;
  }
}

// The original error is dropped because its message may quote the request.
function toServiceError(error, signal) {
  if (signal.aborted) return new AiServiceError('timeout', 'The request exceeded timeoutMs');
  if (error instanceof SyntaxError)
    return new AiServiceError('malformed', 'The response body is not JSON');
  const message = error.status
    ? `The server returned HTTP ${error.status}`
    : 'The connection failed';
  return new AiServiceError(error.status === 429 ? 'busy' : 'unavailable', message);
}

/** Returns `sendRequest(request)`, which runs `request(client, requestOptions)` against `baseUrl`. */
export function createRequestSender({ baseUrl, apiKey, timeoutMs }) {
  // The SDK falls back to api.openai.com when baseURL is empty.
  if (!URL.canParse(baseUrl ?? '')) throw new TypeError('baseUrl must be an absolute URL');

  return async function sendRequest(request) {
    const { OpenAI } = await import('openai');
    const client = new OpenAI({
      baseURL: baseUrl,
      // The SDK requires a key, which a self-hosted server may not have.
      apiKey: apiKey || 'none',
      defaultHeaders: apiKey ? {} : { Authorization: null },
      organization: null,
      project: null,
      maxRetries: 0,
      fetchOptions: { redirect: 'error' },
    });
    // Unlike the SDK's timeout, a signal also covers reading the response body.
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return await request(client, { signal });
    } catch (error) {
      throw toServiceError(error, signal);
    }
  };
}
