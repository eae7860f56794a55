// Tables that never leave the device.
import type { Jurisdiction } from '@hubmile/core/jurisdictions/codes';
import type { Coordinates } from '@hubmile/core/mileage/distance';
import type { DropReason, OdometerState } from '@hubmile/core/mileage/odometer';
import type { JurisdictionMiles } from '@hubmile/core/records/shift';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The running state of a GPS shift. The row is deleted once the shift has ended and its points are resolved. */
export const recordings = sqliteTable('recordings', {
  shiftId: text('shift_id').primaryKey(),
  odometer: text('odometer', { mode: 'json' }).$type<OdometerState>().notNull(),
  /** Set while the latest batch had no usable fix. */
  dropReason: text('drop_reason').$type<DropReason>(),
  resolvedMiles: text('resolved_miles', { mode: 'json' }).$type<JurisdictionMiles[]>().notNull(),
  /** Points with a greater id are queued for a jurisdiction lookup. */
  lastResolvedPointId: integer('last_resolved_point_id').notNull(),
  queuedMiles: real('queued_miles').notNull(),
  lastLookupAt: integer('last_lookup_at'),
  lastJurisdiction: text('last_jurisdiction').$type<Jurisdiction>(),
  lastCrossing: text('last_crossing', { mode: 'json' }).$type<Coordinates>(),
});

export const trackPoints = sqliteTable(
  'track_points',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    shiftId: text('shift_id').notNull(),
    lat: real('lat').notNull(),
    lng: real('lng').notNull(),
    accuracyM: real('accuracy_m'),
    speedMps: real('speed_mps'),
    at: integer('at').notNull(),
    miles: real('miles').notNull(),
  },
  (table) => [index('track_points_shift').on(table.shiftId)],
);

/** The files on this device. They are apart from `documents`, so that a pull cannot erase a file name. */
export const localFiles = sqliteTable('local_files', {
  documentId: text('document_id').primaryKey(),
  fileName: text('file_name').notNull(),
});

/** Reimbursement requests that the server has not yet sent back as `requests` rows. */
export const requestOutbox = sqliteTable('request_outbox', {
  id: text('id').primaryKey(),
  expenseId: text('expense_id').notNull().unique(),
  fleetId: text('fleet_id').notNull(),
  createdAt: integer('created_at').notNull(),
  /** The server refused the request. */
  errorCode: text('error_code'),
});

/** Receipt uploads that are skipped until the driver retries them. */
export const failedUploads = sqliteTable('failed_uploads', {
  requestId: text('request_id').primaryKey(),
  errorCode: text('error_code').notNull(),
});

export const analyticsEvents = sqliteTable('analytics_events', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  name: text('name').notNull(),
  at: integer('at').notNull(),
});
