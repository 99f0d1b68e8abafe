import { fromPanTiltRoll } from '@motion/quaternion';
import type { Vec3 } from '@motion/types';

import { subtract } from '../render/vector';
import type { CameraState } from './hostCamera';

function aimCamera(position: Vec3, target: Vec3, focalMm: number, aperture: number): CameraState {
  const [x, y, z] = subtract(target, position);
  const pan = Math.atan2(-x, -z);
  const tilt = Math.atan2(y, Math.hypot(x, z));
  const focusM = Math.round(Math.hypot(x, y, z) * 10) / 10;
  return {
    orientation: fromPanTiltRoll(pan, tilt, 0),
    position,
    lens: { focalMm, dofOn: false, aperture, focusM },
  };
}

const WIDE_SHOT = aimCamera([2.6, 2.3, 11], [0, 1.9, 0], 28, 2.8);
const CLOSE_UP = aimCamera([1.07, 1.3, 4.5], [0, 1.5, 0], 50, 1.8);

/** Alternates between the two shots, so neighbouring cameras always differ. */
export function getInitialCameraState(cameraIndex: number): CameraState {
  return cameraIndex % 2 === 0 ? WIDE_SHOT : CLOSE_UP;
}
