import { vec3 } from 'gl-matrix';

import { lerpVector } from '@motion/quaternion';
import type { Vec3 } from '@motion/types';

import { addScaled, getDirection } from './vector';

/** Red, green and blue from 0 to 255. */
export type Color = Vec3;

/** A low evening sun to the left of the wide shot. */
export const SUN_DIRECTION = getDirection(2.15, 0.44);

const HAZE_COLOR: Color = [246, 186, 150];
const SUN_TINT: Color = [0.52, 0.52, 0.25];
const SKY_TINT: Color = [0.6, 0.52, 0.68];
const HAZE_DISTANCE_M = 110;

export function formatColor(color: Color, alpha: number = 1): string {
  const channels = color.map((channel) => Math.min(255, Math.round(channel)));
  return `rgba(${channels.join(',')},${alpha.toFixed(3)})`;
}

export function applyHaze(color: Color, distanceM: number): Color {
  return lerpVector(HAZE_COLOR, color, Math.exp(-distanceM / HAZE_DISTANCE_M));
}

export function shadeSurface(color: Color, normal: Vec3): Color {
  const sunlight = Math.max(0, vec3.dot(normal, SUN_DIRECTION)) ** 0.8;
  // The uneven skylight keeps neighbouring faces apart on the shaded side.
  const skylight = 0.98 + 0.16 * normal[1] + 0.08 * (normal[2] - normal[0]);
  const light = addScaled(addScaled([0, 0, 0], SKY_TINT, skylight), SUN_TINT, sunlight);
  return vec3.multiply(light, light, color) as Color;
}
