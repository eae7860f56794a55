import { languageSchema } from '@hubmile/core/account/user';
import type { i18n as I18n } from 'i18next';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createDatabase } from '../db/database';
import deviceMigrations from '../db/migrations/device.json' with { type: 'json' };
import { defineStoredValue } from '../db/storedValue';
import type { Device } from '../device/device';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

const settingsSchema = z.object({
  deviceId: z.string(),
  isDeviceIdInKeychain: z.boolean(),
  analyticsInstanceId: z.string(),
  /** `null` follows the phone's language. */
  language: languageSchema.nullable(),
  appearance: z.enum(APPEARANCES),
  signedInUserId: z.string().nullable(),
  /** The account with an open shift on this device. It can differ from `signedInUserId` after a session expires. */
  recordingUserId: z.string().nullable(),
  /** A deleted account whose data is still being removed. The next launch finishes an interrupted removal. */
  wipingUserId: z.string().nullable(),
});

type Settings = z.infer<typeof settingsSchema>;
export type DeviceSettings = ReturnType<typeof createDeviceSettings>;

const settingsValue = defineStoredValue('settings', settingsSchema.nullable(), null);

/** The device's own database. The location task reads it, because the keychain may be locked. */
export function createDeviceSettings(device: Device, i18n: I18n) {
  const database = createDatabase(device.sqlite, 'device.db', deviceMigrations);
  const store = createStore<{ settings: Settings | null }>(() => ({ settings: null }));

  function createInitialSettings(): Settings {
    return {
      deviceId: device.createUuid(),
      isDeviceIdInKeychain: false,
      analyticsInstanceId: device.createUuid(),
      language: null,
      appearance: 'system',
      signedInUserId: null,
      recordingUserId: null,
      wipingUserId: null,
    };
  }

  async function applySettings(settings: Settings): Promise<Settings> {
    store.setState({ settings });
    const language = settings.language ?? languageSchema.catch('en').parse(device.info.getLanguageCode());
    if (i18n.language !== language) await i18n.changeLanguage(language);
    return settings;
  }

  async function updateSettings(update: Partial<Settings>): Promise<Settings> {
    const settings = await database.write(async (db) => {
      const updated = { ...((await settingsValue.read(db)) ?? createInitialSettings()), ...update };
      await settingsValue.write(db, updated);
      return updated;
    });
    return applySettings(settings);
  }

  async function getSettings(): Promise<Settings> {
    const cached = store.getState().settings;
    if (cached) return cached;
    const stored = await database.read(settingsValue.read);
    return stored ? applySettings(stored) : updateSettings({});
  }

  return { store, getSettings, updateSettings };
}
