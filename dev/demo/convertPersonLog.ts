import {
  addMinutes,
  createZonedTime,
  resolveWallClockTime,
  type GetOffsetMinutes,
  type ZonedTime,
} from '../../src/domain/dates/zonedTime';
import { createEntry, type EntryDraft } from '../../src/domain/entries/entry';
import type { EntryDetails } from '../../src/domain/entries/entryDetails';
import { createVitalSample, VITAL_METRICS } from '../../src/domain/vitals/vitalSample';
import type { LogRecords } from './generateLog';
import type { PersonLog } from './parseDailyCsv';

/** One day's non-null values, keyed by metric id. */
type DayValues = ReadonlyMap<string, number>;

// A daily value has no time of day, so each kind of record gets a fixed hour.
const WAKE_HOUR = 7;
const SYMPTOM_HOUR = 20;

/** Returns the names after `prefix` of the 0/1 series that are 1 on this day. */
function listPresentNames(values: DayValues, prefix: string): string[] {
  return [...values]
    .filter(([metricId, value]) => metricId.startsWith(prefix) && value === 1)
    .map(([metricId]) => metricId.slice(prefix.length));
}

function buildDetailsByHour(values: DayValues): [hour: number, EntryDetails][] {
  const getScore = (metricId: string): number | null => {
    const value = values.get(metricId);
    return value === undefined ? null : Math.round(value);
  };
  const [mood, minutes] = [getScore('mood'), getScore('activityMinutes')];
  const [bloating, pain] = [getScore('bloating'), getScore('gutPain')];
  const [caffeineMg, drinks] = [values.get('caffeineMg'), values.get('alcoholDrinks')];
  const valueKg = values.get('weightKg');
  const details: [number, EntryDetails][] = [];

  if (valueKg) details.push([8, { type: 'weight', valueKg }]);
  if (caffeineMg) {
    details.push([
      9,
      { type: 'substance', kind: 'caffeine', name: '', amount: caffeineMg, unit: 'mg' },
    ]);
  }
  if ([...values.keys()].some((metricId) => /^(trigger|food)\./.test(metricId))) {
    const items = listPresentNames(values, 'food.').map((name) => ({
      name,
      portion: '',
      kcal: null,
    }));
    const triggerTags = listPresentNames(values, 'trigger.');
    const meal = { name: items.length > 0 ? '' : 'Lunch', photoFileName: null, guidance: null };
    details.push([12, { type: 'meal', mealType: 'lunch', items, triggerTags, ...meal }]);
  }
  if (minutes) {
    details.push([
      13,
      { type: 'activity', kind: 'activity', minutes, intensity: null, steps: null },
    ]);
  }
  if (drinks) {
    details.push([
      19,
      { type: 'substance', kind: 'alcohol', name: '', amount: drinks, unit: 'drink' },
    ]);
  }
  if (mood) {
    const scores = { mood, energy: getScore('energy'), stress: getScore('stress') };
    details.push([
      SYMPTOM_HOUR,
      { type: 'mood', ...scores, factors: listPresentNames(values, 'factor.') },
    ]);
  }
  if (bloating !== null || pain !== null) {
    details.push([SYMPTOM_HOUR, { type: 'gut', bristol: null, bloating, pain }]);
  }
  return details;
}

function buildSleep(
  values: DayValues,
  end: ZonedTime,
  getOffsetMinutes: GetOffsetMinutes,
): EntryDraft[] {
  const durationMin = Math.round(values.get('sleepMinutes') ?? 0);
  if (durationMin === 0) return [];
  const start = createZonedTime(
    Date.parse(addMinutes(end.instant, -durationMin)),
    getOffsetMinutes,
  );
  const quality = values.get('sleepQuality') ?? null;
  return [{ details: { type: 'sleep', durationMin, stages: [], quality }, start, end }];
}

/** Turns a person's daily values into records. A zero total creates no entry. */
export function convertPersonLog(log: PersonLog, getOffsetMinutes: GetOffsetMinutes): LogRecords[] {
  return log.dates.map((date, dayIndex) => {
    const values = new Map<string, number>();
    for (const [metricId, series] of Object.entries(log.series)) {
      const value = series[dayIndex];
      if (typeof value === 'number') values.set(metricId, value);
    }
    const getTime = (hour: number): ZonedTime =>
      resolveWallClockTime(date, hour * 60, getOffsetMinutes);
    const time = getTime(WAKE_HOUR);
    const drafts = [
      ...buildSleep(values, time, getOffsetMinutes),
      ...buildDetailsByHour(values).map(([hour, details]) => ({ details, start: getTime(hour) })),
    ];
    return {
      entries: drafts.map((draft, index) =>
        createEntry({ ...draft, source: 'file' }, `csv:${date}:${index}`, time.instant),
      ),
      vitalSamples: VITAL_METRICS.flatMap((metric) => {
        const value = values.get(metric);
        const id = metric === 'steps' ? `steps:${date}` : `csv:${date}:${metric}`;
        return value
          ? [createVitalSample({ metric, value, time, source: 'import' }, id, time.instant)]
          : [];
      }),
    };
  });
}
