import type { DateRange, LocalDate } from '../dates/localDate';
import { getMonthRange } from '../dates/months';

const MAX_MONTH_COUNT = 12;
const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const MONTH_NAME_PATTERN =
  /\b(?:(this|last) )?(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\b/g;
/** The lookahead keeps an amount, such as "2000 steps", from being read as a year. */
const YEAR_PATTERN =
  /\b(?:19|20)\d\d\b(?! (?:steps|mg|ml|kcal|cal))|['’]\d\d\b|\b(?:last|this) year\b/g;
const YEAR_FIRST_PATTERN = /\b((?:19|20)\d\d)[-/](\d\d?)\b/g;
/** "3/2019", but not the end of "1/3/2019", where the month could be either number. */
const MONTH_FIRST_PATTERN = /(?:^|[^\d/.])(\d\d?)[/.]((?:19|20)\d\d)\b/g;
const MAY_AS_VERB_PATTERN = /\bmay (?=(?:i|we|it|be|have|not|help|affect|cause|explain)\b)/g;

function formatMonth(year: number, monthNumber: number): string {
  return `${year}-${String(monthNumber).padStart(2, '0')}`;
}

function parseYear(text: string, currentYear: number): number {
  if (text === 'this year') return currentYear;
  if (text === 'last year') return currentYear - 1;
  return text.length === 4 ? Number(text) : 2000 + Number(text.slice(1));
}

/** A name takes the next year in the text, else the previous one, else its latest occurrence. */
function findMonthNames(text: string, today: LocalDate): string[] {
  const [currentYear, currentMonthNumber] = [Number(today.slice(0, 4)), Number(today.slice(5, 7))];
  const yearMatches = [...text.matchAll(YEAR_PATTERN)];
  return [...text.matchAll(MONTH_NAME_PATTERN)].map(({ 1: qualifier, 2: name = '', index }) => {
    const monthNumber = MONTH_PREFIXES.indexOf(name.slice(0, 3)) + 1;
    const yearMatch = yearMatches.find((match) => match.index > index) ?? yearMatches.at(-1);
    if (yearMatch && !qualifier)
      return formatMonth(parseYear(yearMatch[0], currentYear), monthNumber);
    const latestMonthNumber = qualifier === 'last' ? currentMonthNumber - 1 : currentMonthNumber;
    return formatMonth(
      monthNumber > latestMonthNumber ? currentYear - 1 : currentYear,
      monthNumber,
    );
  });
}

/** Returns the past and current months that a question names, in ascending order. */
export function findNamedMonths(question: string, today: LocalDate): DateRange[] {
  const text = question.toLowerCase().replace(MAY_AS_VERB_PATTERN, '');
  const months = [
    ...findMonthNames(text, today),
    ...[...text.matchAll(YEAR_FIRST_PATTERN)].map(([, year, month]) =>
      formatMonth(Number(year), Number(month)),
    ),
    ...[...text.matchAll(MONTH_FIRST_PATTERN)].map(([, month, year]) =>
      formatMonth(Number(year), Number(month)),
    ),
  ];
  return [...new Set(months)]
    .filter((month) => /-(0[1-9]|1[0-2])$/.test(month) && month <= today)
    .slice(0, MAX_MONTH_COUNT)
    .sort()
    .map((month) => getMonthRange(`${month}-01`));
}
