import { and, desc, eq } from 'drizzle-orm';
import type { EntryType } from '../../domain/dimensions';
import type { Entry } from '../../domain/entries/entry';
import type { Transaction } from '../database';
import { entries } from '../schema/entries';
import { selectEntries } from './entries';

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

/** Returns the latest visible entries of one type, newest first. */
export function listRecentEntries(transaction: Transaction, type: EntryType): Promise<Entry[]> {
  return selectEntries(transaction, {
    where: and(eq(entries.type, type), eq(entries.isHidden, false)),
    orderBy: [desc(entries.localDate), desc(entries.startAt), desc(entries.id)],
    limit: RECENT_ENTRY_COUNTS[type],
  });
}
