import type { LocalDate } from '../dates/localDate';
import type { EntryOf } from '../entries/entry';
import { listSleepPeriods, type SleepPeriod } from './sleepPeriods';
import { sumStageMinutes, type StageMinutes } from './sleepStages';

/** The sleep that ended on one date. Naps count toward every total. */
export interface DailySleep {
  /** Nights and naps in chronological order. */
  periods: SleepPeriod[];
  sleepMinutes: number;
  /** `sleepMinutes` without the awake stages; null without stages. */
  asleepMinutes: number | null;
  stageMinutes: StageMinutes | null;
  /** The mean of the user's ratings of the night. */
  quality: number | null;
}

function summarizeSleep(periods: SleepPeriod[]): DailySleep {
  // A nap's stages or rating must not stand in for those of an unmeasured night.
  const nights = periods.filter((period) => !period.isNap);
  const mainPeriods = nights.length > 0 ? nights : periods;
  const ratings = mainPeriods
    .flatMap((period) => period.sessions)
    .flatMap((session) => session.quality ?? []);
  const stageMinutes = mainPeriods.some((period) => period.stages.length > 0)
    ? sumStageMinutes(periods.flatMap((period) => period.stages))
    : null;
  const sleepMinutes = periods.reduce((total, period) => total + period.sleepMinutes, 0);
  return {
    periods,
    sleepMinutes,
    asleepMinutes: stageMinutes && sleepMinutes - stageMinutes.awake,
    stageMinutes,
    quality: ratings.length > 0 ? ratings.reduce((a, b) => a + b) / ratings.length : null,
  };
}

/**
 * Groups sessions by the date on which their night or nap ends. The result for a date is complete
 * only if `sessions` also holds those of the day before and the day after.
 */
export function buildDailySleep(sessions: readonly EntryOf<'sleep'>[]): Map<LocalDate, DailySleep> {
  const periodsByDate = new Map<LocalDate, SleepPeriod[]>();
  for (const period of listSleepPeriods(sessions)) {
    periodsByDate.set(period.localDate, [...(periodsByDate.get(period.localDate) ?? []), period]);
  }
  return new Map([...periodsByDate].map(([date, periods]) => [date, summarizeSleep(periods)]));
}
