CREATE TABLE `analytics_events` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`name` text NOT NULL,
	`at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `failed_uploads` (
	`request_id` text PRIMARY KEY NOT NULL,
	`error_code` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `local_files` (
	`document_id` text PRIMARY KEY NOT NULL,
	`file_name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recordings` (
	`shift_id` text PRIMARY KEY NOT NULL,
	`odometer` text NOT NULL,
	`drop_reason` text,
	`resolved_miles` text NOT NULL,
	`last_resolved_point_id` integer NOT NULL,
	`queued_miles` real NOT NULL,
	`last_lookup_at` integer,
	`last_jurisdiction` text,
	`last_crossing` text
);
--> statement-breakpoint
CREATE TABLE `request_outbox` (
	`id` text PRIMARY KEY NOT NULL,
	`expense_id` text NOT NULL,
	`fleet_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`error_code` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `request_outbox_expense_id_unique` ON `request_outbox` (`expense_id`);--> statement-breakpoint
CREATE TABLE `track_points` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`shift_id` text NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`accuracy_m` real,
	`speed_mps` real,
	`at` integer NOT NULL,
	`miles` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `track_points_shift` ON `track_points` (`shift_id`);--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`parent_type` text NOT NULL,
	`parent_id` text NOT NULL,
	`role` text NOT NULL,
	`mime` text NOT NULL,
	`name` text NOT NULL,
	`size_bytes` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `documents_parent` ON `documents` (`parent_id`);--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`category` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`vendor` text NOT NULL,
	`jurisdiction` text,
	`gallons` real,
	`fuel_kind` text NOT NULL,
	`note` text NOT NULL,
	`revision` integer NOT NULL,
	`load_id` text,
	`unit_number` text,
	`reviewed` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `expenses_date` ON `expenses` (`date`);--> statement-breakpoint
CREATE INDEX `expenses_category` ON `expenses` (`category`,`date`);--> statement-breakpoint
CREATE INDEX `expenses_load` ON `expenses` (`load_id`);--> statement-breakpoint
CREATE TABLE `loads` (
	`id` text PRIMARY KEY NOT NULL,
	`broker` text NOT NULL,
	`load_number` text NOT NULL,
	`rate_cents` integer NOT NULL,
	`status` text NOT NULL,
	`notes` text NOT NULL,
	`stops` text NOT NULL,
	`shared_with_fleet` integer NOT NULL,
	`fleet_id` text,
	`created_at` integer NOT NULL,
	`search_text` text NOT NULL,
	`revenue_date` text
);
--> statement-breakpoint
CREATE INDEX `loads_created` ON `loads` (`created_at`,`id`,`search_text`);--> statement-breakpoint
CREATE INDEX `loads_status` ON `loads` (`status`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `loads_broker` ON `loads` (`broker`,`created_at`);--> statement-breakpoint
CREATE INDEX `loads_revenue` ON `loads` (`revenue_date`,`rate_cents`);--> statement-breakpoint
CREATE TABLE `record_stamps` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`updated_at` integer NOT NULL,
	`write_id` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`error_code` text
);
--> statement-breakpoint
CREATE INDEX `record_stamps_dirty` ON `record_stamps` (`dirty`,`error_code`);--> statement-breakpoint
CREATE TABLE `requests` (
	`id` text PRIMARY KEY NOT NULL,
	`expense_id` text NOT NULL,
	`fleet_id` text NOT NULL,
	`driver_id` text,
	`driver_name` text NOT NULL,
	`date` text NOT NULL,
	`category` text NOT NULL,
	`vendor` text NOT NULL,
	`note` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`receipt_document_id` text,
	`receipt_remote_id` text,
	`status` text NOT NULL,
	`reason` text,
	`decided_by` text,
	`decided_by_name` text,
	`decided_at` integer,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `requests_expense` ON `requests` (`expense_id`);--> statement-breakpoint
CREATE INDEX `requests_created` ON `requests` (`created_at`);--> statement-breakpoint
CREATE INDEX `requests_receipt` ON `requests` (`receipt_remote_id`,`receipt_document_id`);--> statement-breakpoint
CREATE TABLE `shifts` (
	`id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`source` text NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer,
	`start_date` text NOT NULL,
	`device_id` text NOT NULL,
	`total_miles` real NOT NULL,
	`miles` text NOT NULL,
	`load_id` text,
	`unit_number` text,
	`start_odo` real,
	`end_odo` real,
	`has_gap` integer NOT NULL,
	`ended_remotely` integer NOT NULL,
	`reviewed` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `shifts_date` ON `shifts` (`start_date`,`started_at`);--> statement-breakpoint
CREATE INDEX `shifts_state` ON `shifts` (`state`);--> statement-breakpoint
CREATE INDEX `shifts_load` ON `shifts` (`load_id`);--> statement-breakpoint
CREATE TABLE `stored_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
