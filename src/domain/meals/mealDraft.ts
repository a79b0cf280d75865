import type { MealType } from '../entries/entryDetails';
import type { MealContent } from './mealContent';

/** A photo that exists in memory only, unless it is kept when its meal is saved. */
export interface NewPhoto {
  jpegBase64: string;
  isKept: boolean;
}

/** What the voice or photo screen passes to the meal form for review. */
export interface MealDraft extends MealContent {
  source: 'voice' | 'photo';
  isFromAi: boolean;
  /** Set if the user named it: "eggs for breakfast". */
  mealType?: MealType;
  photo?: NewPhoto;
}

export function createJpegDataUri(jpegBase64: string): string {
  return `data:image/jpeg;base64,${jpegBase64}`;
}
