import { AiError } from '../../src/domain/ai/aiError';
import type { AiInputs } from '../../src/domain/ai/aiRequest';
import type { AiMealDraft, AiResults } from '../../src/domain/ai/aiResults';
import type { MealItem } from '../../src/domain/entries/entryDetails';
import { capitalizeLabel } from '../../src/domain/text/labels';

const KNOWN_FOODS: { pattern: RegExp; kcal: number; unit: string; triggerTag?: string }[] = [
  { pattern: /egg/, kcal: 70, unit: 'large' },
  { pattern: /toast|bread/, kcal: 80, unit: 'slice', triggerTag: 'gluten' },
  { pattern: /pasta|pizza/, kcal: 420, unit: 'plate', triggerTag: 'gluten' },
  { pattern: /latte|milk|yogh?urt|cheese/, kcal: 130, unit: 'serving', triggerTag: 'dairy' },
  { pattern: /lentil|bean|onion/, kcal: 180, unit: 'bowl', triggerTag: 'high-FODMAP' },
  { pattern: /fries|fried/, kcal: 320, unit: 'serving', triggerTag: 'fried' },
  { pattern: /curry|chill?i/, kcal: 380, unit: 'bowl', triggerTag: 'spicy' },
  { pattern: /salmon/, kcal: 280, unit: 'fillet' },
  { pattern: /rice/, kcal: 200, unit: 'cup' },
  { pattern: /broccoli|salad/, kcal: 50, unit: 'cup' },
];

const COUNT_WORDS: Record<string, number> = { a: 1, an: 1, one: 1, two: 2, three: 3, four: 4 };

function composeItem(phrase: string): MealItem {
  const [firstWord = '', ...otherWords] = phrase.split(/\s+/);
  const statedCount = otherWords.length > 0 && (COUNT_WORDS[firstWord] ?? Number(firstWord));
  const count = statedCount || 1;
  const food = KNOWN_FOODS.find(({ pattern }) => pattern.test(phrase));
  return {
    name: capitalizeLabel(statedCount ? otherWords.join(' ') : phrase),
    portion: `${count} ${food?.unit ?? 'serving'}`,
    kcal: food ? count * food.kcal : null,
  };
}

export function composeMealDraft({ transcript }: AiInputs['parseMeal']): AiMealDraft {
  const text = transcript.toLowerCase().replace(/^\s*i (had|ate)\b/, '');
  const phrases = text.split(/[,.]|\band\b|\bwith\b/).map((phrase) => phrase.trim());
  const items = phrases.filter(Boolean).map(composeItem);
  const triggerTags = KNOWN_FOODS.flatMap(({ pattern, triggerTag }) =>
    triggerTag && pattern.test(text) ? [triggerTag] : [],
  );
  const leadingNames = items.slice(0, 2).map((item) => item.name.toLowerCase());
  return {
    name: capitalizeLabel(leadingNames.join(' and ')),
    items,
    triggerTags: [...new Set(triggerTags)],
  };
}

/** The base64 form of the bytes FF D8 FF, with which every JPEG file starts. */
const JPEG_BASE64_PREFIX = '/9j/';

export function composePhotoDraft({ jpegBase64 }: AiInputs['analysePhoto']): AiMealDraft {
  if (!jpegBase64.startsWith(JPEG_BASE64_PREFIX)) throw new AiError('providerFailed');
  return composeMealDraft({ transcript: 'salmon, rice and broccoli' });
}

const SWAPS: Record<string, string> = {
  dairy: 'a lactose-free version',
  gluten: 'sourdough or oats',
  'high-FODMAP': 'a smaller portion',
  fried: 'baking or grilling',
  spicy: 'a milder seasoning',
};

export function composeGutGuidance(meal: AiInputs['getGutGuidance']): AiResults['getGutGuidance'] {
  const mealName = meal.name || meal.items.map((item) => item.name).join(', ');
  const triggerTag = meal.triggerTags.find((tag) => tag in SWAPS);
  return {
    guidance: triggerTag
      ? `${mealName} suits most people, though some find ${triggerTag} foods harder to digest. ` +
        `If you notice bloating afterwards, you could try ${SWAPS[triggerTag]} next time.`
      : `${mealName} has none of the common triggers, so it should be gentle on your gut. ` +
        'Eating slowly and having some water with it can help too.',
  };
}
