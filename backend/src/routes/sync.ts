import { MAX_SYNC_BYTES, syncRequestSchema } from '@hubmile/core/sync/protocol';
import { json, Router } from 'express';
import type { ServerContext } from '../context';
import { parseInput } from '../httpError';
import { getSession, requireSession } from '../middleware/authentication';
import { synchronize } from '../services/sync/synchronize';

export function createSyncRouter(context: ServerContext): Router {
  return Router().post('/', requireSession(context), json({ limit: MAX_SYNC_BYTES }), async (request, response) => {
    response.json(await synchronize(context, getSession(response), parseInput(syncRequestSchema, request.body)));
  });
}
