import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createNodeDevice } from '../../dev/node/createNodeDevice';
import { patchAccount } from '../../frontend/src/api/accountApi';
import { createTokenStore } from '../../frontend/src/api/tokenStore';
import { findRecord } from '../../frontend/src/db/recordTables';
import { countExpenses } from '../../frontend/src/db/repositories/expenseRepository';
import { buildDrive } from '../support/driving';
import { buildChange, buildExpense } from '../support/records';
import { startSuiteServer } from '../support/suiteServer';
import { createTestPhone, failWithNetworkError, failWithStatus } from '../support/testPhone';

const server = await startSuiteServer();
const PAST_ACCESS_EXPIRY_MS = 16 * 60_000;

let user, phone;
beforeEach(async () => {
  user = await server.signUp();
  phone = await createTestPhone(server.url, user);
});

const waitForSignOut = () => vi.waitUntil(() => phone.services.session.store.getState().endReason, { timeout: 10_000 });

async function revokeSessions() {
  await server.query('DELETE FROM sessions WHERE user_id = $1', [user.id]);
  await phone.syncNow();
  await waitForSignOut();
}

it('refreshes once for requests that fail together', async () => {
  server.clock.offsetMs = PAST_ACCESS_EXPIRY_MS;
  await Promise.all(range(3).map(() => patchAccount(phone.account.send, {})));
  expect(phone.state.requests.filter(({ url }) => url === '/auth/refresh')).toHaveLength(1);
});

it.each([
  ['a lost response', failWithNetworkError],
  ['a 503', () => failWithStatus(503)],
  ["a captive portal's 401", () => failWithStatus(401)],
])('stays signed in when a refresh meets %s', async (_name, failRequest) => {
  server.clock.offsetMs = PAST_ACCESS_EXPIRY_MS;
  const passThrough = phone.state.interceptRequest;
  phone.state.interceptRequest = (config, forwardRequest) =>
    config.url === '/auth/refresh' ? forwardRequest().then(failRequest) : forwardRequest();
  expect(await phone.syncNow()).toBe(false);
  phone.state.interceptRequest = passThrough;
  expect(await phone.syncNow()).toBe(true);
});

it('opens with a locked keychain, says so, and syncs once it is unlocked', async () => {
  phone.state.isKeychainLocked = true;
  await phone.relaunch();
  await phone.syncNow();
  expect(phone.account.sync.status.getState().errorCode).toBe('keychain_locked');
  phone.state.isKeychainLocked = false;
  expect(await phone.syncNow()).toBe(true);
});

it('keeps recording behind the Sign-in screen', async () => {
  const shiftId = await phone.startShift();
  await revokeSessions();
  await phone.deliverFixes(buildDrive(-12, 8));
  await phone.signIn(user);
  expect(await phone.findRecord('shift', shiftId)).toMatchObject({ state: 'active', totalMiles: expect.closeTo(20) });
});

it("ends the first account's shift when someone else signs in", async () => {
  const shiftId = await phone.startShift();
  await revokeSessions();
  await phone.signIn(await server.signUp());
  const shift = await phone.services.storages
    .getStorage(user.id)
    .database.read((db) => findRecord(db, 'shift', shiftId));
  expect([shift.state, phone.state.isTracking]).toEqual(['ended', false]);
});

describe('after signing out with an unsent expense', () => {
  let expense;
  beforeEach(async () => {
    phone.state.isOnline = false;
    expense = await phone.saveExpenseWithReceipt();
    await phone.services.session.signOut(phone.account);
    phone.state.isOnline = true;
  });

  it('shows and sends nothing of it to a second account', async () => {
    const secondUser = await server.signUp();
    await phone.signIn(secondUser);
    expect([await phone.read(countExpenses), await secondUser.pullRecords()]).toEqual([0, {}]);
  });

  it('sends it, and still has its receipt, when the first account returns', async () => {
    await phone.signIn(user);
    expect(await user.pullRecords()).toHaveProperty(expense.id);
    expect(await phone.account.documents.findFile(expense.receipt)).not.toBeNull();
  });
});

it('drops a response that arrives after the account was switched', async () => {
  const firstAccount = phone.account;
  await user.syncChanges([buildChange('expense', buildExpense())]);
  const passThrough = phone.state.interceptRequest;
  phone.state.interceptRequest = async (_config, forwardRequest) => {
    phone.state.interceptRequest = passThrough;
    const response = await forwardRequest();
    await phone.services.session.signOut(firstAccount);
    await phone.signIn(await server.signUp());
    return response;
  };
  expect(await firstAccount.sync.syncNow()).toBe(false);
  expect([await phone.read(countExpenses), await firstAccount.database.read(countExpenses)]).toEqual([0, 0]);
});

it('wipes its copy when the account was deleted elsewhere', async () => {
  await phone.saveExpenseWithReceipt();
  await phone.startShift();
  await user.sendRequest('DELETE', '/account');
  await phone.syncNow();
  await expect.poll(() => readdir(join(phone.directories.documents, 'accounts')), { timeout: 10_000 }).toEqual([]);
  expect([[...phone.device.sqlite.databases.keys()], phone.state.isTracking]).toEqual([['device.db'], false]);
});

it('drops the tokens that outlive a reinstall', async () => {
  phone.device.sqlite.databases.clear();
  await phone.relaunch();
  expect([phone.account, await createTokenStore(phone.device.secureStore).readTokens()]).toEqual([null, null]);
});

it('takes a new device id, and keeps its rows, when restored from a backup', async () => {
  const { deviceId } = await phone.services.settings.getSettings();
  await phone.saveRecord('expense', buildExpense());
  phone.device.secureStore = createNodeDevice('').secureStore;
  await phone.relaunch();
  await waitForSignOut();
  await phone.signIn(user);
  expect((await phone.services.settings.getSettings()).deviceId).not.toBe(deviceId);
  expect(await phone.read(countExpenses)).toBe(1);
});
