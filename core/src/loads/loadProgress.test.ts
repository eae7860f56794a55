import { expect, it } from 'vitest';
import { buildLoad, buildStop } from '../../../test/support/records';
import { getRevenueDate, toggleStop } from './loadProgress';

it.each([
  ['planned', [false, false], 0, 'in_transit'],
  ['in_transit', [true, false], 1, 'delivered'],
  ['delivered', [true, true], 1, 'in_transit'],
  ['delivered', [false, false], 0, 'delivered'],
  ['cancelled', [true, false], 1, 'cancelled'],
])('for a %s load with stops done %j, toggling stop %i gives %s', (status, doneFlags, toggledIndex, expected) => {
  const stops = doneFlags.map((done, id) => ({ id, done }));
  expect(toggleStop({ status, stops }, toggledIndex).status).toBe(expected);
});

it('dates revenue by the last delivery', () => {
  const stops = [
    buildStop('pickup'),
    buildStop('delivery', { scheduledAt: '2026-09-01T06:00' }),
    buildStop('delivery'),
  ];
  expect(getRevenueDate(buildLoad({ status: 'delivered', stops }))).toBe('2026-09-01');
});

it('has no revenue date before delivery', () => {
  expect(getRevenueDate(buildLoad({ status: 'in_transit' }))).toBeNull();
});
