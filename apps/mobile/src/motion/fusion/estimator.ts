import { mat3, vec3 } from 'gl-matrix';

import { rotateVector, toRadians } from '../quaternion';
import type { Quat, Vec3 } from '../types';
import { createDiagonal, IDENTITY_MATRIX, type Mat3, setFromRotationVector } from './algebra';
import { estimateErrors } from './biasPrior';
import { KalmanFilter } from './kalmanFilter';
import { Leveler } from './leveler';
import { RestCalibrator } from './restCalibrator';
import type { ImuStep } from './sampleInterpolator';
import { PRIOR_COVARIANCE, STATE_NAMES, type StateName } from './state';
import { ACCEL_ERROR_NAMES, GYRO_ERROR_NAMES, Strapdown } from './strapdown';

/** Just under 0.25 s, so that rounding in the timestamps does not add a sample to the interval. */
const UPDATE_INTERVAL_SEC = 0.249;
const MIN_RAW_GYRO_PROBABILITY = 0.9;
/** A larger estimate comes from corrupt input, and would hide a tilt error from the leveler. */
const MAX_ACCEL_BIAS_M_PER_SEC2 = 1.5;
/** Biases follow the temperature, so they stop drifting further during a long gap. */
const MAX_DRIFT_SEC = 3600;

// Random walks of the sensors' errors, in SI units per √s.
const ANGLE_WALK = toRadians(0.04);
const ANGLE_WALK_PER_RATE = 0.0004;
const VELOCITY_WALK = 0.015;
const GYRO_BIAS_WALK = toRadians(0.001);
const ACCEL_BIAS_WALK = 0.0003;

// The motion model. Each term is proportional to the phone's recent peak speed.
const PIVOT_WALK_PER_SPEED = 0.5;
const VELOCITY_WALK_PER_SPEED = 0.12;
const HAND_OFFSET_PER_SPEED = 0.05;
const SPEED_DECAY_SEC = 1.5;
const MIN_SPEED_M_PER_SEC = 0.04;
/** A tilt error also looks like speed; without this limit it would suppress its own correction. */
const MAX_SPEED_M_PER_SEC = 0.7;

/** Integrals over the time since the last update. */
class Integrals {
  durationSec = 0;
  readonly gyro: Vec3 = [0, 0, 0];
  readonly accel: Vec3 = [0, 0, 0];
  verticalForce = 0;
  angleVariance = 0;
}

/**
 * An error-state Kalman filter. A tilt error leaks gravity into the integrated position, which
 * then leaves the operator's reach; that measures the tilt and the sensor errors behind it.
 */
export class Estimator {
  readonly strapdown = new Strapdown();
  private readonly filter = new KalmanFilter(STATE_NAMES);
  // Before a lost tilt is detected, part of it has been attributed to the accelerometer's bias.
  private readonly leveler = new Leveler(() => this.resetStates(['accelBias']));
  private readonly restCalibrator = new RestCalibrator(
    this.filter,
    this.strapdown.nominal.gyroBias,
  );
  private integrals = new Integrals();
  private peakSpeed = 0;
  private isRawGyro = false;

  /** `onCorrection` receives each world rotation by which the estimate jumps. */
  constructor(private readonly onCorrection: (rotation: Quat) => void) {
    this.resetStates(STATE_NAMES);
  }

  /** Levels anew after `gapSec` without samples. The heading and the calibration are kept. */
  restartAt(accel: Vec3, gapSec: number): void {
    this.propagateErrors();
    this.integrals = new Integrals();
    this.addBiasDrift(Math.min(gapSec, MAX_DRIFT_SEC));
    this.leveler.restartAt(rotateVector(this.strapdown.orientation, accel));
    this.levelCoarsely();
  }

  addStep(step: ImuStep): void {
    const { integrals, strapdown } = this;
    const { durationSec } = step;
    strapdown.integrateStep(step);
    this.leveler.addForce(strapdown.worldForce, durationSec);

    const squaredRate = vec3.squaredLength(strapdown.angularVelocity);
    integrals.durationSec += durationSec;
    vec3.scaleAndAdd(integrals.gyro, integrals.gyro, step.gyro, durationSec);
    vec3.scaleAndAdd(integrals.accel, integrals.accel, step.accel, durationSec);
    integrals.verticalForce += strapdown.worldForce[2] * durationSec;
    integrals.angleVariance +=
      step.angleVariance + (ANGLE_WALK ** 2 + ANGLE_WALK_PER_RATE ** 2 * squaredRate) * durationSec;

    if (integrals.durationSec >= UPDATE_INTERVAL_SEC) {
      this.updateEstimate();
      this.integrals = new Integrals();
    }
  }

  private updateEstimate(): void {
    const { accel, durationSec, gyro } = this.integrals;
    this.updatePeakSpeed();
    this.propagateErrors();
    if (this.leveler.isActive()) {
      this.levelCoarsely();
    } else {
      this.measurePosition();
    }
    this.restCalibrator.addMeans(
      vec3.scale([0, 0, 0], gyro, 1 / durationSec) as Vec3,
      vec3.scale([0, 0, 0], accel, 1 / durationSec) as Vec3,
      this.isRawGyro,
    );
    this.injectErrors();
  }

  private updatePeakSpeed(): void {
    const speed = vec3.length(this.strapdown.nominal.velocity);
    const decayedSpeed = this.peakSpeed * Math.exp(-this.integrals.durationSec / SPEED_DECAY_SEC);
    this.peakSpeed = Math.min(
      MAX_SPEED_M_PER_SEC,
      Math.max(MIN_SPEED_M_PER_SEC, speed, decayedSpeed),
    );
  }

  /** Half steps on both sides of the sensor errors make the transition second-order accurate. */
  private propagateErrors(): void {
    const { filter, peakSpeed } = this;
    const { jacobians } = this.strapdown;
    const { angleVariance, durationSec, verticalForce } = this.integrals;
    const positionPerVelocity = createDiagonal(durationSec / 2);
    // Horizontal force is left out: it would make the heading seem observable.
    const velocityPerAttitude: Mat3 = [0, -verticalForce / 2, 0, verticalForce / 2, 0, 0, 0, 0, 0];

    filter.propagateState('position', positionPerVelocity, 'velocity');
    filter.propagateState('velocity', velocityPerAttitude, 'attitude');
    GYRO_ERROR_NAMES.forEach((name) => filter.propagateState('attitude', jacobians[name], name));
    ACCEL_ERROR_NAMES.forEach((name) => filter.propagateState('velocity', jacobians[name], name));
    filter.propagateState('velocity', velocityPerAttitude, 'attitude');
    filter.propagateState('position', positionPerVelocity, 'velocity');
    Object.values(jacobians).forEach((jacobian) => jacobian.fill(0));

    const velocityWalk = Math.hypot(VELOCITY_WALK, VELOCITY_WALK_PER_SPEED * peakSpeed);
    filter.addNoise('attitude', angleVariance);
    filter.addNoise('velocity', velocityWalk ** 2 * durationSec);
    filter.addNoise('position', (PIVOT_WALK_PER_SPEED * peakSpeed) ** 2 * durationSec);
    this.addBiasDrift(durationSec);
  }

  private addBiasDrift(durationSec: number): void {
    this.filter.addNoise('gyroBias', GYRO_BIAS_WALK ** 2 * durationSec);
    this.filter.addNoise('accelBias', ACCEL_BIAS_WALK ** 2 * durationSec);
  }

  /** position − rotation · leverArm = 0, up to the hand's own movement. */
  private measurePosition(): void {
    const { nominal, orientation } = this.strapdown;
    const negatedRotation = createDiagonal(0);
    mat3.multiplyScalar(negatedRotation, mat3.fromQuat(negatedRotation, orientation), -1);
    const worldLeverArm = rotateVector(orientation, nominal.leverArm);
    const innovation = this.filter.computeInnovation({
      terms: [
        { name: 'position', matrix: IDENTITY_MATRIX },
        { name: 'leverArm', matrix: negatedRotation },
      ],
      value: vec3.subtract([0, 0, 0], worldLeverArm, nominal.position) as Vec3,
      variance: (HAND_OFFSET_PER_SPEED * this.peakSpeed) ** 2 / this.integrals.durationSec,
    });
    this.filter.applyInnovation(innovation);
  }

  /** Moves the estimated errors from the filter into the nominal state. */
  private injectErrors(): void {
    const { mean } = this.filter;
    const { nominal } = this.strapdown;
    const { errors, rawGyroProbability } = estimateErrors(this.filter, nominal.gyroBias);
    this.isRawGyro = rawGyroProbability > MIN_RAW_GYRO_PROBABILITY;
    for (const name of STATE_NAMES) {
      vec3.add(nominal[name], nominal[name], errors[name]);
      vec3.subtract(mean[name], mean[name], errors[name]);
    }
    this.applyCorrection(setFromRotationVector([0, 0, 0, 1], nominal.attitude));
    vec3.zero(nominal.attitude);
    if (vec3.length(nominal.accelBias) > MAX_ACCEL_BIAS_M_PER_SEC2) {
      this.resetStates(['accelBias']);
    }
  }

  private levelCoarsely(): void {
    this.applyCorrection(this.leveler.takeCorrection());
    this.resetStates(['attitude', 'velocity', 'position']);
  }

  private resetStates(names: readonly StateName[]): void {
    for (const name of names) {
      vec3.zero(this.strapdown.nominal[name]);
      this.filter.resetState(name, PRIOR_COVARIANCE[name]);
    }
  }

  private applyCorrection(rotation: Quat): void {
    this.strapdown.rotateInWorld(rotation);
    this.onCorrection(rotation);
  }
}
