import { formatTag } from '../entries/entryLabels';
import { normalizeLabel } from '../text/labels';
import type { MealContent } from './mealContent';
import { filterFoodsByRule, TRIGGER_RULES } from './triggerRules';

export interface GutHint {
  title: string;
  text: string;
}

const OWN_TAG_HINT =
  'Keep tagging it and logging your gut. Insights will show if the two are linked.';

// The rules know few foods, and in English only, so this does not say that the meal has no trigger.
const NO_TRIGGER_HINT: GutHint = {
  title: 'No triggers tagged',
  text: 'If you notice anything later, log it under Gut. Insights compares it with what you ate.',
};

/** Returns at least one hint, from the meal's tags and the names of its foods. */
export function listGutHints({ name, items, triggerTags }: MealContent): GutHint[] {
  const foodNames = [...items.map((item) => item.name), name];
  const tagKeys = triggerTags.map(normalizeLabel);
  const ruleKeys = TRIGGER_RULES.map((rule) => normalizeLabel(rule.tag));

  const hints = TRIGGER_RULES.flatMap((rule) => {
    if (tagKeys.includes(normalizeLabel(rule.tag)))
      return { title: formatTag(rule.tag), text: rule.hint };
    const [foodName] = filterFoodsByRule(foodNames, rule);
    return foodName ? { title: `${foodName}: possibly ${rule.tag}`, text: rule.hint } : [];
  });
  const ownTags = triggerTags.filter((tag) => !ruleKeys.includes(normalizeLabel(tag)));
  if (ownTags.length > 0) {
    hints.push({ title: ownTags.map(formatTag).join(', '), text: OWN_TAG_HINT });
  }
  return hints.length > 0 ? hints : [NO_TRIGGER_HINT];
}
