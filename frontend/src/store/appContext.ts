import { createContext } from 'react';
import type { DeviceViews } from '../device/views';
import type { Account } from '../services/account/openAccount';
import type { Services } from '../services/createServices';
import { createLaunchStore } from './launchStore';
import { createOverlayStore } from './overlayStore';

/** Stores hold process state only. Records are read from SQLite through `useLiveQuery`. */
export function createStores(services: Services) {
  return {
    launch: createLaunchStore(services),
    session: services.session.store,
    settings: services.settings.store,
    trackingHealth: services.tracking.health,
    overlays: createOverlayStore(),
  };
}

interface AppContextValue {
  services: Services;
  views: DeviceViews;
  stores: ReturnType<typeof createStores>;
}

export const AppContext = createContext<AppContextValue | null>(null);

/** Provided above the navigator, so that the account and the signed-in screens change in the same render. */
export const AccountContext = createContext<Account | null>(null);
