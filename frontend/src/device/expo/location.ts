import { LIGHT_COLORS } from '@hubmile/core/brand/colors';
import type { Fix } from '@hubmile/core/mileage/fixFilters';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { LocationAccess, LocationProvider } from '../location';
import { appLifecycle } from './lifecycle';

/** The system stores this name. Renaming it orphans the task of a shift that is open during an update. */
const LOCATION_TASK_NAME = 'hubmile-shift-location';

const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  // The native default is true, and iOS does not resume by itself.
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.AutomotiveNavigation,
  showsBackgroundLocationIndicator: true,
  timeInterval: 5000,
  distanceInterval: 25,
};

function convertToFix({ coords, timestamp }: Location.LocationObject): Fix {
  // iOS reports fractional milliseconds.
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
    at: Math.round(timestamp),
  };
}

async function interpretPermission(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
  // With system location off, Android starts updates successfully and delivers nothing.
  if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
  if (permission.android?.accuracy === 'coarse') return 'approximate';
  if (permission.granted) return permission.ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
  if (permission.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return permission.canAskAgain ? 'denied' : 'blocked';
}

function waitForForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (appLifecycle.isForeground()) return resolve();
    const unsubscribe = appLifecycle.onChange((isForeground) => {
      if (!isForeground) return;
      unsubscribe();
      resolve();
    });
  });
}

/** "While in use" is enough when updates start on screen, so background permission is never requested. */
export const expoLocation: LocationProvider = {
  getAccess: async () => interpretPermission(await Location.getForegroundPermissionsAsync()),

  async requestAccess() {
    const permission = await Location.requestForegroundPermissionsAsync();
    // The dialog resolves before the app is active again, and Android cannot start updates until then.
    await waitForForeground();
    return interpretPermission(permission);
  },

  startUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      ...UPDATE_OPTIONS,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: LIGHT_COLORS.primary,
        killServiceOnDestroy: false,
      },
    }),

  async stopUpdates() {
    // Stopping an unregistered task throws.
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME))
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  },

  getCurrentFix: async () => convertToFix(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })),
};

/** Must be called at module scope: an event for an undefined task unregisters the task. */
export function defineLocationTask(recordFixes: (fixes: Fix[]) => Promise<void>): void {
  defineTask<{ locations?: Location.LocationObject[] } | null>(LOCATION_TASK_NAME, async ({ data }) => {
    // iOS also calls the task with an error and no locations, which does not end the shift.
    if (data?.locations) await recordFixes(data.locations.map(convertToFix));
  });
}
