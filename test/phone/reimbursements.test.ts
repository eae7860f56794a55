import { getYearRange } from '@hubmile/core/calendar/calendarDate';
import { beforeEach, describe, expect, it } from 'vitest';
import { saveAttachments } from '../../frontend/src/db/repositories/documentRepository';
import { getMonthlyFigures } from '../../frontend/src/db/repositories/earningsRepository';
import { listDriverRequests } from '../../frontend/src/db/repositories/requestRepository';
import { countUnsent } from '../../frontend/src/db/repositories/syncRepository';
import { PDF_BYTES } from '../support/api';
import { buildExpense } from '../support/records';
import { startSuiteServer } from '../support/suiteServer';
import { createTestPhone, failWithNetworkError, failWithStatus } from '../support/testPhone';

const server = await startSuiteServer();

let owner, driver, phone;
beforeEach(async () => {
  ({ owner, driver } = await server.createFleet());
  phone = await createTestPhone(server.url, driver);
});

const listFleetRequests = async (manager = owner) => (await manager.get('/fleet/requests')).body.items;

async function submitAndApprove() {
  await phone.saveExpenseWithReceipt({ requestsReimbursement: true });
  await phone.syncNow();
  await owner.post(`/fleet/requests/${(await listFleetRequests())[0].id}/approve`);
}

it('uploads nothing for an expense without a request', async () => {
  await phone.saveExpenseWithReceipt();
  await phone.syncNow();
  expect(phone.state.requests.filter(({ url }) => url.includes('requests'))).toEqual([]);
});

it.each(['/sync', '/fleet/requests', '/receipt'])(
  'sends one request with its receipt after a restart, when the response to %s was lost',
  async (path) => {
    const passThrough = phone.state.interceptRequest;
    phone.state.interceptRequest = (config, forwardRequest) =>
      config.url.endsWith(path) ? forwardRequest().then(failWithNetworkError) : forwardRequest();
    await phone.saveExpenseWithReceipt({ requestsReimbursement: true });
    await phone.syncNow();

    phone.state.interceptRequest = passThrough;
    await phone.relaunch();
    await phone.syncNow();
    const expected = [{ status: 'pending', receiptRemoteId: expect.any(String) }];
    expect([await listFleetRequests(), await phone.read((db) => listDriverRequests(db, {}))]).toMatchObject([
      expected,
      expected,
    ]);
  },
);

it('does not send a waiting request to the next fleet', async () => {
  phone.state.isOnline = false;
  await phone.saveExpenseWithReceipt({ requestsReimbursement: true });
  const nextFleet = await server.createFleet();
  await driver.post('/fleet/leave');
  await driver.post('/fleet/join', { code: await nextFleet.createInvite() });
  phone.state.isOnline = true;
  await phone.syncNow();
  expect(await listFleetRequests(nextFleet.owner)).toEqual([]);
  expect(await phone.read((db) => listDriverRequests(db, {}))).toMatchObject([
    { status: 'refused', errorCode: 'not_in_fleet' },
  ]);
});

describe("when a proxy refuses a request's receipt", () => {
  let expense, passThrough;
  beforeEach(async () => {
    passThrough = phone.state.interceptRequest;
    phone.state.interceptRequest = (config, forwardRequest) =>
      config.url.endsWith('/receipt') ? failWithStatus(413) : forwardRequest();
    expense = await phone.saveExpenseWithReceipt({ requestsReimbursement: true });
    await phone.syncNow();
    phone.state.interceptRequest = passThrough;
  });
  const retryUpload = async () => phone.account.sync.retryRefused((await listFleetRequests())[0].id);

  it('needs attention', async () => {
    expect(await phone.read(countUnsent)).toEqual({ unsentCount: 1, refusedCount: 1 });
  });

  it('uploads it on a retry', async () => {
    await retryUpload();
    expect(await listFleetRequests()).toMatchObject([{ receiptRemoteId: expect.any(String) }]);
  });

  it('never uploads a receipt that was attached afterwards', async () => {
    const next = [await phone.stageFile(PDF_BYTES)];
    await phone.write((db, records) =>
      saveAttachments(
        db,
        records,
        { parentType: 'expense', parentId: expense.id },
        { previous: [expense.receipt], next },
      ),
    );
    await retryUpload();
    expect(await listFleetRequests()).toMatchObject([{ receiptRemoteId: null }]);
  });
});

it('notifies once of a decision', async () => {
  await submitAndApprove();
  await phone.syncNow();
  await phone.syncNow();
  expect(phone.state.shown).toEqual(['Reimbursement: Approved']);
});

it('does not notify on a first sync', async () => {
  await submitAndApprove();
  const tablet = await createTestPhone(server.url, driver);
  expect([(await tablet.read((db) => listDriverRequests(db, {}))).length, tablet.state.shown]).toEqual([1, []]);
});

it("leaves an approved reimbursement out of the driver's costs", async () => {
  await phone.saveRecord('expense', buildExpense({ amountCents: 700 }));
  await submitAndApprove();
  await phone.syncNow();
  expect((await phone.read((db) => getMonthlyFigures(db, getYearRange(2026)))).costs).toEqual([
    { month: '2026-08', category: 'fuel', amountCents: 700 },
  ]);
});
