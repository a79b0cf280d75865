import { z } from 'zod';
import { InvalidFileError } from '../import/InvalidFileError';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupFooterSchema,
  backupHeaderSchema,
  createZeroCounts,
  formatSectionStart,
  SECTION_END,
  SECTION_NAMES,
  SECTION_SCHEMAS,
  type BackupHeader,
  type BackupPage,
  type RecordCounts,
  type SectionName,
} from './backupFormat';

export interface BackupEnvelope extends BackupHeader {
  recordCounts: RecordCounts;
}

const REFORMATTED_MESSAGE =
  'This backup was reformatted by another program, so its records are no longer one per line. ' +
  'Choose the original file.';
const TRUNCATED_MESSAGE =
  'This backup is incomplete: its end is missing. Download or copy it again.';

const versionSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.number() });

/** Returns undefined if text is not JSON. The parser's own error may quote health data. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function parseHeader(headText: string, tailText: string): BackupHeader {
  const [firstLine = ''] = headText.split('\n', 1);
  const header = parseJson(`${firstLine.trim().slice(0, -1)}}`);
  const version = versionSchema.safeParse(header).data?.version;
  if (version === undefined) {
    const isBackup = [headText, tailText].some((text) =>
      [`"${BACKUP_FORMAT}"`, '"recordCounts"', '"vitalSamples"'].some((key) => text.includes(key)),
    );
    if (!isBackup) throw new InvalidFileError("This JSON file isn't a Tessera backup.");
    throw new InvalidFileError(
      tailText.trim().endsWith('}') ? REFORMATTED_MESSAGE : TRUNCATED_MESSAGE,
    );
  }
  if (version > BACKUP_VERSION) {
    throw new InvalidFileError(
      'This backup was made by a newer version of Tessera. Update the app, then try again.',
    );
  }
  const { data } = backupHeaderSchema.safeParse(header);
  if (!data) throw new InvalidFileError('This backup is damaged in line 1. Choose another copy.');
  return data;
}

/** Checks the first and last line alone, so that most unusable files are refused at once. */
export function parseBackupEnvelope(headText: string, tailText: string): BackupEnvelope {
  const header = parseHeader(headText, tailText);
  const lastLine = tailText.trim().split('\n').at(-1);
  const { data: footer } = backupFooterSchema.safeParse(parseJson(`{${lastLine}`));
  if (!footer) throw new InvalidFileError(TRUNCATED_MESSAGE);
  return { ...header, ...footer };
}

/** Validates the lines of a backup, given in file order over any number of calls. */
export class BackupLineParser {
  private readonly recordCounts = createZeroCounts();
  private section: SectionName | null = null;
  private parsedLineCount = 0;

  get nextLineNumber(): number {
    return this.parsedLineCount + 1;
  }

  parseLines(lines: readonly string[]): BackupPage[] {
    const pages: { section: SectionName; records: unknown[] }[] = [];
    for (const line of lines) {
      const text = line.trim();
      if (text === SECTION_END) this.section = null;
      else if (text !== '' && this.section) {
        if (pages.at(-1)?.section !== this.section) {
          pages.push({ section: this.section, records: [] });
        }
        pages.at(-1)?.records.push(this.parseRecord(this.section, text));
      } else {
        this.section ??= SECTION_NAMES.find((name) => text === formatSectionStart(name)) ?? null;
      }
      this.parsedLineCount += 1;
    }
    return pages as BackupPage[];
  }

  /** Detects records that were removed, or that lie outside any section. */
  assertComplete(expectedCounts: RecordCounts): void {
    const name = SECTION_NAMES.find((key) => this.recordCounts[key] !== expectedCounts[key]);
    if (!name) return;
    throw new InvalidFileError(
      `This backup was changed or damaged: it should have ${expectedCounts[name]} records in ` +
        `“${name}”, but has ${this.recordCounts[name]}. Choose another copy.`,
    );
  }

  private parseRecord(section: SectionName, text: string): unknown {
    const json = parseJson(text.endsWith(',') ? text.slice(0, -1) : text);
    const result = SECTION_SCHEMAS[section].safeParse(json);
    if (!result.success) {
      const fieldName = result.error.issues[0]?.path.join('.');
      const cause = fieldName ? `“${fieldName}” has an invalid value` : "it isn't a whole record";
      throw new InvalidFileError(
        `This backup is damaged in line ${this.nextLineNumber}: ${cause}. Choose another copy.`,
      );
    }
    this.recordCounts[section] += 1;
    return result.data;
  }
}
