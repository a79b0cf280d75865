import { z } from 'zod';
import { moodSchema } from '../entries/entryDetails';
import { MOOD_FACTORS } from '../entries/entryLabels';
import {
  createCommonValues,
  defineEntryFormSchema,
  type EntryFormContext,
  type EntryFormValues,
} from './entryForm';
import { createTagInput, tagInputSchema } from './tagInput';

const detailsInputSchema = z
  .object({ ...moodSchema.shape, mood: z.number().nullable(), factors: tagInputSchema })
  .pipe(moodSchema);

export type MoodFormValues = EntryFormValues<z.input<typeof detailsInputSchema>>;

export const createMoodFormSchema = defineEntryFormSchema(detailsInputSchema);

export function createMoodFormValues(context: EntryFormContext<'mood'>): MoodFormValues {
  const { entry, recentEntries } = context;
  const recentFactors = recentEntries.flatMap((mood) => mood.factors);
  return {
    ...createCommonValues(context),
    details: {
      type: 'mood',
      mood: entry?.mood ?? null,
      energy: entry?.energy ?? null,
      stress: entry?.stress ?? null,
      factors: createTagInput(MOOD_FACTORS, recentFactors, entry?.factors),
    },
  };
}
