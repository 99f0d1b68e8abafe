import { getHeading } from '@motion/heading';
import { IDENTITY, invert, multiply, rotateVector } from '@motion/quaternion';
import type { Quat, Vec3 } from '@motion/types';

import poses from '../../fixtures/poses.json';
import { expectPanFrom, expectTransform, type Transform } from '../assertions';
import type { Harness } from '../harness';
import { buildKey, buildPan, buildPose, buildTake } from '../messageBuilders';
import { waitUntil } from '../waitUntil';

/** The key that takes a camera from `anchor` to `target`. */
function buildKeyToTransform(anchor: Transform, target: Transform) {
  const heading = getHeading(anchor.orientation as Quat);
  const turn = multiply(target.orientation as Quat, invert(anchor.orientation as Quat));
  const offset = target.position.map((value, axis) => value - anchor.position[axis]!) as Vec3;
  return buildKey(multiply(invert(heading), turn, heading), rotateVector(invert(heading), offset));
}

export function definePoseTests(harness: Harness) {
  /** The camera is keyed 30° left of its anchor, so a test can tell which of the two is used. */
  async function openSessionWithKeyedPan() {
    const session = await harness.openSession();
    await session.client.sendTake(...buildTake(session.camera.id, 1, [buildKey(buildPan(30))]));
    return session;
  }

  /** The camera is keyed to rise 2 m between frames 1 and 2, and is released on frame 1. */
  async function openSessionWithKeyedRise() {
    const session = await harness.openSession();
    const keys = [buildKey(IDENTITY), buildKey(IDENTITY, [0, 2, 0])];
    await session.client.sendTake(...buildTake(session.camera.id, 1, keys, 'rise'));
    await session.client.sendAndFlush({ t: 'release' });
    return session;
  }

  async function expectRiseFrom(origin: Transform, expectedRiseM: number) {
    const { position } = await harness.getCamera();
    expect(position[1] - origin.position[1]!).toBeCloseTo(expectedRiseM, 4);
  }

  it.each(poses.camera)('$name', async ({ anchor, q, p, expected }) => {
    const { client, camera } = await harness.openSession();
    await client.sendTake(...buildTake(camera.id, 1, [buildKeyToTransform(camera, anchor)]));
    await client.sendAndFlush({ t: 'release' }, buildPose(q, p));
    expectTransform(await harness.getCamera(), expected);
  });

  it('applies the newest pose to the anchor, not to the previous pose', async () => {
    const { client, camera } = await harness.openSession();
    await client.sendAndFlush(buildPose(buildPan(10), [1, 0, 0]));
    await client.sendAndFlush(buildPose(buildPan(20)), buildPose(buildPan(25)));
    expectPanFrom(camera, await harness.getCamera(), 25);
  });

  it('normalizes a rounded quaternion', async () => {
    const { client, camera } = await harness.openSession();
    await client.sendAndFlush(buildPose([0, 0.71, 0, 0.71]));
    expectPanFrom(camera, await harness.getCamera(), 90);
  });

  it('restores the earlier transform on release', async () => {
    const { client, camera } = await harness.openSession();
    await client.sendAndFlush(buildPose(buildPan(90), [1, 1, 1]));
    await client.sendAndFlush({ t: 'release' });
    expectTransform(await harness.getCamera(), camera);
  });

  it('restores the earlier transform when the socket closes', async () => {
    const { client, camera } = await harness.openSession();
    await client.sendAndFlush(buildPose(buildPan(90), [0, 2, 0]));
    client.socket.terminate();
    await waitUntil(
      'the camera is released',
      async () => (await harness.getCamera()).position[1] < camera.position[1] + 1,
    );
    expectTransform(await harness.getCamera(), camera);
  });

  it("overrides the camera's keys, also after the frame changes", async () => {
    const { client, camera } = await openSessionWithKeyedPan();
    await client.sendAndFlush(buildPose(buildPan(10)));
    await client.sendAndFlush({ t: 'scrub', frame: 5 });
    expectPanFrom(camera, await harness.getCamera(), 10);
  });

  it('keeps the anchor across a closed socket', async () => {
    const { client, camera, token } = await openSessionWithKeyedPan();
    await client.closeSocket();
    await (await harness.resumeSession(token)).sendAndFlush(buildPose(buildPan(10)));
    expectPanFrom(camera, await harness.getCamera(), 10);
  });

  it.each(['release', 'select'])('drops the anchor on %s', async (type) => {
    const { client, camera } = await openSessionWithKeyedPan();
    await client.sendAndFlush({ t: type, camera: camera.id }, buildPose(buildPan(10)));
    expectPanFrom(camera, await harness.getCamera(), 40);
  });

  it('leaves the position to its keys while p has only been zero', async () => {
    const { client, camera } = await openSessionWithKeyedRise();
    await client.sendAndFlush(buildPose(buildPan(10)), { t: 'scrub', frame: 2 });
    await expectRiseFrom(camera, 2);
  });

  it('drives the position once p has been non-zero, even if it returns to zero', async () => {
    const { client, camera } = await openSessionWithKeyedRise();
    await client.sendAndFlush(buildPose(IDENTITY, [1, 0, 0]), buildPose(IDENTITY), {
      t: 'scrub',
      frame: 2,
    });
    await expectRiseFrom(camera, 0);
  });

  it('keeps position keys under a take whose p is always zero', async () => {
    const { client, camera } = await openSessionWithKeyedRise();
    await client.sendTake(...buildTake(camera.id, 1, [buildKey(IDENTITY), buildKey(buildPan(10))]));
    await client.sendAndFlush({ t: 'release' }, { t: 'scrub', frame: 2 });
    await expectRiseFrom(camera, 2);
  });
}
