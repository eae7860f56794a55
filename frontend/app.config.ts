import type { ExpoConfig } from 'expo/config';
import english from './assets/locales/en.json' with { type: 'json' };
import appPackage from './package.json' with { type: 'json' };

const APP_ID = 'com.truckdriverrecords.hubmile';
const BRAND_COLOR = '#7C3AED';
const googleMapsKeys = { ios: process.env.GOOGLE_MAPS_IOS_KEY, android: process.env.GOOGLE_MAPS_ANDROID_KEY };

/** The reasons that the libraries declare. Apple does not read them from statically linked pods. */
const REQUIRED_API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  DiskSpace: ['85F4.1', 'E174.1'],
  SystemBootTime: ['35F9.1'],
};
const ACCOUNT_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'UserID',
  'OtherFinancialInfo',
  'OtherUserContent',
  'PhotosorVideos',
];

function describeCollectedData(type: string, purpose: 'AppFunctionality' | 'Analytics') {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: purpose === 'AppFunctionality',
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: [`NSPrivacyCollectedDataTypePurpose${purpose}`],
  };
}

export default {
  name: 'Hubmile',
  slug: 'hubmile',
  scheme: 'hubmile',
  version: appPackage.version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  userInterfaceStyle: 'automatic',
  locales: { en: './assets/locales/en.json', es: './assets/locales/es.json', ru: './assets/locales/ru.json' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: [
        ...ACCOUNT_DATA_TYPES.map((type) => describeCollectedData(type, 'AppFunctionality')),
        describeCollectedData('ProductInteraction', 'Analytics'),
      ],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // expo-task-manager schedules persisted jobs, which crash without this permission. No library declares it.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'com.google.android.gms.permission.AD_ID',
      'com.google.android.gms.permission.ACTIVITY_RECOGNITION',
      'com.google.android.c2dm.permission.RECEIVE',
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // expo-location links Core Motion, and the App Store rejects such a binary without a purpose string.
        motionUsagePermission: english.ios.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: english.ios.NSCameraUsageDescription,
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-localization', { supportedLocales: ['en', 'es', 'ru'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F9FAFB',
        dark: { backgroundColor: '#0B0F1A' },
      },
    ],
    ['react-native-maps', { iosGoogleMapsApiKey: googleMapsKeys.ios, androidGoogleMapsApiKey: googleMapsKeys.android }],
    'expo-sqlite',
    '@react-native-community/datetimepicker',
  ],
  extra: { googleMapsPlatforms: Object.entries(googleMapsKeys).flatMap(([platform, key]) => (key ? platform : [])) },
} satisfies ExpoConfig;
