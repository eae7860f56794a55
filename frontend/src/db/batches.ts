import { chunk } from 'es-toolkit';

/** Large enough to amortize a statement, and small enough for SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

export function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return chunk(items, ROWS_PER_STATEMENT);
}
