/** What a committed restore or import added. */
export interface ImportResult {
  addedEntryCount: number;
  addedSampleCount: number;
  /** False if the records were committed but the settings could not be stored afterwards. */
  areSettingsApplied: boolean;
}
