import { In, type EntityManager } from 'typeorm';
import { UserEntity, type UserRow } from '../entities/user';
import { HttpError } from '../httpError';

/**
 * Locks the caller and `otherUserIds` until the transaction ends, and returns the caller's current row.
 * Every writer of a user's records or membership holds this lock, so sync counters commit in order.
 * To avoid deadlocks, the lock order is: fleet, users by id, everything else.
 */
export async function lockUsers(
  manager: EntityManager,
  callerId: string,
  otherUserIds: (string | null)[] = [],
): Promise<UserRow> {
  const users = await manager.find(UserEntity, {
    where: { id: In([callerId, ...new Set(otherUserIds.filter((id) => id !== null))]) },
    order: { id: 'ASC' },
    lock: { mode: 'for_no_key_update' },
  });
  const caller = users.find((user) => user.id === callerId);
  if (!caller) throw new HttpError(401, 'unauthorized', 'The account no longer exists.');
  return caller;
}
