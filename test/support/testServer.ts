import { pino } from 'pino';
import { startLocalServer, type LocalServerOptions } from '../../dev/server/localServer';
import { createTemporaryDatabase } from '../../dev/server/postgres';
import { createApi } from './api';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on a database of its own, with a clock that a test can advance. */
export async function startTestServer(options: LocalServerOptions = {}) {
  const database = await createTemporaryDatabase();
  const clock = { offsetMs: 0, now: () => Date.now() + clock.offsetMs };
  const logLines: string[] = [];
  const logger = pino({}, { write: (line) => logLines.push(line) });
  const server = await startLocalServer(database.url, { clock, logger, ...options });
  const query = (sql: string, parameters?: unknown[]) => server.context.dataSource.query(sql, parameters);

  return {
    ...server,
    ...createApi(server.url),
    databaseUrl: database.url,
    clock,
    logLines,
    query,

    /** The names of the tables in which any row contains `text`. */
    async findTablesContaining(text: string) {
      const tableNames = [];
      for (const { tablename } of await query(
        `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`,
      )) {
        const rows = await query(`SELECT 1 FROM ${tablename} AS item WHERE strpos(item::text, $1) > 0`, [text]);
        if (rows.length > 0) tableNames.push(tablename);
      }
      return tableNames;
    },

    async close() {
      await server.close();
      await database.drop();
    },
  };
}
