import { z } from 'zod';
import { getElapsedMinutes, type ZonedTime } from '../dates/zonedTime';
import { getDisplayTime, getStartTime, type DetailsOf } from '../entries/entry';
import { sleepSchema } from '../entries/entryDetails';
import {
  noteInputSchema,
  type CreateFormSchema,
  type EntryFormContext,
  type EntryFormValues,
} from './entryForm';
import { getDefaultSleepTimes, type SleepTimes } from './sleepTimes';
import { createPastTimeSchema } from './timeInput';

const detailsInputSchema = sleepSchema.omit({ durationMin: true });

export type SleepFormValues = EntryFormValues<Omit<DetailsOf<'sleep'>, 'durationMin'>> & SleepTimes;

export function getSleepDurationMin({ start, end }: SleepTimes): number {
  return Math.round(getElapsedMinutes(start.instant, end.instant));
}

export const createSleepFormSchema: CreateFormSchema<SleepFormValues> = (now) =>
  z
    .object({
      start: z.custom<ZonedTime>(),
      end: createPastTimeSchema(now),
      note: noteInputSchema,
      details: detailsInputSchema,
    })
    .superRefine((times, context) => {
      const durationMin = getSleepDurationMin(times);
      const message =
        durationMin === 0
          ? 'Bedtime and wake-up time are the same. Change one of them.'
          : sleepSchema.shape.durationMin.safeParse(durationMin).error?.issues[0]?.message;
      if (message) context.addIssue({ code: 'custom', path: ['end'], message });
    })
    .transform(({ start, end, note, details }) => {
      const stages = details.stages.filter(
        (stage) => stage.startAt >= start.instant && stage.endAt <= end.instant,
      );
      const durationMin = getSleepDurationMin({ start, end });
      return { start, end, note, details: { ...details, stages, durationMin } };
    });

export function createSleepFormValues(context: EntryFormContext<'sleep'>): SleepFormValues {
  const { entry } = context;
  const times = entry
    ? { start: getStartTime(entry), end: getDisplayTime(entry) }
    : getDefaultSleepTimes(context);
  return {
    ...times,
    note: entry?.note ?? '',
    details: { type: 'sleep', stages: entry?.stages ?? [], quality: entry?.quality ?? null },
  };
}
