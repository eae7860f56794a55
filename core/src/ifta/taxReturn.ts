// All rounding is decimal and half away from zero, which is big.js's default.
import Big from 'big.js';
import { sortBy, sumBy } from 'es-toolkit';
import { addCalendarDays, isInRange, type DateRange } from '../calendar/calendarDate';
import { getQuarterRange, type Quarter } from '../calendar/quarter';
import { isIftaMember, type Jurisdiction } from '../jurisdictions/codes';
import { roundDecimal } from '../numbers/decimals';
import { groupActivityByJurisdiction, sumActivity, sumPendingMiles, type QuarterRecords } from './activity';
import type { DatedRate, QuarterRates, TaxRate } from './rates';

type RateTable = Pick<QuarterRates, 'rates' | 'changes'>;

export interface ReturnLine {
  jurisdiction: Jurisdiction;
  kind: 'tax' | 'surcharge' | 'outside_ifta';
  /** Set only when the jurisdiction's rate changed inside the quarter. */
  period: DateRange | null;
  miles: number;
  taxPaidGallons: number;
  /** `null` without an MPG, as is `netGallons`. */
  taxableGallons: number | null;
  netGallons: number | null;
  /** `null` when the rate is unknown, which is never the same as zero. */
  rate: string | null;
  /** Negative is a credit; `null` when it cannot be computed. */
  taxCents: number | null;
}

export interface TaxReturn {
  totalMiles: number;
  totalGallons: number;
  /** Two decimals; `null` without both miles and gallons. */
  mpg: number | null;
  lines: ReturnLine[];
  /** `null` when any line's tax is. */
  totalCents: number | null;
}

type PeriodTotals = Partial<TaxRate> & Pick<ReturnLine, 'jurisdiction' | 'period' | 'miles' | 'taxPaidGallons'>;

function listRatePeriods(
  quarter: Quarter,
  jurisdiction: Jurisdiction,
  table: RateTable | null,
): (Partial<TaxRate> & DateRange)[] {
  const quarterRange = getQuarterRange(quarter);
  const changes = sortBy(table?.changes.filter((change) => change.jurisdiction === jurisdiction) ?? [], ['from']);
  const datedRates: DatedRate[] = [{ ...table?.rates[jurisdiction], from: quarterRange.from }];
  for (const { from, rate, surcharge } of changes)
    datedRates.push({ from, rate, surcharge: surcharge ?? datedRates.at(-1)?.surcharge });

  return datedRates
    .map((datedRate, index) => {
      const nextRate = datedRates[index + 1];
      return { ...datedRate, to: nextRate ? addCalendarDays(nextRate.from, -1) : quarterRange.to };
    })
    .filter(({ from, to }) => from <= to);
}

function sumByRatePeriod(quarter: Quarter, records: QuarterRecords, table: RateTable | null): PeriodTotals[] {
  return groupActivityByJurisdiction(records).flatMap(([jurisdiction, activities]) => {
    const periods = listRatePeriods(quarter, jurisdiction, table);
    return periods.flatMap(({ rate, surcharge, ...range }) => {
      const periodActivities = activities.filter((activity) => isInRange(activity.date, range));
      if (periodActivities.length === 0) return [];
      const { miles, gallons } = sumActivity(periodActivities);
      const period = periods.length > 1 ? range : null;
      return {
        jurisdiction,
        period,
        rate,
        surcharge,
        miles: roundDecimal(miles),
        taxPaidGallons: roundDecimal(gallons),
      };
    });
  });
}

function computeTaxCents(gallons: number | null, rate: string | null): number | null {
  return gallons === null || rate === null ? null : roundDecimal(new Big(rate).times(gallons).times(100));
}

function buildLines({ rate: baseRate, surcharge, ...totals }: PeriodTotals, mpg: number | null): ReturnLine[] {
  if (!isIftaMember(totals.jurisdiction)) {
    return [{ ...totals, kind: 'outside_ifta', taxableGallons: 0, netGallons: 0, rate: null, taxCents: 0 }];
  }
  const rate = baseRate ?? null;
  const taxableGallons = mpg === null ? null : roundDecimal(new Big(totals.miles).div(mpg));
  const netGallons = taxableGallons === null ? null : taxableGallons - totals.taxPaidGallons;
  const taxLine: ReturnLine = {
    ...totals,
    kind: 'tax',
    taxableGallons,
    netGallons,
    rate,
    taxCents: computeTaxCents(netGallons, rate),
  };
  if (!surcharge || Number(surcharge) === 0) return [taxLine];

  // A surcharge is not collected at the pump, so it applies to every taxable gallon and is never a credit.
  const taxCents = computeTaxCents(taxableGallons, surcharge);
  return [
    taxLine,
    {
      ...taxLine,
      kind: 'surcharge',
      miles: 0,
      taxPaidGallons: 0,
      netGallons: taxableGallons,
      rate: surcharge,
      taxCents,
    },
  ];
}

export function computeTaxReturn(quarter: Quarter, records: QuarterRecords, table: RateTable | null): TaxReturn {
  const periodTotals = sumByRatePeriod(quarter, records, table);
  const totalMiles = sumBy(periodTotals, (totals) => totals.miles) + roundDecimal(sumPendingMiles(records.shifts));
  const totalGallons = sumBy(periodTotals, (totals) => totals.taxPaidGallons);
  const roundedMpg = totalGallons > 0 ? new Big(totalMiles).div(totalGallons).round(2).toNumber() : 0;
  const mpg = roundedMpg > 0 ? roundedMpg : null;

  const lines = periodTotals.flatMap((totals) => buildLines(totals, mpg));
  const isComplete = lines.every((line) => line.taxCents !== null);
  return {
    totalMiles,
    totalGallons,
    mpg,
    lines,
    totalCents: isComplete ? sumBy(lines, (line) => line.taxCents ?? 0) : null,
  };
}
