import { maxBy, memoize } from 'es-toolkit';
import { normalizeLabel, parseCsv, type CsvRow } from '../csv/parseCsv';
import { FuelCardFileError, FuelCardRowError, MAX_IMPORT_ROWS } from './errors';
import { KNOWN_LAYOUTS, type Layout } from './layouts';

const MAX_HEADER_SEARCH_ROWS = 50;
const MIN_COLUMNS = 3;

export interface StatementTable {
  header: CsvRow;
  rows: CsvRow[];
  /** Identifies the set of columns, so that a driver's column mapping can be remembered. */
  signature: string;
  knownLayout: Layout | null;
}

function findKnownLayout({ cells }: CsvRow): Layout | null {
  const headers = new Set(cells.map(normalizeLabel));
  return (
    KNOWN_LAYOUTS.find((layout) => layout.requiredHeaders.every((header) => headers.has(normalizeLabel(header)))) ??
    null
  );
}

function countLabels({ cells }: CsvRow): number {
  return cells.filter((cell) => /\D/.test(normalizeLabel(cell))).length;
}

/** Finds the header below any title rows. In an unknown layout, it is the row with the most cells that hold words. */
export function readStatementTable(text: string): StatementTable {
  // Workbooks, PDFs and UTF-16 text all contain NUL bytes.
  if (text.includes('\0')) throw new FuelCardFileError('not_csv');
  const { rows: allRows, malformedLine } = parseCsv(text);
  if (malformedLine !== null) throw new FuelCardFileError('unclosed_quote', String(malformedLine));

  const candidates = allRows.slice(0, MAX_HEADER_SEARCH_ROWS);
  const header = candidates.find(findKnownLayout) ?? maxBy(candidates, countLabels);
  if (!header) throw new FuelCardFileError('no_rows');
  if (header.cells.length < MIN_COLUMNS) throw new FuelCardFileError('not_csv');

  const isRepeatedHeader = (row: CsvRow) => row.cells.every((cell, index) => cell === header.cells[index]);
  const rows = allRows.filter((row) => row.line > header.line && !isRepeatedHeader(row));
  if (rows.length === 0) throw new FuelCardFileError('no_rows');
  if (rows.length > MAX_IMPORT_ROWS) throw new FuelCardFileError('too_many_rows');
  const signature = header.cells.map(normalizeLabel).filter(Boolean).sort().join();
  return { header, rows, signature, knownLayout: findKnownLayout(header) };
}

/** Returns a function that reads a row's cell by header, or empty text when the file lacks that column. */
export function createCellReader(header: CsvRow): (row: CsvRow, headerName: string | null) => string {
  const labels = header.cells.map(normalizeLabel);
  const findColumnIndex = memoize((headerName: string) => {
    const label = normalizeLabel(headerName);
    if (labels.indexOf(label) !== labels.lastIndexOf(label))
      throw new FuelCardFileError('duplicate_column', headerName);
    return labels.indexOf(label);
  });

  return ({ cells }, headerName) => {
    const columnIndex = headerName === null ? -1 : findColumnIndex(headerName);
    if (columnIndex === -1) return '';
    const cell = cells[columnIndex];
    // Extra cells mean that an unquoted separator has shifted the columns.
    if (cell === undefined || cells.slice(labels.length).some(Boolean)) throw new FuelCardRowError('column_count');
    return cell.replace(/\s+/g, ' ');
  };
}
