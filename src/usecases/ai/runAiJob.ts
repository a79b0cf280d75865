import { AiError } from '../../domain/ai/aiError';
import { getAiAccess, type AiAccess } from '../../domain/ai/aiProvider';
import type { AiCall, AiRequest } from '../../domain/ai/aiRequest';
import type { AiResults } from '../../domain/ai/aiResults';
import { JobSuspendedError } from '../jobRunner';
import type { Services } from '../services';

type AiServices = Pick<
  Services,
  'aiClient' | 'bundledAiProvider' | 'secretStore' | 'settingsStore' | 'networkStatus' | 'jobRunner'
>;

export type SendAiRequest = <Call extends AiCall>(
  request: AiRequest<Call>,
) => Promise<AiResults[Call]>;

/** `sendRequest` observes signal by itself; the action needs it only for other slow steps. */
export type RunAiAction<Result> = (
  sendRequest: SendAiRequest,
  signal: AbortSignal,
) => Promise<Result>;

function readAiAccess({ settingsStore, bundledAiProvider }: AiServices): AiAccess {
  return getAiAccess(settingsStore.getValue(), bundledAiProvider.getValue());
}

/** The guard that every request passes. The key goes only to the host that it was saved for. */
async function sendGuardedRequest<Call extends AiCall>(
  services: AiServices,
  { call, input }: AiRequest<Call>,
  signal: AbortSignal,
): Promise<AiResults[Call]> {
  const savedKey = await services.secretStore.readAiKey();
  if (!services.networkStatus.getValue()) throw new AiError('offline');
  const { status, provider, host } = readAiAccess(services);
  if (status !== 'on') throw new AiError('consentMissing');
  if (signal.aborted) throw new AiError('cancelled');
  const apiKey = savedKey?.host === host ? savedKey.apiKey : null;
  const result = await services.aiClient[call](input, { provider, apiKey, signal });
  if (signal.aborted) throw new AiError('cancelled');
  return result;
}

/**
 * Runs an action that the user tapped; its `sendRequest` is the only way to the provider. Store
 * the result inside runAction, so that "Delete all data" waits for the write. The request is
 * cancelled by callerSignal, by a suspension of AI jobs, and by a change of consent, provider or
 * cycle tracking.
 */
export async function runAiJob<Result>(
  services: AiServices,
  runAction: RunAiAction<Result>,
  callerSignal?: AbortSignal,
): Promise<Result> {
  const { jobRunner, settingsStore } = services;
  const controller = new AbortController();
  const abortJob = (): void => controller.abort();
  const serializePermissions = (): string =>
    JSON.stringify([readAiAccess(services), settingsStore.getValue().cycleEnabled]);
  const initialPermissions = serializePermissions();
  const unsubscribe = settingsStore.subscribe(() => {
    if (serializePermissions() !== initialPermissions) abortJob();
  });
  if (callerSignal?.aborted) abortJob();
  callerSignal?.addEventListener('abort', abortJob);
  try {
    return await jobRunner.runJob(
      'ai',
      (signal) => runAction((request) => sendGuardedRequest(services, request, signal), signal),
      controller.signal,
    );
  } catch (error) {
    throw error instanceof JobSuspendedError ? new AiError('cancelled') : error;
  } finally {
    unsubscribe();
    callerSignal?.removeEventListener('abort', abortJob);
  }
}
