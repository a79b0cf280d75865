import type { FixedMetricId, Metric, MetricFamily } from '../metrics/metric';

/**
 * Metrics of one group come from one form or sensor, or are consumed together, so a link between
 * them says nothing new. The order is that of a day, and gives a same-day link its direction: the
 * night and the morning's readings, then what the user does, then how the user feels.
 */
export const METRIC_GROUPS = [
  'phase',
  'sleep',
  'heart',
  'oxygen',
  'temperature',
  'weight',
  'factor',
  'intake',
  'activity',
  'water',
  'glucose',
  'stress',
  'gut',
  'symptom',
  'mood',
] as const;
export type MetricGroup = (typeof METRIC_GROUPS)[number];

const GROUPS_BY_METRIC: Record<FixedMetricId | MetricFamily, MetricGroup> = {
  phase: 'phase',
  sleepMinutes: 'sleep',
  sleepQuality: 'sleep',
  asleepMinutes: 'sleep',
  deepSleepMinutes: 'sleep',
  remSleepMinutes: 'sleep',
  lightSleepMinutes: 'sleep',
  awakeMinutes: 'sleep',
  hrv: 'heart',
  rhr: 'heart',
  spo2: 'oxygen',
  bodyTemp: 'temperature',
  weightKg: 'weight',
  factor: 'factor',
  mealCount: 'intake',
  lastMealTime: 'intake',
  trigger: 'intake',
  food: 'intake',
  caffeineMg: 'intake',
  lastCaffeineTime: 'intake',
  alcoholDrinks: 'intake',
  nicotineDoses: 'intake',
  cannabisDoses: 'intake',
  substance: 'intake',
  activityMinutes: 'activity',
  steps: 'activity',
  hydration: 'water',
  glucose: 'glucose',
  stress: 'stress',
  bloating: 'gut',
  gutPain: 'gut',
  bristolDeviation: 'gut',
  symptom: 'symptom',
  mood: 'mood',
  energy: 'mood',
};

export function getMetricGroup({ id, family }: Metric): MetricGroup {
  return GROUPS_BY_METRIC[family ?? (id as FixedMetricId)];
}

/** Stress is rated on the mood form, and cycle symptoms repeat the gut and mood ratings. */
const OVERLAPPING_GROUPS: Partial<Record<MetricGroup, readonly MetricGroup[]>> = {
  stress: ['mood'],
  symptom: ['phase', 'gut', 'mood', 'stress'],
};

/** Tests whether a link between the two groups would be trivial or circular. */
export function areGroupsOverlapping(first: MetricGroup, second: MetricGroup): boolean {
  return (
    first === second ||
    Boolean(
      OVERLAPPING_GROUPS[first]?.includes(second) || OVERLAPPING_GROUPS[second]?.includes(first),
    )
  );
}
