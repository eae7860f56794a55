import { EntitySchema } from 'typeorm';
import { defineBigintColumn } from './columns';

/** One sign-in on one device. */
interface SessionRow {
  id: string;
  userId: string;
  /** The highest sync counter sent to this session. A cursor that claims more reveals a restored database. */
  highestSyncCounter: number;
  expiresAt: number;
}

export const SessionEntity = new EntitySchema<SessionRow>({
  name: 'Session',
  tableName: 'sessions',
  columns: {
    id: { type: 'uuid', primary: true },
    userId: { name: 'user_id', type: 'uuid', foreignKey: { target: 'User', onDelete: 'CASCADE' } },
    highestSyncCounter: defineBigintColumn('highest_sync_counter'),
    expiresAt: defineBigintColumn('expires_at'),
  },
  indices: [{ name: 'sessions_user', columns: ['userId'] }],
});
