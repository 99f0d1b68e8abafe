import { IDENTITY, ZERO_VECTOR } from '@motion/quaternion';

import type { Harness } from '../harness';
import { buildPose } from '../messageBuilders';

const LENS = { focalMm: 135, dofOn: true, aperture: 1.5, focusM: 2.5 };

function buildZoomPose(focalMm: number) {
  return buildPose(IDENTITY, ZERO_VECTOR, focalMm);
}

export function defineLensTests(harness: Harness) {
  it('applies lens and reports the change in the scene', async () => {
    const { client } = await harness.openSession();
    const scene = await client.sendRequest([{ t: 'lens', ...LENS }], 'scene');
    expect(scene.cameras[0]).toMatchObject(LENS);
    expect((await harness.getCamera()).focalMm).toBe(135);
  });

  it('keeps a lens change after release', async () => {
    const { client, camera } = await harness.openSession();
    await client.sendAndFlush(
      buildZoomPose(camera.focalMm),
      { t: 'lens', ...LENS },
      { t: 'release' },
    );
    expect((await harness.getCamera()).focalMm).toBe(135);
  });

  it("treats a hold's first focal as a baseline", async () => {
    const { client, camera } = await harness.openSession();
    await client.sendAndFlush(buildZoomPose(200), buildZoomPose(200));
    expect((await harness.getCamera()).focalMm).toBe(camera.focalMm);
  });

  it('takes a new baseline after release', async () => {
    const { client, camera } = await harness.openSession();
    await client.sendAndFlush(buildZoomPose(camera.focalMm), { t: 'release' }, buildZoomPose(200));
    expect((await harness.getCamera()).focalMm).toBe(camera.focalMm);
  });

  it("applies a pose's focal when it changes", async () => {
    const { client, camera } = await harness.openSession();
    await client.sendAndFlush(buildZoomPose(camera.focalMm), buildZoomPose(200));
    expect((await harness.getCamera()).focalMm).toBe(200);
  });

  it('does not let an unchanged focal undo a lens message', async () => {
    const { client, camera } = await harness.openSession();
    const pose = buildZoomPose(camera.focalMm);
    await client.sendAndFlush(pose, { t: 'lens', ...LENS }, pose);
    expect((await harness.getCamera()).focalMm).toBe(135);
  });
}
