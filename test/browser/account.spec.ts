import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

for (const [locale, expectedLabel] of [
  ['ru-RU', 'Войти'],
  ['fr-CA', 'Sign in'],
]) {
  test(`the first launch on a ${locale} phone says "${expectedLabel}"`, async ({ openPhone }) => {
    await expect((await openPhone({ locale })).getButton(expectedLabel)).toBeVisible();
  });
}

test.describe('a reset link', () => {
  let email;
  test.beforeEach(async ({ phone, server }) => {
    ({ email } = (await server.signUp()).credentials);
    await phone.fillFields({ 'E-mail': email });
    await phone.tapButtons('Forgot password?', 'Send link');
    await expect.poll(() => server.inbox[0]?.to).toBe(email);
  });

  test('signs in from the app', async ({ phone }) => {
    await phone.tapSimulatorButtons('Check the inbox', email);
    await phone.fillFields({ 'New password': 'a new password' });
    await phone.tapButton('Save password');
    await expect(phone.getButton('Start Shift')).toBeVisible();
  });

  test("sets the password on the server's page", async ({ phone, server }) => {
    await phone.page.goto(server.inbox[0].link);
    await phone.fillFields({ 'New password': 'a new password' });
    await phone.tapButton('Save password');
    await phone.expectText('Your password is changed');
    expect((await server.sendRequest('POST', '/auth/sign-in', { email, password: 'a new password' })).status).toBe(200);
  });
});

test('the web page deletes an account', async ({ phone, server }) => {
  const { id, credentials } = await server.signUp();
  await phone.page.goto(`${server.url}/delete-account`);
  await phone.fillFields({
    'E-mail': credentials.email,
    Password: credentials.password,
    'To confirm, type DELETE': 'DELETE',
  });
  await phone.tapButton('Delete account');
  await phone.expectText('Your account is deleted');
  expect(await server.findTablesContaining(id)).toEqual([]);
});

test.describe('an unfinished first sync', () => {
  test.beforeEach(async ({ phone, server }) => {
    await phone.page.route('**/sync', () => undefined);
    await phone.submitCredentials(await server.signUp());
  });

  test('shows progress and never looks like an empty account', async ({ phone }) => {
    await phone.openTab('Loads');
    await phone.expectText('Downloading your records');
    await expect(phone.view).not.toContainText('No loads yet');
  });

  test('lets the driver add an expense', async ({ phone }) => {
    await phone.addExpense({ Amount: '15', Vendor: 'Scale House' });
    await expect(phone.getButton(/^Scale House/)).toBeVisible();
  });
});

const SERVER_FAULTS = {
  down: (route) => route.abort(),
  failing: (route) => route.fulfill({ status: 502 }),
  hanging: () => undefined,
};
for (const [fault, handleRoute] of Object.entries(SERVER_FAULTS)) {
  test(`a driver's day works with the server ${fault}`, async ({ phone }) => {
    await phone.signInAsNewUser();
    await phone.page.route(/\/(sync|auth|ifta|fleet|account)\b/, handleRoute);
    await phone.page.reload();
    await phone.startShift();
    await phone.driveRoute('12 mi in Kansas');
    await phone.endShift();
    await phone.tapButton('Back');
    await phone.addExpense({ Amount: '15', Volume: '4' });
    await phone.openTab('Loads');
    await phone.expectText('No loads yet');
    await phone.openTab('IFTA');
    await phone.tapButton(/^Tax return/);
    await expect(phone.getFigure('Fleet MPG: 5.00')).toBeVisible();
  });
}

test('a second device shows an open shift read-only, and can end it', async ({ phone, openPhone }) => {
  const user = await phone.signInAsNewUser();
  await phone.startShift();
  await phone.syncNow();
  const tablet = await openPhone();
  await tablet.signIn(user);
  await tablet.expectText('Another device is recording this shift');
  await expect(tablet.getButton('Pause')).toHaveCount(0);

  await tablet.tapButtons('End it from here', 'End Shift');
  await tablet.syncNow();
  await phone.page.reload();
  await expect(phone.getButton('Start Shift')).toBeVisible();
});

test('a refused row is listed with its reason, and can be retried', async ({ phone }) => {
  await phone.signInAsNewUser();
  await phone.page.route('**/sync', (route) =>
    route.continue({ postData: route.request().postData().replace('"amountCents":4500', '"amountCents":-1') }),
  );
  await phone.addExpense({ Amount: '45', Vendor: 'Plaza' });
  await phone.openTab('More');
  await phone.tapButton(/Needs attention/);
  await phone.expectText(/Expense · Plaza.*The server refused a value/);
  await inspectScreen(phone.view, 'sync-refused', 'en');
  await phone.page.unroute('**/sync');
  await phone.tapButton('Try again');
  await phone.expectText('Synced');
});

test('signing out ends the shift and says what is unsent', async ({ phone }) => {
  await phone.signInAsNewUser();
  await phone.setSimulatorOption('No signal');
  await phone.startShift();
  await phone.openTab('More');
  await phone.tapButtons(/^Settings/, 'Sign out', 'End Shift');
  await phone.expectText('1 change has not been sent');
  await phone.tapButton('Sign out');
  await expect(phone.getButton('Sign in')).toBeVisible();
});

test('a screen that throws shows a way back while tracking goes on', async ({ phone }) => {
  await phone.signInAsNewUser();
  await phone.startShift();
  // The Earnings screen calls padStart while it renders.
  await phone.openTab('More');
  await phone.page.evaluate(() => {
    const { padStart } = String.prototype;
    window.restorePadStart = () => Object.assign(String.prototype, { padStart });
    Object.assign(String.prototype, { padStart: undefined });
  });
  await phone.tapButton('Earnings');
  await phone.expectText('This screen could not be shown');
  await phone.page.evaluate(() => void window.restorePadStart());

  await phone.driveRoute('12 mi in Kansas');
  await phone.tapButton('Back');
  await phone.openTab('Shift');
  await expect(phone.getFigure('Miles this shift: 20.0')).toBeVisible();
  phone.ignoreConsoleMessages(/padStart/);
});
