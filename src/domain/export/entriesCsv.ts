import { formatIsoTime, getLocalDate, getMinuteOfDay, type ZonedTime } from '../dates/zonedTime';
import { getEndTime, getStartTime, type Entry } from '../entries/entry';
import type { MealItem } from '../entries/entryDetails';
import { getSampleTime, type VitalSample } from '../vitals/vitalSample';
import { formatCsvHeader, formatCsvRows, type CsvCell } from './formatCsv';

const COLUMN_NAMES = {
  date: 'Date',
  start: 'Start',
  end: 'End',
  offset: 'UTC offset (minutes)',
  type: 'Type',
  kind: 'Kind',
  name: 'Name',
  items: 'Items',
  tags: 'Tags',
  amount: 'Amount',
  unit: 'Unit',
  mood: 'Mood (1 to 5)',
  energy: 'Energy (1 to 5)',
  stress: 'Stress (1 to 5)',
  quality: 'Sleep quality (1 to 5)',
  intensity: 'Intensity',
  bristol: 'Bristol type (1 to 7)',
  bloating: 'Bloating (0 to 3)',
  pain: 'Pain (0 to 3)',
  flow: 'Flow (0 to 4)',
  note: 'Note',
  source: 'Source',
};

type Column = keyof typeof COLUMN_NAMES;
type EntryRow = Partial<Record<Column, CsvCell>>;

const COLUMNS = Object.keys(COLUMN_NAMES) as Column[];
const LIST_SEPARATOR = ' | ';

export const ENTRIES_CSV_HEADER = formatCsvHeader(Object.values(COLUMN_NAMES));

function formatWallClockTime(time: ZonedTime): string {
  return `${getLocalDate(time)} ${formatIsoTime(getMinuteOfDay(time))}`;
}

function describeItem({ name, portion, kcal }: MealItem): string {
  const details = [portion, kcal !== null && `${kcal} kcal`].filter(Boolean).join(', ');
  return details ? `${name} (${details})` : name;
}

function getDetailCells(entry: Entry): EntryRow {
  switch (entry.type) {
    case 'meal': {
      const items = entry.items.map(describeItem).join(LIST_SEPARATOR);
      const tags = entry.triggerTags.join(LIST_SEPARATOR);
      return { kind: entry.mealType, name: entry.name, items, tags };
    }
    case 'mood': {
      const { mood, energy, stress, factors } = entry;
      return { mood, energy, stress, tags: factors.join(LIST_SEPARATOR) };
    }
    case 'sleep':
      return { amount: entry.durationMin, unit: 'min', quality: entry.quality };
    case 'activity':
      return { kind: entry.kind, amount: entry.minutes, unit: 'min', intensity: entry.intensity };
    case 'gut':
      return { bristol: entry.bristol, bloating: entry.bloating, pain: entry.pain };
    case 'substance':
      return { kind: entry.kind, name: entry.name, amount: entry.amount, unit: entry.unit };
    case 'cycle':
      return { kind: entry.kind, flow: entry.flow, tags: entry.symptoms.join(LIST_SEPARATOR) };
    case 'weight':
      return { amount: entry.valueKg, unit: 'kg' };
  }
}

function getCommonCells(record: Entry | VitalSample, start: ZonedTime): EntryRow {
  return {
    date: record.localDate,
    start: formatWallClockTime(start),
    offset: start.offsetMinutes,
    source: record.source === 'import' ? 'Health Connect' : record.source,
  };
}

function buildEntryRow(entry: Entry): EntryRow {
  const end = getEndTime(entry);
  return {
    ...getCommonCells(entry, getStartTime(entry)),
    ...getDetailCells(entry),
    type: entry.type,
    end: end && formatWallClockTime(end),
    note: entry.note,
  };
}

function buildSampleRow(sample: VitalSample): EntryRow {
  const { metric, value, unit } = sample;
  const commonCells = getCommonCells(sample, getSampleTime(sample));
  return { ...commonCells, type: 'vital', kind: metric, amount: value, unit };
}

/** Formats entries and typed vitals as rows in chronological order. */
export function formatEntryRows(
  entries: readonly Entry[],
  samples: readonly VitalSample[],
): string {
  const rows = [...entries.map(buildEntryRow), ...samples.map(buildSampleRow)]
    .map((row) => ({ row, sortKey: `${row.date} ${row.start}` }))
    .sort((a, b) => Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey));
  return formatCsvRows(rows.map(({ row }) => COLUMNS.map((column) => row[column])));
}
