import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Executor } from './database';
import { storedValues } from './schema/storedValues';

interface StoredValue<Value> {
  read: (db: Executor) => Promise<Value>;
  write: (db: Executor, value: Value) => Promise<void>;
}

export function defineStoredValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): StoredValue<Value> {
  return {
    async read(db) {
      const row = await db.select().from(storedValues).where(eq(storedValues.key, key)).get();
      return row ? schema.parse(row.value) : defaultValue;
    },

    async write(db, value) {
      await db
        .insert(storedValues)
        .values({ key, value })
        .onConflictDoUpdate({ target: storedValues.key, set: { value } });
    },
  };
}
