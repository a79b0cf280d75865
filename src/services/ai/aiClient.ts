import type { AiProvider } from '../../domain/ai/aiProvider';
import type { AiCall, AiInputs, AiRequest } from '../../domain/ai/aiRequest';
import type { AiResults } from '../../domain/ai/aiResults';

export const AI_TIMEOUT_MS = 30_000;

export interface AiCallOptions {
  provider: AiProvider;
  apiKey: string | null;
  signal: AbortSignal;
}

/**
 * One method per call: `parseMeal`, `analysePhoto`, `getGutGuidance`, `generateInsights`,
 * `sendChatMessage` and `testConnection`. Each rejects with `AiError` only. It does not check
 * consent, so only `runAiJob` may call it.
 */
export type AiClient = {
  [Call in AiCall]: (input: AiInputs[Call], options: AiCallOptions) => Promise<AiResults[Call]>;
};

export type HandleAiRequest = <Call extends AiCall>(
  request: AiRequest<Call>,
  options: AiCallOptions,
) => Promise<AiResults[Call]>;

/** Builds a client whose methods all delegate to handleRequest. */
export function createAiClient(handleRequest: HandleAiRequest): AiClient {
  const bindCall =
    <Call extends AiCall>(call: Call) =>
    (input: AiInputs[Call], options: AiCallOptions) =>
      handleRequest<Call>({ call, input }, options);
  return {
    parseMeal: bindCall('parseMeal'),
    analysePhoto: bindCall('analysePhoto'),
    getGutGuidance: bindCall('getGutGuidance'),
    generateInsights: bindCall('generateInsights'),
    sendChatMessage: bindCall('sendChatMessage'),
    testConnection: bindCall('testConnection'),
  };
}
