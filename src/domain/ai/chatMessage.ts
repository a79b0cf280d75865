import { z } from 'zod';
import { localDateSchema } from '../dates/localDate';
import { instantSchema } from '../dates/zonedTime';
import { AI_ERROR_CODES } from './aiError';

export const CHAT_ROLES = ['user', 'assistant'] as const;
export const CHAT_STATUSES = ['sending', 'sent', 'failed'] as const;

export const chatMessageSchema = z.object({
  id: z.string().min(1),
  role: z.enum(CHAT_ROLES),
  text: z.string(),
  status: z.enum(CHAT_STATUSES),
  /** Why a question failed. */
  errorCode: z.enum(AI_ERROR_CODES).nullable(),
  /** The model's words, if it refused the question. */
  refusal: z.string().nullable(),
  /** The dates of the data behind an answer; null for a question or an empty log. */
  rangeStart: localDateSchema.nullable(),
  rangeEnd: localDateSchema.nullable(),
  /** True if its request had cycle data: hidden and not resent while cycle tracking is off. */
  hasCycleData: z.boolean(),
  /** True if the user included notes: such an answer is resent only when notes are included. */
  hasNotes: z.boolean(),
  /** An answer has the `createdAt` of its question, so that it sorts directly after it. */
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;
