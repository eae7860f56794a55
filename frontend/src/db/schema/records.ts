// The synced tables hold live records only. A deleted record remains as a row of `recordStamps`.
import type { Jurisdiction } from '@hubmile/core/jurisdictions/codes';
import type { DocumentData } from '@hubmile/core/records/document';
import type { ExpenseCategory, FuelKind } from '@hubmile/core/records/expense';
import type { LoadStatus, Stop } from '@hubmile/core/records/load';
import type { RecordType } from '@hubmile/core/records/recordTypes';
import type { RequestStatus } from '@hubmile/core/records/request';
import type { JurisdictionMiles, ShiftData } from '@hubmile/core/records/shift';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

function defineBooleanColumn(name: string) {
  return integer(name, { mode: 'boolean' }).notNull();
}

export const recordStamps = sqliteTable(
  'record_stamps',
  {
    id: text('id').primaryKey(),
    type: text('type').$type<RecordType>().notNull(),
    updatedAt: integer('updated_at').notNull(),
    writeId: text('write_id').notNull(),
    deleted: defineBooleanColumn('deleted'),
    /** The server has not confirmed this write. */
    dirty: defineBooleanColumn('dirty'),
    /** The server refused this write. The row is skipped until it is edited or retried. */
    errorCode: text('error_code'),
  },
  (table) => [index('record_stamps_dirty').on(table.dirty, table.errorCode)],
);

export const loads = sqliteTable(
  'loads',
  {
    id: text('id').primaryKey(),
    broker: text('broker').notNull(),
    loadNumber: text('load_number').notNull(),
    rateCents: integer('rate_cents').notNull(),
    status: text('status').$type<LoadStatus>().notNull(),
    notes: text('notes').notNull(),
    stops: text('stops', { mode: 'json' }).$type<Stop[]>().notNull(),
    sharedWithFleet: defineBooleanColumn('shared_with_fleet'),
    fleetId: text('fleet_id'),
    createdAt: integer('created_at').notNull(),
    // Derived on write, and never synced.
    searchText: text('search_text').notNull(),
    revenueDate: text('revenue_date'),
  },
  (table) => [
    index('loads_created').on(table.createdAt, table.id, table.searchText),
    index('loads_status').on(table.status, table.createdAt, table.id),
    index('loads_broker').on(table.broker, table.createdAt),
    index('loads_revenue').on(table.revenueDate, table.rateCents),
  ],
);

export const shifts = sqliteTable(
  'shifts',
  {
    id: text('id').primaryKey(),
    state: text('state').$type<ShiftData['state']>().notNull(),
    source: text('source').$type<ShiftData['source']>().notNull(),
    startedAt: integer('started_at').notNull(),
    endedAt: integer('ended_at'),
    startDate: text('start_date').notNull(),
    deviceId: text('device_id').notNull(),
    totalMiles: real('total_miles').notNull(),
    miles: text('miles', { mode: 'json' }).$type<JurisdictionMiles[]>().notNull(),
    loadId: text('load_id'),
    unitNumber: text('unit_number'),
    startOdo: real('start_odo'),
    endOdo: real('end_odo'),
    hasGap: defineBooleanColumn('has_gap'),
    endedRemotely: defineBooleanColumn('ended_remotely'),
    reviewed: defineBooleanColumn('reviewed'),
  },
  (table) => [
    index('shifts_date').on(table.startDate, table.startedAt),
    index('shifts_state').on(table.state),
    index('shifts_load').on(table.loadId),
  ],
);

export const expenses = sqliteTable(
  'expenses',
  {
    id: text('id').primaryKey(),
    date: text('date').notNull(),
    category: text('category').$type<ExpenseCategory>().notNull(),
    amountCents: integer('amount_cents').notNull(),
    vendor: text('vendor').notNull(),
    jurisdiction: text('jurisdiction').$type<Jurisdiction>(),
    gallons: real('gallons'),
    fuelKind: text('fuel_kind').$type<FuelKind>().notNull(),
    note: text('note').notNull(),
    revision: integer('revision').notNull(),
    loadId: text('load_id'),
    unitNumber: text('unit_number'),
    reviewed: defineBooleanColumn('reviewed'),
  },
  (table) => [
    index('expenses_date').on(table.date),
    index('expenses_category').on(table.category, table.date),
    index('expenses_load').on(table.loadId),
  ],
);

export const documents = sqliteTable(
  'documents',
  {
    id: text('id').primaryKey(),
    parentType: text('parent_type').$type<DocumentData['parentType']>().notNull(),
    parentId: text('parent_id').notNull(),
    role: text('role').$type<DocumentData['role']>().notNull(),
    mime: text('mime').$type<DocumentData['mime']>().notNull(),
    name: text('name').notNull(),
    sizeBytes: integer('size_bytes').notNull(),
  },
  (table) => [index('documents_parent').on(table.parentId)],
);

export const requests = sqliteTable(
  'requests',
  {
    id: text('id').primaryKey(),
    expenseId: text('expense_id').notNull(),
    fleetId: text('fleet_id').notNull(),
    driverId: text('driver_id'),
    driverName: text('driver_name').notNull(),
    date: text('date').notNull(),
    category: text('category').$type<ExpenseCategory>().notNull(),
    vendor: text('vendor').notNull(),
    note: text('note').notNull(),
    amountCents: integer('amount_cents').notNull(),
    receiptDocumentId: text('receipt_document_id'),
    receiptRemoteId: text('receipt_remote_id'),
    status: text('status').$type<RequestStatus>().notNull(),
    reason: text('reason'),
    decidedBy: text('decided_by'),
    decidedByName: text('decided_by_name'),
    decidedAt: integer('decided_at'),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [
    index('requests_expense').on(table.expenseId),
    index('requests_created').on(table.createdAt),
    index('requests_receipt').on(table.receiptRemoteId, table.receiptDocumentId),
  ],
);
