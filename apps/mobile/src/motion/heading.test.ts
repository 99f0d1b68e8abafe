import { fromDegrees, toDegrees } from '../../../../test/support/motionScript';
import { getHeading } from './heading';

test.each([0, 45, -80, -87, -90, -94, 87, 90, 94])(
  'the heading at a tilt of %i° is the pan',
  (tiltDeg) => {
    expect(toDegrees(getHeading(fromDegrees(70, tiltDeg))).pan).toBeCloseTo(70);
  },
);

test('roll does not change the heading of a camera that is not vertical', () => {
  expect(toDegrees(getHeading(fromDegrees(-120, 30, 90))).pan).toBeCloseTo(-120);
});
