import type { LocalDate } from '../dates/localDate';
import {
  getElapsedMinutes,
  resolveWallClockTime,
  type GetOffsetMinutes,
  type ZonedTime,
} from '../dates/zonedTime';
import { parseFirstMatch } from './csvDates';
import { InvalidRowError, quoteCell } from './csvTable';

const TIME_PATTERNS_24_HOUR = ['H:mm', 'H:mm:ss'];
const TIME_PATTERNS_12_HOUR = ['h:mma', 'h:mm:ssa'];

/** Returns minutes after midnight for `21:10`, `9:10 PM` or `9:10 p.m.`. */
export function parseTimeCell(cell: string): number {
  if (cell === '') throw new InvalidRowError('It has no time.');
  const patterns = /[ap]/i.test(cell) ? TIME_PATTERNS_12_HOUR : TIME_PATTERNS_24_HOUR;
  const time = parseFirstMatch(cell.replace(/\s/g, ''), patterns);
  if (!time) throw new InvalidRowError(`${quoteCell(cell)} isn't a time like 21:10 or 9:10 pm.`);
  return time.getHours() * 60 + time.getMinutes();
}

/**
 * Returns the written date and time in the device's zone. A time that the zone skipped for DST was
 * written in another zone, so it keeps its clock time and takes the offset before the gap.
 */
export function resolveWrittenTime(
  localDate: LocalDate,
  minuteOfDay: number,
  getOffsetMinutes: GetOffsetMinutes,
): ZonedTime {
  const { instant } = resolveWallClockTime(localDate, minuteOfDay, getOffsetMinutes);
  const utcMinuteOfDay = getElapsedMinutes(`${localDate}T00:00:00.000Z`, instant);
  return { instant, offsetMinutes: minuteOfDay - utcMinuteOfDay };
}
