import { expect, it } from 'vitest';
import { formatPayrollCsv, groupPayrollByDriver } from './payroll';

function buildApproval(fields) {
  return {
    driverId: 'first',
    driverName: 'Driver',
    date: '2026-08-03',
    category: 'other',
    vendor: '',
    note: '',
    amountCents: 1010,
    decidedAt: new Date(2026, 7, 5).getTime(),
    decidedByName: 'Owner',
    ...fields,
  };
}

it('totals each driver apart, namesakes too', () => {
  const payrolls = groupPayrollByDriver([{}, {}, { driverId: 'second' }].map(buildApproval));
  expect(payrolls.map((payroll) => payroll.totalCents)).toEqual([2020, 1010]);
});

it('writes a vendor named =1+1 as text', () => {
  const [, requestLine, totalLine] = formatPayrollCsv(groupPayrollByDriver([buildApproval({ vendor: '=1+1' })])).split(
    '\r\n',
  );
  expect([requestLine, totalLine]).toEqual([
    `Driver,2026-08-05,Owner,2026-08-03,other,"'=1+1",,10.10,`,
    'Driver,,,,total,,,,10.10',
  ]);
});
