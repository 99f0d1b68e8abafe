import { vec3 } from 'gl-matrix';

import { clamp } from '@shared/math';

import { getHeading } from './heading';
import {
  IDENTITY,
  invert,
  lerpVector,
  multiply,
  rotateVector,
  slerp,
  ZERO_VECTOR,
} from './quaternion';
import type { Quat, TrackerSample, Vec3 } from './types';

/** A longer step between two AR frames is a relocalization, not a movement of the hand. */
const MAX_STEP_M = 0.3;
/** AR frames lag the gyroscope, so the heading offset is averaged over this many. */
const ALIGNMENT_WINDOW_SAMPLES = 120;
/** The slowest AR frame interval. Interpolating over it keeps 60 Hz positions continuous. */
const INTERPOLATION_SEC = 1 / 30;

/**
 * Sums the AR tracker's steps in the gyro filter's world. Summing steps, instead of using
 * absolute positions, means that gaining or losing tracking never moves the camera.
 */
export class PositionIntegrator {
  private previousSample: TrackerSample | null = null;
  private trackerToWorld: Quat = IDENTITY;
  private alignmentSampleCount = 0;
  private startPosition: Vec3 = ZERO_VECTOR;
  private targetPosition: Vec3 = ZERO_VECTOR;
  private startTimeSec = 0;

  /** `deviceOrientation` is the gyro filter's estimate at `timeSec`, Y up. */
  addSample(sample: TrackerSample | null, deviceOrientation: Quat, timeSec: number): void {
    const previousSample = this.previousSample;
    this.previousSample = sample;
    if (!sample) {
      this.alignmentSampleCount = 0;
      return;
    }
    this.updateAlignment(sample, deviceOrientation);
    if (!previousSample) {
      return;
    }
    const step = vec3.subtract([0, 0, 0], sample.position, previousSample.position) as Vec3;
    if (vec3.length(step) > MAX_STEP_M) {
      this.alignmentSampleCount = 0;
      return;
    }
    const worldStep = rotateVector(this.trackerToWorld, step);
    this.startPosition = this.getPosition(timeSec);
    this.startTimeSec = timeSec;
    this.targetPosition = vec3.add([0, 0, 0], this.targetPosition, worldStep) as Vec3;
  }

  getPosition(timeSec: number): Vec3 {
    const fraction = (timeSec - this.startTimeSec) / INTERPOLATION_SEC;
    return lerpVector(this.startPosition, this.targetPosition, clamp(fraction, 0, 1));
  }

  private updateAlignment(sample: TrackerSample, deviceOrientation: Quat): void {
    const measured = getHeading(multiply(deviceOrientation, invert(sample.orientation)));
    this.alignmentSampleCount = Math.min(this.alignmentSampleCount + 1, ALIGNMENT_WINDOW_SAMPLES);
    this.trackerToWorld = slerp(this.trackerToWorld, measured, 1 / this.alignmentSampleCount);
  }
}
