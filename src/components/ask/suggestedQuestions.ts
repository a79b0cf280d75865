import type { Dimension } from '../../domain/dimensions';

export interface SuggestedQuestion {
  text: string;
  dimension: Dimension;
}

/** None mentions notes, since a suggestion is sent without the notes chip. */
export const SUGGESTED_QUESTIONS: readonly SuggestedQuestion[] = [
  { text: 'What helps my sleep?', dimension: 'sleep' },
  { text: 'Which foods upset my gut?', dimension: 'gut' },
  { text: 'Does exercise lift my mood?', dimension: 'activity' },
  { text: 'Does my cycle affect my energy?', dimension: 'cycle' },
  { text: 'How was my week?', dimension: 'mood' },
];
