// Rewrites the initial PostgreSQL migration from the entities. After the first release, add a migration instead.
import { writeFileSync } from 'node:fs';
import { pino } from 'pino';
import { createDataSource } from '../backend/src/dataSource';
import { createTemporaryDatabase } from '../dev/server/postgres';

const OUTPUT_URL = new URL('../backend/src/migrations/1799400000000-InitialSchema.ts', import.meta.url);

function formatStatement(sql: string): string {
  if (!sql.startsWith('CREATE TABLE')) return `      ${sql.trim().replace(/ (FOREIGN KEY|WHERE)/, '\n        $1')};`;
  const columnsOnSeparateLines = sql
    .replace(' (', ' (\n        ')
    .replace(/, (?="\w+" [a-zA-Z]|CONSTRAINT)/g, ',\n        ');
  return `      ${columnsOnSeparateLines.slice(0, -1)}\n      );`;
}

const database = await createTemporaryDatabase();
const dataSource = await createDataSource(database.url, pino()).initialize();
const { upQueries } = await dataSource.driver.createSchemaBuilder().log();
const tableNames = dataSource.entityMetadatas.map((metadata) => metadata.tableName);
await dataSource.destroy();
await database.drop();

writeFileSync(
  OUTPUT_URL,
  `import type { MigrationInterface, QueryRunner } from 'typeorm';

export class InitialSchema1799400000000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(\`
${upQueries.map(({ query }) => formatStatement(query)).join('\n')}
    \`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(\`DROP TABLE
      ${tableNames.join(',\n      ')}\`);
  }
}
`,
);
