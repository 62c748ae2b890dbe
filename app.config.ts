import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'US Geography',
  slug: 'us-geography-learning',
  version: '1.0.0',
  scheme: 'usgeography',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: 'org.usgeographylearning.app',
    supportsTablet: true,
    entitlements: { 'com.apple.developer.ClassKit-environment': 'production' },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    },
  },
  android: {
    package: 'org.usgeographylearning.app',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: '#E8590C',
    },
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    './plugins/withOfflineRelease',
    './plugins/withStorageSize',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FAFAFA',
        dark: { backgroundColor: '#121212' },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
