/**
 * React Native fires even a zero timer on the next frame, so a pause costs up to 16 ms. This slice
 * keeps pauses under a third of the total time, and still answers a tap within 50 ms.
 */
const TIME_SLICE_MS = 32;

/** Runs a long computation to its end, and lets the UI run at a `yield` once per time slice. */
export async function runInTimeSlices<Result>(
  steps: Iterator<void, Result>,
  signal?: AbortSignal,
): Promise<Result> {
  let sliceStartMs = performance.now();
  while (!signal?.aborted) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
  }
  throw new Error('signal aborted before the last step');
}
