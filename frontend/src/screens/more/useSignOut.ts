import { delay } from 'es-toolkit';
import { findOpenShiftOfDevice } from '../../db/repositories/shiftRepository';
import { countUnsent } from '../../db/repositories/syncRepository';
import { useAccount, useConfirmation, useDeviceId, useServices } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';

/** Signing out must not hang in a dead zone. Whatever is unsent by then stays on the phone. */
const LAST_SYNC_TIMEOUT_MS = 5000;

export function useSignOut(): () => Promise<void> {
  const { t } = useLocale();
  const { session, tracking } = useServices();
  const account = useAccount();
  const deviceId = useDeviceId();
  const requestConfirmation = useConfirmation();
  const title = t('settings.signOut');

  return async () => {
    if (await account.database.read((db) => findOpenShiftOfDevice(db, deviceId))) {
      if (
        !(await requestConfirmation({ title, message: t('settings.signOutEndsShift'), confirmLabel: t('shift.end') }))
      )
        return;
      await tracking.endShift();
    }
    await Promise.race([account.sync.syncNow(), delay(LAST_SYNC_TIMEOUT_MS)]);

    const { unsentCount } = await account.database.read(countUnsent);
    const message =
      unsentCount > 0 ? t('settings.signOutUnsent', { count: unsentCount }) : t('settings.signOutMessage');
    if (await requestConfirmation({ title, message, confirmLabel: title, isDestructive: unsentCount > 0 }))
      await session.signOut(account);
  };
}
