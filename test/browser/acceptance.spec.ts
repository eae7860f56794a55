import { randomUUID } from 'node:crypto';
import { DOUBLE_TAP_MS } from '../../frontend/src/theme/tokens';
import { buildChange, buildExpense, buildShift } from '../support/records';
import { expect, test } from './support/fixtures';

const STATE_LINE_ROUTE = '12 mi in Kansas';

async function readRowMiles(row) {
  return Number(/\d+(\.\d)?/.exec(await row.innerText())[0]);
}

test('check 1: empty start', async ({ phone }) => {
  await phone.tapButton('Create an account');
  await phone.fillFields({ Name: 'Test Driver', 'E-mail': `${randomUUID()}@example.com`, Password: 'long enough' });
  await phone.tapButton('Create account');
  const emptyStates = {
    Loads: 'No loads yet',
    Shift: 'No shifts yet',
    IFTA: 'No miles this quarter',
    Expenses: 'No expenses yet',
    More: 'Join or create one',
  };
  for (const [tab, text] of Object.entries(emptyStates)) {
    await phone.openTab(tab);
    await phone.expectText(text);
  }
});

test('check 2: create a load', async ({ phone }) => {
  await phone.signInAsNewUser();
  await phone.openTab('Loads');
  await phone.tapButton('Add');
  await phone.fillFields({ Broker: 'Prairie Freight', Rate: '2,400' });
  await phone.getField('Address').first().fill('Denver, CO');
  await phone.getField('Address').last().fill('Dallas, TX');
  await phone.getButton('Save load').dblclick();
  await phone.openTab('Loads');
  await expect(phone.getButton(/Prairie Freight/)).toHaveText([/Planned.*Denver, CO.*Dallas, TX.*\$2,400$/]);
});

test('check 3: load validation', async ({ phone }) => {
  await phone.signInAsNewUser();
  await phone.openTab('Loads');
  await phone.tapButton('Add');
  await phone.getButton('Remove stop').last().click();
  await phone.fillFields({ Address: 'Denver, CO' });
  await phone.tapButton('Save load');
  await expect(phone.view.getByRole('alert')).toContainText('Add a delivery stop');
  await phone.tapButtons('Back', 'Discard');
  await phone.expectText('No loads yet');
});

test('check 4: location denied', async ({ phone }) => {
  await phone.signInAsNewUser();
  await phone.setSimulatorOption('Denied');
  await phone.tapButton('Start Shift');
  await expect(phone.view.getByRole('alert')).toContainText('Location is not allowed');
  await phone.expectText('Not tracking');
  await phone.tapButton('Enter odometer readings instead');
  await expect(phone.getField('Start odometer')).toBeVisible();
});

test('check 5: simulated route', async ({ phone }) => {
  await phone.signInAsNewUser();
  await phone.startShift();
  await phone.driveRoute(STATE_LINE_ROUTE);
  await phone.endShift();
  expect(Math.abs((await readRowMiles(phone.getButton(/^KS/))) / 12 - 1)).toBeLessThanOrEqual(0.02);
  expect(Math.abs((await readRowMiles(phone.getButton(/^NE/))) / 8 - 1)).toBeLessThanOrEqual(0.02);
});

test('check 6: pause', async ({ phone }) => {
  await phone.signInAsNewUser();
  await phone.startShift();
  await phone.driveRoute(STATE_LINE_ROUTE);
  await phone.tapButton('Pause');
  await phone.expectText('Paused');
  await phone.driveRoute('5 mi further north');
  await phone.page.waitForTimeout(DOUBLE_TAP_MS);
  await phone.tapButton('Resume');
  await phone.expectText('Tracking');
  await phone.endShift();
  await expect(phone.getFigure('Total miles: 20.0')).toBeVisible();
});

test('check 7: offline tracking', async ({ phone }) => {
  await phone.signInAsNewUser();
  await phone.setSimulatorOption('No signal');
  await phone.startShift();
  await phone.driveRoute(STATE_LINE_ROUTE);
  await phone.endShift();
  await phone.tapButton('Back');
  await phone.openTab('IFTA');
  await expect(phone.view.getByRole('row')).toHaveText([/MILES/, /Pending.*20\.0/, /Total20\.0/]);
  await phone.setSimulatorOption('No signal', false);
  await expect(phone.view.getByRole('row')).toHaveText([/MILES/, /Kansas12\.0/, /Nebraska8\.0/, /Total20\.0/]);
});

test('check 8: quarter summary', async ({ phone, server }) => {
  const driver = await server.signUp();
  await driver.syncChanges([
    buildChange('shift', buildShift({ IA: 400, NE: 250 }, { startDate: '2026-07-01' })),
    buildChange('shift', buildShift({ IA: 650 }, { startDate: '2026-09-30' })),
    buildChange('shift', buildShift({ IA: 999 }, { startDate: '2026-10-01' })),
    buildChange('expense', buildExpense({ gallons: 120 })),
    buildChange('expense', buildExpense({ gallons: 80, jurisdiction: 'NE' })),
    buildChange('expense', buildExpense({ gallons: 999, date: '2026-06-30' })),
  ]);
  await phone.signIn(driver);
  await phone.openQuarter('2026', 'Q3');
  await expect(phone.view.getByRole('cell')).toHaveText([
    'IA Iowa',
    '1,050.0',
    '120.0',
    'NE Nebraska',
    '250.0',
    '80.0',
    'Total',
    '1,300.0',
    '200.0',
  ]);
  await expect(phone.getFigure('Fleet MPG: 6.50')).toBeVisible();
  expect(String(await phone.readSharedFile('Share CSV'))).toContain('2026-Q3,Total,,1300.00,200.000,6.50');
});

test('check 9: receipts stay local', async ({ phone, openPhone }) => {
  const user = await phone.signInAsNewUser();
  await phone.addExpense({ Amount: '45', Vendor: 'Fuel Plaza' }, { hasReceipt: true });
  await phone.syncNow();

  const tablet = await openPhone();
  await tablet.signIn(user);
  await tablet.openExpense('Fuel Plaza');
  await tablet.expectText('Receipt stored on another device');

  await tablet.fillFields({ Vendor: 'Edited Plaza' });
  await tablet.tapButton('Save expense');
  await tablet.syncNow();
  await phone.syncNow();
  await phone.openExpense('Edited Plaza');
  await phone.expectText('on this device');
});

for (const isOffline of [false, true]) {
  test(`check 10: reimbursement approval${isOffline ? ', requested offline before a reload' : ''}`, async ({
    phone,
    openPhone,
    server,
  }) => {
    const { owner, driver } = await server.createFleet();
    await phone.signIn(driver);
    await phone.setSimulatorOption('No signal', isOffline);
    await phone.addExpense({ Amount: '285', Vendor: 'Lumper' }, { hasReceipt: true, requestsReimbursement: true });
    if (isOffline) {
      await phone.expectText('Waiting to send');
      await phone.page.reload();
      await phone.openTab('Expenses');
      await phone.setSimulatorOption('No signal', false);
    }
    await phone.expectText('Pending');

    const managerPhone = await openPhone();
    await managerPhone.signIn(owner);
    await managerPhone.openTab('More');
    await managerPhone.tapButtons(/^Fleet.*1 pending/, 'View receipt');
    await expect(managerPhone.view.getByRole('img', { name: 'Receipt' })).toHaveJSProperty('naturalWidth', 470);
    await managerPhone.tapButtons('Close', 'Approve');
    await managerPhone.confirmDialog('Approve');
    await managerPhone.expectText('All caught up');

    await phone.syncNow();
    await phone.openTab('Expenses');
    await phone.expectText('Approved');
    await phone.tapSimulatorButtons('Reimbursement: Approved');
    await phone.expectText('Decided by Test Owner');
  });
}

test('check 11: language', async ({ phone, server }) => {
  // The Spanish title of the empty Loads list is removed from the bundle, so that it is really missing.
  await phone.page.route('**/index-*.js', async (route) => {
    const bundle = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript',
      body: bundle.replace(/emptyTitle:"A[^"]+no hay cargas",/, ''),
    });
  });
  await phone.page.reload();
  await phone.signIn(await server.signUp());
  await phone.openTab('More');
  await phone.tapButton(/^Settings/);
  await phone.chooseOption('ES');
  await phone.expectText('Cerrar sesión');

  await phone.page.reload();
  await phone.openTab('Cargas');
  await phone.expectText(/No loads yetAgrega una carga/);
});

test('check 12: account deletion', async ({ phone, openPhone, server }) => {
  const user = await phone.signInAsNewUser();
  const tablet = await openPhone();
  await tablet.signIn(user);
  await tablet.addExpense({ Amount: '45', Vendor: 'Deleted Plaza' }, { hasReceipt: true });
  await tablet.syncNow();

  await phone.openTab('More');
  await phone.tapButtons(/^Settings/, 'Delete account');
  await expect(phone.getButton('Delete my account')).toBeDisabled();
  await phone.fillFields({ 'Type DELETE to confirm': 'delete' });
  await phone.tapButton('Delete my account');

  await phone.fillFields({ 'E-mail': user.credentials.email, Password: user.credentials.password });
  await phone.tapButton('Sign in');
  await phone.expectText('The e-mail or password is wrong');
  for (const text of [user.id, user.credentials.email, 'Deleted Plaza'])
    expect(await server.findTablesContaining(text)).toEqual([]);

  await tablet.page.reload();
  await tablet.expectText('The account was deleted');
  await expect.poll(tablet.countStoredFiles).toBe(0);
});
