import { randomUUID } from 'node:crypto';
import { compareStamps } from '@hubmile/core/sync/stamp';
import { milliseconds } from 'date-fns';
import { keyBy, once, range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findRecords } from '../../frontend/src/db/recordTables';
import { countUnsent } from '../../frontend/src/db/repositories/syncRepository';
import { buildExpense } from '../support/records';
import { startSuiteServer } from '../support/suiteServer';
import { createTestPhone, failWithNetworkError } from '../support/testPhone';

const server = await startSuiteServer();
const YEAR_MS = milliseconds({ years: 1 });
const RECORD_COUNT = 4;

const stepArbitrary = fc.record({
  kind: fc.constantFrom(
    'edit',
    'edit',
    'edit',
    'delete',
    'sync',
    'sync',
    'loseResponse',
    'repeatRequest',
    'editInFlight',
    'skewClock',
    'backUp',
    'restore',
  ),
  phoneIndex: fc.nat(2),
  recordIndex: fc.nat(RECORD_COUNT - 1),
  clockErrorMs: fc.constantFrom(-YEAR_MS, 0, YEAR_MS),
});

/** Copies the user's rows, and returns a function that puts them back as a database restore would. */
async function backUpUser(userId) {
  const [backup] = await server.query(
    `SELECT sync_counter, (SELECT json_agg(records)::text FROM records WHERE owner_id = $1) AS records,
            (SELECT json_agg(sessions)::text FROM sessions WHERE user_id = $1) AS sessions FROM users WHERE id = $1`,
    [userId],
  );
  return () =>
    server.context.dataSource.transaction(async (manager) => {
      await manager.query('UPDATE users SET sync_counter = $2 WHERE id = $1', [userId, backup.sync_counter]);
      await manager.query('DELETE FROM records WHERE owner_id = $1', [userId]);
      await manager.query('INSERT INTO records SELECT * FROM json_populate_recordset(null::records, $1)', [
        backup.records,
      ]);
      await manager.query(
        `UPDATE sessions SET highest_sync_counter = saved.highest_sync_counter
         FROM json_populate_recordset(null::sessions, $1) AS saved WHERE saved.id = sessions.id`,
        [backup.sessions],
      );
    });
}

async function runScenario(steps) {
  const user = await server.signUp();
  const phones = await Promise.all(range(3).map(() => createTestPhone(server.url, user)));
  const ids = range(RECORD_COUNT).map(() => randomUUID());
  const acceptedWrites = [];
  let restoreBackup = await backUpUser(user.id);

  async function syncWithFault(phone, injectFault) {
    const injectOnce = once(async (forwardRequest) => injectFault?.(forwardRequest));
    phone.state.interceptRequest = async (config, forwardRequest) => {
      const response = await forwardRequest();
      const { results = [] } = JSON.parse(response.data);
      acceptedWrites.push(
        ...JSON.parse(config.data).changes.filter((_change, index) => results[index]?.status === 200),
      );
      await injectOnce(forwardRequest);
      return response;
    };
    await phone.syncNow();
  }

  for (const [stepIndex, { kind, phoneIndex, recordIndex, clockErrorMs }] of steps.entries()) {
    const [phone, id] = [phones[phoneIndex], ids[recordIndex]];
    const editRecord = () => phone.saveRecord('expense', buildExpense({ id, amountCents: stepIndex }));
    const actions = {
      edit: editRecord,
      delete: () => phone.write((db, records) => records.deleteRecords(db, 'expense', [id])),
      sync: () => syncWithFault(phone),
      loseResponse: () => syncWithFault(phone, failWithNetworkError),
      repeatRequest: () => syncWithFault(phone, (forwardRequest) => forwardRequest()),
      editInFlight: () => syncWithFault(phone, editRecord),
      skewClock: () => Object.assign(phone.state, { clockErrorMs }),
      backUp: async () => (restoreBackup = await backUpUser(user.id)),
      restore: () => restoreBackup(),
    };
    // Only the acting phone is online, so that no timer-driven sync makes a run differ from its seed.
    for (const candidate of phones)
      candidate.state.isOnline = candidate === phone && !['backUp', 'restore', 'edit', 'delete'].includes(kind);
    await actions[kind]();
  }

  for (const phone of [...phones, ...phones]) {
    phone.state.isOnline = true;
    await syncWithFault(phone);
  }
  const copies = await Promise.all(phones.map((phone) => phone.read((db) => findRecords(db, 'expense', ids))));
  const unsentCounts = await Promise.all(phones.map(async (phone) => (await phone.read(countUnsent)).unsentCount));
  for (const phone of phones) phone.account.close();
  return { serverRecords: await user.pullRecords(), copies, unsentCounts, acceptedWrites };
}

it(
  'brings three phones and the server to the latest accepted write of every record',
  { timeout: 600_000 },
  async () => {
    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 20, maxLength: 40 }), async (steps) => {
      const { serverRecords, copies, unsentCounts, acceptedWrites } = await runScenario(steps);
      const liveRecords = Object.values(serverRecords).flatMap(({ id, data }) => (data ? { id, ...data } : []));

      expect(serverRecords).toEqual(keyBy(acceptedWrites.toSorted(compareStamps), (write) => write.id));
      for (const copy of copies) expect(sortBy(copy, ['id'])).toEqual(sortBy(liveRecords, ['id']));
      expect(unsentCounts).toEqual([0, 0, 0]);
    });
    await fc.assert(property, { seed: 2027, numRuns: Number(process.env.CONVERGENCE_RUNS ?? 40), endOnFailure: true });
  },
);
