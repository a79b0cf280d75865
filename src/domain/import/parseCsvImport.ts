import {
  countImportRecords,
  CSV_FORMAT_NAMES,
  type CsvImport,
  type ImportClock,
  type ParseSteps,
} from './csvImport';
import { readCsvTable } from './csvTable';
import { InvalidFileError } from './InvalidFileError';
import { parseDaylio } from './parseDaylio';
import { parseDrip } from './parseDrip';

const MAX_CSV_MEGABYTES = 50;
const PARSERS = { daylio: parseDaylio, drip: parseDrip };

export function assertCsvSize(byteCount: number): void {
  if (byteCount <= MAX_CSV_MEGABYTES * 1_000_000) return;
  throw new InvalidFileError(
    `This file is over ${MAX_CSV_MEGABYTES} MB, the limit for a Daylio or drip export.`,
  );
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InvalidFileError(
      "This file isn't UTF-8 text. Choose the app's CSV export, or save the spreadsheet as " +
        '“CSV UTF-8”.',
    );
  }
}

/** Parses a Daylio or drip export. Throws `InvalidFileError` if it yields no record. */
export function* parseCsvImport(bytes: Uint8Array, clock: ImportClock): ParseSteps<CsvImport> {
  const text = decodeText(bytes);
  if (text.trim() === '') throw new InvalidFileError('This file is empty.');
  const table = readCsvTable(text);
  const csvImport = yield* PARSERS[table.format](table, clock);
  csvImport.skippedRows.sort((first, second) => first.rowNumber - second.rowNumber);
  if (countImportRecords(csvImport) > 0) return csvImport;

  const [skippedRow] = csvImport.skippedRows;
  const formatName = CSV_FORMAT_NAMES[table.format];
  throw new InvalidFileError(
    skippedRow
      ? `No row of this ${formatName} export can be imported. Row ${skippedRow.rowNumber}: ${skippedRow.reason}`
      : `This ${formatName} export has nothing to import.`,
  );
}
