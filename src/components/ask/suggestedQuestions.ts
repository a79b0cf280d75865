import type { Dimension } from '../../domain/dimensions';

export interface SuggestedQuestion {
  text: string;
  dimension: Dimension;
}

/** A suggestion only fills the field, so that a stray tap never sends the log. */
export const SUGGESTED_QUESTIONS: readonly SuggestedQuestion[] = [
  { text: 'What helps my sleep?', dimension: 'sleep' },
  { text: 'Which foods upset my gut?', dimension: 'gut' },
  { text: 'Does exercise lift my mood?', dimension: 'activity' },
  { text: 'Does my cycle affect my energy?', dimension: 'cycle' },
  { text: 'How was my week?', dimension: 'mood' },
];
