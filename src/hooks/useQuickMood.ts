import { useState } from 'react';
import { createSerialQueue } from '../domain/createSerialQueue';
import { MOOD_LABELS } from '../domain/entries/entryLabels';
import { saveQuickMood, type QuickMood } from '../usecases/saveQuickMood';
import { useUndoableWrite } from './useUndoableWrite';

/** Returns a function that saves a one-tap mood. Calls are queued, so the last tap wins. */
export function useQuickMood(): (mood: QuickMood) => void {
  const [enqueueTask] = useState(createSerialQueue);
  const writeMood = useUndoableWrite(
    saveQuickMood,
    ({ score }) => `Mood saved: ${MOOD_LABELS[score]}`,
  );
  return (mood) => void enqueueTask(() => writeMood(mood));
}
