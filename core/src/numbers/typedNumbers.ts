// Schemas that convert the text of a form field to a number. Blank text becomes `null`.
import Big from 'big.js';
import { z } from 'zod';
import { centsSchema } from '../records/fields';
import { odometerSchema } from '../records/shift';
import { parseDecimal, type SeparatorRule } from './parseDecimal';

/** `2,400` is 2400. `2.400` is 2400 to a Spanish speaker and 2.4 to an English speaker. */
const classifyWholeNumberSeparator: SeparatorRule = (separator) => (separator === ',' ? 'grouping' : 'ambiguous');

/** A pump prints three decimals. Only `1,xxx` is also a plausible fill, in litres, when read as thousands. */
const classifyVolumeSeparator: SeparatorRule = (separator, integerDigits) =>
  separator === ',' && integerDigits === '1' ? 'ambiguous' : 'decimal';

/** `2,4000` and `1234,567` are likelier a slip in the thousands than decimals. */
const MISPLACED_COMMA = /\d,\d{4}|\d{4},\d{3}/;

function createDecimalTextSchema(unitPattern: RegExp, classifySeparator: SeparatorRule) {
  return z.string().transform((text, context): Big | null => {
    if (text.trim() === '') return null;
    const result = MISPLACED_COMMA.test(text)
      ? { error: 'number_ambiguous' }
      : parseDecimal(text.replace(unitPattern, ''), classifySeparator);
    if ('value' in result) return result.value;
    context.addIssue({ code: 'custom', message: result.error });
    return z.NEVER;
  });
}

const CURRENCY_UNIT = /(?<!\d.*)(?:us\$|usd|\$)|(?:us\$|usd|\$)\s*$/i;
const GALLON_UNIT = /(?:gal(?:lons?|ones)?|гал)\.?\s*$/i;
const LITRE_UNIT = /(?:l|lit(?:res?|ers?|ros?)|л)\.?\s*$/i;
const MILE_UNIT = /(?:mi(?:les?|llas?)?|ми(?:ль)?)\.?\s*$/i;

/** Dollars as typed, to whole cents. */
export const amountTextSchema = createDecimalTextSchema(CURRENCY_UNIT, classifyWholeNumberSeparator)
  .refine((dollars) => dollars === null || dollars.round(2).eq(dollars), 'amount_too_precise')
  .transform((dollars) => dollars && dollars.times(100).toNumber())
  .pipe(centsSchema.nullable());

function convertToNumber(value: Big | null): number | null {
  return value && value.toNumber();
}

export const gallonsTextSchema = createDecimalTextSchema(GALLON_UNIT, classifyVolumeSeparator).transform(
  convertToNumber,
);
export const litresTextSchema = createDecimalTextSchema(LITRE_UNIT, classifyVolumeSeparator).transform(convertToNumber);

/** A distance or an odometer reading. */
export const milesTextSchema = createDecimalTextSchema(MILE_UNIT, classifyWholeNumberSeparator)
  .transform(convertToNumber)
  .pipe(odometerSchema.nullable());

/** Pipe a text schema into this one to reject a blank field. */
export const requiredNumberSchema = z.number('required');

/** The text that an editor starts with. Parsing it gives back the same cents. */
export function formatAmountText(cents: number): string {
  return (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);
}

/** Rounded to the one decimal that screens show. */
export function formatMilesText(miles: number | null): string {
  return miles === null ? '' : String(Math.round(miles * 10) / 10);
}
