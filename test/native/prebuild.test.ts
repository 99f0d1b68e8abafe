import { existsSync } from 'node:fs';
import path from 'node:path';

import {
  listMergedPermissions,
  prebuildProject,
  readAppManifest,
  readPlist,
} from './nativeProject';
import { removeWorkspaces } from './temporaryWorkspace';

let projectDirectory;
let manifest;
let infoPlist;

beforeAll(async () => {
  projectDirectory = prebuildProject('all', { DOLLYHAND_MULTICAST_ENTITLEMENT: '' });
  manifest = await readAppManifest(projectDirectory);
  infoPlist = readPlist(projectDirectory, 'Info.plist');
});

afterAll(removeWorkspaces);

describe('Android', () => {
  test('has exactly the permissions that the app uses, libraries included', async () => {
    expect(await listMergedPermissions(projectDirectory)).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CAMERA',
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test.each(['USE_BIOMETRIC', 'USE_FINGERPRINT'])(
    'removes %s, which a Maven dependency of expo-secure-store adds',
    (name) => {
      expect(manifest['uses-permission']).toContainEqual({
        $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
      });
    },
  );

  test('allows ws:// in release builds', () => {
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
  });

  test('allows portrait and landscape', () => {
    expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('unspecified');
  });
});

describe('iOS', () => {
  test('has its own usage texts, for the camera and the local network only', () => {
    const usageTexts = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageTexts)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Dollyhand .*position/),
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Dollyhand .*computer/),
    });
  });

  test('allows cleartext on the local network only', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test.each(['Portrait', 'LandscapeLeft', 'LandscapeRight'])('allows %s', (name) => {
    expect(infoPlist.UISupportedInterfaceOrientations).toContain(`UIInterfaceOrientation${name}`);
  });

  test("follows the system's light or dark appearance", () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('installs on a phone without ARKit', () => {
    expect(infoPlist.UIRequiredDeviceCapabilities).toEqual(['arm64']);
  });

  test('needs no entitlement by default', () => {
    expect(readPlist(projectDirectory, 'Dollyhand.entitlements')).toEqual({});
  });

  test('adds the multicast entitlement on request', () => {
    const entitledDirectory = prebuildProject('ios', { DOLLYHAND_MULTICAST_ENTITLEMENT: '1' });

    expect(readPlist(entitledDirectory, 'Dollyhand.entitlements')).toEqual({
      'com.apple.developer.networking.multicast': true,
    });
  });
});

test.each([
  'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_monochrome.webp',
  'android/app/src/main/res/drawable-night-xxxhdpi/splashscreen_logo.png',
  'ios/Dollyhand/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
  'ios/Dollyhand/Images.xcassets/SplashScreenLogo.imageset/dark_image@3x.png',
])('generates %s', (relativePath) => {
  expect(existsSync(path.join(projectDirectory, relativePath))).toBe(true);
});
