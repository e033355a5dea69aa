import type { ExpoConfig } from 'expo/config';

// Only a build made with this set may use the network, which it needs to reach Metro.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

const NETWORK_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
];

// Asked for by libraries or Expo's template, and not needed here.
const UNNEEDED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
];

const APP_ID = 'app.dreamjournal.tracker';

const config: ExpoConfig = {
  name: 'Dream Journal',
  slug: 'dream-journal-habit-tracker',
  version: '1.1.0',
  scheme: 'dreamjournal',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, requireFullScreen: false },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: [
      ...UNNEEDED_PERMISSIONS,
      ...(isDevelopmentBuild ? [] : NETWORK_PERMISSIONS),
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#57321C',
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // Mods run in reverse order, so this one has the last word on entitlements.
    './plugins/withoutPush',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#6B3F22' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#E3D8CA',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#1E130E' },
      },
    ],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ],
};

export default config;
