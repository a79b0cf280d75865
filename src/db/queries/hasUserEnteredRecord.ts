import { and, eq, ne, sql } from 'drizzle-orm';
import type { LocalDate } from '../../domain/dates/localDate';
import type { Transaction } from '../database';
import { entries } from '../schema/entries';
import { vitalSamples } from '../schema/vitals';

/** True if localDate has an entry or a vital sample that did not come from Health Connect. */
export async function hasUserEnteredRecord(
  transaction: Transaction,
  localDate: LocalDate,
): Promise<boolean> {
  const entryRows = await transaction
    .select({ id: entries.id })
    .from(entries)
    .where(and(eq(entries.localDate, localDate), ne(entries.source, 'import')))
    .limit(1);
  if (entryRows.length > 0) return true;
  const sampleRows = await transaction
    .select({ id: vitalSamples.id })
    .from(vitalSamples)
    // The literal matches the partial index's condition; a bound parameter may not.
    .where(and(eq(vitalSamples.localDate, localDate), sql`${vitalSamples.source} <> 'import'`))
    .limit(1);
  return sampleRows.length > 0;
}
