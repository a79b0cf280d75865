import type { DetailsOf } from '../entries/entry';
import type { MealItem, MealType } from '../entries/entryDetails';
import { normalizeLabel } from '../text/labels';

const MAX_SUGGESTION_COUNT = 8;

/** Returns the first candidate of each name that contains searchText, highest total score first. */
function rankByName<Candidate extends { name: string }>(
  candidates: readonly Candidate[],
  searchText: string,
  getScore: (candidate: Candidate) => number,
): Candidate[] {
  const searchKey = normalizeLabel(searchText);
  const groupsByKey = new Map<string, { candidate: Candidate; score: number }>();
  for (const candidate of candidates) {
    const key = normalizeLabel(candidate.name);
    if (key === '' || !key.includes(searchKey)) continue;
    const group = groupsByKey.get(key) ?? { candidate, score: 0 };
    groupsByKey.set(key, { ...group, score: group.score + getScore(candidate) });
  }
  return [...groupsByKey.values()]
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((group) => group.candidate);
}

/** Suggests the latest version of each matching meal, those usual for mealType first. */
export function suggestMeals(
  recentMeals: readonly DetailsOf<'meal'>[],
  searchText: string,
  mealType: MealType,
): DetailsOf<'meal'>[] {
  return rankByName(recentMeals, searchText, (meal) =>
    meal.mealType === mealType ? recentMeals.length : 1,
  );
}

/** Suggests the most frequent matching items, with their latest portion, except excludedNames. */
export function suggestItems(
  recentMeals: readonly DetailsOf<'meal'>[],
  searchText: string,
  excludedNames: readonly string[],
): MealItem[] {
  const excludedKeys = excludedNames.map(normalizeLabel);
  const items = recentMeals
    .flatMap((meal) => meal.items)
    .filter((item) => !excludedKeys.includes(normalizeLabel(item.name)));
  return rankByName(items, searchText, () => 1);
}
