import type { RecordType } from '@hubmile/core/records/recordTypes';
import { EntitySchema } from 'typeorm';
import { defineBigintColumn } from './columns';

export const OPEN_SHIFT_CONDITION = `type = 'shift' AND data ->> 'state' <> 'ended'`;

/** The latest write of one synced record. The server relays these between a user's devices. */
interface RecordRow {
  ownerId: string;
  id: string;
  type: RecordType;
  updatedAt: number;
  writeId: string;
  /** `null` for a deleted record, whose id and stamp remain so that an old device cannot revive it. */
  data: object | null;
  counter: number;
}

export const RecordEntity = new EntitySchema<RecordRow>({
  name: 'Record',
  tableName: 'records',
  columns: {
    ownerId: { name: 'owner_id', type: 'uuid', primary: true, foreignKey: { target: 'User', onDelete: 'CASCADE' } },
    id: { type: 'uuid', primary: true },
    type: { type: 'text' },
    updatedAt: defineBigintColumn('updated_at'),
    writeId: { name: 'write_id', type: 'uuid' },
    data: { type: 'jsonb', nullable: true },
    counter: defineBigintColumn('counter'),
  },
  indices: [
    { name: 'records_owner_counter', columns: ['ownerId', 'counter'] },
    { name: 'records_open_shift', columns: ['ownerId'], where: OPEN_SHIFT_CONDITION },
  ],
});
