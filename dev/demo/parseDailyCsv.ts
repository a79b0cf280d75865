import Papa from 'papaparse';
import { listDates, localDateSchema, type LocalDate } from '../../src/domain/dates/localDate';

/** One person's values for every date from their first row to their last. */
export interface PersonLog {
  personId: string;
  dates: LocalDate[];
  /** Keyed by metric id and aligned with `dates`. An empty cell or a missing row is null. */
  series: Record<string, (number | null)[]>;
}

type Row = Record<string, string | undefined>;

const KEY_COLUMNS = ['personId', 'date'];

function parseCell(row: Row | undefined, metricId: string): number | null {
  const text = row?.[metricId]?.trim();
  if (!row || !text) return null;
  const value = Number(text);
  if (Number.isFinite(value)) return value;
  throw new Error(`${metricId} of ${row.personId} on ${row.date} is not a number: "${text}"`);
}

function groupRowsByPerson(rows: Row[]): Map<string, Map<LocalDate, Row>> {
  const rowsByPerson = new Map<string, Map<LocalDate, Row>>();
  for (const row of rows) {
    const [personId, date] = [row.personId?.trim() ?? '', row.date?.trim() ?? ''];
    if (!localDateSchema.safeParse(date).success) {
      throw new Error(`date of ${personId} must be YYYY-MM-DD, received "${date}"`);
    }
    const rowsByDate = rowsByPerson.get(personId) ?? new Map<LocalDate, Row>();
    if (rowsByDate.has(date)) throw new Error(`${personId} has more than one row for ${date}`);
    rowsByPerson.set(personId, rowsByDate.set(date, row));
  }
  return rowsByPerson;
}

/** Parses `personId,date,<metric ids>` into one log per person, in order of first appearance. */
export function parseDailyCsv(text: string): PersonLog[] {
  const { data, meta, errors } = Papa.parse<Row>(text, {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (header) => header.trim(),
  });
  const columns = meta.fields ?? [];
  if (!KEY_COLUMNS.every((column) => columns.includes(column))) {
    throw new Error(`the header must contain personId and date, received "${columns.join(',')}"`);
  }
  const [error] = errors.filter(({ code }) => code !== 'TooFewFields');
  if (error) throw new Error(`data row ${(error.row ?? 0) + 1}: ${error.message}`);
  const metricIds = columns.filter((column) => !KEY_COLUMNS.includes(column));

  return [...groupRowsByPerson(data)].map(([personId, rowsByDate]) => {
    const rowDates = [...rowsByDate.keys()].sort();
    const dates = listDates({ startDate: rowDates[0] ?? '', endDate: rowDates.at(-1) ?? '' });
    const series = metricIds.map((metricId) => [
      metricId,
      dates.map((date) => parseCell(rowsByDate.get(date), metricId)),
    ]);
    return { personId, dates, series: Object.fromEntries(series) };
  });
}
