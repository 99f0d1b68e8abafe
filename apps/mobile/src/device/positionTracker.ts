import { type NativeModule, requireOptionalNativeModule } from 'expo';

import type { TrackerSample } from '@motion/types';
import type { PositionTracker } from '@shell/services';

type PositionTrackerEvents = {
  /** The AR session runs while this event has a listener. */
  onPose: (sample: TrackerSample) => void;
  onTrackingLost: () => void;
};

/** Implemented in modules/position-tracker. */
interface PositionTrackerModule extends InstanceType<typeof NativeModule<PositionTrackerEvents>> {
  isAvailableAsync(): Promise<boolean>;
}

/** Returns null unless the native module is linked into this build. */
export function createPositionTracker(): PositionTracker | null {
  const nativeModule = requireOptionalNativeModule<PositionTrackerModule>('PositionTracker');
  if (nativeModule === null) {
    return null;
  }
  return {
    isAvailable: () => nativeModule.isAvailableAsync(),
    subscribe(listener) {
      // Added first, so that a session that fails to start is reported.
      const lossSubscription = nativeModule.addListener('onTrackingLost', () => listener(null));
      const poseSubscription = nativeModule.addListener('onPose', listener);
      return () => {
        poseSubscription.remove();
        lossSubscription.remove();
      };
    },
  };
}
