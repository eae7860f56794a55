import { MAX_SYNC_BYTES } from './protocol';

/** An upper bound on the UTF-8 size of one UTF-16 code unit. It avoids encoding every row twice. */
const MAX_BYTES_PER_CODE_UNIT = 3;
/** Room for the cursor, the user and the results. */
const ENVELOPE_BYTES = 256 * 1024;

/** The number of leading `rows` that fit in one sync request or page. */
export function countRowsWithinByteLimit(rows: readonly object[]): number {
  let totalBytes = ENVELOPE_BYTES;
  for (const [index, row] of rows.entries()) {
    totalBytes += JSON.stringify(row).length * MAX_BYTES_PER_CODE_UNIT;
    if (totalBytes > MAX_SYNC_BYTES) return index;
  }
  return rows.length;
}
