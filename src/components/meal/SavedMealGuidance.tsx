import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { EntryOf } from '../../domain/entries/entry';
import { isMealUnchanged, type MealFormValues } from '../../domain/forms/mealForm';
import { useCurrentEntry } from '../../hooks/useCurrentEntry';
import { GutGuidanceCard } from './GutGuidanceCard';

/** Guidance describes the stored meal, so the form shows it only while the two are the same. */
export function SavedMealGuidance({ meal }: { meal: EntryOf<'meal'> }): ReactNode {
  const currentMeal = useCurrentEntry(meal);
  const details = useWatch<MealFormValues, 'details'>({ name: 'details' });
  return isMealUnchanged(details, meal) && <GutGuidanceCard meal={currentMeal} />;
}
