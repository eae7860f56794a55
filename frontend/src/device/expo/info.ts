import Constants from 'expo-constants';
import { modelName, osName, osVersion } from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceInfo } from '../system';

export const expoDeviceInfo: DeviceInfo = {
  getDescription: () => ({
    osName: osName ?? '',
    osVersion: osVersion ?? '',
    model: modelName ?? '',
    appVersion: Constants.expoConfig?.version ?? '',
    timeZone: getCalendars()[0].timeZone ?? '',
  }),

  getLanguageCode: () => getLocales()[0].languageCode,
};
