import { IDENTITY } from '@motion/quaternion';

import phoneMessages from '../../fixtures/phoneMessages.json';
import { expectPanFrom } from '../assertions';
import type { Harness } from '../harness';
import {
  buildKey,
  buildPan,
  buildPanKeys,
  buildPose,
  buildTake,
  buildTakeBegin,
  buildTakeEnd,
  buildTakeKeys,
  TAKE_ID,
} from '../messageBuilders';
import type { CameraSnapshot } from '../pluginUnderTest';
import type { TestClient } from '../testClient';

const KEYS_PER_BATCH = 10_000;

export function defineTakeTests(harness: Harness) {
  let client: TestClient;
  let camera: CameraSnapshot;
  let token: string;

  beforeEach(async () => {
    ({ client, camera, token } = await harness.openSession());
  });

  async function getKeyedFrames() {
    return (await harness.getCamera()).keyedFrames;
  }

  async function expectKeyedPans(startFrame: number, expectedDegrees: number[]) {
    for (const [index, degrees] of expectedDegrees.entries()) {
      await client.sendAndFlush({ t: 'release' }, { t: 'scrub', frame: startFrame + index });
      expectPanFrom(camera, await harness.getCamera(), degrees);
    }
  }

  async function expectFailureWithoutKeys() {
    await client.sendAndFlush();
    expect(client.listMessages('take.done', 'take.failed')).toEqual([
      { t: 'take.failed', take: TAKE_ID, reason: expect.stringMatching(/\w/) },
    ]);
    expect(await getKeyedFrames()).toEqual([]);
  }

  async function sendLongTake(keyCount: number) {
    client.sendMessages(buildTakeBegin(camera.id, 1));
    for (let index = 0; index < keyCount; index += KEYS_PER_BATCH) {
      const keys = Array(Math.min(KEYS_PER_BATCH, keyCount - index)).fill(buildKey(IDENTITY));
      await client.sendAndFlush(buildTakeKeys(index, keys));
    }
    return client.sendAndFlush(buildTakeEnd(keyCount));
  }

  it('confirms a take with its id and frame count', async () => {
    const answer = await client.sendTake(...buildTake(camera.id, 1, buildPanKeys(3)));
    expect(answer).toMatchObject({ t: 'take.done', take: TAKE_ID, frames: 3 });
  });

  it('puts key i on frame start + i, across batches', async () => {
    const keys = buildPanKeys(4);
    await client.sendTake(
      buildTakeBegin(camera.id, 50),
      buildTakeKeys(0, keys.slice(0, 3)),
      buildTakeKeys(3, keys.slice(3)),
      buildTakeEnd(4),
    );
    expect(await getKeyedFrames()).toEqual([50, 51, 52, 53]);
    await expectKeyedPans(50, [0, 10, 20, 30]);
  });

  it('plays from the start frame during a take and stops there afterwards', async () => {
    client.sendMessages(buildTakeBegin(camera.id, 50));
    await client.waitForLatest('frame', ({ frame, playing }) => playing && frame > 50);
    await client.sendTake(buildTakeKeys(0, buildPanKeys(3)), buildTakeEnd(3));
    expect((await client.waitForLatest('frame', ({ playing }) => !playing)).frame).toBe(50);
  });

  it('reports only the keyed camera as animated', async () => {
    const scene = await client.sendRequest(buildTake(camera.id, 1, buildPanKeys(3)), 'scene');
    expect(scene.cameras.map(({ animated }) => animated)).toEqual([true, false]);
  });

  it('keeps holding the camera after a take', async () => {
    await client.sendAndFlush(buildPose(buildPan(70)));
    await client.sendTake(...buildTake(camera.id, 1, buildPanKeys(3)));
    expectPanFrom(camera, await harness.getCamera(), 70);
  });

  it("replaces only the keys in the take's range", async () => {
    await client.sendTake(...buildTake(camera.id, 1, buildPanKeys(4)));
    const keys = [buildKey(buildPan(-50)), buildKey(buildPan(-60))];
    await client.sendTake(...buildTake(camera.id, 2, keys, 'take-2'));
    await expectKeyedPans(1, [0, -50, -60, 30]);
  });

  it("writes keys past the scene's last frame", async () => {
    await client.sendTake(...buildTake(camera.id, 239, buildPanKeys(4)));
    expect(await getKeyedFrames()).toEqual([239, 240, 241, 242]);
  });

  it('writes nothing before take.end', async () => {
    await client.sendAndFlush(buildTakeBegin(camera.id, 1), buildTakeKeys(0, buildPanKeys(3)));
    expect(await getKeyedFrames()).toEqual([]);
  });

  it.each([
    ['an unknown camera', { camera: 'unknown' }],
    ['another frame rate', { fps: 23.976024 }],
    ['a start that is not a number', { start: '1' }],
  ])('fails take.begin at once for %s', async (_, fields) => {
    client.sendMessages({ ...buildTakeBegin(camera.id, 1), ...fields });
    await expectFailureWithoutKeys();
  });

  it.each([
    ['a gap', [buildTakeKeys(3, buildPanKeys(2)), buildTakeEnd(4)]],
    ['overlapping batches', [buildTakeKeys(1, buildPanKeys(2)), buildTakeEnd(4)]],
    ['fewer keys than frames', [buildTakeEnd(3)]],
    ['more keys than frames', [buildTakeEnd(1)]],
    ['zero frames', [buildTakeEnd(0)]],
    ['a release', [{ t: 'release' }, buildTakeEnd(2)]],
  ])('fails a take with %s', async (_, messages) => {
    client.sendMessages(
      buildTakeBegin(camera.id, 1),
      buildTakeKeys(0, buildPanKeys(2)),
      ...messages,
    );
    await expectFailureWithoutKeys();
  });

  it.each([
    ['removes its camera', () => harness.plugin.setCameras([{ name: 'Other' }])],
    [
      'gives its camera a problem',
      () => harness.plugin.setCameras([{ name: camera.name, problem: 'It is locked.' }]),
    ],
    ['changes the frame rate', () => harness.plugin.setFrameRate(24000 / 1001)],
    ['takes the camera back', () => harness.plugin.releaseCamera('Undo was used.')],
  ])('fails a take during which the host %s', async (_, editScene) => {
    await client.sendAndFlush(buildTakeBegin(camera.id, 50), buildTakeKeys(0, buildPanKeys(2)));
    await editScene();
    await client.sendAndFlush(buildTakeEnd(2));
    await expectFailureWithoutKeys();
    expect(await client.waitForLatest('frame')).toMatchObject({ frame: 50, playing: false });
  });

  it.each(phoneMessages.malformedTake)('fails a take with $name', async ({ text }) => {
    client.sendMessages(buildTakeBegin(camera.id, 1));
    client.socket.send(text);
    client.sendMessages(buildTakeKeys(0, buildPanKeys(2)), buildTakeEnd(2));
    await expectFailureWithoutKeys();
  });

  it('does not let a new socket finish a take whose socket closed', async () => {
    await client.sendAndFlush(buildTakeBegin(camera.id, 1), buildTakeKeys(0, buildPanKeys(2)));
    await client.closeSocket();
    client = await harness.resumeSession(token);
    client.sendMessages(buildTakeEnd(2));
    await expectFailureWithoutKeys();
  });

  it('stops playback when the socket closes during a take', async () => {
    await client.sendAndFlush(buildTakeBegin(camera.id, 50));
    await client.closeSocket();
    client = await harness.resumeSession(token);
    expect(await client.waitForLatest('frame')).toMatchObject({ frame: 50, playing: false });
  });

  it('leaves earlier keys untouched when a take fails', async () => {
    await client.sendTake(...buildTake(camera.id, 1, buildPanKeys(3), 'earlier'));
    await client.sendTake(
      buildTakeBegin(camera.id, 1),
      buildTakeKeys(0, [buildKey(buildPan(90))]),
      buildTakeEnd(3),
    );
    await expectKeyedPans(1, [0, 10, 20]);
  });

  it('accepts a take after a failed one', async () => {
    await client.sendTake(
      buildTakeBegin(camera.id, 1),
      buildTakeKeys(0, buildPanKeys(1)),
      buildTakeEnd(3),
    );
    await client.sendTake(...buildTake(camera.id, 7, buildPanKeys(2), 'take-2'));
    expect(await getKeyedFrames()).toEqual([7, 8]);
  });

  it("ignores another take's keys", async () => {
    await client.sendTake(
      buildTakeBegin(camera.id, 1),
      buildTakeKeys(0, buildPanKeys(5), 'other'),
      buildTakeKeys(0, buildPanKeys(2)),
      buildTakeEnd(2),
    );
    expect(await getKeyedFrames()).toEqual([1, 2]);
  });

  it('writes a take of 100,000 keys', async () => {
    await sendLongTake(100_000);
    expect((await client.waitForLatest('take.done')).frames).toBe(100_000);
    expect((await getKeyedFrames()).length).toBe(100_000);
  });

  it('fails a take of 100,001 keys', async () => {
    await sendLongTake(100_001);
    await expectFailureWithoutKeys();
  });
}
