/** Lets a screen follow and cancel an export, a restore or an import. */
export interface TaskControl {
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export class TaskCancelledError extends Error {
  constructor() {
    super('the task was cancelled through its signal');
    this.name = 'TaskCancelledError';
  }
}

/** Call between pages: reports progress, yields to the UI, and throws if the user cancelled. */
export async function reportProgress(control: TaskControl, fraction: number): Promise<void> {
  control.onProgress(Math.min(1, fraction));
  // File calls resolve as microtasks, which would block rendering and touches.
  await new Promise((resolve) => setTimeout(resolve));
  if (control.signal.aborted) throw new TaskCancelledError();
}
