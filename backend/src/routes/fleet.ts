import {
  createFleetSchema,
  joinFleetSchema,
  sharedLoadQuerySchema,
  transferFleetSchema,
} from '@hubmile/core/fleet/schemas';
import { json, Router } from 'express';
import type { ServerContext } from '../context';
import { parseInput } from '../httpError';
import { getCaller, getIpAddress, requireSession } from '../middleware/authentication';
import { createFleet, deleteFleet, getFleet } from '../services/fleet/fleets';
import { joinFleet } from '../services/fleet/invites';
import { removeMember, transferFleet } from '../services/fleet/members';
import { listSharedLoads } from '../services/fleet/sharedLoads';
import { createInvitesRouter } from './fleetInvites';
import { createMembersRouter } from './fleetMembers';
import { createRequestsRouter } from './fleetRequests';

/** The services check roles, because a role must be checked under the lock of the change that it allows. */
export function createFleetRouter(context: ServerContext): Router {
  const router = Router().use(requireSession(context), json());
  router.use('/invites', createInvitesRouter(context));
  router.use('/members', createMembersRouter(context));
  router.use('/requests', createRequestsRouter(context));

  router.get('/', async (_request, response) => {
    response.json(await getFleet(context, getCaller(response).id));
  });

  router.post('/', async (request, response) => {
    const caller = getCaller(response);
    await createFleet(context, caller.id, parseInput(createFleetSchema, request.body).name);
    response.status(201).json(await getFleet(context, caller.id));
  });

  router.delete('/', async (_request, response) => {
    await deleteFleet(context, getCaller(response));
    response.status(204).end();
  });

  router.post('/join', async (request, response) => {
    const caller = getCaller(response);
    await joinFleet(context, caller.id, parseInput(joinFleetSchema, request.body).code, getIpAddress(request));
    response.json(await getFleet(context, caller.id));
  });

  router.post('/leave', async (_request, response) => {
    const caller = getCaller(response);
    await removeMember(context, caller, caller.id);
    response.status(204).end();
  });

  router.post('/transfer', async (request, response) => {
    const caller = getCaller(response);
    await transferFleet(context, caller, parseInput(transferFleetSchema, request.body).userId);
    response.json(await getFleet(context, caller.id));
  });

  router.get('/loads', async (request, response) => {
    response.json(
      await listSharedLoads(context, getCaller(response), parseInput(sharedLoadQuerySchema, request.query)),
    );
  });

  return router;
}
