import { throwKeychainLocked } from '../../api/tokenStore';
import type { AccountDependencies } from './openAccount';

const DEVICE_ID_KEY = 'hubmile.deviceId';

/**
 * The device id is kept in both the database and the keychain. The iOS keychain outlives a reinstall, and a backup
 * carries the database to another phone, so a mismatch reveals either event.
 */
export async function reconcileDeviceIdentity({ device, settings, tokenStore }: AccountDependencies): Promise<void> {
  const { deviceId: storedId, isDeviceIdInKeychain } = await settings.getSettings();
  const keychainId = await device.secureStore.getItem(DEVICE_ID_KEY).catch(throwKeychainLocked);
  if (isDeviceIdInKeychain && keychainId === storedId) return;

  // A restored copy takes a new id, so that it does not record into the original phone's open shift.
  const deviceId = isDeviceIdInKeychain ? device.createUuid() : storedId;
  await tokenStore.deleteTokens();
  await device.secureStore.setItem(DEVICE_ID_KEY, deviceId).catch(throwKeychainLocked);
  await settings.updateSettings({ deviceId, isDeviceIdInKeychain: true, recordingUserId: null });
}
