import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Single JSON values that never sync. The device's database has only this table; each account's has it too. */
export const storedValues = sqliteTable('stored_values', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }),
});
