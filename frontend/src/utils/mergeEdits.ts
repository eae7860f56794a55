import { isEqual, pickBy } from 'es-toolkit';

/** Applies the fields that the user changed to the record as it is now, so that a change synced meanwhile is kept. */
export function mergeEdits<Stored>(
  stored: Stored,
  initial: Record<string, unknown>,
  edited: Record<string, unknown>,
): Stored {
  return { ...stored, ...pickBy(edited, (value, field) => !isEqual(value, initial[field])) };
}
