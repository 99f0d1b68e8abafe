import fc from 'fast-check';

import { CONDITIONS } from '../../../../../test/bench/fusion/conditions';
import { runOwnFilter as runFilter } from '../../../../../test/bench/fusion/filters';
import {
  getHeadingChangeDeg,
  getTiltErrorDeg,
  scoreEstimates,
} from '../../../../../test/bench/fusion/scoring';
import {
  createRecording,
  getProgress,
  PHONE_NOISE,
  type Scenario,
} from '../../../../../test/bench/fusion/syntheticRecording';
import { fromDegrees, getAngleDeg } from '../../../../../test/support/motionScript';
import { IDENTITY, toRadians } from '../quaternion';
import type { Quat, Vec3 } from '../types';

type Recording = ReturnType<typeof createRecording>;

const TWO_PI = 2 * Math.PI;

/** Never at rest. */
function getHandHeldOrientation(timeSec: number) {
  return fromDegrees(
    50 * Math.sin(0.5 * timeSec),
    30 * Math.sin(0.8 * timeSec),
    15 * Math.sin(1.3 * timeSec),
  );
}

function getTremorDeg(timeSec: number) {
  return 0.2 * Math.sin(5 * timeSec) + 0.02 * Math.sin(TWO_PI * 9 * timeSec);
}

function getHandAcceleration(timeSec: number): Vec3 {
  return [Math.cos(3.1 * timeSec), 0.5 * Math.cos(4.3 * timeSec), Math.cos(3.7 * timeSec)];
}

function recordStill(durationSec: number, scenario: Partial<Scenario> = {}) {
  return createRecording({ durationSec, getOrientation: () => IDENTITY, ...scenario });
}

function recordHandHeld(durationSec: number, scenario: Partial<Scenario> = {}) {
  return createRecording({
    ...PHONE_NOISE,
    durationSec,
    getOrientation: getHandHeldOrientation,
    getAcceleration: getHandAcceleration,
    ...scenario,
  });
}

/** How much the heading error changes from `startSec` to the end. */
function measureHeadingDriftDeg(recording: Recording, startSec: number) {
  const errorsDeg = runFilter(recording).map((estimate, index) =>
    getHeadingChangeDeg(recording[index]!.truth, estimate),
  );
  const startIndex = recording.findIndex(({ timeSec }) => timeSec >= startSec);
  return Math.abs(errorsDeg.at(-1)! - errorsDeg[startIndex]!);
}

function measureMaxTiltErrorDeg(recording: Recording, startSec: number) {
  const estimates = runFilter(recording);
  return Math.max(
    ...recording.map(({ timeSec, truth }, index) =>
      timeSec >= startSec ? getTiltErrorDeg(truth, estimates[index]!) : 0,
    ),
  );
}

function getMaxStepDeg(estimates: Quat[]) {
  return Math.max(...estimates.slice(1).map((next, index) => getAngleDeg(estimates[index]!, next)));
}

describe('ideal samples', () => {
  test.each([
    ['face up', fromDegrees(0, -90)],
    ['face down', fromDegrees(0, 90)],
    ['upright', IDENTITY],
    ['tilted landscape', fromDegrees(30, 20, 90)],
  ])('a still phone, %s, has its exact tilt from the first sample on', (_, orientation) => {
    const recording = recordStill(5, { getOrientation: () => orientation });
    expect(measureMaxTiltErrorDeg(recording, 0)).toBeLessThan(1e-6);
    expect(getMaxStepDeg(runFilter(recording))).toBeLessThan(1e-6);
  });

  test.each([
    { rateHz: 60, restSec: 2, panSec: 1 },
    { rateHz: 100, restSec: 0, panSec: 10 },
    { rateHz: 125, restSec: 0.3, panSec: 20 },
    { rateHz: 200, restSec: 5, panSec: 0.2 },
  ])('an abrupt 90° pan reads 90° with a level horizon: %j', ({ rateHz, restSec, panSec }) => {
    const recording = createRecording({
      rateHz,
      durationSec: restSec + panSec + 3,
      getOrientation: (timeSec) =>
        fromDegrees(90 * getProgress(timeSec, restSec, restSec + panSec), -20, 90),
    });
    expect(measureHeadingDriftDeg(recording, 0)).toBeLessThan(0.01);
    expect(measureMaxTiltErrorDeg(recording, 0)).toBeLessThan(0.01);
  });

  test('a turn about all axes is followed without lag', () => {
    const recording = createRecording({ durationSec: 20, getOrientation: getHandHeldOrientation });
    expect(scoreEstimates(recording, runFilter(recording)).totalRmseDeg).toBeLessThan(0.01);
  });
});

describe('gyroscope bias', () => {
  test.each<[Vec3]>([[[0.3, -0.4, 0.2]], [[5, -5, 5]], [[0, 3, 0]]])(
    'lying still with a bias of %j °/s drifts less than 0.3° a minute',
    (gyroBiasDegPerSec) => {
      const recording = recordStill(70, { ...PHONE_NOISE, gyroBiasDegPerSec });
      expect(measureHeadingDriftDeg(recording, 10)).toBeLessThan(0.3);
    },
  );

  test.each<[string, number, Partial<Scenario>]>([
    ['ideal', 20, {}],
    ['noisy', 20, { gyroNoiseDegPerSec: 0.3, accelNoise: 0.05 }],
    ['biased along the pan', 20, { ...PHONE_NOISE, gyroBiasDegPerSec: [0, 0.4, 0] }],
    ['biased against the pan', -20, { ...PHONE_NOISE, gyroBiasDegPerSec: [0, 0.8, 0] }],
    ['at half the speed', 10, PHONE_NOISE],
  ])('a steady 1°/s pan after a rest is not taken for bias: %s', (_, panDeg, sensorErrors) => {
    const recording = createRecording({
      ...sensorErrors,
      durationSec: 28,
      getOrientation: (timeSec) => fromDegrees(panDeg * getProgress(timeSec, 5.3, 25.3)),
    });
    expect(measureHeadingDriftDeg(recording, 5)).toBeLessThan(0.6);
  });

  test('a hand-held 1°/s pan is not taken for bias, although the phone never rested', () => {
    const recording = createRecording({
      ...PHONE_NOISE,
      durationSec: 20,
      getOrientation: (timeSec) => fromDegrees(timeSec + getTremorDeg(timeSec)),
    });
    expect(measureHeadingDriftDeg(recording, 0)).toBeLessThan(0.5);
  });

  test('a raw bias is learned in motion', () => {
    const recording = recordHandHeld(80, { gyroBiasDegPerSec: [4, -5, 3] });
    expect(measureMaxTiltErrorDeg(recording, 30)).toBeLessThan(1);
    expect(measureHeadingDriftDeg(recording, 60)).toBeLessThan(2);
  });

  test('most of a raw bias about the vertical is learned while the hand holds a framing', () => {
    const recording = createRecording({
      ...PHONE_NOISE,
      durationSec: 30,
      gyroBiasDegPerSec: [3, 5, -2],
      getOrientation: (timeSec) => fromDegrees(getTremorDeg(timeSec)),
    });
    expect(measureHeadingDriftDeg(recording, 20)).toBeLessThan(3);
  });

  test.each([
    ['the system recalibrates the gyroscope', 2, -2, 14],
    ['the temperature shifts the bias', 0.3, 0.2, 22],
  ])('the drift stops after %s', (_, biasDegPerSec, shiftDegPerSec, settledSec) => {
    const recording = recordStill(40, { ...PHONE_NOISE, gyroBiasDegPerSec: [0, biasDegPerSec, 0] });
    recording.slice(1000).forEach(({ gyro }) => (gyro[1] += toRadians(shiftDegPerSec)));
    expect(measureHeadingDriftDeg(recording, settledSec)).toBeLessThan(0.2);
  });
});

describe('hand-held motion', () => {
  test('gyroscope scale errors and accelerometer bias are learned in motion', () => {
    const recording = recordHandHeld(90, {
      gyroScale: [1.02, 0.99, 1.01],
      accelBias: [0.2, -0.1, 0.3],
      getAcceleration: () => [0, 0, 0],
    });
    // Uncalibrated, this accelerometer bias alone is a tilt of about 2°.
    expect(measureMaxTiltErrorDeg(recording, 60)).toBeLessThan(1);
  });

  test('walking 4 m back and forth tilts the horizon by less than 3°', () => {
    const recording = recordHandHeld(40, {
      getAcceleration: (timeSec) => [
        0.8 * Math.cos((TWO_PI * timeSec) / 10),
        1.5 * Math.cos(TWO_PI * 1.8 * timeSec),
        0,
      ],
    });
    // The apparent vertical swings by 4.7°.
    expect(measureMaxTiltErrorDeg(recording, 20)).toBeLessThan(3);
  });

  test('dropped samples in fast motion are interpolated', () => {
    const recording = createRecording({
      durationSec: 20,
      getOrientation: (timeSec) => getHandHeldOrientation(8 * Math.max(0, timeSec - 2)),
    });
    const thinned = CONDITIONS.hz60drop10(recording) as Recording;
    expect(scoreEstimates(thinned, runFilter(thinned)).totalRmseDeg).toBeLessThan(0.3);
  });
});

describe('recovery', () => {
  test.each([40, 90, 180])('a phone tilted by %d° during a gap is leveled smoothly', (tiltDeg) => {
    const recording = createRecording({
      durationSec: 66,
      getOrientation: (timeSec) => fromDegrees(0, tiltDeg * getProgress(timeSec, 10, 20)),
    }).filter(({ timeSec }) => timeSec < 5 || timeSec >= 60);
    expect(measureMaxTiltErrorDeg(recording, 61 + tiltDeg / 60)).toBeLessThan(0.1);
    expect(getMaxStepDeg(runFilter(recording))).toBeLessThan(0.61);
  });

  test('the heading carries on after a gap, and the last rate is not extrapolated', () => {
    const recording = createRecording({
      durationSec: 20,
      getOrientation: (timeSec) => fromDegrees(20 * timeSec),
    }).filter(({ timeSec }) => timeSec <= 2 || timeSec >= 19);
    const estimates = runFilter(recording);
    expect(getHeadingChangeDeg(estimates[0]!, estimates.at(-1)!)).toBeCloseTo(60, 2);
  });

  test.each([10, 60, 170])(
    'a tilt of %d° that the gyroscope missed is leveled smoothly',
    (tiltDeg) => {
      const recording = recordStill(40, {
        getOrientation: (timeSec) => fromDegrees(0, timeSec < 10 ? 0 : tiltDeg),
      });
      recording.forEach(({ gyro }) => gyro.fill(0));
      expect(measureMaxTiltErrorDeg(recording, 25)).toBeLessThan(0.25);
      expect(getMaxStepDeg(runFilter(recording))).toBeLessThan(0.61);
    },
  );

  test('a first sample taken during a jolt leaves no heading drift', () => {
    const recording = recordHandHeld(30);
    recording[0]!.accel = [8, -15, 0];
    recording.slice(1, 20).forEach(({ accel }) => (accel[2] += 10));
    recording.slice(21, 40).forEach(({ accel }) => (accel[2] -= 10));
    expect(measureHeadingDriftDeg(recording, 5)).toBeLessThan(1);
  });

  test.each([0.5, 10])('%d s of free fall leave the horizon level', (fallSec) => {
    const recording = recordHandHeld(40);
    recording.slice(1500, 1500 + 100 * fallSec).forEach(({ accel }) => accel.fill(0));
    expect(measureMaxTiltErrorDeg(recording, 35)).toBeLessThan(0.5);
  });
});

describe('bad input', () => {
  test.each<[string, Partial<Recording[number]>]>([
    ['a repeated timestamp', { timeSec: 2, gyro: [3, 2, 1] }],
    ['an earlier timestamp', { timeSec: 1.95, gyro: [3, 2, 1] }],
    ['a NaN timestamp', { timeSec: NaN }],
    ['an infinite timestamp', { timeSec: Infinity }],
    ['a NaN rate', { gyro: [0, NaN, 0] }],
    ['an impossible rate', { gyro: [1e9, 0, 0] }],
    ['an infinite force', { accel: [0, 0, -Infinity] }],
  ])('a sample with %s changes nothing', (_, fields) => {
    const recording = recordHandHeld(3);
    const expected = runFilter(recording);
    recording.splice(201, 0, { ...recording[201]!, ...fields });
    expected.splice(201, 0, expected[200]!);
    expect(runFilter(recording)).toEqual(expected);
  });

  test('tracking continues after the clock is reset', () => {
    const recording = createRecording({ durationSec: 10, getOrientation: getHandHeldOrientation });
    recording.slice(0, 500).forEach((sample) => (sample.timeSec += 1000));
    expect(measureMaxTiltErrorDeg(recording, 0)).toBeLessThan(0.5);
  });

  test('any sequence of samples gives unit quaternions', () => {
    const value = fc.oneof(
      { weight: 20, arbitrary: fc.integer({ min: -80, max: 80 }) },
      { weight: 10, arbitrary: fc.constantFrom(0, 9.81) },
      { weight: 1, arbitrary: fc.double() },
    );
    const vector = fc.tuple(value, value, value);
    const intervalSec = fc.constantFrom(-5, 0, 1e-12, 0.005, 0.01, 0.1, 0.9, 1e9);
    const burst = fc.record({ intervalSec, gyro: vector, accel: vector, length: fc.nat(60) });
    const property = fc.property(fc.array(burst), (bursts) => {
      let timeSec = 0;
      const samples = bursts.flatMap(({ intervalSec, gyro, accel, length }) =>
        Array.from({ length }, () => ({ timeSec: (timeSec += intervalSec), gyro, accel })),
      );
      const normErrors = runFilter(samples).map((estimate) =>
        Math.abs(Math.hypot(...estimate) - 1),
      );
      expect(Math.max(0, ...normErrors)).toBeLessThan(1e-9);
    });
    fc.assert(property, { seed: 1 });
  });
});
