import { randomUUID } from 'node:crypto';
import { formatInviteCode } from '@hubmile/core/fleet/inviteCode';
import { milliseconds } from 'date-fns';
import { countBy, delay, range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { deleteExpiredRows } from '../../backend/src/services/cleanup';
import { buildUpload, PDF_BYTES, RECEIPT_BYTES } from '../support/api';
import { buildChange, buildEdit, buildLoad } from '../support/records';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

let fleet, owner, driver;
beforeEach(async () => {
  fleet = await server.createFleet();
  ({ owner, driver } = fleet);
});

const listItems = async (manager, path) => (await manager.get(path)).body.items;
const getDriverCopy = async (request) => (await driver.pullRecords())[request.id].data;

async function shareLoad() {
  const load = buildChange('load', buildLoad({ sharedWithFleet: true, fleetId: fleet.id }));
  await driver.syncChanges([load]);
  return load;
}

describe('invites', () => {
  const joinAsNewUser = async (code) => (await server.signUp()).post('/fleet/join', { code });

  it('accepts a code in lower case with a dash and spaces', async () => {
    expect((await joinAsNewUser(` ${formatInviteCode(await fleet.createInvite()).toLowerCase()} `)).status).toBe(200);
  });

  it('lets one of two racing people join', async () => {
    const code = await fleet.createInvite();
    const users = [await server.signUp(), await server.signUp()];
    const responses = await Promise.all(users.map((user) => user.post('/fleet/join', { code })));
    expect(responses.map((response) => response.code).sort()).toEqual(['invite_used', undefined]);
  });

  it('says that a code has expired after 7 days', async () => {
    const code = await fleet.createInvite();
    server.clock.offsetMs = milliseconds({ days: 7 });
    await deleteExpiredRows(server.context);
    expect((await joinAsNewUser(code)).code).toBe('invite_expired');
  });

  it('limits guesses', async () => {
    const user = await server.signUp();
    const responses = await Promise.all(range(11).map(() => user.post('/fleet/join', { code: 'AAAAAAAA' })));
    expect(countBy(responses, (response) => response.code)).toEqual({ invite_not_found: 10, rate_limited: 1 });
  });
});

describe('requests', () => {
  const resubmitRequest = ({ expense }, fields) =>
    driver.post('/fleet/requests', { id: randomUUID(), expenseId: expense.id, writeId: expense.writeId, ...fields });

  it('returns the stored request when a submission is repeated', async () => {
    const request = await driver.submitRequest();
    await owner.post(`${request.path}/approve`);
    expect((await resubmitRequest(request, { id: request.id })).body.status).toBe('approved');
  });

  it.each([
    ['approve', 'request_exists'],
    ['reject', undefined],
  ])('after %s, answers a new request for the expense with %s', async (decision, expectedCode) => {
    const request = await driver.submitRequest();
    await owner.post(`${request.path}/${decision}`, { reason: 'Because' });
    expect((await resubmitRequest(request)).code).toBe(expectedCode);
  });

  it('refuses a write of the expense that the server does not hold', async () => {
    expect((await resubmitRequest(await driver.submitRequest(), { writeId: randomUUID() })).code).toBe(
      'expense_changed',
    );
  });

  it('needs a reason to reject', async () => {
    expect((await owner.post(`${(await driver.submitRequest()).path}/reject`, { reason: ' ' })).status).toBe(400);
  });

  it('lets either an approval or a racing withdrawal win', async () => {
    for (let attempt = 0; attempt < 8; attempt++) {
      const request = await driver.submitRequest();
      const [approval, withdrawal] = await Promise.all([
        owner.post(`${request.path}/approve`),
        delay(attempt).then(() => driver.post(`${request.path}/withdraw`)),
      ]);
      expect([approval.status, withdrawal.status]).toEqual(
        (await getDriverCopy(request)).status === 'approved' ? [200, 409] : [409, 200],
      );
    }
  });

  it('never changes an amount whose approval raced an edit', async () => {
    for (let attempt = 0; attempt < 8; attempt++) {
      const request = await driver.submitRequest({ amountCents: 100 });
      const [approval] = await Promise.all([
        owner.post(`${request.path}/approve`),
        delay(attempt).then(() => driver.syncChanges([buildEdit(request.expense, { amountCents: 999 })])),
      ]);
      expect(await getDriverCopy(request)).toMatchObject({
        amountCents: 100,
        status: approval.status === 200 ? 'approved' : 'withdrawn',
      });
    }
  });

  it.each([
    ['an edit', { note: 'Edited' }, 'withdrawn'],
    ['a deletion', null, 'withdrawn'],
    ['a new receipt', { revision: 1 }, 'withdrawn'],
    ['an IFTA review', { reviewed: true }, 'pending'],
  ])('after %s of the expense', async (_name, fields, expectedStatus) => {
    const request = await driver.submitRequest();
    await driver.syncChanges([buildEdit(request.expense, fields)]);
    expect((await getDriverCopy(request)).status).toBe(expectedStatus);
  });

  it('deletes the receipt of a withdrawn request', async () => {
    const request = await driver.submitRequest();
    await driver.post(`${request.path}/withdraw`);
    expect((await owner.get(request.receiptPath)).status).toBe(404);
  });

  it('keeps the first upload, even after the decision', async () => {
    const request = await driver.submitRequest({}, { hasReceipt: false });
    await owner.post(`${request.path}/approve`);
    const first = await driver.post(request.receiptPath, buildUpload(PDF_BYTES, 'чек.pdf'));
    expect((await driver.post(request.receiptPath, buildUpload(RECEIPT_BYTES))).body).toEqual(first.body);
    expect((await owner.get(request.receiptPath)).body).toEqual(PDF_BYTES);
  });

  it('pages the queue oldest first', async () => {
    const submitted = [await driver.submitRequest(), await driver.submitRequest(), await driver.submitRequest()];
    const firstPage = (await owner.get('/fleet/requests?status=pending&limit=2')).body;
    const rest = await listItems(owner, `/fleet/requests?status=pending&cursor=${firstPage.nextCursor}`);
    expect([...firstPage.items, ...rest].map(({ id }) => id)).toEqual(submitted.map(({ id }) => id));
  });
});

describe('shared history', () => {
  it.each([
    ['an edit', { broker: 'Edited' }, ['Edited']],
    ['unsharing', { sharedWithFleet: false }, []],
    ['a deletion', null, []],
  ])("applies %s to a member's shared load", async (_name, fields, expectedBrokers) => {
    await driver.syncChanges([buildEdit(await shareLoad(), fields)]);
    expect((await listItems(owner, '/fleet/loads')).map((load) => load.broker)).toEqual(expectedBrokers);
  });

  it('stays with the fleet after the driver leaves', async () => {
    const [load, request] = [await shareLoad(), await driver.submitRequest()];
    await driver.post('/fleet/leave');
    await driver.syncChanges([buildEdit(load, null)]);
    expect(await listItems(owner, '/fleet/loads')).toHaveLength(1);
    expect((await owner.post(`${request.path}/approve`)).status).toBe(200);
  });

  it("does not reach the driver's next fleet", async () => {
    const [load, nextFleet] = [await shareLoad(), await server.createFleet()];
    await driver.submitRequest();
    await driver.post('/fleet/leave');
    await driver.post('/fleet/join', { code: await nextFleet.createInvite() });
    await driver.syncChanges([buildEdit(load, { notes: 'Edited' })]);
    expect([
      ...(await listItems(nextFleet.owner, '/fleet/loads')),
      ...(await listItems(nextFleet.owner, '/fleet/requests')),
    ]).toEqual([]);
  });

  it('leaves drivers their decided requests when the fleet is deleted', async () => {
    const [approved, pending] = [await driver.submitRequest(), await driver.submitRequest()];
    await Promise.all([shareLoad(), owner.post(`${approved.path}/approve`)]);
    await owner.sendRequest('DELETE', '/fleet');
    expect([(await getDriverCopy(approved)).status, (await getDriverCopy(pending)).status]).toEqual([
      'approved',
      'withdrawn',
    ]);
    expect(await server.findTablesContaining(fleet.id)).toEqual(['records', 'requests']);
  });
});

describe('account deletion', () => {
  it('keeps the receipts of decided requests and removes the others', async () => {
    const [approved, pending] = [await driver.submitRequest(), await driver.submitRequest()];
    await owner.post(`${approved.path}/approve`);
    await driver.sendRequest('DELETE', '/account');
    expect(await listItems(owner, '/fleet/requests')).toMatchObject([
      { id: approved.id, driverId: null, driverName: 'Test Driver' },
    ]);
    expect((await owner.get(approved.receiptPath)).body).toEqual(RECEIPT_BYTES);
    expect(await server.findTablesContaining(pending.id)).toEqual([]);
  });

  it("leaves a driver's id and address in no table", async () => {
    await Promise.all([
      shareLoad(),
      owner.post(`${(await driver.submitRequest()).path}/approve`),
      server.sendRequest('POST', '/auth/reset', driver.credentials),
    ]);
    await driver.sendRequest('DELETE', '/account');
    expect([
      await server.findTablesContaining(driver.id),
      await server.findTablesContaining(driver.credentials.email),
    ]).toEqual([[], []]);
  });

  it("leaves a former manager's id in no table", async () => {
    await owner.post(`${(await driver.submitRequest()).path}/approve`);
    await owner.post('/fleet/transfer', { userId: driver.id });
    await owner.sendRequest('DELETE', '/account');
    expect(await server.findTablesContaining(owner.id)).toEqual([]);
  });

  it('leaves no request behind when the former fleet is deleted at the same time', async () => {
    const request = await driver.submitRequest();
    await owner.post(`${request.path}/approve`);
    await driver.post('/fleet/leave');
    await Promise.all([driver.sendRequest('DELETE', '/account'), owner.sendRequest('DELETE', '/fleet')]);
    expect(await server.findTablesContaining(request.id)).toEqual([]);
  });

  it('is refused to a manager', async () => {
    expect((await owner.sendRequest('DELETE', '/account')).code).toBe('manager_cannot_delete_account');
  });
});
