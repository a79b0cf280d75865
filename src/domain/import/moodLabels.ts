import type { EntryOf } from '../entries/entry';
import { normalizeLabel } from '../text/labels';
import type { LabeledMood } from './csvImport';

/** Scores from 1 to 5, keyed by normalized label. */
export type MoodScores = ReadonlyMap<string, number>;

export interface MoodLabelCount {
  key: string;
  /** The first spelling in the file. */
  label: string;
  entryCount: number;
}

/** Daylio's built-in moods in English, Italian, French and German, worst first. */
const BUILT_IN_LABELS = [
  ['awful', 'bad', 'meh', 'good', 'rad'],
  ['malissimo', 'male', 'così così', 'bene', 'alla grande'],
  ['horrible', 'mauvais', 'mouais', 'bien', 'super'],
  ['lausig', 'schlecht', 'ok', 'gut', 'super'],
];

export const BUILT_IN_MOOD_SCORES: MoodScores = new Map(
  BUILT_IN_LABELS.flatMap((labels) => labels.map((label, index) => [label, index + 1] as const)),
);

/** Returns each distinct label, in order of first appearance. */
export function countMoodLabels(labeledMoods: readonly LabeledMood[]): MoodLabelCount[] {
  const countsByKey = new Map<string, MoodLabelCount>();
  for (const { moodLabel } of labeledMoods) {
    const key = normalizeLabel(moodLabel);
    const labelCount = countsByKey.get(key) ?? { key, label: moodLabel, entryCount: 0 };
    labelCount.entryCount += 1;
    countsByKey.set(key, labelCount);
  }
  return [...countsByKey.values()];
}

export function findMoodScore(moodLabel: string, scores: MoodScores): number | null {
  return scores.get(normalizeLabel(moodLabel)) ?? null;
}

export function applyMoodScores(
  labeledMoods: readonly LabeledMood[],
  scores: MoodScores,
): EntryOf<'mood'>[] {
  return labeledMoods.map(({ moodLabel, ...entry }) => {
    const mood = findMoodScore(moodLabel, scores);
    if (mood === null) throw new RangeError('scores must have a value for every moodLabel');
    return { ...entry, mood };
  });
}
