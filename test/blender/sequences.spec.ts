import { toRadians } from '@motion/quaternion';

import { launchBlender, type RunningBlender } from '../../scripts/blender/launch';
import type { AppDriver } from '../browser/support/appDriver';
import { fromDegrees } from '../support/motionScript';
import { expect, test } from './fixtures';

const CAMERA = 'bpy.context.scene.camera';
/** The Z rotation of the camera in Blender's default scene. */
const INITIAL_HEADING_DEG = 46.692;

async function expectKeyedPans(blender: RunningBlender, degreesByFrame: Record<number, number>) {
  const angles = await blender.evaluatePython<number[]>(
    `readback.read_keyed_values(${CAMERA}, "rotation_euler", [${Object.keys(degreesByFrame).join()}], 2)`,
  );
  expect(angles.map((angle) => angle / toRadians(1) - INITIAL_HEADING_DEG)).toEqual(
    Object.values(degreesByFrame).map((degrees) => expect.closeTo(degrees, 0)),
  );
}

function readKeyedFocalLengths(blender: RunningBlender) {
  return blender.evaluatePython(`readback.read_keyed_values(${CAMERA}.data, "lens", [1, 25])`);
}

async function setLensSlider(app: AppDriver, name: string, fraction: number) {
  await app.getButton('Lens').click();
  await app.setSlider(name, fraction);
  const valueText = await app.getSlider(name).getAttribute('aria-valuetext');
  await app.getButton('Lens').click();
  return parseFloat(valueText!);
}

async function insertKeys(blender: RunningBlender, owner: string, path: string, keys: string) {
  await blender.evaluatePython(
    'from desktop.tests.blender_case import insert_keys\n' +
      `insert_keys(${owner}, "${path}", ${keys})\n` +
      'bpy.context.scene.frame_set(1)',
  );
}

test('a retake after Review starts from the same framing', async ({ app, blender }) => {
  const motion = await app.startMotion();
  await app.recordTake(motion.turnTo(fromDegrees(20), 3));
  await blender.evaluatePython('frames = readback.record_frame_changes()');
  await app.getButton('Review').click();
  await expect
    .poll(() =>
      blender.evaluatePython('len(set(frames)) > 1 and not plugin.host.get_playhead().is_playing'),
    )
    .toBe(true);
  await expect(app.getButton('Play')).toBeVisible();
  await app.recordTake(motion.turnTo(fromDegrees(-10), 3));
  await expectKeyedPans(blender, { 1: 0, 73: -30, 100: -30 });
});

test('a take further along the timeline leaves the first unchanged', async ({ app, blender }) => {
  const motion = await app.startMotion();
  await app.recordTake(motion.turnTo(fromDegrees(20), 1));
  await blender.evaluatePython('bpy.context.scene.frame_set(240)');
  await expect(app.getSlider('Frame')).toHaveAttribute('aria-valuetext', /240/);
  await app.recordTake(motion.turnTo(fromDegrees(50), 1));
  await app.expectText("It runs past the scene's last frame, 250.");
  await expectKeyedPans(blender, { 1: 0, 25: 20, 239: 20, 264: 50 });
});

test('a take after an undo starts from the original framing', async ({ app, blender }) => {
  const motion = await app.startMotion();
  await app.recordTake(motion.turnTo(fromDegrees(20), 2));
  await blender.evaluatePython('bpy.ops.ed.undo()');
  await expect(app.getSwitch('Live')).not.toBeChecked();
  await app.recordTake(motion.turnTo(fromDegrees(50), 1));
  await expectKeyedPans(blender, { 1: 0, 25: 30, 49: 30 });
});

test('a focal length chosen over a keyed zoom with Live off is recorded', async ({
  app,
  blender,
}) => {
  const motion = await app.startMotion();
  await insertKeys(blender, `${CAMERA}.data`, 'lens', '{1: 50, 25: 100}');
  await app.getSwitch('Live').click();
  const focalMm = await setLensSlider(app, 'Focal length', 0.2);
  await app.recordTake(motion.holdStill(1));
  expect(await readKeyedFocalLengths(blender)).toEqual(Array(2).fill(expect.closeTo(focalMm, 1)));
});

test('a refused focus pull does not block a zoom or a take', async ({ app, blender }) => {
  const motion = await app.startMotion();
  await blender.evaluatePython(
    `dof = ${CAMERA}.data.dof\ndof.use_dof, dof.focus_object = True, bpy.data.objects["Cube"]`,
  );
  await setLensSlider(app, 'Focus distance', 0.2);
  await app.expectText("To pull focus, clear this camera's Focus Object.");
  await app.getSwitch('Live').click();
  const focalMm = await setLensSlider(app, 'Focal length', 0.2);
  await expect.poll(() => blender.evaluatePython(`${CAMERA}.data.lens`)).toBeCloseTo(focalMm, 1);
  await expect(app.getSwitch('Live')).toBeChecked();
  await app.recordTake(motion.turnTo(fromDegrees(20), 1));
});

test('a reconnect after a take keeps the framing and the keyed dolly', async ({ app, blender }) => {
  const motion = await app.startMotion();
  await insertKeys(blender, CAMERA, 'location', '{1: (0, -9, 1), 25: (3, -2, 2)}');
  await app.recordTake(motion.turnTo(fromDegrees(20), 1));
  const reconnection = app.page.waitForEvent('websocket', (socket) =>
    socket.url().includes(`:${blender.port}`),
  );
  await blender.evaluatePython('plugin.server.close_session()');
  await reconnection;
  await app.expectConnected();
  await app.recordTake(motion.turnTo(fromDegrees(50), 1));
  await expectKeyedPans(blender, { 1: 20, 25: 50 });
  expect(
    await blender.evaluatePython(`readback.read_keyed_values(${CAMERA}, "location", [1, 25])`),
  ).toEqual([0, 3]);
});

test('a take is recorded in a file that was opened while live', async ({ app, blender }) => {
  const motion = await app.startMotion();
  await expect.poll(() => blender.evaluatePython('plugin.host.can_keep_framing()')).toBe(true);
  await blender.evaluatePython(
    'bpy.ops.wm.read_homefile(use_factory_startup=True)\nbpy.data.objects["Camera"].name = "Crane"',
  );
  await app.expectText('Another file was opened in Blender.');
  await expect(app.getButton('Camera: Crane')).toBeVisible();
  await app.recordTake(motion.turnTo(fromDegrees(20), 1));
  await expectKeyedPans(blender, { 1: 0, 25: 20 });
});

test('a second Blender takes a later port and records', async ({ app, servers }) => {
  const first = servers.track(await launchBlender());
  const second = servers.track(
    await launchBlender({ port: first.port, discoveryPort: first.discoveryPort! }),
  );
  expect(second.port).toBeGreaterThan(first.port);
  await app.open({ sensors: 'scripted' });
  await app.pairManually(second.port, second.code);
  await app.recordTake((await app.startMotion()).turnTo(fromDegrees(20), 1));
  expect(await second.evaluatePython('bpy.data.actions.keys()')).toContain('Dollyhand Take 001');
  expect(await first.evaluatePython('bpy.data.actions.keys()')).toEqual([]);
});
