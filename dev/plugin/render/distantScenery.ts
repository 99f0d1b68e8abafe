import type { Vec3 } from '@motion/types';

import { formatColor, SUN_DIRECTION, type Color } from './lighting';
import { addScaled, divideCircle, getDirection, getUnitNormal, listCyclicPairs } from './vector';

/** Polygons of view directions: they are infinitely far away and show no parallax. */
interface DistantLayer {
  polygons: Vec3[][];
  style: string;
}

function createRidge(peakCount: number, maxElevation: number, color: Color): DistantLayer {
  const edges = divideCircle(peakCount).map((azimuth, index): [Vec3, Vec3] => {
    const swell = Math.sin(azimuth * 5 + peakCount);
    const elevation = maxElevation * (0.55 + 0.27 * swell + 0.18 * Math.sin(index ** 2));
    return [getDirection(azimuth, -0.002), getDirection(azimuth, elevation)];
  });
  const polygons = listCyclicPairs(edges).map(([[foot, peak], next]) => [foot, ...next, peak]);
  return { polygons, style: formatColor(color) };
}

function createEllipse(center: Vec3, halfWidth: number, halfHeight: number): Vec3[] {
  const right = getUnitNormal(center, [0, 1, 0]);
  const up = getUnitNormal(right, center);
  return divideCircle(40).map((angle) =>
    addScaled(
      addScaled(center, right, halfWidth * Math.cos(angle)),
      up,
      halfHeight * Math.sin(angle),
    ),
  );
}

function createSunDisc(radius: number, alpha: number): DistantLayer {
  const polygons = [createEllipse(SUN_DIRECTION, radius, radius)];
  return { polygons, style: formatColor([255, 240, 200], alpha) };
}

function createCloud(azimuth: number, index: number): DistantLayer {
  const elevation = 0.3 + 0.16 * Math.sin(index * 2.4 - 0.6);
  const size = 0.05 + 0.22 * elevation;
  const polygons = [
    createEllipse(getDirection(azimuth, elevation), size, size * 0.07),
    createEllipse(
      getDirection(azimuth + size * 0.45, elevation + size * 0.09),
      size * 0.7,
      size * 0.07,
    ),
  ];
  return { polygons, style: formatColor([255, 218, 196], 0.4) };
}

export const DISTANT_LAYERS = [
  createSunDisc(0.12, 0.08),
  createSunDisc(0.075, 0.16),
  createSunDisc(0.042, 1),
  ...divideCircle(11).map(createCloud),
  createRidge(58, 0.115, [214, 152, 152]),
  createRidge(71, 0.065, [186, 134, 150]),
  createRidge(89, 0.028, [164, 122, 144]),
];
