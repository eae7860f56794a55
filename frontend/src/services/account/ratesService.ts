import { toCalendarDate } from '@hubmile/core/calendar/calendarDate';
import { getPreviousQuarter, getQuarterOfDate, type Quarter } from '@hubmile/core/calendar/quarter';
import type { QuarterRates } from '@hubmile/core/ifta/rates';
import { millisecondsInHour } from 'date-fns/constants';
import { fetchRates } from '../../api/ratesApi';
import { getRatesValue } from '../../db/accountValues';
import type { AccountContext } from './accountContext';

const REFRESH_INTERVAL_MS = 6 * millisecondsInHour;

export type RatesService = ReturnType<typeof createRatesService>;

/** Keeps tax rates on the device, so that a return can be computed with no signal. */
export function createRatesService({ device, database, send }: AccountContext) {
  let lastRefreshAt = 0;

  async function downloadRates(quarter: Quarter): Promise<QuarterRates | null> {
    const rates = await fetchRates(send, quarter);
    if (rates) await database.write((db) => getRatesValue(quarter).write(db, rates));
    return rates;
  }

  return {
    downloadRates,

    /** Downloads this quarter's and the previous quarter's rates before the driver needs them. */
    async refreshRecentRates(): Promise<void> {
      if (Math.abs(device.syncClock.now() - lastRefreshAt) < REFRESH_INTERVAL_MS) return;
      const currentQuarter = getQuarterOfDate(toCalendarDate(device.trackingClock.now()));
      await downloadRates(getPreviousQuarter(currentQuarter));
      await downloadRates(currentQuarter);
      lastRefreshAt = device.syncClock.now();
    },
  };
}
