import { createIntegerScale, createLogarithmicScale } from './sliderScale';

const RANGES = [
  [10, 300],
  [1.2, 22],
  [0.1, 100],
  [0.1, 10],
] as const;

test('the middle of a logarithmic scale is the geometric mean', () => {
  expect(createLogarithmicScale(0.1, 10).toValue(0.5)).toBe(1);
});

test.each(RANGES)(
  'dragging past the ends of %f to %f gives exactly those ends',
  (minimum, maximum) => {
    const scale = createLogarithmicScale(minimum, maximum);
    expect([scale.toValue(-1), scale.toValue(2)]).toEqual([minimum, maximum]);
  },
);

test.each(RANGES)('50 steps lead from %f to %f', (minimum, maximum) => {
  const scale = createLogarithmicScale(minimum, maximum);
  const finalValue = Array.from({ length: 50 }).reduce<number>(
    (value) => scale.stepValue(value, 1),
    minimum,
  );
  expect(finalValue).toBe(maximum);
});

test("a host's value of 0 lies at the start of a logarithmic scale", () => {
  expect(createLogarithmicScale(0.1, 100).toFraction(0)).toBe(0);
});

test('a range of one frame has a finite position', () => {
  expect(createIntegerScale(7, 7).toFraction(7)).toBe(0);
});
