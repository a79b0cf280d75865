import { capitalizeLabel, normalizeLabel } from '../text/labels';
import type { CycleEventKind } from './entryDetails';

/** The words for each value of a scale, keyed by the stored number. */
export type ScaleLabels = Readonly<Record<number, string>>;

export const MOOD_LABELS: ScaleLabels = { 1: 'Awful', 2: 'Low', 3: 'Okay', 4: 'Good', 5: 'Great' };
export const MOOD_SCORES = Object.keys(MOOD_LABELS).map(Number);
export const ENERGY_LABELS: ScaleLabels = {
  1: 'Drained',
  2: 'Tired',
  3: 'Steady',
  4: 'Lively',
  5: 'Energized',
};
export const STRESS_LABELS: ScaleLabels = {
  1: 'Calm',
  2: 'Mild',
  3: 'Moderate',
  4: 'High',
  5: 'Intense',
};
export const SLEEP_QUALITY_LABELS: ScaleLabels = {
  1: 'Very poor',
  2: 'Poor',
  3: 'Fair',
  4: 'Good',
  5: 'Excellent',
};
export const SEVERITY_LABELS: ScaleLabels = { 0: 'None', 1: 'Mild', 2: 'Moderate', 3: 'Severe' };
export const FLOW_LABELS: ScaleLabels = {
  0: 'None',
  1: 'Spotting',
  2: 'Light',
  3: 'Medium',
  4: 'Heavy',
};
export const BRISTOL_LABELS: ScaleLabels = {
  1: 'Separate hard lumps',
  2: 'Lumpy and firm',
  3: 'Firm, with cracks',
  4: 'Smooth and soft',
  5: 'Soft blobs',
  6: 'Mushy',
  7: 'Watery',
};

export const CYCLE_EVENT_LABELS: Record<CycleEventKind, string> = {
  periodStart: 'Period started',
  periodEnd: 'Period ended',
  spotting: 'Spotting',
  symptom: 'Flow and symptoms',
};

// Built-in tags are stored exactly as written here; the user's own tags are stored as typed.
export const TRIGGER_TAGS = ['dairy', 'gluten', 'high-FODMAP', 'fried', 'spicy', 'other'] as const;
export const MOOD_FACTORS = [
  'work',
  'family',
  'friends',
  'sleep',
  'exercise',
  'weather',
  'money',
  'health',
] as const;
export const CYCLE_SYMPTOMS = [
  'cramps',
  'headache',
  'backache',
  'bloating',
  'tender breasts',
  'nausea',
  'fatigue',
  'acne',
  'cravings',
  'mood swings',
] as const;
export const ACTIVITY_KINDS = [
  'walk',
  'run',
  'cycling',
  'strength',
  'yoga',
  'swim',
  'hike',
  'sport',
] as const;

/** Returns a tag, or a normalized tag key, as a chip or heading shows it. */
export function formatTag(tag: string): string {
  const builtInTag = TRIGGER_TAGS.find((trigger) => normalizeLabel(trigger) === tag);
  return capitalizeLabel(builtInTag ?? tag);
}
