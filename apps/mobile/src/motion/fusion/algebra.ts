import { mat3, quat } from 'gl-matrix';

import type { Quat, Vec3 } from '../types';

/** Column-major, as in gl-matrix. A tuple, because Float32Array is too coarse for a covariance. */
export type Mat3 = [...Vec3, ...Vec3, ...Vec3];

export function createDiagonal(x: number, y: number = x, z: number = x): Mat3 {
  return [x, 0, 0, 0, y, 0, 0, 0, z];
}

export const IDENTITY_MATRIX = createDiagonal(1);

const product = createDiagonal(0);

/** out += scale · left · right */
export function addProduct(out: Mat3, left: Mat3, right: Mat3, scale: number = 1): void {
  mat3.multiplyScalarAndAdd(out, out, mat3.multiply(product, left, right), scale);
}

/** Sets `out` to the rotation about `vector` by `scale · |vector|` radians. */
export function setFromRotationVector(out: Quat, vector: Vec3, scale: number = 1): Quat {
  const length = Math.sqrt(vector[0] ** 2 + vector[1] ** 2 + vector[2] ** 2);
  const halfAngle = (scale * length) / 2;
  const factor = length > 0 ? Math.sin(halfAngle) / length : 0;
  quat.set(out, vector[0] * factor, vector[1] * factor, vector[2] * factor, Math.cos(halfAngle));
  return out;
}

/** Sets `out` to the horizontal rotation vector that turns `direction` onto +Z. */
export function setLevelingVector(out: Vec3, direction: Vec3): Vec3 {
  const azimuth = Math.atan2(direction[1], direction[0]);
  const angle = Math.atan2(Math.hypot(direction[0], direction[1]), direction[2]);
  out[0] = angle * Math.sin(azimuth);
  out[1] = -angle * Math.cos(azimuth);
  out[2] = 0;
  return out;
}
