import pluralize from 'pluralize';
import { normalizeLabel } from '../text/labels';

export interface TriggerRule {
  /** One of the built-in trigger tags. */
  tag: string;
  /** Singular words for foods that usually have this trigger. */
  keywords: string[];
  /** Matches a food that has a keyword but not the trigger. */
  exception?: RegExp;
  hint: string;
}

export const TRIGGER_RULES: TriggerRule[] = [
  {
    tag: 'dairy',
    keywords: [
      'milk',
      'milkshake',
      'cheese',
      'cheeseburger',
      'cheesecake',
      'cheddar',
      'mozzarella',
      'feta',
      'yogurt',
      'yoghurt',
      'cream',
      'butter',
      'latte',
      'cappuccino',
      'pizza',
    ],
    exception:
      /(oat|soya?|almond|rice|coconut|cashew|peanut|nut) (milk|butter|cream|yogh?urt|latte)|butter (bean|lettuce)|(dairy|lactose).free|vegan/,
    hint: 'Some people notice bloating or gas a few hours after lactose. Hard cheese and lactose-free milk are often gentler.',
  },
  {
    tag: 'gluten',
    keywords: [
      'bread',
      'toast',
      'sandwich',
      'bagel',
      'croissant',
      'pasta',
      'spaghetti',
      'noodle',
      'pizza',
      'burger',
      'cheeseburger',
      'couscous',
      'cracker',
      'pancake',
      'cake',
      'wheat',
      'rye',
      'barley',
    ],
    exception: /gluten.free|(rice|glass|corn) (noodle|cracker|cake|pasta)/,
    hint: 'Wheat, rye and barley bother some people. Talk to a professional before cutting gluten out, as that can affect tests.',
  },
  {
    tag: 'high-FODMAP',
    keywords: [
      'onion',
      'garlic',
      'leek',
      'bean',
      'lentil',
      'chickpea',
      'hummus',
      'falafel',
      'cauliflower',
      'mushroom',
      'apple',
      'pear',
      'mango',
      'watermelon',
      'honey',
    ],
    exception: /(green|coffee|vanilla) bean/,
    hint: 'Foods such as onion, garlic, beans and apples ferment in the gut. Smaller portions are often easier.',
  },
  {
    tag: 'fried',
    keywords: [
      'fried',
      'fry',
      'chip',
      'crisp',
      'tempura',
      'nugget',
      'falafel',
      'doughnut',
      'donut',
    ],
    exception: /chocolate chip|air.fried/,
    hint: 'Fatty food leaves the stomach slowly and can feel heavy, especially late in the evening.',
  },
  {
    tag: 'spicy',
    keywords: ['spicy', 'chili', 'chilli', 'curry', 'jalapeno', 'jalapeño', 'sriracha', 'kimchi'],
    hint: 'Chili is linked to heartburn and urgency in some people. A milder version is an easy thing to compare.',
  },
];

/** "coffee without milk", "burger, no cheese". */
const OMITTED_FOOD_PATTERN = /\b(?:without|no) .*/;

/** Returns the names that usually have the rule's trigger. It knows English words only. */
export function filterFoodsByRule(foodNames: readonly string[], rule: TriggerRule): string[] {
  return foodNames.filter((name) => {
    const text = normalizeLabel(name).replace(OMITTED_FOOD_PATTERN, '');
    const words = text.split(/[\s,.()/-]+/).map((word) => pluralize.singular(word));
    return !rule.exception?.test(text) && words.some((word) => rule.keywords.includes(word));
  });
}
