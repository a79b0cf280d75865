import { and, between, eq, gte } from 'drizzle-orm';
import { addDays } from '../../domain/dates/localDate';
import type { Instant } from '../../domain/dates/zonedTime';
import type { Entry } from '../../domain/entries/entry';
import { getAnnotation, inheritAnnotation } from '../../domain/health/importedCopy';
import type { Transaction } from '../database';
import { entries } from '../schema/entries';
import { orphanedAnnotations } from '../schema/healthSync';
import { upsertRows } from '../upsertRows';
import { selectEntries, upsertEntries } from './entries';

type Orphan = typeof orphanedAnnotations.$inferSelect;

function isOverlapping(entry: Entry, orphan: Orphan): boolean {
  if (entry.endAt === null || orphan.endAt === null) return entry.startAt === orphan.startAt;
  return entry.startAt < orphan.endAt && orphan.startAt < entry.endAt;
}

/**
 * A replacement comes from the same app, overlaps the deleted entry and arrived after its last
 * change. An entry that the user could already see beside it is not its replacement.
 */
async function listReplacements(transaction: Transaction, orphan: Orphan): Promise<Entry[]> {
  const candidates = await selectEntries(transaction, {
    where: and(
      eq(entries.type, orphan.type),
      between(entries.localDate, addDays(orphan.localDate, -1), addDays(orphan.localDate, 1)),
      eq(entries.source, 'import'),
      gte(entries.createdAt, orphan.updatedAt),
    ),
  });
  return candidates.filter(
    (entry) => entry.dataOrigin === orphan.dataOrigin && isOverlapping(entry, orphan),
  );
}

/**
 * Some apps edit a record by deleting it and inserting another, in either order and possibly in
 * different syncs. This keeps each deleted entry's annotation until its replacement takes it over.
 */
export async function transferAnnotations(
  transaction: Transaction,
  deletedEntries: readonly Entry[],
  now: Instant,
): Promise<void> {
  const newOrphans = deletedEntries.map((entry) => ({ ...entry, ...getAnnotation(entry) }));
  await upsertRows(transaction, orphanedAnnotations, newOrphans);
  for (const orphan of await transaction.select().from(orphanedAnnotations)) {
    const replacements = await listReplacements(transaction, orphan);
    if (replacements.length === 0) continue;
    await upsertEntries(
      transaction,
      replacements.map((entry) => inheritAnnotation({ ...entry, updatedAt: now }, orphan)),
    );
    await transaction.delete(orphanedAnnotations).where(eq(orphanedAnnotations.id, orphan.id));
  }
}
