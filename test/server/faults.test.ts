import { spawnSync } from 'node:child_process';
import { keyBy, range } from 'es-toolkit';
import { Client } from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createTemporaryDatabase } from '../../dev/server/postgres';
import { RECEIPT_BYTES } from '../support/api';
import { buildChange, buildExpense } from '../support/records';
import { spawnServer } from '../support/serverProcess';
import { createTestPhone } from '../support/testPhone';

async function createDeployment() {
  const database = await createTemporaryDatabase();
  const postgres = new Client(database.url);
  await postgres.connect();
  onTestFinished(() => postgres.end().then(database.drop));

  return {
    postgres,
    async startServer(port) {
      const server = await spawnServer(database.url, { port });
      onTestFinished(() => server.stopServer());
      return server;
    },

    /** Stalls the write to `tableName` that `startWork` causes, runs `interruptWork` meanwhile, and returns the work's result. */
    async interruptWrite(tableName, startWork, interruptWork) {
      await postgres.query(`BEGIN; LOCK ${tableName} IN SHARE MODE`);
      const work = startWork();
      await vi.waitUntil(
        async () =>
          (await postgres.query(`SELECT 1 FROM pg_locks WHERE relation = '${tableName}'::regclass AND NOT granted`))
            .rowCount,
        { timeout: 20_000 },
      );
      await interruptWork();
      await postgres.query('COMMIT');
      return work;
    },
  };
}

it('names each missing setting and stops', () => {
  const { status, stderr } = spawnSync(process.execPath, ['--import', 'tsx', 'backend/src/main.ts'], {
    env: { PUBLIC_URL: 'nonsense' },
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  expect(stderr).toMatch(
    /DATABASE_URL is not set\nPUBLIC_URL must be a URL.*\nSMTP_URL is not set\nMAIL_FROM is not set/,
  );
});

it.each([
  ['mid-sync', 'records'],
  ['mid-upload', 'receipts'],
])('loses and doubles nothing when killed in %s', async (_name, tableName) => {
  const { startServer, interruptWrite } = await createDeployment();
  const server = await startServer();
  const { owner, driver } = await server.createFleet();
  const phone = await createTestPhone(server.url, driver);

  const submitRequest = () => phone.saveExpenseWithReceipt({ requestsReimbursement: true }).then(phone.syncNow);
  expect(await interruptWrite(tableName, submitRequest, server.stopServer)).toBe(false);
  await startServer(server.port);
  await phone.syncNow();

  const { items } = (await owner.get('/fleet/requests')).body;
  expect(items).toMatchObject([{ status: 'pending', amountCents: 28_500 }]);
  expect((await owner.get(`/requests/${items[0].id}/receipt`)).body).toEqual(RECEIPT_BYTES);
});

it('recovers by itself when PostgreSQL drops its connections', async () => {
  const { postgres, startServer, interruptWrite } = await createDeployment();
  const server = await startServer();
  const user = await server.signUp();
  const phone = await createTestPhone(server.url, user);

  const dropConnections = () =>
    postgres.query(
      'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()',
    );
  expect(
    await interruptWrite(
      'records',
      () => phone.saveRecord('expense', buildExpense()).then(phone.syncNow),
      dropConnections,
    ),
  ).toBe(false);
  expect(await phone.syncNow()).toBe(true);
  expect(Object.keys(await user.pullRecords())).toHaveLength(1);
});

it('runs as two copies that start together on one empty database', async () => {
  const { startServer } = await createDeployment();
  const servers = await Promise.all([startServer(), startServer()]);
  const user = await servers[0].signUp();
  const changes = range(20).map(() => buildChange('expense', buildExpense()));
  await Promise.all(
    changes.flatMap((change) =>
      servers.map((server) =>
        server.sendRequest('POST', '/sync', { cursor: null, changes: [change] }, user.accessToken),
      ),
    ),
  );
  expect(await user.pullRecords()).toEqual(keyBy(changes, (change) => change.id));
});

it('keeps answering while SMTP is down', async () => {
  const server = await (await createDeployment()).startServer();
  const user = await server.signUp();
  expect((await server.sendRequest('POST', '/auth/reset', user.credentials)).status).toBe(202);
  expect((await user.signInAgain()).id).toBe(user.id);
});

it('finishes a request in flight before it shuts down', async () => {
  const { startServer, interruptWrite } = await createDeployment();
  const server = await startServer();
  const user = await server.signUp();
  let exitCode;
  const page = await interruptWrite(
    'records',
    () => user.syncChanges([buildChange('expense', buildExpense())]),
    async () => {
      exitCode = server.stopServer('SIGTERM');
      await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), { timeout: 10_000 });
    },
  );
  expect([page.results[0].status, await exitCode]).toEqual([200, 0]);
});
