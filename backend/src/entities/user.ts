import type { FleetRole, Language } from '@hubmile/core/account/user';
import { EntitySchema } from 'typeorm';
import { defineBigintColumn } from './columns';

export interface UserRow {
  id: string;
  email: string;
  passwordHash: string;
  displayName: string;
  language: Language;
  analyticsEnabled: boolean;
  fleetId: string | null;
  fleetRole: FleetRole | null;
  /** The counter of the user's latest record write. Every writer locks this row before changing it. */
  syncCounter: number;
  createdAt: number;
}

export const UserEntity = new EntitySchema<UserRow>({
  name: 'User',
  tableName: 'users',
  columns: {
    id: { type: 'uuid', primary: true },
    email: { type: 'text', unique: true },
    passwordHash: { name: 'password_hash', type: 'text' },
    displayName: { name: 'display_name', type: 'text' },
    language: { type: 'text' },
    analyticsEnabled: { name: 'analytics_enabled', type: 'boolean' },
    fleetId: { name: 'fleet_id', type: 'uuid', nullable: true, foreignKey: { target: 'Fleet' } },
    fleetRole: { name: 'fleet_role', type: 'text', nullable: true },
    syncCounter: defineBigintColumn('sync_counter'),
    createdAt: defineBigintColumn('created_at'),
  },
  indices: [{ name: 'users_fleet', columns: ['fleetId'] }],
});
