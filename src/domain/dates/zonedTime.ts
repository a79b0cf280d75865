import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { z } from 'zod';
import type { LocalDate } from './localDate';

/** A UTC time in the form of `Date.toISOString()`. String order equals time order. */
export type Instant = string;

/** An instant with the UTC offset (minutes east of UTC) in force where it was recorded. */
export interface ZonedTime {
  instant: Instant;
  offsetMinutes: number;
}

/** Returns a zone's UTC offset, in minutes east of UTC, at epochMs. */
export type GetOffsetMinutes = (epochMs: number) => number;

const MAX_OFFSET_MINUTES = 18 * 60;

export const instantSchema = z.iso.datetime({ precision: 3 });
export const offsetMinutesSchema = z.int().min(-MAX_OFFSET_MINUTES).max(MAX_OFFSET_MINUTES);

export function createZonedTime(epochMs: number, getOffsetMinutes: GetOffsetMinutes): ZonedTime {
  return { instant: new Date(epochMs).toISOString(), offsetMinutes: getOffsetMinutes(epochMs) };
}

function getWallClockMs({ instant, offsetMinutes }: ZonedTime): number {
  return Date.parse(instant) + offsetMinutes * millisecondsInMinute;
}

export function getLocalDate(time: ZonedTime): LocalDate {
  return new Date(getWallClockMs(time)).toISOString().slice(0, 10);
}

/** Returns the wall-clock time as minutes after midnight, 0 to 1439. */
export function getMinuteOfDay(time: ZonedTime): number {
  const minuteCount = Math.floor(getWallClockMs(time) / millisecondsInMinute);
  return ((minuteCount % minutesInDay) + minutesInDay) % minutesInDay;
}

/** Formats minuteOfDay as `HH:mm`, independent of the locale. */
export function formatIsoTime(minuteOfDay: number): string {
  return new Date(minuteOfDay * millisecondsInMinute).toISOString().slice(11, 16);
}

/**
 * Returns the moment at which a zone's clocks show minuteOfDay on localDate. A repeated time
 * resolves to its first occurrence, and a skipped time moves forward by the length of the gap.
 */
export function resolveWallClockTime(
  localDate: LocalDate,
  minuteOfDay: number,
  getOffsetMinutes: GetOffsetMinutes,
): ZonedTime {
  const wallClockMs = Date.parse(localDate) + minuteOfDay * millisecondsInMinute;
  const applyOffsetAt = (epochMs: number): ZonedTime =>
    createZonedTime(
      wallClockMs - getOffsetMinutes(epochMs) * millisecondsInMinute,
      getOffsetMinutes,
    );
  const withEarlierOffset = applyOffsetAt(wallClockMs - millisecondsInDay);
  if (getWallClockMs(withEarlierOffset) === wallClockMs) return withEarlierOffset;
  const withLaterOffset = applyOffsetAt(wallClockMs + millisecondsInDay);
  return getWallClockMs(withLaterOffset) === wallClockMs ? withLaterOffset : withEarlierOffset;
}

export function addMinutes(instant: Instant, minuteCount: number): Instant {
  return new Date(Date.parse(instant) + minuteCount * millisecondsInMinute).toISOString();
}

/** Returns the elapsed time from startAt to endAt, unrounded. */
export function getElapsedMinutes(startAt: Instant, endAt: Instant): number {
  return (Date.parse(endAt) - Date.parse(startAt)) / millisecondsInMinute;
}

const FUTURE_TOLERANCE_MINUTES = 5;

export function isInFuture(instant: Instant, now: Instant): boolean {
  return getElapsedMinutes(now, instant) > FUTURE_TOLERANCE_MINUTES;
}
