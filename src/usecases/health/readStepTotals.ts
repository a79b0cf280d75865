import { replaceSkippedRecords, type SkippedRecord } from '../../db/queries/syncStates';
import { listVitalSamples, upsertVitalSamples } from '../../db/queries/vitalSamples';
import { addDays, type DateRange } from '../../domain/dates/localDate';
import { getLocalDate } from '../../domain/dates/zonedTime';
import { selectMainOrigin } from '../../domain/health/sourceApps';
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
  nextDay: StepDay | undefined,
): Promise<VitalSample | SkippedRecord['reason'] | null> {
  const now = clock.getNow();
  const today = getLocalDate(now);
  const { midnight, endAt } = resolveStepDay(day, nextDay, today, clock.getOffsetMinutes);
  if (midnight.instant > now.instant) return null;
  const window = { startAt: midnight.instant, endAt };
  try {
    const { count, dataOrigins } = await callHub(signal, () => healthHub.aggregateSteps(window));
    if (count === 0) return null;
    if (!isPlausibleVitalValue('steps', count)) return 'implausible';
    const id = getStepsId(day.localDate);
    const dataOrigin = selectMainOrigin(dataOrigins);
    const origin = { source: 'import', externalId: id, dataOrigin } as const;
    const draft = { ...origin, metric: 'steps', value: count, time: midnight } as const;
    return createVitalSample(draft, id, now.instant);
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
  const dates = [...new Set(days.map(({ localDate }) => localDate))].sort();
  const [startDate, lastDate] = [dates[0], dates.at(-1)];
  if (!startDate || !lastDate) return async () => undefined;
  const storedSamples = await listStoredSteps(context, {
    startDate,
    endDate: addDays(lastDate, 1),
  });
  const storedSamplesById = new Map(storedSamples.map((sample) => [sample.id, sample]));
  const daysByDate = new Map([...days, ...storedSamples].map((day) => [day.localDate, day]));
  const firstSyncAt = (await loadSyncState(context))?.firstSyncAt ?? '';

  const changedSamples: VitalSample[] = [];
  const skippedDays: SkippedRecord[] = [];
  for (const [localDate, day] of daysByDate) {
    if (!dates.includes(localDate)) continue;
    const total = await readStepTotal(context, day, daysByDate.get(addDays(localDate, 1)));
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
