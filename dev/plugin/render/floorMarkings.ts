import { vec3 } from 'gl-matrix';

import type { Vec3 } from '@motion/types';

import { SUN_DIRECTION } from './lighting';
import { PROPS } from './props';
import type { Solid } from './solids';
import { addScaled, divideCircle, getDirection } from './vector';

const GRID_EXTENT_M = 30;

export const GRID_LINES = Array.from({ length: 2 * GRID_EXTENT_M + 1 }).flatMap(
  (_, index): Vec3[][] => {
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
  },
);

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

export const SHADOWS = PROPS.flatMap(({ solids }) => solids.map(castShadow));
