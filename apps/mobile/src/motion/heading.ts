import { fromPanTiltRoll, rotateVector, toRadians } from './quaternion';
import type { Quat } from './types';

const VERTICAL_THRESHOLD = Math.cos(toRadians(6));

/**
 * The rotation about Y that points −Z where `orientation` looks, seen from above. Within 6° of
 * straight down it follows the top of the picture instead; of straight up, the bottom.
 */
export function getHeading(orientation: Quat): Quat {
  const forward = rotateVector(orientation, [0, 0, -1]);
  const isVertical = Math.abs(forward[1]) > VERTICAL_THRESHOLD;
  const [x, , z] = isVertical ? rotateVector(orientation, [0, -Math.sign(forward[1]), 0]) : forward;
  return fromPanTiltRoll(Math.atan2(-x, -z), 0, 0);
}
