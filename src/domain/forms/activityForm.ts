import { z } from 'zod';
import { addMinutes, getMinuteOfDay, type ZonedTime } from '../dates/zonedTime';
import { activitySchema } from '../entries/entryDetails';
import { ACTIVITY_KINDS } from '../entries/entryLabels';
import { isUserEntered } from '../recordSource';
import {
  createCommonValues,
  defineEntryFormSchema,
  type EntryFormContext,
  type EntryFormValues,
} from './entryForm';
import { numberInputSchema, parseNumberInput } from './numberInput';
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

/** Returns the minutes that text holds, or null if they are not a valid duration. */
export function parseActivityMinutes(text: string): number | null {
  return activitySchema.shape.minutes.safeParse(parseNumberInput(text)).data ?? null;
}

/**
 * A new activity has just ended, so that it overlaps a wearable's copy and counts once. It starts
 * no earlier than midnight, to stay on the form's day.
 */
export function suggestActivityStart(end: ZonedTime, minutes: number): ZonedTime {
  return { ...end, instant: addMinutes(end.instant, -Math.min(minutes, getMinuteOfDay(end))) };
}

export function createActivityFormValues(
  context: EntryFormContext<'activity'>,
): ActivityFormValues {
  const { entry, recentEntries } = context;
  const typedActivities = recentEntries.filter(isUserEntered);
  const template = entry ?? typedActivities[0];
  const recentKinds = typedActivities.map((activity) => activity.kind);
  const minutes = template?.minutes ?? DEFAULT_ACTIVITY_MINUTES;
  const defaultTime = suggestActivityStart(context.defaultTime, minutes);
  return {
    ...createCommonValues({ entry, defaultTime }),
    details: {
      type: 'activity',
      kind: createTagInput(ACTIVITY_KINDS, recentKinds, template && [template.kind]),
      minutes: String(minutes),
      intensity: entry?.intensity ?? null,
      steps: entry?.steps ?? null,
    },
  };
}
