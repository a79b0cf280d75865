import { z } from 'zod';
import { localDateSchema } from '../dates/localDate';
import { instantSchema } from '../dates/zonedTime';

export const INSIGHT_EVIDENCE_GRADES = ['strong', 'preliminary', 'unconfirmed'] as const;

export const insightSchema = z.object({
  /** The topic id, so that a topic never has two cards. */
  id: z.string().min(1),
  title: z.string(),
  body: z.string(),
  metrics: z.array(z.string()),
  rangeStart: localDateSchema,
  rangeEnd: localDateSchema,
  evidenceGrade: z.enum(INSIGHT_EVIDENCE_GRADES),
  /** The paired days of the pattern behind the card; null if it is unconfirmed. */
  evidenceDayCount: z.int().min(0).nullable(),
  rating: z.literal([-1, 0, 1]),
  /** True if its request had cycle data: the card is hidden while cycle tracking is off. */
  hasCycleData: z.boolean(),
  createdDate: localDateSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Insight = z.infer<typeof insightSchema>;
export type InsightRating = Insight['rating'];

/** A topic that the user rated down. It outlives its card and holds none of the card's text. */
export const mutedTopicSchema = z.object({
  id: z.string().min(1),
  metrics: z.array(z.string()),
  updatedAt: instantSchema,
});
export type MutedTopic = z.infer<typeof mutedTopicSchema>;

/** A topic is a set of metrics, in any order. */
export function getTopicId(metricIds: readonly string[]): string {
  return JSON.stringify([...new Set(metricIds)].sort());
}
