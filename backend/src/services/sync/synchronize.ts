import type { ChangeResult, SyncRequest, SyncResponse } from '@hubmile/core/sync/protocol';
import { LessThan } from 'typeorm';
import type { ServerContext } from '../../context';
import { SessionEntity } from '../../entities/session';
import { withdrawRequestsOfEditedExpenses } from '../fleet/requestWithdrawal';
import { updateSharedLoads } from '../fleet/sharedLoads';
import type { AuthenticatedSession } from '../sessions';
import { lockUsers } from '../userLocks';
import { formatCursor, parseCursor } from './cursor';
import { findOpenShiftId, findRecords, readRecordPage, writeRecords } from './recordStore';
import { isOpenShift, parseRow, resolveBatch } from './resolveBatch';

interface PushOutcome {
  results: ChangeResult[];
  /** The user's counter after the push. */
  counter: number;
  /** The accepted rows hold the last `acceptedCount` counters. */
  acceptedCount: number;
}

function pushChanges(
  { dataSource, clock }: ServerContext,
  userId: string,
  submittedRows: unknown[],
): Promise<PushOutcome> {
  const rows = submittedRows.map(parseRow);
  const changes = rows.flatMap((row) => row.change ?? []);
  return dataSource.transaction(async (manager) => {
    const user = await lockUsers(manager, userId);
    const storedRecords = await findRecords(
      manager,
      userId,
      changes.map((change) => change.id),
    );
    const records = new Map(storedRecords.map((record) => [record.id, record]));
    const openShiftId = changes.some(isOpenShift) ? await findOpenShiftId(manager, userId) : undefined;
    const { results, accepted } = resolveBatch(rows, { records, openShiftId }, clock.now());

    // Withdrawn requests take their counters first, so that the cursor can skip the accepted rows alone.
    const withdrawnCount = await withdrawRequestsOfEditedExpenses(manager, userId, accepted, records, clock.now());
    await updateSharedLoads(manager, user, accepted);
    await writeRecords(manager, userId, accepted);
    return { results, counter: user.syncCounter + withdrawnCount + accepted.length, acceptedCount: accepted.length };
  });
}

/** With nothing to push or pull, this runs no query: authentication has already read both counters. */
export async function synchronize(
  context: ServerContext,
  session: AuthenticatedSession,
  request: SyncRequest,
): Promise<SyncResponse> {
  const { manager } = context.dataSource;
  const { user } = session;
  const cursor = parseCursor(request.cursor);
  if (cursor.highestCounter > session.highestSyncCounter) return { reset: true, serverTime: context.clock.now() };

  const { results, counter, acceptedCount } =
    request.changes.length > 0
      ? await pushChanges(context, user.id, request.changes)
      : { results: [], counter: session.userSyncCounter, acceptedCount: 0 };

  const lastCounterToSend = counter - acceptedCount;
  const page = await readRecordPage(manager, user.id, cursor.position, lastCounterToSend);
  const hasMore = page.position < lastCounterToSend;

  if (counter > session.highestSyncCounter) {
    await manager.update(
      SessionEntity,
      { id: session.sessionId, highestSyncCounter: LessThan(counter) },
      { highestSyncCounter: counter },
    );
  }
  return {
    results,
    changes: page.changes,
    cursor: formatCursor({ position: hasMore ? page.position : counter, highestCounter: counter }),
    hasMore,
    serverTime: context.clock.now(),
    user,
  };
}
