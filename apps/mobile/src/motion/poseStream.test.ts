import fc from 'fast-check';

import {
  fromDegrees,
  getAngleDeg,
  MotionScript,
  toDegrees,
} from '../../../../test/support/motionScript';
import type { MotionSettings } from './constraints';
import type { TimedPose } from './pose';
import { PoseStream } from './poseStream';
import { IDENTITY, multiply, rotateVector } from './quaternion';
import type { ImuSample, Quat, Vec3 } from './types';

const SETTINGS = {
  smoothing: 0,
  posScale: 1,
  lockX: false,
  lockY: false,
  lockZ: false,
  levelHorizon: false,
};

function startStream(initialOrientation: Quat = IDENTITY, settings: Partial<MotionSettings> = {}) {
  const poses: TimedPose[] = [];
  const stream = new PoseStream({ ...SETTINGS, ...settings }, (pose) => poses.push(pose));
  const motion = new MotionScript(initialOrientation);
  const feedSamples = (samples: ImuSample[]) =>
    samples.forEach((sample) => stream.addImuSample(sample));
  feedSamples(motion.holdStill(1));
  return {
    stream,
    poses,
    motion,
    feedSamples,
    turnTo: (target: Quat) => feedSamples(motion.turnTo(target, 1)),
    getPose: () => poses.at(-1)!,
  };
}

function expectOrientation(actual: Quat, expected: Quat) {
  expect(getAngleDeg(actual, expected)).toBeLessThan(0.1);
}

function expectPosition(actual: Vec3, expected: Vec3) {
  expect(actual).toEqual(expected.map((value) => expect.closeTo(value, 3)));
}

describe('orientation', () => {
  test('a pan of 90° left and a tilt of 20° up give the protocol example', () => {
    const { turnTo, getPose } = startStream();
    turnTo(fromDegrees(90, 20));
    expectOrientation(getPose().orientation, [0.1228, 0.6964, -0.1228, 0.6964]);
  });

  test.each([0, 90, 180, 270] as const)(
    'a screen rotated by %i° sends the same pose',
    (rotationDeg) => {
      const { stream, turnTo, getPose } = startStream(fromDegrees(0, 0, rotationDeg));
      stream.setScreenRotation(rotationDeg);
      turnTo(fromDegrees(40, 10, rotationDeg));
      expectOrientation(getPose().orientation, fromDegrees(40, 10));
    },
  );

  test('a phone paired flat in portrait and lifted to landscape arrives level at the framing', () => {
    const { stream, turnTo, getPose } = startStream(fromDegrees(0, -90));
    stream.setScreenRotation(90);
    turnTo(fromDegrees(0, 0, 90));
    expectOrientation(getPose().orientation, IDENTITY);
  });

  test('after a recenter at any tilt and roll, a turn about the vertical is a pure pan', () => {
    const angle = fc.integer({ min: -80, max: 80 });
    fc.assert(
      fc.property(angle, angle, angle, (tiltDeg, rollDeg, panDeg) => {
        const { stream, turnTo, getPose } = startStream(fromDegrees(0, tiltDeg, rollDeg));
        stream.recenter();
        turnTo(fromDegrees(panDeg, tiltDeg, rollDeg));
        expectOrientation(getPose().orientation, fromDegrees(panDeg));
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});

describe('timing', () => {
  test('poses lie on a 1/60 s grid whatever the sample rate', () => {
    const times: number[] = [];
    const stream = new PoseStream(SETTINGS, (pose) => times.push(pose.timeSec));
    new MotionScript(IDENTITY, 97).holdStill(1).forEach((sample) => stream.addImuSample(sample));
    expect(times).toEqual(Array.from({ length: 60 }, (_, index) => (index + 1) / 60));
  });

  test('repeated and out-of-order samples change nothing', () => {
    const clean = startStream();
    const noisy = startStream();
    const samples = clean.motion.turnTo(fromDegrees(30), 1);
    clean.feedSamples(samples);
    noisy.feedSamples(
      samples.flatMap((sample, index) => [sample, sample, samples[index - 3] ?? sample]),
    );
    expect(noisy.poses).toEqual(clean.poses);
  });

  test('poses go on after the sensor clock restarts', () => {
    const { feedSamples, poses } = startStream();
    poses.length = 0;
    feedSamples(new MotionScript().holdStill(0.5));
    expect(poses).toHaveLength(30);
  });

  test('a long gap in the samples is not filled with poses', () => {
    const { motion, feedSamples, poses } = startStream();
    poses.length = 0;
    motion.holdStill(5);
    feedSamples(motion.holdStill(1));
    expect(poses).toHaveLength(60);
  });
});

describe('smoothing', () => {
  test.each([0, 50, 100])('at %i%% each pose keeps 0.95·s of the remaining angle', (smoothing) => {
    const { motion, feedSamples, getPose } = startStream(IDENTITY, { smoothing });
    feedSamples([...motion.turnTo(fromDegrees(4), 1 / 60), ...motion.holdStill(2 / 60)]);
    const expectedPanDeg = 4 * (1 - (0.0095 * smoothing) ** 3);
    expect(toDegrees(getPose().orientation).pan).toBeCloseTo(expectedPanDeg, 2);
  });

  test('recentering resets it', () => {
    const { stream, motion, feedSamples, turnTo, getPose } = startStream(IDENTITY, {
      smoothing: 100,
    });
    turnTo(fromDegrees(60));
    stream.recenter();
    feedSamples(motion.holdStill(1 / 60));
    expectOrientation(getPose().orientation, IDENTITY);
  });
});

describe('locks', () => {
  test.each([
    ['lockX', fromDegrees(30, 0, 10)],
    ['lockY', fromDegrees(0, 20, 10)],
    ['lockZ', fromDegrees(30, 20, 0)],
    ['levelHorizon', fromDegrees(30, 20, 0)],
  ])('%s holds its own turn at zero', (setting, expected) => {
    const { turnTo, getPose } = startStream(IDENTITY, { [setting]: true });
    turnTo(fromDegrees(30, 20, 10));
    expectOrientation(getPose().orientation, expected);
  });

  test('a tilt through the vertical does not flip a level horizon', () => {
    const { turnTo, getPose } = startStream(IDENTITY, { levelHorizon: true });
    turnTo(fromDegrees(0, -119));
    expectOrientation(getPose().orientation, fromDegrees(0, -119));
  });
});

describe('position', () => {
  // The tracker's world is turned 130° from the gyro filter's and has another origin.
  const TRACKER_HEADING = fromDegrees(130);

  function startWalking(settings: Partial<MotionSettings> = {}) {
    const context = startStream(IDENTITY, settings);
    let position: Vec3 = [4, 1, -2];
    function walk(offset: Vec3, isTracked = true, stepCount = 30) {
      const start = position;
      for (let index = 0; index <= stepCount; index += 1) {
        position = start.map((value, axis) => value + (offset[axis]! * index) / stepCount) as Vec3;
        const sample = {
          orientation: multiply(TRACKER_HEADING, context.motion.orientation),
          position: rotateVector(TRACKER_HEADING, position),
        };
        context.stream.addTrackerSample(isTracked ? sample : null);
        context.feedSamples(context.motion.holdStill(1 / 30));
      }
    }
    return { ...context, walk };
  }

  test('walking 1 m forward at 2× moves the camera 2 m forward', () => {
    const { walk, getPose } = startWalking({ posScale: 2 });
    walk([0, 0, -1]);
    expectPosition(getPose().position, [0, 0, -2]);
  });

  test('forward follows the heading of the last recenter', () => {
    const { stream, walk, turnTo, getPose } = startWalking();
    walk([0, 0, -1]);
    turnTo(fromDegrees(90));
    stream.recenter();
    walk([-1, 0, 0]);
    expectPosition(getPose().position, [0, 0, -1]);
  });

  test('it holds while tracking is lost and resumes from there', () => {
    const { walk, getPose } = startWalking();
    walk([0, 0, -1]);
    walk([0.2, 0, 0], false);
    walk([0, 0.5, 0]);
    expectPosition(getPose().position, [0, 0.5, -1]);
  });

  test('a relocalization does not move the camera', () => {
    const { walk, getPose } = startWalking();
    walk([2, 0, 0], true, 1);
    expectPosition(getPose().position, [0, 0, 0]);
  });

  test.each<[string, Vec3]>([
    ['lockX', [0, 2, 3]],
    ['lockY', [1, 0, 3]],
    ['lockZ', [1, 2, 0]],
    ['levelHorizon', [1, 2, 3]],
  ])('%s gives the travel %j', (setting, expected) => {
    const { walk, getPose } = startWalking({ [setting]: true });
    walk([1, 2, 3]);
    expectPosition(getPose().position, expected);
  });
});
