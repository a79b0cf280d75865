/** Resolves with whether `operation` succeeded, for a step that must not fail a committed task. */
export function attemptStep(operation: Promise<void>): Promise<boolean> {
  return operation.then(
    () => true,
    () => false,
  );
}
