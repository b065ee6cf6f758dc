import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

/** A development build loads its bundle from Metro, so it keeps the network permission. */
const isDevelopmentVariant = process.env.APP_VARIANT === 'development';

/** The ids differ, so installing a development build never replaces a shop's app and its data. */
const applicationId = isDevelopmentVariant ? 'app.chashni.dev' : 'app.chashni';

const config: ExpoConfig = {
  name: isDevelopmentVariant ? 'Chashni Dev' : 'Chashni',
  slug: 'chashni',
  description: 'Batch and waste log for sweet shops',
  scheme: 'chashni',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  locales: {
    hi: {
      ios: {
        NSCameraUsageDescription: 'मिठाई की फ़ोटो खींचने के लिए चाशनी को कैमरा चाहिए।',
        NSPhotoLibraryUsageDescription: 'आप जो फ़ोटो चुनेंगे, चाशनी उसे मिठाई की फ़ोटो बनाएगी।',
      },
    },
  },
  ios: {
    bundleIdentifier: applicationId,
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
    package: applicationId,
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
    // Both languages run left to right. Android would mirror the layout on an Urdu or Arabic device.
    ['expo-localization', { supportedLocales: ['en', 'hi'], supportsRTL: false }],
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
    './plugins/withICloudBackupExclusion',
  ],
  experiments: { typedRoutes: true },
};

export default config;
