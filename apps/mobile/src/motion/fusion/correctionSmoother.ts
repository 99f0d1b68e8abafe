import { quat, vec3 } from 'gl-matrix';

import { clamp } from '@shared/math';

import { invert, toRadians } from '../quaternion';
import type { Quat, Vec3 } from '../types';
import { setFromRotationVector, setLevelingVector } from './algebra';

const WORLD_UP: Vec3 = [0, 0, 1];
const TIME_CONSTANT_SEC = 0.2;
const MAX_TILT_RAD_PER_SEC = toRadians(60);
/** The heading is corrected by at most this fraction of the phone's own turning. */
const MAX_HEADING_FRACTION = 0.02;
/** Sensor noise and the slowest pans are below this rate, and hide no correction. */
const MIN_MASKING_RAD_PER_SEC = toRadians(2);
/** An old heading error has become part of the operator's framing, so its correction expires. */
const HEADING_EXPIRY_SEC = 20;

/** Holds back the estimate's corrections and releases them gradually, so none shows as a step. */
export class CorrectionSmoother {
  /** The world rotation from the estimate to the output. */
  readonly offset: Quat = [0, 0, 0, 1];
  /** Not the offset's own heading, which large tilt corrections change as they compose. */
  private pendingHeadingRad = 0;
  private readonly tilt: Vec3 = [0, 0, 0];
  private readonly turn: Quat = [0, 0, 0, 1];

  deferCorrection(correction: Quat): void {
    quat.multiply(this.offset, this.offset, invert(correction));
    quat.normalize(this.offset, this.offset);
    this.pendingHeadingRad += 2 * Math.asin(correction[2]);
  }

  releaseCorrections(durationSec: number, angularSpeed: number): void {
    const fraction = 1 - Math.exp(-durationSec / TIME_CONSTANT_SEC);
    const maskingAngle = Math.max(0, angularSpeed - MIN_MASKING_RAD_PER_SEC) * durationSec;
    this.releaseTilt(fraction, MAX_TILT_RAD_PER_SEC * durationSec);
    this.releaseHeading(fraction, MAX_HEADING_FRACTION * maskingAngle);
    this.pendingHeadingRad *= 1 - durationSec / HEADING_EXPIRY_SEC;
  }

  private releaseTilt(fraction: number, maxAngle: number): void {
    const { offset, tilt, turn } = this;
    vec3.transformQuat(tilt, WORLD_UP, offset);
    const angle = vec3.length(setLevelingVector(tilt, tilt));
    const scale = angle * fraction > maxAngle ? maxAngle / angle : fraction;
    quat.multiply(offset, setFromRotationVector(turn, tilt, scale), offset);
  }

  private releaseHeading(fraction: number, maxAngle: number): void {
    const { offset, turn } = this;
    const angle = clamp(this.pendingHeadingRad * fraction, -maxAngle, maxAngle);
    this.pendingHeadingRad -= angle;
    quat.multiply(offset, quat.setAxisAngle(turn, WORLD_UP, angle), offset);
  }
}
