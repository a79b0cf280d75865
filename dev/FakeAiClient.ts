import { AiError, type AiErrorCode } from '../src/domain/ai/aiError';
import type { AiProvider } from '../src/domain/ai/aiProvider';
import type { AiCall, AiInputs, AiRequest } from '../src/domain/ai/aiRequest';
import type { AiResults } from '../src/domain/ai/aiResults';
import { createStore, type Store } from '../src/domain/createStore';
import {
  createAiClient,
  type AiCallOptions,
  type AiClient,
  type HandleAiRequest,
} from '../src/services/ai/aiClient';
import { composeAnswer } from './ai/composeAnswer';
import { composeInsights } from './ai/composeInsights';
import { composeGutGuidance, composeMealDraft, composePhotoDraft } from './ai/composeMeals';

/** Stands for a build that has an endpoint. `.test` is reserved and never resolves. */
export const FAKE_AI_PROVIDER: AiProvider = { baseUrl: 'https://ai.test/v1', model: 'fake-model' };

export const FAKE_REFUSAL = "I can't help with that request.";

const FAILURE_CODES = {
  timeout: 'timeout',
  busy: 'busy',
  refusal: 'refused',
  malformed: 'unreadable',
  unreachable: 'offline',
  keyRejected: 'keyRejected',
  modelUnknown: 'modelUnknown',
  creditExhausted: 'creditExhausted',
  imagesUnsupported: 'imagesUnsupported',
} satisfies Record<string, AiErrorCode>;

type FailureMode = keyof typeof FAILURE_CODES;

/** `pending` answers only by being cancelled. */
export const FAKE_AI_MODES = [
  'answer',
  'pending',
  ...(Object.keys(FAILURE_CODES) as FailureMode[]),
] as const;
type FakeAiMode = (typeof FAKE_AI_MODES)[number];

const COMPOSERS: { [Call in AiCall]: (input: AiInputs[Call]) => AiResults[Call] } = {
  parseMeal: composeMealDraft,
  analysePhoto: composePhotoDraft,
  getGutGuidance: composeGutGuidance,
  generateInsights: composeInsights,
  sendChatMessage: composeAnswer,
  testConnection: () => ({ isReady: true }),
};

/** Never resolves if delayMs is null. */
function waitUnlessAborted(delayMs: number | null, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) return reject(new AiError('cancelled'));
    signal.addEventListener('abort', () => reject(new AiError('cancelled')));
    if (delayMs === 0) resolve();
    else if (delayMs !== null) setTimeout(resolve, delayMs);
  });
}

export interface FakeAiClient extends AiClient {
  mode: Store<FakeAiMode>;
  /** While true, calls go to the `realClient` option. */
  isRealClientUsed: Store<boolean>;
  /** Every call so far, oldest first. */
  calls: { request: AiRequest; options: AiCallOptions }[];
}

/** Derives each answer from its request, so that a wrong request gives a wrong answer. */
export function createFakeAiClient({
  delayMs = 0,
  realClient,
}: { delayMs?: number; realClient?: AiClient } = {}): FakeAiClient {
  const mode = createStore<FakeAiMode>('answer');
  const isRealClientUsed = createStore(false);
  const calls: FakeAiClient['calls'] = [];

  const handleRequest: HandleAiRequest = async (request, options) => {
    if (realClient && isRealClientUsed.getValue()) {
      return realClient[request.call](request.input, options);
    }
    calls.push({ request: request as AiRequest, options });
    const currentMode = mode.getValue();
    await waitUnlessAborted(currentMode === 'pending' ? null : delayMs, options.signal);
    if (currentMode === 'answer' || currentMode === 'pending') {
      return COMPOSERS[request.call](request.input);
    }
    throw new AiError(FAILURE_CODES[currentMode], currentMode === 'refusal' ? FAKE_REFUSAL : null);
  };
  return { ...createAiClient(handleRequest), mode, isRealClientUsed, calls };
}
