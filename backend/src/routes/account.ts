import { profileUpdateSchema } from '@hubmile/core/account/user';
import { json, Router } from 'express';
import type { ServerContext } from '../context';
import { parseInput } from '../httpError';
import { getCaller, requireSession } from '../middleware/authentication';
import { deleteAccount } from '../services/accountDeletion';
import { updateProfile } from '../services/users';

export function createAccountRouter(context: ServerContext): Router {
  const router = Router().use(requireSession(context), json());

  router.patch('/', async (request, response) => {
    const update = parseInput(profileUpdateSchema, request.body);
    response.json(await updateProfile(context.dataSource.manager, getCaller(response).id, update));
  });

  router.delete('/', async (_request, response) => {
    await deleteAccount(context, getCaller(response).id);
    response.status(204).end();
  });

  return router;
}
