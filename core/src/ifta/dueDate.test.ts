import { expect, it } from 'vitest';
import { getDueDate } from './dueDate';

it.each([
  ['2026-Q1', '2026-04-30'],
  ['2026-Q2', '2026-07-31'],
  ['2026-Q3', '2026-11-02'],
  ['2026-Q4', '2027-02-01'],
])('makes %s due on %s', (quarter, expected) => {
  expect(getDueDate(quarter)).toBe(expected);
});
