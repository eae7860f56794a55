import { Not } from 'typeorm';
import type { ServerContext } from '../context';
import { RequestEntity } from '../entities/request';
import { SessionEntity } from '../entities/session';
import { UserEntity } from '../entities/user';
import { HttpError } from '../httpError';
import { updateRequests } from './fleet/requestStore';
import { lockUsers } from './userLocks';

/** A fleet keeps the user's decided requests, their receipts and shared loads, with the name and no user id. */
export function deleteAccount({ dataSource, clock }: ServerContext, userId: string): Promise<void> {
  return dataSource.transaction(async (manager) => {
    const drivers = await manager.query<{ id: string | null }[]>(
      'SELECT DISTINCT driver_id AS id FROM requests WHERE decided_by = $1',
      [userId],
    );
    const user = await lockUsers(
      manager,
      userId,
      drivers.map((driver) => driver.id),
    );
    if (user.fleetRole === 'manager') {
      throw new HttpError(
        409,
        'manager_cannot_delete_account',
        'A manager must first leave, transfer or delete the fleet.',
      );
    }

    // Other drivers' synced copies of these requests hold this user's id.
    const decidedRequests = await manager.findBy(RequestEntity, { decidedBy: userId, driverId: Not(userId) });
    await updateRequests(manager, decidedRequests, { decidedBy: null }, clock.now());
    await manager.query(
      `DELETE FROM requests WHERE driver_id = $1
       AND (status IN ('pending', 'withdrawn') OR NOT EXISTS (SELECT FROM fleets WHERE id = requests.fleet_id))`,
      [userId],
    );

    // The lock stops a concurrent refresh from issuing a token that the next statement would miss.
    await manager.find(SessionEntity, { where: { userId }, lock: { mode: 'pessimistic_write' } });
    await manager.query(
      `INSERT INTO deleted_account_tokens (refresh_hash)
       SELECT refresh_hash FROM token_pairs JOIN sessions ON sessions.id = session_id WHERE user_id = $1`,
      [userId],
    );
    await manager.delete(UserEntity, { id: userId });
  });
}
