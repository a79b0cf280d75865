import type { DetailsOf } from '../../src/domain/entries/entry';
import type { MealType } from '../../src/domain/entries/entryDetails';

type Recipe = [name: string, items: string[], triggerTags: string[]];

const OATS: Recipe = ['Oats with berries', ['Oats', 'Blueberries', 'Almonds'], []];
const LENTIL_SOUP: Recipe = ['Lentil soup', ['Lentils', 'Carrot', 'Onion'], ['high-FODMAP']];
const SALMON: Recipe = ['Salmon and rice', ['Salmon', 'Rice', 'Broccoli'], []];

/** A recipe is listed more than once to make it a habit. */
const RECIPES: Record<MealType, Recipe[]> = {
  breakfast: [
    OATS,
    OATS,
    OATS,
    ['Eggs and toast', ['Eggs', 'Toast'], ['gluten']],
    ['Eggs and toast', ['Eggs', 'Toast'], ['gluten']],
    ['Yogurt and granola', ['Yogurt', 'Granola', 'Banana'], ['dairy']],
  ],
  lunch: [
    LENTIL_SOUP,
    LENTIL_SOUP,
    LENTIL_SOUP,
    ['Chicken salad', ['Chicken', 'Lettuce', 'Avocado'], []],
    ['Tuna sandwich', ['Bread', 'Tuna', 'Cucumber'], ['gluten']],
    ['Falafel wrap', ['Falafel', 'Flatbread', 'Hummus'], ['gluten', 'fried']],
    ['Burrito bowl', ['Rice', 'Black beans', 'Salsa'], ['spicy']],
  ],
  dinner: [
    SALMON,
    SALMON,
    SALMON,
    ['Pad thai', ['Rice noodles', 'Tofu', 'Peanuts'], ['fried', 'spicy']],
    ['Pasta with tomato sauce', ['Pasta', 'Tomato', 'Basil'], ['gluten']],
    ['Pizza margherita', ['Pizza', 'Mozzarella'], ['dairy', 'gluten']],
    ['Vegetable curry', ['Potato', 'Spinach', 'Rice'], ['spicy']],
    ['Roast chicken', ['Chicken', 'Potato', 'Carrot'], []],
  ],
  snack: [
    ['Apple', ['Apple'], []],
    ['Banana', ['Banana'], []],
    ['Dark chocolate', ['Dark chocolate'], []],
    ['Cheese and crackers', ['Cheddar', 'Crackers'], ['dairy']],
  ],
};

export function listDemoMeals(mealType: MealType): DetailsOf<'meal'>[] {
  return RECIPES[mealType].map(([name, itemNames, triggerTags]) => ({
    type: 'meal',
    name,
    mealType,
    items: itemNames.map((itemName) => ({ name: itemName, portion: '1 serving', kcal: null })),
    triggerTags,
    photoFileName: null,
    guidance: null,
  }));
}
