import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { useServices } from '../context/ServicesContext';
import type { Transaction } from '../db/database';
import { findEntry } from '../db/queries/entries';
import { listLatestEntries } from '../db/queries/latestEntries';
import { findVitalSample } from '../db/queries/vitalSamples';
import type { EntryType } from '../domain/dimensions';
import type { Entry } from '../domain/entries/entry';
import { isTypedVitalSample, type TypedVitalSample } from '../domain/forms/vitalForm';
import { useSetting } from './useSettings';
import { useToday } from './useToday';

/** How many entries a form's defaults and suggestions come from. */
const RECENT_ENTRY_COUNTS: Record<EntryType, number> = {
  meal: 200,
  mood: 200,
  sleep: 14,
  activity: 100,
  gut: 0,
  substance: 200,
  cycle: 100,
  weight: 30,
};

export interface EntryFormData {
  type: EntryType;
  entry: Entry | null;
  recentEntries: Entry[];
}

/** Reads once for each opened form, so that no later write or failed read replaces its input. */
function useSnapshot<Data>(
  key: string | undefined,
  readData: (transaction: Transaction) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['form', useId(), key],
    queryFn: () => database.runTransaction(readData),
    gcTime: 0,
  });
}

/** Returns a reader of a form's data, which gives null for a cycle form while tracking is off. */
function useFormDataReader(): (
  transaction: Transaction,
  type: EntryType,
  entry: Entry | null,
) => Promise<EntryFormData | null> {
  const isCycleEnabled = useSetting('cycleEnabled');
  const today = useToday();
  return async (transaction, type, entry) => {
    if (type === 'cycle' && !isCycleEnabled) return null;
    const limit = RECENT_ENTRY_COUNTS[type];
    return { type, entry, recentEntries: await listLatestEntries(transaction, type, today, limit) };
  };
}

/** The data is null if type is missing or turned off. */
export function useNewEntryData(type: EntryType | undefined): UseQueryResult<EntryFormData | null> {
  const readFormData = useFormDataReader();
  return useSnapshot(type, async (transaction) =>
    type ? readFormData(transaction, type, null) : null,
  );
}

/** The data is null if no entry has this id, or if its type is turned off. */
export function useStoredEntryData(id: string): UseQueryResult<EntryFormData | null> {
  const readFormData = useFormDataReader();
  return useSnapshot(id, async (transaction) => {
    const entry = await findEntry(transaction, id);
    return entry && readFormData(transaction, entry.type, entry);
  });
}

/** The data is null if no sample that the user can edit has this id. */
export function useTypedVitalSample(id: string): UseQueryResult<TypedVitalSample | null> {
  return useSnapshot(id, async (transaction) => {
    const sample = await findVitalSample(transaction, id);
    return sample && isTypedVitalSample(sample) ? sample : null;
  });
}
