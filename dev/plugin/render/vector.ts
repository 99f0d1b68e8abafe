import { vec3 } from 'gl-matrix';

import type { Vec3 } from '@motion/types';

// gl-matrix writes into an output argument; these return new tuples instead.

export function addScaled(base: Vec3, offset: Vec3, scale: number): Vec3 {
  return vec3.scaleAndAdd([0, 0, 0], base, offset, scale) as Vec3;
}

export function subtract(first: Vec3, second: Vec3): Vec3 {
  return addScaled(first, second, -1);
}

export function normalize(vector: Vec3): Vec3 {
  return vec3.normalize([0, 0, 0], vector) as Vec3;
}

export function getUnitNormal(first: Vec3, second: Vec3): Vec3 {
  return normalize(vec3.cross([0, 0, 0], first, second) as Vec3);
}

/** The unit vector `azimuth` radians left of −Z and `elevation` radians above the horizon. */
export function getDirection(azimuth: number, elevation: number = 0): Vec3 {
  const horizontal = Math.cos(elevation);
  return [-Math.sin(azimuth) * horizontal, Math.sin(elevation), -Math.cos(azimuth) * horizontal];
}

/** `count` angles in radians, evenly spaced around a circle. */
export function divideCircle(count: number): number[] {
  return Array.from({ length: count }, (_, index) => (2 * Math.PI * index) / count);
}

/** Pairs each item with the next, and the last with the first. */
export function listCyclicPairs<Item>(items: Item[]): [Item, Item][] {
  return items.map((item, index) => [item, items[(index + 1) % items.length] as Item]);
}
