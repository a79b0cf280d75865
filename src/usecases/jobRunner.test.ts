import { createJobRunner, JobSuspendedError } from './jobRunner';

function waitForAbort(signal: AbortSignal) {
  return new Promise((resolve) => signal.addEventListener('abort', resolve));
}

test('a suspending task starts only after the aborted job has ended', async () => {
  const { runJob, runWithJobsSuspended } = createJobRunner();
  const events: string[] = [];
  void runJob('sync', (signal) => waitForAbort(signal).then(() => events.push('job ended')));

  await runWithJobsSuspended(['sync'], async () => events.push('task started'));

  expect(events).toEqual(['job ended', 'task started']);
});

test('a job of a suspended kind is rejected', async () => {
  const { runJob, runWithJobsSuspended } = createJobRunner();

  const result = runWithJobsSuspended(['sync'], () => runJob('sync', async () => 'done'));

  await expect(result).rejects.toThrow(JobSuspendedError);
});

test('jobs run again after the suspending task fails', async () => {
  const { runJob, runWithJobsSuspended } = createJobRunner();
  await runWithJobsSuspended(['ai'], () => Promise.reject(new Error('failure'))).catch(() => null);

  expect(await runJob('ai', async () => 'done')).toBe('done');
});

test("the caller's signal aborts the job", async () => {
  const controller = new AbortController();
  const job = createJobRunner().runJob('ai', waitForAbort, controller.signal);

  controller.abort();

  await expect(job).resolves.toMatchObject({ type: 'abort' });
});
