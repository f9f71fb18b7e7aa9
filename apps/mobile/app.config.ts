import type { ExpoConfig } from 'expo/config';

const BLACK = '#000000';
const TEAL = '#04A7C7';

/** Shows in store addresses and in the phone's settings, so it should be as neutral as the name. */
const APP_ID = String(process.env.APP_ID ?? 'app.td.mobile');
const BUILD_NUMBER = String(process.env.BUILD_NUMBER ?? '1');

// The backend's address is EXPO_PUBLIC_API_URL, which is read in src/services/api/address.ts.
const config: ExpoConfig = {
  name: 'TD',
  slug: 'td',
  version: '0.1.0',
  scheme: ['td', APP_ID],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BLACK,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    // Plain http reaches only a development server on the local network.
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    // A cloud backup would carry the cached profile off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BLACK,
    },
    // Libraries and the template ask for these; the app uses none of them.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BLACK }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'TD uses your position, rounded to about a kilometre, to show who is nearby. Others see only a rough distance.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'TD uploads only the photos that you choose for your profile.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: TEAL }],
    ['expo-secure-store', { faceIDPermission: false }],
    // The app is in English, so a phone set to Arabic or Hebrew must not mirror its sliders and cards.
    ['expo-localization', { supportsRTL: false }],
    'expo-apple-authentication',
  ],
  experiments: { baseUrl: '/app' },
};

export default config;
