import { expect, it } from 'vitest';
import { getPointFromStateLine } from '../../../dev/simulator/routes';
import { isLookupDue } from './lookupPace';

it.each([
  ['the first fix', null, null, true],
  ['119 s after a lookup', -119_000, null, false],
  ['120 s after a lookup', -120_000, null, true],
  ['4.9 miles from a crossing', -5000, 4.9, true],
  ['5.1 miles from a crossing', -5000, 5.1, false],
  ['a clock that was set back an hour', 3_600_000, null, true],
])('decides for %s', (_name, lastLookupAt, crossingMile, expected) => {
  const lastCrossing = crossingMile && getPointFromStateLine(crossingMile);
  expect(isLookupDue({ lastLookupAt, lastCrossing }, getPointFromStateLine(0), 0)).toBe(expected);
});
