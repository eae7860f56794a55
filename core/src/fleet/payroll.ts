import { groupBy, sortBy, sumBy } from 'es-toolkit';
import { toCalendarDate } from '../calendar/calendarDate';
import { formatCsv, formatCsvDollars, type CsvCell } from '../csv/formatCsv';
import type { RequestData } from '../records/request';

interface DriverPayroll {
  driverKey: string;
  driverName: string;
  totalCents: number;
  requests: RequestData[];
}

/** Groups by driver id, so namesakes stay apart. A deleted account has only its name. */
export function groupPayrollByDriver(approvedRequests: RequestData[]): DriverPayroll[] {
  const groups = groupBy(
    sortBy(approvedRequests, ['decidedAt']),
    (request) => request.driverId ?? `name:${request.driverName}`,
  );
  return Object.entries(groups)
    .map(([driverKey, requests]) => ({
      driverKey,
      driverName: requests.at(-1)?.driverName ?? '',
      totalCents: sumBy(requests, (request) => request.amountCents),
      requests,
    }))
    .sort((first, second) => first.driverName.localeCompare(second.driverName));
}

/** Totals have a column of their own, so that summing the Amount column does not count them twice. */
export function formatPayrollCsv(payrolls: DriverPayroll[]): string {
  const header = [
    'Driver',
    'Approved on',
    'Approved by',
    'Expense date',
    'Category',
    'Vendor',
    'Note',
    'Amount',
    'Driver total',
  ];
  const rows = payrolls.flatMap(({ driverName, totalCents, requests }): CsvCell[][] => [
    ...requests.map((request) => [
      driverName,
      request.decidedAt === null ? null : toCalendarDate(request.decidedAt),
      request.decidedByName,
      request.date,
      request.category,
      request.vendor,
      request.note,
      formatCsvDollars(request.amountCents),
      null,
    ]),
    [driverName, null, null, null, 'total', null, null, null, formatCsvDollars(totalCents)],
  ]);
  return formatCsv(header, rows);
}
