import { and, between } from 'drizzle-orm';
import type { DateRange } from '../../domain/dates/localDate';
import type { VitalSample } from '../../domain/vitals/vitalSample';
import type { Transaction } from '../database';
import { vitalSamples } from '../schema/vitals';
import { IS_TYPED_VITAL_SAMPLE } from './dailyValues';

export function listUserEnteredSamples(
  transaction: Transaction,
  { startDate, endDate }: DateRange,
): Promise<VitalSample[]> {
  return transaction
    .select()
    .from(vitalSamples)
    .where(and(IS_TYPED_VITAL_SAMPLE, between(vitalSamples.localDate, startDate, endDate)));
}
