import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqliteDriver } from '../storage';

export const expoSqlite: SqliteDriver = {
  async openDatabase(fileName) {
    // A cached connection may belong to a JavaScript runtime that no longer exists.
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
    return {
      async execute(sql, parameters = []) {
        const statement = await database.prepareAsync(sql);
        try {
          const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },

  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
