import type { ProfileUpdate, User } from '@hubmile/core/account/user';
import type { EntityManager } from 'typeorm';
import { UserEntity } from '../entities/user';
import { HttpError } from '../httpError';

/** The API's view of a `users` row. It is SQL so that authentication loads the user in its single query. */
export const USER_JSON_SQL = `json_build_object(
  'id', users.id, 'email', users.email, 'displayName', users.display_name, 'language', users.language,
  'analyticsEnabled', users.analytics_enabled, 'fleetId', users.fleet_id, 'fleetRole', users.fleet_role,
  'fleetName', (SELECT name FROM fleets WHERE fleets.id = users.fleet_id), 'createdAt', users.created_at)`;

/** Throws a 401 when a concurrent request deleted the account. */
export async function getUser(manager: EntityManager, userId: string): Promise<User> {
  const [row] = await manager.query<{ user: User }[]>(`SELECT ${USER_JSON_SQL} AS "user" FROM users WHERE id = $1`, [
    userId,
  ]);
  if (!row) throw new HttpError(401, 'unauthorized', 'The account no longer exists.');
  return row.user;
}

export async function updateProfile(manager: EntityManager, userId: string, update: ProfileUpdate): Promise<User> {
  if (Object.keys(update).length > 0) await manager.update(UserEntity, { id: userId }, update);
  return getUser(manager, userId);
}
