import { countHistoryRecords, listHistoryRecords } from '../db/queries/history';
import {
  buildHistoryPage,
  type HistoryCursor,
  type HistoryFilter,
  type HistoryPage,
} from '../domain/history/history';
import type { Services } from './services';

export const HISTORY_PAGE_SIZE = 50;

type HistoryServices = Pick<Services, 'database' | 'settingsStore'>;

/** Returns the records that follow cursor, newest first. Without a search, any page costs the same. */
export async function loadHistoryPage(
  { database, settingsStore }: HistoryServices,
  filter: HistoryFilter = {},
  cursor: HistoryCursor | null = null,
): Promise<HistoryPage> {
  const selection = { ...filter, isCycleIncluded: settingsStore.getValue().cycleEnabled };
  const candidates = await database.runTransaction((transaction) =>
    listHistoryRecords(transaction, selection, cursor, HISTORY_PAGE_SIZE + 1),
  );
  return buildHistoryPage(candidates, HISTORY_PAGE_SIZE);
}

/** Reads every matching row, so call it after the first page has loaded. */
export function loadHistoryCount(
  { database, settingsStore }: HistoryServices,
  filter: HistoryFilter,
): Promise<number> {
  const selection = { ...filter, isCycleIncluded: settingsStore.getValue().cycleEnabled };
  return database.runTransaction((transaction) => countHistoryRecords(transaction, selection));
}
