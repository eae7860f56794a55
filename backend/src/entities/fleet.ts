import { EntitySchema } from 'typeorm';
import { defineBigintColumn } from './columns';

export interface FleetRow {
  id: string;
  name: string;
  ownerId: string;
  createdAt: number;
}

export const FleetEntity = new EntitySchema<FleetRow>({
  name: 'Fleet',
  tableName: 'fleets',
  columns: {
    id: { type: 'uuid', primary: true },
    name: { type: 'text' },
    ownerId: { name: 'owner_id', type: 'uuid', foreignKey: { target: 'User' } },
    createdAt: defineBigintColumn('created_at'),
  },
});
