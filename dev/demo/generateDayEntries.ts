import { addMinutes, getElapsedMinutes, type ZonedTime } from '../../src/domain/dates/zonedTime';
import type { EntryDraft } from '../../src/domain/entries/entry';
import type { MealType, SleepStage } from '../../src/domain/entries/entryDetails';
import { listDemoMeals } from './demoMeals';
import type { Random } from './random';

export const DEMO_DATA_ORIGIN = 'com.fitbit.FitbitMobile';

/** What a day's behavior passes on to the next day. */
export interface DayEffects {
  coffeeCount: number;
  drinkCount: number;
  hasDairy: boolean;
}

export interface DayContext {
  random: Random;
  dayIndex: number;
  isWeekend: boolean;
  previousDay: DayEffects;
  /** Returns the time at minuteOfDay; a negative value is on the evening before. */
  getTime: (minuteOfDay: number) => ZonedTime;
}

const CYCLE_LENGTH_DAYS = 29;
const SLEEP_CYCLE: [SleepStage, minutes: number][] = [
  ['light', 30],
  ['deep', 19],
  ['light', 22],
  ['rem', 21],
  ['awake', 4],
];

function clampToInteger(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, Math.round(value)));
}

function pickTimeNear({ random, getTime }: DayContext, hour: number): ZonedTime {
  return getTime(Math.round(hour * 60 + (random.sampleUniform() - 0.5) * 50));
}

function generateSleep({ random, isWeekend, previousDay, getTime }: DayContext): EntryDraft {
  const minutes = Math.round(random.sampleNormal(490 - 27 * previousDay.coffeeCount, 26));
  const wakeMinute = (isWeekend ? 410 : 380) + Math.round(random.sampleUniform() * 35);
  const [start, end] = [getTime(wakeMinute - minutes), getTime(wakeMinute)];
  const stages = [];
  for (let startAt = start.instant; startAt < end.instant;) {
    for (const [stage, typicalMinutes] of SLEEP_CYCLE) {
      const stageEndAt = addMinutes(
        startAt,
        Math.ceil(typicalMinutes * (0.5 + random.sampleUniform())),
      );
      const endAt = stageEndAt < end.instant ? stageEndAt : end.instant;
      if (startAt < endAt) stages.push({ stage, startAt, endAt });
      startAt = endAt;
    }
  }
  const durationMin = getElapsedMinutes(start.instant, end.instant);
  const quality = clampToInteger(
    random.sampleNormal(3.6 - 0.2 * previousDay.drinkCount, 0.8),
    1,
    5,
  );
  const details = { type: 'sleep', durationMin, stages, quality } as const;
  return { details, start, end, source: 'import', dataOrigin: DEMO_DATA_ORIGIN };
}

function generateMeals(day: DayContext): EntryDraft[] {
  const hours: [MealType, number][] = [
    ['breakfast', 7.7],
    ['lunch', 12.6],
    ['snack', 15.8],
    ['dinner', 19.2],
  ];
  return hours
    .filter(([mealType]) => mealType !== 'snack' || day.random.sampleBoolean(0.6))
    .map(([mealType, hour]) => ({
      details: day.random.pickItem(listDemoMeals(mealType)),
      start: pickTimeNear(day, hour),
      source: day.random.pickItem(['manual', 'manual', 'manual', 'voice', 'photo'] as const),
    }));
}

function generateDrinks(day: DayContext, { coffeeCount, drinkCount }: DayEffects): EntryDraft[] {
  const drinks: EntryDraft[] = [8.2, 14, 10.5, 16.5].slice(0, coffeeCount).map((hour) => ({
    details: { type: 'substance', kind: 'caffeine', name: 'Coffee', amount: 1, unit: 'cup' },
    start: pickTimeNear(day, hour),
  }));
  if (drinkCount === 0) return drinks;
  const wine = { kind: 'alcohol', name: 'Wine', amount: drinkCount, unit: 'drink' } as const;
  return [...drinks, { details: { type: 'substance', ...wine }, start: pickTimeNear(day, 20.5) }];
}

function generateActivity(day: DayContext): EntryDraft {
  const [kind, minutes, intensity] = day.random.pickItem([
    ['walk', 30, 'low'],
    ['walk', 30, 'low'],
    ['run', 48, 'high'],
    ['yoga', 25, 'low'],
    ['strength', 45, 'moderate'],
  ] as const);
  const details = { type: 'activity', kind, minutes, intensity, steps: null } as const;
  return { details, start: pickTimeNear(day, 17.2) };
}

function generateMood(day: DayContext, hour: number, isActive: boolean): EntryDraft {
  const { random, isWeekend } = day;
  const sampleScore = (mean: number): number =>
    clampToInteger(random.sampleNormal(mean, 0.7), 1, 5);
  const factor = isWeekend ? random.pickItem(['family', 'friends']) : 'work';
  return {
    details: {
      type: 'mood',
      mood: sampleScore(isActive ? 3.95 : 3.2),
      energy: sampleScore(3.2),
      stress: sampleScore(isWeekend ? 1.9 : 2.6),
      factors: random.sampleBoolean(0.4) ? [factor] : [],
    },
    start: pickTimeNear(day, hour),
    note: random.sampleBoolean(0.06) ? 'Took a long break outside and it helped.' : null,
  };
}

function generateBodyEntries(day: DayContext): EntryDraft[] {
  const { random, dayIndex, previousDay } = day;
  const gut = {
    bristol: clampToInteger(random.sampleNormal(3.9, 0.8), 1, 7),
    bloating: clampToInteger(random.sampleNormal(previousDay.hasDairy ? 1.5 : 0.3, 0.6), 0, 3),
    pain: clampToInteger(random.sampleNormal(0, 0.5), 0, 3),
  };
  const valueKg = Math.round(10 * random.sampleNormal(64.6 + Math.cos(dayIndex / 45), 0.2)) / 10;
  const drafts: EntryDraft[] = [
    { details: { type: 'gut', ...gut }, start: pickTimeNear(day, 9.5) },
  ];
  if (random.sampleBoolean(0.7)) {
    drafts.push({ details: { type: 'weight', valueKg }, start: pickTimeNear(day, 7.4) });
  }
  const cycleDay = ((dayIndex + 7) % CYCLE_LENGTH_DAYS) + 1;
  if (cycleDay === 1 || cycleDay === 5) {
    const event =
      cycleDay === 1
        ? ({ kind: 'periodStart', flow: 3 } as const)
        : ({ kind: 'periodEnd', flow: 1 } as const);
    const symptoms = cycleDay === 1 ? ['cramps'] : [];
    drafts.push({ details: { type: 'cycle', ...event, symptoms }, start: pickTimeNear(day, 8.5) });
  }
  return drafts;
}

/**
 * Generates one day with three true links: coffee shortens the next night, dairy raises the next
 * day's bloating, and activity lifts mood.
 */
export function generateDayEntries(day: DayContext): { drafts: EntryDraft[]; effects: DayEffects } {
  const { random } = day;
  const meals = generateMeals(day);
  const effects = {
    coffeeCount: random.pickItem([1, 1, 2, 2, 2, 3, 3, 4]),
    drinkCount: random.sampleBoolean(day.isWeekend ? 0.45 : 0.15) ? random.pickItem([1, 2, 3]) : 0,
    hasDairy: meals.some(
      ({ details }) => details.type === 'meal' && details.triggerTags.includes('dairy'),
    ),
  };
  const isActive = random.sampleBoolean(0.6);
  const drafts = [
    generateSleep(day),
    ...meals,
    ...generateDrinks(day, effects),
    ...(isActive ? [generateActivity(day)] : []),
    generateMood(day, 11.5, isActive),
    generateMood(day, 18.6, isActive),
    ...generateBodyEntries(day),
  ];
  return { drafts, effects };
}
