import Big from 'big.js';

/** Sums in decimal, so that typed values such as 0.1 + 0.2 + 0.2 reach an exact half and round correctly. */
export function sumDecimals(values: number[]): number {
  return values.reduce((total, value) => total.plus(value), new Big(0)).toNumber();
}

/** Rounds halves away from zero. */
export function roundDecimal(value: Big | number, decimals = 0): number {
  // Adding zero turns a negative zero, which would print as "-0.00", into zero.
  return new Big(value).round(decimals).toNumber() + 0;
}
