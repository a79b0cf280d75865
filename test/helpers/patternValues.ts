import { createRandom, type Random } from '../../dev/demo/random';
import { getRangeEndingOn, listDates } from '../../src/domain/dates/localDate';
import { findPatterns } from '../../src/domain/patterns/scanPatterns';

export type Day = Record<string, number | null>;

/** Builds daily values from a function that returns each day's values. */
export function generateValues(
  dayCount: number,
  generateDay: (random: Random, previousDay: Day, index: number) => Day,
) {
  const random = createRandom(1);
  const dates = listDates(getRangeEndingOn('2026-04-07', dayCount));
  const days: Day[] = [];
  dates.forEach((_, index) => days.push(generateDay(random, days.at(-1) ?? {}, index)));
  const ids = Object.keys(days[0]);
  return { dates, series: Object.fromEntries(ids.map((id) => [id, days.map((day) => day[id])])) };
}

export const scanValues = (dailyValues) => findPatterns({ dailyValues, entries: [] });

/** Each 100 mg of caffeine costs 40 minutes of that night's sleep. */
export function generateCaffeineDay(random: Random, previousDay: Day) {
  return {
    caffeineMg: random.pickItem([95, 190, 285, 380]),
    sleepMinutes: random.sampleNormal(520 - 0.4 * (previousDay.caffeineMg ?? 190), 20),
  };
}
