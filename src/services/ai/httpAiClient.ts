import axios, { AxiosError } from 'axios';
import { AiError } from '../../domain/ai/aiError';
import type { AiCall, AiRequest } from '../../domain/ai/aiRequest';
import { getResultJsonSchema, type AiResults } from '../../domain/ai/aiResults';
import { buildPromptMessages } from '../../domain/ai/prompts';
import { AI_TIMEOUT_MS, createAiClient, type AiCallOptions, type AiClient } from './aiClient';
import { isResponseFormatRejected, readCompletion, type HttpResponse } from './readCompletion';

const MAX_RESPONSE_BYTES = 512 * 1024;

// React Native's XMLHttpRequest always follows redirects, so this uses Expo's global fetch.
// `maxRedirects: 0` and `withCredentials: false` do not reach it: axios passes them in a
// `Request`, and React Native's `Request` has no such properties.
const http = axios.create({
  adapter: 'fetch',
  env: {
    fetch: (input, init) => fetch(input, { ...init, redirect: 'manual', credentials: 'omit' }),
  },
  maxContentLength: MAX_RESPONSE_BYTES,
  validateStatus: null,
});

async function postCompletion(
  request: AiRequest,
  { provider, apiKey, signal }: AiCallOptions,
  hasResponseFormat: boolean,
): Promise<HttpResponse> {
  const jsonSchema = {
    name: request.call,
    strict: true,
    schema: getResultJsonSchema(request.call),
  };
  const body = {
    model: provider.model,
    messages: buildPromptMessages(request),
    ...(hasResponseFormat && { response_format: { type: 'json_schema', json_schema: jsonSchema } }),
  };
  const headers = apiKey ? { Authorization: `Bearer ${apiKey}` } : {};
  try {
    return await http.post(`${provider.baseUrl}/chat/completions`, body, { headers, signal });
  } catch (error) {
    const isTooLarge = error instanceof AxiosError && error.code === AxiosError.ERR_BAD_RESPONSE;
    throw new AiError(isTooLarge ? 'responseTooLarge' : 'offline');
  }
}

/** Retries once without `response_format` if it is rejected, and once for unparseable output. */
async function requestResult<Call extends AiCall>(
  request: AiRequest<Call>,
  options: AiCallOptions,
): Promise<AiResults[Call]> {
  const sendRequest = (hasResponseFormat: boolean): Promise<HttpResponse> =>
    postCompletion(request as AiRequest, options, hasResponseFormat);
  const firstResponse = await sendRequest(true);
  const hasResponseFormat = !isResponseFormatRejected(firstResponse, request.call);
  const response = hasResponseFormat ? firstResponse : await sendRequest(false);
  const result =
    readCompletion(response, request.call) ??
    readCompletion(await sendRequest(hasResponseFormat), request.call);
  if (!result) throw new AiError('unreadable');
  return result;
}

/** The timeout covers a whole call, retries included. */
export function createHttpAiClient(timeoutMs: number = AI_TIMEOUT_MS): AiClient {
  return createAiClient(
    (request, { signal, ...options }) =>
      // The abort rejects this promise itself: axios cannot tell a timeout from a lost connection
      // on Android, and Expo's fetch never settles a body read that is aborted.
      new Promise((resolve, reject) => {
        if (signal.aborted) return reject(new AiError('cancelled'));
        const controller = new AbortController();
        const abortCall = (error: AiError): void => {
          reject(error);
          controller.abort();
          releaseListeners();
        };
        const cancelCall = (): void => abortCall(new AiError('cancelled'));
        const timer = setTimeout(() => abortCall(new AiError('timeout')), timeoutMs);
        const releaseListeners = (): void => {
          clearTimeout(timer);
          signal.removeEventListener('abort', cancelCall);
        };
        signal.addEventListener('abort', cancelCall);
        // A failure also aborts, which stops the download of an oversized response.
        requestResult(request, { ...options, signal: controller.signal })
          .then(resolve, abortCall)
          .finally(releaseListeners);
      }),
  );
}
