import { getAngleBetween, multiply, toRadians } from '@motion/quaternion';
import type { Quat } from '@motion/types';

import { buildPan } from './messageBuilders';

export interface Transform {
  orientation: number[];
  position: number[];
}

/** Within 0.01° and 0.05 mm. */
export function expectTransform(actual: Transform, expected: Transform) {
  const angle = getAngleBetween(actual.orientation as Quat, expected.orientation as Quat);
  expect(Math.hypot(...actual.orientation)).toBeCloseTo(1, 3);
  expect(angle).toBeLessThan(toRadians(0.01));
  expect(actual.position).toEqual(expected.position.map((value) => expect.closeTo(value, 4)));
}

/** Checks that `actual` is `origin` turned left about the vertical axis. */
export function expectPanFrom(origin: Transform, actual: Transform, degrees: number) {
  const orientation = multiply(buildPan(degrees), origin.orientation as Quat);
  expectTransform(actual, { orientation, position: origin.position });
}
