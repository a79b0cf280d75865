import { replaceSkippedRecords, type SkippedRecord } from '../../db/queries/syncStates';
import { listVitalSamples, upsertVitalSamples } from '../../db/queries/vitalSamples';
import type { DateRange } from '../../domain/dates/localDate';
import {
  getStepsId,
  resolveStepDay,
  shouldStoreTotal,
  type StepDay,
} from '../../domain/health/stepDays';
import {
  createVitalSample,
  isPlausibleVitalValue,
  type VitalSample,
} from '../../domain/vitals/vitalSample';
import { hasHubErrorReason } from '../../services/healthHub/healthHub';
import { callHub, loadSyncState, type SyncContext, type WritePage } from './syncContext';

export function listStoredSteps(context: SyncContext, range: DateRange): Promise<VitalSample[]> {
  return context.database.runTransaction((transaction) =>
    listVitalSamples(transaction, range, ['steps']),
  );
}

/** Returns the day's sample, the reason to skip it, or null if the hub has no steps for it. */
async function readStepTotal(
  { healthHub, clock, signal }: SyncContext,
  day: StepDay,
): Promise<VitalSample | SkippedRecord['reason'] | null> {
  const now = clock.getNow().instant;
  const { midnight, window } = resolveStepDay(day, clock.getOffsetMinutes);
  if (midnight.instant > now) return null;
  try {
    const { count, dataOrigins } = await callHub(signal, () => healthHub.aggregateSteps(window));
    if (count === 0) return null;
    if (!isPlausibleVitalValue('steps', count)) return 'implausible';
    const id = getStepsId(day.localDate);
    // Origins have no order. The phone's own counter, `android`, sorts before any wearable's app.
    const dataOrigin = [...dataOrigins].sort().at(-1) ?? null;
    const origin = { source: 'import', externalId: id, dataOrigin } as const;
    return createVitalSample({ ...origin, metric: 'steps', value: count, time: midnight }, id, now);
  } catch (error) {
    if (hasHubErrorReason(error, 'invalidRecord')) return 'unreadable';
    throw error;
  }
}

/** Reads the hub's total for each day, at the stored offset if the day has been imported before. */
export async function readStepTotals(
  context: SyncContext,
  days: readonly StepDay[],
): Promise<WritePage> {
  const offsetsByDate = new Map(days.map((day) => [day.localDate, day.offsetMinutes]));
  const dates = [...offsetsByDate.keys()].sort();
  const range = { startDate: dates[0] ?? '', endDate: dates.at(-1) ?? '' };
  const storedSamples = await listStoredSteps(context, range);
  for (const sample of storedSamples) offsetsByDate.set(sample.localDate, sample.offsetMinutes);
  const storedSamplesById = new Map(storedSamples.map((sample) => [sample.id, sample]));
  const firstSyncAt = (await loadSyncState(context))?.firstSyncAt ?? '';

  const changedSamples: VitalSample[] = [];
  const skippedDays: SkippedRecord[] = [];
  for (const localDate of dates) {
    const offsetMinutes = offsetsByDate.get(localDate) ?? null;
    const total = await readStepTotal(context, { localDate, offsetMinutes });
    if (typeof total === 'string') {
      skippedDays.push({ id: getStepsId(localDate), type: 'steps', reason: total });
    } else if (total && shouldStoreTotal(total, storedSamplesById.get(total.id), firstSyncAt)) {
      changedSamples.push(total);
    }
  }

  return async (transaction) => {
    await upsertVitalSamples(transaction, changedSamples);
    await replaceSkippedRecords(transaction, dates.map(getStepsId), skippedDays);
    if (changedSamples.length > 0) context.markLogChanged();
  };
}
