import { z } from 'zod';
import { chatMessageSchema } from '../ai/chatMessage';
import { insightSchema, mutedTopicSchema } from '../ai/insight';
import { cycleReviewSchema } from '../cycle/cycleReview';
import { instantSchema, type Instant } from '../dates/zonedTime';
import { entrySchema } from '../entries/entry';
import { mealSchema } from '../entries/entryDetails';
import { settingsSchema, type Settings } from '../settings';
import { vitalSampleSchema } from '../vitals/vitalSample';

// A backup is one JSON object, laid out so that it can be read a line at a time:
//
//   {"format":"tessera-backup","version":1,"exportedAt":"…","settings":{…},
//   "entries":[
//   {…},
//   {…}
//   ],
//   "recordCounts":{"entries":2}}

export const BACKUP_FORMAT = 'tessera-backup';
export const BACKUP_VERSION = 1;

const photoSchema = z.object({
  fileName: mealSchema.shape.photoFileName.unwrap(),
  base64: z.string().refine((text) => !/[^A-Za-z0-9+/=]/.test(text)),
});

/** The record schema of each section, in file order. */
export const SECTION_SCHEMAS = {
  photos: photoSchema,
  entries: entrySchema,
  vitalSamples: vitalSampleSchema,
  cycleReviews: cycleReviewSchema,
  insights: insightSchema,
  mutedTopics: mutedTopicSchema,
  chatMessages: chatMessageSchema,
};

export type SectionName = keyof typeof SECTION_SCHEMAS;
export type RecordOf<Name extends SectionName> = z.infer<(typeof SECTION_SCHEMAS)[Name]>;
export type RecordCounts = Record<SectionName, number>;

/** Consecutive records of one section. */
export type BackupPage = {
  [Name in SectionName]: { section: Name; records: RecordOf<Name>[] };
}[SectionName];

export const SECTION_NAMES = Object.keys(SECTION_SCHEMAS) as SectionName[];

/** Preferences only. Consent, the provider, permissions and the lock belong to one phone. */
const backupSettingsSchema = settingsSchema.pick({
  appearance: true,
  units: true,
  cycleEnabled: true,
  hiddenTiles: true,
  reminderMinuteOfDay: true,
});

export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  exportedAt: instantSchema,
  settings: backupSettingsSchema,
});
export type BackupHeader = z.infer<typeof backupHeaderSchema>;

export const backupFooterSchema = z.object({
  recordCounts: z.record(z.enum(SECTION_NAMES), z.int().min(0)),
});

export function createZeroCounts(): RecordCounts {
  return Object.fromEntries(SECTION_NAMES.map((name) => [name, 0])) as RecordCounts;
}

export function sumCounts(counts: RecordCounts): number {
  return SECTION_NAMES.reduce((total, name) => total + counts[name], 0);
}

export function formatHeader(exportedAt: Instant, settings: Settings): string {
  const header: BackupHeader = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    settings: backupSettingsSchema.parse(settings),
  };
  return `${JSON.stringify(header).slice(0, -1)},\n`;
}

export function formatSectionStart(name: SectionName): string {
  return `"${name}":[`;
}

/** Formats a non-empty page. The comma that ends the previous page's last line comes first. */
export function formatRecords(records: readonly object[], isFirstPage: boolean): string {
  const lines = records.map((record) => JSON.stringify(record));
  return `${isFirstPage ? '' : ','}\n${lines.join(',\n')}`;
}

export const SECTION_END = '],';

export function formatFooter(recordCounts: RecordCounts): string {
  return `${JSON.stringify({ recordCounts }).slice(1)}\n`;
}
