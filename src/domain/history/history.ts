import type { LocalDate } from '../dates/localDate';
import type { Instant } from '../dates/zonedTime';
import type { Dimension } from '../dimensions';
import { getDisplayTime, type Entry } from '../entries/entry';
import type { VitalSample } from '../vitals/vitalSample';

/** History lists the visible entries and the vital samples that the user typed. */
export type HistoryRecord = Entry | VitalSample;

export interface HistoryFilter {
  dimension?: Dimension | null;
  searchText?: string;
  /** The latest date to list. */
  endDate?: LocalDate | null;
}

/** The sort key of a record. A page holds the records that sort before its cursor. */
export interface HistoryCursor {
  localDate: LocalDate;
  startAt: Instant;
  id: string;
}

export interface HistoryPage {
  records: HistoryRecord[];
  /** Null on the last page. */
  nextCursor: HistoryCursor | null;
}

export function isEntry(record: HistoryRecord): record is Entry {
  return 'type' in record;
}

function getCursor(record: HistoryRecord): HistoryCursor {
  const { localDate, id } = record;
  return { localDate, startAt: isEntry(record) ? record.startAt : record.at, id };
}

function compareDescending(first: string, second: string): number {
  return Number(first < second) - Number(first > second);
}

/** Builds a page from the newest records of each table, read with a limit above pageSize. */
export function buildHistoryPage(
  candidates: readonly HistoryRecord[],
  pageSize: number,
): HistoryPage {
  // Dates and instants have a fixed length, so the joined text sorts like the three columns.
  const getSortKey = (record: HistoryRecord): string => {
    const { localDate, startAt, id } = getCursor(record);
    return localDate + startAt + id;
  };
  const records = [...candidates]
    .sort((a, b) => compareDescending(getSortKey(a), getSortKey(b)))
    .slice(0, pageSize);
  const lastRecord = records.at(-1);
  return {
    records,
    nextCursor: lastRecord && candidates.length > pageSize ? getCursor(lastRecord) : null,
  };
}

/** Groups records by date, each day from its latest shown time: a night sorts by its end. */
export function groupRecordsByDate(
  records: readonly HistoryRecord[],
): { localDate: LocalDate; records: HistoryRecord[] }[] {
  const getShownInstant = (record: HistoryRecord): Instant =>
    isEntry(record) ? getDisplayTime(record).instant : record.at;
  const recordsByDate = new Map<LocalDate, HistoryRecord[]>();
  for (const record of records) {
    const dayRecords = recordsByDate.get(record.localDate) ?? [];
    dayRecords.push(record);
    recordsByDate.set(record.localDate, dayRecords);
  }
  return [...recordsByDate].map(([localDate, dayRecords]) => ({
    localDate,
    records: dayRecords.sort((a, b) => compareDescending(getShownInstant(a), getShownInstant(b))),
  }));
}
