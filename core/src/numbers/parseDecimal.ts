import Big from 'big.js';

type NumberErrorCode = 'number_invalid' | 'number_negative' | 'number_ambiguous';
type DecimalResult = { value: Big } | { error: NumberErrorCode };

/** Interprets text such as `2,400`, where the only separator is followed by exactly three digits. */
export type SeparatorRule = (separator: string, integerDigits: string) => 'grouping' | 'decimal' | 'ambiguous';

const NEGATIVE = /^[-−–]\s*[\d.,]|^\(.*\d.*\)$|\d\s*-$/;
const SEPARATOR_BEFORE_THREE_DIGITS = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_FORMATS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d*))?$/,
];

/**
 * Parses a non-negative number with either decimal separator. The app's language is not an input, because the
 * keypad's decimal key follows the phone's region.
 */
export function parseDecimal(input: string, classifySeparator: SeparatorRule): DecimalResult {
  const text = input.trim();
  if (!/\d/.test(text)) return { error: 'number_invalid' };
  if (NEGATIVE.test(text)) return { error: 'number_negative' };

  const [, leadingDigits, separator, trailingDigits] = SEPARATOR_BEFORE_THREE_DIGITS.exec(text) ?? [];
  if (leadingDigits && separator && trailingDigits) {
    const role = classifySeparator(separator, leadingDigits);
    if (role === 'ambiguous') return { error: 'number_ambiguous' };
    if (role === 'grouping') return { value: new Big(leadingDigits + trailingDigits) };
  }

  for (const format of [UNGROUPED, ...GROUPED_FORMATS]) {
    const match = format.exec(text);
    if (!match) continue;
    const [, integerPart = '', fractionDigits = ''] = match;
    return { value: new Big(`0${integerPart.replace(/\D/g, '')}.${fractionDigits}0`) };
  }
  return { error: 'number_invalid' };
}
