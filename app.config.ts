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
  // Firebase Messaging, from expo-notifications.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  // The Play Store's install referrer, from expo-application.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, from expo-notifications. The app sets no badge.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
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
    './plugins/withoutDeviceTransfer',
    './plugins/withoutRestarts',
    // Keeps Android from restarting the app for a new locale, or mirroring its English screens.
    ['expo-localization', { supportsRTL: false }],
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
