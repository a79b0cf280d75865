import Papa from 'papaparse';

export type CsvCell = string | number | null | undefined;

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa's default pattern misses a formula that spans lines or follows spaces. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;
const FRACTION_DIGITS = 3;

function roundCell(cell: CsvCell): CsvCell {
  return typeof cell === 'number' ? Number(cell.toFixed(FRACTION_DIGITS)) : cell;
}

/** Formats whole lines. Text that a spreadsheet would evaluate gets a leading apostrophe. */
export function formatCsvRows(rows: readonly CsvCell[][]): string {
  if (rows.length === 0) return '';
  const csv = Papa.unparse(
    rows.map((row) => row.map(roundCell)),
    {
      escapeFormulae: FORMULA_PATTERN,
      // A spreadsheet that splits on semicolons or tabs must not start a cell inside a text.
      quotes: (cell: unknown) => typeof cell === 'string' && /[;\t]/.test(cell),
    },
  );
  return `${csv}\r\n`;
}

export function formatCsvHeader(columnNames: readonly string[]): string {
  return BYTE_ORDER_MARK + formatCsvRows([[...columnNames]]);
}
