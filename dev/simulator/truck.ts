import { convertMphToMps } from '@hubmile/core/mileage/distance';
import type { Fix } from '@hubmile/core/mileage/fixFilters';
import type { LocationProvider } from '../../frontend/src/device/location';
import type { Clock } from '../../frontend/src/device/system';
import { createEmitter } from '../../frontend/src/utils/emitter';
import { locateOnRoute, ROUTES, type RouteId } from './routes';
import type { SimulatorStore } from './simulatorStore';

const SPEED_MPS = convertMphToMps(62);
const FIX_INTERVAL_MS = 5000;
const TICK_MS = 100;
const ACCURACY_M = 8;
/** After a jump to another route, the odometer needs this many fixes to accept the new position. */
const SETTLING_FIX_COUNT = 3;

export type Truck = ReturnType<typeof createTruck>;

/** Moves along a route, and stands in for the phone's location provider and its tracking clock. */
export function createTruck(store: SimulatorStore) {
  const deliveries = createEmitter<Fix[]>();
  const clock: Clock = { now: () => Date.now() + store.getState().clockOffsetMs };
  let isTracking = false;
  let lastFixAt = clock.now();
  let unspentDrivingMs = 0;

  function locateTruck() {
    const { routeId, distanceM } = store.getState();
    return locateOnRoute(ROUTES[routeId].waypoints, distanceM);
  }

  /** Advances the clock until `elapsedMs` have passed since the previous fix. */
  function takeFix(speedMps: number, elapsedMs: number): Fix {
    lastFixAt = Math.max(clock.now(), lastFixAt + elapsedMs);
    store.setState(({ clockOffsetMs }) => ({ clockOffsetMs: Math.max(clockOffsetMs, lastFixAt - Date.now()) }));
    return { ...locateTruck().position, accuracyM: ACCURACY_M, speedMps, at: lastFixAt };
  }

  function deliverFixes(fixes: Fix[]): void {
    if (isTracking && fixes.length > 0) deliveries.emit(fixes);
  }

  function advanceTruck(): void {
    const fixes: Fix[] = [];
    unspentDrivingMs = store.getState().isDriving ? unspentDrivingMs + TICK_MS * store.getState().speedUp : 0;
    for (; store.getState().isDriving && unspentDrivingMs >= FIX_INTERVAL_MS; unspentDrivingMs -= FIX_INTERVAL_MS) {
      store.setState(({ distanceM }) => ({ distanceM: distanceM + (SPEED_MPS * FIX_INTERVAL_MS) / 1000 }));
      const { isAtEnd } = locateTruck();
      fixes.push(takeFix(isAtEnd ? 0 : SPEED_MPS, FIX_INTERVAL_MS));
      if (isAtEnd) store.setState({ isDriving: false });
    }
    deliverFixes(fixes);
  }
  setInterval(advanceTruck, TICK_MS);

  const location: LocationProvider = {
    async getAccess() {
      const { permissionAnswer, wasPermissionRequested } = store.getState();
      return permissionAnswer === 'granted' && !wasPermissionRequested ? 'undetermined' : permissionAnswer;
    },
    async requestAccess() {
      store.setState({ wasPermissionRequested: true });
      return store.getState().permissionAnswer;
    },
    async startUpdates() {
      isTracking = true;
      deliverFixes([takeFix(0, 1)]);
    },
    async stopUpdates() {
      isTracking = false;
    },
    getCurrentFix: async () => (isTracking ? takeFix(0, 1) : null),
  };
  store.subscribe(({ permissionAnswer }) => {
    if (permissionAnswer !== 'granted') isTracking = false;
  });

  return {
    clock,
    location,
    onFixes: deliveries.subscribe,

    driveRoute(routeId: RouteId): void {
      store.setState({ routeId, distanceM: 0, isDriving: true });
      deliverFixes(Array.from({ length: SETTLING_FIX_COUNT }, () => takeFix(0, 1)));
    },
  };
}
