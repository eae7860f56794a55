// Reads the diesel column of the tax rate matrix that IFTA, Inc. publishes for each quarter.
import { buildQuarter, type Quarter } from '../calendar/quarter';
import { normalizeLabel, parseCsv, type CsvRow } from '../csv/parseCsv';
import { IFTA_MEMBER_CODES, isIftaMember, type Jurisdiction } from '../jurisdictions/codes';
import { findJurisdiction, JURISDICTION_NAMES } from '../jurisdictions/names';
import { parseDecimal } from '../numbers/parseDecimal';
import { rateTextSchema, type QuarterRates } from './rates';

const QUARTER_TITLE = /([1-4])(?:st|nd|rd|th)quarter(\d{4})/;
const FOOTNOTE = /#\s*\d+/g;
const SURCHARGE_SUFFIX = /\s(?:surchg|surcharge)\s*$/i;
const NO_TAX = /^[-–—]$/;
/** A spreadsheet's number format can round the rates. Every published matrix has some with four decimals. */
const FULL_PRECISION = /\.\d{4}/;
const SURCHARGE_JURISDICTIONS = ['KY', 'VA'] as const;

function findQuarter(rows: CsvRow[]): Quarter {
  for (const { cells } of rows) {
    const match = QUARTER_TITLE.exec(normalizeLabel(cells.join('')));
    if (match) return buildQuarter(Number(match[2]), Number(match[1]));
  }
  throw new Error('No line names the quarter, such as "3rd Quarter 2026". The file must be a UTF-8 CSV.');
}

/** The header is "Special" above "Diesel", and repeats down the file. */
function findDieselColumn({ cells }: CsvRow): number | null {
  const columnIndex = cells.findIndex((cell) => ['special', 'specialdiesel'].includes(normalizeLabel(cell)));
  return columnIndex === -1 ? null : columnIndex;
}

function parseRate(cell: string, line: number): string {
  const text = cell.replace('$', '').trim();
  if (NO_TAX.test(text)) return '0';
  const parsed = parseDecimal(text, () => 'decimal');
  const rate = 'value' in parsed ? rateTextSchema.safeParse(parsed.value.round(6).toFixed()).data : undefined;
  if (rate === undefined) throw new Error(`Line ${line}: "${cell}" is not a diesel rate in dollars a gallon.`);
  return rate;
}

function countFilledColumns(cells: string[]): number {
  return cells.map(Boolean).lastIndexOf(true) + 1;
}

function readRateRows(rows: CsvRow[]): Record<'rates' | 'surcharges', Map<Jurisdiction, string>> {
  const result = { rates: new Map<Jurisdiction, string>(), surcharges: new Map<Jurisdiction, string>() };
  let header: { dieselColumn: number; columnCount: number } | null = null;

  for (const row of rows) {
    const { line, cells } = row;
    const dieselColumn = findDieselColumn(row);
    if (dieselColumn !== null) header = { dieselColumn, columnCount: countFilledColumns(cells) };
    const currencyColumn = cells.findIndex((cell) => normalizeLabel(cell) === 'us');
    if (currencyColumn === -1) continue;
    if (!header) throw new Error(`Line ${line}: no "Special Diesel" header precedes this row.`);
    if (countFilledColumns(cells) > header.columnCount)
      throw new Error(`Line ${line}: the row has more columns than the header.`);

    const name = (cells[currencyColumn - 1] ?? '').replace(FOOTNOTE, '').trim();
    const jurisdiction = findJurisdiction(name.replace(SURCHARGE_SUFFIX, ''));
    if (!jurisdiction || !isIftaMember(jurisdiction)) throw new Error(`Line ${line}: "${name}" is not an IFTA member.`);
    const target = SURCHARGE_SUFFIX.test(name) ? result.surcharges : result.rates;
    if (target.has(jurisdiction)) throw new Error(`Line ${line}: "${name}" appears twice.`);
    target.set(jurisdiction, parseRate(cells[header.dieselColumn] ?? '', line));
  }
  return result;
}

/** Throws an error that names the line and the cause, rather than return rates that may be wrong. */
export function parseRateFile(text: string): Pick<QuarterRates, 'quarter' | 'rates'> {
  const { rows, malformedLine } = parseCsv(text);
  if (malformedLine !== null) throw new Error(`Line ${malformedLine}: a quote is not closed.`);
  const quarter = findQuarter(rows);
  const { rates, surcharges } = readRateRows(rows);

  const missingNames = IFTA_MEMBER_CODES.filter((code) => !rates.has(code)).map((code) => JURISDICTION_NAMES[code]);
  for (const code of SURCHARGE_JURISDICTIONS)
    if (!surcharges.has(code)) missingNames.push(`${JURISDICTION_NAMES[code]} SurChg`);
  if (missingNames.length > 0) throw new Error(`The file has no U.S. row for ${missingNames.join(', ')}.`);
  if (![...rates.values()].some((rate) => FULL_PRECISION.test(rate))) {
    throw new Error('Every rate is rounded. Load the original file, which has four decimals.');
  }

  const entries = [...rates].map(([jurisdiction, rate]) => {
    const surcharge = surcharges.get(jurisdiction);
    return [jurisdiction, Number(surcharge) > 0 ? { rate, surcharge } : { rate }] as const;
  });
  return { quarter, rates: Object.fromEntries(entries) };
}
