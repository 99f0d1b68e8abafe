import { toRadians } from '../quaternion';
import { createDiagonal, type Mat3 } from './algebra';

export const GRAVITY_M_PER_SEC2 = 9.81;

const SCALE_VARIANCE = 0.005 ** 2;
const CROSS_AXIS_VARIANCE = 0.003 ** 2;

/** The estimated 3-vectors, each with its covariance before any measurement, in SI units. */
export const PRIOR_COVARIANCE = {
  /** The orientation's error, as a rotation vector in the world. The initial heading is exact. */
  attitude: createDiagonal(toRadians(5) ** 2, toRadians(5) ** 2, 0),
  velocity: createDiagonal(1),
  /** Relative to the pivot, which moves with the operator. */
  position: createDiagonal(1),
  /** From the pivot (wrist, elbow or spine) to the sensor, in sensor axes. */
  leverArm: createDiagonal(0.4 ** 2),
  /** Wide enough for any gyroscope; biasPrior.ts narrows it. */
  gyroBias: createDiagonal(toRadians(5) ** 2),
  /** Additional bias while turning: a gyroscope is not quite linear near zero. */
  gyroMotionBias: createDiagonal(toRadians(0.04) ** 2),
  /** The error of each gyroscope axis per unit of rate about X, Y and Z. */
  gyroGainX: createDiagonal(SCALE_VARIANCE, CROSS_AXIS_VARIANCE, CROSS_AXIS_VARIANCE),
  gyroGainY: createDiagonal(CROSS_AXIS_VARIANCE, SCALE_VARIANCE, CROSS_AXIS_VARIANCE),
  gyroGainZ: createDiagonal(CROSS_AXIS_VARIANCE, CROSS_AXIS_VARIANCE, SCALE_VARIANCE),
  accelBias: createDiagonal(0.05 ** 2),
  /** The accelerometer's delay behind the gyroscope. Only the first component is used. */
  accelDelay: createDiagonal(0.01 ** 2, 0, 0),
} satisfies Record<string, Mat3>;

export type StateName = keyof typeof PRIOR_COVARIANCE;
export const STATE_NAMES = Object.keys(PRIOR_COVARIANCE) as StateName[];
