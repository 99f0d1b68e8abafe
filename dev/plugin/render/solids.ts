import { vec3 } from 'gl-matrix';

import type { Vec3 } from '@motion/types';

import { shadeSurface, type Color } from './lighting';
import {
  addScaled,
  divideCircle,
  getDirection,
  getUnitNormal,
  listCyclicPairs,
  subtract,
} from './vector';

export interface Face {
  vertices: [Vec3, Vec3, Vec3, ...Vec3[]];
  normal: Vec3;
  color: Color;
}

/** A convex solid, so its visible faces never overlap each other. */
export interface Solid {
  faces: Face[];
  vertices: Vec3[];
  center: Vec3;
  bottomM: number;
  topM: number;
}

function createSolid(polygons: Vec3[][], color: Color): Solid {
  const vertices = [...new Set(polygons.flat())];
  const center = vertices.reduce(
    (sum, vertex) => addScaled(sum, vertex, 1 / vertices.length),
    [0, 0, 0],
  );
  const faces = (polygons as Face['vertices'][]).map((polygon): Face => {
    const [first, second, third] = polygon;
    const normal = getUnitNormal(subtract(second, first), subtract(third, first));
    return { vertices: polygon, normal, color: shadeSurface(color, normal) };
  });
  const heights = vertices.map(([, y]) => y);
  return { faces, vertices, center, bottomM: Math.min(...heights), topM: Math.max(...heights) };
}

/** Each edge is a bottom and a top vertex; they run counter-clockwise seen from above. */
function createPrism(edges: [Vec3, Vec3][], color: Color): Solid {
  const sides = listCyclicPairs(edges).map(([[bottom, top], next]) => [bottom, ...next, top]);
  const topFace = edges.map(([, top]) => top);
  const bottomFace = edges.map(([bottom]) => bottom).reverse();
  return createSolid([...sides, topFace, bottomFace], color);
}

/** `base` is the centre of the bottom face. */
export function createBox(base: Vec3, [width, height, depth]: Vec3, color: Color): Solid {
  const [x, y, z] = base;
  function createEdge(signX: number, signZ: number): [Vec3, Vec3] {
    const bottom: Vec3 = [x + (signX * width) / 2, y, z + (signZ * depth) / 2];
    return [bottom, addScaled(bottom, [0, 1, 0], height)];
  }
  return createPrism(
    [createEdge(1, -1), createEdge(-1, -1), createEdge(-1, 1), createEdge(1, 1)],
    color,
  );
}

interface CylinderShape {
  radius: number;
  height: number;
  /** 0 makes a cone. */
  topRadius?: number;
  sideCount?: number;
}

export function createCylinder(base: Vec3, shape: CylinderShape, color: Color): Solid {
  const { radius, height, topRadius = radius, sideCount = 20 } = shape;
  const top = addScaled(base, [0, 1, 0], height);
  const edges = divideCircle(sideCount).map((azimuth): [Vec3, Vec3] => [
    addScaled(base, getDirection(azimuth), radius),
    addScaled(top, getDirection(azimuth), topRadius),
  ]);
  return createPrism(edges, color);
}

type Triangle = [Vec3, Vec3, Vec3];

function listIcosahedronFaces(): Triangle[] {
  const step = Math.PI / 5;
  const latitude = Math.atan(0.5);
  return divideCircle(5).flatMap((azimuth): Triangle[] => {
    const upper = getDirection(azimuth, latitude);
    const lower = getDirection(azimuth + step, -latitude);
    const nextUpper = getDirection(azimuth + 2 * step, latitude);
    const nextLower = getDirection(azimuth + 3 * step, -latitude);
    return [
      [[0, 1, 0], upper, nextUpper],
      [upper, lower, nextUpper],
      [lower, nextLower, nextUpper],
      [[0, -1, 0], nextLower, lower],
    ];
  });
}

function bisectArc(start: Vec3, end: Vec3): Vec3 {
  return vec3.slerp([0, 0, 0], start, end, 0.5) as Vec3;
}

function subdivideOnUnitSphere([a, b, c]: Triangle): Triangle[] {
  const [ab, bc, ca] = [bisectArc(a, b), bisectArc(b, c), bisectArc(c, a)];
  return [
    [a, ab, ca],
    [b, bc, ab],
    [c, ca, bc],
    [ab, bc, ca],
  ];
}

/** An 80-face sphere that rests on `base`. */
export function createIcosphere(base: Vec3, radius: number, color: Color): Solid {
  const center = addScaled(base, [0, 1, 0], radius);
  const polygons = listIcosahedronFaces()
    .flatMap(subdivideOnUnitSphere)
    .map((triangle) => triangle.map((direction) => addScaled(center, direction, radius)));
  return createSolid(polygons, color);
}
