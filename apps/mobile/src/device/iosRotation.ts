import {
  addOrientationChangeListener,
  getOrientationAsync,
  lockPlatformAsync,
  Orientation,
} from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

import type { Unsubscribe } from '@link/transport';
import type { ScreenRotationDeg } from '@motion/types';

type KnownOrientation = Exclude<Orientation, Orientation.UNKNOWN>;

// These are UIInterfaceOrientation values: LANDSCAPE_RIGHT has the bottom edge on the right.
const ROTATION_DEG: Record<KnownOrientation, ScreenRotationDeg> = {
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: 270,
};

/** The library can report UNKNOWN after launch, and if the phone lies flat as a rotation ends. */
function resolveOrientation(orientation: Orientation): KnownOrientation {
  if (orientation !== Orientation.UNKNOWN) {
    return orientation;
  }
  const { width, height } = Dimensions.get('screen');
  return width > height ? Orientation.LANDSCAPE_RIGHT : Orientation.PORTRAIT_UP;
}

export function subscribeToRotation(
  listener: (rotationDeg: ScreenRotationDeg) => void,
): Unsubscribe {
  let needsInitialRotation = true;

  function reportRotation(orientation: Orientation): void {
    needsInitialRotation = false;
    listener(ROTATION_DEG[resolveOrientation(orientation)]);
  }

  const subscription = addOrientationChangeListener(({ orientationInfo }) => {
    reportRotation(orientationInfo.orientation);
  });
  void getOrientationAsync().then((orientation) => {
    if (needsInitialRotation) {
      reportRotation(orientation);
    }
  });

  return () => {
    needsInitialRotation = false;
    subscription.remove();
  };
}

export async function lockCurrentRotation(): Promise<void> {
  const orientation = resolveOrientation(await getOrientationAsync());
  await lockPlatformAsync({ screenOrientationArrayIOS: [orientation] });
}
