import { quat, vec3 } from 'gl-matrix';

import type { Quat, Vec3 } from './types';

// gl-matrix writes into plain tuples here: its default Float32Array loses precision and
// serializes as an object.

export const IDENTITY: Quat = [0, 0, 0, 1];
export const ZERO_VECTOR: Vec3 = [0, 0, 0];

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function multiply(...factors: Quat[]): Quat {
  const product: Quat = [0, 0, 0, 1];
  for (const factor of factors) {
    quat.multiply(product, product, factor);
  }
  return product;
}

/** `rotation` must have unit length. */
export function invert(rotation: Quat): Quat {
  return quat.conjugate([0, 0, 0, 1], rotation) as Quat;
}

export function rotateVector(rotation: Quat, vector: Vec3): Vec3 {
  return vec3.transformQuat([0, 0, 0], vector, rotation) as Vec3;
}

/** Follows the shorter arc and stays in the hemisphere of `from`. */
export function slerp(from: Quat, to: Quat, fraction: number): Quat {
  const result = quat.slerp([0, 0, 0, 1], from, to, fraction);
  return quat.normalize(result, result) as Quat;
}

export function lerpVector(from: Vec3, to: Vec3, fraction: number): Vec3 {
  return vec3.lerp([0, 0, 0], from, to, fraction) as Vec3;
}

/** pan (Y, positive left) · tilt (X, positive up) · roll (Z), in radians. */
export function fromPanTiltRoll(panRad: number, tiltRad: number, rollRad: number): Quat {
  const rotation: Quat = [0, 0, 0, 1];
  quat.rotateY(rotation, rotation, panRad);
  quat.rotateX(rotation, rotation, tiltRad);
  quat.rotateZ(rotation, rotation, rollRad);
  return rotation;
}

/** The inverse of fromPanTiltRoll, with the tilt in ±π/2. At exactly ±π/2 the roll is 0. */
export function toPanTiltRoll(rotation: Quat): [panRad: number, tiltRad: number, rollRad: number] {
  const right = rotateVector(rotation, [1, 0, 0]);
  const up = rotateVector(rotation, [0, 1, 0]);
  const back = rotateVector(rotation, [0, 0, 1]);
  const horizontalLength = Math.hypot(back[0], back[2]);
  const tiltRad = Math.atan2(-back[1], horizontalLength);
  if (horizontalLength < 1e-7) {
    return [Math.atan2(-right[2], right[0]), tiltRad, 0];
  }
  return [Math.atan2(back[0], back[2]), tiltRad, Math.atan2(right[1], up[1])];
}

/** In radians. atan2 stays accurate for small angles, where acos of the dot product does not. */
export function getAngleBetween(first: Quat, second: Quat): number {
  const [x, y, z, w] = multiply(invert(first), second);
  return 2 * Math.atan2(Math.hypot(x, y, z), Math.abs(w));
}
