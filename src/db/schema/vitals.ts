import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { RECORD_SOURCES } from '../../domain/recordSource';
import { VITAL_METRICS } from '../../domain/vitals/vitalSample';

export const vitalSamples = sqliteTable(
  'vital_samples',
  {
    id: text('id').primaryKey(),
    metric: text('metric', { enum: VITAL_METRICS }).notNull(),
    value: real('value').notNull(),
    unit: text('unit').notNull(),
    at: text('at').notNull(),
    offsetMinutes: integer('offset_minutes').notNull(),
    localDate: text('local_date').notNull(),
    source: text('source', { enum: RECORD_SOURCES }).notNull(),
    externalId: text('external_id').unique(),
    dataOrigin: text('data_origin'),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [
    // Includes `value`, so that daily aggregation reads the index alone.
    index('vital_samples_by_metric').on(table.metric, table.localDate, table.at, table.value),
    index('user_entered_vital_samples')
      .on(table.localDate, table.at, table.id)
      .where(sql`source <> 'import'`),
  ],
);
