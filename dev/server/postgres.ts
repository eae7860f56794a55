import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const ENV_FILE_URL = new URL('../../.env', import.meta.url);
const CONNECT_TIMEOUT_MS = 5000;

function getDevDatabaseUrl(): string {
  if (existsSync(ENV_FILE_URL)) process.loadEnvFile(ENV_FILE_URL);
  return process.env.DATABASE_URL ?? `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/hubmile_dev`;
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery(sql: string, parameters: string[] = []): Promise<unknown[]> {
  const client = new Client({
    connectionString: buildDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user}: ${error.message || error.code}\n` +
        'Start it, or set DATABASE_URL (in the environment or .env) to postgres://user:password@host:5432/hubmile_dev',
    );
  });
  const result = await client.query<object>(sql, parameters).finally(() => client.end());
  return result.rows;
}

export async function createDevDatabaseIfMissing(): Promise<string> {
  const databaseName = new URL(getDevDatabaseUrl()).pathname.slice(1) || 'hubmile_dev';
  const existing = await runMaintenanceQuery('SELECT 1 FROM pg_database WHERE datname = $1', [databaseName]);
  if (existing.length === 0) await runMaintenanceQuery(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  return buildDatabaseUrl(databaseName);
}

export async function createTemporaryDatabase(): Promise<{ url: string; drop: () => Promise<unknown> }> {
  const databaseName = `hubmile_test_${randomUUID().slice(0, 8)}`;
  await runMaintenanceQuery(`CREATE DATABASE ${databaseName}`);
  return {
    url: buildDatabaseUrl(databaseName),
    drop: () => runMaintenanceQuery(`DROP DATABASE ${databaseName} WITH (FORCE)`),
  };
}
