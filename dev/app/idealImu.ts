import { getAngleBetween, invert, multiply, rotateVector } from '@motion/quaternion';
import type { ImuSample, Quat } from '@motion/types';

const GRAVITY_M_PER_SEC2 = 9.81;

/**
 * What a noise-free sensor reads at `timeSec` after turning from `previous` to `current` in
 * `stepSec`. Both orientations rotate device axes into a Y-up world.
 */
export function createIdealSample(
  previous: Quat,
  current: Quat,
  timeSec: number,
  stepSec: number,
): ImuSample {
  const [x, y, z, w] = multiply(invert(previous), current);
  const axisLength = Math.hypot(x, y, z);
  const rate = (Math.sign(w) * getAngleBetween(previous, current)) / stepSec;
  const scale = axisLength > 0 ? rate / axisLength : 0;
  return {
    timeSec,
    gyro: [x * scale, y * scale, z * scale],
    accel: rotateVector(invert(current), [0, GRAVITY_M_PER_SEC2, 0]),
  };
}
