export const ENTRY_TYPES = [
  'meal',
  'mood',
  'sleep',
  'activity',
  'gut',
  'substance',
  'cycle',
  'weight',
] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

/** The areas of the log in the order of Today's tiles. Each has one color and one icon. */
export const DIMENSIONS = [
  'sleep',
  'mood',
  'meal',
  'activity',
  'gut',
  'substance',
  'cycle',
  'weight',
  'vitals',
] as const;
export type Dimension = (typeof DIMENSIONS)[number];

export const DIMENSION_LABELS: Record<Dimension, { singular: string; plural: string }> = {
  sleep: { singular: 'Sleep', plural: 'Sleep' },
  mood: { singular: 'Mood', plural: 'Mood' },
  meal: { singular: 'Meal', plural: 'Meals' },
  activity: { singular: 'Activity', plural: 'Activity' },
  gut: { singular: 'Gut', plural: 'Gut' },
  substance: { singular: 'Substance', plural: 'Substances' },
  cycle: { singular: 'Cycle', plural: 'Cycle' },
  weight: { singular: 'Weight', plural: 'Weight' },
  vitals: { singular: 'Vitals', plural: 'Vitals' },
};
