import { memberRoleSchema, pageQuerySchema } from '@hubmile/core/fleet/schemas';
import { idSchema } from '@hubmile/core/records/fields';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { parseInput } from '../httpError';
import { getCaller } from '../middleware/authentication';
import { listMembers, removeMember, setMemberRole } from '../services/fleet/members';

export function createMembersRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    response.json(await listMembers(context, getCaller(response), parseInput(pageQuerySchema, request.query)));
  });

  router.patch('/:id', async (request, response) => {
    const { role } = parseInput(memberRoleSchema, request.body);
    response.json(await setMemberRole(context, getCaller(response), parseInput(idSchema, request.params.id), role));
  });

  router.delete('/:id', async (request, response) => {
    await removeMember(context, getCaller(response), parseInput(idSchema, request.params.id));
    response.status(204).end();
  });

  return router;
}
