import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

import { version } from './package.json';

// This file configures the release app. `npm run dev` reads dev/app.json instead.

const REQUIRED_SETTINGS = {
  EXPO_PUBLIC_API_URL: "the server's HTTPS origin, such as https://api.example.com",
  EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: 'a public Mapbox token (pk.…)',
  GOOGLE_SERVICES_PLIST: "the path of Firebase's GoogleService-Info.plist",
  GOOGLE_SERVICES_JSON: "the path of Firebase's google-services.json",
};

const APP_ID = process.env.APP_ID ?? 'com.weighpoint.app';
const BUILD_NUMBER = Number(process.env.BUILD_NUMBER ?? 1);
const BACKGROUND_COLOR = '#06121E';
const APP_LINK_PATHS = ['/sign-in', '/scoreboards/', '/standings/'];
const ASYNC_STORAGE_SIZE_MB = 100;

function checkSettings(): void {
  const missingSettings = Object.entries(REQUIRED_SETTINGS)
    .filter(([name]) => !process.env[name])
    .map(([name, description]) => `  ${name}: ${description}`);
  if (missingSettings.length > 0) {
    throw new Error(
      `A release build needs these settings (see docs/releasing.md):\n${missingSettings.join('\n')}`,
    );
  }
}

function getApiHost(apiUrl = ''): string {
  const host = /^https:\/\/([^/:]+)(:\d+)?$/.exec(apiUrl)?.[1];
  if (!host)
    throw new Error(`EXPO_PUBLIC_API_URL must be an HTTPS origin without a path, but is "${apiUrl}"`);
  return host;
}

/** Android's default of 6 MB is too small for a logbook that is readable offline. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
      { type: 'property', key, value: String(ASYNC_STORAGE_SIZE_MB) },
    ];
    return gradleConfig;
  });

const plugins: ExpoConfig['plugins'] = [
  'expo-router',
  [
    'expo-splash-screen',
    { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Weighpoint uses your location to find nearby waters and mark where you fish.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    'expo-image-picker',
    {
      cameraPermission: 'Weighpoint uses the camera for photos of your catches and your profile.',
      photosPermission: 'Weighpoint adds the photos you choose to your catches and your profile.',
      microphonePermission: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  '@react-native-community/datetimepicker',
  '@rnmapbox/maps',
  // Firebase's Swift packages need dynamic frameworks, so it is installed through CocoaPods.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  // Built as frameworks, these two pods cannot include the headers of the precompiled React Native.
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

export default function createConfig(): ExpoConfig {
  checkSettings();
  const host = getApiHost(process.env.EXPO_PUBLIC_API_URL);

  return withAsyncStorageSize({
    name: 'Weighpoint',
    slug: 'weighpoint',
    scheme: 'weighpoint',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: String(BUILD_NUMBER),
      associatedDomains: [`applinks:${host}`],
      googleServicesFile: process.env.GOOGLE_SERVICES_PLIST,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_ID,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BACKGROUND_COLOR },
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: APP_LINK_PATHS.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
        },
      ],
    },
    plugins,
  });
}
