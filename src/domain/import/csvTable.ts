import Papa from 'papaparse';
import type { CsvFormat, ParseSteps, SkippedRow } from './csvImport';
import { InvalidFileError } from './InvalidFileError';

export interface CsvRow {
  rowNumber: number;
  /** Returns the trimmed cell, or '' if the file has no such column. */
  getCell: (columnName: string) => string;
}

export interface CsvTable {
  format: CsvFormat;
  hasColumn: (columnName: string) => boolean;
  rows: CsvRow[];
  /** Rows that have more cells than the header. */
  malformedRows: SkippedRow[];
}

/** Skips one row. The message is written for the user. */
export class InvalidRowError extends Error {}

interface Header {
  format: CsvFormat;
  delimiter: string;
  lineIndex: number;
  columnKeys: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LINE_COUNT = 30;
const ROWS_PER_STEP = 500;
const MAX_QUOTED_LENGTH = 40;
const DRIP_COLUMN_PATTERN =
  /^(bleedingvalue|temperaturevalue|notevalue|pain(cramps|headache|note)|mood(happy|sad|note))$/;

/** `full_date`, `Full Date` and `FULL-DATE` have the same key. */
function getColumnKey(columnName: string): string {
  return columnName.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function detectFormat(columnKeys: readonly string[]): CsvFormat | null {
  const hasKeys = (...keys: string[]): boolean => keys.every((key) => columnKeys.includes(key));
  if (hasKeys('mood', 'time') && (hasKeys('fulldate') || hasKeys('year', 'date'))) return 'daylio';
  return hasKeys('date') && columnKeys.some((key) => DRIP_COLUMN_PATTERN.test(key)) ? 'drip' : null;
}

function findHeader(lines: readonly string[]): Header {
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const columnKeys = line.split(delimiter).map(getColumnKey);
      const format = detectFormat(columnKeys);
      if (format) return { format, delimiter, lineIndex, columnKeys };
    }
  }
  throw new InvalidFileError(
    "No Daylio or drip columns were found. Daylio's CSV has the columns full_date, time and mood; " +
      "drip's has date and columns such as bleeding.value. A Tessera backup is a JSON file.",
  );
}

/**
 * Corrects two forms that a CSV parser misreads: spaces around an enclosed field, and drip's doubled
 * quotes in a field that is not enclosed.
 */
function normalizeQuotes(text: string, { format, delimiter }: Header): string {
  const paddedField = ` *("[^"]*(?:""[^"]*)*") *(?=[${delimiter}\\n]|$)`;
  const fieldPattern = new RegExp(`${paddedField}|[^${delimiter}\\n]+`, 'g');
  return text.replace(fieldPattern, (field, enclosedField?: string) => {
    if (enclosedField) return enclosedField;
    const hasOnlyDoubledQuotes = field.includes('""') && !field.replace(/""/g, '').includes('"');
    return format === 'drip' && hasOnlyDoubledQuotes ? `"${field}"` : field;
  });
}

/** A spreadsheet that expects another delimiter reads a whole line as one cell, and encloses it. */
function isMergedRow(cells: readonly string[], delimiter: string, columnCount: number): boolean {
  const [firstCell = ''] = cells;
  return (
    cells.length === 1 &&
    /^"?\d/.test(firstCell) &&
    firstCell.split(delimiter).length >= columnCount
  );
}

/** Reads a Daylio or drip table, ignoring title rows, empty rows and repeated headers. */
export function readCsvTable(fileText: string): CsvTable {
  const text = fileText.replace(/\r\n?/g, '\n');
  const firstLines = text.split('\n', HEADER_SEARCH_LINE_COUNT);
  const header = findHeader(firstLines);
  const { format, delimiter, lineIndex, columnKeys } = header;
  const repeatedKey = columnKeys.find((key, index) => key && columnKeys.indexOf(key) < index);
  if (repeatedKey) {
    throw new InvalidFileError(`Two columns are named ${quoteCell(repeatedKey)}. Remove one.`);
  }

  const body = text.slice(firstLines.slice(0, lineIndex + 1).join('\n').length + 1);
  const firstRowNumber = lineIndex + 2;
  const { data, errors } = Papa.parse<string[]>(normalizeQuotes(body, header), {
    delimiter,
    newline: '\n',
  });
  if (errors[0]) {
    throw new InvalidFileError(
      `A quotation mark in row ${firstRowNumber + (errors[0].row ?? 0)} isn't closed properly, ` +
        'so the file may be cut off. Export it again.',
    );
  }

  const indexesByName = new Map<string, number>();
  const getColumnIndex = (columnName: string): number => {
    const index = indexesByName.get(columnName) ?? columnKeys.indexOf(getColumnKey(columnName));
    indexesByName.set(columnName, index);
    return index;
  };
  const table: CsvTable = {
    format,
    hasColumn: (columnName) => getColumnIndex(columnName) >= 0,
    rows: [],
    malformedRows: [],
  };
  for (const [rowIndex, cells] of data.entries()) {
    const rowNumber = firstRowNumber + rowIndex;
    const isRepeatedHeader = columnKeys.every((key, i) => key === getColumnKey(cells[i] ?? ''));
    if (isRepeatedHeader || cells.join('').trim() === '') continue;
    if (isMergedRow(cells, delimiter, columnKeys.length)) {
      throw new InvalidFileError(
        `Row ${rowNumber} has all its columns in one cell, because a spreadsheet opened the file ` +
          'with the wrong separator. Use the original export.',
      );
    }
    if (cells.slice(columnKeys.length).join('').trim() !== '') {
      const reason = `It has ${cells.length} cells, but the header has ${columnKeys.length}.`;
      table.malformedRows.push({ rowNumber, reason });
    } else {
      table.rows.push({ rowNumber, getCell: (name) => cells[getColumnIndex(name)]?.trim() ?? '' });
    }
  }
  return table;
}

/** Calls parseRow for each row, and lists the rows for which it throws `InvalidRowError`. */
export function* parseRows<Value>(
  table: CsvTable,
  parseRow: (row: CsvRow) => Value,
): ParseSteps<{ values: Value[]; skippedRows: SkippedRow[] }> {
  const values: Value[] = [];
  const skippedRows = [...table.malformedRows];
  for (const [rowIndex, row] of table.rows.entries()) {
    if (rowIndex % ROWS_PER_STEP === 0) yield rowIndex / table.rows.length;
    try {
      values.push(parseRow(row));
    } catch (error) {
      if (!(error instanceof InvalidRowError)) throw error;
      skippedRows.push({ rowNumber: row.rowNumber, reason: error.message });
    }
  }
  return { values, skippedRows };
}

/** Returns a cell as a message cites it. */
export function quoteCell(cell: string): string {
  return `“${cell.length > MAX_QUOTED_LENGTH ? `${cell.slice(0, MAX_QUOTED_LENGTH)}…` : cell}”`;
}
