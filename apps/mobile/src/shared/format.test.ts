import { formatBalance } from './format';

test.each([
  [30, '30 s'],
  [19.96, '20 s'],
  [10.4, '10 s'],
  [9.999, '9.9 s'],
  [2.3, '2.3 s'],
  [0.999, '0.9 s'],
  [0, '0.0 s'],
])('a balance of %f is shown as %s', (seconds, expected) => {
  expect(formatBalance(seconds)).toBe(expected);
});
