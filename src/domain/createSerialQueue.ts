export type EnqueueTask = <Result>(runTask: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order, even after one rejects. */
export function createSerialQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (runTask) => {
    const result = lastTask.then(runTask);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
