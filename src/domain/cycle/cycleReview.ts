import { z } from 'zod';
import { localDateSchema } from '../dates/localDate';
import { instantSchema } from '../dates/zonedTime';

/** `missedPeriod` also excludes the cycle, and says that its length is not a real one. */
export const CYCLE_DECISIONS = ['included', 'excluded', 'missedPeriod'] as const;
export type CycleDecision = (typeof CYCLE_DECISIONS)[number];

/** The user's decision on whether a completed cycle counts toward the usual length. */
export const cycleReviewSchema = z.object({
  startDate: localDateSchema,
  /** The decision lapses if the length changes, as when the missed period is logged later. */
  lengthDays: z.int().positive(),
  decision: z.enum(CYCLE_DECISIONS),
  updatedAt: instantSchema,
});
export type CycleReview = z.infer<typeof cycleReviewSchema>;
