import type { CalendarDate } from '../calendar/calendarDate';
import { usesLitres, type Jurisdiction } from '../jurisdictions/codes';
import { findJurisdiction } from '../jurisdictions/names';
import { convertLitresToGallons } from '../numbers/volume';
import { expenseSchema, type ExpenseData, type FuelKind } from '../records/expense';
import { FuelCardRowError } from './errors';
import type { RawPurchase } from './layouts';
import { classifyProduct } from './products';
import type { NumberParser } from './statementNumbers';

const FOREIGN_CURRENCY = /\b(?:cad|cdn|mxn)\b/i;
const VOLUME_UNIT = /\b(?:gal(?:lon)?s?|l|ltr?s?|lit(?:re|er)s?)\b/i;

interface CellParsers {
  parseDate: (cell: string) => CalendarDate | null;
  parseNumber: NumberParser;
}

function convertToGallons(volume: number, { measure, volumeUnit }: RawPurchase, jurisdiction: Jurisdiction): number {
  const localUnit = usesLitres(jurisdiction) ? 'litres' : 'gallons';
  const unit = VOLUME_UNIT.exec(measure)?.[0].toLowerCase() ?? (volumeUnit === 'local' ? localUnit : volumeUnit);
  if (!unit && usesLitres(jurisdiction)) throw new FuelCardRowError('volume_unit_unknown', jurisdiction);
  return unit?.startsWith('l') ? convertLitresToGallons(volume) : volume;
}

function readAmountCents(purchase: RawPurchase, parseNumber: NumberParser): number {
  const foreignCurrency = FOREIGN_CURRENCY.exec(purchase.measure)?.[0];
  if (foreignCurrency) throw new FuelCardRowError('foreign_currency', foreignCurrency);
  const dollars =
    parseNumber(purchase, 'amount') ?? parseNumber(purchase, 'unitPrice')?.times(parseNumber(purchase, 'volume') ?? 1);
  if (!dollars) throw new FuelCardRowError('amount_missing');
  return dollars.times(100).round().toNumber();
}

function readFuelFields(purchase: RawPurchase, fuelKind: FuelKind, parseNumber: NumberParser): Partial<ExpenseData> {
  const jurisdiction = findJurisdiction(purchase.jurisdiction);
  if (!jurisdiction) throw new FuelCardRowError('jurisdiction_unknown', purchase.jurisdiction);
  const volume = parseNumber(purchase, 'volume')?.round(3).toNumber();
  if (!volume) throw new FuelCardRowError('volume_missing');
  return {
    category: 'fuel',
    fuelKind,
    jurisdiction,
    gallons: convertToGallons(volume, purchase, jurisdiction),
    note: '',
  };
}

/** Throws a `FuelCardRowError` rather than guess at any cell. */
export function convertPurchase(purchase: RawPurchase, { parseDate, parseNumber }: CellParsers): ExpenseData {
  const date = parseDate(purchase.date);
  if (!date) throw new FuelCardRowError('date_invalid', purchase.date);
  const kind = classifyProduct(purchase.product);
  if (!kind) throw new FuelCardRowError('product_unknown', purchase.product);

  const productFields =
    kind === 'other'
      ? { category: 'other', jurisdiction: findJurisdiction(purchase.jurisdiction), note: purchase.product }
      : readFuelFields(purchase, kind, parseNumber);
  const { data } = expenseSchema.safeParse({
    ...productFields,
    date,
    amountCents: readAmountCents(purchase, parseNumber),
    vendor: purchase.vendor,
    // A spreadsheet may rewrite unit 101 as 101.0.
    unitNumber: purchase.unit.replace(/[.,]0+$/, '') || null,
  });
  if (!data) throw new FuelCardRowError('out_of_range');
  return data;
}
