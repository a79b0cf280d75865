import { useRef } from 'react';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import type { UndoWrite } from '../usecases/saveEntry';
import type { Services } from '../usecases/services';
import { describeWriteError } from './describeWriteError';
import { useInvalidateLog } from './useLogQuery';

export interface WriteOptions {
  /** Replaces the toast's default text. */
  message?: string;
  /** Receives the user's message for a failure, in place of the error toast. */
  onError?: (message: string) => void;
}

/** Resolves with true if the write succeeded, and never rejects. */
export type RunWrite<Input> = (input: Input, options?: WriteOptions) => Promise<boolean>;

/**
 * Returns a function that writes to the log and confirms it in a toast with Undo. A call made
 * while the previous one is pending is ignored.
 */
export function useUndoableWrite<Input>(
  writeData: (services: Services, input: Input) => Promise<UndoWrite>,
  describeSuccess: (input: Input) => string,
): RunWrite<Input> {
  const services = useServices();
  const showToast = useShowToast();
  const invalidateLog = useInvalidateLog();
  const isPendingRef = useRef(false);

  const runUndo = async (undoWrite: UndoWrite): Promise<void> => {
    try {
      await undoWrite();
      showToast({ message: 'Undone' });
    } catch {
      const action = { label: 'Try again', onPress: () => void runUndo(undoWrite) };
      showToast({ tone: 'error', message: "Couldn't undo that.", action });
    }
    invalidateLog();
  };

  return async (input, { message = describeSuccess(input), onError } = {}) => {
    if (isPendingRef.current) return false;
    isPendingRef.current = true;
    try {
      const undoWrite = await writeData(services, input);
      invalidateLog();
      showToast({ message, action: { label: 'Undo', onPress: () => void runUndo(undoWrite) } });
      return true;
    } catch (error) {
      if (onError) onError(describeWriteError(error));
      else showToast({ tone: 'error', message: describeWriteError(error) });
      return false;
    } finally {
      isPendingRef.current = false;
    }
  };
}
