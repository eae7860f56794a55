import type { ProfileUpdate, User } from '@hubmile/core/account/user';
import { isEqual, omitBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { patchAccount } from '../../api/accountApi';
import { serverUserValue, unsentProfileValue } from '../../db/accountValues';
import type { Executor } from '../../db/database';
import { deleteEvents } from '../../db/repositories/eventRepository';
import type { AccountContext } from './accountContext';

export type ProfileService = Awaited<ReturnType<typeof loadProfileService>>;

/** An unsent change overrides what the server sent. */
async function readUser(db: Executor): Promise<User> {
  const serverUser = await serverUserValue.read(db);
  if (!serverUser) throw new Error('The account database has no stored user');
  return { ...serverUser, ...(await unsentProfileValue.read(db)) };
}

export async function loadProfileService({ database, settings, send }: AccountContext) {
  const initialUser = await database.read(readUser);
  const store = createStore<User>(() => initialUser);

  /** Applies the stored user to the app: its state, its language and its analytics queue. */
  async function applyStoredUser(): Promise<void> {
    const previousUser = store.getState();
    const user = await database.read(readUser);
    if (!isEqual(user, store.getState())) store.setState(user);
    if ((await settings.getSettings()).language !== user.language)
      await settings.updateSettings({ language: user.language });
    if (previousUser.analyticsEnabled && !user.analyticsEnabled) await database.write((db) => deleteEvents(db));
  }

  async function saveProfileUpdate(update: ProfileUpdate): Promise<void> {
    await database.write(async (db) =>
      unsentProfileValue.write(db, { ...(await unsentProfileValue.read(db)), ...update }),
    );
    await applyStoredUser();
  }

  async function sendProfileUpdate(): Promise<void> {
    const sentUpdate = await database.read(unsentProfileValue.read);
    if (Object.keys(sentUpdate).length === 0) return;
    const serverUser = await patchAccount(send, sentUpdate);
    await database.write(async (db) => {
      const changedInFlight = omitBy(await unsentProfileValue.read(db), (value, field) => value === sentUpdate[field]);
      await unsentProfileValue.write(db, changedInFlight);
      await serverUserValue.write(db, serverUser);
    });
  }

  await applyStoredUser();
  return { store, applyStoredUser, saveProfileUpdate, sendProfileUpdate };
}
