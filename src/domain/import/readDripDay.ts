import type { LocalDate } from '../dates/localDate';
import { isPlausibleVitalValue } from '../vitals/vitalSample';
import { InvalidRowError, quoteCell, type CsvRow } from './csvTable';
import { parseTimeCell } from './csvTimes';

/** The fields of one drip row that Tessera has a place for. */
export interface DripDay {
  rowNumber: number;
  localDate: LocalDate;
  /** On Tessera's scale, 1 to 4; null without bleeding. */
  flow: number | null;
  isBleedingExcluded: boolean;
  symptoms: string[];
  note: string | null;
  temperature: { celsius: number; minuteOfDay: number | null } | null;
  /** Why the row's temperature is left out, for the user. */
  temperatureProblem: string | null;
}

const SYMPTOMS_BY_COLUMN = {
  'pain.cramps': 'cramps',
  'pain.ovulationPain': 'ovulation pain',
  'pain.headache': 'headache',
  'pain.backache': 'backache',
  'pain.nausea': 'nausea',
  'pain.tenderBreasts': 'tender breasts',
  'pain.migraine': 'migraine',
  'pain.other': 'other pain',
  'mood.happy': 'happy',
  'mood.sad': 'sad',
  'mood.stressed': 'stressed',
  'mood.balanced': 'balanced',
  'mood.fine': 'fine',
  'mood.anxious': 'anxious',
  'mood.energetic': 'energetic',
  'mood.fatigue': 'fatigue',
  'mood.angry': 'angry',
  'mood.other': 'other mood',
};

const NOTE_PREFIXES_BY_COLUMN = {
  'note.value': '',
  'pain.note': 'Pain: ',
  'mood.note': 'Mood: ',
  'temperature.note': 'Temperature: ',
};

// A spreadsheet rewrites booleans in its own language.
const TRUE_PATTERN = /^(true|1|yes|wahr|vrai|vero|verdadero|verdadeiro|waar)$/i;
const FALSE_PATTERN = /^(|false|0|no|falsch|faux|falso|onwaar)$/i;

function readFlag(row: CsvRow, columnName: string): boolean {
  const cell = row.getCell(columnName);
  if (TRUE_PATTERN.test(cell)) return true;
  if (FALSE_PATTERN.test(cell)) return false;
  throw new InvalidRowError(`${columnName} is ${quoteCell(cell)}, not true or false.`);
}

/** drip's bleeding is 0 (spotting) to 3 (heavy); Tessera's flow is one higher. */
function readFlow(row: CsvRow): number | null {
  const cell = row.getCell('bleeding.value');
  if (cell === '') return null;
  if (!/^[0-3]([.,]0+)?$/.test(cell)) {
    throw new InvalidRowError(`bleeding.value is ${quoteCell(cell)}, not 0, 1, 2 or 3.`);
  }
  return Number(cell[0]) + 1;
}

function readTemperature(row: CsvRow): DripDay['temperature'] {
  const cell = row.getCell('temperature.value');
  if (cell === '') return null;
  if (readFlag(row, 'temperature.exclude')) {
    throw new InvalidRowError('Its temperature is marked as excluded in drip.');
  }
  // No plausible value has a thousands separator, so a comma is always decimal.
  const celsius = Number(cell.replace(',', '.'));
  if (!isPlausibleVitalValue('bodyTemp', celsius)) {
    throw new InvalidRowError(`${quoteCell(cell)} isn't a body temperature in °C.`);
  }
  const timeCell = row.getCell('temperature.time');
  return { celsius, minuteOfDay: timeCell === '' ? null : parseTimeCell(timeCell) };
}

/** An unusable temperature does not skip the row: without its bleeding, a period start would move. */
function readTemperatureFields(row: CsvRow): Pick<DripDay, 'temperature' | 'temperatureProblem'> {
  try {
    return { temperature: readTemperature(row), temperatureProblem: null };
  } catch (error) {
    if (!(error instanceof InvalidRowError)) throw error;
    return { temperature: null, temperatureProblem: error.message };
  }
}

export function readDripDay(row: CsvRow, localDate: LocalDate): DripDay {
  const noteLines = Object.entries(NOTE_PREFIXES_BY_COLUMN)
    .filter(([columnName]) => row.getCell(columnName) !== '')
    .map(([columnName, prefix]) => prefix + row.getCell(columnName));
  return {
    rowNumber: row.rowNumber,
    localDate,
    flow: readFlow(row),
    isBleedingExcluded: readFlag(row, 'bleeding.exclude'),
    symptoms: Object.entries(SYMPTOMS_BY_COLUMN)
      .filter(([columnName]) => readFlag(row, columnName))
      .map(([, symptom]) => symptom),
    note: noteLines.join('\n') || null,
    ...readTemperatureFields(row),
  };
}
