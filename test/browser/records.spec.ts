import { range } from 'es-toolkit';
import { PDF_BYTES } from '../support/api';
import { buildChange, buildLoad } from '../support/records';
import { expect, test } from './support/fixtures';

test.describe('an expense', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.signInAsNewUser();
    await phone.openTab('Expenses');
    await phone.tapButton('Add');
  });

  for (const [amount, message] of [
    ['-5', 'cannot be negative'],
    ['1,000,000.01', 'The most is $1,000,000'],
  ]) {
    test(`of ${amount} is refused with its cause`, async ({ phone }) => {
      await phone.fillFields({ Amount: amount });
      await phone.tapButton('Save expense');
      await expect(phone.view.getByRole('alert')).toContainText(message);
      await expect(phone.getField('Amount')).toHaveValue(amount);
      await phone.tapButtons('Back', 'Discard');
      await phone.expectText('No expenses yet');
    });
  }

  for (const [content, message] of [
    [Buffer.concat([PDF_BYTES], 21 * 2 ** 20), 'larger than 20 MB'],
    ['plain text', 'not a PDF, JPEG, PNG or HEIC'],
  ]) {
    test(`refuses a file that is ${message}`, async ({ phone }) => {
      await phone.fillFields({ Amount: '45' });
      await phone.tapButton('Import');
      await phone.pickFile('Choose a file', 'bill.pdf', content);
      await expect(phone.view.getByRole('alert')).toContainText(message);
      await phone.tapButton('Cancel');
      await expect(phone.getField('Amount')).toHaveValue('45');
      expect(await phone.countStoredFiles()).toBe(0);
    });
  }

  test('in Ontario is typed in litres and stored in gallons', async ({ phone }) => {
    await phone.fillFields({ Amount: '600', Volume: '500' });
    await phone.selectOption('Jurisdiction', /^ON/);
    await phone.tapButton('Save expense');
    await phone.expectText(/ON · 132\.1\sgal/);
  });

  test('that is discarded leaves no file', async ({ phone }) => {
    await phone.attachReceipt();
    await expect.poll(phone.countStoredFiles).toBe(1);
    await phone.tapButtons('Back', 'Discard');
    await expect.poll(phone.countStoredFiles).toBe(0);
  });

  test('that is deleted leaves no file', async ({ phone }) => {
    await phone.fillFields({ Amount: '45', Vendor: 'Plaza' });
    await phone.attachReceipt();
    await phone.expectText('on this device');
    await phone.tapButtons('Save expense', /^Plaza/, 'Delete expense', 'Delete');
    await phone.expectText('No expenses yet');
    await expect.poll(phone.countStoredFiles).toBe(0);
  });

  test('zooms its receipt with a pinch', async ({ phone }) => {
    await phone.attachReceipt();
    await phone.tapButton(/^Receipt\.jpg/);
    const image = phone.view.getByRole('img', { name: 'Receipt.jpg' });
    await expect(image).toBeVisible();
    const devtools = await phone.page.context().newCDPSession(phone.page);
    for (const spread of range(20, 120, 10)) {
      const touchPoints = [
        { id: 0, x: 195 - spread, y: 450 },
        { id: 1, x: 195 + spread, y: 450 },
      ];
      await devtools.send('Input.dispatchTouchEvent', {
        type: spread === 20 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
    }
    await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(600);
  });

  test('is restored after the app dies with the camera open', async ({ phone }) => {
    await phone.fillFields({ Amount: '285', Vendor: 'Lumper' });
    await Promise.all([phone.page.waitForEvent('filechooser'), phone.tapButton('Camera')]);
    await phone.page.reload();
    await phone.expectText('The app closed before you saved');
    await expect(phone.getField('Vendor')).toHaveValue('Lumper');
  });

  test('stays in the editor when the disk is full', async ({ phone }) => {
    await phone.fillFields({ Amount: '45' });
    await phone.setSimulatorOption('Disk full');
    await phone.tapButton('Save expense');
    await expect(phone.page.getByRole('alert')).toContainText('out of space');
    await phone.setSimulatorOption('Disk full', false);
    await phone.tapButton('Save expense');
    await phone.expectText(/1 expense.*\$45\.00/);
    phone.ignoreConsoleMessages(/disk is full/);
  });
});

for (const timezoneId of ['Pacific/Honolulu', 'America/St_Johns']) {
  test(`September 30 stays in Q3 in ${timezoneId}`, async ({ openPhone, server }) => {
    const phone = await openPhone({ timezoneId });
    await phone.signIn(await server.signUp());
    await phone.openTab('Expenses');
    await phone.tapButton('Add');
    await phone.fillFields({ Amount: '400', Volume: '100' });
    await phone.pickDate('Date', '2026-09-30');
    await phone.selectOption('Jurisdiction', /^IA/);
    await phone.tapButton('Save expense');
    await phone.expectText(/September 2026.*Sep 30/);
    await phone.openQuarter('2026', 'Q3');
    await phone.expectText(/No miles this quarter.*Iowa0\.0100\.0/);
  });
}

test.describe('a load', () => {
  test.beforeEach(async ({ phone, server }) => {
    const driver = await server.signUp();
    await driver.syncChanges(
      [buildLoad(), buildLoad({ broker: 'Северный Путь', loadNumber: '7', status: 'delivered' })].map((load) =>
        buildChange('load', load),
      ),
    );
    await phone.signIn(driver);
    await phone.openTab('Loads');
  });

  test('is found by a search in any letter case', async ({ phone }) => {
    await phone.fillFields({ Search: 'СЕВЕРНЫЙ dallas' });
    await expect(phone.getButton(/Denver/)).toHaveText([/Северный Путь/]);
  });

  test('is found by its status', async ({ phone }) => {
    await phone.chooseOption('Planned');
    await expect(phone.getButton(/Denver/)).toHaveText([/Prairie Freight/]);
  });

  test('moves to delivered as its stops are ticked off', async ({ phone }) => {
    await phone.tapButton(/^Prairie/);
    await phone.view.getByRole('checkbox', { name: 'Denver' }).click();
    await phone.expectText('In transit');
    await phone.view.getByRole('checkbox', { name: 'Dallas' }).click();
    await phone.expectText('Delivered');
  });

  test('keeps a reordered extra stop with its appointment', async ({ phone }) => {
    await phone.tapButtons(/^Prairie/, 'Edit load', 'Add stop');
    await phone.getField('Address').last().fill('Amarillo, TX');
    await phone.getButton('Move up').last().click();
    await phone.pickDate('Appointment', '2026-08-02T17:45');
    await phone.tapButton('Save load');
    await phone.expectText(/Denver, COPickup · Aug 2, 5:45 PM.*Amarillo, TX.*Dallas, TX/);
  });

  test('shows a map once a stop is pinned', async ({ phone }) => {
    await phone.tapButtons(/^Prairie/, 'Pin on the map: Denver, CO');
    await phone.view.getByRole('figure').click();
    await phone.tapButton('Save pin');
    await expect(phone.view.getByRole('figure', { name: 'Map of the stops' })).toContainText('KS');
  });

  test('subtracts its expenses from its rate', async ({ phone }) => {
    await phone.tapButtons(/^Prairie/);
    await phone.expectText('What is left');
    await phone.tapButton('Add');
    await phone.fillFields({ Amount: '400.50' });
    await phone.tapButton('Save expense');
    await expect(phone.getFigure('What is left: $1,999.50')).toBeVisible();
  });

  test('suggests its broker for the next one', async ({ phone }) => {
    await phone.expectText('2 loads');
    await phone.tapButton('Add');
    await phone.fillFields({ Broker: 'pra' });
    await phone.chooseOption('Prairie Freight');
    await expect(phone.getField('Broker')).toHaveValue('Prairie Freight');
  });

  test('is deleted after a confirmation', async ({ phone }) => {
    await phone.tapButtons(/^Prairie/, 'Edit load', 'Delete load', 'Delete');
    await expect(phone.getButton(/Denver/)).toHaveText([/Северный Путь/]);
  });

  for (const [isOffline, message] of [
    [false, 'The file was sent'],
    [true, 'could not be sent'],
  ]) {
    test(`keeps an imported document when "${message}"`, async ({ phone }) => {
      await phone.expectText('2 loads');
      await phone.setSimulatorOption('No signal', isOffline);
      await phone.openTab('More');
      await phone.tapButton('Import document');
      await phone.expectText('Recognition paused — enter details manually');
      await phone.pickFile('Choose a file', 'Rate confirmation.pdf', PDF_BYTES);
      await phone.toggleSwitch('Send for processing');
      await phone.selectOption('Load', /Prairie/);
      await phone.tapButton('Attach');
      await expect(phone.page.getByText(message)).toBeVisible();
      await phone.expectText('1 file is only on this phone');

      await phone.openTab('Loads');
      await phone.tapButtons(/^Prairie/, /^Rate confirmation/);
      expect(await phone.readSharedFile('Share')).toEqual(PDF_BYTES);
    });
  }
});
