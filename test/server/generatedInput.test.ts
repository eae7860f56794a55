import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildUpload } from '../support/api';
import { buildChange, buildExpense, buildLoad, buildShift } from '../support/records';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();
const SAMPLES_PER_ROUTE = 40;

const oddText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('\0', '\ud83d', "'; --", '__proto__', 'x'.repeat(6000), '9'.repeat(30), '1_2'),
);
const oddValue = fc.oneof(fc.jsonValue({ maxDepth: 2 }), oddText, fc.constantFrom(-1, 1e308, 2 ** 53, 0.5, undefined));

/** A copy of a valid value in which one part, at any depth, is replaced. */
function corruptValue(value) {
  const keys = typeof value === 'object' && value ? Object.keys(value) : [];
  const corruptedCopies = keys.map((key) =>
    corruptValue(value[key]).map((part) => Object.assign(structuredClone(value), { [key]: part })),
  );
  return fc.oneof(oddValue, ...corruptedCopies.map((arbitrary) => ({ arbitrary, weight: 3 })));
}

const credentials = { email: 'generated@example.com', password: 'long enough' };
const device = { osName: 'a', osVersion: 'a', model: 'a', appVersion: 'a', timeZone: 'UTC' };
const buildSyncBody = (type, record) => ({ cursor: null, changes: [buildChange(type, record)] });

// prettier-ignore
const VALID_BODIES = [
  ['POST /auth/sign-up', { ...credentials, displayName: 'A', language: 'en' }],
  ['POST /auth/sign-in', credentials], ['POST /auth/refresh', { refreshToken: 'a' }], ['POST /auth/sign-out'],
  ['POST /auth/reset', credentials], ['POST /auth/reset/confirm', { token: 'a', password: 'long enough' }],
  ['PATCH /account', { displayName: 'A', language: 'es', analyticsEnabled: true }], ['DELETE /account'],
  ['POST /sync', buildSyncBody('expense', buildExpense())], ['POST /sync', buildSyncBody('load', buildLoad())],
  ['POST /sync', buildSyncBody('shift', buildShift({ IA: 1 }))],
  ['POST /events', { instanceId: randomUUID(), device, events: [{ name: 'a', at: 1 }] }],
  ['POST /fleet', { name: 'A' }], ['GET /fleet'], ['DELETE /fleet'], ['POST /fleet/leave'],
  ['POST /fleet/join', { code: 'AAAAAAAA' }], ['POST /fleet/transfer', { userId: randomUUID() }],
  ['POST /fleet/invites'], ['DELETE /fleet/invites/:id'], ['GET /fleet/members'], ['GET /fleet/loads'],
  ['PATCH /fleet/members/:id', { role: 'driver' }], ['DELETE /fleet/members/:id'], ['GET /fleet/requests'],
  ['POST /fleet/requests', { id: randomUUID(), expenseId: randomUUID(), writeId: randomUUID() }],
  ...['approve', 'reject', 'withdraw'].map((action) => [`POST /fleet/requests/:id/${action}`, { reason: 'A' }]),
  ['POST /requests/:id/receipt'], ['GET /requests/:id/receipt'], ['POST /documents/import'],
  ['GET /ifta/rates/:id'], ['GET /health'], ['GET /privacy'], ['GET /reset-password'], ['GET /delete-account'],
  ['POST /reset-password', credentials], ['POST /delete-account', { ...credentials, confirmation: 'DELETE' }],
];

it.each(VALID_BODIES)('%s answers generated input without a 5xx', async (route, validBody) => {
  const [method, pathPattern] = route.split(' ');
  const { owner, driver } = await server.createFleet();
  await owner.sendRequest('PATCH', '/account', { analyticsEnabled: true });
  const request = await owner.submitRequest();
  const corruptedBody = corruptValue(validBody ?? {});
  const inputs = fc.record({
    id: fc.oneof(
      fc.constantFrom(request.id, driver.id, '%', '%00'),
      fc.string({ minLength: 3 }).map(encodeURIComponent),
    ),
    query: fc.dictionary(
      fc.constantFrom('cursor', 'limit', 'status', 'driverId', 'from', 'to', 'token', 'lang'),
      oddText,
      { maxKeys: 1 },
    ),
    body: fc.oneof(
      corruptedBody,
      corruptedBody,
      corruptedBody.map((body) => new URLSearchParams(Object.entries(Object(body)).slice(0, 5))),
      oddText.map((text) => buildUpload(text, text)),
    ),
  });

  const failures = [];
  for (const { id, query, body } of fc.sample(inputs, { seed: 7, numRuns: SAMPLES_PER_ROUTE })) {
    const path = `${pathPattern.replace(':id', () => id)}?${new URLSearchParams(query)}`;
    const { status } = await owner.sendRequest(method, path, method === 'GET' ? undefined : body);
    if (status >= 500) failures.push({ path, body });
  }
  expect(failures).toEqual([]);
});
