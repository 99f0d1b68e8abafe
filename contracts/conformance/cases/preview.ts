import { loadImage } from '@napi-rs/canvas';

import type { Harness } from '../harness';
import { buildPan, buildPose } from '../messageBuilders';
import type { TestClient } from '../testClient';
import { waitUntil } from '../waitUntil';

/** Keeps the camera moving, because a plugin need not resend an unchanged picture. */
async function panUntilJpegCount(client: TestClient, jpegCount: number) {
  let panDegrees = 0;
  await waitUntil(`${jpegCount} JPEGs have arrived`, async () => {
    await client.sendAndFlush(buildPose(buildPan(++panDegrees)));
    return client.jpegs.length >= jpegCount;
  });
}

export function definePreviewTests(harness: Harness) {
  async function expectJpegTotal(client: TestClient, expectedCount: number) {
    await panUntilJpegCount(client, expectedCount);
    client.sendMessages(buildPose(buildPan(-45)));
    await harness.waitForSeveralFrames(client);
    expect(client.jpegs).toHaveLength(expectedCount);
  }

  it('sends no JPEG before want', async () => {
    const { client } = await harness.openSession();
    await expectJpegTotal(client, 0);
  });

  it("treats upTo as the socket's total, not as an increment", async () => {
    const { client } = await harness.openSession();
    client.sendMessages({ t: 'want', upTo: 2 }, { t: 'want', upTo: 2 });
    await expectJpegTotal(client, 2);
    client.sendMessages({ t: 'want', upTo: 3 });
    await expectJpegTotal(client, 3);
  });

  it('counts from zero on a new socket', async () => {
    const { client, token } = await harness.openSession();
    client.sendMessages({ t: 'want', upTo: 3 });
    await panUntilJpegCount(client, 3);
    const resumedClient = await harness.resumeSession(token);
    resumedClient.sendMessages({ t: 'want', upTo: 2 });
    await expectJpegTotal(resumedClient, 2);
  });

  it("sends a still camera's picture in the scene's aspect ratio, within 720p and 2 MiB", async () => {
    const { client } = await harness.openSession();
    client.sendMessages({ t: 'want', upTo: 1 });
    const jpeg = await waitUntil('a JPEG arrives', () => client.jpegs[0]);
    const { width, height } = await loadImage(jpeg);
    expect(jpeg.toString('hex', 0, 3)).toBe('ffd8ff');
    expect(jpeg.length).toBeLessThanOrEqual(2 * 1024 * 1024);
    expect(height).toBeLessThanOrEqual(720);
    expect(width / height).toBeCloseTo((await client.waitForLatest('scene')).aspect, 2);
  });

  it('sends at most 24 JPEGs a second', async () => {
    const { client } = await harness.openSession();
    const startMs = performance.now();
    client.sendMessages({ t: 'want', upTo: 1000 });
    await panUntilJpegCount(client, 13);
    // An upper bound on the rate: a slow machine can only lower it.
    const elapsedSec = (performance.now() - startMs) / 1000;
    expect(client.jpegs.length - 1).toBeLessThanOrEqual(Math.ceil(24 * elapsedSec));
  });
}
