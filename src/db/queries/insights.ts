import { desc, eq, sql } from 'drizzle-orm';
import type { Insight, MutedTopic } from '../../domain/ai/insight';
import type { Transaction } from '../database';
import { insights, mutedTopics } from '../schema/ai';
import { upsertRows } from '../upsertRows';

/** Returns the newest cards first, and those of one generation by their evidence. */
export function listInsights(
  transaction: Transaction,
  { isCycleIncluded }: { isCycleIncluded: boolean },
): Promise<Insight[]> {
  return transaction
    .select()
    .from(insights)
    .where(isCycleIncluded ? undefined : eq(insights.hasCycleData, false))
    .orderBy(
      desc(insights.createdAt),
      sql`case ${insights.evidenceGrade} when 'strong' then 0 when 'preliminary' then 1 else 2 end`,
      sql`rowid`,
    );
}

export function upsertInsights(transaction: Transaction, cards: readonly Insight[]): Promise<void> {
  return upsertRows(transaction, insights, cards);
}

export async function updateInsightRating(
  transaction: Transaction,
  id: string,
  changes: Pick<Insight, 'rating' | 'updatedAt'>,
): Promise<void> {
  await transaction.update(insights).set(changes).where(eq(insights.id, id));
}

export async function deleteInsight(transaction: Transaction, id: string): Promise<void> {
  await transaction.delete(insights).where(eq(insights.id, id));
}

export function listMutedTopics(transaction: Transaction): Promise<MutedTopic[]> {
  return transaction.select().from(mutedTopics);
}

export function upsertMutedTopic(transaction: Transaction, topic: MutedTopic): Promise<void> {
  return upsertRows(transaction, mutedTopics, [topic]);
}

export async function deleteMutedTopic(transaction: Transaction, id: string): Promise<void> {
  await transaction.delete(mutedTopics).where(eq(mutedTopics.id, id));
}
