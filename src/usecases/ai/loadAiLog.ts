import { findFirstRecordDate } from '../../db/queries/firstRecordDate';
import type { FullLog } from '../../domain/ai/buildChatRequest';
import { RECENT_DAY_COUNT, type RecentLog } from '../../domain/ai/logSummary';
import { computeMonthlyMeans, listRecordedDates } from '../../domain/ai/metricRows';
import {
  addDays,
  getRangeEndingOn,
  type DateRange,
  type LocalDate,
} from '../../domain/dates/localDate';
import type { DailyValues } from '../../domain/metrics/dailyValues';
import { listCandidatePatterns } from '../../domain/patterns/candidatePatterns';
import { loadDailyValues } from '../loadDailyValues';
import { loadPatterns } from '../loadPatterns';
import type { Services } from '../services';

type LogServices = Pick<Services, 'database' | 'settingsStore'>;

/** Returns the dates from firstDate to lastDate as one range per calendar year. */
function splitIntoYears(firstDate: LocalDate, lastDate: LocalDate): DateRange[] {
  const ranges: DateRange[] = [];
  for (let startDate = firstDate; startDate <= lastDate;) {
    const yearEnd = `${startDate.slice(0, 4)}-12-31`;
    ranges.push({ startDate, endDate: yearEnd < lastDate ? yearEnd : lastDate });
    startDate = addDays(yearEnd, 1);
  }
  return ranges;
}

export function loadRecentValues(services: LogServices, today: LocalDate): Promise<DailyValues> {
  return loadDailyValues(services, getRangeEndingOn(today, RECENT_DAY_COUNT));
}

/**
 * Summarizes the whole history for Ask. Each year is its own transaction, which bounds memory and
 * lets the other screens read and write in between.
 */
export async function loadFullLog(
  services: LogServices,
  scope: Pick<RecentLog, 'today' | 'units' | 'isCycleIncluded'>,
): Promise<FullLog> {
  const { today } = scope;
  const { dailyValues, patterns } = await loadPatterns(services, today);
  const log: FullLog = {
    ...scope,
    recentValues: await loadRecentValues(services, today),
    candidatePatterns: listCandidatePatterns(dailyValues, patterns),
    monthlyValues: [],
    olderDateBounds: [],
  };
  const firstDate = (await services.database.runTransaction(findFirstRecordDate)) ?? today;
  for (const range of splitIntoYears(firstDate, addDays(today, -RECENT_DAY_COUNT))) {
    const yearValues = await loadDailyValues(services, range);
    const recordedDates = listRecordedDates(yearValues);
    log.monthlyValues.push(computeMonthlyMeans(yearValues));
    log.olderDateBounds.push(...recordedDates.slice(0, 1), ...recordedDates.slice(-1));
  }
  return log;
}
