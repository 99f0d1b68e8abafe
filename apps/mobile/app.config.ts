import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.dollyhand.mobile';

// Apple grants this entitlement on request, and signing fails for a team that does not have it.
const hasMulticastEntitlement = process.env.DOLLYHAND_MULTICAST_ENTITLEMENT === '1';

/** Absolute, because the dev entry loads this config from another project root. */
function resolveAsset(fileName: string): string {
  return path.join(__dirname, 'assets', fileName);
}

const config: ExpoConfig = {
  name: 'Dollyhand',
  slug: 'dollyhand',
  scheme: 'dollyhand',
  version: '1.0.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // An iPad app that allows Split View cannot lock its rotation during a take.
    requireFullScreen: true,
    entitlements: hasMulticastEntitlement
      ? { 'com.apple.developer.networking.multicast': true }
      : {},
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription:
        'Dollyhand finds your computer on this network and connects to it to move the camera in your scene.',
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      monochromeImage: resolveAsset('adaptive-icon-monochrome.png'),
      backgroundColor: '#000000',
    },
    // Without it, expo-sensors samples at 5 Hz on Android 12 and later.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    // The project template and the libraries' manifests add these; the app uses none of them.
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.CHANGE_WIFI_MULTICAST_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WAKE_LOCK',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: resolveAsset('favicon.png') },
  plugins: [
    'expo-router',
    // The link is ws:// to any local address, and Android cannot allow cleartext by IP range.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    [
      'expo-camera',
      {
        cameraPermission:
          'Dollyhand uses the camera to follow your position as you walk. No picture is saved or sent.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-sensors', { motionPermission: false }],
    [
      'expo-splash-screen',
      {
        image: resolveAsset('splash-light.png'),
        imageWidth: 128,
        // The themes' background colours, so the first screen does not flash.
        backgroundColor: '#F3F1EC',
        dark: { image: resolveAsset('splash-dark.png'), backgroundColor: '#000000' },
      },
    ],
  ],
};

export default config;
