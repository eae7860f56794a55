import type { ErrorCode } from '@hubmile/core/api/errors';
import { changeSchema, MAX_CLOCK_AHEAD_MS, type Change, type ChangeResult } from '@hubmile/core/sync/protocol';
import { compareStamps, getNextUpdatedAt } from '@hubmile/core/sync/stamp';
import { partition } from 'es-toolkit';
import { z } from 'zod';
import { describeValidationError } from '../../httpError';

/** A submitted row: valid, or already rejected. */
type ParsedRow = { change: Change; rejection?: undefined } | { change?: undefined; rejection: ChangeResult };

interface StoredState {
  records: Map<string, Change>;
  openShiftId: string | undefined;
}

const identifiedRowSchema = z.object({ id: z.string().max(100) });

function createRejection(id: string | null, status: number, code: ErrorCode, message: string): ChangeResult {
  return { id, status, error: { code, message } };
}

export function parseRow(row: unknown): ParsedRow {
  const { data: change, error } = changeSchema.safeParse(row);
  if (error) {
    const id = identifiedRowSchema.safeParse(row).data?.id ?? null;
    return { rejection: createRejection(id, 422, 'invalid_record', describeValidationError(error)) };
  }
  if (change.type === 'request') {
    return { rejection: createRejection(change.id, 403, 'invalid_record', 'Only the server writes request rows.') };
  }
  return { change };
}

export function isOpenShift(change: Change | undefined): boolean {
  return change?.type === 'shift' && change.data !== null && change.data.state !== 'ended';
}

/** Returns the result of a change that must not be stored, or `null` when it must. */
function findReasonToSkip(change: Change, state: StoredState, nowMs: number): ChangeResult | null {
  const { id } = change;
  const current = state.records.get(id);
  if (current && current.type !== change.type) {
    return createRejection(id, 409, 'type_changed', `id belongs to a record of type ${current.type}.`);
  }
  if (current && compareStamps(change, current) === 0) return { id, status: 200 };
  // The replacement must win over the stored write, and must itself be accepted, even if that write is ahead.
  const updatedAt = getNextUpdatedAt(nowMs, current?.updatedAt);
  if (change.updatedAt > Math.max(nowMs + MAX_CLOCK_AHEAD_MS, updatedAt)) {
    const message = `updatedAt is more than ${MAX_CLOCK_AHEAD_MS} ms ahead of the server.`;

    return { ...createRejection(id, 409, 'clock_ahead', message), updatedAt };
  }
  if (current && compareStamps(change, current) < 0) return { id, status: 200, current };
  if (!isOpenShift(change)) return null;
  if (current && !isOpenShift(current)) {
    return { ...createRejection(id, 409, 'shift_ended', 'An ended shift cannot be reopened.'), current };
  }
  if (state.openShiftId && state.openShiftId !== id) {
    return createRejection(id, 409, 'shift_open', `Shift ${state.openShiftId} is still open.`);
  }
  return null;
}

/** Applies last-write-wins and the one-open-shift rule to a batch. `results` has the order of `rows`. */
export function resolveBatch(
  rows: ParsedRow[],
  stored: StoredState,
  nowMs: number,
): { results: ChangeResult[]; accepted: Change[] } {
  const state: StoredState = { records: new Map(stored.records), openShiftId: stored.openShiftId };
  const accepted = new Map<string, Change>();
  const results: ChangeResult[] = [];
  // Endings apply before starts, so one batch can end a shift and start the next.
  const [openShifts, otherRows] = partition([...rows.entries()], ([, row]) => isOpenShift(row.change));

  for (const [index, { change, rejection }] of [...otherRows, ...openShifts]) {
    if (!change) {
      results[index] = rejection;
      continue;
    }
    const skipResult = findReasonToSkip(change, state, nowMs);
    results[index] = skipResult ?? { id: change.id, status: 200 };
    if (skipResult) continue;

    state.records.set(change.id, change);
    accepted.set(change.id, change);
    if (isOpenShift(change)) state.openShiftId = change.id;
    else if (state.openShiftId === change.id) state.openShiftId = undefined;
  }
  return { results, accepted: [...accepted.values()] };
}
