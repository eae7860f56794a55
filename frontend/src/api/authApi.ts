import {
  authResponseSchema,
  tokenPairSchema,
  type AuthResponse,
  type ResetConfirmation,
  type SignInRequest,
  type SignUpRequest,
  type TokenPair,
} from '@hubmile/core/account/auth';
import type { SendRequest } from './httpClient';

/** Short, because signing out must also work in a dead zone. */
const SIGN_OUT_TIMEOUT_MS = 3000;

export async function postSignUp(send: SendRequest, data: SignUpRequest): Promise<AuthResponse> {
  return authResponseSchema.parse(await send({ method: 'POST', url: '/auth/sign-up', data }));
}

export async function postSignIn(send: SendRequest, data: SignInRequest): Promise<AuthResponse> {
  return authResponseSchema.parse(await send({ method: 'POST', url: '/auth/sign-in', data }));
}

export async function postRefresh(send: SendRequest, refreshToken: string): Promise<TokenPair> {
  return tokenPairSchema.parse(await send({ method: 'POST', url: '/auth/refresh', data: { refreshToken } }));
}

export async function postSignOut(send: SendRequest): Promise<void> {
  await send({ method: 'POST', url: '/auth/sign-out', timeout: SIGN_OUT_TIMEOUT_MS });
}

export async function postResetRequest(send: SendRequest, email: string): Promise<void> {
  await send({ method: 'POST', url: '/auth/reset', data: { email } });
}

export async function postResetConfirmation(send: SendRequest, data: ResetConfirmation): Promise<AuthResponse> {
  return authResponseSchema.parse(await send({ method: 'POST', url: '/auth/reset/confirm', data }));
}
