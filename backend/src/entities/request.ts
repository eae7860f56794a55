import type { ReimbursementRequest } from '@hubmile/core/records/request';
import { EntitySchema } from 'typeorm';
import { defineBigintColumn } from './columns';

export type RequestRow = Omit<ReimbursementRequest, 'decidedAt'> & { statusChangedAt: number };

const PAGE_COLUMNS = ['fleetId', 'statusChangedAt', 'id'];

export const RequestEntity = new EntitySchema<RequestRow>({
  name: 'Request',
  tableName: 'requests',
  columns: {
    id: { type: 'uuid', primary: true },
    // No foreign key: an approved request outlives its fleet, so the expense cannot be claimed from the next one.
    fleetId: { name: 'fleet_id', type: 'uuid' },
    expenseId: { name: 'expense_id', type: 'uuid' },
    driverId: { name: 'driver_id', type: 'uuid', nullable: true, foreignKey: { target: 'User', onDelete: 'SET NULL' } },
    driverName: { name: 'driver_name', type: 'text' },
    date: { type: 'text' },
    category: { type: 'text' },
    vendor: { type: 'text' },
    note: { type: 'text' },
    amountCents: { name: 'amount_cents', type: 'integer' },
    receiptDocumentId: { name: 'receipt_document_id', type: 'uuid', nullable: true },
    receiptRemoteId: { name: 'receipt_remote_id', type: 'uuid', nullable: true },
    status: { type: 'text' },
    reason: { type: 'text', nullable: true },
    decidedBy: {
      name: 'decided_by',
      type: 'uuid',
      nullable: true,
      foreignKey: { target: 'User', onDelete: 'SET NULL' },
    },
    decidedByName: { name: 'decided_by_name', type: 'text', nullable: true },
    statusChangedAt: defineBigintColumn('status_changed_at'),
    createdAt: defineBigintColumn('created_at'),
  },
  indices: [
    {
      name: 'requests_active_expense',
      columns: ['driverId', 'expenseId'],
      unique: true,
      where: `status IN ('pending', 'approved')`,
    },
    { name: 'requests_fleet', columns: PAGE_COLUMNS },
    { name: 'requests_pending', columns: PAGE_COLUMNS, where: `status = 'pending'` },
    { name: 'requests_decided', columns: PAGE_COLUMNS, where: `status IN ('approved', 'rejected')` },
    { name: 'requests_driver', columns: ['driverId', ...PAGE_COLUMNS] },
    { name: 'requests_decider', columns: ['decidedBy'] },
  ],
});
