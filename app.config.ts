import type { ExpoConfig } from 'expo/config';

const appId = process.env.APP_ID || 'com.example.bikecomputer';

const LOCATION_REASON = 'Bike Computer records your route and speed, also with the screen off.';
const MOTION_REASON = 'Bike Computer uses the barometer to measure how much you climb.';

const config: ExpoConfig = {
  name: 'Bike Computer',
  slug: 'bike-computer',
  version: '1.0.0',
  scheme: 'bikecomputer',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { UIBackgroundModes: ['bluetooth-central', 'audio'] },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: '#000000',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-localization',
    'expo-web-browser',
    'expo-iap',
    '@maplibre/maplibre-react-native',
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: '#000000' },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysAndWhenInUsePermission: LOCATION_REASON,
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_REASON,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification.png',
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_REASON }],
    ['expo-notifications', { icon: './assets/notification.png' }],
    // The plugin's backup rules include only shared preferences, which would exclude the database.
    // The library itself deletes a restored secret that it cannot decrypt.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Bike Computer shows your heart rate and activity rings while you ride.',
        NSHealthUpdateUsageDescription: 'Bike Computer saves your rides as cycling workouts.',
        background: false,
      },
    ],
    [
      'react-native-ble-manager',
      {
        bluetoothAlwaysPermission:
          'Bike Computer reads your heart-rate strap, speed and cadence sensors and power meter.',
      },
    ],
    ['expo-widgets', { bundleIdentifier: `${appId}.widgets`, groupIdentifier: `group.${appId}` }],
    '@bacons/apple-targets',
  ],
};

export default config;
