import { getOrientationAsync, lockPlatformAsync, type Orientation } from 'expo-screen-orientation';
import { DeviceMotion, DeviceMotionOrientation } from 'expo-sensors';

import type { Unsubscribe } from '@link/transport';
import type { ScreenRotationDeg } from '@motion/types';

export const POLL_INTERVAL_MS = 200;

/** ActivityInfo.SCREEN_ORIENTATION_LOCKED */
const SCREEN_ORIENTATION_LOCKED = 14;

// On Android these are Display.getRotation() values, which share the sensors' reference axes.
const ROTATION_DEG: Record<DeviceMotionOrientation, ScreenRotationDeg> = {
  [DeviceMotionOrientation.Portrait]: 0,
  [DeviceMotionOrientation.RightLandscape]: 90,
  [DeviceMotionOrientation.UpsideDown]: 180,
  [DeviceMotionOrientation.LeftLandscape]: 270,
};

/** Reads one event only, because DeviceMotion runs five sensors at their highest rate. */
function readRotation(listener: (rotationDeg: ScreenRotationDeg) => void): Unsubscribe {
  const subscription = DeviceMotion.addListener(({ orientation }) => {
    subscription.remove();
    listener(ROTATION_DEG[orientation]);
  });
  return () => subscription.remove();
}

/**
 * Polls expo-screen-orientation, because its change event follows the window's size and so misses
 * a direct flip between the two landscapes. Its value only signals a change: it names the window's
 * shape, which is 90° off the sensors' axes on a tablet whose natural orientation is landscape.
 */
export function subscribeToRotation(
  listener: (rotationDeg: ScreenRotationDeg) => void,
): Unsubscribe {
  let lastOrientation: Orientation | null = null;
  let cancelRead: Unsubscribe | null = null;
  let isSubscribed = true;

  async function pollOrientation(): Promise<void> {
    // The call rejects while the app has no activity.
    const orientation = await getOrientationAsync().catch(() => lastOrientation);
    if (isSubscribed && orientation !== lastOrientation) {
      lastOrientation = orientation;
      cancelRead?.();
      cancelRead = readRotation(listener);
    }
  }

  void pollOrientation();
  const timer = setInterval(() => void pollOrientation(), POLL_INTERVAL_MS);

  return () => {
    isSubscribed = false;
    clearInterval(timer);
    cancelRead?.();
  };
}

export function lockCurrentRotation(): Promise<void> {
  return lockPlatformAsync({ screenOrientationConstantAndroid: SCREEN_ORIENTATION_LOCKED });
}
