import { getElapsedMinutes } from '../../src/domain/dates/zonedTime';
import type { HubRecord, TimeWindow } from '../../src/domain/health/hubRecord';
import type { StepTotal } from '../../src/services/healthHub/healthHub';

/**
 * Aggregates as Health Connect does: a record's steps are spread evenly over its interval, and
 * where records overlap only the one with the highest priority counts, here the earliest in records.
 */
export function aggregateStepRecords(records: readonly HubRecord[], window: TimeWindow): StepTotal {
  const stepRecords = records
    .flatMap((record) => (record.type === 'steps' ? record : []))
    .filter(({ start, end }) => start.instant < window.endAt && end.instant > window.startAt);
  const boundaries = stepRecords
    .flatMap(({ start, end }) => [start.instant, end.instant])
    .filter((instant) => instant > window.startAt && instant < window.endAt);
  const dataOrigins = new Set<string>();
  let count = 0;
  let startAt = window.startAt;
  for (const endAt of [...boundaries.sort(), window.endAt]) {
    const record = stepRecords.find(
      ({ start, end }) => start.instant <= startAt && end.instant > startAt,
    );
    if (record && endAt > startAt) {
      const recordMinutes = getElapsedMinutes(record.start.instant, record.end.instant);
      count += (record.value * getElapsedMinutes(startAt, endAt)) / recordMinutes;
      dataOrigins.add(record.dataOrigin);
    }
    startAt = endAt;
  }
  return { count: Math.round(count), dataOrigins: [...dataOrigins] };
}
