import { without } from 'es-toolkit';
import { expoSqlite } from '../../frontend/src/device/expo/sqlite';
import type { SqliteDriver } from '../../frontend/src/device/storage';
import type { SimulatorStore } from '../simulator/simulatorStore';

/** expo-sqlite's browser build has room for six files, and two may be journals. */
const MAX_DATABASE_FILES = 4;
const RECENT_FILES_KEY = 'hubmile.databaseFiles';

function readRecentFiles(): string[] {
  return localStorage.getItem(RECENT_FILES_KEY)?.split(',') ?? [];
}

/** The real adapter, plus eviction of the least recently used file and the panel's full disk. */
export function createBrowserSqlite(store: SimulatorStore): SqliteDriver {
  const openFiles = new Set<string>();

  async function deleteDatabase(fileName: string): Promise<void> {
    await expoSqlite.deleteDatabase(fileName);
    localStorage.setItem(RECENT_FILES_KEY, without(readRecentFiles(), fileName).join());
  }

  return {
    deleteDatabase,

    async openDatabase(fileName) {
      const recentFiles = [...without(readRecentFiles(), fileName), fileName];
      localStorage.setItem(RECENT_FILES_KEY, recentFiles.join());
      const evictedFile = recentFiles.length > MAX_DATABASE_FILES && recentFiles.find((name) => !openFiles.has(name));
      if (evictedFile) await deleteDatabase(evictedFile);

      const connection = await expoSqlite.openDatabase(fileName);
      openFiles.add(fileName);
      return {
        async execute(sql, parameters) {
          if (store.getState().isDiskFull && sql.startsWith('insert')) throw new Error('database or disk is full');
          return connection.execute(sql, parameters);
        },
        async close() {
          await connection.close();
          openFiles.delete(fileName);
        },
      };
    },
  };
}
