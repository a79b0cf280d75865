import { addDays, type DateRange, type LocalDate } from '../dates/localDate';
import {
  getLocalDate,
  resolveWallClockTime,
  type GetOffsetMinutes,
  type Instant,
  type ZonedTime,
} from '../dates/zonedTime';
import type { HealthType } from './healthTypes';
import type { TimeWindow } from './hubRecord';

/** The length of a first read, and the greatest age of a copy that a deletion removes. */
export const RECENT_DAY_COUNT = 30;
/** Progress is stored after each chunk, so an interrupted import repeats at most this many days. */
const CHUNK_DAY_COUNT = 92;

export interface SyncState {
  type: HealthType;
  changesToken: string;
  firstSyncAt: Instant;
  /** Every change up to this date is applied, or is covered by the unread range. */
  syncedDate: LocalDate;
  /** The dates that remain to be read. A null start means none, and a null end means today. */
  unreadStartDate: LocalDate | null;
  unreadEndDate: LocalDate | null;
}

export function createSyncState(type: HealthType, changesToken: string, now: ZonedTime): SyncState {
  const today = getLocalDate(now);
  // The hub filters by start time, and the first day's sleep starts on the evening before.
  const unreadStartDate = addDays(today, (type === 'sleep' ? 0 : 1) - RECENT_DAY_COUNT);
  return {
    type,
    changesToken,
    firstSyncAt: now.instant,
    syncedDate: today,
    unreadStartDate,
    unreadEndDate: null,
  };
}

/** Extends the unread range to cover startDate through today. */
export function markUnreadSince(state: SyncState, startDate: LocalDate): SyncState {
  const { unreadStartDate } = state;
  return {
    ...state,
    unreadStartDate: unreadStartDate && unreadStartDate < startDate ? unreadStartDate : startDate,
    unreadEndDate: null,
  };
}

/**
 * Marks the dates whose changes may have been missed: those since the last sync, and the recent
 * ones before it, because wearables upload late.
 */
export function markMissedDatesUnread(state: SyncState, today: LocalDate): SyncState {
  const sinceLastSync = markUnreadSince(state, addDays(state.syncedDate, -1));
  return markUnreadSince(sinceLastSync, addDays(today, 1 - RECENT_DAY_COUNT));
}

export function getUnreadRange(state: SyncState, today: LocalDate): DateRange | null {
  if (state.unreadStartDate === null) return null;
  return { startDate: state.unreadStartDate, endDate: state.unreadEndDate ?? today };
}

/** Returns the newest chunk of the unread range and the state once it is read, or null if done. */
export function takeUnreadChunk(
  state: SyncState,
  today: LocalDate,
): { chunk: DateRange; nextState: SyncState } | null {
  const range = getUnreadRange(state, today);
  if (!range) return null;
  const remainingEndDate = addDays(range.endDate, -CHUNK_DAY_COUNT);
  if (remainingEndDate < range.startDate) {
    return { chunk: range, nextState: { ...state, unreadStartDate: null, unreadEndDate: null } };
  }
  return {
    chunk: { startDate: addDays(remainingEndDate, 1), endDate: range.endDate },
    nextState: { ...state, unreadEndDate: remainingEndDate },
  };
}

/** Returns the window from the midnight that starts the range to the midnight that ends it. */
export function getRangeWindow(range: DateRange, getOffsetMinutes: GetOffsetMinutes): TimeWindow {
  return {
    startAt: resolveWallClockTime(range.startDate, 0, getOffsetMinutes).instant,
    endAt: resolveWallClockTime(addDays(range.endDate, 1), 0, getOffsetMinutes).instant,
  };
}
