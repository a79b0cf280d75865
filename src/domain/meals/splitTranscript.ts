import { MEAL_TYPES, type MealItem, type MealType } from '../entries/entryDetails';
import { capitalizeLabel } from '../text/labels';
import type { MealContent } from './mealContent';
import { filterFoodsByRule, TRIGGER_RULES } from './triggerRules';

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const UNIT =
  '(?:g|kg|ml|l|oz|(?:gram|cup|glass|bowl|plate|slice|piece|scoop|handful|can|bottle|tablespoon|teaspoon)(?:es|s)?)';
const COUNT = `\\d+(?:[.,/]\\d+|½)?|half(?: an?)?|an? (?:couple|few|little|bit|lot)|an?|${NUMBER_WORDS.join('|')}`;

/** "two eggs", "200g rice" or "a bowl of soup": the count, an optional unit and the food. */
const PORTION_PATTERN = new RegExp(`^(${COUNT})(?: ?(${UNIT}))? (?:of )?(.+)$`, 'i');
/** Words around the foods: "I had", "for lunch". */
const FILLER_PATTERN =
  /\b(?:i(?:['’]ve)? (?:just |also )?(?:had|ate|drank|eaten)|(?:for|as) (?:breakfast|lunch|dinner|a snack))\b/gi;
/** "one and a half", whose "and" separates nothing. */
const MIXED_NUMBER_PATTERN = new RegExp(`\\b(\\d+|${NUMBER_WORDS.join('|')}) and a half\\b`, 'gi');
/** A comma or full stop before a digit is part of a number. */
const SEPARATOR_PATTERN = /[,.](?!\d)|[;\n]|(?:^| )(?:and|with|plus|then|&)(?= |$)/i;
const MAX_NAME_ITEM_COUNT = 3;

function formatCount(count: string): string {
  const word = count.toLowerCase();
  if (word.startsWith('half')) return '½';
  if (word === 'a' || word === 'an') return '1';
  return NUMBER_WORDS.includes(word) ? String(NUMBER_WORDS.indexOf(word) + 1) : count;
}

function parseItem(phrase: string): MealItem {
  const [, count, unit, food = phrase.replace(/^some /i, '')] = PORTION_PATTERN.exec(phrase) ?? [];
  const portion = [count && formatCount(count), unit].filter(Boolean).join(' ');
  return { name: capitalizeLabel(food), portion, kcal: null };
}

/** "Eggs, bacon and toast". A longer meal gets no name, and lists show its items. */
function suggestName(foodNames: readonly string[]): string {
  if (foodNames.length > MAX_NAME_ITEM_COUNT) return '';
  const names = foodNames.map((name, index) => (index === 0 ? name : name.toLowerCase()));
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

/** Splits a description of a meal into items without AI. It knows English words only. */
export function splitTranscript(transcript: string): MealContent {
  const items = transcript
    .replace(FILLER_PATTERN, '')
    .replace(MIXED_NUMBER_PATTERN, (_match, count: string) => `${formatCount(count)}½`)
    .split(SEPARATOR_PATTERN)
    .map((phrase) => phrase.trim().replace(/\s+/g, ' '))
    .filter((phrase) => phrase !== '')
    .map(parseItem);
  const foodNames = items.map((item) => item.name);
  const matchingRules = TRIGGER_RULES.filter(
    (rule) => filterFoodsByRule(foodNames, rule).length > 0,
  );
  return {
    name: suggestName(foodNames),
    items,
    triggerTags: matchingRules.map((rule) => rule.tag),
  };
}

/** Returns the meal type that transcript names, unless it names several. */
export function findSpokenMealType(transcript: string): MealType | undefined {
  const mealTypes = MEAL_TYPES.filter((mealType) =>
    new RegExp(`\\b(?:for|as) (?:a )?${mealType}\\b`, 'i').test(transcript),
  );
  return mealTypes.length === 1 ? mealTypes[0] : undefined;
}
