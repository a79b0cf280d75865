import { z } from 'zod';
import { activitySchema } from '../entries/entryDetails';
import { ACTIVITY_KINDS } from '../entries/entryLabels';
import { isUserEntered } from '../recordSource';
import {
  createCommonValues,
  defineEntryFormSchema,
  type EntryFormContext,
  type EntryFormValues,
} from './entryForm';
import { numberInputSchema } from './numberInput';
import { createTagInput, tagInputSchema } from './tagInput';

export const DEFAULT_ACTIVITY_MINUTES = 30;

const detailsInputSchema = z
  .object({
    ...activitySchema.shape,
    kind: tagInputSchema.transform((kinds) => kinds[0] ?? ''),
    minutes: numberInputSchema,
  })
  .pipe(activitySchema);

export type ActivityFormValues = EntryFormValues<z.input<typeof detailsInputSchema>>;

export const createActivityFormSchema = defineEntryFormSchema(detailsInputSchema);

export function createActivityFormValues(
  context: EntryFormContext<'activity'>,
): ActivityFormValues {
  const { entry, recentEntries } = context;
  const typedActivities = recentEntries.filter(isUserEntered);
  const template = entry ?? typedActivities[0];
  const recentKinds = typedActivities.map((activity) => activity.kind);
  return {
    ...createCommonValues(context),
    details: {
      type: 'activity',
      kind: createTagInput(ACTIVITY_KINDS, recentKinds, template && [template.kind]),
      minutes: String(template?.minutes ?? DEFAULT_ACTIVITY_MINUTES),
      intensity: entry?.intensity ?? null,
      steps: entry?.steps ?? null,
    },
  };
}
