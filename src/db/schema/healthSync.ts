import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ENTRY_TYPES } from '../../domain/dimensions';
import { HEALTH_TYPES } from '../../domain/health/healthTypes';

// These tables describe this phone's Health Connect, so a backup contains none of them.

export const syncStates = sqliteTable('sync_states', {
  type: text('type', { enum: HEALTH_TYPES }).primaryKey(),
  changesToken: text('changes_token').notNull(),
  syncedDate: text('synced_date').notNull(),
  firstSyncAt: text('first_sync_at').notNull(),
  unreadStartDate: text('unread_start_date'),
  unreadEndDate: text('unread_end_date'),
});

/** Maps each recent hub record to the entry or sample that represents it; duplicates share one. */
export const recordLinks = sqliteTable(
  'record_links',
  {
    recordId: text('record_id').primaryKey(),
    copyId: text('copy_id').notNull(),
    localDate: text('local_date').notNull(),
  },
  (table) => [
    index('record_links_by_copy').on(table.copyId),
    index('record_links_by_date').on(table.localDate),
  ],
);

/** `id` is the hub's record id, the id of a day's steps, or `day:<type>:<localDate>`. */
export const skippedRecords = sqliteTable('skipped_records', {
  id: text('id').primaryKey(),
  type: text('type', { enum: HEALTH_TYPES }).notNull(),
  reason: text('reason', { enum: ['implausible', 'unreadable'] }).notNull(),
});

/** The user's marks on a deleted import, kept for the record that its source inserts in its place. */
export const orphanedAnnotations = sqliteTable('orphaned_annotations', {
  id: text('id').primaryKey(),
  type: text('type', { enum: ENTRY_TYPES }).notNull(),
  dataOrigin: text('data_origin'),
  startAt: text('start_at').notNull(),
  endAt: text('end_at'),
  localDate: text('local_date').notNull(),
  updatedAt: text('updated_at').notNull(),
  isHidden: integer('is_hidden', { mode: 'boolean' }).notNull(),
  quality: integer('quality'),
});
