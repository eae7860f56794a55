import Big from 'big.js';
import { parseDecimal, type SeparatorRule } from '../numbers/parseDecimal';
import { FuelCardRowError } from './errors';
import type { RawPurchase } from './layouts';

const NUMERIC_FIELDS = ['volume', 'amount', 'unitPrice'] as const;
type NumericField = (typeof NUMERIC_FIELDS)[number];

export type NumberParser = (purchase: RawPurchase, field: NumericField) => Big | null;

const CURRENCY_SYMBOL = /us\$|usd|\$/gi;
/** A separator followed by any number of digits but three cannot be grouping. */
const CERTAIN_DECIMAL_SEPARATOR = /([.,])(?:\d{1,2}|\d{4,})\D*$/;
/** In `N,ddd`, the largest N for which N thousand is a plausible value of the field. */
const MAX_PLAUSIBLE_THOUSANDS: Record<NumericField, number> = { volume: 1, amount: 9, unitPrice: 0 };

function detectDecimalSeparator(purchases: RawPurchase[]): string | null {
  const separators = new Set(
    purchases.flatMap((purchase) =>
      NUMERIC_FIELDS.flatMap((field) => CERTAIN_DECIMAL_SEPARATOR.exec(purchase[field])?.[1] ?? []),
    ),
  );
  const [separator] = separators;
  return separator && separators.size === 1 ? separator : null;
}

/** Returns a parser that reads a cell such as `1,200` in the way that the file's other numbers are written. */
export function createNumberParser(purchases: RawPurchase[]): NumberParser {
  const decimalSeparator = detectDecimalSeparator(purchases);

  return (purchase, field) => {
    const cell = purchase[field];
    if (cell === '') return null;
    const classifySeparator: SeparatorRule = (separator, integerDigits) => {
      if (separator === decimalSeparator || Number(integerDigits) > MAX_PLAUSIBLE_THOUSANDS[field]) return 'decimal';
      return decimalSeparator ? 'grouping' : 'ambiguous';
    };
    const result = parseDecimal(cell.replace(CURRENCY_SYMBOL, ''), classifySeparator);
    if ('error' in result) throw new FuelCardRowError(result.error, cell);
    return result.value;
  };
}
