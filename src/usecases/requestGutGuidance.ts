import { findEntry, upsertEntries } from '../db/queries/entries';
import { buildGutGuidanceRequest } from '../domain/ai/aiRequest';
import type { EntryOf } from '../domain/entries/entry';
import { isSameMeal } from '../domain/meals/mealContent';
import type { SendAiRequest } from './ai/runAiJob';
import type { Services } from './services';

/** Stores the AI's guidance with the meal, unless the meal was changed or deleted meanwhile. */
export async function requestGutGuidance(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  sendRequest: SendAiRequest,
  meal: EntryOf<'meal'>,
): Promise<void> {
  const { guidance } = await sendRequest(buildGutGuidanceRequest(meal));
  await database.runTransaction(async (transaction) => {
    const storedMeal = await findEntry(transaction, meal.id);
    if (storedMeal?.type !== 'meal' || !isSameMeal(storedMeal, meal)) return;
    const updatedAt = clock.getNow().instant;
    await upsertEntries(transaction, [{ ...storedMeal, guidance, updatedAt }]);
  });
}
