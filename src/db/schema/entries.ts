import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ENTRY_TYPES } from '../../domain/dimensions';
import {
  ACTIVITY_INTENSITIES,
  CYCLE_EVENT_KINDS,
  MEAL_TYPES,
  type MealItem,
  type SleepStageInterval,
} from '../../domain/entries/entryDetails';
import { SUBSTANCE_KINDS, SUBSTANCE_UNITS } from '../../domain/entries/substances';
import { RECORD_SOURCES } from '../../domain/recordSource';

export const entries = sqliteTable(
  'entries',
  {
    id: text('id').primaryKey(),
    type: text('type', { enum: ENTRY_TYPES }).notNull(),
    startAt: text('start_at').notNull(),
    startOffsetMinutes: integer('start_offset_minutes').notNull(),
    endAt: text('end_at'),
    endOffsetMinutes: integer('end_offset_minutes'),
    localDate: text('local_date').notNull(),
    source: text('source', { enum: RECORD_SOURCES }).notNull(),
    externalId: text('external_id'),
    dataOrigin: text('data_origin'),
    isHidden: integer('is_hidden', { mode: 'boolean' }).notNull(),
    note: text('note'),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [
    index('entries_by_date').on(table.localDate, table.startAt, table.id),
    index('entries_by_type').on(table.type, table.localDate, table.startAt, table.id),
  ],
);

const entryIdColumn = {
  entryId: text('entry_id')
    .primaryKey()
    .references(() => entries.id, { onDelete: 'cascade' }),
};

export const meals = sqliteTable(
  'meals',
  {
    ...entryIdColumn,
    name: text('name').notNull(),
    mealType: text('meal_type', { enum: MEAL_TYPES }).notNull(),
    items: text('items', { mode: 'json' }).$type<MealItem[]>().notNull(),
    triggerTags: text('trigger_tags', { mode: 'json' }).$type<string[]>().notNull(),
    photoFileName: text('photo_file_name'),
    guidance: text('guidance'),
  },
  (table) => [
    index('meals_with_photo')
      .on(table.photoFileName)
      .where(sql`photo_file_name is not null`),
  ],
);

export const moods = sqliteTable('moods', {
  ...entryIdColumn,
  mood: integer('mood').notNull(),
  energy: integer('energy'),
  stress: integer('stress'),
  factors: text('factors', { mode: 'json' }).$type<string[]>().notNull(),
});

export const sleepSessions = sqliteTable('sleep_sessions', {
  ...entryIdColumn,
  durationMin: integer('duration_min').notNull(),
  stages: text('stages', { mode: 'json' }).$type<SleepStageInterval[]>().notNull(),
  quality: integer('quality'),
});

export const activities = sqliteTable('activities', {
  ...entryIdColumn,
  kind: text('kind').notNull(),
  minutes: integer('minutes').notNull(),
  intensity: text('intensity', { enum: ACTIVITY_INTENSITIES }),
  steps: integer('steps'),
});

export const gutChecks = sqliteTable('gut_checks', {
  ...entryIdColumn,
  bristol: integer('bristol'),
  bloating: integer('bloating'),
  pain: integer('pain'),
});

export const substances = sqliteTable(
  'substances',
  {
    ...entryIdColumn,
    kind: text('kind', { enum: SUBSTANCE_KINDS }).notNull(),
    name: text('name').notNull(),
    amount: real('amount').notNull(),
    unit: text('unit', { enum: SUBSTANCE_UNITS }).notNull(),
  },
  (table) => [index('substances_by_kind').on(table.kind, table.name)],
);

export const cycleEvents = sqliteTable('cycle_events', {
  ...entryIdColumn,
  kind: text('kind', { enum: CYCLE_EVENT_KINDS }).notNull(),
  flow: integer('flow'),
  symptoms: text('symptoms', { mode: 'json' }).$type<string[]>().notNull(),
});

export const weights = sqliteTable('weights', {
  ...entryIdColumn,
  valueKg: real('value_kg').notNull(),
});

/** The table that holds the type-specific fields of each entry type. */
export const DETAIL_TABLES = {
  meal: meals,
  mood: moods,
  sleep: sleepSessions,
  activity: activities,
  gut: gutChecks,
  substance: substances,
  cycle: cycleEvents,
  weight: weights,
};
