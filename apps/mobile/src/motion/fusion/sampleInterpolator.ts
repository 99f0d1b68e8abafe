import { vec3 } from 'gl-matrix';

import type { ImuSample, Vec3 } from '../types';

const MIN_PERIOD_SEC = 0.004;
/** The sensor's period is a low quantile of recent intervals, since drops only lengthen them. */
const PERIOD_QUANTILE = 0.15;
const PERIOD_WINDOW_LENGTH = 32;
/** Beyond this interval the previous slope no longer predicts a hand's motion. */
const MAX_QUADRATIC_INTERVAL_SEC = 0.1;
/** The standard deviation of an interpolated angle is this · curvature · interval² · missing time. */
const CURVATURE_ERROR_FACTOR = 0.4;
const UNOBSERVED_ACCELERATION_RAD_PER_SEC2 = 0.5;

/** Mean readings over `durationSec`. */
export interface ImuStep {
  durationSec: number;
  gyro: Vec3;
  accel: Vec3;
  /** The uncertainty that interpolation adds to the rotation, in rad². */
  angleVariance: number;
}

/**
 * Splits the interval before each sample into steps of about one sensor period. A reading covers
 * only the last period, so the readings of dropped samples are interpolated.
 */
export class SampleInterpolator {
  private periodSec = Infinity;
  private readonly intervalsSec: number[] = [];
  private previousIntervalSec = MIN_PERIOD_SEC;
  private readonly previousGyro: Vec3 = [0, 0, 0];
  private readonly previousAccel: Vec3 = [0, 0, 0];
  private readonly previousSlope: Vec3 = [0, 0, 0];
  private readonly slope: Vec3 = [0, 0, 0];
  private readonly curvature: Vec3 = [0, 0, 0];
  private readonly step: ImuStep = {
    durationSec: 0,
    gyro: [0, 0, 0],
    accel: [0, 0, 0],
    angleVariance: 0,
  };

  /** `onStep` must not keep its argument, which is reused. */
  constructor(private readonly onStep: (step: ImuStep) => void) {}

  restartAt(sample: ImuSample): void {
    vec3.zero(this.slope);
    this.storeSample(sample);
  }

  addSample(sample: ImuSample, intervalSec: number): void {
    const { curvature, step } = this;
    this.updatePeriod(intervalSec);
    this.updateCurvature(sample.gyro, Math.max(intervalSec, this.periodSec));

    const stepCount = Math.max(1, Math.round(intervalSec / this.periodSec));
    step.durationSec = intervalSec / stepCount;
    const missingSec = intervalSec - step.durationSec;
    const rateError =
      CURVATURE_ERROR_FACTOR * vec3.length(curvature) * intervalSec ** 2 +
      UNOBSERVED_ACCELERATION_RAD_PER_SEC2 * missingSec;
    step.angleVariance = (rateError * missingSec) ** 2 / stepCount;

    const curvatureScale = intervalSec < MAX_QUADRATIC_INTERVAL_SEC ? intervalSec ** 2 : 0;
    for (let index = 1; index <= stepCount; index += 1) {
      const fraction = index / stepCount;
      vec3.lerp(step.accel, this.previousAccel, sample.accel, fraction);
      vec3.lerp(step.gyro, this.previousGyro, sample.gyro, fraction);
      vec3.scaleAndAdd(step.gyro, step.gyro, curvature, curvatureScale * fraction * (fraction - 1));
      this.onStep(step);
    }
    this.storeSample(sample);
  }

  private storeSample({ gyro, accel }: ImuSample): void {
    vec3.copy(this.previousGyro, gyro);
    vec3.copy(this.previousAccel, accel);
    vec3.copy(this.previousSlope, this.slope);
  }

  private updatePeriod(intervalSec: number): void {
    const { intervalsSec } = this;
    intervalsSec.push(intervalSec);
    if (intervalsSec.length === PERIOD_WINDOW_LENGTH || this.periodSec === Infinity) {
      intervalsSec.sort((first, second) => first - second);
      const quantileSec = intervalsSec[Math.floor(intervalsSec.length * PERIOD_QUANTILE)];
      this.periodSec = Math.max(MIN_PERIOD_SEC, quantileSec ?? intervalSec);
      intervalsSec.length = 0;
    }
  }

  /** The curvature is the second divided difference of the last three gyroscope readings. */
  private updateCurvature(gyro: Vec3, intervalSec: number): void {
    const { curvature, slope } = this;
    vec3.scale(slope, vec3.subtract(slope, gyro, this.previousGyro), 1 / intervalSec);
    vec3.subtract(curvature, slope, this.previousSlope);
    vec3.scale(curvature, curvature, 1 / (intervalSec + this.previousIntervalSec));
    this.previousIntervalSec = intervalSec;
  }
}
