export type JobKind = 'sync' | 'ai';

/** Tracks background work, so that export, restore and deletion can stop it first. */
export interface JobRunner {
  /** Runs a job. Its signal aborts when callerSignal does, or when its kind is suspended. */
  runJob: <Result>(
    kind: JobKind,
    runTask: (signal: AbortSignal) => Promise<Result>,
    callerSignal?: AbortSignal,
  ) => Promise<Result>;
  /**
   * Aborts the running jobs of these kinds, waits for them to settle, then runs the task.
   * Until it ends, `runJob` rejects those kinds with `JobSuspendedError`.
   */
  runWithJobsSuspended: <Result>(
    kinds: readonly JobKind[],
    runTask: () => Promise<Result>,
  ) => Promise<Result>;
}

export class JobSuspendedError extends Error {
  constructor(kind: JobKind) {
    super(`jobs of kind ${kind} are suspended`);
    this.name = 'JobSuspendedError';
  }
}

interface RunningJob {
  kind: JobKind;
  controller: AbortController;
  result: Promise<unknown>;
}

export function createJobRunner(): JobRunner {
  const runningJobs = new Set<RunningJob>();
  const suspensionCounts: Record<JobKind, number> = { sync: 0, ai: 0 };

  return {
    runJob: async (kind, runTask, callerSignal) => {
      if (suspensionCounts[kind] > 0) throw new JobSuspendedError(kind);
      const controller = new AbortController();
      const abortJob = (): void => controller.abort();
      if (callerSignal?.aborted) abortJob();
      callerSignal?.addEventListener('abort', abortJob);
      const job = { kind, controller, result: runTask(controller.signal) };
      runningJobs.add(job);
      try {
        return await job.result;
      } finally {
        runningJobs.delete(job);
        callerSignal?.removeEventListener('abort', abortJob);
      }
    },
    runWithJobsSuspended: async (kinds, runTask) => {
      for (const kind of kinds) suspensionCounts[kind] += 1;
      try {
        const jobs = [...runningJobs].filter((job) => kinds.includes(job.kind));
        for (const job of jobs) job.controller.abort();
        await Promise.allSettled(jobs.map((job) => job.result));
        return await runTask();
      } finally {
        for (const kind of kinds) suspensionCounts[kind] -= 1;
      }
    },
  };
}
