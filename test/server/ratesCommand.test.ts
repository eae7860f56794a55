import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, it } from 'vitest';
import { buildRateMatrix } from '../support/rateMatrix';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();
const filePath = join(tmpdir(), `${randomUUID()}.csv`);
await writeFile(filePath, buildRateMatrix());
afterAll(() => rm(filePath));

const runRates = (...args) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', 'backend/src/ratesCommand.ts', ...args], {
    env: { ...process.env, DATABASE_URL: server.databaseUrl },
  });

it('serves a loaded file, and keeps a dated change when the file is loaded again', async () => {
  await runRates(filePath);
  await runRates('--jurisdiction', 'ga', '--from', '2026-08-15', '--rate', '0');
  await runRates(filePath);
  expect((await server.sendRequest('GET', '/ifta/rates/2026-Q3')).body).toMatchObject({
    rates: { KY: { rate: '0.3125', surcharge: '0.102' } },
    changes: [{ jurisdiction: 'GA', from: '2026-08-15', rate: '0' }],
  });
});

it('answers 404 for a quarter without rates', async () => {
  expect((await server.sendRequest('GET', '/ifta/rates/2026-Q4')).status).toBe(404);
});

it('refuses a change in a quarter without rates', async () => {
  await expect(runRates('--jurisdiction', 'GA', '--from', '2025-01-15', '--rate', '0')).rejects.toThrow(
    'No rates are loaded for 2025-Q1',
  );
});
