import { expect, it } from 'vitest';
import {
  addMiles,
  adjustMiles,
  assignPendingMiles,
  createMeasuredRow,
  getJurisdictionMiles,
  getUnaccountedMiles,
  removeJurisdiction,
  undoAdjustment,
} from './shiftMiles';

const ROWS = [createMeasuredRow('KS', 12), createMeasuredRow(null, 8.03)];

it('keeps the first measured value through repeated adjustments', () => {
  const { miles, totalMiles } = adjustMiles(adjustMiles(ROWS, 'KS', 15).miles, 'KS', 20);
  expect(miles[0]).toMatchObject({ jurisdiction: 'KS', miles: 20, adjusted: true, measuredMiles: 12 });
  expect(totalMiles).toBe(28.03);
});

it('returns to Pending only the miles that the undone row took from it', () => {
  const assigned = assignPendingMiles(ROWS, 'NE', 8);
  expect(undoAdjustment(adjustMiles(assigned.miles, 'KS', 15).miles, 'KS')).toEqual(assigned);
});

it('keeps a removed jurisdiction as an adjustment to zero', () => {
  expect(removeJurisdiction(ROWS, 'KS').miles[0]).toMatchObject({ miles: 0, adjusted: true, measuredMiles: 12 });
});

it('returns assigned miles to Pending when their jurisdiction is removed', () => {
  expect(removeJurisdiction(assignPendingMiles(ROWS, 'NE', 8).miles, 'NE').miles).toEqual(ROWS);
});

it('assigns all Pending miles when given their rounded value', () => {
  const { miles, totalMiles } = assignPendingMiles(ROWS, 'NE', 8);
  expect([getJurisdictionMiles(miles, null), getJurisdictionMiles(miles, 'NE'), totalMiles]).toEqual([0, 8.03, 20.03]);
});

it.each([
  ['an edit', adjustMiles(ROWS, 'KS', 15), 'KS'],
  ['an added jurisdiction', addMiles(ROWS, 'NE', 5), 'NE'],
  ['an assignment of Pending miles', assignPendingMiles(ROWS, 'KS', 5), 'KS'],
])('undoes %s', (_name, adjusted, jurisdiction) => {
  expect(undoAdjustment(adjusted.miles, jurisdiction).miles).toEqual(ROWS);
});

it.each([
  [100.4, 0],
  [99.5, 0],
  [90, 10],
])('with %d miles counted of 100 on the odometer, reports %d unaccounted', (totalMiles, expected) => {
  expect(getUnaccountedMiles({ startOdo: 1000, endOdo: 1100, totalMiles })).toBe(expected);
});
