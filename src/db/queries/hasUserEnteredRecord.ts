import { and, eq, ne } from 'drizzle-orm';
import type { LocalDate } from '../../domain/dates/localDate';
import type { Transaction } from '../database';
import { entries } from '../schema/entries';
import { vitalSamples } from '../schema/vitals';
import { IS_TYPED_VITAL_SAMPLE } from './dailyValues';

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
    .where(and(eq(vitalSamples.localDate, localDate), IS_TYPED_VITAL_SAMPLE))
    .limit(1);
  return sampleRows.length > 0;
}
