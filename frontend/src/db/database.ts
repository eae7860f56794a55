import { DrizzleQueryError } from 'drizzle-orm/errors';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';
import type { SqliteConnection, SqliteDriver, SqlValue } from '../device/storage';
import type { Unsubscribe } from '../device/system';
import { AppError } from '../utils/appError';
import { createEmitter } from '../utils/emitter';
import { openConnection, runInTransaction, type Migration } from './connection';

/** Valid only inside the callback that received it. Calling `read` or `write` from that callback would deadlock. */
export type Executor = Omit<SqliteRemoteDatabase, 'transaction'>;
export type Query<Result> = (db: Executor) => Promise<Result>;

export interface Database {
  /** Adds the name of each table that `query` reads to `readTables`. */
  read<Result>(query: Query<Result>, readTables?: Set<string>): Promise<Result>;
  /** Runs `mutation` in one transaction. */
  write<Result>(mutation: Query<Result>): Promise<Result>;
  /** Announces the tables that each commit changed. */
  onCommit(listener: (changedTables: Set<string>) => void): Unsubscribe;
  /** Releases the connection; the next operation opens a new one. */
  close(): Promise<void>;
  /** Deletes the file. Later operations fail rather than create it again. */
  destroy(): Promise<void>;
}

// Drizzle quotes every identifier and binds every value, so these patterns match table names only.
const READ_TABLE_PATTERN = /\b(?:from|join) "(\w+)"/gi;
const WRITTEN_TABLE_PATTERN = /^(?:insert into|update|delete from) "(\w+)"/gi;

async function runQuery<Result>(
  connection: SqliteConnection,
  query: Query<Result>,
  tablePattern: RegExp,
  tables: Set<string>,
): Promise<Result> {
  const executor = drizzle(async (sql, parameters: SqlValue[], method) => {
    for (const [, tableName] of sql.matchAll(tablePattern)) if (tableName) tables.add(tableName);
    const rows = await connection.execute(sql, parameters);
    // For `get`, Drizzle expects the row itself, and `undefined` when there is none.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  try {
    return await query(executor);
  } catch (error) {
    // Drizzle's error quotes the parameters, which can be GPS positions and must not reach a log.
    throw error instanceof DrizzleQueryError ? new AppError('storage_failed', { cause: error.cause }) : error;
  }
}

/** One connection behind one queue, so transactions never overlap. The file opens on first use. */
export function createDatabase(driver: SqliteDriver, fileName: string, migrations: Migration[]): Database {
  const enqueue = pLimit(1);
  const commits = createEmitter<Set<string>>();
  let connection: SqliteConnection | null = null;
  let isDestroyed = false;

  async function getConnection(): Promise<SqliteConnection> {
    if (isDestroyed) throw new AppError('account_changed');
    connection ??= await openConnection(driver, fileName, migrations);
    return connection;
  }

  async function closeConnection(): Promise<void> {
    await connection?.close();
    connection = null;
  }

  return {
    read: (query, readTables = new Set()) =>
      enqueue(async () => runQuery(await getConnection(), query, READ_TABLE_PATTERN, readTables)),

    async write(mutation) {
      const changedTables = new Set<string>();
      const result = await enqueue(async () => {
        const openedConnection = await getConnection();
        return runInTransaction(openedConnection, () =>
          runQuery(openedConnection, mutation, WRITTEN_TABLE_PATTERN, changedTables),
        );
      });
      if (changedTables.size > 0) commits.emit(changedTables);
      return result;
    },

    onCommit: commits.subscribe,
    close: () => enqueue(closeConnection),

    destroy: () =>
      enqueue(async () => {
        // Opening guarantees that there is a file to delete, and closing removes its write-ahead log.
        await getConnection();
        await closeConnection();
        await driver.deleteDatabase(fileName);
        isDestroyed = true;
      }),
  };
}
