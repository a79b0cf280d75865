import { findFirstRecordDate } from '../../db/queries/firstRecordDate';
import type { FullLog } from '../../domain/ai/buildChatRequest';
import { RECENT_DAY_COUNT, type RecentLog } from '../../domain/ai/logSummary';
import { computeMonthlyMeans, listRecordedDates } from '../../domain/ai/metricTables';
import {
  addDays,
  getRangeEndingOn,
  type DateRange,
  type LocalDate,
} from '../../domain/dates/localDate';
import { getMonthRange } from '../../domain/dates/months';
import type { DailyValues } from '../../domain/metrics/dailyValues';
import { listCandidatePatterns } from '../../domain/patterns/candidatePatterns';
import { loadDailyValues } from '../loadDailyValues';
import { loadPatterns } from '../loadPatterns';
import type { Services } from '../services';

type LogServices = Pick<Services, 'database' | 'settingsStore'>;

/** One read then holds the database and the JavaScript thread no longer than a 90-day chart does. */
const MONTHS_PER_TRANSACTION = 3;

/** Splits the dates from firstDate to lastDate at month ends, so that no month is in two ranges. */
function splitAtMonthEnds(firstDate: LocalDate, lastDate: LocalDate): DateRange[] {
  const ranges: DateRange[] = [];
  let startDate = firstDate;
  while (startDate <= lastDate) {
    const { endDate } = getMonthRange(startDate, MONTHS_PER_TRANSACTION - 1);
    ranges.push({ startDate, endDate: endDate < lastDate ? endDate : lastDate });
    startDate = addDays(endDate, 1);
  }
  return ranges;
}

export function loadRecentValues(services: LogServices, today: LocalDate): Promise<DailyValues> {
  return loadDailyValues(services, getRangeEndingOn(today, RECENT_DAY_COUNT));
}

/**
 * Summarizes the whole history for Ask. It queues one short transaction at a time, which bounds
 * memory and lets the other screens read and write in between.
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
  for (const range of splitAtMonthEnds(firstDate, addDays(today, -RECENT_DAY_COUNT))) {
    const values = await loadDailyValues(services, range);
    const recordedDates = listRecordedDates(values);
    log.monthlyValues.push(computeMonthlyMeans(values));
    log.olderDateBounds.push(...recordedDates.slice(0, 1), ...recordedDates.slice(-1));
  }
  return log;
}
