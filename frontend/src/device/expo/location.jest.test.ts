import { delay } from 'es-toolkit';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { defineLocationTask, expoLocation } from './location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({ __esModule: true, ...jest.requireActual('expo-location') }));

const NOTICE = { title: 'Title', body: 'Body' };
const GRANTED = { granted: true, status: 'granted', canAskAgain: true };

/** Behaves as the native module does, including where it throws. */
function installNativeBehavior({ permission = GRANTED, areServicesEnabled = true } = {}) {
  const registeredTasks = new Map();
  AppState.currentState = 'active';
  Object.assign(Location, {
    getForegroundPermissionsAsync: async () => permission,
    requestForegroundPermissionsAsync: async () => permission,
    hasServicesEnabledAsync: async () => areServicesEnabled,
    hasStartedLocationUpdatesAsync: async (name) => registeredTasks.has(name),
    async startLocationUpdatesAsync(name, options) {
      if (AppState.currentState !== 'active') throw new Error('Foreground service cannot start in the background');
      registeredTasks.set(name, options);
    },
    async stopLocationUpdatesAsync(name) {
      if (!registeredTasks.delete(name)) throw new Error('Task not found');
    },
  });
  return registeredTasks;
}

it.each([
  [{ permission: { ...GRANTED, ios: { accuracy: 'full' } } }, 'granted'],
  [{ permission: { ...GRANTED, ios: { accuracy: 'reduced' } } }, 'approximate'],
  [{ permission: { ...GRANTED, android: { accuracy: 'coarse' } } }, 'approximate'],
  [{ permission: { granted: false, status: 'undetermined', canAskAgain: true } }, 'undetermined'],
  [{ permission: { granted: false, status: 'denied', canAskAgain: true } }, 'denied'],
  [{ permission: { granted: false, status: 'denied', canAskAgain: false } }, 'blocked'],
  [{ areServicesEnabled: false }, 'services_off'],
])('reads %j as %s', async (behavior, expected) => {
  installNativeBehavior(behavior);
  expect(await expoLocation.getAccess()).toBe(expected);
});

it('waits for the foreground after the permission dialog', async () => {
  const registeredTasks = installNativeBehavior();
  AppState.currentState = 'background';
  AppState.addEventListener.mockImplementationOnce((_event, listener) => {
    setTimeout(() => listener((AppState.currentState = 'active')), 10);
    return { remove: jest.fn() };
  });
  await expoLocation.requestAccess();
  await expoLocation.startUpdates(NOTICE);
  expect(registeredTasks.size).toBe(1);
});

it('starts updates that neither pause, defer nor end with the activity', async () => {
  const registeredTasks = installNativeBehavior();
  await expoLocation.startUpdates(NOTICE);
  expect(registeredTasks.get('hubmile-shift-location')).toEqual({
    accuracy: Location.Accuracy.High,
    pausesUpdatesAutomatically: false,
    activityType: Location.ActivityType.AutomotiveNavigation,
    showsBackgroundLocationIndicator: true,
    timeInterval: 5000,
    distanceInterval: 25,
    foregroundService: expect.objectContaining({ notificationTitle: 'Title', killServiceOnDestroy: false }),
  });
});

it('can stop twice', async () => {
  const registeredTasks = installNativeBehavior();
  await expoLocation.startUpdates(NOTICE);
  await expoLocation.stopUpdates();
  await expoLocation.stopUpdates();
  expect(registeredTasks.size).toBe(0);
});

describe('the task', () => {
  async function runTask(event) {
    const storedFixes = [];
    defineLocationTask((fixes) => delay(5).then(() => storedFixes.push(...fixes)));
    await defineTask.mock.lastCall[1](event);
    return storedFixes;
  }

  it('finishes only after its fixes are stored', async () => {
    const locations = [{ coords: { latitude: 40, longitude: -97, accuracy: 5, speed: -1 }, timestamp: 1000.4 }];
    expect(await runTask({ data: { locations } })).toEqual([
      { lat: 40, lng: -97, accuracyM: 5, speedMps: -1, at: 1000 },
    ]);
  });

  it.each([null, {}])('ignores an error event with data %j', async (data) => {
    expect(await runTask({ data, error: { code: 0, message: 'kCLErrorDomain' } })).toEqual([]);
  });
});
