// The CSV files of a records export. Each sheet turns one record into its rows.
import { toLocalDateTime } from '../calendar/calendarDate';
import { getQuarterOfDate } from '../calendar/quarter';
import { getDestination, getOrigin, getRevenueDate } from '../loads/loadProgress';
import type { Expense } from '../records/expense';
import type { Load } from '../records/load';
import type { Shift } from '../records/shift';
import { formatCsvDollars, type CsvCell } from './formatCsv';

export interface RecordSheet<Item> {
  fileName: string;
  header: string[];
  buildRows(item: Item): CsvCell[][];
}

function formatFlag(isSet: boolean): string {
  return isSet ? 'yes' : 'no';
}

function formatGpsTime(shift: Shift, time: number | null): CsvCell {
  return shift.source === 'gps' && time !== null ? toLocalDateTime(time).replace('T', ' ') : null;
}

export const TRIP_SHEET: RecordSheet<Shift> = {
  fileName: 'trip-sheets.csv',
  header: [
    ...['Date', 'Quarter', 'Unit', 'Source', 'Started', 'Ended', 'Start odometer', 'End odometer'],
    ...['Jurisdiction', 'Miles', 'Adjusted', 'Measured miles', 'GPS gap', 'Shift id', 'Load id'],
  ],
  buildRows(shift) {
    const times = [formatGpsTime(shift, shift.startedAt), formatGpsTime(shift, shift.endedAt)];
    const leadingCells = [
      shift.startDate,
      getQuarterOfDate(shift.startDate),
      shift.unitNumber,
      shift.source,
      ...times,
      shift.startOdo,
      shift.endOdo,
    ];
    const mileCells = shift.miles.map(({ jurisdiction, miles, adjusted, measuredMiles }): CsvCell[] => [
      jurisdiction ?? 'Pending',
      miles.toFixed(2),
      formatFlag(adjusted),
      (measuredMiles ?? miles).toFixed(2),
    ]);
    if (mileCells.length === 0) mileCells.push([null, '0.00', 'no', '0.00']);
    return mileCells.map((cells) => [...leadingCells, ...cells, formatFlag(shift.hasGap), shift.id, shift.loadId]);
  },
};

export const FUEL_SHEET: RecordSheet<Expense> = {
  fileName: 'fuel.csv',
  header: ['Date', 'Unit', 'Vendor', 'Jurisdiction', 'Fuel kind', 'Gallons', 'Amount', 'Expense id'],
  buildRows: ({ category, date, unitNumber, vendor, jurisdiction, fuelKind, gallons, amountCents, id }) =>
    category === 'fuel'
      ? [[date, unitNumber, vendor, jurisdiction, fuelKind, gallons, formatCsvDollars(amountCents), id]]
      : [],
};

export const EXPENSE_SHEET: RecordSheet<Expense & { reimbursedCents: number }> = {
  fileName: 'expenses.csv',
  header: ['Date', 'Category', 'Vendor', 'Jurisdiction', 'Amount', 'Reimbursed', 'Note', 'Expense id', 'Load id'],
  buildRows: ({ date, category, vendor, jurisdiction, amountCents, reimbursedCents, note, id, loadId }) => [
    [date, category, vendor, jurisdiction, ...[amountCents, reimbursedCents].map(formatCsvDollars), note, id, loadId],
  ],
};

export const LOAD_SHEET: RecordSheet<Load> = {
  fileName: 'loads.csv',
  header: [
    'Load number',
    'Broker',
    'Status',
    'Rate',
    'Origin',
    'Destination',
    'Delivered on',
    'Stops',
    'Notes',
    'Load id',
  ],
  buildRows(load) {
    const route = [getOrigin(load.stops)?.address ?? null, getDestination(load.stops)?.address ?? null];
    const stops = load.stops
      .map(({ kind, scheduledAt, address }) => `${kind} ${scheduledAt.replace('T', ' ')} ${address}`)
      .join('; ');
    return [
      [
        load.loadNumber,
        load.broker,
        load.status,
        formatCsvDollars(load.rateCents),
        ...route,
        getRevenueDate(load),
        stops,
        load.notes,
        load.id,
      ],
    ];
  },
};
