import express, { type Express } from 'express';
import helmet from 'helmet';
import type { ServerContext } from './context';
import { HttpError } from './httpError';
import { createErrorHandler } from './middleware/errorHandler';
import { logRequests } from './middleware/requestLog';
import { createAccountRouter } from './routes/account';
import { createAuthRouter } from './routes/auth';
import { createDocumentsRouter } from './routes/documents';
import { createEventsRouter } from './routes/events';
import { createFleetRouter } from './routes/fleet';
import { createHealthRouter } from './routes/health';
import { createPagesRouter } from './routes/pages';
import { createRatesRouter } from './routes/rates';
import { createReceiptsRouter } from './routes/receipts';
import { createSyncRouter } from './routes/sync';

/** Each router parses its own body, so that a large body is read only after authentication. */
export function createServerApp(context: ServerContext): Express {
  const app = express();
  app.set('trust proxy', context.trustedProxy || false);
  app.set('etag', false);
  app.use(logRequests(context.logger));
  // Without TLS, upgrading would send the pages' forms to a port that does not answer.
  const upgradeInsecureRequests = context.publicUrl.startsWith('https:') ? [] : null;
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests } } }));
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.use('/sync', createSyncRouter(context));
  app.use('/auth', createAuthRouter(context));
  app.use('/account', createAccountRouter(context));
  app.use('/fleet', createFleetRouter(context));
  app.use('/requests', createReceiptsRouter(context));
  app.use('/documents', createDocumentsRouter(context));
  app.use('/events', createEventsRouter(context));
  app.use('/ifta/rates', createRatesRouter(context));
  app.use('/health', createHealthRouter(context));
  app.use(createPagesRouter(context));

  app.use(() => {
    throw new HttpError(404, 'not_found', 'No route matches this method and path.');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
