import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { TaskCancelledError, type TaskControl } from '../../usecases/data/progress';
import type { Services } from '../../usecases/services';
import { describeDataError } from './describeDataError';

export interface TaskProgress {
  isRunning: boolean;
  fraction: number;
  cancel: () => void;
}

export interface DataTask<Input, Result> extends TaskProgress {
  /** The input of the last run. */
  input: Input | undefined;
  result: Result | undefined;
  isCompleted: boolean;
  /** Null unless the last run failed. A cancellation is no failure. */
  errorMessage: string | null;
  /** Ignored while a run is in progress. */
  start: (input: Input) => void;
  reset: () => void;
}

/** Runs a long, cancellable task with progress. Leaving the screen cancels it. */
export function useDataTask<Input, Result>(
  runTask: (services: Services, input: Input, control: TaskControl) => Promise<Result>,
  defaultErrorMessage: string,
): DataTask<Input, Result> {
  const services = useServices();
  const controllerRef = useRef<AbortController | null>(null);
  const [fraction, setFraction] = useState(0);
  const { mutate, reset, variables, data, error, isPending, isSuccess } = useMutation({
    mutationFn: ({ input, signal }: { input: Input; signal: AbortSignal }) =>
      runTask(services, input, {
        signal,
        // Whole percents bound the number of renders.
        onProgress: (value) => setFraction(Math.floor(value * 100) / 100),
      }),
    onSettled: () => {
      controllerRef.current = null;
    },
    gcTime: 0,
  });
  useEffect(() => () => controllerRef.current?.abort(), []);

  const isFailure = error && !(error instanceof TaskCancelledError);
  return {
    isRunning: isPending,
    fraction,
    input: variables?.input,
    result: data,
    isCompleted: isSuccess,
    errorMessage: isFailure ? describeDataError(error, defaultErrorMessage) : null,
    start: (input) => {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      setFraction(0);
      mutate({ input, signal: controllerRef.current.signal });
    },
    cancel: () => controllerRef.current?.abort(),
    reset,
  };
}
