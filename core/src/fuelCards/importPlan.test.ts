import { randomUUID } from 'node:crypto';
import { v5 as deriveUuid } from 'uuid';
import { expect, it } from 'vitest';
import { buildExpense } from '../../../test/support/records';
import { planImport } from './importPlan';

const buildImported = (fields) => buildExpense({ ...fields, id: deriveUuid(randomUUID(), deriveUuid.URL) });
const listStatuses = (imported, stored) =>
  planImport(
    imported.map((expense) => ({ line: 1, expense })),
    stored,
  ).map((entry) => entry.status);

it.each([
  [{ date: '2026-08-04', gallons: 120.5 }, 'typed_by_hand'],
  [{ date: '2026-08-05' }, 'new'],
  [{ gallons: 120.6 }, 'new'],
  [{ jurisdiction: 'NE' }, 'new'],
  [{ fuelKind: 'reefer' }, 'new'],
])('beside a typed expense with %j, classifies a row as %s', (fields, expected) => {
  expect(listStatuses([buildImported()], [buildExpense(fields)])).toEqual([expected]);
});

it('matches a typed expense to one row only, preferring its own day', () => {
  expect(listStatuses([buildImported({ date: '2026-08-02' }), buildImported()], [buildExpense()])).toEqual([
    'new',
    'typed_by_hand',
  ]);
});

it('adds a first fill that only resembles an expense typed before the file begins', () => {
  const typed = buildExpense({ date: '2026-08-02', gallons: 119.8, amountCents: 43_000 });
  expect(listStatuses([buildImported()], [typed])).toEqual(['new']);
});

it('recognizes a row that was imported before', () => {
  const imported = buildImported();
  expect(listStatuses([imported], [imported])).toEqual(['imported_before']);
});

it("adds a fill that resembles the previous file's last one", () => {
  expect(listStatuses([buildImported()], [buildImported({ date: '2026-08-02' })])).toEqual(['new']);
});
