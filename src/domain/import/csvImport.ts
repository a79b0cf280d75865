import type { GetOffsetMinutes, ZonedTime } from '../dates/zonedTime';
import type { Entry, EntryOf } from '../entries/entry';
import type { VitalSample } from '../vitals/vitalSample';

export type CsvFormat = 'daylio' | 'drip';

export const CSV_FORMAT_NAMES: Record<CsvFormat, string> = { daylio: 'Daylio', drip: 'drip' };

/** The files carry no zone, so their wall-clock times are placed in the device's. */
export interface ImportClock {
  now: ZonedTime;
  getOffsetMinutes: GetOffsetMinutes;
}

export interface SkippedRow {
  /** 1-based, as a spreadsheet numbers it. */
  rowNumber: number;
  reason: string;
}

/** A mood entry whose score depends on the level that the user assigns to moodLabel. */
export type LabeledMood = Omit<EntryOf<'mood'>, 'mood'> & { moodLabel: string };

/** The records of another app's export. Their ids derive from the file, so they are repeatable. */
export interface CsvImport {
  format: CsvFormat;
  entries: Entry[];
  labeledMoods: LabeledMood[];
  vitalSamples: VitalSample[];
  skippedRows: SkippedRow[];
}

export function countImportRecords({ entries, labeledMoods, vitalSamples }: CsvImport): number {
  return entries.length + labeledMoods.length + vitalSamples.length;
}

/** A computation that yields its progress, 0 to 1, wherever its caller may pause or abandon it. */
export type ParseSteps<Result> = Generator<number, Result>;

export function runAllSteps<Result>(steps: ParseSteps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
