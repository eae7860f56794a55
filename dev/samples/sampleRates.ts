import { toCalendarDate } from '@hubmile/core/calendar/calendarDate';
import { getPreviousQuarter, getQuarterOfDate } from '@hubmile/core/calendar/quarter';
import type { QuarterRates } from '@hubmile/core/ifta/rates';
import { IFTA_MEMBER_CODES } from '@hubmile/core/jurisdictions/codes';
import type { ServerContext } from '../../backend/src/context';
import { QuarterRatesEntity } from '../../backend/src/entities/quarterRates';
import { storeQuarterRates } from '../../backend/src/services/rates';

const SAMPLE_QUARTER_COUNT = 3;
const SPECIAL_RATES: QuarterRates['rates'] = {
  OR: { rate: '0' },
  KY: { rate: '0.22', surcharge: '0.1' },
  VA: { rate: '0.32', surcharge: '0.14' },
  IL: { rate: '0.72' },
  PA: { rate: '0.74' },
};

/** Invented rates for recent quarters. A quarter whose rates are loaded already is left alone. */
export async function seedSampleRates({ dataSource: { manager }, clock }: ServerContext): Promise<void> {
  const plainRates = Object.fromEntries(
    IFTA_MEMBER_CODES.map((code, index) => [code, { rate: (0.2 + (index % 9) * 0.025).toFixed(3) }]),
  );
  let quarter = getQuarterOfDate(toCalendarDate(clock.now()));
  for (let seededCount = 0; seededCount < SAMPLE_QUARTER_COUNT; seededCount++) {
    if (!(await manager.existsBy(QuarterRatesEntity, { quarter }))) {
      await storeQuarterRates(manager, {
        quarter,
        source: 'invented sample rates, not for filing',
        loadedAt: clock.now(),
        rates: { ...plainRates, ...SPECIAL_RATES },
      });
    }
    quarter = getPreviousQuarter(quarter);
  }
}
