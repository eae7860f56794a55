export interface Stamp {
  updatedAt: number;
  /** A new UUID for each edit. It breaks ties between equal `updatedAt` values. */
  writeId: string;
}

/** Last write wins: positive when `first` is the later write, zero when both are the same write. */
export function compareStamps(first: Stamp, second: Stamp): number {
  if (first.updatedAt !== second.updatedAt) return first.updatedAt - second.updatedAt;
  if (first.writeId === second.writeId) return 0;
  return first.writeId > second.writeId ? 1 : -1;
}

/** An edit must win over the write that it replaces, even when the device clock is behind. */
export function getNextUpdatedAt(nowMs: number, previousUpdatedAt = 0): number {
  return Math.max(nowMs, previousUpdatedAt + 1);
}
