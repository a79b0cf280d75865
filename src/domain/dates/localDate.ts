import {
  addDays as addDaysToDate,
  differenceInCalendarDays,
  eachDayOfInterval,
  formatISO,
  getDay,
} from 'date-fns';
import { z } from 'zod';

/** A calendar date as `YYYY-MM-DD`. String order equals date order. */
export type LocalDate = string;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const localDateSchema = z.iso.date();

/** Returns noon of localDate in the runtime's zone, which no DST transition skips. */
export function convertToCalendarDate(localDate: LocalDate): Date {
  const year = Number(localDate.slice(0, 4));
  const monthIndex = Number(localDate.slice(5, 7)) - 1;
  return new Date(year, monthIndex, Number(localDate.slice(8, 10)), 12);
}

/** Returns the calendar date that `date` has in the runtime's zone. */
export function convertToLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  return convertToLocalDate(addDaysToDate(convertToCalendarDate(localDate), dayCount));
}

/** Returns endDate minus startDate in calendar days; negative if endDate is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(convertToCalendarDate(endDate), convertToCalendarDate(startDate));
}

/** Returns the dates of the range in ascending order; empty if endDate precedes startDate. */
export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  if (endDate < startDate) return [];
  const interval = { start: convertToCalendarDate(startDate), end: convertToCalendarDate(endDate) };
  return eachDayOfInterval(interval).map(convertToLocalDate);
}

/** Returns the range of dayCount days whose last day is endDate. */
export function getRangeEndingOn(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(localDate: LocalDate): number {
  return getDay(convertToCalendarDate(localDate));
}
