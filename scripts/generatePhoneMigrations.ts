// Adds a migration for each schema change, and bundles all migrations as JSON, which Metro and Node both import.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const DB_DIRECTORY = 'frontend/src/db';
const SCHEMA_FILES = { account: '*.ts', device: 'storedValues.ts' };
const migrationName = process.argv[2] ?? 'initial';

for (const [databaseName, schemaFiles] of Object.entries(SCHEMA_FILES)) {
  const migrationsFolder = `${DB_DIRECTORY}/migrations/${databaseName}`;
  const options = [
    '--dialect=sqlite',
    `--schema=${DB_DIRECTORY}/schema/${schemaFiles}`,
    `--out=${migrationsFolder}`,
    `--name=${migrationName}`,
  ];
  execFileSync('drizzle-kit', ['generate', ...options], { stdio: 'inherit' });

  const migrations = readMigrationFiles({ migrationsFolder }).map(({ sql }) =>
    sql.map((statement) => statement.trim()),
  );
  writeFileSync(`${migrationsFolder}.json`, `${JSON.stringify(migrations, null, 2)}\n`);
}
