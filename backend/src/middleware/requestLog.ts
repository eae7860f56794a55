import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

const INVITE_CODE_SEGMENT = /(?<=^\/fleet\/invites\/).+/i;

/** Logs one line for each response. Query strings, headers, bodies and invite codes are omitted: they hold secrets. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    const path = request.path.replace(INVITE_CODE_SEGMENT, ':code');
    response.once('finish', () => {
      const durationMs = Math.round(performance.now() - startedAt);
      logger.info({ method: request.method, path, status: response.statusCode, durationMs }, 'request');
    });
    next();
  };
}
