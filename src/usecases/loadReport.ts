import { addDays } from '../domain/dates/localDate';
import { getLocalDate } from '../domain/dates/zonedTime';
import { getAnalysisRange } from '../domain/patterns/pattern';
import {
  findRangeProblem,
  MAX_REPORT_DAY_COUNT,
  selectReport,
  type Report,
  type ReportOptions,
} from '../domain/report/report';
import { loadDailyLog } from './loadDailyValues';
import { loadPatterns } from './loadPatterns';
import type { Services } from './services';

/** Reads what options choose. With cycle tracking off it reads no cycle data, whatever they say. */
export async function loadReport(
  services: Pick<Services, 'database' | 'settingsStore' | 'clock'>,
  options: ReportOptions,
): Promise<Report> {
  const { range, hasPatterns } = options;
  if (findRangeProblem(range)) {
    throw new RangeError(`options.range must span 1 to ${MAX_REPORT_DAY_COUNT} days`);
  }
  const isCycleIncluded = services.settingsStore.getValue().cycleEnabled;
  const dailyLog = await services.database.runTransaction((transaction) =>
    loadDailyLog(transaction, range, { isCycleIncluded }),
  );

  // These are the patterns that Insights shows today, or showed on the day after a past range.
  const today = getLocalDate(services.clock.getNow());
  const analysisDate = range.endDate < today ? addDays(range.endDate, 1) : today;
  const patterns = hasPatterns ? (await loadPatterns(services, analysisDate)).patterns : [];
  const patternRange = hasPatterns ? getAnalysisRange(analysisDate) : null;
  return selectReport({ ...dailyLog, patterns, patternRange }, options, today);
}
