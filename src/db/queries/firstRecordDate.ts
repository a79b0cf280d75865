import { sql } from 'drizzle-orm';
import type { LocalDate } from '../../domain/dates/localDate';
import { VITAL_METRICS } from '../../domain/vitals/vitalSample';
import type { Transaction } from '../database';
import { entries } from '../schema/entries';
import { vitalSamples } from '../schema/vitals';

/** Returns the earliest date of any entry or vital sample, with one index seek per metric. */
export async function findFirstRecordDate(transaction: Transaction): Promise<LocalDate | null> {
  const [row] = await transaction.values<[LocalDate | null]>(sql`
    select min(first_date) from (
      select min(${entries.localDate}) as first_date from ${entries}
      union all
      select (
        select min(${vitalSamples.localDate}) from ${vitalSamples}
        where ${vitalSamples.metric} = metrics.value
      ) from json_each(${JSON.stringify(VITAL_METRICS)}) as metrics
    )`);
  return row?.[0] ?? null;
}
