import { expect, test as base } from '@playwright/test';
import express from 'express';
import { startTestServer, type TestServer } from '../../support/testServer';
import { APP_DIRECTORY } from './exportApp';
import { createPhone, type Phone } from './phone';

export { expect };

export const test = base.extend<
  { openPhone: (options?: object) => Promise<Phone>; phone: Phone; consoleMessages: string[] },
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

  /** Every test fails if the app logs a warning or an error that the test did not remove. */
  async consoleMessages({}, provide) {
    const messages: string[] = [];
    await provide(messages);
    expect(messages).toEqual([]);
  },

  /** Each call opens a separate browser context, which is a separate device. */
  async openPhone({ browser, server, consoleMessages }, provide) {
    const contexts = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleMessages.push(error.message));
      page.on('console', (message) => {
        // The browser itself logs each 4xx response and failed request.
        const isFromApp = !message.text().startsWith('Failed to load resource');
        if (isFromApp && ['warning', 'error'].includes(message.type())) consoleMessages.push(message.text());
      });
      await page.goto(server.url);
      return createPhone(page);
    });
    for (const context of contexts) await context.close();
  },

  phone: async ({ openPhone }, provide) => provide(await openPhone()),
});
