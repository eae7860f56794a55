import type { Quarter } from '@hubmile/core/calendar/quarter';
import { quarterRatesSchema, type QuarterRates } from '@hubmile/core/ifta/rates';
import { isRefusal, type SendRequest } from './httpClient';

/** Returns `null` when the server has no rates for the quarter. */
export async function fetchRates(send: SendRequest, quarter: Quarter): Promise<QuarterRates | null> {
  try {
    return quarterRatesSchema.parse(await send({ url: `/ifta/rates/${quarter}` }));
  } catch (error) {
    if (isRefusal(error) && error.code === 'not_found') return null;
    throw error;
  }
}
