import { EntitySchema } from 'typeorm';

export interface ReceiptRow {
  requestId: string;
  fleetId: string;
  mime: string;
  bytes: Buffer;
}

export const ReceiptEntity = new EntitySchema<ReceiptRow>({
  name: 'Receipt',
  tableName: 'receipts',
  columns: {
    requestId: {
      name: 'request_id',
      type: 'uuid',
      primary: true,
      foreignKey: { target: 'Request', onDelete: 'CASCADE' },
    },
    fleetId: { name: 'fleet_id', type: 'uuid', foreignKey: { target: 'Fleet', onDelete: 'CASCADE' } },
    mime: { type: 'text' },
    bytes: { type: 'bytea' },
  },
  indices: [{ name: 'receipts_fleet', columns: ['fleetId'] }],
});
