import { expect, it } from 'vitest';
import { buildExpense, buildShift } from '../../../test/support/records';
import { formatSummaryCsv, summarizeQuarter } from './summary';

const SHIFTS = [buildShift({ IA: 300, DC: 20 }), buildShift({ IA: 250, pending: 30 })];

it('counts Pending miles and miles outside IFTA in the MPG', () => {
  expect(summarizeQuarter({ shifts: SHIFTS, expenses: [buildExpense({ gallons: 100 })] })).toMatchObject({
    totalMiles: 600,
    pendingMiles: 30,
    mpg: 6,
  });
});

it('has no MPG without gallons', () => {
  expect(summarizeQuarter({ shifts: SHIFTS, expenses: [] }).mpg).toBeNull();
});

it('lists a jurisdiction with fuel and no miles', () => {
  expect(summarizeQuarter({ shifts: [], expenses: [buildExpense()] }).rows).toEqual([
    { jurisdiction: 'IA', miles: 0, gallons: 120 },
  ]);
});

it('counts only truck fuel', () => {
  const otherFuel = ['reefer', 'def'].map((fuelKind) => buildExpense({ fuelKind }));
  expect(summarizeQuarter({ shifts: [], expenses: otherFuel })).toMatchObject({
    totalGallons: 0,
    uncountedFuelCount: 0,
  });
});

it('announces fuel without a jurisdiction or gallons', () => {
  const incomplete = [{ jurisdiction: null }, { gallons: null }].map((fields) => buildExpense(fields));
  expect(summarizeQuarter({ shifts: [], expenses: incomplete })).toMatchObject({
    totalGallons: 0,
    uncountedFuelCount: 2,
  });
});

it('writes a CSV whose rows add up to its total', () => {
  const csv = formatSummaryCsv('2026-Q3', summarizeQuarter({ shifts: SHIFTS, expenses: [buildExpense()] }));
  expect(csv.trim().split('\r\n').slice(1)).toEqual([
    '2026-Q3,DC,District of Columbia,20.00,0.000,,Outside IFTA',
    '2026-Q3,IA,Iowa,550.00,120.000,,',
    '2026-Q3,Pending,,30.00,0.000,,Miles with no jurisdiction yet',
    '2026-Q3,Total,,600.00,120.000,5.00,',
  ]);
});
