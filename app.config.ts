import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { dark, light } from './src/shared/theme/tokens.json';

const BUILD_NUMBER = 1;

/** The permissions that Expo's Android template requests. */
const INTERNET_PERMISSION = 'android.permission.INTERNET';
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

// The development variant installs beside the release and needs the network to reach Metro.
const isDevelopment = process.env.APP_VARIANT === 'development';
const applicationId = isDevelopment ? 'app.ginti.counter.dev' : 'app.ginti.counter';

const config: ExpoConfig = {
  name: isDevelopment ? 'Ginti Dev' : 'Ginti',
  slug: 'ginti',
  // Expo Router throws at launch in a release build that has no scheme.
  scheme: 'ginti',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: light.primary,
  icon: './assets/icon.png',
  updates: { enabled: false },
  android: {
    package: applicationId,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    blockedPermissions: isDevelopment
      ? UNUSED_PERMISSIONS
      : [INTERNET_PERMISSION, ...UNUSED_PERMISSIONS],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: light.panel,
    },
  },
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // The interface is English, so it is not mirrored on a phone set to Urdu.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 88,
        backgroundColor: light.background,
        dark: { image: './assets/splash-icon.png', backgroundColor: dark.background },
      },
    ],
    './plugins/withIosBackupExclusion',
  ],
};

export default config;
