import { z } from 'zod';
import type { GetOffsetMinutes, Instant, ZonedTime } from '../dates/zonedTime';
import type { EntryType } from '../dimensions';
import { getStartTime, type EntryBase, type EntryDraft, type EntryOf } from '../entries/entry';
import type { EntryDetails } from '../entries/entryDetails';
import type { Formatter } from '../format/formatter';
import { createPastTimeSchema } from './timeInput';

/** What a form's first values are computed from. */
export interface EntryFormContext<Type extends EntryType> {
  /** The entry being edited, or null for a new one. */
  entry: EntryOf<Type> | null;
  /** The latest entries of this type, newest first. */
  recentEntries: EntryOf<Type>[];
  /** The time of a new entry. */
  defaultTime: ZonedTime;
  now: Instant;
  getOffsetMinutes: GetOffsetMinutes;
  formatter: Formatter;
}

export interface CommonFormValues {
  start: ZonedTime;
  note: string;
}

export interface EntryFormValues<DetailsInput> extends CommonFormValues {
  details: DetailsInput;
}

/** Builds the schema that turns a form's values into a draft, as of the moment of saving. */
export type CreateFormSchema<Values, Draft = EntryDraft> = (
  now: Instant,
) => z.ZodType<Draft, Values>;

export const noteInputSchema = z.string().transform((note) => note.trim() || null);

export function defineEntryFormSchema<Details extends EntryDetails, DetailsInput>(
  details: z.ZodType<Details, DetailsInput>,
): CreateFormSchema<EntryFormValues<DetailsInput>, EntryDraft<Details>> {
  return (now) => z.object({ start: createPastTimeSchema(now), note: noteInputSchema, details });
}

export function createCommonValues(context: {
  entry: EntryBase | null;
  defaultTime: ZonedTime;
}): CommonFormValues {
  const { entry, defaultTime } = context;
  return { start: entry ? getStartTime(entry) : defaultTime, note: entry?.note ?? '' };
}
