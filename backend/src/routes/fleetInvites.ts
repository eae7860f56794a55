import { inviteCodeSchema } from '@hubmile/core/fleet/inviteCode';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { parseInput } from '../httpError';
import { getCaller } from '../middleware/authentication';
import { createInvite, revokeInvite } from '../services/fleet/invites';

export function createInvitesRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/', async (_request, response) => {
    response.status(201).json(await createInvite(context, getCaller(response)));
  });

  router.delete('/:code', async (request, response) => {
    await revokeInvite(context, getCaller(response), parseInput(inviteCodeSchema, request.params.code));
    response.status(204).end();
  });

  return router;
}
