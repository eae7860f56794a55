import { expect, it } from 'vitest';
import { splitOdometerMiles } from './odometerSplit';
import { createMeasuredRow } from './shiftMiles';

it('gives the remainder to the entry without miles', () => {
  const { miles } = splitOdometerMiles(420, [
    { jurisdiction: 'PA', miles: 120.1 },
    { jurisdiction: 'OH', miles: null },
  ]);
  expect(miles).toEqual([createMeasuredRow('PA', 120.1), createMeasuredRow('OH', 299.9)]);
});

it('leaves an unclaimed remainder Pending', () => {
  expect(splitOdometerMiles(420, [{ jurisdiction: 'PA', miles: 400 }]).miles.at(-1)).toEqual(
    createMeasuredRow(null, 20),
  );
});

it('merges two visits to one jurisdiction', () => {
  expect(
    splitOdometerMiles(50, [
      { jurisdiction: 'TN', miles: 20 },
      { jurisdiction: 'TN', miles: 30 },
    ]).miles,
  ).toEqual([createMeasuredRow('TN', 50)]);
});
