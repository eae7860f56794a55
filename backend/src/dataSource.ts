import type { Logger } from 'pino';
import { DataSource, MigrationExecutor } from 'typeorm';
import { ENTITIES } from './entities';
import { InitialSchema1799400000000 } from './migrations/1799400000000-InitialSchema';

const MIGRATION_LOCK_ID = 48_626_453;
const CONNECT_TIMEOUT_MS = 10_000;

export function createDataSource(databaseUrl: string, logger: Logger): DataSource {
  return new DataSource({
    type: 'postgres',
    url: databaseUrl,
    entities: ENTITIES,
    migrations: [InitialSchema1799400000000],
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    installExtensions: false,
    poolErrorHandler: (error: Error) => logger.warn({ reason: error.message }, 'database connection lost'),
  });
}

/** Connects and applies pending migrations. An advisory lock serializes servers that start together. */
export async function openDatabase(databaseUrl: string, logger: Logger): Promise<DataSource> {
  const dataSource = await createDataSource(databaseUrl, logger).initialize();
  await dataSource.transaction(async (manager) => {
    await manager.query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK_ID]);
    await new MigrationExecutor(dataSource, manager.queryRunner).executePendingMigrations();
  });
  return dataSource;
}
