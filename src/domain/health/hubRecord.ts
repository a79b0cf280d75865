import type { GetOffsetMinutes, Instant, ZonedTime } from '../dates/zonedTime';
import type { SleepStageInterval } from '../entries/entryDetails';
import type { VitalMetric } from '../vitals/vitalSample';

/** `offsetMinutes` is null if the source app recorded no offset. */
export interface HubTime {
  instant: Instant;
  offsetMinutes: number | null;
}

/** A `value` is in the unit that Tessera stores. */
export type HubRecordDetails =
  | { type: 'sleep'; stages: SleepStageInterval[] }
  | { type: 'exercise'; kind: string; pausedMinutes: number }
  | { type: 'period' }
  | { type: 'weight'; value: number }
  | { type: VitalMetric; value: number };

/** One Health Connect record. An instantaneous record has `end` equal to `start`. */
export type HubRecord = HubRecordDetails & {
  id: string;
  /** Package name of the app that wrote the record. */
  dataOrigin: string;
  start: HubTime;
  end: HubTime;
};

/** `startAt` is inclusive and `endAt` is exclusive. */
export interface TimeWindow {
  startAt: Instant;
  endAt: Instant;
}

/** Uses the record's own offset, or the device's offset at that instant if it has none. */
export function resolveHubTime(time: HubTime, getOffsetMinutes: GetOffsetMinutes): ZonedTime {
  return {
    instant: time.instant,
    offsetMinutes: time.offsetMinutes ?? getOffsetMinutes(Date.parse(time.instant)),
  };
}

/** Returns the last millisecond of an interval record: one that ends at midnight excludes that day. */
export function getLastTime(record: HubRecord, getOffsetMinutes: GetOffsetMinutes): ZonedTime {
  const instant = new Date(Date.parse(record.end.instant) - 1).toISOString();
  return resolveHubTime({ ...record.end, instant }, getOffsetMinutes);
}
