import type { LocalDate } from '../dates/localDate';
import {
  getLocalDate,
  getMinuteOfDay,
  resolveWallClockTime,
  type GetOffsetMinutes,
  type ZonedTime,
} from '../dates/zonedTime';
import type { EntryDraft } from '../entries/entry';
import { entryDetailsSchema } from '../entries/entryDetails';
import type { Suggestion } from './suggestions';

/** Returns the entry that logs a suggestion on `date`. An activity logged now has just ended. */
export function createRepeatDraft(
  { template, catchUpMinute }: Suggestion,
  date: LocalDate,
  now: ZonedTime,
  getOffsetMinutes: GetOffsetMinutes,
): EntryDraft {
  // Parsing drops the template's id, times, source and note.
  const details = entryDetailsSchema.parse(template);
  if (details.type === 'meal') Object.assign(details, { photoFileName: null, guidance: null });
  if (details.type === 'activity') details.steps = null;

  if (catchUpMinute !== null) {
    return { details, start: resolveWallClockTime(date, catchUpMinute, getOffsetMinutes) };
  }
  if (details.type !== 'activity') return { details, start: now };
  const startMinute = Math.max(0, getMinuteOfDay(now) - details.minutes);
  return { details, start: resolveWallClockTime(getLocalDate(now), startMinute, getOffsetMinutes) };
}
