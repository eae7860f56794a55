import { pick } from 'es-toolkit';
import { expect, it } from 'vitest';
import { buildRateMatrix } from '../../../test/support/rateMatrix';
import { parseRateFile } from './rateFile';

const MATRIX = buildRateMatrix();

it('reads the quarter and the US diesel rate of all 58 members', () => {
  const { quarter, rates } = parseRateFile(MATRIX);
  expect([quarter, Object.keys(rates).length]).toEqual(['2026-Q3', 58]);
  expect(pick(rates, ['IN', 'KY', 'OR'])).toEqual({
    IN: { rate: '0.3125' },
    KY: { rate: '0.3125', surcharge: '0.102' },
    OR: { rate: '0' },
  });
});

it.each([
  [
    'semicolons and decimal commas under a title',
    `Tax rates\r\n\r\n${MATRIX.replaceAll(',', ';').replaceAll('0.', '0,')}`,
  ],
  ['lower case', MATRIX.toLowerCase()],
  ['a byte order mark and blank rows', `\ufeff${MATRIX.replaceAll('\r\n', '\n\n')}`],
  ['plain numbers', MATRIX.replaceAll('$ 0', '0')],
])('reads the same rates with %s', (_name, text) => {
  expect(parseRateFile(text)).toEqual(parseRateFile(MATRIX));
});

it.each(
  [
    [MATRIX.replace('ALABAMA', 'ATLANTIS'), 'Line 4: "ATLANTIS" is not an IFTA member'],
    [MATRIX.replace('ARKANSAS', 'ALABAMA'), 'Line 6: "ALABAMA" appears twice'],
    [MATRIX.replace(/TEXAS.*/, ''), 'no U.S. row for Texas'],
    [MATRIX.replace('$ 0.3125 ', ''), 'Line 4: "" is not a diesel rate'],
    [MATRIX.replace('0.3125', '31.25'), 'is not a diesel rate'],
    [MATRIX.replaceAll('0.3125', '0.313'), 'Every rate is rounded'],
    [MATRIX.replace(/KENTUCKY SurChg.*/, ''), 'no U.S. row for Kentucky SurChg'],
    [MATRIX.replaceAll('0.', '0,'), 'more columns than the header'],
    [MATRIX.replace('3rd Quarter 2026', ''), 'No line names the quarter'],
  ].map(([text, message]) => ({ text, message })),
)('refuses a file: $message', ({ text, message }) => {
  expect(() => parseRateFile(text)).toThrow(message);
});
