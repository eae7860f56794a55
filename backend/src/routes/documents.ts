import { Router } from 'express';
import type { ServerContext } from '../context';
import { requireSession } from '../middleware/authentication';
import { readUploadedFile } from '../middleware/upload';

export function createDocumentsRouter(context: ServerContext): Router {
  // Recognition is paused: the file is validated and discarded, and no fields are returned.
  return Router().post('/import', requireSession(context), async (request, response) => {
    await readUploadedFile(request, response);
    response.status(202).json({});
  });
}
