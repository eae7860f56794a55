import { getQuarterRange, type Quarter } from '../calendar/quarter';
import { formatCsv, formatCsvDollars, type CsvCell } from '../csv/formatCsv';
import type { ReturnLine, TaxReturn } from './taxReturn';

const HEADER = [
  'Jurisdiction',
  'Line',
  'From',
  'To',
  'Total miles',
  'Taxable miles',
  'MPG',
  'Taxable gallons',
  'Tax-paid gallons',
  'Net taxable gallons',
  'Tax rate',
  'Tax or credit',
];
const LINE_LABELS: Record<ReturnLine['kind'], string> = {
  tax: 'Diesel',
  surcharge: 'Surcharge',
  outside_ifta: 'Outside IFTA',
};

function formatTax(cents: number | null): CsvCell {
  return cents === null ? null : formatCsvDollars(cents);
}

export function formatTaxReturnCsv(
  quarter: Quarter,
  { lines, mpg, totalMiles, totalGallons, totalCents }: TaxReturn,
): string {
  const quarterRange = getQuarterRange(quarter);
  const mpgText = mpg?.toFixed(2) ?? null;
  const rows = lines.map((line): CsvCell[] => {
    const { from, to } = line.period ?? quarterRange;
    const taxableMiles = line.kind === 'tax' ? line.miles : 0;
    const gallons = [line.taxableGallons, line.taxPaidGallons, line.netGallons];
    return [
      line.jurisdiction,
      LINE_LABELS[line.kind],
      from,
      to,
      line.miles,
      taxableMiles,
      mpgText,
      ...gallons,
      line.rate,
      formatTax(line.taxCents),
    ];
  });
  const totalLabel = totalCents === null ? 'Incomplete: not ready to file' : null;
  rows.push([
    'Total',
    totalLabel,
    quarterRange.from,
    quarterRange.to,
    totalMiles,
    null,
    mpgText,
    null,
    totalGallons,
    null,
    null,
    formatTax(totalCents),
  ]);
  return formatCsv(HEADER, rows);
}
