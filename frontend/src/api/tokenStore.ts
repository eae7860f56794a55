import { tokenPairSchema } from '@hubmile/core/account/auth';
import { z } from 'zod';
import type { SecureStore } from '../device/storage';
import { AppError } from '../utils/appError';

const TOKENS_KEY = 'hubmile.tokens';
const storedTokensSchema = tokenPairSchema.extend({ userId: z.string() });

export type StoredTokens = z.infer<typeof storedTokensSchema>;
export type TokenStore = ReturnType<typeof createTokenStore>;

export function throwKeychainLocked(cause: unknown): never {
  throw new AppError('keychain_locked', { cause });
}

export function createTokenStore(secureStore: SecureStore) {
  return {
    async readTokens(): Promise<StoredTokens | null> {
      const json = await secureStore.getItem(TOKENS_KEY).catch(throwKeychainLocked);
      return json === null ? null : storedTokensSchema.parse(JSON.parse(json));
    },
    saveTokens: (tokens: StoredTokens) =>
      secureStore.setItem(TOKENS_KEY, JSON.stringify(tokens)).catch(throwKeychainLocked),
    deleteTokens: () => secureStore.deleteItem(TOKENS_KEY).catch(throwKeychainLocked),
  };
}
