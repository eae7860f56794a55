import {
  refreshSchema,
  resetConfirmationSchema,
  resetRequestSchema,
  signInSchema,
  signUpSchema,
} from '@hubmile/core/account/auth';
import { json, Router } from 'express';
import type { ServerContext } from '../context';
import { parseInput } from '../httpError';
import { getIpAddress, getSession, requireSession } from '../middleware/authentication';
import { signIn, signUp } from '../services/credentials';
import { requestPasswordReset, resetPasswordAndSignIn } from '../services/passwordReset';
import { refreshSession, revokeSession } from '../services/sessions';

export function createAuthRouter(context: ServerContext): Router {
  const router = Router().use(json());

  router.post('/sign-up', async (request, response) => {
    response.status(201).json(await signUp(context, parseInput(signUpSchema, request.body), getIpAddress(request)));
  });

  router.post('/sign-in', async (request, response) => {
    response.json(await signIn(context, parseInput(signInSchema, request.body), getIpAddress(request)));
  });

  router.post('/refresh', async (request, response) => {
    response.json(await refreshSession(context, parseInput(refreshSchema, request.body).refreshToken));
  });

  router.post('/sign-out', requireSession(context), async (_request, response) => {
    await revokeSession(context, getSession(response).sessionId);
    response.status(204).end();
  });

  router.post('/reset', async (request, response) => {
    await requestPasswordReset(context, parseInput(resetRequestSchema, request.body).email, getIpAddress(request));
    response.status(202).json({});
  });

  router.post('/reset/confirm', async (request, response) => {
    response.json(await resetPasswordAndSignIn(context, parseInput(resetConfirmationSchema, request.body)));
  });

  return router;
}
