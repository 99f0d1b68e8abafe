import { quat, vec3 } from 'gl-matrix';

import type { ImuSample, Quat } from '../types';
import { CorrectionSmoother } from './correctionSmoother';
import { Estimator } from './estimator';
import { SampleInterpolator } from './sampleInterpolator';

/** The motion during a longer interval is unknown. A larger step backward is a clock reset. */
export const MAX_INTERVAL_SEC = 1;
// Beyond the range of any phone's sensors.
const MAX_GYRO_RAD_PER_SEC = 150;
const MAX_ACCEL_M_PER_SEC2 = 600;

function isValidSample({ timeSec, gyro, accel }: ImuSample): boolean {
  return (
    Number.isFinite(timeSec) &&
    vec3.length(gyro) < MAX_GYRO_RAD_PER_SEC &&
    vec3.length(accel) < MAX_ACCEL_M_PER_SEC2
  );
}

/** Fuses gyroscope and accelerometer samples into an orientation. See docs/tracking.md. */
export class OrientationFilter {
  private readonly smoother = new CorrectionSmoother();
  private readonly estimator = new Estimator((rotation) => this.smoother.deferCorrection(rotation));
  private readonly interpolator = new SampleInterpolator((step) => this.estimator.addStep(step));
  private previousTimeSec: number | null = null;

  /**
   * Returns a new unit quaternion: sensor to world, Z up. An invalid, repeated or out-of-order
   * sample leaves the orientation unchanged.
   */
  update(sample: ImuSample): Quat {
    if (isValidSample(sample)) {
      this.addSample(sample);
    }
    const { orientation } = this.estimator.strapdown;
    return quat.multiply([0, 0, 0, 1], this.smoother.offset, orientation) as Quat;
  }

  private addSample(sample: ImuSample): void {
    if (this.previousTimeSec === null) {
      this.restartAt(sample, 0);
      // No earlier output exists for the first tilt to be a step from.
      quat.identity(this.smoother.offset);
      return;
    }
    const intervalSec = sample.timeSec - this.previousTimeSec;
    if (Math.abs(intervalSec) > MAX_INTERVAL_SEC) {
      this.restartAt(sample, Math.max(0, intervalSec));
    } else if (intervalSec > 0) {
      this.previousTimeSec = sample.timeSec;
      this.interpolator.addSample(sample, intervalSec);
      const angularSpeed = vec3.length(this.estimator.strapdown.angularVelocity);
      this.smoother.releaseCorrections(intervalSec, angularSpeed);
    }
  }

  private restartAt(sample: ImuSample, gapSec: number): void {
    this.previousTimeSec = sample.timeSec;
    this.interpolator.restartAt(sample);
    this.estimator.restartAt(sample.accel, gapSec);
  }
}
