import { minutesInDay } from 'date-fns/constants';
import { getRangeEndingOn, getWeekdayIndex, listDates } from '../../src/domain/dates/localDate';
import { getLocalDate, resolveWallClockTime } from '../../src/domain/dates/zonedTime';
import { createEntry, type Entry } from '../../src/domain/entries/entry';
import {
  createVitalSample,
  type VitalMetric,
  type VitalSample,
  type VitalSampleDraft,
} from '../../src/domain/vitals/vitalSample';
import type { Clock } from '../../src/services/clock';
import {
  DEMO_DATA_ORIGIN,
  generateDayEntries,
  type DayContext,
  type DayEffects,
} from './generateDayEntries';
import { createRandom } from './random';

export interface LogRecords {
  entries: Entry[];
  vitalSamples: VitalSample[];
}

export interface LogOptions {
  seed: number;
  /** The log ends at the clock's current time. */
  clock: Clock;
  dayCount: number;
  /** The number of most recent days that have a glucose sample every five minutes. */
  glucoseDayCount: number;
}

const GLUCOSE_INTERVAL_MINUTES = 5;
const GLUCOSE_PEAK_MINUTES = [510, 805, 1200];

function generateVitals(day: DayContext, hasGlucose: boolean): VitalSampleDraft[] {
  const { random, previousDay, getTime } = day;
  const samples: [VitalMetric, minuteOfDay: number, value: number][] = [
    ['steps', 0, Math.round(8000 * Math.exp(random.sampleNormal(0, 0.25)))],
    ['spo2', 300, Math.min(100, Math.round(random.sampleNormal(97, 1)))],
    ['hrv', 370, Math.round(random.sampleNormal(54 - 5 * previousDay.drinkCount, 5))],
    ['rhr', 372, Math.round(random.sampleNormal(59, 2))],
    ['bodyTemp', 375, Math.round(10 * random.sampleNormal(36.6, 0.15)) / 10],
  ];
  for (const minuteOfDay of [540, 720, 900, 1100]) {
    samples.push(['hydration', minuteOfDay, random.pickItem([250, 330, 500, 750])]);
  }
  for (let minute = 0; hasGlucose && minute < minutesInDay; minute += GLUCOSE_INTERVAL_MINUTES) {
    const rises = GLUCOSE_PEAK_MINUTES.map((peak) => 38 * Math.exp(-(((minute - peak) / 45) ** 2)));
    samples.push(['glucose', minute, Math.round(random.sampleNormal(90 + Math.max(...rises), 2))]);
  }
  return samples.map(([metric, minuteOfDay, value]) => ({
    metric,
    value,
    time: getTime(minuteOfDay),
    source: 'import',
    dataOrigin: DEMO_DATA_ORIGIN,
  }));
}

/** Yields a realistic log one day at a time, oldest first. Nothing lies in the future. */
export function* generateLog(options: LogOptions): Generator<LogRecords> {
  const { seed, clock, dayCount, glucoseDayCount } = options;
  const random = createRandom(seed);
  const now = clock.getNow();
  const dates = listDates(getRangeEndingOn(getLocalDate(now), dayCount));
  let previousDay: DayEffects = { coffeeCount: 2, drinkCount: 0, hasDairy: false };

  for (const [dayIndex, date] of dates.entries()) {
    const day: DayContext = {
      random,
      dayIndex,
      previousDay,
      isWeekend: [0, 6].includes(getWeekdayIndex(date)),
      getTime: (minuteOfDay) => resolveWallClockTime(date, minuteOfDay, clock.getOffsetMinutes),
    };
    const { drafts, effects } = generateDayEntries(day);
    previousDay = effects;
    const entries = drafts.map((draft, index) =>
      createEntry(draft, `demo:${date}:${index}`, (draft.end ?? draft.start).instant),
    );
    const vitalSamples = generateVitals(day, dayIndex >= dayCount - glucoseDayCount).map(
      (draft, index) => {
        const id = draft.metric === 'steps' ? `steps:${date}` : `demo:${date}:${index}`;
        return createVitalSample({ ...draft, externalId: id }, id, draft.time.instant);
      },
    );
    yield {
      entries: entries.filter((entry) => entry.createdAt <= now.instant),
      vitalSamples: vitalSamples.filter((sample) => sample.at <= now.instant),
    };
  }
}
