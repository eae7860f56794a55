import { z } from 'zod';
import type { CalendarDate } from '../calendar/calendarDate';
import { quarterSchema } from '../calendar/quarter';
import { IFTA_MEMBER_CODES } from '../jurisdictions/codes';
import { calendarDateSchema, jurisdictionSchema, timestampSchema } from '../records/fields';

/** US dollars a gallon, as decimal text so that no precision is lost. */
export const rateTextSchema = z.string().regex(/^[0-4](\.\d{1,6})?$/, 'must be dollars a gallon, such as 0.3730');

const taxRateSchema = z.object({ rate: rateTextSchema, surcharge: rateTextSchema.optional() });

/** Without `surcharge`, the previous surcharge continues. */
export const rateChangeSchema = taxRateSchema.extend({
  jurisdiction: z.enum(IFTA_MEMBER_CODES, 'must be the code of an IFTA member'),
  from: calendarDateSchema,
});

export const quarterRatesSchema = z.object({
  quarter: quarterSchema,
  source: z.string(),
  loadedAt: timestampSchema,
  /** Diesel rates on the quarter's first day. */
  rates: z.partialRecord(jurisdictionSchema, taxRateSchema),
  changes: z.array(rateChangeSchema),
});

export type TaxRate = z.infer<typeof taxRateSchema>;
export type RateChange = z.infer<typeof rateChangeSchema>;
export type QuarterRates = z.infer<typeof quarterRatesSchema>;
export type DatedRate = Partial<TaxRate> & { from: CalendarDate };
