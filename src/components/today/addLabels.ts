import type { Dimension } from '../../domain/dimensions';

/** The label of the button that opens each dimension's form. */
export const ADD_LABELS: Record<Dimension, string> = {
  sleep: 'Add sleep',
  mood: 'Add mood',
  meal: 'Add meal',
  activity: 'Add activity',
  gut: 'Add gut entry',
  substance: 'Add substance',
  cycle: 'Add period or symptoms',
  weight: 'Add weight',
  vitals: 'Add water or temperature',
};
