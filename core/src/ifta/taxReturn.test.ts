import { expect, it } from 'vitest';
import { buildExpense, buildShift } from '../../../test/support/records';
import { computeTaxReturn } from './taxReturn';

const RATES = {
  IA: { rate: '0.325' },
  NE: { rate: '0.318' },
  OR: { rate: '0' },
  KY: { rate: '0.22', surcharge: '0.105' },
};

function computeReturn(milesByCode, gallonsByCode, table = { rates: RATES, changes: [] }) {
  const fuel = Object.entries(gallonsByCode).map(([jurisdiction, gallons]) => buildExpense({ jurisdiction, gallons }));
  return computeTaxReturn('2026-Q3', { shifts: [buildShift(milesByCode)], expenses: fuel }, table);
}

it('rounds a half cent away from zero, for a credit too', () => {
  // Iowa: (381 − 500) × 0.325 = −38.675. Nebraska: 119 × 0.318 = 37.842.
  const { lines, totalCents } = computeReturn({ IA: 2286, NE: 714 }, { IA: 500 });
  expect([...lines.map((line) => line.taxCents), totalCents]).toEqual([-3868, 3784, -84]);
});

it('rounds the MPG to two decimals before using it', () => {
  const { mpg, lines } = computeReturn({ IA: 12_690 }, { IA: 2000 });
  expect([mpg, lines[0].taxableGallons]).toEqual([6.35, 1998]);
});

it('rounds each jurisdiction to whole miles and gallons first', () => {
  expect(computeReturn({ IA: 600.5, NE: 600.5 }, { IA: 150.4 })).toMatchObject({ totalMiles: 1202, totalGallons: 150 });
});

it('charges a surcharge on taxable gallons even when the tax is a credit', () => {
  const [, tax, surcharge] = computeReturn({ IA: 600, KY: 600 }, { KY: 200 }).lines;
  expect([tax.taxCents, surcharge.kind, surcharge.taxCents]).toEqual([-2200, 'surcharge', 1050]);
});

it('lists Oregon at zero', () => {
  expect(computeReturn({ IA: 600, OR: 600 }, { OR: 200 }).lines[1]).toMatchObject({ jurisdiction: 'OR', taxCents: 0 });
});

it('uses miles outside IFTA for the MPG, and does not tax them', () => {
  const { mpg, lines } = computeReturn({ IA: 600, MX: 100 }, { IA: 100 });
  expect([mpg, lines[1].kind, lines[1].taxCents]).toEqual([7, 'outside_ifta', 0]);
});

it('gives no total when a rate is missing', () => {
  expect(computeReturn({ IA: 600, TX: 600 }, { IA: 200 }).totalCents).toBeNull();
});

it('gives taxable gallons without any rates', () => {
  expect(computeReturn({ IA: 600 }, { IA: 100 }, null).lines[0]).toMatchObject({ taxableGallons: 100, taxCents: null });
});

it('gives no refund for fuel without miles', () => {
  expect(computeReturn({}, { IA: 100 })).toMatchObject({ mpg: null, totalCents: null });
});

it('splits a jurisdiction at a rate change, by shift and expense date', () => {
  const records = {
    shifts: ['2026-08-14', '2026-08-15'].map((startDate) => buildShift({ IA: 600 }, { startDate })),
    expenses: [buildExpense({ date: '2026-08-15', gallons: 200 })],
  };
  const { lines } = computeTaxReturn('2026-Q3', records, {
    rates: RATES,
    changes: [{ jurisdiction: 'IA', from: '2026-08-15', rate: '0' }],
  });
  expect(lines).toMatchObject([
    { period: { from: '2026-07-01', to: '2026-08-14' }, taxCents: 3250 },
    { period: { from: '2026-08-15', to: '2026-09-30' }, taxCents: 0 },
  ]);
});
