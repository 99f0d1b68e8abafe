import { quat, vec3 } from 'gl-matrix';

import type { ImuSample, Quat, Vec3 } from '../types';

const WORLD_UP: Vec3 = [0, 0, 1];
const MAX_STEP_SEC = 0.5;
const TILT_TIME_CONSTANT_SEC = 3;

/** Fuses gyroscope and accelerometer samples into an orientation: sensor to world, Z up. */
export class OrientationFilter {
  private readonly orientation: Quat = [0, 0, 0, 1];
  private previousTimeSec = -Infinity;

  update({ timeSec, gyro, accel }: ImuSample): Quat {
    const { orientation } = this;
    const stepSec = timeSec - this.previousTimeSec;
    if (stepSec > 0 && [timeSec, ...gyro, ...accel].every(Number.isFinite)) {
      this.previousTimeSec = timeSec;
      const isGap = stepSec > MAX_STEP_SEC;
      if (!isGap) {
        const axis = vec3.normalize([0, 0, 0], gyro);
        const turn = quat.setAxisAngle([0, 0, 0, 1], axis, vec3.length(gyro) * stepSec);
        quat.multiply(orientation, orientation, turn);
      }
      const up = vec3.normalize([0, 0, 0], vec3.transformQuat([0, 0, 0], accel, orientation));
      const correction = quat.rotationTo([0, 0, 0, 1], up, WORLD_UP);
      quat.slerp(
        correction,
        [0, 0, 0, 1],
        correction,
        isGap ? 1 : stepSec / TILT_TIME_CONSTANT_SEC,
      );
      quat.normalize(orientation, quat.multiply(orientation, correction, orientation));
    }
    return [...orientation];
  }
}
