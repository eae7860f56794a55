import type { AuthResponse, ResetConfirmation, SignInRequest, SignUpRequest } from '@hubmile/core/account/auth';
import type { Language } from '@hubmile/core/account/user';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { deleteServerAccount } from '../../api/accountApi';
import type { SessionEndReason } from '../../api/accountClient';
import { postResetConfirmation, postSignIn, postSignOut, postSignUp } from '../../api/authApi';
import { serverUserValue, syncStateValue, unsentProfileValue } from '../../db/accountValues';
import { runBestEffort } from '../failures';
import { reconcileDeviceIdentity } from './deviceIdentity';
import { openAccount, type Account, type AccountDependencies } from './openAccount';

interface SessionState {
  account: Account | null;
  /** Why the previous session ended, unless the user signed out. */
  endReason: SessionEndReason | null;
}

export function createSessionService(dependencies: AccountDependencies) {
  const { device, settings, storages, send, tokenStore, tracking } = dependencies;
  const store = createStore<SessionState>(() => ({ account: null, endReason: null }));
  const enqueue = pLimit(1);
  let languageChosenAtSignIn: Language | null = null;

  async function activateAccount(userId: string): Promise<void> {
    const account: Account = await openAccount(
      dependencies,
      userId,
      (reason) => void runBestEffort(device, endSession(account, reason)),
    );
    store.setState({ account, endReason: null });
    account.startBackgroundWork();
  }

  async function finishWipe(): Promise<void> {
    const { wipingUserId } = await settings.getSettings();
    if (!wipingUserId) return;
    await tracking.abandonShift();
    await storages.wipeStorage(wipingUserId);
    await settings.updateSettings({ wipingUserId: null, analyticsInstanceId: device.createUuid() });
  }

  /** Only a deleted account's data is wiped: receipts have no other copy. */
  function endSession(account: Account, endReason: SessionEndReason | null): Promise<void> {
    return enqueue(async () => {
      if (store.getState().account !== account) return;
      await settings.updateSettings({
        signedInUserId: null,
        wipingUserId: endReason === 'account_deleted' ? account.userId : null,
      });
      account.close();
      store.setState({ account: null, endReason });
      await runBestEffort(device, tokenStore.deleteTokens());
      await account.database.close();
      await finishWipe();
      await device.files.clearTemporaryFiles();
    });
  }

  function beginSession({ user, ...tokens }: AuthResponse, { isNewAccount = false } = {}): Promise<void> {
    return enqueue(async () => {
      await finishWipe();
      await reconcileDeviceIdentity(dependencies);
      const { recordingUserId } = await settings.getSettings();
      if (recordingUserId && recordingUserId !== user.id) await tracking.endShift();

      await storages.getStorage(user.id).database.write(async (db) => {
        await serverUserValue.write(db, user);
        if (isNewAccount)
          await syncStateValue.write(db, { cursor: null, clockOffsetMs: 0, lastSyncedAt: device.syncClock.now() });
        if (languageChosenAtSignIn)
          await unsentProfileValue.write(db, {
            ...(await unsentProfileValue.read(db)),
            language: languageChosenAtSignIn,
          });
      });
      await tokenStore.saveTokens({ ...tokens, userId: user.id });
      await settings.updateSettings({ signedInUserId: user.id });
      languageChosenAtSignIn = null;
      store.getState().account?.close();
      await activateAccount(user.id);
      await runBestEffort(device, tracking.reconcile());
    });
  }

  return {
    store,

    /** Opens the signed-in account, also offline and with a locked keychain. */
    restoreSession: () =>
      enqueue(async () => {
        const { signedInUserId } = await settings.getSettings();
        await runBestEffort(device, reconcileDeviceIdentity(dependencies));
        await runBestEffort(device, finishWipe());
        if (signedInUserId && !store.getState().account) await activateAccount(signedInUserId);
      }),

    /** A language chosen before signing in replaces the account's own. */
    async chooseSignInLanguage(language: Language): Promise<void> {
      languageChosenAtSignIn = language;
      await settings.updateSettings({ language });
    },

    signUp: async (request: SignUpRequest) => beginSession(await postSignUp(send, request), { isNewAccount: true }),
    signIn: async (request: SignInRequest) => beginSession(await postSignIn(send, request)),
    resetPassword: async (confirmation: ResetConfirmation) =>
      beginSession(await postResetConfirmation(send, confirmation)),

    async signOut(account: Account): Promise<void> {
      await runBestEffort(device, postSignOut(account.send));
      await endSession(account, null);
    },

    async deleteAccount(account: Account): Promise<void> {
      await deleteServerAccount(account.send);
      await endSession(account, 'account_deleted');
    },
  };
}
