import type { LocalDate } from '../dates/localDate';
import { formatIsoTime, getLocalDate, isInFuture } from '../dates/zonedTime';
import { createEntry } from '../entries/entry';
import { MAX_LABEL_LENGTH, moodSchema } from '../entries/entryDetails';
import { deduplicateLabels, normalizeLabel } from '../text/labels';
import { createDateReader } from './csvDates';
import type { CsvImport, ImportClock, LabeledMood, ParseSteps } from './csvImport';
import { InvalidRowError, parseRows, type CsvRow, type CsvTable } from './csvTable';
import { parseTimeCell, resolveWrittenTime } from './csvTimes';
import { InvalidFileError } from './InvalidFileError';
import { countMoodLabels } from './moodLabels';

/** The user assigns each label in the preview. */
const MAX_MOOD_LABEL_COUNT = 200;
// Only the tags of Daylio's editor are matched, so that text such as `<3` or `a < b` survives.
const LINE_BREAK_TAG = /<br\s*\/?>|(?:<\/?(?:p|div|ul|ol)(?: \w+="[^"]*")*>|<\/li>)+/gi;
const FORMATTING_TAG = /<\/?(?:b|i|u|s|strike|strong|em|span|font)(?: \w+="[^"]*")*>/gi;

function convertNoteToPlainText(note: string): string {
  return note.replace(LINE_BREAK_TAG, '\n').replace(/<li>/gi, '• ').replace(FORMATTING_TAG, '');
}

/** Ids are route params, so a label in any script is reduced to ASCII letters and digits. */
function encodeLabel(label: string): string {
  return normalizeLabel(label).replace(/[^a-z0-9]/g, (unit) => unit.charCodeAt(0).toString(16));
}

function readNote(row: CsvRow): string | null {
  const scales = row.getCell('scales').replace(/\u00a0/g, ' ');
  const note = convertNoteToPlainText(row.getCell('note'));
  const parts = [row.getCell('note_title'), note, ...scales.split('|')].map((part) => part.trim());
  return parts.filter(Boolean).join('\n') || null;
}

function readFactors(row: CsvRow): string[] {
  const factors = deduplicateLabels(row.getCell('activities').split('|'));
  if (!moodSchema.shape.factors.safeParse(factors).success) {
    throw new InvalidRowError(`An activity is longer than ${MAX_LABEL_LENGTH} characters.`);
  }
  return factors;
}

/** `date` has the day and the month in the user's language. The 2018 export has no `full_date`. */
function createDaylioDateReader(table: CsvTable, today: LocalDate): (row: CsvRow) => LocalDate {
  const getDayAndMonth = (row: CsvRow): string => row.getCell('date');
  return table.hasColumn('full_date')
    ? createDateReader(table.rows, today, (row) => row.getCell('full_date'), getDayAndMonth)
    : createDateReader(table.rows, today, (row) =>
        `${getDayAndMonth(row)} ${row.getCell('year')}`.trim(),
      );
}

export function* parseDaylio(
  table: CsvTable,
  { now, getOffsetMinutes }: ImportClock,
): ParseSteps<CsvImport> {
  const readDate = createDaylioDateReader(table, getLocalDate(now));
  const occurrenceCounts = new Map<string, number>();

  const { values, skippedRows } = yield* parseRows(table, (row): LabeledMood => {
    const localDate = readDate(row);
    const minuteOfDay = parseTimeCell(row.getCell('time'));
    const start = resolveWrittenTime(localDate, minuteOfDay, getOffsetMinutes);
    if (isInFuture(start.instant, now.instant)) throw new InvalidRowError('It is in the future.');
    const moodLabel = row.getCell('mood');
    if (moodLabel === '') throw new InvalidRowError('It has no mood.');
    const factors = readFactors(row);

    // The id has the label, not its score, and no note, so neither a different assignment nor a
    // note edited in Daylio makes a second copy.
    const rowKey = `${localDate}T${formatIsoTime(minuteOfDay)}:${encodeLabel(moodLabel)}`;
    const occurrenceIndex = occurrenceCounts.get(rowKey) ?? 0;
    occurrenceCounts.set(rowKey, occurrenceIndex + 1);
    const id = `daylio:${rowKey}:${occurrenceIndex}`;

    // `updatedAt` is the entry's own time, so that an edited copy in a backup is always newer.
    const details = { type: 'mood' as const, mood: 0, energy: null, stress: null, factors };
    const { mood: _unassignedScore, ...entry } = createEntry(
      { details, start, note: readNote(row), source: 'file', externalId: id },
      id,
      start.instant,
    );
    return { ...entry, moodLabel };
  });
  if (countMoodLabels(values).length > MAX_MOOD_LABEL_COUNT) {
    throw new InvalidFileError(
      `The mood column has over ${MAX_MOOD_LABEL_COUNT} different moods, which is the limit. ` +
        'Check that the columns match their headings.',
    );
  }
  return { format: 'daylio', entries: [], labeledMoods: values, vitalSamples: [], skippedRows };
}
