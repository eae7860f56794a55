import { loadBoundaryIndex } from '@hubmile/core/jurisdictions/boundaryIndex';
import { createBoundaryResolver } from '@hubmile/core/jurisdictions/resolver';
import { once } from 'es-toolkit';
import { createHttpClient } from '../api/httpClient';
import { createTokenStore } from '../api/tokenStore';
import type { Device } from '../device/device';
import { createI18n } from '../i18n/createI18n';
import { createSessionService } from './account/sessionService';
import { createAccountStorages } from './accountStorage';
import { createDeviceSettings } from './deviceSettings';
import { runBestEffort } from './failures';
import { createLocalNotifier } from './notifier';
import { createTrackingService } from './tracking/trackingService';

export type Services = ReturnType<typeof createServices>;

/** Does no I/O and imports no React, so the location task can use `tracking` in a runtime without a UI. */
export function createServices(device: Device) {
  const i18n = createI18n();
  const settings = createDeviceSettings(device, i18n);
  const storages = createAccountStorages(device);
  const send = createHttpClient(device);
  const loadBoundaries = once(loadBoundaryIndex);
  const loadResolver = async () => createBoundaryResolver(await loadBoundaries());
  const tracking = createTrackingService({ device, i18n, settings, storages, loadResolver });
  const notifier = createLocalNotifier(device, i18n);
  const tokenStore = createTokenStore(device.secureStore);
  const session = createSessionService({ device, settings, storages, send, tokenStore, tracking, notifier });

  function reconcileTrackingIf(condition: boolean): void {
    if (condition) void runBestEffort(device, tracking.reconcile());
  }

  /** Called when the UI starts, and again if that fails. */
  async function launch(): Promise<void> {
    await session.restoreSession();
    // A listener is registered once however often the UI restarts in this runtime.
    subscribeToDevice();
    await runBestEffort(device, tracking.reconcile());
    await runBestEffort(device, device.files.clearTemporaryFiles());
  }

  const subscribeToDevice = once(() => {
    device.lifecycle.onChange(reconcileTrackingIf);
    device.network.onChange(reconcileTrackingIf);
  });

  return { device, i18n, settings, storages, send, loadBoundaries, tracking, notifier, session, launch };
}
