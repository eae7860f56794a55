import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';
import { getLinkingURL } from 'expo-linking';
import { addNetworkStateListener } from 'expo-network';
import * as Notifications from 'expo-notifications';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { expoFilePicker } from './filePicker';
import { hasGoogleMapsKey } from './GoogleMap';
import { createExpoLinks } from './links';
import { AndroidDatePicker } from './NativeDatePicker';
import { expoNetwork } from './network';
import { expoNotifications } from './notifications';
import { expoPhotos } from './photos';
import { expoSecureStore } from './secureStore';
import { expoSharing } from './sharing';
import { expoSqlite } from './sqlite';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));
jest.mock('expo-document-picker');
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));
jest.mock('expo-image-picker');
jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-network');
jest.mock('expo-notifications');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sharing');
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('react-native-maps', () => ({}));
jest.mock('../../components/overlays/FormSheet', () => ({}));

it('writes secrets that are readable behind the lock screen and stay on this device', async () => {
  await expoSecureStore.setItem('key', 'value');
  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 'afterFirstUnlock' });
});

it('opens a connection of its own, and finalizes a statement that failed', async () => {
  const statement = {
    executeForRawResultAsync: () => Promise.reject(new Error('disk is full')),
    finalizeAsync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  await expect((await expoSqlite.openDatabase('a.db')).execute('insert')).rejects.toThrow('disk is full');
  expect(openDatabaseAsync).toHaveBeenCalledWith('a.db', { useNewConnection: true });
  expect(statement.finalizeAsync).toHaveBeenCalled();
});

it('ignores a second pick while one is open, and needs no size or type', async () => {
  const file = { uri: 'file:///cache/a', name: 'a.pdf' };
  getDocumentAsync.mockResolvedValue({ assets: [file] });
  expect(await Promise.all([expoFilePicker.pickFile([]), expoFilePicker.pickFile([])])).toEqual([file, null]);
});

it('ignores a second share while one is open', async () => {
  const file = { uri: 'file:///cache/a.csv', name: 'a.csv', mime: 'text/csv' };
  await Promise.all([expoSharing.shareFile(file), expoSharing.shareFile(file)]);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

it.each([
  [{ width: 3000, height: 4000 }, [[{ height: 2000 }]]],
  [{ width: 4000, height: 3000 }, [[{ width: 2000 }]]],
  [{ width: 600, height: 800 }, []],
])('encodes a photo of %j as JPEG, resized with %j', async (size, expectedResizes) => {
  const image = { ...size, saveAsync: async ({ format }) => ({ uri: `copy.${format}` }), release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate = () => context;
  expect([await expoPhotos.encodeJpeg('photo.heic', 2000), context.resize.mock.calls]).toEqual([
    'copy.jpeg',
    expectedResizes,
  ]);
});

it.each([
  [{ assets: [{ uri: 'photo' }] }, 'photo'],
  [{ canceled: true, assets: null }, null],
  [{ code: 'E', message: 'Failed' }, null],
  [null, null],
])('reads the pending camera result %j', async (result, expected) => {
  getPendingResultAsync.mockResolvedValue(result);
  expect(await expoPhotos.getPendingPhoto()).toBe(expected);
});

it('creates the notification channel before asking for permission', async () => {
  await expoNotifications.requestPermission('Channel');
  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it('delivers the notification that launched the app, and clears it', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request: { identifier: 'request:1' } } });
  expoNotifications.onTap(listener);
  expect(listener).toHaveBeenCalledWith('request:1');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports only real changes of connectivity', () => {
  const listener = jest.fn();
  expoNetwork.onChange(listener);
  for (const isConnected of [true, true, false, false, true]) addNetworkStateListener.mock.lastCall[0]({ isConnected });
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});

it('delivers the launch link once although the UI restarts', () => {
  const [links, listener] = [createExpoLinks(), jest.fn()];
  getLinkingURL.mockReturnValue('hubmile://reset-password?token=a');
  links.onLink(listener);
  links.onLink(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});

it('says so when an earlier photo pick never settled', async () => {
  launchCameraAsync.mockReturnValue(new Promise(() => undefined));
  void expoPhotos.pickPhoto('camera');
  await expect(expoPhotos.pickPhoto('camera')).rejects.toThrow('picker_busy');
});

it('does not offer the Google map without a key', () => {
  expect(hasGoogleMapsKey()).toBe(false);
});

it('closes when the Android date dialog fails to open', () => {
  const onCancel = jest.fn();
  render(<AndroidDatePicker mode="date" title="" value={new Date()} onConfirm={jest.fn()} onCancel={onCancel} />);
  DateTimePickerAndroid.open.mock.lastCall[0].onError(new Error('No activity'));
  expect(onCancel).toHaveBeenCalled();
});

it('asks for the date and then the time on Android', () => {
  const onConfirm = jest.fn();
  const [day, appointment] = [new Date(2026, 8, 30), new Date(2026, 8, 30, 23, 30)];
  render(<AndroidDatePicker mode="datetime" title="" value={new Date()} onConfirm={onConfirm} onCancel={jest.fn()} />);
  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, day);
  expect(DateTimePickerAndroid.open.mock.lastCall[0]).toMatchObject({ mode: 'time', value: day });
  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, appointment);
  expect(onConfirm.mock.calls).toEqual([[appointment]]);
});
