import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { HttpError } from '../httpError';

/** The errors that Express and its body parsers raise for a malformed request. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499), limit: z.number().optional() });

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  const clientError = clientErrorSchema.safeParse(error).data;
  if (!clientError) return new HttpError(500, 'server_error', 'The request failed on the server. Retry later.');
  if (clientError.limit) return new HttpError(413, 'request_too_large', `The body exceeds ${clientError.limit} bytes.`);
  return new HttpError(clientError.status, 'invalid_request', 'The URL or the body is malformed.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, headers } = convertToHttpError(error);
    // Only the stack is logged: a database error also carries the query parameters.
    if (status >= 500) logger.error({ stack: error instanceof Error ? error.stack : String(error) }, 'request failed');
    response.status(status).set(headers).json({ error: { code, message } });
  };
}
