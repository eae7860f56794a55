import { afterAll, afterEach } from 'vitest';
import { startTestServer } from './testServer';

/** One server for a test file. Its clock is reset after each test. */
export async function startSuiteServer() {
  const server = await startTestServer();
  afterEach(() => void Object.assign(server.clock, { offsetMs: 0 }));
  afterAll(() => server.close());
  return server;
}
