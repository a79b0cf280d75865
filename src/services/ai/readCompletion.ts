import { z } from 'zod';
import { AiError, type AiErrorCode } from '../../domain/ai/aiError';
import type { AiCall } from '../../domain/ai/aiRequest';
import { AI_RESULT_SCHEMAS, type AiResults } from '../../domain/ai/aiResults';

export interface HttpResponse {
  status: number;
  /** Parsed JSON, or the text of any other body. */
  data: unknown;
}

const MAX_REFUSAL_LENGTH = 2000;

const errorBodySchema = z.object({
  error: z.union([z.string().min(1), z.looseObject({ code: z.unknown().optional() })]),
});

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.array(choiceSchema) });

interface ProviderError {
  status: number;
  /** The whole body, since providers put their codes and messages in different fields. */
  text: string;
}

/** Returns null for a success. An error inside HTTP 200 carries its status in `error.code`. */
function findProviderError({ status, data }: HttpResponse): ProviderError | null {
  const error = errorBodySchema.safeParse(data).data?.error;
  const isSuccessStatus = status >= 200 && status < 300;
  if (isSuccessStatus && error === undefined) return null;
  const innerStatus = typeof error === 'object' ? Number(error.code) : NaN;
  return { status: (isSuccessStatus && innerStatus) || status, text: JSON.stringify(data ?? '') };
}

const CREDIT_PATTERN = /insufficient[_ ](quota|credit|balance|funds)|credit balance/i;
const KEY_PATTERN = /api[_ -]?key/i;
const MODERATION_PATTERN = /content[_ ](filter|policy)|moderation/i;
const IMAGE_PATTERN = /image|vision|multi-?modal|content must be a string/i;
const CONTEXT_PATTERN = /context[_ ](length|window|size)|too (long|large)|too many tokens/i;
const MODEL_PATTERN =
  /model.{0,120}(not[_ ](found|exist))|(unknown|invalid|no such|not a valid) model/i;

function classifyProviderError({ status, text }: ProviderError, call: AiCall): AiErrorCode {
  // A browser reports a redirect that it did not follow as status 0.
  if (status === 0 || (status >= 300 && status < 400)) return 'redirected';
  if (status === 402 || CREDIT_PATTERN.test(text)) return 'creditExhausted';
  if (status === 429 || status === 503 || status === 529) return 'busy';
  if (MODERATION_PATTERN.test(text)) return 'refused';
  if (status === 401) return 'keyRejected';
  if (MODEL_PATTERN.test(text)) return 'modelUnknown';
  if (status === 403 || KEY_PATTERN.test(text)) return 'keyRejected';
  if (status === 408 || status === 504) return 'timeout';
  if (status === 413 || CONTEXT_PATTERN.test(text)) return 'requestTooLarge';
  if (call === 'analysePhoto' && IMAGE_PATTERN.test(text)) return 'imagesUnsupported';
  if (status === 404 && /model/i.test(text)) return 'modelUnknown';
  return status === 404 || status === 405 ? 'addressInvalid' : 'providerFailed';
}

/** True if the server may have rejected the request only because of `response_format`. */
export function isResponseFormatRejected(response: HttpResponse, call: AiCall): boolean {
  const error = findProviderError(response);
  if (!error) return false;
  if (/response_format|json_schema/.test(error.text)) return true;
  const isBadRequest = error.status === 400 || error.status === 422;
  return isBadRequest && classifyProviderError(error, call) === 'providerFailed';
}

/** Many servers have no `refusal` field, and decline in prose that opens like this. */
const PROSE_REFUSAL_PATTERN =
  /^(sorry|unfortunately|as an ai|i(['’]m| am) (sorry|afraid|unable|not able)|i (apologi[sz]e|cannot|can['’]t|won['’]t|will not|must decline))\b/i;

/** Skips any code fence or prose around the object. */
function parseJsonObject(text: string): unknown {
  try {
    return JSON.parse(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1));
  } catch {
    return null;
  }
}

/** Returns the result, or null for unparseable output. Throws `AiError` for any other failure. */
export function readCompletion<Call extends AiCall>(
  response: HttpResponse,
  call: Call,
): AiResults[Call] | null {
  const error = findProviderError(response);
  if (error) throw new AiError(classifyProviderError(error, call));
  if (typeof response.data === 'string' && response.data.trimStart().startsWith('<')) {
    throw new AiError('addressInvalid');
  }
  const choice = completionSchema.safeParse(response.data).data?.choices[0];
  if (!choice) return null;
  const text = (choice.message.content?.split('</think>').pop() ?? '').trim();
  const isProseRefusal = !text.includes('{') && PROSE_REFUSAL_PATTERN.test(text);
  const refusal = isProseRefusal ? text : choice.message.refusal;
  if (refusal) throw new AiError('refused', refusal.slice(0, MAX_REFUSAL_LENGTH));
  if (choice.finish_reason === 'content_filter') throw new AiError('refused');
  if (choice.finish_reason === 'length') return null;
  return AI_RESULT_SCHEMAS[call].safeParse(parseJsonObject(text)).data ?? null;
}
