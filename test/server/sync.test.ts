import { MAX_NOTE_LENGTH } from '@hubmile/core/records/limits';
import { MAX_SYNC_BYTES } from '@hubmile/core/sync/protocol';
import { chunk, range, uniq } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';
import { buildChange, buildEdit, buildExpense, buildLoad, buildShift, buildStop } from '../support/records';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();
const buildExpenseChange = (fields, stamp) => buildChange('expense', buildExpense(fields), stamp);
const buildOpenShift = () => buildChange('shift', buildShift({}, { state: 'active', endedAt: null }));
const listOutcomes = ({ results }) => results.map((result) => result.error?.code ?? result.status);
const LONGEST_NOTE = 'я'.repeat(MAX_NOTE_LENGTH);

let user;
beforeEach(async () => {
  user = await server.signUp();
});

it('answers an older write with the current one', async () => {
  const older = buildExpenseChange();
  const newer = buildEdit(older, { amountCents: 1 });
  expect((await user.syncChanges([newer, older])).results[1]).toEqual({ id: older.id, status: 200, current: newer });
});

it('does not move the cursor for a repeated write', async () => {
  const change = buildExpenseChange();
  const { cursor } = await user.syncChanges([change]);
  expect((await user.syncChanges([change], cursor)).cursor).toBe(cursor);
});

it("purges a deleted record's content", async () => {
  const change = buildExpenseChange({ vendor: 'Purged Vendor' });
  await user.syncChanges([change]);
  await user.syncChanges([buildEdit(change, null)]);
  await user.syncChanges([change]);
  expect(await server.findTablesContaining('Purged Vendor')).toEqual([]);
});

it("keeps two users' records with one id apart", async () => {
  const change = buildExpenseChange();
  await user.syncChanges([change]);
  await (await server.signUp()).syncChanges([buildEdit(change, null)]);
  expect(await user.pullRecords()).toEqual({ [change.id]: change });
});

it.each([
  ['a NUL', buildExpenseChange({ note: 'a\0b' })],
  ['half an emoji', buildExpenseChange({ vendor: '\ud83d' })],
  ['a date that does not exist', buildExpenseChange({ date: '2026-02-30' })],
  ['no delivery stop', buildChange('load', buildLoad({ stops: [buildStop('pickup')] }))],
  ['no data', buildExpenseChange({}, { data: null })],
  ['no shape at all', 7],
])('refuses a row with %s and accepts the next', async (_name, row) => {
  expect(listOutcomes(await user.syncChanges([row, buildExpenseChange({ vendor: '🚚' })]))).toEqual([
    'invalid_record',
    200,
  ]);
});

it('refuses to change the type of an id', async () => {
  const change = buildExpenseChange();
  expect(listOutcomes(await user.syncChanges([change, buildChange('load', buildLoad({ id: change.id }))]))).toEqual([
    200,
    'type_changed',
  ]);
});

it('refuses a stamp from the future, and accepts its replacement', async () => {
  const change = buildExpenseChange({}, { updatedAt: Date.now() + 6 * 60_000 });
  const [{ error, updatedAt }] = (await user.syncChanges([change])).results;
  expect([error.code, ...listOutcomes(await user.syncChanges([{ ...change, updatedAt }]))]).toEqual([
    'clock_ahead',
    200,
  ]);
});

it("accepts the successor of a stored stamp after the server's clock is set back", async () => {
  const change = buildExpenseChange();
  await user.syncChanges([change]);
  server.clock.offsetMs = -10 * 60_000;
  expect(listOutcomes(await user.syncChanges([buildEdit(change, {}, 1)]))).toEqual([200]);
});

it('refuses a second open shift', async () => {
  await user.syncChanges([buildOpenShift()]);
  expect(listOutcomes(await user.syncChanges([buildOpenShift()]))).toEqual(['shift_open']);
});

it('applies an ending before a start in the same batch', async () => {
  const first = buildOpenShift();
  await user.syncChanges([first]);
  expect(listOutcomes(await user.syncChanges([buildOpenShift(), buildEdit(first, { state: 'ended' })]))).toEqual([
    200, 200,
  ]);
});

it('never reopens an ended shift', async () => {
  const shift = buildChange('shift', buildShift());
  expect(listOutcomes(await user.syncChanges([shift, buildEdit(shift, { state: 'active' })]))).toEqual([
    200,
    'shift_ended',
  ]);
});

it('resets a cursor that this session was never given, and applies nothing', async () => {
  const { cursor } = await user.syncChanges([buildExpenseChange()]);
  expect((await (await user.signInAgain()).syncChanges([buildExpenseChange()], cursor)).reset).toBe(true);
  expect(Object.keys(await user.pullRecords())).toHaveLength(1);
});

it("never moves a cursor past a concurrent writer's rows", async () => {
  const devices = await Promise.all(range(4).map(() => user.signInAgain()));
  const outcomes = await Promise.all(
    devices.map(async (device) => {
      const knownIds = [];
      let page = { cursor: null };
      for (const change of range(10).map(() => buildExpenseChange())) {
        page = await device.syncChanges([change], page.cursor);
        knownIds.push(change.id, ...page.changes.map(({ id }) => id));
      }
      return { device, knownIds, cursor: page.cursor };
    }),
  );
  for (const { device, knownIds, cursor } of outcomes)
    expect(uniq([...knownIds, ...Object.keys(await device.pullRecords(cursor))])).toHaveLength(40);
});

it('pages through records whose counters have holes', async () => {
  const changes = range(1100).map(() => buildExpenseChange());
  for (const page of chunk([...changes, ...changes.slice(100, 900).map((change) => buildEdit(change, {}))], 500))
    await user.syncChanges(page);
  expect((await user.syncChanges()).changes).toHaveLength(500);
  expect(Object.keys(await user.pullRecords())).toHaveLength(1100);
});

it('keeps a page under 4 MB', async () => {
  for (const page of chunk(
    range(500).map(() => buildExpenseChange({ note: LONGEST_NOTE })),
    250,
  ))
    await user.syncChanges(page);
  expect(Buffer.byteLength(JSON.stringify(await user.syncChanges()))).toBeLessThan(MAX_SYNC_BYTES);
  expect(Object.keys(await user.pullRecords())).toHaveLength(500);
});

it.each([
  ['501 rows', 501, '', '500 rows'],
  ['over 4 MB', 500, LONGEST_NOTE, '4194304 bytes'],
])('refuses a request of %s and names the limit', async (_name, rowCount, note, expectedLimit) => {
  expect((await user.syncChanges(range(rowCount).map(() => buildExpenseChange({ note })))).error.message).toContain(
    expectedLimit,
  );
});
