import { expect, it } from 'vitest';
import { formatCsv, formatCsvRows } from './formatCsv';

it('starts with a byte order mark and ends each row with CRLF', () => {
  expect(formatCsv(['Vendor', 'Miles'], [['Stop, Inc.', 1.5]])).toBe('\ufeffVendor,Miles\r\n"Stop, Inc.",1.5\r\n');
});

it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', ' =1+1', '=1\n+1'])('escapes the formula %j', (text) => {
  expect(formatCsvRows([[text]])).toBe(`"'${text}"\r\n`);
});

it('leaves a negative amount numeric', () => {
  expect(formatCsvRows([['-38.68']])).toBe('-38.68\r\n');
});
