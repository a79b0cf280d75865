import { sql } from 'drizzle-orm';
import { listDates, type DateRange, type LocalDate } from '../../domain/dates/localDate';
import { VITAL_METRICS, type VitalMetric } from '../../domain/vitals/vitalSample';
import type { Transaction } from '../database';
import { isInList } from '../isInList';
import { entries } from '../schema/entries';
import { vitalSamples } from '../schema/vitals';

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
