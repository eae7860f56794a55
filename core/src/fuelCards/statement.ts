import { memoize, sortBy, uniq } from 'es-toolkit';
import { v5 as deriveUuid, version as getUuidVersion } from 'uuid';
import type { DateRange } from '../calendar/calendarDate';
import type { Expense, ExpenseData } from '../records/expense';
import { convertPurchase } from './convertPurchase';
import { FuelCardRowError, type SkippedRow } from './errors';
import type { Layout } from './layouts';
import { findReversedPurchases } from './reversals';
import { detectDateOrder, parseStatementDate, type AmbiguousDate, type DateOrder } from './statementDates';
import { createNumberParser } from './statementNumbers';
import { createCellReader, type StatementTable } from './statementTable';

/** Stored ids depend on this namespace and on `describeContent`. Changing either makes old files import again. */
const IMPORT_ID_NAMESPACE = '6f1c5a52-7d0e-4b8a-9c43-2e5b8f7a1d90';

export interface StatementEntry {
  line: number;
  expense: Expense;
}

export interface Statement {
  entries: StatementEntry[];
  skippedRows: SkippedRow[];
}

/** Omits what a spreadsheet may rewrite: the vendor's spelling, and the unit's case and leading zeros. */
function describeContent({
  date,
  category,
  fuelKind,
  jurisdiction,
  gallons,
  amountCents,
  unitNumber,
}: ExpenseData): string {
  return [
    date,
    category,
    fuelKind,
    jurisdiction,
    gallons,
    amountCents,
    unitNumber?.toLowerCase().replace(/^0+/, ''),
  ].join('|');
}

/** An id derives from the content and its index among identical rows, so two devices import a row once. */
function createIdDeriver(): (data: ExpenseData) => string {
  const occurrenceCounts = new Map<string, number>();
  return (data) => {
    const content = describeContent(data);
    const occurrenceIndex = occurrenceCounts.get(content) ?? 0;
    occurrenceCounts.set(content, occurrenceIndex + 1);
    return deriveUuid(`${content}|${occurrenceIndex}`, IMPORT_ID_NAMESPACE);
  };
}

export function getStatementRange(entries: StatementEntry[]): DateRange | null {
  const dates = uniq(entries.map((entry) => entry.expense.date)).sort();
  const [from, to] = [dates[0], dates.at(-1)];
  return from && to ? { from, to } : null;
}

/** Typed expenses have random ids; imported ones have name-based ids. */
export function isImportedExpense({ id }: Expense): boolean {
  return getUuidVersion(id) === 5;
}

/** Returns an ambiguous date when neither the file nor `chosenDateOrder` settles the order of day and month. */
export function readStatement(
  table: StatementTable,
  layout: Layout,
  chosenDateOrder: DateOrder | null,
): Statement | { ambiguousDate: AmbiguousDate } {
  const skippedRows: SkippedRow[] = [];
  function readOrSkip<Item>(line: number, readItems: () => Item[]): Item[] {
    try {
      return readItems();
    } catch (error) {
      if (!(error instanceof FuelCardRowError)) throw error;
      skippedRows.push({ line, code: error.code, value: error.value });
      return [];
    }
  }

  const readCell = createCellReader(table.header);
  const purchases = table.rows.flatMap((row) =>
    readOrSkip(row.line, () => layout.readPurchases((header) => readCell(row, header))).map((purchase) => ({
      ...purchase,
      line: row.line,
    })),
  );

  const dateOrder = chosenDateOrder ?? detectDateOrder(purchases);
  if (typeof dateOrder === 'object') return { ambiguousDate: dateOrder };

  const parsers = {
    parseDate: memoize((cell: string) => parseStatementDate(cell, dateOrder)),
    parseNumber: createNumberParser(purchases),
  };
  const deriveId = createIdDeriver();
  const reversedPurchases = findReversedPurchases(purchases);
  const entries = purchases.flatMap((purchase) =>
    readOrSkip(purchase.line, () => {
      if (reversedPurchases.has(purchase)) throw new FuelCardRowError('cancelled');
      const data = convertPurchase(purchase, parsers);
      return [{ line: purchase.line, expense: { ...data, id: deriveId(data) } }];
    }),
  );
  return { entries, skippedRows: sortBy(skippedRows, ['line']) };
}
