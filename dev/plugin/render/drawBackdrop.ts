import { lerpVector } from '@motion/quaternion';

import { DISTANT_LAYERS } from './distantScenery';
import { GRID_LINES, SHADOWS } from './floorMarkings';
import { applyHaze, formatColor, type Color } from './lighting';
import { addScaled } from './vector';
import type { Viewport } from './viewport';

const HORIZON_COLOR: Color = [255, 204, 140];
const LOW_SKY_COLOR: Color = [226, 160, 160];
const ZENITH_COLOR: Color = [30, 66, 140];
const NEAR_FLOOR_COLOR: Color = [122, 92, 112];
const FAR_FLOOR_COLOR: Color = [222, 156, 124];
const GRID_STYLE = formatColor([255, 236, 214], 0.4);
const SHADOW_STYLE = formatColor([56, 42, 96], 0.4);
const FLOOR_FADE_DISTANCE_M = 9;

function getSkyStyle(elevationSine: number): string {
  const glow = Math.exp(-((elevationSine / 0.2) ** 2));
  const warmth = 1 / (1 + (elevationSine / 0.27) ** 2.6);
  return formatColor(
    lerpVector(ZENITH_COLOR, lerpVector(LOW_SKY_COLOR, HORIZON_COLOR, glow), warmth),
  );
}

function getFloorHazeStyle(distanceM: number): string {
  const opacity = 1 - Math.exp(-distanceM / FLOOR_FADE_DISTANCE_M);
  return formatColor(applyHaze(FAR_FLOOR_COLOR, distanceM), opacity);
}

/** Draws everything behind the props: the floor, the sky and the shadows. */
export function drawBackdrop(viewport: Viewport): void {
  viewport.fillCanvas(formatColor(NEAR_FLOOR_COLOR));
  viewport.tracePolygons(GRID_LINES);
  viewport.context.strokeStyle = GRID_STYLE;
  viewport.context.stroke();
  // Covering the grid with haze is several times faster than stroking it with a gradient.
  viewport.fillByElevation((elevationSine) =>
    elevationSine < 0
      ? getFloorHazeStyle(viewport.getFloorDistance(elevationSine))
      : getSkyStyle(elevationSine),
  );
  for (const { polygons, style } of DISTANT_LAYERS) {
    const worldPolygons = polygons.map((directions) =>
      directions.map((direction) => addScaled(viewport.camera.position, direction, 1)),
    );
    viewport.fillPolygons(worldPolygons, style);
  }
  viewport.fillPolygons(SHADOWS, SHADOW_STYLE);
}
