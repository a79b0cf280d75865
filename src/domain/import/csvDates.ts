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
const FIELD_ORDER_PATTERNS = [DAY_FIRST_PATTERNS, ['M d yyyy', 'M d yy'], ['yy M d']];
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

const MIDNIGHT_SUFFIX = /[ T](0?0:00(:00(\.0+)?)?Z?|12:00(:00)?\s?am)$/i;
/** A slash or a hyphen can follow the day, the month or the year; a dot always follows the day. */
const ANY_ORDER_DATE = /^\d\d?[/-]\d\d?[ /-]\d+$/;
/** Spreadsheets count days from either 1900 or 1904, and the file does not say which. */
const SPREADSHEET_DAY_NUMBER = /^\d{5}$/;

interface DateCell {
  rowNumber: number;
  text: string;
  /** Another cell of the row that contains the day of the month, such as "12 May"; or ''. */
  dayHint: string;
}

export function parseFirstMatch(
  text: string,
  patterns: readonly string[],
  locale?: Locale,
): Date | null {
  for (const pattern of patterns) {
    const date = parse(text, pattern, REFERENCE_DATE, { locale });
    if (isValid(date) && date.getFullYear() >= MIN_YEAR) return date;
  }
  return null;
}

function parseDate(text: string, patterns: readonly string[], locale?: Locale): LocalDate | null {
  const date = parseFirstMatch(text.replace(/[\s.,/年月日-]+/g, ' ').trim(), patterns, locale);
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

function selectHighest<Item>(items: readonly Item[], getScore: (item: Item) => number): Item[] {
  const scores = items.map(getScore);
  return items.filter((_, index) => scores[index] === Math.max(...scores));
}

/**
 * Returns the patterns of the one field order that fits the whole column, and throws if several do.
 * A date in a later year than today's counts as a misreading.
 */
function inferDatePatterns(cells: readonly DateCell[], today: LocalDate): string[] {
  const yearEndDate = `${today.slice(0, 4)}-12-31`;
  const isPlausible = (date?: LocalDate | null): boolean => Boolean(date && date <= yearEndDate);
  const hasHintedDay = (date: LocalDate | null, index: number): boolean =>
    (cells[index]?.dayHint.match(/\d+/g) ?? []).map(Number).includes(Number(date?.slice(8)));

  const orders = FIELD_ORDER_PATTERNS.map((patterns) => ({
    patterns,
    dates: cells.map(({ text }) => parseDate(text, patterns)),
  }));
  const fittingOrders = selectHighest(orders, ({ dates }) => dates.filter(isPlausible).length);
  const bestOrders = selectHighest(fittingOrders, ({ dates }) => dates.filter(hasHintedDay).length);
  const ambiguousCell = cells.find((_, index) => {
    const bestDates = new Set(bestOrders.map(({ dates }) => dates[index]));
    const needsOtherOrder =
      bestDates.has(null) && orders.some(({ dates }) => isPlausible(dates[index]));
    return bestDates.size > 1 || needsOtherOrder;
  });
  if (ambiguousCell) {
    throw new InvalidFileError(
      `The order of day, month and year isn't clear in dates such as ` +
        `${quoteCell(ambiguousCell.text)} in row ${ambiguousCell.rowNumber}. Use the original ` +
        'export, or save the dates as YYYY-MM-DD.',
    );
  }
  return bestOrders[0]?.patterns ?? DAY_FIRST_PATTERNS;
}

/** Returns a function that reads a row's date, in the spelling that the whole column uses. */
export function createDateReader(
  rows: readonly CsvRow[],
  today: LocalDate,
  getDateCell: (row: CsvRow) => string,
  getDayHint: (row: CsvRow) => string = () => '',
): (row: CsvRow) => LocalDate {
  const getText = (row: CsvRow): string => getDateCell(row).replace(MIDNIGHT_SUFFIX, '');
  const cells = rows
    .filter((row) => ANY_ORDER_DATE.test(getText(row)))
    .map((row) => ({ rowNumber: row.rowNumber, text: getText(row), dayHint: getDayHint(row) }));
  const patterns = inferDatePatterns(cells, today);
  return (row) => {
    const text = getText(row);
    if (text === '') throw new InvalidRowError('It has no date.');
    if (SPREADSHEET_DAY_NUMBER.test(text)) {
      throw new InvalidRowError(
        `${quoteCell(text)} is a spreadsheet's day number. Format the column as dates and save again.`,
      );
    }
    const date = ANY_ORDER_DATE.test(text) ? parseDate(text, patterns) : parseUnambiguousDate(text);
    if (!date) throw new InvalidRowError(`${quoteCell(text)} isn't a date like 2026-04-08.`);
    return date;
  };
}
