import { vec3 } from 'gl-matrix';

import { toRadians } from '../quaternion';
import type { Vec3 } from '../types';
import { computeBiasInnovation } from './biasPrior';
import type { Innovation, KalmanFilter } from './kalmanFilter';
import { PRIOR_COVARIANCE, type StateName } from './state';

/** Means over four update intervals, about one second. */
const WINDOW_LENGTH = 4;
const MAX_AXIS_BIAS_RAD_PER_SEC = toRadians(7);

const MAX_REST_GYRO_VARIANCE = toRadians(0.25) ** 2;
const MAX_REST_ACCEL_VARIANCE = 0.04 ** 2;
const MIN_REST_GYRO_VARIANCE = toRadians(0.005) ** 2;
/** The 99.7th percentile of χ² with three degrees of freedom. */
const MAX_SQUARED_DISTANCE = 14;
/** Per rejected window: a steady 0.2°/s becomes bias after 5 s, and 1°/s after two minutes. */
const BIAS_SHIFT_VARIANCE = toRadians(0.025) ** 2;
/** What a gyroscope reads at rest just after the system has calibrated it. */
const MAX_ZERO_READING_RAD_PER_SEC = toRadians(0.05);

const MAX_HOLD_GYRO_VARIANCE = toRadians(2) ** 2;
/** A hand that holds a framing still turns slowly, and more so the more it shakes. */
const HOLD_RATE_VARIANCE = toRadians(1) ** 2;
const HOLD_SHAKE_FACTOR = 10;

/** `variance` is the mean over the three axes. */
function computeStatistics(vectors: Vec3[]): { mean: Vec3; variance: number } {
  const mean: Vec3 = [0, 0, 0];
  vectors.forEach((vector) => vec3.scaleAndAdd(mean, mean, vector, 1 / vectors.length));
  const squaredSum = vectors.reduce((sum, vector) => sum + vec3.squaredDistance(vector, mean), 0);
  return { mean, variance: squaredSum / (3 * vectors.length) };
}

/** Measures the gyroscope's bias while the readings are steady, unless they show a slow pan. */
export class RestCalibrator {
  private readonly gyroWindow: Vec3[] = [];
  private readonly accelWindow: Vec3[] = [];
  private hasRested = false;
  private rejectedWindowCount = 0;

  /** `nominalBias` is the live vector that the filter's `gyroBias` error refers to. */
  constructor(
    private readonly filter: KalmanFilter<StateName>,
    private readonly nominalBias: Vec3,
  ) {}

  addMeans(meanGyro: Vec3, meanAccel: Vec3, isRawGyro: boolean): void {
    if (!this.hasRested && vec3.length(meanGyro) < MAX_ZERO_READING_RAD_PER_SEC) {
      this.measureRest(meanGyro, MAX_ZERO_READING_RAD_PER_SEC ** 2);
    }
    this.gyroWindow.push(meanGyro);
    this.accelWindow.push(meanAccel);
    if (this.gyroWindow.length < WINDOW_LENGTH) {
      return;
    }
    const gyro = computeStatistics(this.gyroWindow.splice(0));
    const accel = computeStatistics(this.accelWindow.splice(0));
    const canBeBias = gyro.mean.every((rate) => Math.abs(rate) < MAX_AXIS_BIAS_RAD_PER_SEC);
    const isSteady =
      gyro.variance < MAX_REST_GYRO_VARIANCE && accel.variance < MAX_REST_ACCEL_VARIANCE;
    if (canBeBias && isSteady) {
      this.measureRest(gyro.mean, gyro.variance + MIN_REST_GYRO_VARIANCE);
      return;
    }
    this.rejectedWindowCount = 0;
    // Only a raw gyroscope's bias is large enough to justify mistaking a slow pan for it.
    if (canBeBias && isRawGyro && gyro.variance < MAX_HOLD_GYRO_VARIANCE) {
      const variance = HOLD_RATE_VARIANCE + HOLD_SHAKE_FACTOR * gyro.variance;
      this.filter.applyInnovation(this.computeInnovation(gyro.mean, variance));
    }
  }

  private measureRest(reading: Vec3, variance: number): void {
    if (!this.matchesBias(reading, variance)) {
      const hasBiasShifted =
        !this.hasRested ||
        vec3.length(reading) < MAX_ZERO_READING_RAD_PER_SEC ||
        this.matchesBias(reading, variance + this.rejectedWindowCount * BIAS_SHIFT_VARIANCE);
      if (!hasBiasShifted) {
        this.rejectedWindowCount += 1;
        return;
      }
      this.filter.resetState('gyroBias', PRIOR_COVARIANCE.gyroBias);
    }
    this.filter.applyInnovation(this.computeInnovation(reading, variance));
    this.hasRested = true;
    this.rejectedWindowCount = 0;
  }

  private matchesBias(reading: Vec3, variance: number): boolean {
    return this.computeInnovation(reading, variance).squaredDistance < MAX_SQUARED_DISTANCE;
  }

  private computeInnovation(reading: Vec3, variance: number): Innovation<StateName> {
    return computeBiasInnovation(this.filter, this.nominalBias, reading, variance);
  }
}
