import { fromDegrees, toDegrees } from '../../../../test/support/motionScript';
import { KeySampler, type LensValues } from './keySampler';
import type { TimedPose } from './pose';
import type { Quat } from './types';

const START_TIME_SEC = 0.01;

// A pan of 10°/s and a zoom of 6 mm/s.
function getPose(timeSec: number): TimedPose {
  return { timeSec, orientation: fromDegrees(10 * timeSec), position: [0, 0, 0] };
}

function getLens(timeSec: number): LensValues {
  return [35 + 6 * timeSec, 2.8, 5];
}

function sampleKeys(fps: number, maxDurationSec: number) {
  const sampler = new KeySampler({
    startTimeSec: START_TIME_SEC,
    fps,
    maxDurationSec,
    initialPose: getPose(0),
    initialLens: getLens(0),
  });
  return Array.from({ length: 180 }, (_, index) => (index + 1) / 60).flatMap((timeSec) =>
    sampler.addPose(getPose(timeSec), getLens(timeSec)),
  );
}

test.each([24, 24000 / 1001, 60, 240])(
  'at %f fps, key i is the pose i / fps after the press',
  (fps) => {
    const panAngles = sampleKeys(fps, 2).map((key) => toDegrees(key.slice(0, 4) as Quat).pan);
    const expected = Array.from({ length: Math.floor(2 * fps) + 1 }, (_, index) =>
      expect.closeTo(10 * (START_TIME_SEC + index / fps), 4),
    );
    expect(panAngles).toEqual(expected);
  },
);

test('a zoom is interpolated like the pose', () => {
  expect(sampleKeys(24, 2)[24]![7]).toBeCloseTo(35 + 6 * 1.01);
});

test('a lens value that does not change is identical in every key', () => {
  expect(new Set(sampleKeys(25, 2).map((key) => key[8]))).toEqual(new Set([2.8]));
});
