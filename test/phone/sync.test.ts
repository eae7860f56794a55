import { once, uniq } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { syncStateValue } from '../../frontend/src/db/accountValues';
import { listEvents } from '../../frontend/src/db/repositories/eventRepository';
import { countUnsent } from '../../frontend/src/db/repositories/syncRepository';
import { findRecording } from '../../frontend/src/db/repositories/trackRepository';
import { recordings } from '../../frontend/src/db/schema/local';
import { expenseFormSchema, readExpenseSource, saveExpense } from '../../frontend/src/screens/expenses/expenseForm';
import { getNextSyncDelayMs } from '../../frontend/src/services/sync/syncTriggers';
import { endRemoteShift } from '../../frontend/src/services/tracking/shiftTransitions';
import { buildDrive, START_MS } from '../support/driving';
import { buildExpense } from '../support/records';
import { startSuiteServer } from '../support/suiteServer';
import { createTestPhone } from '../support/testPhone';

const server = await startSuiteServer();

let user, phone, tablet;
beforeEach(async () => {
  user = await server.signUp();
  [phone, tablet] = [await createTestPhone(server.url, user), await createTestPhone(server.url, user)];
});

async function syncInOrder(...devices) {
  for (const device of devices) await device.syncNow();
}

/** Runs `action` once, while the next request to `url` is in flight. */
function runDuringRequest(url, action) {
  const runOnce = once(action);
  phone.state.interceptRequest = async (config, forwardRequest) => {
    const response = await forwardRequest();
    if (config.url === url) await runOnce();
    return response;
  };
}

it('sends an edit that was made while its row was in flight', async () => {
  const { id } = await phone.saveRecord('expense', buildExpense());
  runDuringRequest('/sync', () => phone.updateRecord('expense', id, { note: 'In flight' }));
  await syncInOrder(phone, tablet);
  expect((await tablet.findRecord('expense', id)).note).toBe('In flight');
});

it('keeps a profile change that was made while another was in flight', async () => {
  runDuringRequest('/account', () => phone.account.profile.saveProfileUpdate({ displayName: 'Second' }));
  await phone.account.updateProfile({ displayName: 'First', language: 'es' });
  await syncInOrder(phone, phone, tablet);
  expect([tablet.account.profile.store.getState().displayName, tablet.services.i18n.language]).toEqual([
    'Second',
    'es',
  ]);
});

describe('a row that the server refuses', () => {
  let refused, accepted;
  beforeEach(async () => {
    [refused, accepted] = [
      await phone.saveRecord('expense', buildExpense()),
      await phone.saveRecord('expense', buildExpense()),
    ];
    phone.getSqlite().prepare('UPDATE expenses SET amount_cents = -1 WHERE id = ?').run(refused.id);
    await phone.syncNow();
  });

  it('needs attention and blocks no other', async () => {
    expect(await phone.read(countUnsent)).toEqual({ unsentCount: 1, refusedCount: 1 });
    expect(Object.keys(await user.pullRecords())).toEqual([accepted.id]);
  });

  it('is not sent again by itself', async () => {
    phone.state.requests = [];
    await phone.syncNow();
    expect(JSON.stringify(phone.state.requests)).not.toContain(refused.id);
  });

  it('goes through once it is edited', async () => {
    await phone.updateRecord('expense', refused.id, { amountCents: 1 });
    await phone.syncNow();
    expect(await phone.read(countUnsent)).toEqual({ unsentCount: 0, refusedCount: 0 });
  });
});

it('keeps a field that was pulled while the editor was open', async () => {
  const { id } = await phone.saveRecord('expense', buildExpense());
  await syncInOrder(phone, tablet);
  const { savedValues } = await phone.read((db) => readExpenseSource(db, phone.account, { expenseId: id }));
  await tablet.updateRecord('expense', id, { gallons: 102 });
  await syncInOrder(tablet, phone);
  await saveExpense(phone.account, id, expenseFormSchema.parse({ ...savedValues, note: 'Edited' }), savedValues);
  expect(await phone.findRecord('expense', id)).toMatchObject({ gallons: 102, note: 'Edited' });
});

it('does not take the clock offset from a response that waited an hour', async () => {
  runDuringRequest('/sync', () => Object.assign(phone.state, { clockErrorMs: 3_600_000 }));
  await phone.syncNow();
  expect(Math.abs((await phone.read(syncStateValue.read)).clockOffsetMs)).toBeLessThan(60_000);
});

describe('a shift that the tablet last saw at 2 miles, of 20', () => {
  let shiftId;
  beforeEach(async () => {
    shiftId = await phone.startShift();
    await phone.deliverFixes(buildDrive(-12, -10));
    await syncInOrder(phone, tablet);
  });
  const driveRest = () => phone.deliverFixes(buildDrive(-10, 8, { startSeconds: 120 }));
  const endFromTablet = () => tablet.write((db, records) => endRemoteShift(db, records, shiftId, START_MS));
  const EXPECTED_SHIFT = { state: 'ended', totalMiles: expect.closeTo(20) };

  it('keeps its miles when the tablet ends and then edits it', async () => {
    await driveRest();
    await phone.services.tracking.endShift();
    await endFromTablet();
    await tablet.updateRecord('shift', shiftId, { reviewed: true });
    await syncInOrder(tablet, phone, tablet);
    expect(await tablet.findRecord('shift', shiftId)).toMatchObject(EXPECTED_SHIFT);
  });

  it('ends although the server has a later write of it', async () => {
    await driveRest();
    await phone.services.tracking.pauseShift();
    await phone.syncNow();
    await endFromTablet();
    await tablet.syncNow();
    expect((await user.pullRecords())[shiftId].data).toMatchObject(EXPECTED_SHIFT);
  });

  it('is not overwritten by a recording that a backup brought along', async () => {
    const recording = await phone.read((db) => findRecording(db, shiftId));
    await tablet.write((db) => db.insert(recordings).values(recording));
    await driveRest();
    await phone.services.tracking.endShift();
    await syncInOrder(phone, tablet, tablet);
    expect((await user.pullRecords())[shiftId].data).toMatchObject(EXPECTED_SHIFT);
  });
});

describe('open shifts', () => {
  it('sends a second open shift by itself once the first ends', async () => {
    phone.state.isOnline = false;
    const [shiftId] = [await phone.startShift(), await tablet.startShift()];
    await tablet.syncNow();
    phone.state.isOnline = true;
    await phone.syncNow();
    expect(await phone.read(countUnsent)).toEqual({ unsentCount: 1, refusedCount: 0 });

    await tablet.services.tracking.endShift();
    await syncInOrder(tablet, phone);
    expect((await user.pullRecords())[shiftId].data.state).toBe('active');
  });

  it.each([
    ['in a dead zone', 8],
    ['since its last lookup', -9.75],
  ])("keeps the recording phone's miles %s when another device ends the shift", async (_name, lastMile) => {
    const shiftId = await phone.startShift();
    await phone.deliverFixes(buildDrive(-12, -10));
    await syncInOrder(phone, tablet);
    await tablet.write((db, records) => endRemoteShift(db, records, shiftId, START_MS));
    await tablet.syncNow();

    await phone.deliverFixes(buildDrive(-10, lastMile, { startSeconds: 120 }));
    await syncInOrder(phone, phone, tablet);
    expect(await tablet.findRecord('shift', shiftId)).toMatchObject({
      state: 'ended',
      totalMiles: expect.closeTo(lastMile + 12),
    });
    expect([phone.state.isTracking, phone.state.shown]).toEqual([false, ['Tracking has stopped']]);
  });
});

describe('privacy', () => {
  it('sends no track point, file or event during a shift with a receipt and analytics off', async () => {
    await phone.startShift();
    await phone.deliverFixes(buildDrive(-12, 8));
    phone.account.analytics.trackEvent('screen.Shift');
    await phone.saveExpenseWithReceipt();
    await phone.syncNow();
    await phone.services.tracking.endShift();
    await phone.syncNow();

    const { requests } = phone.state;
    expect(uniq(requests.map(({ url }) => url))).toEqual([
      '/auth/sign-in',
      '/sync',
      '/ifta/rates/2026-Q2',
      '/ifta/rates/2026-Q3',
    ]);
    const bodies = requests.map(({ data }) => data).join();
    expect(bodies).toContain('"jurisdiction":"NE"');
    expect(bodies).not.toMatch(/"lat"|"lng"|-97\.6|accuracy|PNG|iVBOR|fileName/);
  });

  it('sends events in a batch once analytics is on', async () => {
    await phone.account.profile.saveProfileUpdate({ analyticsEnabled: true });
    for (const name of ['screen.Batch1', 'screen.Batch2']) phone.account.analytics.trackEvent(name);
    await phone.syncNow();
    expect(phone.state.requests.filter(({ url }) => url === '/events')).toHaveLength(1);
    expect(await server.findTablesContaining('screen.Batch2')).toEqual(['analytics_events']);
  });

  it('drops queued events when analytics is turned off', async () => {
    await phone.account.profile.saveProfileUpdate({ analyticsEnabled: true });
    phone.account.analytics.trackEvent('screen.Shift');
    await phone.account.profile.saveProfileUpdate({ analyticsEnabled: false });
    expect(await phone.read((db) => listEvents(db, 10))).toEqual([]);
  });
});

it.each([
  [0, 60_000, 60_000],
  [1, 2000, 4000],
  [3, 8000, 16_000],
  [30, 150_000, 300_000],
])('after %i failures, waits %i to %i ms', (failureCount, minMs, maxMs) => {
  expect(getNextSyncDelayMs(failureCount)).toSatisfy((delayMs) => delayMs >= minMs && delayMs <= maxMs);
});
