import type { User } from '@hubmile/core/account/user';
import type { Request, RequestHandler, Response } from 'express';
import type { ServerContext } from '../context';
import { HttpError } from '../httpError';
import { findSession, type AuthenticatedSession } from '../services/sessions';

declare module 'express-serve-static-core' {
  interface Locals {
    session?: AuthenticatedSession;
  }
}

export function requireSession(context: ServerContext): RequestHandler {
  return async (request, response, next) => {
    const accessToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = accessToken && (await findSession(context, accessToken));
    if (!session) throw new HttpError(401, 'unauthorized', 'The Bearer token is missing, revoked or expired.');
    response.locals.session = session;
    next();
  };
}

export function getSession(response: Response): AuthenticatedSession {
  const { session } = response.locals;
  if (!session) throw new Error('getSession was called on a route without requireSession');
  return session;
}

export function getCaller(response: Response): User {
  return getSession(response).user;
}

/** `request.ip` is undefined once the client has disconnected. */
export function getIpAddress(request: Request): string {
  return request.ip ?? 'disconnected';
}
