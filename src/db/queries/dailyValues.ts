import { and, between, eq, inArray, lt, ne, or, sql } from 'drizzle-orm';
import { addDays, type DateRange, type LocalDate } from '../../domain/dates/localDate';
import type { Entry } from '../../domain/entries/entry';
import { SUBSTANCE_KINDS, type SubstanceKind } from '../../domain/entries/substances';
import type { DailyVital } from '../../domain/metrics/buildDailyValues';
import { getMetric, getSubstanceMetricId, type MetricId } from '../../domain/metrics/metric';
import { VITAL_METRICS } from '../../domain/vitals/vitalSample';
import type { Transaction } from '../database';
import { entries, substances } from '../schema/entries';
import { vitalSamples } from '../schema/vitals';
import { selectEntries } from './entries';

/** A literal, because SQLite matches a partial index only against the same expression. */
export const IS_TYPED_VITAL_SAMPLE = sql`${vitalSamples.source} <> 'import'`;

const SUMMED_VITALS = VITAL_METRICS.filter((metric) => getMetric(metric).aggregation === 'sum');

/**
 * Returns the visible entries of range, and the sleep and activity of the adjacent days: a night's
 * fragments, or two copies of a workout, can lie on both sides of midnight.
 */
export function listEntriesToAggregate(
  transaction: Transaction,
  { startDate, endDate }: DateRange,
  { isCycleIncluded }: { isCycleIncluded: boolean },
): Promise<Entry[]> {
  return selectEntries(transaction, {
    where: and(
      between(entries.localDate, addDays(startDate, -1), addDays(endDate, 1)),
      or(
        between(entries.localDate, startDate, endDate),
        inArray(entries.type, ['sleep', 'activity']),
      ),
      eq(entries.isHidden, false),
      isCycleIncluded ? undefined : ne(entries.type, 'cycle'),
    ),
  });
}

/** Returns each vital's daily sum or mean, as its metric declares. */
export function listDailyVitals(transaction: Transaction, range: DateRange): Promise<DailyVital[]> {
  const { metric, localDate, value } = vitalSamples;
  return transaction
    .select({
      metric,
      localDate,
      value: sql<number>`iif(${inArray(metric, SUMMED_VITALS)}, sum(${value}), avg(${value}))`,
    })
    .from(vitalSamples)
    .where(and(inArray(metric, VITAL_METRICS), between(localDate, range.startDate, range.endDate)))
    .groupBy(metric, localDate);
}

export async function listTypedVitalDates(
  transaction: Transaction,
  range: DateRange,
): Promise<LocalDate[]> {
  const rows = await transaction
    .selectDistinct({ localDate: vitalSamples.localDate })
    .from(vitalSamples)
    .where(
      and(IS_TYPED_VITAL_SAMPLE, between(vitalSamples.localDate, range.startDate, range.endDate)),
    );
  return rows.map((row) => row.localDate);
}

async function hasActivityBefore(transaction: Transaction, date: LocalDate): Promise<boolean> {
  const rows = await transaction
    .select({ id: entries.id })
    .from(entries)
    .where(
      and(eq(entries.type, 'activity'), lt(entries.localDate, date), eq(entries.isHidden, false)),
    )
    .limit(1);
  return rows.length > 0;
}

/**
 * The recursion steps through the index from one distinct name to the next, and `exists` stops at
 * a name's first dose before date, so the cost follows the number of names and not of doses.
 * `cross join` keeps SQLite from starting at `entries`, which would read every earlier entry.
 */
function listSubstancesBefore(
  transaction: Transaction,
  date: LocalDate,
): Promise<[kind: SubstanceKind, name: string][]> {
  const { kind, name, entryId } = substances;
  return transaction.values(sql`
    with recursive substance_names(kind, name) as (
      select value, (select min(${name}) from ${substances} where ${kind} = value)
      from json_each(${JSON.stringify(SUBSTANCE_KINDS)})
      union all
      select kind, (
        select min(${name}) from ${substances}
        where ${kind} = substance_names.kind and ${name} > substance_names.name)
      from substance_names where name is not null)
    select kind, name from substance_names where exists (
      select 1 from ${substances} cross join ${entries} on ${entries.id} = ${entryId}
      where ${kind} = substance_names.kind and ${name} = substance_names.name
        and ${entries.localDate} < ${date} and not ${entries.isHidden})`);
}

/** Returns the substance and activity totals that have a record before date. */
export async function listMetricsLoggedBefore(
  transaction: Transaction,
  date: LocalDate,
): Promise<MetricId[]> {
  const rows = await listSubstancesBefore(transaction, date);
  const ids = rows.map(([kind, name]) => getSubstanceMetricId({ kind, name }));
  return (await hasActivityBefore(transaction, date)) ? [...ids, 'activityMinutes'] : ids;
}
