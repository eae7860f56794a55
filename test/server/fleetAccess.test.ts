import { randomUUID } from 'node:crypto';
import { pick, range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { buildUpload, RECEIPT_BYTES } from '../support/api';
import { buildChange, buildExpense, buildLoad } from '../support/records';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

const MANAGERS = ['manager', 'owner'];
const MEMBERS = ['fellowDriver', 'driver', ...MANAGERS];
const WITHOUT_FLEET = ['stranger', 'formerMember'];
const ACTORS = ['nobody', ...WITHOUT_FLEET, 'otherManager', ...MEMBERS];

async function createScenario() {
  const [fleet, otherFleet] = await Promise.all([server.createFleet(), server.createFleet()]);
  const [fellowDriver, formerMember, manager, target] = await Promise.all(range(4).map(() => fleet.addDriver()));
  await formerMember.post('/fleet/leave');
  await fleet.owner.sendRequest('PATCH', `/fleet/members/${manager.id}`, { role: 'manager' });
  const expense = buildChange('expense', buildExpense());
  await fleet.driver.syncChanges([
    expense,
    buildChange('load', buildLoad({ sharedWithFleet: true, fleetId: fleet.id })),
  ]);
  return {
    actors: {
      nobody: server,
      stranger: await server.signUp(),
      otherManager: otherFleet.owner,
      formerMember,
      fellowDriver,
      manager,
      ...pick(fleet, ['driver', 'owner']),
    },
    parameters: {
      code: await fleet.createInvite(),
      member: target.id,
      request: (await fleet.driver.submitRequest()).id,
    },
    expense,
  };
}

// Another fleet's manager succeeds only on routes that act on the caller's own fleet.
const ROUTE_TABLE = [
  ['POST /fleet', WITHOUT_FLEET, () => ({ name: 'New' })],
  ['GET /fleet', ['otherManager', ...MEMBERS]],
  ['DELETE /fleet', ['otherManager', 'owner']],
  ['POST /fleet/invites', ['otherManager', ...MANAGERS]],
  ['DELETE /fleet/invites/:code', MANAGERS],
  ['POST /fleet/join', WITHOUT_FLEET, ({ parameters }) => parameters],
  ['POST /fleet/leave', ['fellowDriver', 'driver', 'manager']],
  ['POST /fleet/transfer', ['owner'], ({ parameters }) => ({ userId: parameters.member })],
  ['GET /fleet/members', ['otherManager', ...MANAGERS]],
  ['GET /fleet/loads', ['otherManager', ...MANAGERS]],
  ['GET /fleet/requests', ['otherManager', ...MANAGERS]],
  ['PATCH /fleet/members/:member', ['owner'], () => ({ role: 'manager' })],
  ['DELETE /fleet/members/:member', MANAGERS],
  [
    'POST /fleet/requests',
    ['driver'],
    ({ expense }) => ({ id: randomUUID(), expenseId: expense.id, writeId: expense.writeId }),
  ],
  ['POST /fleet/requests/:request/approve', MANAGERS],
  ['POST /fleet/requests/:request/reject', MANAGERS, () => ({ reason: 'No' })],
  ['POST /fleet/requests/:request/withdraw', ['driver']],
  ['POST /requests/:request/receipt', ['driver'], () => buildUpload(RECEIPT_BYTES)],
  ['GET /requests/:request/receipt', MANAGERS],
];

it.each(ROUTE_TABLE)('%s is open to %j alone', async (route, allowedActors, buildBody) => {
  const [method, pathPattern] = route.split(' ');
  const statusClasses = {};
  let scenario = null;
  for (const actor of ACTORS) {
    scenario ??= await createScenario();
    const path = pathPattern.replace(/:(\w+)/, (_match, name) => scenario.parameters[name]);
    const { status } = await scenario.actors[actor].sendRequest(method, path, buildBody?.(scenario));
    statusClasses[actor] = Math.floor(status / 100);
    // A change that succeeded would affect the next actor's attempt.
    if (status < 300 && method !== 'GET') scenario = null;
  }
  expect(statusClasses).toEqual(
    Object.fromEntries(ACTORS.map((actor) => [actor, allowedActors.includes(actor) ? 2 : 4])),
  );
});

it.each(['members', 'loads', 'requests'])(
  "another fleet's manager finds none of the driver in /fleet/%s",
  async (list) => {
    const { driver, otherManager } = (await createScenario()).actors;
    const { items } = (await otherManager.get(`/fleet/${list}?driverId=${driver.id}`)).body;
    expect(JSON.stringify(items)).not.toContain(driver.id);
  },
);
