export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns each row as an array of column values. */
  execute(sql: string, parameters?: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  openDatabase(fileName: string): Promise<SqliteConnection>;
  deleteDatabase(fileName: string): Promise<void>;
}

/** Every method rejects while the keychain is locked. Only `null` means that an item is absent. */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
