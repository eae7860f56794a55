import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';

const DELIMITER_SAMPLE_LENGTH = 20_000;

export interface CsvRow {
  /** Counts from 1, as a spreadsheet numbers its rows. */
  line: number;
  cells: string[];
}

interface CsvTable {
  /** Trimmed cells; blank rows are omitted. */
  rows: CsvRow[];
  /** The first line with unbalanced quotes. Such a line can absorb the rows after it. */
  malformedLine: number | null;
}

export function parseCsv(text: string): CsvTable {
  // Papa's own guess takes decimal commas for the delimiter when a file has a title or a blank row.
  const delimiter = maxBy(
    [',', ';', '\t', '|'],
    (candidate) => text.slice(0, DELIMITER_SAMPLE_LENGTH).split(candidate).length,
  );
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const quoteError = errors.find((error) => error.type === 'Quotes');
  return {
    rows: data
      .map((cells, index) => ({ line: index + 1, cells: cells.map((cell) => cell.trim()) }))
      .filter((row) => row.cells.some(Boolean)),
    malformedLine: quoteError ? (quoteError.row ?? 0) + 1 : null,
  };
}

/** Reduces a header or label to lower-case letters and digits, so that its case, spacing and punctuation do not matter. */
export function normalizeLabel(text: string): string {
  return text.toLowerCase().replace(/[^a-z\d\u00c0-\u04ff]/g, '');
}
