import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.chashni';

/** A development build loads its bundle from Metro, so it keeps the network permission. */
const isDevelopmentVariant = process.env.APP_VARIANT === 'development';

const config: ExpoConfig = {
  name: 'Chashni',
  slug: 'chashni',
  description: 'Batch and waste log for sweet shops',
  scheme: 'chashni',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      ITSAppUsesNonExemptEncryption: false,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopmentVariant,
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    blockedPermissions: isDevelopmentVariant
      ? []
      : ['android.permission.INTERNET', 'android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#FFE9BF' },
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-sqlite',
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Chashni uses the camera to take a photo of a sweet for your catalog.',
        photosPermission: 'Chashni uses the photo you choose as the picture of a sweet.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: '#FBF2E3',
        dark: { backgroundColor: '#190F15' },
      },
    ],
  ],
  experiments: { typedRoutes: true },
};

export default config;
