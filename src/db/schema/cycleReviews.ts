import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { CYCLE_DECISIONS } from '../../domain/cycle/cycleReview';

export const cycleReviews = sqliteTable('cycle_reviews', {
  startDate: text('start_date').primaryKey(),
  lengthDays: integer('length_days').notNull(),
  decision: text('decision', { enum: CYCLE_DECISIONS }).notNull(),
  updatedAt: text('updated_at').notNull(),
});
