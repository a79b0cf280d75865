import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { useServices } from '../context/ServicesContext';
import type { Transaction } from '../db/database';
import { findEntry } from '../db/queries/entries';
import { listRecentEntries } from '../db/queries/recentEntries';
import { findVitalSample } from '../db/queries/vitalSamples';
import type { EntryType } from '../domain/dimensions';
import type { Entry } from '../domain/entries/entry';
import { isTypedVitalSample, type TypedVitalSample } from '../domain/forms/vitalForm';
import { useSetting } from './useSettings';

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

/** With cycle tracking off, no screen shows cycle data. */
function useIsTypeEnabled(): (type: EntryType) => boolean {
  const isCycleEnabled = useSetting('cycleEnabled');
  return (type) => type !== 'cycle' || isCycleEnabled;
}

/** The data is null if type is missing or turned off. */
export function useNewEntryData(type: EntryType | undefined): UseQueryResult<EntryFormData | null> {
  const isTypeEnabled = useIsTypeEnabled();
  return useSnapshot(type, async (transaction) => {
    if (!type || !isTypeEnabled(type)) return null;
    return { type, entry: null, recentEntries: await listRecentEntries(transaction, type) };
  });
}

/** The data is null if no entry has this id, or if its type is turned off. */
export function useStoredEntryData(id: string): UseQueryResult<EntryFormData | null> {
  const isTypeEnabled = useIsTypeEnabled();
  return useSnapshot(id, async (transaction) => {
    const entry = await findEntry(transaction, id);
    if (!entry || !isTypeEnabled(entry.type)) return null;
    const recentEntries = await listRecentEntries(transaction, entry.type);
    return { type: entry.type, entry, recentEntries };
  });
}

/** The data is null if no sample that the user can edit has this id. */
export function useTypedVitalSample(id: string): UseQueryResult<TypedVitalSample | null> {
  return useSnapshot(id, async (transaction) => {
    const sample = await findVitalSample(transaction, id);
    return sample && isTypedVitalSample(sample) ? sample : null;
  });
}
