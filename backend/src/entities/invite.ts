import { EntitySchema } from 'typeorm';
import { defineBigintColumn } from './columns';

interface InviteRow {
  code: string;
  fleetId: string;
  expiresAt: number;
  /** Outlives `usedBy`, which is cleared when that account is deleted. */
  isUsed: boolean;
  usedBy: string | null;
}

export const InviteEntity = new EntitySchema<InviteRow>({
  name: 'Invite',
  tableName: 'invites',
  columns: {
    code: { type: 'text', primary: true },
    fleetId: { name: 'fleet_id', type: 'uuid', foreignKey: { target: 'Fleet', onDelete: 'CASCADE' } },
    expiresAt: defineBigintColumn('expires_at'),
    isUsed: { name: 'is_used', type: 'boolean' },
    usedBy: { name: 'used_by', type: 'uuid', nullable: true, foreignKey: { target: 'User', onDelete: 'SET NULL' } },
  },
  indices: [{ name: 'invites_fleet', columns: ['fleetId'] }],
});
