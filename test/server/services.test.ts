import { randomUUID } from 'node:crypto';
import { MAX_FILE_BYTES } from '@hubmile/core/records/limits';
import { milliseconds } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { deleteExpiredRows } from '../../backend/src/services/cleanup';
import { buildUpload, PDF_BYTES } from '../support/api';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

it('has migrations that agree with the entities', async () => {
  expect((await server.context.dataSource.driver.createSchemaBuilder().log()).upQueries).toEqual([]);
});

it('sends security headers', async () => {
  const { headers } = await fetch(`${server.url}/health`);
  expect([headers.get('x-content-type-options'), headers.get('cache-control')]).toEqual(['nosniff', 'no-store']);
});

it("shows a user's text as text on a page", async () => {
  const { body } = await server.sendRequest(
    'POST',
    '/delete-account',
    new URLSearchParams({ email: '"><script>', password: '', confirmation: '' }),
  );
  expect(String(body)).toContain('value="&quot;&gt;&lt;script&gt;"');
});

it.each([
  ['exactly 20 MB', Buffer.concat([PDF_BYTES], MAX_FILE_BYTES), 202],
  ['a byte over 20 MB', Buffer.concat([PDF_BYTES], MAX_FILE_BYTES + 1), 413],
  ['text named .pdf', 'plain text', 415],
])('judges an imported document of %s', async (_name, bytes, expectedStatus) => {
  expect((await (await server.signUp()).post('/documents/import', buildUpload(bytes, 'bill.pdf'))).status).toBe(
    expectedStatus,
  );
});

describe('events', () => {
  async function sendEvent({ analyticsEnabled }) {
    const user = await server.signUp();
    const instanceId = randomUUID();
    const device = {
      osName: 'iOS',
      osVersion: '26',
      model: 'iPhone',
      appVersion: '1',
      timeZone: 'America/Indiana/Knox',
    };
    await user.sendRequest('PATCH', '/account', { analyticsEnabled });
    await user.post('/events', { instanceId, device, events: [{ name: 'screen.Shift', at: Date.now() }] });
    return () => server.query('SELECT region FROM analytics_events WHERE instance_id = $1', [instanceId]);
  }

  it('stores a region derived from the time zone', async () => {
    const listStored = await sendEvent({ analyticsEnabled: true });
    expect(await listStored()).toEqual([{ region: 'Central Time' }]);
  });

  it('ignores an account with analytics off', async () => {
    const listStored = await sendEvent({ analyticsEnabled: false });
    expect(await listStored()).toEqual([]);
  });

  it('deletes events after 90 days', async () => {
    const listStored = await sendEvent({ analyticsEnabled: true });
    server.clock.offsetMs = milliseconds({ days: 91 });
    await deleteExpiredRows(server.context);
    expect(await listStored()).toEqual([]);
  });
});
