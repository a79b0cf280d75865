import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Dimension } from '../domain/dimensions';

export type IconName = keyof typeof Ionicons.glyphMap;

export const DIMENSION_ICONS: Record<Dimension, IconName> = {
  sleep: 'moon',
  mood: 'happy',
  meal: 'restaurant',
  activity: 'walk',
  gut: 'leaf',
  substance: 'cafe',
  cycle: 'flower',
  weight: 'scale',
  vitals: 'pulse',
};
