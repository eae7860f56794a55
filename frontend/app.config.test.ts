import { LANGUAGES } from '@hubmile/core/account/user';
import { expect, it } from 'vitest';
import { runExpo } from '../dev/server/expoCli';

const config = JSON.parse(
  await runExpo('frontend', ['config', '--type', 'introspect', '--json'], {
    GOOGLE_MAPS_ANDROID_KEY: 'android-key',
    GOOGLE_MAPS_IOS_KEY: '',
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

function listPermissions({ isBlocked }) {
  const entries = manifest['uses-permission'].filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked);
  return entries.map(({ $ }) => $['android:name'].split('.').at(-1));
}

it('declares what background tracking needs on Android', () => {
  const expected = [
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'RECEIVE_BOOT_COMPLETED',
  ];
  expect(listPermissions({ isBlocked: false })).toEqual(expect.arrayContaining(expected));
});

it('blocks the advertising id and unused permissions', () => {
  expect(listPermissions({ isBlocked: true })).toEqual(
    expect.arrayContaining(['AD_ID', 'ACCESS_BACKGROUND_LOCATION', 'RECORD_AUDIO']),
  );
});

it('turns Android backups off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

it('enables background location on iOS', () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain('location');
});

it.each(LANGUAGES)('has each iOS purpose string in %s', async (language) => {
  // The development client adds the local network purpose, and removes it from release builds.
  const purposeKeys = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && !key.includes('LocalNetwork'),
  );
  const { default: strings } = await import(`./assets/locales/${language}.json`);
  expect(Object.keys(strings.ios).sort()).toEqual(purposeKeys.sort());
});

it('follows the system appearance', () => {
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
});

it('enables the Google map only on a platform with a key', () => {
  expect(config.extra.googleMapsPlatforms).toEqual(['android']);
  expect(JSON.stringify(manifest.application[0]['meta-data'])).toContain('android-key');
});
