import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { describeAiError, type AiFailure } from '../../domain/ai/aiError';
import { runAiJob, type RunAiAction } from '../../usecases/ai/runAiJob';

export interface AiAction {
  /**
   * Call it only from a press handler. It resolves with null after a failure or a cancellation,
   * and while another run is pending; it never rejects.
   */
  run: <Result>(runAction: RunAiAction<Result>) => Promise<Result | null>;
  cancel: () => void;
  isRunning: boolean;
  /** The failure of the last run. A cancellation is not a failure. */
  failure: AiFailure | null;
}

/** Runs one cancellable AI action at a time. Unmounting cancels it. */
export function useAiAction(): AiAction {
  const services = useServices();
  const controllerRef = useRef<AbortController | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<AiFailure | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const run: AiAction['run'] = async (runAction) => {
    if (controllerRef.current) return null;
    controllerRef.current = new AbortController();
    setIsRunning(true);
    setFailure(null);
    try {
      return await runAiJob(services, runAction, controllerRef.current.signal);
    } catch (error) {
      const newFailure = describeAiError(error);
      if (newFailure.code !== 'cancelled') setFailure(newFailure);
      return null;
    } finally {
      controllerRef.current = null;
      setIsRunning(false);
    }
  };

  return {
    run,
    cancel: () => controllerRef.current?.abort(),
    isRunning,
    failure,
  };
}
