import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { AI_ERROR_CODES } from '../../domain/ai/aiError';
import { CHAT_ROLES, CHAT_STATUSES } from '../../domain/ai/chatMessage';
import { INSIGHT_EVIDENCE_GRADES, type InsightRating } from '../../domain/ai/insight';

export const insights = sqliteTable('insights', {
  id: text('id').primaryKey(),
  title: text('title').notNull(),
  body: text('body').notNull(),
  metrics: text('metrics', { mode: 'json' }).$type<string[]>().notNull(),
  rangeStart: text('range_start').notNull(),
  rangeEnd: text('range_end').notNull(),
  evidenceGrade: text('evidence_grade', { enum: INSIGHT_EVIDENCE_GRADES }).notNull(),
  evidenceDayCount: integer('evidence_day_count'),
  rating: integer('rating').$type<InsightRating>().notNull(),
  hasCycleData: integer('has_cycle_data', { mode: 'boolean' }).notNull(),
  createdDate: text('created_date').notNull(),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
});

export const mutedTopics = sqliteTable('muted_topics', {
  id: text('id').primaryKey(),
  metrics: text('metrics', { mode: 'json' }).$type<string[]>().notNull(),
  updatedAt: text('updated_at').notNull(),
});

export const chatMessages = sqliteTable(
  'chat_messages',
  {
    id: text('id').primaryKey(),
    role: text('role', { enum: CHAT_ROLES }).notNull(),
    text: text('text').notNull(),
    status: text('status', { enum: CHAT_STATUSES }).notNull(),
    errorCode: text('error_code', { enum: AI_ERROR_CODES }),
    refusal: text('refusal'),
    rangeStart: text('range_start'),
    rangeEnd: text('range_end'),
    hasCycleData: integer('has_cycle_data', { mode: 'boolean' }).notNull(),
    hasNotes: integer('has_notes', { mode: 'boolean' }).notNull(),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [
    index('chat_messages_by_time').on(table.createdAt),
    index('chat_messages_by_status').on(table.status),
  ],
);
