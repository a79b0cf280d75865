import { and, between, sql } from 'drizzle-orm';
import type { DateRange } from '../../domain/dates/localDate';
import type { VitalSample } from '../../domain/vitals/vitalSample';
import type { Transaction } from '../database';
import { vitalSamples } from '../schema/vitals';

export function listUserEnteredSamples(
  transaction: Transaction,
  { startDate, endDate }: DateRange,
): Promise<VitalSample[]> {
  // The partial index applies only if the condition is a literal.
  const isUserEntered = sql`${vitalSamples.source} <> 'import'`;
  return transaction
    .select()
    .from(vitalSamples)
    .where(and(isUserEntered, between(vitalSamples.localDate, startDate, endDate)));
}
