import { eventBatchSchema } from '@hubmile/core/analytics/events';
import { json, Router } from 'express';
import type { ServerContext } from '../context';
import { parseInput } from '../httpError';
import { getCaller, requireSession } from '../middleware/authentication';
import { storeEvents } from '../services/analytics';

export function createEventsRouter(context: ServerContext): Router {
  return Router().post('/', requireSession(context), json(), async (request, response) => {
    if (getCaller(response).analyticsEnabled) await storeEvents(context, parseInput(eventBatchSchema, request.body));
    response.status(202).json({});
  });
}
