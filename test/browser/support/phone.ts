import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { RECEIPT_BYTES } from '../../support/api';
import type { TestServer } from '../../support/testServer';

export type Phone = ReturnType<typeof createPhone>;
type Name = string | RegExp;

/** Operates the app as a user does. Role locators skip inactive screens, which stay in the DOM. */
export function createPhone(page: Page, server: TestServer) {
  let consoleMessages: string[] = [];
  page.on('pageerror', (error) => consoleMessages.push(error.message));
  page.on('console', (message) => {
    // The browser itself logs each 4xx response and failed request.
    const isFromApp = !message.text().startsWith('Failed to load resource');
    if (isFromApp && ['warning', 'error'].includes(message.type())) consoleMessages.push(message.text());
  });

  /** The innermost open dialog, or else the active screen. */
  const view = page.getByRole('main').or(page.locator('[aria-modal]')).last();
  const panel = page.getByRole('complementary', { name: 'Simulator' });

  async function operatePanel(operate: () => Promise<unknown>) {
    const handle = panel.getByRole('button', { name: /^Simulator/ });
    await handle.click();
    await operate();
    await handle.click();
  }

  const phone = {
    page,
    view,
    getButton: (name: Name) => view.getByRole('button', { name, exact: true }),
    getField: (name: Name) => view.getByRole('textbox', { name, exact: true }),
    getFigure: (name: Name) => view.getByRole('group', { name, exact: true }),
    tapButton: (name: Name) => phone.getButton(name).first().click(),
    chooseOption: (name: Name) => view.getByRole('radio', { name, exact: true }).first().click(),
    toggleSwitch: (name: Name) => view.getByRole('switch', { name }).click(),
    openTab: (name: string) => page.getByRole('tab', { name }).click(),
    expectText: (text: Name) => expect(view).toContainText(text),

    confirmDialog: (name: string) => page.locator('[aria-modal]').getByRole('button', { name, exact: true }).click(),
    getConsoleMessages: () => consoleMessages,

    ignoreConsoleMessages(pattern: RegExp) {
      consoleMessages = consoleMessages.filter((message) => !pattern.test(message));
    },

    async tapButtons(...names: Name[]) {
      for (const name of names) await phone.tapButton(name);
    },

    async fillFields(values: Record<string, string>) {
      for (const [name, text] of Object.entries(values)) await phone.getField(name).fill(text);
    },

    async selectOption(fieldLabel: string, option: Name) {
      await phone.tapButton(new RegExp(`^${fieldLabel}:`));
      await phone.chooseOption(option);
    },

    async pickDate(fieldLabel: string, value: string) {
      await phone.tapButton(new RegExp(`^${fieldLabel}:`));
      await view.locator('input').fill(value);
      await phone.tapButton('Done');
    },

    async pickFile(
      buttonName: Name,
      name: string,
      content: Uint8Array | string,
      mimeType = 'application/octet-stream',
    ) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), phone.tapButton(buttonName)]);
      await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
    },

    attachReceipt: (buttonName = 'Gallery') => phone.pickFile(buttonName, 'receipt.png', RECEIPT_BYTES, 'image/png'),

    /** Taps a button that opens the share sheet, and returns the shared file. */
    async readSharedFile(buttonName: Name) {
      const [download] = await Promise.all([page.waitForEvent('download'), phone.tapButton(buttonName)]);
      return readFile(await download.path());
    },

    async submitCredentials({ credentials }) {
      await phone.fillFields({ 'E-mail': credentials.email, Password: credentials.password });
      await phone.tapButton('Sign in');
      await expect(page.getByRole('tablist')).toBeVisible();
    },

    /** Signs in and waits for the end of the first sync. */
    async signIn(user) {
      const isLastSyncPage = async (response) =>
        response.url().endsWith('/sync') && (await response.json()).hasMore === false;
      await Promise.all([page.waitForResponse(isLastSyncPage), phone.submitCredentials(user)]);
      await expect(view.getByRole('progressbar')).toHaveCount(0);
    },

    async signInAsNewUser() {
      const user = await server.signUp();
      await phone.signIn(user);
      await phone.expectText('No shifts yet');
      return user;
    },

    async openQuarter(year: string, quarterLabel: string) {
      await phone.openTab('IFTA');
      await phone.selectOption('Year', year);
      await phone.chooseOption(quarterLabel);
    },

    async openExpense(vendor: string) {
      await phone.openTab('Expenses');
      await phone.tapButton(new RegExp(`^${vendor}`));
    },

    async addExpense(fields: Record<string, string>, { hasReceipt = false, requestsReimbursement = false } = {}) {
      await phone.openTab('Expenses');
      await phone.tapButton('Add');
      await phone.fillFields(fields);
      if (hasReceipt) await phone.attachReceipt().then(() => phone.expectText('on this device'));
      if (requestsReimbursement) await phone.toggleSwitch('Request reimbursement');
      await phone.tapButton('Save expense');
    },

    async startShift() {
      await phone.tapButtons('Start Shift', 'Continue');
      await expect(phone.getButton('Pause')).toBeVisible();
    },

    async endShift() {
      await phone.tapButton('End Shift');
      await phone.confirmDialog('End Shift');
      await phone.expectText('Total miles');
    },

    async syncNow() {
      await phone.openTab('More');
      await phone.tapButtons(/@example\.com/, 'Sync now');
      await expect(phone.getButton('Sync now')).toHaveAttribute('aria-busy', 'false');
      await expect(phone.getFigure('Not sent yet: 0')).toBeVisible();
      await phone.tapButton('Back');
    },

    setSimulatorOption: (label: string, isChecked = true) =>
      operatePanel(() => panel.getByLabel(label, { exact: true }).setChecked(isChecked)),
    tapSimulatorButtons: (...names: Name[]) =>
      operatePanel(async () => {
        for (const name of names) await panel.getByRole('button', { name }).first().click();
      }),
    waitUntilParked: () => expect(panel.locator('output')).toContainText('Parked', { timeout: 60_000 }),

    async driveRoute(name: Name) {
      await phone.setSimulatorOption('1200×');
      await phone.tapSimulatorButtons(name);
      await phone.waitUntilParked();
    },

    /** The number of files in the stand-in for the documents directory. */
    countStoredFiles: () =>
      page.evaluate(async () => {
        const getResult = (request: IDBRequest) =>
          new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const database = await getResult(indexedDB.open('keyval-store'));
        return getResult(database.transaction('keyval').objectStore('keyval').count());
      }),
  };
  return phone;
}
