import type { DetailsOf } from '../entries/entry';

/** What was eaten, without when or how it was logged. */
export type MealContent = Pick<DetailsOf<'meal'>, 'name' | 'items' | 'triggerTags'>;

function serializeMeal({ name, mealType, items, triggerTags }: DetailsOf<'meal'>): string {
  const itemFields = items.map((item) => [item.name, item.portion, item.kcal]);
  return JSON.stringify([name, mealType, itemFields, [...triggerTags].sort()]);
}

/** True if guidance written for one meal also applies to the other. */
export function isSameMeal(first: DetailsOf<'meal'>, second: DetailsOf<'meal'>): boolean {
  return serializeMeal(first) === serializeMeal(second);
}
