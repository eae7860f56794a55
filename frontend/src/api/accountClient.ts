import type { AxiosRequestConfig } from 'axios';
import pLimit from 'p-limit';
import { AppError } from '../utils/appError';
import { postRefresh } from './authApi';
import { ApiError, type SendRequest } from './httpClient';
import type { StoredTokens, TokenStore } from './tokenStore';

export type SessionEndReason = 'expired' | 'account_deleted';

interface AccountClientOptions {
  send: SendRequest;
  tokenStore: TokenStore;
  userId: string;
  /** Aborted when the account closes. */
  signal: AbortSignal;
  onSessionEnd: (reason: SessionEndReason) => void;
}

function isUnauthorized(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 401;
}

/** Sends requests as one account. Once that account closes, it sends nothing and drops late responses. */
export function createAccountClient({
  send,
  tokenStore,
  userId,
  signal,
  onSessionEnd,
}: AccountClientOptions): SendRequest {
  const enqueueRefresh = pLimit(1);

  function assertAccountOpen(): void {
    if (signal.aborted) throw new AppError('account_changed');
  }

  function sendWhileOpen(config: AxiosRequestConfig): Promise<unknown> {
    return send({ ...config, signal }).finally(assertAccountOpen);
  }

  function endSession(reason: SessionEndReason): never {
    onSessionEnd(reason);
    throw new AppError('account_changed');
  }

  async function readOwnTokens(): Promise<StoredTokens> {
    const tokens = await tokenStore.readTokens();
    assertAccountOpen();
    return tokens?.userId === userId ? tokens : endSession('expired');
  }

  async function refreshTokens(rejectedTokens: StoredTokens): Promise<StoredTokens> {
    const currentTokens = await readOwnTokens();
    const wasRefreshedMeanwhile = currentTokens.accessToken !== rejectedTokens.accessToken;
    if (wasRefreshedMeanwhile) return currentTokens;
    try {
      const newTokens = { ...(await postRefresh(sendWhileOpen, currentTokens.refreshToken)), userId };
      await tokenStore.saveTokens(newTokens);
      return newTokens;
    } catch (error) {
      // Only our own server's refusal ends the session: never a timeout, a 5xx or a captive portal's 401.
      if (!isUnauthorized(error) || error.code === null) throw error;
      return endSession(error.code === 'account_deleted' ? 'account_deleted' : 'expired');
    }
  }

  return async (config) => {
    const sendWithTokens = ({ accessToken }: StoredTokens) =>
      sendWhileOpen({ ...config, headers: { ...config.headers, Authorization: `Bearer ${accessToken}` } });

    const tokens = await readOwnTokens();
    try {
      return await sendWithTokens(tokens);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      return sendWithTokens(await enqueueRefresh(() => refreshTokens(tokens)));
    }
  };
}
