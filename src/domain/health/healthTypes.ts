import type { Settings } from '../settings';

/** The kinds of record that Tessera reads from Health Connect, in display and sync order. */
export const HEALTH_TYPES = [
  'sleep',
  'steps',
  'exercise',
  'weight',
  'period',
  'hrv',
  'rhr',
  'spo2',
  'bodyTemp',
  'hydration',
  'glucose',
] as const;
export type HealthType = (typeof HEALTH_TYPES)[number];

export const HEALTH_TYPE_LABELS: Record<HealthType, string> = {
  sleep: 'Sleep',
  steps: 'Steps',
  exercise: 'Workouts',
  weight: 'Weight',
  period: 'Periods',
  hrv: 'Heart rate variability',
  rhr: 'Resting heart rate',
  spo2: 'Blood oxygen',
  bodyTemp: 'Body temperature',
  hydration: 'Water',
  glucose: 'Blood glucose',
};

export function listOfferedTypes(cycleEnabled: boolean): HealthType[] {
  return HEALTH_TYPES.filter((type) => cycleEnabled || type !== 'period');
}

/** Returns the types that the user turned on in Tessera. Health Connect may not grant them all. */
export function listEnabledTypes(
  settings: Pick<Settings, 'grantedTypes' | 'cycleEnabled'>,
): HealthType[] {
  return listOfferedTypes(settings.cycleEnabled).filter((type) =>
    settings.grantedTypes.includes(type),
  );
}
