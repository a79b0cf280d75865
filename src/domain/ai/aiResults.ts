import { z } from 'zod';
import { MAX_LABEL_LENGTH, mealItemSchema } from '../entries/entryDetails';
import { TRIGGER_TAGS } from '../entries/entryLabels';
import { normalizeLabel } from '../text/labels';
import type { AiCall } from './aiRequest';

const MAX_ITEM_COUNT = 50;
const MAX_CARD_BODY_LENGTH = 1200;
const MAX_ANSWER_LENGTH = 12_000;

const labelSchema = z.string().trim().max(MAX_LABEL_LENGTH);
const answerSchema = z.string().trim().min(1).max(MAX_ANSWER_LENGTH);

/** Keeps the built-in tags, in their stored spelling, and drops any that the model invented. */
const triggerTagsSchema = z.array(z.string()).transform((tags): string[] => {
  const keys = tags.map(normalizeLabel);
  return TRIGGER_TAGS.filter((tag) => keys.includes(normalizeLabel(tag)));
});

const mealDraftSchema = z.object({
  name: labelSchema,
  /** Empty if the model found no food. */
  items: z.array(mealItemSchema).max(MAX_ITEM_COUNT),
  triggerTags: triggerTagsSchema,
});
export type AiMealDraft = z.output<typeof mealDraftSchema>;

const insightDraftSchema = z.object({
  title: labelSchema.min(1),
  body: z.string().trim().min(1).max(MAX_CARD_BODY_LENGTH),
  metrics: z.array(z.string()),
});
export type InsightDraft = z.output<typeof insightDraftSchema>;

export interface AiResults {
  parseMeal: AiMealDraft;
  analysePhoto: AiMealDraft;
  getGutGuidance: { guidance: string };
  generateInsights: { insights: InsightDraft[] };
  sendChatMessage: { answer: string };
  testConnection: { isReady: boolean };
}

export const AI_RESULT_SCHEMAS: { [Call in AiCall]: z.ZodType<AiResults[Call]> } = {
  parseMeal: mealDraftSchema,
  analysePhoto: mealDraftSchema,
  getGutGuidance: z.object({ guidance: answerSchema }),
  generateInsights: z.object({ insights: z.array(insightDraftSchema) }),
  sendChatMessage: z.object({ answer: answerSchema }),
  testConnection: z.object({ isReady: z.boolean() }),
};

const BOUND_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'maxItems'] as const;

/** Returns the JSON Schema that strict modes accept: closed objects and no bounds. */
export function getResultJsonSchema(call: AiCall): object {
  const { $schema: _dialect, ...schema } = z.toJSONSchema(AI_RESULT_SCHEMAS[call], {
    io: 'input',
    override: ({ jsonSchema }) => {
      for (const keyword of BOUND_KEYWORDS) delete jsonSchema[keyword];
      if (jsonSchema.type === 'object') jsonSchema.additionalProperties = false;
    },
  });
  return schema;
}
