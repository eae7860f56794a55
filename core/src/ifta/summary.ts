import Big from 'big.js';
import type { Quarter } from '../calendar/quarter';
import { formatCsv, type CsvCell } from '../csv/formatCsv';
import { isIftaMember, type Jurisdiction } from '../jurisdictions/codes';
import { JURISDICTION_NAMES } from '../jurisdictions/names';
import {
  groupActivityByJurisdiction,
  isUncountedFuel,
  sumActivity,
  sumPendingMiles,
  type QuarterRecords,
} from './activity';

export interface SummaryRow {
  jurisdiction: Jurisdiction;
  miles: number;
  gallons: number;
}

export interface QuarterSummary {
  rows: SummaryRow[];
  pendingMiles: number;
  /** Includes Pending miles and miles outside IFTA. */
  totalMiles: number;
  totalGallons: number;
  /** Unrounded miles ÷ unrounded gallons; `null` without gallons. */
  mpg: number | null;
  uncountedFuelCount: number;
}

export function summarizeQuarter(records: QuarterRecords): QuarterSummary {
  const rows = groupActivityByJurisdiction(records).map(([jurisdiction, activities]) => ({
    jurisdiction,
    ...sumActivity(activities),
  }));
  const pendingMiles = sumPendingMiles(records.shifts);
  const { miles: totalMiles, gallons: totalGallons } = sumActivity([...rows, { miles: pendingMiles, gallons: 0 }]);
  return {
    rows,
    pendingMiles,
    totalMiles,
    totalGallons,
    mpg: totalGallons > 0 ? totalMiles / totalGallons : null,
    uncountedFuelCount: records.expenses.filter(isUncountedFuel).length,
  };
}

export function formatSummaryCsv(quarter: Quarter, summary: QuarterSummary): string {
  const formatFigures = (miles: number, gallons: number) => [new Big(miles).toFixed(2), new Big(gallons).toFixed(3)];
  const rows = summary.rows.map(({ jurisdiction, miles, gallons }): CsvCell[] => [
    quarter,
    jurisdiction,
    JURISDICTION_NAMES[jurisdiction],
    ...formatFigures(miles, gallons),
    null,
    isIftaMember(jurisdiction) ? null : 'Outside IFTA',
  ]);
  if (summary.pendingMiles > 0) {
    rows.push([
      quarter,
      'Pending',
      null,
      ...formatFigures(summary.pendingMiles, 0),
      null,
      'Miles with no jurisdiction yet',
    ]);
  }
  const mpg = summary.mpg === null ? null : new Big(summary.mpg).toFixed(2);
  const note = summary.uncountedFuelCount > 0 ? `Fuel purchases not counted: ${summary.uncountedFuelCount}` : null;
  rows.push([quarter, 'Total', null, ...formatFigures(summary.totalMiles, summary.totalGallons), mpg, note]);
  return formatCsv(['Quarter', 'Jurisdiction', 'Name', 'Miles', 'Gallons', 'MPG', 'Note'], rows);
}
