import BetterSqlite from 'better-sqlite3';
import type { SqliteDriver, SqlValue } from '../../frontend/src/device/storage';

/** Real SQLite in memory. A database outlives its connections, as a file does. */
export function createNodeSqlite(): SqliteDriver & { databases: Map<string, BetterSqlite.Database> } {
  const databases = new Map<string, BetterSqlite.Database>();
  return {
    databases,

    async openDatabase(fileName) {
      const database = databases.get(fileName) ?? new BetterSqlite(':memory:');
      databases.set(fileName, database);
      return {
        async execute(sql, parameters = []) {
          const statement = database.prepare<SqlValue[], unknown[]>(sql);
          if (statement.reader) return statement.raw().all(...parameters);
          statement.run(...parameters);
          return [];
        },
        close: () => Promise.resolve(),
      };
    },

    async deleteDatabase(fileName) {
      databases.get(fileName)?.close();
      databases.delete(fileName);
    },
  };
}
