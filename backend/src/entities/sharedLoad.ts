import type { LoadData } from '@hubmile/core/records/load';
import { EntitySchema } from 'typeorm';
import { defineBigintColumn } from './columns';

/** A fleet's copy of a load. It has its own id, because phones choose load ids and two drivers could reuse one. */
interface SharedLoadRow {
  id: string;
  fleetId: string;
  driverId: string | null;
  driverName: string;
  loadId: string;
  createdAt: number;
  data: LoadData;
}

export const SharedLoadEntity = new EntitySchema<SharedLoadRow>({
  name: 'SharedLoad',
  tableName: 'shared_loads',
  columns: {
    id: { type: 'uuid', primary: true },
    fleetId: { name: 'fleet_id', type: 'uuid', foreignKey: { target: 'Fleet', onDelete: 'CASCADE' } },
    driverId: { name: 'driver_id', type: 'uuid', nullable: true, foreignKey: { target: 'User', onDelete: 'SET NULL' } },
    driverName: { name: 'driver_name', type: 'text' },
    loadId: { name: 'load_id', type: 'uuid' },
    createdAt: defineBigintColumn('created_at'),
    data: { type: 'jsonb' },
  },
  indices: [
    { name: 'shared_loads_source', columns: ['driverId', 'fleetId', 'loadId'], unique: true },
    { name: 'shared_loads_history', columns: ['fleetId', 'createdAt', 'id'] },
  ],
});
