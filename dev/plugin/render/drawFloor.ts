import { vec3 } from 'gl-matrix';

import type { Vec3 } from '@motion/types';

import { getFloorDistance } from './drawBackdrop';
import { formatColor, SHADOW_COLOR, SUN_DIRECTION, type Color } from './lighting';
import { PROPS } from './props';
import type { Solid } from './solids';
import { addScaled, divideCircle, getDirection } from './vector';
import type { Viewport } from './viewport';

const GRID_EXTENT_M = 36;
const GRID_COLOR: Color = [255, 236, 214];

const GRID_LINES = Array.from({ length: 2 * GRID_EXTENT_M + 1 }).flatMap((_, index): Vec3[][] => {
  const offset = index - GRID_EXTENT_M;
  return [
    [
      [offset, 0, -GRID_EXTENT_M],
      [offset, 0, GRID_EXTENT_M],
    ],
    [
      [-GRID_EXTENT_M, 0, offset],
      [GRID_EXTENT_M, 0, offset],
    ],
  ];
});

/** The convex hull of the solid's vertices on the floor: the extreme one in each direction. */
function castShadow({ vertices }: Solid): Vec3[] {
  const points = vertices.map((vertex) =>
    addScaled(vertex, SUN_DIRECTION, -vertex[1] / SUN_DIRECTION[1]),
  );
  const hull = divideCircle(90).map((azimuth) => {
    const direction = getDirection(azimuth);
    return points.reduce((best, point) =>
      vec3.dot(point, direction) > vec3.dot(best, direction) ? point : best,
    );
  });
  return [...new Set(hull)];
}

const SHADOWS = PROPS.flatMap(({ solids }) => solids.map(castShadow));

/** Draws the grid and the shadows. `getOpacity` receives the distance to the floor. */
export function drawFloorMarkings(
  viewport: Viewport,
  getOpacity: (distanceM: number) => number,
): void {
  function createFade(color: Color, alpha: number, fadeDistanceM: number): CanvasGradient {
    return viewport.createElevationGradient((elevationSine) => {
      const distanceM = getFloorDistance(viewport, elevationSine);
      const visibility = Math.exp(-((distanceM / fadeDistanceM) ** 2));
      return formatColor(color, alpha * visibility * getOpacity(distanceM));
    });
  }

  viewport.tracePolygons(GRID_LINES);
  viewport.context.strokeStyle = createFade(GRID_COLOR, 0.3, 18);
  viewport.context.stroke();
  viewport.fillPolygons(SHADOWS, createFade(SHADOW_COLOR, 0.46, 60));
}
