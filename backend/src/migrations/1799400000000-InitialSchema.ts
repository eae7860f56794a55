import type { MigrationInterface, QueryRunner } from 'typeorm';

export class InitialSchema1799400000000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "analytics_events" (
        "id" BIGSERIAL NOT NULL,
        "instance_id" uuid NOT NULL,
        "name" text NOT NULL,
        "os_name" text NOT NULL,
        "os_version" text NOT NULL,
        "model" text NOT NULL,
        "app_version" text NOT NULL,
        "region" text NOT NULL,
        "occurred_at" bigint NOT NULL,
        "received_at" bigint NOT NULL,
        CONSTRAINT "PK_5d643d67a09b55653e98616f421" PRIMARY KEY ("id")
      );
      CREATE INDEX "analytics_events_received" ON "analytics_events"  ("received_at");
      CREATE TABLE "deleted_account_tokens" (
        "refresh_hash" text NOT NULL,
        CONSTRAINT "PK_6cf53f23251a675c440ee738ebb" PRIMARY KEY ("refresh_hash")
      );
      CREATE TABLE "fleets" (
        "id" uuid NOT NULL,
        "name" text NOT NULL,
        "owner_id" uuid NOT NULL,
        "created_at" bigint NOT NULL,
        CONSTRAINT "PK_18a71e919faac62c1da6b5f8754" PRIMARY KEY ("id")
      );
      CREATE TABLE "invites" (
        "code" text NOT NULL,
        "fleet_id" uuid NOT NULL,
        "expires_at" bigint NOT NULL,
        "is_used" boolean NOT NULL,
        "used_by" uuid,
        CONSTRAINT "PK_33fd8a248db1cd832baa8aa25bf" PRIMARY KEY ("code")
      );
      CREATE INDEX "invites_fleet" ON "invites"  ("fleet_id");
      CREATE TABLE "password_resets" (
        "token_hash" text NOT NULL,
        "user_id" uuid NOT NULL,
        "expires_at" bigint NOT NULL,
        CONSTRAINT "PK_323290a9239ad3d397ad78018ec" PRIMARY KEY ("token_hash")
      );
      CREATE INDEX "password_resets_user" ON "password_resets"  ("user_id");
      CREATE TABLE "quarter_rates" (
        "quarter" text NOT NULL,
        "source" text NOT NULL,
        "loaded_at" bigint NOT NULL,
        "rates" jsonb NOT NULL,
        "changes" jsonb NOT NULL,
        CONSTRAINT "PK_8a073be40694c6169debe02d165" PRIMARY KEY ("quarter")
      );
      CREATE TABLE "rate_limits" (
        "key" character varying(255) NOT NULL,
        "points" integer NOT NULL DEFAULT '0',
        "expire" bigint,
        CONSTRAINT "PK_8cb6aa4831e3e775ccf370521db" PRIMARY KEY ("key")
      );
      CREATE TABLE "receipts" (
        "request_id" uuid NOT NULL,
        "fleet_id" uuid NOT NULL,
        "mime" text NOT NULL,
        "bytes" bytea NOT NULL,
        CONSTRAINT "PK_b19d23828b2af419956c2d32e41" PRIMARY KEY ("request_id")
      );
      CREATE INDEX "receipts_fleet" ON "receipts"  ("fleet_id");
      CREATE TABLE "records" (
        "owner_id" uuid NOT NULL,
        "id" uuid NOT NULL,
        "type" text NOT NULL,
        "updated_at" bigint NOT NULL,
        "write_id" uuid NOT NULL,
        "data" jsonb,
        "counter" bigint NOT NULL,
        CONSTRAINT "PK_1d08e2cef9687e0ee6dee6b9eb9" PRIMARY KEY ("owner_id", "id")
      );
      CREATE INDEX "records_owner_counter" ON "records"  ("owner_id", "counter");
      CREATE INDEX "records_open_shift" ON "records"  ("owner_id")
        WHERE type = 'shift' AND data ->> 'state' <> 'ended';
      CREATE TABLE "requests" (
        "id" uuid NOT NULL,
        "fleet_id" uuid NOT NULL,
        "expense_id" uuid NOT NULL,
        "driver_id" uuid,
        "driver_name" text NOT NULL,
        "date" text NOT NULL,
        "category" text NOT NULL,
        "vendor" text NOT NULL,
        "note" text NOT NULL,
        "amount_cents" integer NOT NULL,
        "receipt_document_id" uuid,
        "receipt_remote_id" uuid,
        "status" text NOT NULL,
        "reason" text,
        "decided_by" uuid,
        "decided_by_name" text,
        "status_changed_at" bigint NOT NULL,
        "created_at" bigint NOT NULL,
        CONSTRAINT "PK_0428f484e96f9e6a55955f29b5f" PRIMARY KEY ("id")
      );
      CREATE UNIQUE INDEX "requests_active_expense" ON "requests"  ("driver_id", "expense_id")
        WHERE status IN ('pending', 'approved');
      CREATE INDEX "requests_fleet" ON "requests"  ("fleet_id", "status_changed_at", "id");
      CREATE INDEX "requests_pending" ON "requests"  ("fleet_id", "status_changed_at", "id")
        WHERE status = 'pending';
      CREATE INDEX "requests_decided" ON "requests"  ("fleet_id", "status_changed_at", "id")
        WHERE status IN ('approved', 'rejected');
      CREATE INDEX "requests_driver" ON "requests"  ("driver_id", "fleet_id", "status_changed_at", "id");
      CREATE INDEX "requests_decider" ON "requests"  ("decided_by");
      CREATE TABLE "sessions" (
        "id" uuid NOT NULL,
        "user_id" uuid NOT NULL,
        "highest_sync_counter" bigint NOT NULL,
        "expires_at" bigint NOT NULL,
        CONSTRAINT "PK_3238ef96f18b355b671619111bc" PRIMARY KEY ("id")
      );
      CREATE INDEX "sessions_user" ON "sessions"  ("user_id");
      CREATE TABLE "shared_loads" (
        "id" uuid NOT NULL,
        "fleet_id" uuid NOT NULL,
        "driver_id" uuid,
        "driver_name" text NOT NULL,
        "load_id" uuid NOT NULL,
        "created_at" bigint NOT NULL,
        "data" jsonb NOT NULL,
        CONSTRAINT "PK_eae2742184b07bb32398e791110" PRIMARY KEY ("id")
      );
      CREATE UNIQUE INDEX "shared_loads_source" ON "shared_loads"  ("driver_id", "fleet_id", "load_id");
      CREATE INDEX "shared_loads_history" ON "shared_loads"  ("fleet_id", "created_at", "id");
      CREATE TABLE "token_pairs" (
        "refresh_hash" text NOT NULL,
        "access_hash" text NOT NULL,
        "parent_refresh_hash" text,
        "session_id" uuid NOT NULL,
        "access_expires_at" bigint NOT NULL,
        CONSTRAINT "UQ_a95fb50b669b8642b387403fb8b" UNIQUE ("access_hash"),
        CONSTRAINT "PK_4ea48d8058a01db48f90dafaee2" PRIMARY KEY ("refresh_hash")
      );
      CREATE INDEX "token_pairs_session" ON "token_pairs"  ("session_id");
      CREATE TABLE "users" (
        "id" uuid NOT NULL,
        "email" text NOT NULL,
        "password_hash" text NOT NULL,
        "display_name" text NOT NULL,
        "language" text NOT NULL,
        "analytics_enabled" boolean NOT NULL,
        "fleet_id" uuid,
        "fleet_role" text,
        "sync_counter" bigint NOT NULL,
        "created_at" bigint NOT NULL,
        CONSTRAINT "UQ_97672ac88f789774dd47f7c8be3" UNIQUE ("email"),
        CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id")
      );
      CREATE INDEX "users_fleet" ON "users"  ("fleet_id");
      ALTER TABLE "fleets" ADD CONSTRAINT "FK_05d3adedb827c99fefddd360a69"
        FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "invites" ADD CONSTRAINT "FK_e49b3a31e7a9735b50836e35087"
        FOREIGN KEY ("fleet_id") REFERENCES "fleets"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "invites" ADD CONSTRAINT "FK_0ca8d76277aa4c68d4291d93634"
        FOREIGN KEY ("used_by") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION;
      ALTER TABLE "password_resets" ADD CONSTRAINT "FK_f7a4c3bc48f24df007936d217be"
        FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "receipts" ADD CONSTRAINT "FK_b19d23828b2af419956c2d32e41"
        FOREIGN KEY ("request_id") REFERENCES "requests"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "receipts" ADD CONSTRAINT "FK_8f8ef4877bc2891f745f0caaa73"
        FOREIGN KEY ("fleet_id") REFERENCES "fleets"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "records" ADD CONSTRAINT "FK_05e1604a9396aa9713c5cc00b10"
        FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "requests" ADD CONSTRAINT "FK_5c1053a84fdbe26c7388cdd1049"
        FOREIGN KEY ("driver_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION;
      ALTER TABLE "requests" ADD CONSTRAINT "FK_941a00a43773256e770f7d33a16"
        FOREIGN KEY ("decided_by") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION;
      ALTER TABLE "sessions" ADD CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19"
        FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "shared_loads" ADD CONSTRAINT "FK_777b3383a9d8ef7c6457dc32530"
        FOREIGN KEY ("fleet_id") REFERENCES "fleets"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "shared_loads" ADD CONSTRAINT "FK_c8119eff4e024879ee1dbd11fc3"
        FOREIGN KEY ("driver_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION;
      ALTER TABLE "token_pairs" ADD CONSTRAINT "FK_ea0a50eba62ba61a646c32c92f6"
        FOREIGN KEY ("session_id") REFERENCES "sessions"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "users" ADD CONSTRAINT "FK_f8e6bdf89f11916ca7a53f3d41b"
        FOREIGN KEY ("fleet_id") REFERENCES "fleets"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP TABLE
      analytics_events,
      deleted_account_tokens,
      fleets,
      invites,
      password_resets,
      quarter_rates,
      rate_limits,
      receipts,
      records,
      requests,
      sessions,
      shared_loads,
      token_pairs,
      users`);
  }
}
