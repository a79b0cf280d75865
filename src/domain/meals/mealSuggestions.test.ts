import { buildEntry } from '../../../test/helpers/records';
import type { MealType } from '../entries/entryDetails';
import { suggestItems, suggestMeals } from './mealSuggestions';

function buildMeal(name: string, mealType: MealType, itemNames: string[]) {
  const items = itemNames.map((itemName) => ({ name: itemName, portion: '', kcal: null }));
  return buildEntry('meal', '2026-04-07 08:00', { name, mealType, items });
}

const RECENT_MEALS = [
  buildMeal('Lentil soup', 'lunch', ['Lentils', 'Bread']),
  buildMeal('lentil soup ', 'lunch', ['lentils']),
  buildMeal('Oats', 'breakfast', ['Oats']),
  buildMeal('', 'snack', ['Apple']),
];

const listNames = (suggestions: { name: string }[]) => suggestions.map(({ name }) => name);

test('suggests each named meal once, those of the meal type first', () => {
  expect(listNames(suggestMeals(RECENT_MEALS, '', 'breakfast'))).toEqual(['Oats', 'Lentil soup']);
});

test('matches any part of a name, ignoring case', () => {
  expect(listNames(suggestMeals(RECENT_MEALS, 'SOU', 'breakfast'))).toEqual(['Lentil soup']);
});

test('suggests the most frequent items that are not yet listed', () => {
  expect(listNames(suggestItems(RECENT_MEALS, '', ['bread']))).toEqual([
    'Lentils',
    'Oats',
    'Apple',
  ]);
});
