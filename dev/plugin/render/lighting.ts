import { vec3 } from 'gl-matrix';

import type { Vec3 } from '@motion/types';

import { getDirection } from './vector';

/** Red, green and blue from 0 to 255. */
export type Color = Vec3;

/** A low evening sun to the left of the wide shot. */
export const SUN_DIRECTION = getDirection(1.95, 0.42);
export const HAZE_COLOR: Color = [246, 186, 150];
export const SHADOW_COLOR: Color = [46, 40, 88];

const SUN_TINT: Color = [0.66, 0.52, 0.26];
const SKY_TINT: Color = [0.46, 0.47, 0.64];
const HAZE_DISTANCE_M = 110;

export function mixColors(from: Color, to: Color, amount: number): Color {
  return vec3.lerp([0, 0, 0], from, to, amount) as Color;
}

export function formatColor(color: Color, alpha: number = 1): string {
  const channels = color.map((channel) => Math.min(255, Math.round(channel)));
  return `rgba(${channels.join(',')},${alpha.toFixed(3)})`;
}

export function applyHaze(color: Color, distanceM: number): Color {
  return mixColors(HAZE_COLOR, color, Math.exp(-distanceM / HAZE_DISTANCE_M));
}

/** `sunlight` and `skylight` are the fractions of each light that reach the surface. */
export function applyLight(color: Color, sunlight: number, skylight: number): Color {
  const light = vec3.scale([0, 0, 0], SKY_TINT, skylight);
  vec3.scaleAndAdd(light, light, SUN_TINT, sunlight);
  return vec3.multiply(light, light, color) as Color;
}

export function shadeSurface(color: Color, normal: Vec3): Color {
  const sunlight = Math.max(0, vec3.dot(normal, SUN_DIRECTION)) ** 0.7;
  // The uneven skylight keeps neighbouring faces apart on the shaded side.
  return applyLight(color, sunlight, 0.95 + 0.2 * normal[1] + 0.1 * normal[2]);
}
