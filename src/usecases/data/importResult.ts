/** What a committed restore or import added. */
export interface ImportResult {
  addedEntryCount: number;
  addedSampleCount: number;
  /** False if the records were committed but the settings could not be stored afterwards. */
  areSettingsApplied: boolean;
}

/** Resolves with whether `operation` succeeded, for a step that must not fail a committed task. */
export function attemptStep(operation: Promise<void>): Promise<boolean> {
  return operation.then(
    () => true,
    () => false,
  );
}
