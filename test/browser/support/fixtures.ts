import { expect, test as base } from '@playwright/test';
import express from 'express';
import { startTestServer, type TestServer } from '../../support/testServer';
import { APP_DIRECTORY } from './exportApp';
import { createPhone, type Phone } from './phone';

export { expect };

export const test = base.extend<
  { openPhone: (options?: object) => Promise<Phone>; phone: Phone },
  { server: TestServer }
>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ middleware: [express.static(APP_DIRECTORY)] });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  /** Each call opens a separate browser context, which is a separate device. Its console must stay clean. */
  async openPhone({ browser, server }, provide) {
    const phones: Phone[] = [];
    await provide(async (options) => {
      const phone = createPhone(await (await browser.newContext(options)).newPage(), server);
      phones.push(phone);
      await phone.page.goto(server.url);
      return phone;
    });
    expect.soft(phones.flatMap((phone) => phone.getConsoleMessages())).toEqual([]);
    for (const { page } of phones) await page.context().close();
  },

  phone: async ({ openPhone }, provide) => provide(await openPhone()),
});
