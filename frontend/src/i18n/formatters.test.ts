import { LANGUAGES } from '@hubmile/core/account/user';
import { toCalendarDate } from '@hubmile/core/calendar/calendarDate';
import { getQuarterOfDate } from '@hubmile/core/calendar/quarter';
import { amountTextSchema } from '@hubmile/core/numbers/typedNumbers';
import { MAX_AMOUNT_CENTS } from '@hubmile/core/records/limits';
import fc from 'fast-check';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { formatElapsed, getFormatters } from './formatters';

it.each(LANGUAGES)('parses a formatted amount back to the same cents in %s', (language) => {
  const { formatMoney, formatShortMoney } = getFormatters(language);
  const roundTrips = (cents) =>
    [formatMoney, formatShortMoney].every((format) => amountTextSchema.parse(format(cents)) === cents);
  const amounts = fc.oneof(
    fc.nat(MAX_AMOUNT_CENTS),
    fc.nat(1_000_000).map((dollars) => dollars * 100),
  );
  expect(fc.check(fc.property(amounts, roundTrips), { seed: 1, numRuns: 2000 }).counterexample).toBeNull();
});

describe.each(['Pacific/Honolulu', 'America/Los_Angeles', 'America/New_York', 'America/St_Johns'])(
  'in %s',
  (timeZone) => {
    beforeEach(() => {
      vi.stubEnv('TZ', timeZone);
      return () => vi.unstubAllEnvs();
    });

    it('shows September 30 as September 30', () => {
      expect(getFormatters('en').formatDate('2026-09-30')).toBe('Sep 30, 2026');
    });

    it.each([0, 23])('files September 30, picked at hour %i, in Q3', (hour) => {
      const date = toCalendarDate(new Date(2026, 8, 30, hour));
      expect([date, getQuarterOfDate(date)]).toEqual(['2026-09-30', '2026-Q3']);
    });

    it('shows an appointment as typed', () => {
      expect(getFormatters('en').formatDayAndTime('2026-08-03T08:00')).toBe('Aug 3, 8:00 AM');
    });
  },
);

it('formats an elapsed time of more than a day', () => {
  expect(formatElapsed(93_849_000)).toBe('26:04:09');
});
