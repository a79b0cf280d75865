import { addDays, listDates, type LocalDate } from '../dates/localDate';
import {
  getLocalDate,
  resolveWallClockTime,
  type GetOffsetMinutes,
  type Instant,
  type ZonedTime,
} from '../dates/zonedTime';
import type { VitalSample } from '../vitals/vitalSample';
import { getLastTime, resolveHubTime, type HubRecord } from './hubRecord';
import { getRangeWindow } from './syncState';

export interface StepDay {
  localDate: LocalDate;
  /** The offset at which the day was lived; null uses the device's zone. */
  offsetMinutes: number | null;
}

export function getStepsId(localDate: LocalDate): string {
  return `steps:${localDate}`;
}

/** Returns each date that a record touches, with the offset of its first record. */
export function listStepDays(
  records: readonly HubRecord[],
  getOffsetMinutes: GetOffsetMinutes,
): StepDay[] {
  const daysByDate = new Map<LocalDate, StepDay>();
  for (const record of records) {
    const startDate = getLocalDate(resolveHubTime(record.start, getOffsetMinutes));
    const endDate = getLocalDate(getLastTime(record, getOffsetMinutes));
    for (const localDate of endDate > startDate ? listDates({ startDate, endDate }) : [startDate]) {
      if (daysByDate.has(localDate)) continue;
      daysByDate.set(localDate, { localDate, offsetMinutes: record.start.offsetMinutes });
    }
  }
  return [...daysByDate.values()];
}

/** The device's zone applies if it had the day's offset, so that a DST day has 23 or 25 hours. */
function selectZone(
  { localDate, offsetMinutes }: StepDay,
  getDeviceOffsetMinutes: GetOffsetMinutes,
): GetOffsetMinutes {
  const range = { startDate: localDate, endDate: localDate };
  const { startAt, endAt } = getRangeWindow(range, getDeviceOffsetMinutes);
  const deviceOffsets = [startAt, endAt].map((bound) => getDeviceOffsetMinutes(Date.parse(bound)));
  return offsetMinutes === null || deviceOffsets.includes(offsetMinutes)
    ? getDeviceOffsetMinutes
    : () => offsetMinutes;
}

/**
 * Returns the day's start and end, which may lie in the future. A day ends where nextDay starts,
 * so that a change of zone neither drops steps nor counts them on both days.
 */
export function resolveStepDay(
  day: StepDay,
  nextDay: StepDay | undefined,
  today: LocalDate,
  getDeviceOffsetMinutes: GetOffsetMinutes,
): { midnight: ZonedTime; endAt: Instant } {
  const zone = selectZone(day, getDeviceOffsetMinutes);
  const midnight = resolveWallClockTime(day.localDate, 0, zone);
  const getEndAt = (endZone: GetOffsetMinutes): Instant =>
    resolveWallClockTime(addDays(day.localDate, 1), 0, endZone).instant;
  if (nextDay) return { midnight, endAt: getEndAt(selectZone(nextDay, getDeviceOffsetMinutes)) };

  // After travel to the west, today continues past its original end.
  const [ownEndAt, deviceEndAt] = [getEndAt(zone), getEndAt(getDeviceOffsetMinutes)];
  const isExtended = day.localDate === today && deviceEndAt > ownEndAt;
  return { midnight, endAt: isExtended ? deviceEndAt : ownEndAt };
}

/**
 * A stored total that predates this phone's first sync came from a backup. It is never lowered,
 * because this phone's hub may hold only part of that day.
 */
export function shouldStoreTotal(
  total: VitalSample,
  storedTotal: VitalSample | undefined,
  firstSyncAt: Instant,
): boolean {
  if (!storedTotal) return true;
  const isRestored = storedTotal.updatedAt < firstSyncAt;
  return isRestored ? total.value > storedTotal.value : total.value !== storedTotal.value;
}
