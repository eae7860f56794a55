import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { LocationAccess } from '../../frontend/src/device/location';
import type { RouteId } from './routes';

export interface SimulatorState {
  /** How far the tracking clock is ahead of real time. It only grows. */
  clockOffsetMs: number;
  routeId: RouteId;
  distanceM: number;
  isDriving: boolean;
  speedUp: number;
  /** What the simulated user answers to the permission dialog. */
  permissionAnswer: Exclude<LocationAccess, 'undetermined'>;
  wasPermissionRequested: boolean;
  isOffline: boolean;
  isDiskFull: boolean;
  isKeychainLocked: boolean;
  hasPhoneFrame: boolean;
}

const INITIAL_STATE: SimulatorState = {
  clockOffsetMs: 0,
  routeId: 'stateLine',
  distanceM: 0,
  isDriving: false,
  speedUp: 120,
  permissionAnswer: 'granted',
  wasPermissionRequested: false,
  isOffline: false,
  isDiskFull: false,
  isKeychainLocked: false,
  hasPhoneFrame: true,
};

export type SimulatorStore = ReturnType<typeof createSimulatorStore>;

/** The simulated world. It survives a reload, as the real one survives a relaunch. */
export function createSimulatorStore() {
  return createStore(persist(() => INITIAL_STATE, { name: 'hubmile.simulator' }));
}
