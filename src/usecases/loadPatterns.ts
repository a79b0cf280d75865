import type { LocalDate } from '../domain/dates/localDate';
import type { DailyValues } from '../domain/metrics/dailyValues';
import { getAnalysisRange, type Pattern } from '../domain/patterns/pattern';
import { scanPatterns } from '../domain/patterns/scanPatterns';
import { loadDailyLog } from './loadDailyValues';
import { runInTimeSlices } from './runInTimeSlices';
import type { Services } from './services';

export interface PatternReport {
  /** The analyzed days, which end yesterday. */
  dailyValues: DailyValues;
  /** Strongest first. */
  patterns: Pattern[];
  /** Everything that the scan depends on, as text. Equal keys mean equal patterns. */
  inputKey: string;
}

interface LoadPatternsOptions {
  signal?: AbortSignal;
  /** Returned as it is if the analyzed days are unchanged, as they are after an entry for today. */
  previousReport?: PatternReport;
}

/** Finds the patterns that the app shows. It rejects as soon as signal aborts. */
export async function loadPatterns(
  { database, settingsStore }: Pick<Services, 'database' | 'settingsStore'>,
  today: LocalDate,
  { signal, previousReport }: LoadPatternsOptions = {},
): Promise<PatternReport> {
  const isCycleIncluded = settingsStore.getValue().cycleEnabled;
  const { dailyValues, entries } = await database.runTransaction((transaction) =>
    loadDailyLog(transaction, getAnalysisRange(today), { isCycleIncluded }),
  );
  const entryVersions = entries
    .filter(({ localDate }) => localDate < today)
    .map(({ startAt, updatedAt }) => startAt + updatedAt);
  const inputKey = JSON.stringify([dailyValues, entryVersions]);
  if (inputKey === previousReport?.inputKey) return previousReport;

  const patterns = await runInTimeSlices(scanPatterns({ dailyValues, entries }), signal);
  return { dailyValues, patterns, inputKey };
}
