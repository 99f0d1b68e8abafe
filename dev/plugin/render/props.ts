import type { Vec3 } from '@motion/types';

import type { Color } from './lighting';
import { createBox, createCylinder, createIcosphere, type Solid } from './solids';
import { addScaled, getDirection } from './vector';

const IVORY: Color = [244, 232, 226];
const AMBER: Color = [255, 182, 58];
const CORAL: Color = [232, 112, 88];
const TEAL: Color = [44, 148, 158];
const PINE: Color = [52, 118, 104];
const BARK: Color = [104, 72, 62];

const TREE_COUNT = 34;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Solids that stand together. Props are far enough apart to be sorted by `position`. */
export interface Prop {
  position: Vec3;
  solids: Solid[];
}

function createProp(x: number, z: number, solids: Solid[]): Prop {
  return { position: [x, 1.5, z], solids };
}

function createSculpture(x: number, z: number): Prop {
  return createProp(x, z, [
    createCylinder([x, 0, z], { radius: 1.35, height: 0.16, sideCount: 40 }, IVORY),
    createCylinder([x, 0.16, z], { radius: 0.5, height: 0.84 }, IVORY),
    createCylinder([x, 1, z], { radius: 0.6, height: 0.1 }, IVORY),
    createIcosphere([x, 1.1, z], 0.58, AMBER),
  ]);
}

function createGate(x: number, z: number, color: Color): Prop {
  return createProp(x, z, [
    createBox([x - 1.7, 0, z], [0.7, 3.7, 0.8], color),
    createBox([x + 1.7, 0, z], [0.7, 3.7, 0.8], color),
    createBox([x, 3.7, z], [4.7, 0.65, 1], color),
  ]);
}

function createStairs(x: number, z: number, color: Color): Prop {
  const steps = [0, 1, 2, 3, 4].map((index) =>
    createBox([x + index * 0.25, index * 0.32, z], [3 - index * 0.5, 0.32, 1.5], color),
  );
  return createProp(x, z, [...steps, createIcosphere([x + 1, 1.6, z], 0.36, IVORY)]);
}

function createColumn(x: number, z: number, height: number): Prop {
  return createProp(x, z, [
    createBox([x, 0, z], [0.9, 0.2, 0.9], IVORY),
    createCylinder([x, 0.2, z], { radius: 0.34, topRadius: 0.28, height, sideCount: 14 }, IVORY),
    createBox([x, 0.2 + height, z], [0.8, 0.18, 0.8], IVORY),
  ]);
}

function createPyramid(x: number, z: number, radius: number, color: Color): Prop {
  const shape = { radius, topRadius: 0, height: radius * 1.3, sideCount: 4 };
  return createProp(x, z, [createCylinder([x, 0, z], shape, color)]);
}

function createCubeStack(x: number, z: number, size: number, color: Color): Prop {
  return createProp(x, z, [
    createBox([x, 0, z], [size, size, size], color),
    createBox([x - size / 8, size, z], [size / 2, size / 2, size / 2], IVORY),
  ]);
}

/** Trees lie on a sunflower spiral, which scatters them evenly without randomness. */
function createTree(index: number): Prop {
  const [x, , z] = addScaled(
    [0, 0, 3],
    getDirection(0.33 + index * GOLDEN_ANGLE),
    24 + index * 0.8,
  );
  const height = 4.4 + 1.2 * Math.sin(index * 1.7);
  const crown = { radius: height / 4, topRadius: 0, height, sideCount: 7 };
  return createProp(x, z, [
    createCylinder([x, 0, z], { radius: 0.17, height: 0.7, sideCount: 5 }, BARK),
    createCylinder([x, 0.7, z], crown, PINE),
  ]);
}

/** Trees there would clutter the outline of the gate and the columns in the wide shot. */
function isBehindGate({ position: [x, , z] }: Prop): boolean {
  const azimuth = Math.atan2(-x, -z);
  return azimuth > -0.1 && azimuth < 1.02;
}

export const PROPS: Prop[] = [
  createSculpture(0, 0),
  createGate(-0.9, -3.8, CORAL),
  createStairs(4.6, -2.4, TEAL),
  createColumn(-5.6, -0.6, 3),
  createColumn(-5.6, -3.8, 3),
  createColumn(-5.6, -7, 3),
  createPyramid(-1.6, 4.1, 0.6, TEAL),
  createCubeStack(3, 3.4, 0.56, CORAL),
  // These are outside both cameras' first views, so that every pan finds something.
  createPyramid(12, 3, 2.4, AMBER),
  createCubeStack(11, 11.5, 1.7, TEAL),
  createColumn(9, 17, 3.6),
  createGate(2.6, 20.5, TEAL),
  createPyramid(-3.5, 17.5, 1.6, CORAL),
  createStairs(-7.5, 11.5, CORAL),
  createCubeStack(-11, 4.5, 1.8, AMBER),
  ...Array.from({ length: TREE_COUNT }, (_, index) => createTree(index)).filter(
    (tree) => !isBehindGate(tree),
  ),
];
