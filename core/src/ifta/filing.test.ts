import { expect, it } from 'vitest';
import { buildExpense, buildShift } from '../../../test/support/records';
import { prepareFiling } from './filing';

const RATES = { rates: { IA: { rate: '0.325' } }, changes: [] };
const HOUR_MS = 3_600_000;

/** A clean quarter, plus the given records. */
function prepareWith({ extraShifts = [], extraFuel = [] }) {
  const records = {
    shifts: [buildShift({ IA: 780 }), ...extraShifts],
    expenses: [buildExpense(), ...extraFuel.map((fields) => buildExpense(fields))],
  };
  return prepareFiling('2026-Q3', records, RATES);
}

const buildReadShift = (startDate, startOdo, endOdo, fields) =>
  buildShift({ IA: 100 }, { startDate, startOdo, endOdo, unitNumber: '7', ...fields });
const buildTimedShift = (startHour, endHour) =>
  buildShift({}, { startedAt: startHour * HOUR_MS, endedAt: endHour * HOUR_MS });

it.each([
  ['a clean quarter', {}, []],
  [
    'Pending miles, even when reviewed',
    { extraShifts: [buildShift({ pending: 5 }, { reviewed: true })] },
    ['pending_miles'],
  ],
  ['a GPS gap', { extraShifts: [buildShift({}, { hasGap: true })] }, ['gps_gap']],
  ['a reviewed GPS gap', { extraShifts: [buildShift({}, { hasGap: true, reviewed: true })] }, []],
  ['overlapping times', { extraShifts: [buildTimedShift(1, 5), buildTimedShift(4, 6)] }, ['overlap', 'overlap']],
  ['adjacent times', { extraShifts: [buildTimedShift(1, 5), buildTimedShift(5, 6)] }, []],
  [
    'overlapping readings',
    { extraShifts: [buildReadShift('2026-08-01', 0, 100), buildReadShift('2026-08-02', 50, 150)] },
    ['overlap', 'overlap'],
  ],
  ['an odometer that shows more', { extraShifts: [buildReadShift('2026-08-01', 0, 130)] }, ['unaccounted_miles']],
  [
    'a jump since last quarter',
    { extraShifts: [buildReadShift('2026-06-30', 0, 100), buildReadShift('2026-07-02', 400, 500)] },
    ['missing_shift'],
  ],
  [
    'readings of two trucks',
    {
      extraShifts: [buildReadShift('2026-08-01', 0, 100), buildReadShift('2026-08-02', 400, 500, { unitNumber: '8' })],
    },
    [],
  ],
  ['an odometer that shows less', { extraShifts: [buildReadShift('2026-08-01', 0, 84)] }, ['excess_miles']],
  ['fuel without gallons', { extraFuel: [{ gallons: null }] }, ['uncounted_fuel']],
  ['fuel where no miles were driven', { extraFuel: [{ jurisdiction: 'ID' }] }, ['fuel_without_miles']],
  ['a likely duplicate', { extraFuel: [{ date: '2026-08-04', gallons: 119.6 }] }, ['duplicate_fuel', 'duplicate_fuel']],
  ['a fill over 300 gallons', { extraFuel: [{ gallons: 300.1 }] }, ['large_fill']],
])('checks %s', (_name, records, expectedKinds) => {
  expect(prepareWith(records).findings.map((finding) => finding.kind)).toEqual(expectedKinds);
});

it('withholds every dollar figure while fuel is uncounted', () => {
  expect(prepareWith({ extraFuel: [{ gallons: null }] }).taxReturn).toMatchObject({
    totalCents: null,
    lines: [{ taxCents: null }],
  });
});

it('gives a total once uncounted fuel is reviewed', () => {
  expect(prepareWith({ extraFuel: [{ gallons: null, reviewed: true }] }).taxReturn.totalCents).toBe(0);
});

it('flags an MPG outside 4 to 10', () => {
  expect(prepareWith({ extraShifts: [buildShift({ IA: 500 })] }).isMpgImplausible).toBe(true);
});
