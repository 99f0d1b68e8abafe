import type { Vec3 } from '../types';
import { createDiagonal, IDENTITY_MATRIX, type Mat3 } from './algebra';
import { KalmanFilter } from './kalmanFilter';

/** Maps (x, y, z) to (z, x, y). It is not symmetric, so a missing transpose shows. */
const AXIS_CYCLE: Mat3 = [0, 1, 0, 0, 0, 1, 1, 0, 0];

function createFilter() {
  const filter = new KalmanFilter(['position', 'velocity']);
  filter.addNoise('position', 1);
  filter.addNoise('velocity', 2);
  const computeInnovation = (value: Vec3) =>
    filter.computeInnovation({
      terms: [{ name: 'position', matrix: IDENTITY_MATRIX }],
      value,
      variance: 1,
    });
  return { filter, computeInnovation };
}

function expectVector(actual: Vec3, expected: Vec3) {
  expect(actual).toEqual(expected.map((value) => expect.closeTo(value, 12)));
}

test('a prior and measurements of equal variance are averaged', () => {
  const { filter, computeInnovation } = createFilter();
  filter.applyInnovation(computeInnovation([3, 0, 6]));
  filter.applyInnovation(computeInnovation([6, 3, 0]));
  expectVector(filter.mean.position, [3, 1, 2]);
});

test('a measurement corrects the state that was propagated into the measured one', () => {
  const { filter, computeInnovation } = createFilter();
  filter.propagateState('position', AXIS_CYCLE, 'velocity');
  filter.applyInnovation(computeInnovation([4, 8, 12]));
  expectVector(filter.mean.position, [3, 6, 9]);
  expectVector(filter.mean.velocity, [4, 6, 2]);
});

test('a reset state is independent of the others', () => {
  const { filter, computeInnovation } = createFilter();
  filter.propagateState('position', AXIS_CYCLE, 'velocity');
  filter.resetState('position', createDiagonal(1));
  expectVector(computeInnovation([4, 8, 12]).meanChange.velocity, [0, 0, 0]);
});

test('the innovation has the Gaussian distance and likelihood', () => {
  const { squaredDistance, logLikelihood } = createFilter().computeInnovation([2, 0, 4]);
  expect(squaredDistance).toBeCloseTo(10, 12);
  expect(logLikelihood).toBeCloseTo(-(10 + Math.log(8)) / 2, 12);
});
