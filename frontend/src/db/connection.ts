import type { SqliteConnection, SqliteDriver } from '../device/storage';

/** The SQL statements that lead from one schema version to the next. */
export type Migration = string[];

const PRAGMAS = ['busy_timeout = 5000', 'journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON'];

export async function runInTransaction<Result>(
  connection: SqliteConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back. ROLLBACK then fails, and must not hide the first error.
    await Promise.allSettled([connection.execute('ROLLBACK')]);
    throw error;
  }
}

/** `user_version` counts the applied migrations. */
async function applyMigrations(connection: SqliteConnection, migrations: Migration[]): Promise<void> {
  const [versionRow] = await connection.execute('PRAGMA user_version');
  const version = Number(versionRow?.[0]);
  if (version > migrations.length)
    throw new Error(`Schema version ${version} is newer than this app's ${migrations.length}`);
  if (version === migrations.length) return;
  for (const statement of migrations.slice(version).flat()) await connection.execute(statement);
  await connection.execute(`PRAGMA user_version = ${migrations.length}`);
}

export async function openConnection(
  driver: SqliteDriver,
  fileName: string,
  migrations: Migration[],
): Promise<SqliteConnection> {
  const connection = await driver.openDatabase(fileName);
  try {
    for (const pragma of PRAGMAS) await connection.execute(`PRAGMA ${pragma}`);
    await runInTransaction(connection, () => applyMigrations(connection, migrations));
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
