// Photographs the sample accounts for the README.
import { toCalendarDate } from '@hubmile/core/calendar/calendarDate';
import { getPreviousQuarter, getQuarterOfDate, splitQuarter } from '@hubmile/core/calendar/quarter';
import { chromium } from '@playwright/test';
import { delay } from 'es-toolkit';
import express from 'express';
import { SAMPLE_EMAILS, SAMPLE_PASSWORD, seedSampleAccounts } from '../../../dev/samples/sampleAccounts';
import { seedSampleRates } from '../../../dev/samples/sampleRates';
import { getChromiumOptions } from '../../../dev/server/chromium';
import { startTestServer } from '../../support/testServer';
import exportApp, { APP_DIRECTORY } from './exportApp';
import { createPhone } from './phone';

await exportApp();
const server = await startTestServer({ middleware: [express.static(APP_DIRECTORY)] });
await Promise.all([seedSampleAccounts(server.url), seedSampleRates(server.context)]);
const browser = await chromium.launch(getChromiumOptions());
const images = [];

async function openPhone(email) {
  const phone = createPhone(
    await browser.newPage({ viewport: { width: 390, height: 844 }, reducedMotion: 'reduce' }),
    server,
  );
  await phone.page.goto(server.url);
  await phone.signIn({ credentials: { email, password: SAMPLE_PASSWORD } });
  return phone;
}

async function captureScreen({ page, expectText }, expectedText, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await expectText(expectedText);
  await delay(2000);
  images.push(`<img src="data:image/png;base64,${(await page.locator('body').screenshot()).toString('base64')}">`);
}

const driver = await openPhone(SAMPLE_EMAILS.driver);
await driver.expectText('Recent shifts');
await driver.startShift();
await driver.driveRoute('I-80');
await captureScreen(driver, 'Wyoming', 'dark');
const { year, quarterNumber } = splitQuarter(getPreviousQuarter(getQuarterOfDate(toCalendarDate(Date.now()))));
await driver.openQuarter(String(year), `Q${quarterNumber}`);
await captureScreen(driver, 'Fleet MPG', 'light');
await driver.openTab('Expenses');
await captureScreen(driver, 'Skillet Diner', 'light');

const manager = await openPhone(SAMPLE_EMAILS.manager);
await manager.openTab('More');
await manager.tapButton(/^Fleet/);
await captureScreen(manager, 'View receipt', 'light');

const sheet = await browser.newPage({ viewport: { width: 1640, height: 852 } });
await sheet.setContent(
  `<style>body { display: flex; gap: 16px; margin: 16px; background: #2a2637 } img { border-radius: 20px }</style>${images.join('')}`,
);
await sheet.screenshot({ path: 'docs/screens.png' });
await Promise.all([browser.close(), server.close()]);
