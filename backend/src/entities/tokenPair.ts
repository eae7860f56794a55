import { EntitySchema } from 'typeorm';
import { defineBigintColumn } from './columns';

interface TokenPairRow {
  refreshHash: string;
  accessHash: string;
  /** The refresh token that was exchanged for this pair; `null` for a session's first pair. */
  parentRefreshHash: string | null;
  sessionId: string;
  accessExpiresAt: number;
}

export const TokenPairEntity = new EntitySchema<TokenPairRow>({
  name: 'TokenPair',
  tableName: 'token_pairs',
  columns: {
    refreshHash: { name: 'refresh_hash', type: 'text', primary: true },
    accessHash: { name: 'access_hash', type: 'text', unique: true },
    parentRefreshHash: { name: 'parent_refresh_hash', type: 'text', nullable: true },
    sessionId: { name: 'session_id', type: 'uuid', foreignKey: { target: 'Session', onDelete: 'CASCADE' } },
    accessExpiresAt: defineBigintColumn('access_expires_at'),
  },
  indices: [{ name: 'token_pairs_session', columns: ['sessionId'] }],
});
