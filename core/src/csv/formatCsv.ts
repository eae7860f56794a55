import Papa from 'papaparse';

export type CsvCell = string | number | null;

/** Excel reads a CSV file as UTF-8 only when it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\ufeff';
/** Text that a spreadsheet would evaluate. A plain negative number is not a formula. */
const FORMULA_PREFIX = /^(?!-\d+(?:\.\d+)?$)(?:[\t\r]|\s*[=+\-@])/;

/** Formats rows that continue a file begun with `formatCsv`. */
export function formatCsvRows(rows: CsvCell[][]): string {
  return rows.length === 0 ? '' : `${Papa.unparse(rows, { escapeFormulae: FORMULA_PREFIX })}\r\n`;
}

export function formatCsv(header: string[], rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + formatCsvRows([header, ...rows]);
}

export function formatCsvDollars(cents: number): string {
  return (cents / 100).toFixed(2);
}
