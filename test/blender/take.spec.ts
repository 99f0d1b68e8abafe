import path from 'node:path';

import { getHeading } from '@motion/heading';
import { Z_UP_TO_Y_UP } from '@motion/poseStream';
import { invert, multiply, rotateVector } from '@motion/quaternion';
import type { Quat } from '@motion/types';

import type { RunningBlender } from '../../scripts/blender/launch';
import { readRecording } from '../../scripts/replay/recording';
import { resampleEstimates } from '../bench/fusion/scoring';
import { computeRms } from '../bench/statistics';
import type { AppDriver } from '../browser/support/appDriver';
import { fromDegrees, getAngleDeg } from '../support/motionScript';
import { expect, test } from './fixtures';

/** Turns Live off first, so that the keys alone move the camera. */
async function readCameraMotion(app: AppDriver, blender: RunningBlender) {
  await app.getSwitch('Live').click();
  await app.getButton('Next frame').click();
  await expect.poll(() => blender.evaluatePython('bpy.context.scene.frame_current')).toBe(2);
  return blender.evaluatePython<{ frames: number[]; rotations: Quat[] }>(
    'readback.read_camera_motion()',
  );
}

/** The protocol's q for a body that turned from `origin` to `orientation`, both Z up. */
function toRelativeRotation(origin: Quat, orientation: Quat) {
  const start = multiply(Z_UP_TO_Y_UP, origin);
  const heading = getHeading(start);
  return multiply(invert(heading), Z_UP_TO_Y_UP, orientation, invert(start), heading);
}

test('a 10 s pan of 90° lands in Blender as one true key a frame', async ({
  app,
  sentKeys,
  blender,
}, testInfo) => {
  const anchor = await blender.evaluatePython<Quat>('readback.read_camera_rotation()');
  const motion = await app.startMotion();
  // The filter's gyroscope bias estimate needs a few seconds at rest to converge.
  await app.feedSamples(motion.holdStill(4));
  await expect(app.getPreview()).toBeVisible();
  await app.page.screenshot({ path: testInfo.outputPath('blender-preview.png') });
  await app.recordTake(motion.turnTo(fromDegrees(90), 10));
  const { frames, rotations } = await readCameraMotion(app, blender);

  expect(frames).toEqual(Array.from({ length: 241 }, (_, index) => index + 1));
  const keyErrorsDeg = rotations.map((rotation, index) =>
    getAngleDeg(toRelativeRotation(anchor, rotation), sentKeys[index]!),
  );
  expect(Math.max(...keyErrorsDeg)).toBeLessThan(0.01);
  // A pan to the left is a positive turn about Blender's Z.
  const turn = multiply(rotations.at(-1)!, invert(anchor));
  expect(getAngleDeg(turn, [0, 0, Math.SQRT1_2, Math.SQRT1_2])).toBeLessThan(0.1);
  const horizonSlopes = rotations.map((rotation) => Math.abs(rotateVector(rotation, [1, 0, 0])[2]));
  expect(Math.max(...horizonSlopes)).toBeLessThan(0.001);
});

test('Review plays the take in Blender and returns to its start', async ({ app, blender }) => {
  await app.recordTake((await app.startMotion()).turnTo(fromDegrees(20), 5));
  await app.getButton('Review').click();
  const readPlayhead = () =>
    blender.evaluatePython<[number, boolean]>(
      'bpy.context.scene.frame_current, plugin.host.get_playhead().is_playing',
    );
  await expect.poll(async () => (await readPlayhead())[0]).toBeGreaterThan(1);
  await expect.poll(readPlayhead, { timeout: 60_000 }).toEqual([1, false]);
});

test('Takes shows the name of the action that Blender kept', async ({ app, blender }) => {
  await app.recordTake((await app.startMotion()).turnTo(fromDegrees(20), 1));
  await app.getButton('Takes').click();
  await app.expectText('Saved as Dollyhand Take 001');
  expect(await blender.evaluatePython('bpy.data.actions.keys()')).toContain('Dollyhand Take 001');
});

test("Blender's camera follows a recording's optical truth", async ({ app, blender }) => {
  test.skip(!process.env.RECORDING, 'RECORDING is not set to a CSV file with optical truth.');
  const rows = readRecording(path.resolve(process.env.RECORDING!));
  const leadIn = rows.filter((row) => row.timeSec <= 20);
  const takeRows = rows.filter((row) => row.timeSec > 20 && row.timeSec <= 30);
  const anchor = await blender.evaluatePython<Quat>('readback.read_camera_rotation()');

  await app.feedSamples(leadIn);
  await app.getButton('Recenter').click();
  await app.recordTake(takeRows);
  const { rotations } = await readCameraMotion(app, blender);

  const keyTimes = rotations.map((_, index) => ({ ...rows[0]!, timeSec: 20 + index / 24 }));
  const truthRows = rows.filter((row) => row.truth);
  const truths = resampleEstimates(
    truthRows,
    truthRows.map((row) => row.truth!),
    keyTimes,
  );
  const errorsDeg = rotations.map((rotation, index) =>
    getAngleDeg(
      toRelativeRotation(anchor, rotation),
      toRelativeRotation(truths[0]!, truths[index]!),
    ),
  );
  const rmsErrorDeg = computeRms(errorsDeg);
  console.log(`${errorsDeg.length} keys, ${rmsErrorDeg.toFixed(3)}° RMS from the optical truth`);
  expect(rmsErrorDeg).toBeLessThan(1);
});
