import {
  deleteInsight,
  deleteMutedTopic,
  listInsights,
  listMutedTopics,
  updateInsightRating,
  upsertInsights,
  upsertMutedTopic,
} from '../../db/queries/insights';
import type { AiRequest } from '../../domain/ai/aiRequest';
import type { Insight, InsightRating } from '../../domain/ai/insight';
import { reviewInsightDrafts } from '../../domain/ai/reviewInsightDrafts';
import type { Pattern } from '../../domain/patterns/pattern';
import type { UndoWrite } from '../saveEntry';
import type { Services } from '../services';
import type { SendAiRequest } from './runAiJob';

type InsightServices = Pick<Services, 'database' | 'clock'>;

/** Stores the cards that pass review, and returns how many are new and how many replace one. */
export async function generateInsights(
  { database, clock }: InsightServices,
  sendRequest: SendAiRequest,
  request: AiRequest<'generateInsights'>,
  patterns: readonly Pattern[],
): Promise<{ newCount: number; updatedCount: number }> {
  const { insights: drafts } = await sendRequest(request);
  return database.runTransaction(async (transaction) => {
    const storedInsights = await listInsights(transaction, { isCycleIncluded: true });
    const cards = reviewInsightDrafts(drafts, {
      input: request.input,
      patterns,
      storedInsights,
      mutedTopics: await listMutedTopics(transaction),
      now: clock.getNow().instant,
    });
    await upsertInsights(transaction, cards);
    const updatedCount = cards.filter((card) =>
      storedInsights.some(({ id }) => id === card.id),
    ).length;
    return { newCount: cards.length - updatedCount, updatedCount };
  });
}

/** A rating of -1 mutes the card's topic; any other rating unmutes it. */
export function rateInsight(
  { database, clock }: InsightServices,
  insight: Insight,
  rating: InsightRating,
): Promise<void> {
  const { id, metrics } = insight;
  const updatedAt = clock.getNow().instant;
  return database.runTransaction(async (transaction) => {
    await updateInsightRating(transaction, id, { rating, updatedAt });
    if (rating === -1) await upsertMutedTopic(transaction, { id, metrics, updatedAt });
    else await deleteMutedTopic(transaction, id);
  });
}

/** Also clears the rating of the topic's card, if it still exists. */
export function unmuteInsightTopic(
  { database, clock }: InsightServices,
  topicId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await updateInsightRating(transaction, topicId, {
      rating: 0,
      updatedAt: clock.getNow().instant,
    });
    await deleteMutedTopic(transaction, topicId);
  });
}

/** A muted topic stays muted. */
export async function removeInsight(
  { database }: InsightServices,
  insight: Insight,
): Promise<UndoWrite> {
  await database.runTransaction((transaction) => deleteInsight(transaction, insight.id));
  return () => database.runTransaction((transaction) => upsertInsights(transaction, [insight]));
}
