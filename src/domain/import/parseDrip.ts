import { addDays, type LocalDate } from '../dates/localDate';
import { getLocalDate, type ZonedTime } from '../dates/zonedTime';
import { createEntry, type Entry } from '../entries/entry';
import type { CycleEventKind } from '../entries/entryDetails';
import { createVitalSample, type VitalSample } from '../vitals/vitalSample';
import { createDateReader } from './csvDates';
import type { CsvImport, ImportClock, ParseSteps } from './csvImport';
import { InvalidRowError, parseRows, type CsvTable } from './csvTable';
import { resolveWrittenTime } from './csvTimes';
import { readDripDay, type DripDay } from './readDripDay';

/** drip continues a period across one day without bleeding, so neighbors are 1 or 2 days apart. */
const NEIGHBOR_DISTANCES = [1, 2];
const NOON_MINUTE_OF_DAY = 720;

/** drip records dates only. They get noon, or the current time on a morning that is today. */
function resolveDayTime(
  localDate: LocalDate,
  minuteOfDay: number | null,
  { now, getOffsetMinutes }: ImportClock,
): ZonedTime {
  const time = resolveWrittenTime(localDate, minuteOfDay ?? NOON_MINUTE_OF_DAY, getOffsetMinutes);
  return time.instant > now.instant ? now : time;
}

/** Returns the kinds of the day's entries: two for a one-day period, none for an empty day. */
function listEventKinds(
  day: DripDay,
  periodDates: ReadonlySet<LocalDate>,
  today: LocalDate,
): CycleEventKind[] {
  if (day.flow === null) return day.symptoms.length > 0 || day.note ? ['symptom'] : [];
  if (day.isBleedingExcluded) return ['spotting'];
  const earlierDates = NEIGHBOR_DISTANCES.map((distance) => addDays(day.localDate, -distance));
  const laterDates = NEIGHBOR_DISTANCES.map((distance) => addDays(day.localDate, distance));
  const kinds: CycleEventKind[] = [];
  if (!earlierDates.some((date) => periodDates.has(date))) kinds.push('periodStart');
  // A period that can still continue today has no end yet.
  if (!laterDates.some((date) => periodDates.has(date) || date >= today)) kinds.push('periodEnd');
  return kinds.length > 0 ? kinds : ['symptom'];
}

function createDayEntries(day: DripDay, kinds: CycleEventKind[], clock: ImportClock): Entry[] {
  const start = resolveDayTime(day.localDate, null, clock);
  return kinds.map((kind, index) => {
    const id = `drip:${day.localDate}:cycle:${index}`;
    const { flow, symptoms, note } = index === 0 ? day : { flow: null, symptoms: [], note: null };
    const details = { type: 'cycle' as const, kind, flow, symptoms };
    return createEntry({ details, start, note, source: 'file', externalId: id }, id, start.instant);
  });
}

function createDaySamples({ localDate, temperature }: DripDay, clock: ImportClock): VitalSample[] {
  if (!temperature) return [];
  const id = `drip:${localDate}:temperature`;
  const time = resolveDayTime(localDate, temperature.minuteOfDay, clock);
  const draft = { value: temperature.celsius, time, externalId: id };
  return [createVitalSample({ ...draft, metric: 'bodyTemp', source: 'file' }, id, time.instant)];
}

export function* parseDrip(table: CsvTable, clock: ImportClock): ParseSteps<CsvImport> {
  const today = getLocalDate(clock.now);
  const readDate = createDateReader(table.rows, today, (row) => row.getCell('date'));
  const rowNumbersByDate = new Map<LocalDate, number>();
  const { values: days, skippedRows } = yield* parseRows(table, (row) => {
    const localDate = readDate(row);
    if (localDate > today) throw new InvalidRowError('It is in the future.');
    const earlierRowNumber = rowNumbersByDate.get(localDate);
    if (earlierRowNumber) throw new InvalidRowError(`Row ${earlierRowNumber} has the same date.`);
    const day = readDripDay(row, localDate);
    rowNumbersByDate.set(localDate, row.rowNumber);
    return day;
  });

  const periodDates = new Set(
    days.filter((day) => day.flow !== null && !day.isBleedingExcluded).map((day) => day.localDate),
  );
  const skippedTemperatureRows = days.flatMap(({ rowNumber, temperatureProblem }) =>
    temperatureProblem
      ? { rowNumber, reason: `${temperatureProblem} The rest of the day is imported.` }
      : [],
  );
  return {
    format: 'drip',
    entries: days.flatMap((day) =>
      createDayEntries(day, listEventKinds(day, periodDates, today), clock),
    ),
    labeledMoods: [],
    vitalSamples: days.flatMap((day) => createDaySamples(day, clock)),
    skippedRows: [...skippedRows, ...skippedTemperatureRows],
  };
}
