import { idSchema } from '@hubmile/core/records/fields';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { parseInput } from '../httpError';
import { getCaller, requireSession } from '../middleware/authentication';
import { readUploadedFile } from '../middleware/upload';
import { getReceipt, storeReceipt } from '../services/fleet/receipts';

export function createReceiptsRouter(context: ServerContext): Router {
  const router = Router().use(requireSession(context));

  router.post('/:id/receipt', async (request, response) => {
    const requestId = parseInput(idSchema, request.params.id);
    const file = await readUploadedFile(request, response);
    response
      .status(201)
      .json({ receiptRemoteId: await storeReceipt(context, getCaller(response).id, requestId, file) });
  });

  router.get('/:id/receipt', async (request, response) => {
    const { mime, bytes } = await getReceipt(context, getCaller(response), parseInput(idSchema, request.params.id));
    response.attachment().type(mime).send(bytes);
  });

  return router;
}
