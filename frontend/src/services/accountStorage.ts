import { createDatabase, type Database } from '../db/database';
import accountMigrations from '../db/migrations/account.json' with { type: 'json' };
import { createRecordWriter, type RecordWriter } from '../db/recordWriter';
import type { Device } from '../device/device';

export interface AccountStorage {
  userId: string;
  database: Database;
  records: RecordWriter;
  /** The directory of the account's receipts and documents. */
  directoryPath: string;
}

export type AccountStorages = ReturnType<typeof createAccountStorages>;

/** Gives tracking and the signed-in account the same database object, so that each file has one connection. */
export function createAccountStorages(device: Device) {
  const storages = new Map<string, AccountStorage>();

  function getStorage(userId: string): AccountStorage {
    const storage = storages.get(userId) ?? {
      userId,
      database: createDatabase(device.sqlite, `${userId}.db`, accountMigrations),
      records: createRecordWriter(device),
      directoryPath: `accounts/${userId}`,
    };
    storages.set(userId, storage);
    return storage;
  }

  async function wipeStorage(userId: string): Promise<void> {
    const { database, directoryPath } = getStorage(userId);
    await database.destroy();
    storages.delete(userId);
    await device.files.deleteStoredDirectory(directoryPath);
  }

  return { getStorage, wipeStorage };
}
