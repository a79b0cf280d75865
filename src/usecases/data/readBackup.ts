import type { BackupPage } from '../../domain/backup/backupFormat';
import {
  BackupLineParser,
  parseBackupEnvelope,
  type BackupEnvelope,
} from '../../domain/backup/parseBackup';
import { InvalidFileError } from '../../domain/import/InvalidFileError';
import type { FileStore, StoredFile } from '../../services/fileStore';
import { reportProgress, type TaskControl } from './progress';

export const PAGE_BYTE_COUNT = 512_000;
const ENVELOPE_BYTE_COUNT = 4096;
const MAX_RECORD_MEGABYTES = 20;
const MAX_RECORD_BYTE_COUNT = MAX_RECORD_MEGABYTES * 1_000_000;
const LINE_FEED = 0x0a;

async function readText(fileStore: FileStore, file: StoredFile, offset: number): Promise<string> {
  const bytes = await fileStore.readBytes('imports', file.fileName, offset, ENVELOPE_BYTE_COUNT);
  return new TextDecoder().decode(bytes);
}

/** Returns null if the file in `imports` is not JSON, and throws if it is no usable backup. */
export async function readBackupEnvelope(
  fileStore: FileStore,
  file: StoredFile,
): Promise<BackupEnvelope | null> {
  const headText = await readText(fileStore, file, 0);
  if (!/^\s*(\{|\[\s*[{["\]])/.test(headText)) return null;
  const tailOffset = Math.max(0, file.byteCount - ENVELOPE_BYTE_COUNT);
  return parseBackupEnvelope(headText, await readText(fileStore, file, tailOffset));
}

/** Returns a page of whole lines, or one longer line. Null means that the line is over the limit. */
async function readWholeLines(
  fileStore: FileStore,
  { fileName, byteCount }: StoredFile,
  offset: number,
): Promise<Uint8Array | null> {
  const page = await fileStore.readBytes('imports', fileName, offset, PAGE_BYTE_COUNT);
  if (offset + page.length >= byteCount) return page;
  const pageLength = page.lastIndexOf(LINE_FEED) + 1;
  if (pageLength > 0) return page.subarray(0, pageLength);
  const bytes = await fileStore.readBytes('imports', fileName, offset, MAX_RECORD_BYTE_COUNT);
  const lineLength = bytes.indexOf(LINE_FEED) + 1;
  return lineLength > 0 ? bytes.subarray(0, lineLength) : null;
}

function decodeLines(bytes: Uint8Array): string[] {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\n$/, '').split('\n');
  } catch {
    throw new InvalidFileError("This backup isn't UTF-8 text any more. Choose the original file.");
  }
}

/** Yields validated pages. It throws `InvalidFileError` at the first fault, or after the last page. */
export async function* readBackupPages(
  fileStore: FileStore,
  file: StoredFile,
  { recordCounts }: BackupEnvelope,
  control: TaskControl,
): AsyncGenerator<BackupPage> {
  const parser = new BackupLineParser();
  for (let offset = 0; offset < file.byteCount;) {
    const bytes = await readWholeLines(fileStore, file, offset);
    if (!bytes) {
      throw new InvalidFileError(
        `The record in line ${parser.nextLineNumber} of this backup is over ` +
          `${MAX_RECORD_MEGABYTES} MB, the limit for one record.`,
      );
    }
    yield* parser.parseLines(decodeLines(bytes));
    offset += bytes.length;
    await reportProgress(control, offset / file.byteCount);
  }
  parser.assertComplete(recordCounts);
}
