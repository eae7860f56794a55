import { generateSQLiteDrizzleJson, generateSQLiteMigration } from 'drizzle-kit/api';
import { range } from 'es-toolkit';
import { beforeEach, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { createNodeSqlite } from '../../../dev/node/nodeSqlite';
import { createDatabase } from './database';
import accountMigrations from './migrations/account.json';
import { listAttachments } from './repositories/documentRepository';
import * as localTables from './schema/local';
import * as recordTables from './schema/records';
import { storedValues } from './schema/storedValues';
import { defineStoredValue } from './storedValue';

const counterValue = defineStoredValue('counter', z.number(), 0);

let driver, database;
beforeEach(() => {
  driver = createNodeSqlite();
  database = createDatabase(driver, 'test.db', accountMigrations);
});

it('has migrations that agree with the schema', async () => {
  const snapshots = await Promise.all(
    [{}, { ...localTables, ...recordTables, storedValues }].map((tables) => generateSQLiteDrizzleJson(tables)),
  );
  const statements = await generateSQLiteMigration(...snapshots);
  expect(statements.map((statement) => statement.trim()).sort()).toEqual(accountMigrations.flat().sort());
});

it('runs overlapping transactions one at a time', async () => {
  await Promise.all(
    range(20).map(() => database.write(async (db) => counterValue.write(db, (await counterValue.read(db)) + 1))),
  );
  expect(await database.read(counterValue.read)).toBe(20);
});

it('rolls back, and announces nothing, when a transaction throws', async () => {
  const listener = vi.fn();
  database.onCommit(listener);
  await expect(
    database.write((db) => counterValue.write(db, 1).then(() => Promise.reject(new Error('Failed')))),
  ).rejects.toThrow('Failed');
  expect([await database.read(counterValue.read), listener.mock.calls]).toEqual([0, []]);
});

it('reports the tables that a query reads', async () => {
  const readTables = new Set();
  await database.read((db) => listAttachments(db, []), readTables);
  expect([...readTables]).toEqual(['documents', 'local_files']);
});

it('applies only new migrations to an existing file', async () => {
  await database.write((db) => counterValue.write(db, 7));
  const upgraded = createDatabase(driver, 'test.db', [
    ...accountMigrations,
    ['UPDATE stored_values SET value = value + 1'],
  ]);
  expect(await upgraded.read(counterValue.read)).toBe(8);
});

it('refuses a file from a later version of the app', async () => {
  await database.read(counterValue.read);
  await expect(createDatabase(driver, 'test.db', []).read(counterValue.read)).rejects.toThrow('newer than this app');
});
