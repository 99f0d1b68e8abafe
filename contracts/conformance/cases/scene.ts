import { expectPanFrom, expectTransform } from '../assertions';
import type { Harness } from '../harness';
import { buildPan, buildPose } from '../messageBuilders';

export function defineSceneTests(harness: Harness) {
  it('sends the scene and the frame as soon as a session opens', async () => {
    const { code, cameras } = await harness.plugin.getState();
    const client = await harness.connectClient();
    await client.sendPair(code);
    expect(await client.waitForLatest('scene')).toMatchObject({
      cameras: cameras.map(({ id, focalMm }) => ({ id, focalMm, animated: false, problem: null })),
      fps: 24,
      start: 1,
      end: 240,
    });
    expect(await client.waitForLatest('frame')).toMatchObject({ frame: 1, playing: false });
  });

  it.each([
    ['the selected camera', 0],
    ['another camera', 1],
  ])('answers a select of %s with the scene', async (_, cameraIndex) => {
    const { client } = await harness.openSession();
    const { id } = await harness.getCamera(cameraIndex);
    expect((await client.sendRequest([{ t: 'select', camera: id }], 'scene')).selected).toBe(id);
  });

  it('keeps the selection when select names an unknown camera', async () => {
    const { client, camera } = await harness.openSession();
    const scene = await client.sendRequest([{ t: 'select', camera: 'unknown' }], 'scene');
    expect(scene.selected).toBe(camera.id);
  });

  it('releases the old camera on select and drives the new one', async () => {
    const { client, camera } = await harness.openSession();
    const secondCamera = await harness.getCamera(1);
    await client.sendAndFlush(buildPose(buildPan(45)));
    await client.sendAndFlush({ t: 'select', camera: secondCamera.id }, buildPose(buildPan(20)));
    expectTransform(await harness.getCamera(0), camera);
    expectPanFrom(secondCamera, await harness.getCamera(1), 20);
  });

  it('keeps the selection across a closed socket', async () => {
    const { client, token } = await harness.openSession();
    const { id } = await harness.getCamera(1);
    await client.sendAndFlush({ t: 'select', camera: id });
    await client.closeSocket();
    const resumedClient = await harness.resumeSession(token);
    expect((await resumedClient.waitForLatest('scene')).selected).toBe(id);
  });

  it.each([
    [48, 48],
    [240, 240],
    [241, 240],
    [0, 1],
    [-1e9, 1],
  ])('answers a scrub to %d with frame %d', async (frame, expectedFrame) => {
    const { client } = await harness.openSession();
    await client.sendRequest([{ t: 'scrub', frame: 100 }], 'frame');
    expect((await client.sendRequest([{ t: 'scrub', frame }], 'frame')).frame).toBe(expectedFrame);
  });

  it('reports advancing frames after play', async () => {
    const { client } = await harness.openSession();
    client.sendMessages({ t: 'play' });
    expect((await client.waitForLatest('frame', ({ frame }) => frame > 2)).playing).toBe(true);
  });

  it('stays on one frame after pause', async () => {
    const { client } = await harness.openSession();
    await client.sendRequest([{ t: 'play' }], 'frame');
    client.sendMessages({ t: 'pause' });
    const pausedFrame = await client.waitForLatest('frame', ({ playing }) => !playing);
    await harness.waitForSeveralFrames(client);
    expect(await client.waitForLatest('frame')).toEqual(pausedFrame);
  });
}
