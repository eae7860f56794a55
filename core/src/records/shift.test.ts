import { expect, it } from 'vitest';
import { buildShift } from '../../../test/support/records';
import { shiftSchema } from './shift';

it.each([
  [1000, 1000, undefined],
  [1000.1, 2500.1, undefined],
  [1000, 999, 'odometer_backwards'],
  [1000, 2500.1, 'odometer_range_too_large'],
])('validates the readings %d to %d', (startOdo, endOdo, expectedCode) => {
  expect(shiftSchema.safeParse(buildShift({}, { startOdo, endOdo })).error?.issues[0].message).toBe(expectedCode);
});
