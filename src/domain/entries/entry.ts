import { z } from 'zod';
import { localDateSchema } from '../dates/localDate';
import {
  getLocalDate,
  instantSchema,
  offsetMinutesSchema,
  type Instant,
  type ZonedTime,
} from '../dates/zonedTime';
import type { EntryType } from '../dimensions';
import { RECORD_SOURCES, type RecordSource } from '../recordSource';
import { entryDetailsSchema, type EntryDetails } from './entryDetails';

const entryBaseSchema = z.object({
  id: z.string().min(1),
  startAt: instantSchema,
  startOffsetMinutes: offsetMinutesSchema,
  endAt: instantSchema.nullable(),
  endOffsetMinutes: offsetMinutesSchema.nullable(),
  /** Fixed at write time: the date of the end for sleep, of the start for every other type. */
  localDate: localDateSchema,
  source: z.enum(RECORD_SOURCES),
  externalId: z.string().nullable(),
  /** Package name of the app that wrote an imported record to Health Connect. */
  dataOrigin: z.string().nullable(),
  /** Set by the user on an imported entry; a sync never writes it. */
  isHidden: z.boolean(),
  note: z.string().nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const entrySchema = entryBaseSchema.and(entryDetailsSchema);

export type EntryBase = z.infer<typeof entryBaseSchema>;
export type Entry = EntryBase & EntryDetails;
export type EntryOf<Type extends EntryType> = Extract<Entry, { type: Type }>;
export type DetailsOf<Type extends EntryType> = Extract<EntryDetails, { type: Type }>;

export interface EntryDraft<Details extends EntryDetails = EntryDetails> {
  details: Details;
  start: ZonedTime;
  end?: ZonedTime | null;
  note?: string | null;
  /** Defaults to `manual`. */
  source?: RecordSource;
  externalId?: string | null;
  dataOrigin?: string | null;
}

export function createEntry<Details extends EntryDetails>(
  draft: EntryDraft<Details>,
  id: string,
  now: Instant,
): EntryBase & Details {
  const { details, start, end } = draft;
  return {
    id,
    startAt: start.instant,
    startOffsetMinutes: start.offsetMinutes,
    endAt: end?.instant ?? null,
    endOffsetMinutes: end?.offsetMinutes ?? null,
    localDate: getLocalDate(details.type === 'sleep' && end ? end : start),
    source: draft.source ?? 'manual',
    externalId: draft.externalId ?? null,
    dataOrigin: draft.dataOrigin ?? null,
    isHidden: false,
    note: draft.note ?? null,
    createdAt: now,
    updatedAt: now,
    ...details,
  };
}

export function getStartTime(entry: EntryBase): ZonedTime {
  return { instant: entry.startAt, offsetMinutes: entry.startOffsetMinutes };
}

export function getEndTime(entry: EntryBase): ZonedTime | null {
  if (entry.endAt === null) return null;
  return {
    instant: entry.endAt,
    offsetMinutes: entry.endOffsetMinutes ?? entry.startOffsetMinutes,
  };
}

/** Returns the time that determines the entry's `localDate`, which lists show beside it. */
export function getDisplayTime(entry: Entry): ZonedTime {
  return (entry.type === 'sleep' && getEndTime(entry)) || getStartTime(entry);
}

export function filterEntriesByType<Type extends EntryType>(
  entries: readonly Entry[],
  type: Type,
): EntryOf<Type>[] {
  return entries.filter((entry): entry is EntryOf<Type> => entry.type === type);
}
