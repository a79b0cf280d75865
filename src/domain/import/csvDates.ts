import { isValid, parse, type Locale } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { convertToLocalDate, localDateSchema, type LocalDate } from '../dates/localDate';
import { InvalidRowError, quoteCell, type CsvRow } from './csvTable';
import { InvalidFileError } from './InvalidFileError';

/** Two-digit years resolve to 1990 through 2089. No zone changes its offset on this date. */
const REFERENCE_DATE = new Date(2040, 0, 10, 12);
const MIN_YEAR = 1900;

// Patterns apply after punctuation is replaced by spaces. `MMMM` also matches abbreviations.
const DAY_FIRST_PATTERNS = ['d M yyyy', 'd M yy'];
const MONTH_FIRST_PATTERNS = ['M d yyyy', 'M d yy'];
const UNAMBIGUOUS_PATTERNS = [
  'yyyy M d',
  'yyyyMMdd',
  'd MMMM yyyy',
  'd MMMM yy',
  'MMMM d yyyy',
  'EEEE d MMMM yyyy',
  'EEEE MMMM d yyyy',
];
/** The languages of Daylio's built-in moods; its 2018 export has month names only. */
const MONTH_NAME_LOCALES = [enUS, de, fr, it];
const TIME_PATTERNS_24_HOUR = ['H:mm', 'H:mm:ss'];
const TIME_PATTERNS_12_HOUR = ['h:mma', 'h:mm:ssa'];

const MIDNIGHT_SUFFIX = /[ T](0?0:00(:00(\.0+)?)?Z?|12:00(:00)?\s?am)$/i;
/** A slash or a hyphen can follow either the day or the month; a dot always follows the day. */
const EITHER_ORDER_DATE = /^\d\d?[/-]\d\d?[/-]\d+$/;
/** Spreadsheets count days from either 1900 or 1904, and the file does not say which. */
const SPREADSHEET_DAY_NUMBER = /^\d{5}$/;

function parseFirstMatch(text: string, patterns: readonly string[], locale?: Locale): Date | null {
  for (const pattern of patterns) {
    const date = parse(text, pattern, REFERENCE_DATE, { locale });
    if (isValid(date) && date.getFullYear() >= MIN_YEAR) return date;
  }
  return null;
}

function parseDate(text: string, patterns: readonly string[], locale?: Locale): LocalDate | null {
  const date = parseFirstMatch(text.replace(/[\s.,/-]+/g, ' ').trim(), patterns, locale);
  return date && convertToLocalDate(date);
}

function parseUnambiguousDate(text: string): LocalDate | null {
  if (localDateSchema.safeParse(text).success && text >= String(MIN_YEAR)) return text;
  for (const locale of MONTH_NAME_LOCALES) {
    const date = parseDate(text, [...UNAMBIGUOUS_PATTERNS, ...DAY_FIRST_PATTERNS], locale);
    if (date) return date;
  }
  return null;
}

/** Chooses day-first or month-first for a column from the dates that only one order can read. */
function inferDatePatterns(cells: readonly { rowNumber: number; text: string }[]): string[] {
  const readings = cells
    .filter(({ text }) => EITHER_ORDER_DATE.test(text))
    .map((cell) => ({
      ...cell,
      dayFirst: parseDate(cell.text, DAY_FIRST_PATTERNS),
      monthFirst: parseDate(cell.text, MONTH_FIRST_PATTERNS),
    }));
  const isDayFirst = readings.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const isMonthFirst = readings.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  const unclearReading = readings.find(({ dayFirst, monthFirst }) => dayFirst !== monthFirst);
  if (isDayFirst === isMonthFirst && unclearReading) {
    throw new InvalidFileError(
      `It isn't clear whether dates such as ${quoteCell(unclearReading.text)} in row ` +
        `${unclearReading.rowNumber} have the day or the month first. Use the original export, ` +
        'or save the dates as YYYY-MM-DD.',
    );
  }
  return isMonthFirst ? MONTH_FIRST_PATTERNS : DAY_FIRST_PATTERNS;
}

/** Returns a function that reads a row's date, in the spelling that the whole column uses. */
export function createDateReader(
  rows: readonly CsvRow[],
  getDateCell: (row: CsvRow) => string,
): (row: CsvRow) => LocalDate {
  const getText = (row: CsvRow): string => getDateCell(row).replace(MIDNIGHT_SUFFIX, '');
  const patterns = inferDatePatterns(
    rows.map((row) => ({ rowNumber: row.rowNumber, text: getText(row) })),
  );
  return (row) => {
    const text = getText(row);
    if (text === '') throw new InvalidRowError('It has no date.');
    if (SPREADSHEET_DAY_NUMBER.test(text)) {
      throw new InvalidRowError(
        `${quoteCell(text)} is a spreadsheet's day number. Format the column as dates and save again.`,
      );
    }
    const date = EITHER_ORDER_DATE.test(text)
      ? parseDate(text, patterns)
      : parseUnambiguousDate(text);
    if (!date) throw new InvalidRowError(`${quoteCell(text)} isn't a date like 2026-04-08.`);
    return date;
  };
}

/** Returns minutes after midnight for `21:10`, `9:10 PM` or `9:10 p.m.`. */
export function parseTimeCell(cell: string): number {
  if (cell === '') throw new InvalidRowError('It has no time.');
  const patterns = /[ap]/i.test(cell) ? TIME_PATTERNS_12_HOUR : TIME_PATTERNS_24_HOUR;
  const time = parseFirstMatch(cell.replace(/\s/g, ''), patterns);
  if (!time) throw new InvalidRowError(`${quoteCell(cell)} isn't a time like 21:10 or 9:10 pm.`);
  return time.getHours() * 60 + time.getMinutes();
}
