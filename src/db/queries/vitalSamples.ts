import { and, asc, between, eq, inArray } from 'drizzle-orm';
import type { DateRange } from '../../domain/dates/localDate';
import { VITAL_METRICS, type VitalMetric, type VitalSample } from '../../domain/vitals/vitalSample';
import type { Transaction } from '../database';
import { isInList } from '../isInList';
import { vitalSamples } from '../schema/vitals';
import { upsertRows } from '../upsertRows';

/** Returns the samples whose `localDate` is in range, in chronological order. */
export function listVitalSamples(
  transaction: Transaction,
  range: DateRange,
  metrics: readonly VitalMetric[] = VITAL_METRICS,
): Promise<VitalSample[]> {
  return transaction
    .select()
    .from(vitalSamples)
    .where(
      and(
        inArray(vitalSamples.metric, metrics),
        between(vitalSamples.localDate, range.startDate, range.endDate),
      ),
    )
    .orderBy(asc(vitalSamples.at));
}

export async function findVitalSample(
  transaction: Transaction,
  id: string,
): Promise<VitalSample | null> {
  const [sample] = await transaction.select().from(vitalSamples).where(eq(vitalSamples.id, id));
  return sample ?? null;
}

export function upsertVitalSamples(
  transaction: Transaction,
  samples: readonly VitalSample[],
): Promise<void> {
  return upsertRows(transaction, vitalSamples, samples);
}

export async function deleteVitalSamples(
  transaction: Transaction,
  ids: readonly string[],
): Promise<void> {
  await transaction.delete(vitalSamples).where(isInList(vitalSamples.id, ids));
}
