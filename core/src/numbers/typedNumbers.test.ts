import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MAX_AMOUNT_CENTS } from '../records/limits';
import { amountTextSchema, formatAmountText, gallonsTextSchema, milesTextSchema } from './typedNumbers';

function parseText(schema, text) {
  const { data, error } = schema.safeParse(text);
  return error ? error.issues[0].message : data;
}

// prettier-ignore
it.each([
  ['2400', 240_000], ['2,400', 240_000], ['$2,400.00', 240_000], ['2 400', 240_000], [' $ 2400 ', 240_000],
  ['2\u00a0400,00\u00a0$', 240_000], ['2.400,00 US$', 240_000], ['12,50', 1250], ['12.50', 1250], ['12,5', 1250],
  ['.5', 50], ['12.', 1200], ['19.99', 1999], ['1,000,000', 100_000_000], ['0', 0], ['', null],
  ['2.400', 'number_ambiguous'], ['-5', 'number_negative'], ['-$5', 'number_negative'], ['(5.00)', 'number_negative'],
  ['$1,000,000.01', 'amount_too_large'], ['9'.repeat(400), 'amount_too_large'], ['0.125', 'amount_too_precise'],
  ['1,2,3', 'number_invalid'], ['12 50', 'number_invalid'], ['1e3', 'number_invalid'], ['1$2', 'number_invalid'],
  ['$', 'number_invalid'], ['2,4000', 'number_ambiguous'], ['1234,560', 'number_ambiguous'],
])('reads the amount %j as %j', (text, expected) => {
  expect(parseText(amountTextSchema, text)).toBe(expected);
});

// prettier-ignore
it.each([
  ['120.5', 120.5], ['120,5', 120.5], ['120,500', 120.5], ['120.500', 120.5], ['2,950', 2.95], ['132.4 gal', 132.4],
  ['132,4 гал', 132.4], ['50 galones', 50], ['1,200', 'number_ambiguous'], ['400 L', 'number_invalid'],
])('reads the gallons %j as %j', (text, expected) => {
  expect(parseText(gallonsTextSchema, text)).toBe(expected);
});

// prettier-ignore
it.each([
  ['482,113', 482_113], ['482 113', 482_113], ['1,482,113.5', 1_482_113.5], ['12,5 mi', 12.5],
  ['482.113', 'number_ambiguous'], ['10000000', 'odometer_too_large'],
])('reads the miles %j as %j', (text, expected) => {
  expect(parseText(milesTextSchema, text)).toBe(expected);
});

it('reads back the text that an editor starts with', () => {
  const roundTrips = (cents) => amountTextSchema.parse(formatAmountText(cents)) === cents;
  expect(
    fc.check(fc.property(fc.nat(MAX_AMOUNT_CENTS), roundTrips), { seed: 1, numRuns: 2000 }).counterexample,
  ).toBeNull();
});
