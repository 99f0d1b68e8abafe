import { lerpVector, slerp } from './quaternion';
import type { Quat, Vec3 } from './types';

/** Right-handed, Y up, metres; a camera looks along −Z. */
export interface Pose {
  orientation: Quat;
  position: Vec3;
}

export interface TimedPose extends Pose {
  /** On the sensor's clock. */
  timeSec: number;
}

/** Absorbs floating-point error when a timestamp lies exactly on a grid point. */
export const TIME_TOLERANCE_SEC = 1e-6;

export function interpolatePose(from: Pose, to: Pose, fraction: number): Pose {
  return {
    orientation: slerp(from.orientation, to.orientation, fraction),
    position: lerpVector(from.position, to.position, fraction),
  };
}

/** One 60 Hz step of output = previous + (1 − 0.95·s)·(input − previous), s = percent / 100. */
export function smoothPose(previous: Pose, input: Pose, smoothingPercent: number): Pose {
  return interpolatePose(previous, input, 1 - 0.95 * (smoothingPercent / 100));
}
