import { vec2, vec3 } from 'gl-matrix';

import type { Quat, Vec3 } from '../types';
import { setFromRotationVector, setLevelingVector } from './algebra';
import { GRAVITY_M_PER_SEC2 } from './state';

const FORCE_AT_REST: Vec3 = [0, 0, GRAVITY_M_PER_SEC2];
const AVERAGING_SEC = 2;
const LEVELING_SEC = 0.6;
/** The time that the Kalman filter needs to learn a raw gyroscope's bias in motion. */
const CONVERGENCE_SEC = 15;
/** A weaker force, as in free fall, has no usable direction. */
const MIN_FORCE = 0.05 * GRAVITY_M_PER_SEC2;

// An operator's motion cannot cause these errors of the mean force, so they show a lost tilt.
/** 20°, or a velocity change of 7 m/s. */
const MAX_FORCE_ERROR = 0.35 * GRAVITY_M_PER_SEC2;
/** 4° for several seconds. */
const MAX_SUSTAINED_FORCE_ERROR = 0.07 * GRAVITY_M_PER_SEC2;
/** 0.6°, beyond two standard deviations of the force. */
const MAX_STEADY_FORCE_ERROR = 0.01 * GRAVITY_M_PER_SEC2;

/**
 * Finds the tilt from the mean specific force when its error is outside the Kalman filter's
 * model: at the start, after a gap, and after the gyroscope has missed a turn.
 */
export class Leveler {
  private readonly meanForce: Vec3 = [0, 0, 0];
  /** The running mean of `meanForce`. */
  private readonly sustainedForce: Vec3 = [0, 0, 0];
  private forceVariance = 0;
  private averagedSec = 0;
  /** Since the tilt was last lost. */
  private elapsedSec = 0;

  constructor(private readonly onTiltLost: () => void) {}

  restartAt(worldForce: Vec3): void {
    vec3.copy(this.meanForce, worldForce);
    this.averagedSec = 0;
    this.elapsedSec = 0;
  }

  addForce(worldForce: Vec3, durationSec: number): void {
    const { meanForce, sustainedForce } = this;
    this.averagedSec = Math.min(AVERAGING_SEC, this.averagedSec + durationSec);
    const weight = durationSec / this.averagedSec;
    vec3.lerp(meanForce, meanForce, worldForce, weight);
    vec3.lerp(sustainedForce, sustainedForce, meanForce, weight);
    const squaredDeviation = vec3.squaredDistance(worldForce, meanForce);
    this.forceVariance += weight * (squaredDeviation - this.forceVariance);

    this.elapsedSec += durationSec;
    if (!this.isActive() && this.hasLostTilt()) {
      this.elapsedSec = 0;
      this.onTiltLost();
    }
  }

  isActive(): boolean {
    return this.elapsedSec < LEVELING_SEC;
  }

  /** The world rotation that levels the estimate. The caller must apply it. */
  takeCorrection(): Quat {
    const { meanForce } = this;
    const rotation: Quat = [0, 0, 0, 1];
    if (vec3.length(meanForce) > MIN_FORCE) {
      setFromRotationVector(rotation, setLevelingVector([0, 0, 0], meanForce));
      vec3.transformQuat(meanForce, meanForce, rotation);
    }
    vec3.copy(this.sustainedForce, meanForce);
    return rotation;
  }

  /** vec2.length gives a force's horizontal part. */
  private hasLostTilt(): boolean {
    const { forceVariance, meanForce, sustainedForce } = this;
    const hasConverged = this.elapsedSec > CONVERGENCE_SEC;
    return (
      vec3.distance(meanForce, FORCE_AT_REST) > MAX_FORCE_ERROR ||
      (hasConverged && vec2.length(sustainedForce) > MAX_SUSTAINED_FORCE_ERROR) ||
      vec2.length(meanForce) > MAX_STEADY_FORCE_ERROR + 2 * Math.sqrt(forceVariance)
    );
  }
}
