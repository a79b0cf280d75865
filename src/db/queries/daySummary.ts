import { and, between, eq, inArray, ne, or, sql } from 'drizzle-orm';
import { addDays, listDates, type DateRange, type LocalDate } from '../../domain/dates/localDate';
import type { EntryType } from '../../domain/dimensions';
import type { Entry } from '../../domain/entries/entry';
import type { DailyVital } from '../../domain/metrics/buildDailyValues';
import { VITAL_METRICS, type VitalMetric } from '../../domain/vitals/vitalSample';
import type { Transaction } from '../database';
import { isInList } from '../isInList';
import { entries } from '../schema/entries';
import { vitalSamples } from '../schema/vitals';
import { selectEntries } from './entries';

/** The types whose tiles have a sparkline. */
const CHARTED_TYPES: EntryType[] = ['sleep', 'mood', 'activity', 'substance', 'weight'];

/**
 * Returns the visible entries of the week's last day, and those of the charted types from one day
 * before the week to one day after it: a night's fragments can lie on both sides of midnight.
 */
export function listTileEntries(
  transaction: Transaction,
  week: DateRange,
  { isCycleIncluded }: { isCycleIncluded: boolean },
): Promise<Entry[]> {
  return selectEntries(transaction, {
    where: and(
      between(entries.localDate, addDays(week.startDate, -1), addDays(week.endDate, 1)),
      // The unary plus keeps SQLite from searching by type alone, which reads every year.
      or(eq(entries.localDate, week.endDate), inArray(sql`+${entries.type}`, CHARTED_TYPES)),
      eq(entries.isHidden, false),
      isCycleIncluded ? undefined : ne(entries.type, 'cycle'),
    ),
  });
}

/** Returns the daily totals of steps and water, without reading the far more numerous readings. */
export function listVitalTotals(transaction: Transaction, range: DateRange): Promise<DailyVital[]> {
  const { metric, localDate, value } = vitalSamples;
  return transaction
    .select({ metric, localDate, value: sql<number>`sum(${value})` })
    .from(vitalSamples)
    .where(
      and(
        inArray(metric, ['steps', 'hydration']),
        between(localDate, range.startDate, range.endDate),
      ),
    )
    .groupBy(metric, localDate);
}

/** Returns the value of the last sample on `date` of each vital that has one. */
export async function findLatestVitals(
  transaction: Transaction,
  date: LocalDate,
): Promise<Partial<Record<VitalMetric, number>>> {
  const rows = await transaction.values<[VitalMetric, number | null]>(sql`
    select metrics.value, (
      select ${vitalSamples.value} from ${vitalSamples}
      where ${vitalSamples.metric} = metrics.value and ${vitalSamples.localDate} = ${date}
      order by ${vitalSamples.at} desc limit 1)
    from json_each(${JSON.stringify(VITAL_METRICS)}) as metrics`);
  return Object.fromEntries(rows.filter(([, value]) => value !== null));
}

/** Returns the dates in range that have a visible entry or a vital sample. */
export async function listLoggedDates(
  transaction: Transaction,
  range: DateRange,
  { isCycleIncluded }: { isCycleIncluded: boolean },
): Promise<LocalDate[]> {
  const typeCondition = isCycleIncluded ? sql`true` : sql`${entries.type} <> 'cycle'`;
  const rows = await transaction.values<[LocalDate]>(sql`
    select dates.value from json_each(${JSON.stringify(listDates(range))}) as dates
    where exists (
      select 1 from ${entries}
      where ${entries.localDate} = dates.value and not ${entries.isHidden} and ${typeCondition})
    or exists (
      select 1 from ${vitalSamples}
      where ${isInList(vitalSamples.metric, VITAL_METRICS)}
        and ${vitalSamples.localDate} = dates.value)`);
  return rows.map(([date]) => date);
}
