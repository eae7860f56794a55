import { expect, it } from 'vitest';
import { getQuarterOfDate, getQuarterRange } from './quarter';

it.each([
  ['2026-01-01', '2026-Q1'],
  ['2026-09-30', '2026-Q3'],
  ['2026-10-01', '2026-Q4'],
  ['2026-12-31', '2026-Q4'],
])('assigns %s to %s', (date, expectedQuarter) => {
  expect(getQuarterOfDate(date)).toBe(expectedQuarter);
});

it('returns the first and last day of a quarter', () => {
  expect(getQuarterRange('2026-Q3')).toEqual({ from: '2026-07-01', to: '2026-09-30' });
});
