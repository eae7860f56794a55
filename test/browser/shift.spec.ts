import { expect, test } from './support/fixtures';

test.beforeEach(({ phone }) => phone.signInAsNewUser());

test('a reload in mid-drive loses no mile', async ({ phone }) => {
  await phone.startShift();
  await phone.tapSimulatorButtons('12 mi in Kansas');
  await expect(phone.getFigure(/^Miles this shift: [2-9]/)).toBeVisible();
  await phone.page.reload();
  await phone.expectText('Tracking');
  await phone.setSimulatorOption('1200×');
  await expect(phone.getFigure('Miles this shift: 20.0')).toBeVisible();
});

test('fixes redraw only the Shift screen', async ({ phone }) => {
  await phone.startShift();
  await phone.openTab('Expenses');
  await phone.expectText('No expenses yet');
  const mutations = await phone.page.evaluateHandle(() => {
    const records = [];
    new MutationObserver((batch) => records.push(...batch.map((record) => record.target.textContent))).observe(
      document.body,
      { subtree: true, childList: true, characterData: true },
    );
    return records;
  });
  await phone.driveRoute('12 mi in Kansas');
  expect((await mutations.jsonValue()).filter((text) => /\d/.test(text))).toEqual([]);
});

test('the second half of a double tap on Pause does not resume', async ({ phone }) => {
  await phone.startShift();
  await phone.page.clock.setFixedTime(Date.now());
  await phone.tapButtons('Pause', 'Resume');
  await phone.driveRoute('12 mi in Kansas');
  await phone.expectText(/Paused.*Miles this shift0\.0/);
});

test('odometer entry starts with what was typed for the shift', async ({ phone }) => {
  await phone.fillFields({ Unit: '42', Odometer: '5000' });
  await phone.tapButton('Enter odometer readings instead');
  await expect(phone.getField('Start odometer')).toHaveValue('5000');
});

test('a date in the future is refused', async ({ phone }) => {
  await phone.tapButton('Enter odometer readings instead');
  await phone.pickDate('Date', '2099-12-30');
  await expect(phone.page.getByRole('alert')).toContainText('Dec 30, 2099 is in the future');
});

test('a revoked permission is announced, and the shift goes on when it returns', async ({ phone }) => {
  await phone.startShift();
  await phone.driveRoute('12 mi in Kansas');
  await phone.setSimulatorOption('Blocked');
  await phone.expectText(/Not tracking.*Location is turned off for Hubmile/);
  await phone.setSimulatorOption('Allowed');
  await phone.expectText('Tracking');
  await phone.driveRoute('5 mi further north');
  await expect(phone.getFigure('Miles this shift: 25.0')).toBeVisible();
});

test('a fuel stop takes two numbers and two buttons, and knows its state offline', async ({ phone }) => {
  await phone.startShift();
  await phone.setSimulatorOption('No signal');
  await phone.driveRoute('12 mi in Kansas');
  await phone.tapButton('Fuel stop');
  await phone.fillFields({ Amount: '476.51', Volume: '132,400' });
  await phone.tapButton('Save expense');
  await phone.openTab('Expenses');
  await phone.expectText(/\$476\.51.*NE · 132\.4\sgal/);
});

test('changing the date clears a suggested jurisdiction', async ({ phone }) => {
  await phone.startShift();
  await phone.tapButton('Fuel stop');
  await expect(phone.getButton('Jurisdiction: KS · Kansas')).toBeVisible();
  await phone.pickDate('Date', '2026-09-30');
  await expect(phone.getButton('Jurisdiction: Not set')).toBeVisible();
});

test('an adjustment is marked, changes the total and can be undone', async ({ phone }) => {
  await phone.startShift();
  await phone.driveRoute('12 mi in Kansas');
  await phone.endShift();
  await phone.tapButton(/^KS/);
  await phone.fillFields({ Miles: '15' });
  await phone.tapButton('Save');
  await expect(phone.getButton(/^KS/)).toHaveText(/15\smi.*Measured: 12\smi.*adjusted/);
  await expect(phone.getFigure('Total miles: 23.0')).toBeVisible();
  await phone.tapButtons(/^KS/, 'Undo edit');
  await expect(phone.getFigure('Total miles: 20.0')).toBeVisible();
});

test('miles that only the odometer shows are offered for assigning', async ({ phone }) => {
  await phone.fillFields({ Odometer: '1000' });
  await phone.startShift();
  await phone.driveRoute('12 mi in Kansas');
  await phone.tapButton('End Shift');
  await phone.fillFields({ 'End odometer': '1030' });
  await phone.tapButtons('End Shift', /^Assign 10\smi/);
  await phone.selectOption('Jurisdiction', /^NE/);
  await phone.tapButton('Save');
  await expect(phone.getFigure('Total miles: 30.0')).toBeVisible();
});

for (const [endReading, message] of [
  ['481,999', 'cannot be lower than the start'],
  ['483,501', 'at most 1,500 miles'],
]) {
  test(`an end reading of ${endReading} gets a message and stays typed`, async ({ phone }) => {
    await phone.tapButton('Enter odometer readings instead');
    await phone.fillFields({ 'Start odometer': '482,000', 'End odometer': endReading });
    await phone.tapButton('Save shift');
    await expect(phone.view.getByRole('alert')).toContainText(message);
    await expect(phone.getField('End odometer')).toHaveValue(endReading);
  });
}

test('unsplit odometer miles are Pending until they are assigned', async ({ phone }) => {
  await phone.tapButton('Enter odometer readings instead');
  await phone.pickDate('Date', '2026-08-03');
  await phone.selectOption('Jurisdiction', /^PA/);
  await phone.fillFields({ 'Start odometer': '1000', 'End odometer': '1420', Miles: '300' });
  await phone.tapButton('Save shift');

  await phone.openQuarter('2026', 'Q3');
  await phone.tapButtons('Fix', /^Pending miles/, 'Assign pending miles');
  await phone.selectOption('Jurisdiction', /^OH/);
  await phone.tapButtons('Save', 'Back');
  await phone.expectText('No records to fix');
  await phone.tapButton('Back');
  await expect(phone.view.getByRole('row')).toHaveText([/MILES/, /Pennsylvania300/, /Ohio120/, /Total420/]);
});
