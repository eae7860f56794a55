import { LANGUAGES } from '@hubmile/core/account/user';
import { getPreviousQuarter, getQuarterOfDate, splitQuarter } from '@hubmile/core/calendar/quarter';
import { MAX_AMOUNT_CENTS } from '@hubmile/core/records/limits';
import { seedSampleRates } from '../../dev/samples/sampleRates';
import { generateSampleRecords } from '../../dev/samples/sampleRecords';
import { buildChange, buildExpense, buildLoad, buildShift, buildStop } from '../support/records';
import { expect, test } from './support/fixtures';
import { createTour } from './support/tour';

const LONG_NAME =
  'Northern Great Plains Refrigerated and Flatbed Freight Brokerage Company of Greater Minneapolis and Saint Paul, Limited';
const TODAY = new Date().toLocaleDateString('en-CA', { timeZone: 'America/Chicago' });
const FUEL_CARD_CSV =
  'Day,Where,Gallons,Paid,Truck\n1/9/2026,IA,101.5,389.20,214\n1/10/2026,ZZ,88,330.00,214\n1/11/2026,NE,95,350.00,9';

/** A driver with ten weeks of records, plus the longest names and largest amounts that the app allows. */
async function createFullFleet(server, language) {
  const fleet = await server.createFleet(LONG_NAME);
  const driver = await fleet.addDriver({ language, displayName: LONG_NAME });
  const stops = [
    buildStop('pickup', { address: LONG_NAME, lat: 41.5, lng: -90.6 }),
    buildStop('delivery', { lat: 32.8, lng: -96.8 }),
  ];
  await driver.syncChanges([
    ...generateSampleRecords(TODAY, 100, fleet.id),
    buildChange('load', buildLoad({ broker: LONG_NAME, rateCents: MAX_AMOUNT_CENTS, notes: LONG_NAME, stops })),
    buildChange(
      'shift',
      buildShift({ IA: 120, DC: 4, pending: 58 }, { startDate: TODAY, hasGap: true, startOdo: 1000, endOdo: 1200 }),
    ),
    buildChange('expense', buildExpense({ date: TODAY, jurisdiction: null })),
  ]);
  const repair = { date: TODAY, category: 'repair', gallons: null };
  await fleet.owner.post(`${(await driver.submitRequest({ ...repair, vendor: 'Tire Service' })).path}/approve`);
  await fleet.owner.post(`${(await driver.submitRequest({ ...repair, vendor: 'Truck Wash' })).path}/reject`, {
    reason: LONG_NAME,
  });
  await driver.submitRequest({ ...repair, vendor: LONG_NAME, amountCents: MAX_AMOUNT_CENTS });
  await fleet.owner.sendRequest('PATCH', '/account', { language });
  await seedSampleRates(server.context);
  return { ...fleet, driver };
}

test.describe.configure({ timeout: 300_000 });

for (const language of LANGUAGES) {
  test.describe(`screens in ${language}`, () => {
    test('signed out, and the web pages', async ({ phone, server }) => {
      const { inspectView, visitView } = await createTour(phone, language);
      await phone.chooseOption(language.toUpperCase());
      await inspectView('sign-in');
      await visitView('auth.forgotPassword', 'forgot-password');
      await visitView('auth.createAccount', 'sign-up', null);
      await visitView('auth.signUp', 'sign-up-errors', null);
      await visitView('more.privacy', 'privacy');

      const { email } = (await server.signUp({ language })).credentials;
      await server.sendRequest('POST', '/auth/reset', { email });
      await expect.poll(() => server.inbox[0]?.to).toBe(email);
      await phone.tapSimulatorButtons('Check the inbox', email);
      await inspectView('reset-password');

      const pages = {
        reset: server.inbox[0].link,
        privacy: `${server.url}/privacy?lang=${language}`,
        delete: `${server.url}/delete-account?lang=${language}`,
      };
      for (const [name, url] of Object.entries(pages)) {
        await phone.page.goto(url);
        await inspectView(`page-${name}`);
      }
    });

    test('an empty account', async ({ phone, server }) => {
      const { t, tapKeys, inspectView, visitTab, visitView } = await createTour(phone, language);
      await phone.signIn(await server.signUp({ language }));
      for (const area of ['loads', 'expenses', 'ifta']) await visitTab(area, `empty-${area}`);
      await visitView('ifta.returnTitle', 'empty-return');
      await visitView('ifta.checksButton', 'empty-checks');
      await visitTab('more', 'empty-more');
      await visitView('fleet.title', 'empty-fleet', null);
      await visitView('fleet.create', 'create-fleet', 'common.cancel');
      await tapKeys('common.back');
      await visitView('earnings.title', 'empty-earnings');
      await visitView('history.title', 'empty-history');
      await visitView('documents.filesTitle', 'empty-files');
      await visitView('documents.importTitle', 'import-document');
      await visitView('settings.title', 'settings', null);
      await visitView('settings.signOut', 'sign-out', 'common.cancel');
      await visitView('export.title', 'export');
      await visitView('settings.deleteAccount', 'delete-account');
      await tapKeys('common.back');
      await phone.tapButton(/@example\.com/);
      await inspectView('sync');
      await phone.expectText(t('sync.state.synced'));
    });

    test('a shift', async ({ phone, server }) => {
      const { t, tapKeys, inspectView, visitView } = await createTour(phone, language);
      await phone.signIn(await server.signUp({ language }));
      await phone.setSimulatorOption('Approximate');
      await visitView('shift.start', 'shift-refused', null);
      await visitView('shift.enterOdometer', 'odometer-entry');
      await phone.setSimulatorOption('Allowed');
      await tapKeys('shift.start');
      await phone.driveRoute('Grand Forks to Winnipeg');
      await inspectView('shift-active');
      await visitView('shift.pause', 'shift-paused', null);
      await visitView('shift.end', 'shift-end', 'shift.end');
      await phone.expectText(t('history.totalMiles'));
      await inspectView('shift-detail');
      await phone.tapButton(/^MB/);
      await inspectView('shift-adjust');
      await tapKeys('common.cancel');
      await visitView('history.unitAndOdometer', 'shift-readings', 'common.cancel');
      await visitView('history.delete', 'shift-delete', 'common.cancel');
    });

    test('loads and expenses', async ({ phone, server }) => {
      const { t, tapKeys, inspectView, visitTab, visitView } = await createTour(phone, language);
      await phone.signIn((await createFullFleet(server, language)).driver);
      await visitTab('loads', 'loads');
      await phone.tapButton(/^Northern/);
      await inspectView('load-detail');
      await phone.tapButton(/: Dallas/);
      await inspectView('load-pin');
      await tapKeys('common.cancel');
      await visitView('loads.editTitle', 'load-editor', null);
      await visitView('common.import', 'import-sheet', 'common.cancel');
      await tapKeys('common.back', 'common.back');

      await visitTab('expenses', 'expenses');
      await tapKeys('common.add');
      await phone.fillFields({ [t('expenses.amount')]: '476.51', [t('expenses.volume')]: '132.4' });
      await visitView('common.jurisdiction', 'jurisdictions', null);
      await phone.chooseOption(/^IA/);
      await inspectView('expense-editor');
      await phone.attachReceipt(t('expenses.gallery'));
      await visitView('expenses.receiptFileName', 'receipt', 'common.close');
      await visitView('common.back', 'discard', 'common.discard');

      await visitView('fuelCards.title', 'fuel-card', null);
      await phone.pickFile(t('documents.choose'), 'statement.csv', FUEL_CARD_CSV);
      const columns = { date: /^Day/, jurisdiction: /^Where/, volume: /^Gallons/, amount: /^Paid/, unit: /^Truck/ };
      for (const [field, column] of Object.entries(columns))
        await phone.selectOption(t(`fuelCards.field.${field}`), column);
      await inspectView('fuel-card-columns');
      await visitView('common.continue', 'fuel-card-dates', null);
      await phone.tapButton(/2026/);
      await phone.toggleSwitch(/214/);
      await inspectView('fuel-card-units');
      await visitView('common.continue', 'fuel-card-preview', null);
    });

    test('IFTA, earnings and requests', async ({ phone, server }) => {
      const { t, tapKeys, inspectView, visitTab, visitView } = await createTour(phone, language);
      await phone.signIn((await createFullFleet(server, language)).driver);
      await visitTab('shift', 'shift-idle');
      await visitTab('ifta', 'ifta');
      await visitView('ifta.returnTitle', 'return-blocked');
      await visitView('ifta.checksButton', 'checks', null);
      await visitView('checks.pending_miles.title', 'shift-flagged');
      await tapKeys('common.back');

      const { year, quarterNumber } = splitQuarter(getPreviousQuarter(getQuarterOfDate(TODAY)));
      await phone.selectOption(t('common.year'), String(year));
      await phone.chooseOption(t('common.quarterShort', { quarterNumber }));
      await inspectView('ifta-previous');
      await visitView('ifta.returnTitle', 'return');

      await visitTab('more', 'more');
      await visitView('history.title', 'history');
      await tapKeys('earnings.title');
      await phone.chooseOption(t('earnings.span.year'));
      await inspectView('earnings');
      await tapKeys('common.back');
      await visitView('fleet.title', 'fleet-driver', null);
      await phone.tapButton(/^Northern/);
      await inspectView('request');
    });

    test('a manager', async ({ phone, server }) => {
      const { t, inspectView, visitTab, visitView } = await createTour(phone, language);
      const fleet = await createFullFleet(server, language);
      await fleet.createInvite();
      await phone.signIn(fleet.owner);
      await visitTab('more', 'more-manager');
      await visitView('fleet.title', 'fleet-queue', null);
      await visitView('fleet.reject', 'fleet-reject', 'common.cancel');
      await visitView('payroll.title', 'payroll');
      await phone.chooseOption(t('fleet.section.history'));
      await inspectView('fleet-history');
      await phone.chooseOption(t('fleet.sharedLoads'));
      await inspectView('fleet-loads');
      await phone.chooseOption(t('fleet.section.members'));
      await inspectView('fleet-members');
      await phone.tapButton(/^Northern/);
      await inspectView('fleet-member');
    });
  });
}
