import { expect, it } from 'vitest';
import { buildLoad, buildStop } from '../../../test/support/records';
import { deriveLoadStatus, getRevenueDate } from './loadProgress';

it.each([
  ['planned', [true, false], 'in_transit'],
  ['in_transit', [true, true], 'delivered'],
  ['delivered', [true, false], 'in_transit'],
  ['cancelled', [true, true], 'cancelled'],
])('moves a %s load with stops done %j to %s', (status, doneFlags, expected) => {
  expect(
    deriveLoadStatus(
      status,
      doneFlags.map((done) => ({ done })),
    ),
  ).toBe(expected);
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
