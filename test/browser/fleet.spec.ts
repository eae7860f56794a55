import { buildChange, buildLoad } from '../support/records';
import { expect, test } from './support/fixtures';

async function openFleet(phone, member) {
  await phone.signIn(member);
  await phone.openTab('More');
  await phone.tapButton(/^Fleet/);
}

test('a manager creates a fleet, and a driver joins with its code', async ({ phone, openPhone, server }) => {
  await openFleet(phone, await server.signUp());
  await phone.tapButton(/^Create a fleet/);
  await phone.fillFields({ 'Fleet name': 'Cedar Valley' });
  await phone.tapButton('Create');
  await phone.chooseOption('Members');
  await phone.tapButton('New code');
  const code = await phone.view.getByText(/^\w{4}-\w{4}$/).innerText();

  const driverPhone = await openPhone();
  await openFleet(driverPhone, await server.signUp());
  await driverPhone.fillFields({ 'Invite code': code.toLowerCase() });
  await driverPhone.tapButton('Join fleet');
  await driverPhone.expectText(/Cedar Valley.*No requests yet/);
});

test('an expired code says why it fails', async ({ phone, server }) => {
  const code = await (await server.createFleet()).createInvite();
  await server.query('UPDATE invites SET expires_at = $2 WHERE code = $1', [code, Date.now()]);
  await openFleet(phone, await server.signUp());
  await phone.fillFields({ 'Invite code': code });
  await phone.tapButton('Join fleet');
  await phone.expectText('This code expired after 7 days');
});

test.describe('with a pending request', () => {
  let owner, driver, request;
  test.beforeEach(async ({ server }) => {
    ({ owner, driver } = await server.createFleet());
    request = await driver.submitRequest({ vendor: '=1+1', amountCents: 28_500 });
  });

  test('rejecting needs a reason, which the driver sees', async ({ phone, openPhone }) => {
    await openFleet(phone, owner);
    await phone.tapButton('Reject');
    await phone.confirmDialog('Reject');
    await phone.expectText('This is required');
    await phone.fillFields({ Reason: 'Not our load' });
    await phone.confirmDialog('Reject');
    await phone.expectText('All caught up');

    const driverPhone = await openPhone();
    await openFleet(driverPhone, driver);
    await driverPhone.expectText(/Rejected.*Reason: Not our load/);
  });

  test('the payroll CSV totals each driver and keeps a formula as text', async ({ phone }) => {
    await owner.post(`${request.path}/approve`);
    await owner.post(`${(await driver.submitRequest({ amountCents: 1550 })).path}/approve`);
    await openFleet(phone, owner);
    await phone.tapButton('Payroll export');
    const csv = String(await phone.readSharedFile('Share CSV'));
    expect(csv).toContain(`"'=1+1",,285.00`);
    expect(csv).toContain('Test Driver,,,,total,,,,300.50');
  });

  test('the editor warns before an edit withdraws it', async ({ phone }) => {
    await phone.signIn(driver);
    await phone.openExpense('=1');
    await phone.fillFields({ Amount: '300' });
    await phone.tapButtons('Save expense', 'Save and withdraw');
    await phone.expectText(/\$300\.00.*Withdrawn/);
  });

  test('the driver withdraws it', async ({ phone }) => {
    await openFleet(phone, driver);
    await phone.tapButtons(/^=1/, 'Withdraw');
    await phone.confirmDialog('Withdraw');
    await phone.expectText('Withdrawn');
  });

  test('the driver leaves, and still sees it', async ({ phone }) => {
    await openFleet(phone, driver);
    await phone.tapButtons('Leave fleet', 'Leave');
    await phone.expectText('Join your fleet');
    await phone.tapButtons('Back', 'My requests');
    await phone.expectText('Pending');
  });

  test('an offline queue says so and never looks empty', async ({ phone }) => {
    await phone.signIn(owner);
    await phone.setSimulatorOption('No signal');
    await phone.openTab('More');
    await phone.tapButton(/^Fleet/);
    await phone.expectText('You are offline');
    await phone.setSimulatorOption('No signal', false);
    await expect(phone.getButton('Approve')).toBeVisible();
  });

  test('a shared load reaches the history, which filters by driver', async ({ phone, openPhone }) => {
    await driver.syncChanges([buildChange('load', buildLoad())]);
    await phone.signIn(driver);
    await phone.openTab('Loads');
    await phone.tapButtons(/^Prairie/, 'Edit load');
    await phone.toggleSwitch('Share with fleet');
    await phone.tapButton('Save load');
    await phone.expectText('Shared');
    await phone.tapButton('Back');
    await phone.syncNow();

    const managerPhone = await openPhone();
    await openFleet(managerPhone, owner);
    await managerPhone.chooseOption('History');
    await managerPhone.chooseOption('Shared loads');
    await managerPhone.expectText('Prairie Freight');
    await managerPhone.selectOption('Driver', 'Test Owner');
    await managerPhone.expectText('No history yet');
  });

  test('the owner promotes the driver', async ({ phone }) => {
    await openFleet(phone, owner);
    await phone.chooseOption('Members');
    await phone.tapButtons(/^Test Driver/, 'Make a manager');
    await expect(phone.getButton(/^Test Driver/)).toContainText('Manager');
  });

  test('the owner transfers the fleet and becomes a driver', async ({ phone }) => {
    await openFleet(phone, owner);
    await phone.chooseOption('Members');
    await phone.tapButtons(/^Test Driver/, 'Transfer the fleet', 'Transfer');
    await phone.expectText('Your reimbursement requests');
  });

  test('the owner deletes the fleet', async ({ phone }) => {
    await openFleet(phone, owner);
    await phone.chooseOption('Members');
    await phone.tapButtons('Delete fleet', 'Delete');
    await phone.expectText('Join your fleet');
  });
});
