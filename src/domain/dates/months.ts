import { addMonths, endOfMonth, startOfMonth } from 'date-fns';
import {
  convertToCalendarDate,
  convertToLocalDate,
  getWeekdayIndex,
  listDates,
  type DateRange,
  type LocalDate,
} from './localDate';

export const DAYS_PER_WEEK = 7;

/** Returns the month that contains localDate, or the one monthOffset months after it. */
export function getMonthRange(localDate: LocalDate, monthOffset = 0): DateRange {
  const date = addMonths(convertToCalendarDate(localDate), monthOffset);
  return {
    startDate: convertToLocalDate(startOfMonth(date)),
    endDate: convertToLocalDate(endOfMonth(date)),
  };
}

/** Returns the rows of a month's calendar. A cell outside the month is null. */
export function listMonthWeeks(
  month: DateRange,
  firstWeekdayIndex: number,
): (LocalDate | null)[][] {
  const dates = listDates(month);
  const leadingCellCount =
    (getWeekdayIndex(month.startDate) - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCellCount + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_day, dayIndex) => dates[weekIndex * DAYS_PER_WEEK + dayIndex - leadingCellCount] ?? null,
    ),
  );
}

export function getDayOfMonth(localDate: LocalDate): number {
  return Number(localDate.slice(8));
}
