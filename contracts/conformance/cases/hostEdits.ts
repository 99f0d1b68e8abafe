import { expectPanFrom, expectTransform } from '../assertions';
import type { Harness } from '../harness';
import { buildPan, buildPose, buildTakeBegin } from '../messageBuilders';
import type { CameraSnapshot } from '../pluginUnderTest';
import type { TestClient } from '../testClient';
import { waitUntil } from '../waitUntil';

const REASON = 'Undo was used.';

export function defineHostEditTests(harness: Harness) {
  let client: TestClient;
  let camera: CameraSnapshot;

  beforeEach(async () => {
    ({ client, camera } = await harness.openSession());
    await client.sendAndFlush(buildPose(buildPan(10)));
  });

  /** Returns the names in the raw `scene`, because the app's parser applies the limits itself. */
  async function setAndReadCameraNames(names: string[]) {
    let cameras: { name: string }[] | undefined;
    client.socket.on(
      'message',
      (data: Buffer) => (cameras ??= JSON.parse(data.toString()).cameras),
    );
    await harness.plugin.setCameras(names.map((name) => ({ name })));
    return (await waitUntil('a scene arrives', () => cameras)).map(({ name }) => name);
  }

  function buildNames(count: number) {
    return Array.from({ length: count }, (_, index) => `Camera ${index}`);
  }

  it('lists only the first 1,000 cameras', async () => {
    const names = buildNames(1001);
    expect(await setAndReadCameraNames(names)).toEqual(names.slice(0, 1000));
  });

  it('lists the selected camera even if it is not among the first 1,000', async () => {
    const listedNames = await setAndReadCameraNames([...buildNames(1000), camera.name]);
    expect(listedNames).toEqual([...buildNames(999), camera.name]);
  });

  it('truncates a name to 128 characters', async () => {
    const listedNames = await setAndReadCameraNames(['x'.repeat(128), 'é'.repeat(129)]);
    expect(listedNames).toEqual(['x'.repeat(128), 'é'.repeat(128)]);
  });

  it('reports a new frame rate unrounded', async () => {
    await harness.plugin.setFrameRate(24000 / 1001);
    expect((await client.waitForLatest('scene', ({ fps }) => fps !== 24)).fps).toBe(24000 / 1001);
  });

  it('selects another camera, without driving it, when the held one is removed', async () => {
    const otherCamera = await harness.getCamera(1);
    await harness.plugin.setCameras([{ name: otherCamera.name }]);
    await client.waitForLatest('released');
    await client.waitForLatest('scene', ({ selected }) => selected === otherCamera.id);
    await client.sendAndFlush(buildPose(buildPan(20)));
    expectTransform(await harness.getCamera(), otherCamera);
  });

  it('releases a held camera that gets a problem, with that problem as the reason', async () => {
    await harness.plugin.setCameras([{ name: camera.name, problem: 'It is locked.' }]);
    expect((await client.waitForLatest('released')).reason).toBe('It is locked.');
  });

  describe('after the host takes the camera back', () => {
    beforeEach(() => harness.plugin.releaseCamera(REASON));

    it('sends released once and ignores poses', async () => {
      await client.sendAndFlush(buildPose(buildPan(20)));
      expect(client.listMessages('released')).toEqual([{ t: 'released', reason: REASON }]);
      expectTransform(await harness.getCamera(), camera);
    });

    it('fails a take.begin that was already sent', async () => {
      const answer = await client.sendTake(buildTakeBegin(camera.id, 1));
      expect(answer).toMatchObject({ t: 'take.failed', reason: REASON });
    });

    it.each(['release', 'select'])('applies poses again after %s', async (type) => {
      await client.sendAndFlush({ t: type, camera: camera.id }, buildPose(buildPan(30)));
      expectPanFrom(camera, await harness.getCamera(), 30);
    });
  });
}
