import { chunk, sumBy } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { findRecords } from '../../frontend/src/db/recordTables';
import { listOpenShifts } from '../../frontend/src/db/repositories/shiftRepository';
import { listTrackPoints } from '../../frontend/src/db/repositories/trackRepository';
import { createServices } from '../../frontend/src/services/createServices';
import { createTrackingService } from '../../frontend/src/services/tracking/trackingService';
import { boxResolver } from '../support/boxResolver';
import { buildDrive, buildFix, START_MS } from '../support/driving';
import { buildLoad } from '../support/records';
import { startSuiteServer } from '../support/suiteServer';
import { createTestPhone } from '../support/testPhone';

const server = await startSuiteServer();

let phone;
beforeEach(async () => {
  phone = await createTestPhone(server.url, await server.signUp());
});

async function readMiles(shiftId) {
  const { miles } = await phone.findRecord('shift', shiftId);
  return Object.fromEntries(miles.map((row) => [row.jurisdiction ?? 'pending', Math.round(row.miles)]));
}

it.each(['denied', 'blocked', 'approximate', 'services_off'])('starts nothing when location is %s', async (access) => {
  phone.state.locationAccess = access;
  expect(await phone.services.tracking.startShift({})).toBe(access);
  expect([await phone.read(listOpenShifts), phone.state.isTracking]).toEqual([[], false]);
});

it('uses location only while the shift is active', async () => {
  const { pauseShift, resumeShift, endShift } = phone.services.tracking;
  const trackingStates = [];
  for (const changeState of [phone.startShift, pauseShift, resumeShift, endShift]) {
    await changeState();
    trackingStates.push(phone.state.isTracking);
  }
  expect(trackingStates).toEqual([true, false, true, false]);
});

it('records in a new runtime without a launch, while the keychain is locked', async () => {
  const shiftId = await phone.startShift();
  const fixes = buildDrive(-3, 2);
  Object.assign(phone.state, { isKeychainLocked: true, nowMs: fixes.at(-1).at });
  const { recordFixes } = createServices(phone.device).tracking;
  await Promise.all(chunk(fixes, 5).map((batch) => recordFixes(batch)));
  await phone.services.tracking.endShift();
  expect(await readMiles(shiftId)).toEqual({ KS: 3, NE: 2 });
});

it('changes the shift row at a lookup, not at each fix', async () => {
  await phone.startShift();
  let shiftWriteCount = 0;
  phone.account.database.onCommit((tables) => (shiftWriteCount += Number(tables.has('shifts'))));
  for (const fix of buildDrive(-30, -20)) await phone.deliverFixes([fix]);
  expect(shiftWriteCount).toBe(5);
});

it('resolves Pending miles on request without a connection', async () => {
  phone.state.isOnline = false;
  const shiftId = await phone.startShift();
  await phone.deliverFixes(buildDrive(-3, 2));
  await phone.services.tracking.endShift();
  expect(await readMiles(shiftId)).toEqual({ pending: 5 });
  await phone.services.tracking.resolvePendingMiles();
  expect(await readMiles(shiftId)).toEqual({ KS: 3, NE: 2 });
});

it('leaves miles that the resolver cannot place Pending', async () => {
  phone.services.tracking = createTrackingService({ ...phone.services, loadResolver: async () => boxResolver });
  const shiftId = await phone.startShift();
  await phone.deliverFixes(buildDrive(-2, 20));
  await phone.services.tracking.endShift();
  expect(await readMiles(shiftId)).toEqual({ KS: 2, NE: 14, pending: 6 });
});

it('loses no distance when the load is switched', async () => {
  const firstId = await phone.startShift();
  const fixes = buildDrive(-10, -4);
  await phone.deliverFixes(fixes.slice(0, 30));
  const { id: secondId } = await phone.services.tracking.switchLoad(null);
  await phone.deliverFixes(fixes.slice(30));
  await phone.services.tracking.endShift();
  expect(
    sumBy(await phone.read((db) => findRecords(db, 'shift', [firstId, secondId])), (shift) => shift.totalMiles),
  ).toBeCloseTo(6, 3);
});

it('moves a planned load to in transit', async () => {
  const { id: loadId } = await phone.saveRecord('load', buildLoad());
  await phone.startShift({ loadId });
  expect((await phone.findRecord('load', loadId)).status).toBe('in_transit');
});

it.each([
  ['counts up to a fresh fix', buildFix(-6.5, 210), { hasGap: false, totalMiles: expect.closeTo(3.5) }],
  ['flags the shift when no fix comes', null, { hasGap: true, totalMiles: expect.closeTo(1) }],
])('at End with a stale fix, %s', async (_name, currentFix, expected) => {
  const shiftId = await phone.startShift();
  await phone.deliverFixes(buildDrive(-10, -9));
  Object.assign(phone.state, { nowMs: START_MS + 210_000, currentFix });
  await phone.services.tracking.endShift();
  expect(await phone.findRecord('shift', shiftId)).toMatchObject(expected);
});

it('flags a shift whose position jumps in mid-drive', async () => {
  const shiftId = await phone.startShift();
  await phone.deliverFixes([...buildDrive(-25, -20), ...buildDrive(-10, -9, { startSeconds: 305 })]);
  expect((await phone.findRecord('shift', shiftId)).hasGap).toBe(true);
});

it('thins the track of an ended shift', async () => {
  const shiftId = await phone.startShift();
  await phone.deliverFixes(buildDrive(-12, 8));
  await phone.services.tracking.endShift();
  expect((await phone.read((db) => listTrackPoints(db, shiftId))).length).toBeLessThan(25);
});

it('deletes the track with its shift', async () => {
  const shiftId = await phone.startShift();
  await phone.deliverFixes(buildDrive(-2, -1));
  await phone.services.tracking.endShift();
  await phone.write((db, records) => records.deleteRecords(db, 'shift', [shiftId]));
  expect(await phone.read((db) => listTrackPoints(db, shiftId))).toEqual([]);
});

it.each([
  [29, 'NE'],
  [30, null],
])('offline and %i minutes after a pause, suggests %s', async (minutes, expected) => {
  phone.state.isOnline = false;
  await phone.startShift();
  await phone.deliverFixes(buildDrive(-1, 1));
  await phone.services.tracking.pauseShift();
  phone.state.nowMs += minutes * 60_000;
  expect(await phone.services.tracking.findCurrentJurisdiction()).toBe(expected);
});

describe('reminders', () => {
  beforeEach(async () => {
    await phone.startShift();
    await phone.deliverFixes([buildFix(-5, 0)]);
  });

  it('schedules one for silence after a fast fix, and one for a long shift', () => {
    expect(phone.state.scheduled).toEqual({ 'shift:noFixes': 15 * 60, 'shift:longShift': 16 * 3600 });
  });

  it('cancels the one for silence at a slow fix', async () => {
    await phone.deliverFixes([buildFix(-4.98, 5, { speedMps: 3 })]);
    expect(phone.state.scheduled).not.toHaveProperty('shift:noFixes');
  });

  it('schedules one for a long pause', async () => {
    await phone.services.tracking.pauseShift();
    expect(phone.state.scheduled).toEqual({ 'shift:longPause': 45 * 60, 'shift:longShift': 16 * 3600 });
  });

  it('cancels all at End', async () => {
    await phone.services.tracking.endShift();
    expect(phone.state.scheduled).toEqual({});
  });
});

describe('with a full disk', () => {
  const fixes = buildDrive(-40, 10);
  let shiftId;
  beforeEach(async () => {
    shiftId = await phone.startShift();
    phone.getSqlite().pragma('max_page_count = 1');
    await phone.deliverFixes(fixes.slice(0, 550));
  });

  it('tells the driver once', () => {
    expect(phone.state.shown).toEqual(['Miles are not being saved']);
  });

  it('logs the failure without a position', () => {
    expect(phone.state.reportedErrors.map(String)).toEqual(['Error: storage_failed: database or disk is full']);
  });

  it('counts every mile once there is space again', async () => {
    phone.getSqlite().pragma('max_page_count = 100000');
    await phone.deliverFixes(fixes.slice(550));
    await phone.services.tracking.endShift();
    expect(await readMiles(shiftId)).toEqual({ KS: 40, NE: 10 });
  });
});
