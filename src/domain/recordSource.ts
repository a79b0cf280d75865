/** `import` is Health Connect; `file` is another app's export. */
export const RECORD_SOURCES = ['manual', 'voice', 'photo', 'file', 'import'] as const;
export type RecordSource = (typeof RECORD_SOURCES)[number];

/** User-entered records can be edited and deleted; Health Connect records cannot. */
export function isUserEntered(record: { source: RecordSource }): boolean {
  return record.source !== 'import';
}
