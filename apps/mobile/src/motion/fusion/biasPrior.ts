import { vec3 } from 'gl-matrix';

import { toRadians, ZERO_VECTOR } from '../quaternion';
import type { Vec3 } from '../types';
import { IDENTITY_MATRIX } from './algebra';
import { createRecord, type Innovation, type KalmanFilter } from './kalmanFilter';
import { STATE_NAMES, type StateName } from './state';

/** A gyroscope is calibrated by the system, only trimmed at the factory, or raw. */
const GYRO_CLASSES = [
  { probability: 0.65, biasVariance: toRadians(0.05) ** 2, isRaw: false },
  { probability: 0.33, biasVariance: toRadians(0.5) ** 2, isRaw: false },
  { probability: 0.02, biasVariance: toRadians(3) ** 2, isRaw: true },
];

export interface ErrorEstimate {
  errors: Record<StateName, Vec3>;
  rawGyroProbability: number;
}

/** For the measurement "the bias is `measuredBias`". */
export function computeBiasInnovation(
  filter: KalmanFilter<StateName>,
  nominalBias: Vec3,
  measuredBias: Vec3,
  variance: number,
): Innovation<StateName> {
  return filter.computeInnovation({
    terms: [{ name: 'gyroBias', matrix: IDENTITY_MATRIX }],
    value: vec3.subtract([0, 0, 0], measuredBias, nominalBias) as Vec3,
    variance,
  });
}

/**
 * The filter's mean under a Gaussian mixture prior on the bias. Gravity barely shows the bias
 * about the vertical, so under the filter's own wide prior its estimate would be noise, and the
 * heading would drift. The two horizontal axes show the gyroscope's class, which bounds the third.
 */
export function estimateErrors(filter: KalmanFilter<StateName>, nominalBias: Vec3): ErrorEstimate {
  const hypotheses = GYRO_CLASSES.map(({ probability, biasVariance, isRaw }) => {
    const innovation = computeBiasInnovation(filter, nominalBias, ZERO_VECTOR, biasVariance);
    return { innovation, isRaw, logWeight: Math.log(probability) + innovation.logLikelihood };
  });
  const errors = createRecord(STATE_NAMES, (name): Vec3 => [...filter.mean[name]]);
  let rawGyroProbability = 0;
  for (const { innovation, isRaw, logWeight } of hypotheses) {
    const weight =
      1 / hypotheses.reduce((sum, other) => sum + Math.exp(other.logWeight - logWeight), 0);
    for (const name of STATE_NAMES) {
      vec3.scaleAndAdd(errors[name], errors[name], innovation.meanChange[name], weight);
    }
    rawGyroProbability += isRaw ? weight : 0;
  }
  return { errors, rawGyroProbability };
}
