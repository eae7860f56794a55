import {
  optionalReasonSchema,
  requestQuerySchema,
  requiredReasonSchema,
  submitRequestSchema,
} from '@hubmile/core/fleet/schemas';
import { idSchema } from '@hubmile/core/records/fields';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { parseInput } from '../httpError';
import { getCaller } from '../middleware/authentication';
import { decideRequest, listRequests, submitRequest } from '../services/fleet/requests';
import { convertToRequestResponse } from '../services/fleet/requestStore';
import { withdrawRequest } from '../services/fleet/requestWithdrawal';

const DECISIONS = [
  { path: '/:id/approve', status: 'approved', bodySchema: optionalReasonSchema },
  { path: '/:id/reject', status: 'rejected', bodySchema: requiredReasonSchema },
] as const;

export function createRequestsRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    const page = await listRequests(context, getCaller(response), parseInput(requestQuerySchema, request.query));
    response.json({ ...page, items: page.items.map(convertToRequestResponse) });
  });

  router.post('/', async (request, response) => {
    const submitted = await submitRequest(
      context,
      getCaller(response).id,
      parseInput(submitRequestSchema, request.body),
    );
    response.status(201).json(convertToRequestResponse(submitted));
  });

  for (const { path, status, bodySchema } of DECISIONS) {
    router.post(path, async (request, response) => {
      const id = parseInput(idSchema, request.params.id);
      const reason = parseInput<{ reason?: string | null }>(bodySchema, request.body).reason || null;
      response.json(
        convertToRequestResponse(await decideRequest(context, getCaller(response), id, { status, reason })),
      );
    });
  }

  router.post('/:id/withdraw', async (request, response) => {
    const id = parseInput(idSchema, request.params.id);
    const reason = parseInput(optionalReasonSchema, request.body).reason || null;
    response.json(convertToRequestResponse(await withdrawRequest(context, getCaller(response).id, id, reason)));
  });

  return router;
}
