import type { Vec3 } from '@motion/types';

import { applyHaze, formatColor, mixColors, SUN_DIRECTION, type Color } from './lighting';
import { addScaled, divideCircle, getDirection, getUnitNormal, listCyclicPairs } from './vector';
import type { Viewport } from './viewport';

const HORIZON_COLOR: Color = [255, 204, 140];
const LOW_SKY_COLOR: Color = [226, 160, 160];
const ZENITH_COLOR: Color = [30, 66, 140];
const NEAR_GROUND_COLOR: Color = [122, 92, 112];
const FAR_GROUND_COLOR: Color = [218, 152, 122];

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

const DISTANT_LAYERS = [
  createSunDisc(0.12, 0.08),
  createSunDisc(0.075, 0.16),
  createSunDisc(0.042, 1),
  ...divideCircle(11).map(createCloud),
  createRidge(58, 0.115, [214, 152, 152]),
  createRidge(71, 0.065, [186, 134, 150]),
  createRidge(89, 0.028, [164, 122, 144]),
];

/** The distance at which a view ray meets the floor; infinite if it never does. */
export function getFloorDistance({ camera }: Viewport, elevationSine: number): number {
  return elevationSine < 0 ? Math.abs(camera.position[1] / elevationSine) : Infinity;
}

function getBackdropColor(viewport: Viewport, elevationSine: number): Color {
  if (elevationSine >= 0) {
    const lowColor = mixColors(
      LOW_SKY_COLOR,
      HORIZON_COLOR,
      Math.exp(-((elevationSine / 0.2) ** 2)),
    );
    return mixColors(ZENITH_COLOR, lowColor, 1 / (1 + (elevationSine / 0.27) ** 2.6));
  }
  const distanceM = getFloorDistance(viewport, elevationSine);
  const groundColor = mixColors(FAR_GROUND_COLOR, NEAR_GROUND_COLOR, Math.exp(-distanceM / 9));
  return applyHaze(groundColor, distanceM);
}

export function drawBackdrop(viewport: Viewport): void {
  const { context, width, height } = viewport;
  context.fillStyle = viewport.createElevationGradient((elevationSine) =>
    formatColor(getBackdropColor(viewport, elevationSine)),
  );
  context.fillRect(0, 0, width, height);
}

export function drawDistantScenery(viewport: Viewport): void {
  for (const { polygons, style } of DISTANT_LAYERS) {
    const worldPolygons = polygons.map((directions) =>
      directions.map((direction) => addScaled(viewport.camera.position, direction, 1)),
    );
    viewport.fillPolygons(worldPolygons, style);
  }
}
