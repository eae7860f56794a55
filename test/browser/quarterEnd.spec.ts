import { parseRateFile } from '@hubmile/core/ifta/rateFile';
import { strFromU8, unzipSync } from 'fflate';
import { storeQuarterRates } from '../../backend/src/services/rates';
import { buildRateMatrix } from '../support/rateMatrix';
import { buildChange, buildExpense, buildLoad, buildShift } from '../support/records';
import { expect, test } from './support/fixtures';

const STATEMENT = [
  'Tran Date;Unit;Location Name;State/ Prov;Item;Qty;Amt;Currency',
  '03.08.2026;7;Plaza One;IA;ULSD;120,2;450,00;USD/Gallons',
  '14.08.2026;7;Plaza Two;IA;ULSD;130;480,00;USD/Gallons',
  '14.08.2026;7;Plaza Two;IA;DEFD;5;20,00;USD/Gallons',
].join('\r\n');

test.beforeEach(async ({ phone, server }) => {
  const driver = await server.signUp();
  await driver.syncChanges([
    buildChange('shift', buildShift({ IA: 1200, KY: 600 })),
    buildChange('expense', buildExpense()),
    buildChange(
      'expense',
      buildExpense({
        vendor: 'No Gallons',
        date: '2026-08-20',
        jurisdiction: 'KY',
        gallons: null,
        amountCents: 18_000,
      }),
    ),
    buildChange('load', buildLoad({ status: 'delivered' })),
    buildChange('load', buildLoad({ status: 'in_transit' })),
  ]);
  await storeQuarterRates(server.context.dataSource.manager, {
    ...parseRateFile(buildRateMatrix()),
    source: 'Test matrix',
    loadedAt: Date.now(),
  });
  await phone.signIn(driver);
});

test('from a fuel-card file, through a flagged record, to the total and its CSV', async ({ phone }) => {
  await phone.openTab('Expenses');
  await phone.expectText('2 expenses');
  await phone.tapButton('Fuel-card import');
  await phone.pickFile('Choose a file', 'august.csv', STATEMENT);
  await phone.expectText(/Will be added · 2.*Already typed by hand · 1/);
  await phone.tapButton('Import 2 expenses');

  await phone.openQuarter('2026', 'Q3');
  await phone.tapButton(/^Tax return/);
  await phone.expectText('Fix 1 record to see your total');
  await phone.tapButton(/^Fuel not counted/);
  await phone.fillFields({ Volume: '50' });
  await phone.tapButton('Save expense');

  // 1,800 mi ÷ 300 gal = 6 MPG. Iowa's −50 gal and Kentucky's 50 gal cancel, leaving 100 gal × $0.102.
  await expect(phone.getFigure('Total tax due: $10.20')).toBeVisible();
  await phone.expectText(/Due Nov 2, 2026.*Diesel rates: Test matrix/);
  expect(
    String(await phone.readSharedFile('Share CSV'))
      .trim()
      .split('\r\n')
      .slice(1),
  ).toEqual([
    'IA,Diesel,2026-07-01,2026-09-30,1200,1200,6.00,200,250,-50,0.3125,-15.63',
    'KY,Diesel,2026-07-01,2026-09-30,600,600,6.00,100,50,50,0.3125,15.63',
    'KY,Surcharge,2026-07-01,2026-09-30,0,0,6.00,100,0,100,0.102,10.20',
    'Total,,2026-07-01,2026-09-30,1800,,6.00,,300,,,10.20',
  ]);
});

test('downloaded rates work offline after a restart', async ({ phone }) => {
  await phone.openQuarter('2026', 'Q3');
  await phone.tapButtons(/^Tax return/, 'Mark as reviewed');
  await expect(phone.getFigure(/^Total tax due/)).toBeVisible();
  await phone.setSimulatorOption('No signal');
  await phone.page.reload();
  await phone.openQuarter('2026', 'Q3');
  await phone.tapButton(/^Tax return/);
  await expect(phone.getFigure('Total tax due: $4.08')).toBeVisible();
});

test('a quarter without rates says so', async ({ phone }) => {
  await phone.openQuarter('2026', 'Q1');
  await phone.tapButton(/^Tax return/);
  await phone.expectText('There are no tax rates for this quarter yet');
});

test("a quarter's earnings count delivered loads only", async ({ phone }) => {
  await phone.openTab('More');
  await phone.tapButton('Earnings');
  await phone.selectOption('Year', '2026');
  await phone.chooseOption('Quarter');
  await phone.chooseOption('Q3');
  for (const figure of ['Revenue: $2,400.00', 'Expenses: $630.00', 'Profit: $1,770.00', 'Cost per mile: $0.35'])
    await expect(phone.getFigure(figure)).toBeVisible();
});

test('Settings exports the records as one ZIP', async ({ phone }) => {
  await phone.syncNow();
  await phone.tapButtons(/^Settings/, 'Export my records');
  expect(strFromU8(unzipSync(await phone.readSharedFile('Export'))['trip-sheets.csv'])).toContain('KY,600.00');
});
