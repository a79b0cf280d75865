import type { Dimension } from '../dimensions';
import type { Quantity } from '../units/units';

/** What a metric's numbers mean, which decides how they are formatted and charted. */
export type MetricScale =
  /** Minutes. */
  | { kind: 'duration' }
  /** Minutes after midnight. */
  | { kind: 'timeOfDay' }
  /** 1 on a day with the tag, food or phase, otherwise 0. */
  | { kind: 'presence' }
  | { kind: 'score'; min: number; max: number }
  /** Stored in the base unit, and shown in the user's unit. */
  | { kind: 'quantity'; quantity: Quantity }
  | { kind: 'number'; unit: string; singularUnit?: string; fractionDigits: number };

export interface MetricDefinition {
  label: string;
  /** Supplies the color and the icon. */
  dimension: Dimension;
  scale: MetricScale;
  /** How several records of one day become one value. */
  aggregation: 'mean' | 'sum' | 'max';
  /**
   * The days without a record that count as 0; all others are null. `trackedDay` is a day with
   * any user-entered record, from the metric's first record on; `cycleTrackedDay` is such a day
   * from the first logged period on.
   */
  zeroOn?: 'trackedDay' | 'cycleTrackedDay' | 'mealDay' | 'moodDay' | 'phaseDay';
}

const DURATION = { kind: 'duration' } as const;
const TIME_OF_DAY = { kind: 'timeOfDay' } as const;
const RATING = { kind: 'score', min: 1, max: 5 } as const;
const SEVERITY = { kind: 'score', min: 0, max: 3 } as const;

const defineNumber = (unit: string, fractionDigits = 0): MetricScale => ({
  kind: 'number',
  unit,
  fractionDigits,
});
const defineCount = (singularUnit: string, unit: string): MetricScale => ({
  kind: 'number',
  unit,
  singularUnit,
  fractionDigits: 1,
});
const defineQuantity = (quantity: Quantity): MetricScale => ({ kind: 'quantity', quantity });

const SLEEP_TOTAL = { dimension: 'sleep', scale: DURATION, aggregation: 'sum' } as const;
const MOOD_RATING = { dimension: 'mood', scale: RATING, aggregation: 'mean' } as const;
const GUT_SEVERITY = { dimension: 'gut', scale: SEVERITY, aggregation: 'max' } as const;
const VITAL_MEAN = { dimension: 'vitals', aggregation: 'mean' } as const;
const SUBSTANCE_TOTAL = {
  dimension: 'substance',
  aggregation: 'sum',
  zeroOn: 'trackedDay',
} as const;
/** Milligrams, grams and doses cannot be added up, so these substances are counted in doses. */
const DOSE_TOTAL = { ...SUBSTANCE_TOTAL, scale: defineCount('dose', 'doses') };
const PRESENCE = { scale: { kind: 'presence' }, aggregation: 'max' } as const;

/** The metrics that every log has, in the order in which lists show them. */
export const FIXED_METRICS = {
  sleepMinutes: { label: 'Sleep', ...SLEEP_TOTAL },
  sleepQuality: { label: 'Sleep quality', dimension: 'sleep', scale: RATING, aggregation: 'mean' },
  asleepMinutes: { label: 'Time asleep', ...SLEEP_TOTAL },
  deepSleepMinutes: { label: 'Deep sleep', ...SLEEP_TOTAL },
  remSleepMinutes: { label: 'REM sleep', ...SLEEP_TOTAL },
  lightSleepMinutes: { label: 'Light sleep', ...SLEEP_TOTAL },
  awakeMinutes: { label: 'Time awake', ...SLEEP_TOTAL },
  mood: { label: 'Mood', ...MOOD_RATING },
  energy: { label: 'Energy', ...MOOD_RATING },
  stress: { label: 'Stress', ...MOOD_RATING },
  mealCount: {
    label: 'Meals',
    dimension: 'meal',
    scale: defineCount('meal', 'meals'),
    aggregation: 'sum',
  },
  lastMealTime: { label: 'Last meal', dimension: 'meal', scale: TIME_OF_DAY, aggregation: 'max' },
  activityMinutes: {
    label: 'Activity',
    dimension: 'activity',
    scale: DURATION,
    aggregation: 'sum',
    zeroOn: 'trackedDay',
  },
  steps: {
    label: 'Steps',
    dimension: 'activity',
    scale: defineNumber('steps'),
    aggregation: 'sum',
  },
  bloating: { label: 'Bloating', ...GUT_SEVERITY },
  gutPain: { label: 'Gut pain', ...GUT_SEVERITY },
  /** The distance from Bristol type 4, so that types 1 and 7 do not average to a normal day. */
  bristolDeviation: { label: 'Stool irregularity', ...GUT_SEVERITY, aggregation: 'mean' },
  caffeineMg: { label: 'Caffeine', ...SUBSTANCE_TOTAL, scale: defineNumber('mg') },
  lastCaffeineTime: {
    label: 'Last caffeine',
    dimension: 'substance',
    scale: TIME_OF_DAY,
    aggregation: 'max',
  },
  alcoholDrinks: { label: 'Alcohol', ...SUBSTANCE_TOTAL, scale: defineCount('drink', 'drinks') },
  nicotineDoses: { label: 'Nicotine', ...DOSE_TOTAL },
  cannabisDoses: { label: 'Cannabis', ...DOSE_TOTAL },
  weightKg: {
    label: 'Weight',
    dimension: 'weight',
    scale: defineQuantity('weight'),
    aggregation: 'mean',
  },
  hrv: { label: 'HRV', ...VITAL_MEAN, scale: defineNumber('ms') },
  rhr: { label: 'Resting heart rate', ...VITAL_MEAN, scale: defineNumber('bpm') },
  spo2: { label: 'Blood oxygen', ...VITAL_MEAN, scale: defineNumber('%', 1) },
  glucose: { label: 'Glucose', ...VITAL_MEAN, scale: defineQuantity('glucose') },
  bodyTemp: { label: 'Temperature', ...VITAL_MEAN, scale: defineQuantity('temperature') },
  hydration: {
    label: 'Water',
    dimension: 'vitals',
    scale: defineQuantity('volume'),
    aggregation: 'sum',
  },
} satisfies Record<string, MetricDefinition>;

/** Metrics with the id `<family>.<name>`: one for each tag, food, substance or cycle phase. */
export const METRIC_FAMILIES = {
  factor: { dimension: 'mood', ...PRESENCE, zeroOn: 'moodDay' },
  trigger: { dimension: 'meal', ...PRESENCE, zeroOn: 'mealDay' },
  food: { dimension: 'meal', ...PRESENCE, zeroOn: 'mealDay' },
  substance: DOSE_TOTAL,
  phase: { dimension: 'cycle', ...PRESENCE, zeroOn: 'phaseDay' },
  symptom: { dimension: 'cycle', ...PRESENCE, zeroOn: 'cycleTrackedDay' },
} satisfies Record<string, Omit<MetricDefinition, 'label'>>;
