import { mat3, quat, vec3 } from 'gl-matrix';

import { toRadians } from '../quaternion';
import type { Quat, Vec3 } from '../types';
import { createDiagonal, type Mat3, setFromRotationVector } from './algebra';
import { createRecord } from './kalmanFilter';
import type { ImuStep } from './sampleInterpolator';
import { GRAVITY_M_PER_SEC2, STATE_NAMES } from './state';

/** The rate at which half of `gyroMotionBias` applies. */
const MOTION_BIAS_ONSET_RAD_PER_SEC = toRadians(5);

export const GYRO_ERROR_NAMES = [
  'gyroBias',
  'gyroMotionBias',
  'gyroGainX',
  'gyroGainY',
  'gyroGainZ',
] as const;
export const ACCEL_ERROR_NAMES = ['accelBias', 'accelDelay'] as const;

/**
 * Integrates calibrated readings into orientation, velocity and position. It runs for every
 * sample, so it reuses its arrays.
 */
export class Strapdown {
  readonly orientation: Quat = [0, 0, 0, 1];
  /** The best estimate of each state. `attitude` stays zero: it is folded into `orientation`. */
  readonly nominal = createRecord(STATE_NAMES, (): Vec3 => [0, 0, 0]);
  /** Calibrated, in sensor axes. */
  readonly angularVelocity: Vec3 = [0, 0, 0];
  /** Calibrated specific force, in world axes. */
  readonly worldForce: Vec3 = [0, 0, 0];
  /**
   * The derivatives of attitude by each gyroscope error and of velocity by each accelerometer
   * error, summed until the caller clears them.
   */
  readonly jacobians = createRecord([...GYRO_ERROR_NAMES, ...ACCEL_ERROR_NAMES], () =>
    createDiagonal(0),
  );

  private readonly previousAngularVelocity: Vec3 = [0, 0, 0];
  private readonly rotationMatrix = createDiagonal(1);
  private readonly turn: Quat = [0, 0, 0, 1];
  private readonly scratch: Vec3 = [0, 0, 0];

  integrateStep({ gyro, accel, durationSec }: ImuStep): void {
    this.calibrateGyro(gyro, durationSec);
    this.integrateRotation(durationSec);
    this.integrateTranslation(accel, durationSec);
  }

  rotateInWorld(rotation: Quat): void {
    quat.multiply(this.orientation, rotation, this.orientation);
    quat.normalize(this.orientation, this.orientation);
  }

  private calibrateGyro(gyro: Vec3, durationSec: number): void {
    const { angularVelocity, jacobians, nominal } = this;
    vec3.copy(this.previousAngularVelocity, angularVelocity);
    vec3.copy(angularVelocity, gyro);
    this.subtractGyroError(nominal.gyroBias, jacobians.gyroBias, 1, durationSec);

    const rate = vec3.copy(this.scratch, angularVelocity) as Vec3;
    const squaredRate = vec3.squaredLength(rate);
    const motion = squaredRate / (squaredRate + MOTION_BIAS_ONSET_RAD_PER_SEC ** 2);
    this.subtractGyroError(nominal.gyroMotionBias, jacobians.gyroMotionBias, motion, durationSec);
    this.subtractGyroError(nominal.gyroGainX, jacobians.gyroGainX, rate[0], durationSec);
    this.subtractGyroError(nominal.gyroGainY, jacobians.gyroGainY, rate[1], durationSec);
    this.subtractGyroError(nominal.gyroGainZ, jacobians.gyroGainZ, rate[2], durationSec);
  }

  private subtractGyroError(
    error: Vec3,
    jacobian: Mat3,
    weight: number,
    durationSec: number,
  ): void {
    vec3.scaleAndAdd(this.angularVelocity, this.angularVelocity, error, -weight);
    mat3.multiplyScalarAndAdd(jacobian, jacobian, this.rotationMatrix, -weight * durationSec);
  }

  private integrateRotation(durationSec: number): void {
    const { angularVelocity, orientation, scratch, turn } = this;
    // The coning term accounts for the axis turning within the step.
    vec3.cross(scratch, this.previousAngularVelocity, angularVelocity);
    vec3.scaleAndAdd(scratch, angularVelocity, scratch, durationSec / 12);
    quat.multiply(orientation, orientation, setFromRotationVector(turn, scratch, durationSec));
    mat3.fromQuat(this.rotationMatrix, orientation);
  }

  private integrateTranslation(accel: Vec3, durationSec: number): void {
    const { jacobians, rotationMatrix, scratch, worldForce } = this;
    const { accelBias, accelDelay, position, velocity } = this.nominal;
    const sensorForce = vec3.subtract(scratch, accel, accelBias);
    vec3.transformMat3(worldForce, sensorForce, rotationMatrix);

    // A delayed reading was taken in axes that have since turned by delay · angularVelocity.
    const forcePerDelay = vec3.cross(scratch, sensorForce, this.angularVelocity);
    vec3.transformMat3(forcePerDelay, forcePerDelay, rotationMatrix);
    vec3.scaleAndAdd(worldForce, worldForce, forcePerDelay, accelDelay[0]);

    mat3.multiplyScalarAndAdd(
      jacobians.accelBias,
      jacobians.accelBias,
      rotationMatrix,
      -durationSec,
    );
    // The first three elements of a matrix are its first column.
    vec3.scaleAndAdd(jacobians.accelDelay, jacobians.accelDelay, forcePerDelay, durationSec);

    vec3.scaleAndAdd(position, position, velocity, durationSec / 2);
    vec3.scaleAndAdd(velocity, velocity, worldForce, durationSec);
    velocity[2] -= GRAVITY_M_PER_SEC2 * durationSec;
    vec3.scaleAndAdd(position, position, velocity, durationSec / 2);
  }
}
