import { setTimeout as delay } from 'node:timers/promises';

import { IDENTITY, ZERO_VECTOR } from '@motion/quaternion';

import {
  buildKey,
  buildPan,
  buildPanKeys,
  buildPose,
  buildTake,
  buildTakeBegin,
  TAKE_ID,
} from '../../contracts/conformance/messageBuilders';
import { TestClient } from '../../contracts/conformance/testClient';
import { waitUntil } from '../../contracts/conformance/waitUntil';
import { FIXED_PAIRING_CODE } from './fixedCode';
import { startStandInPlugin, type StandInPlugin, type StandInPluginOptions } from './standInPlugin';

// The conformance suite in contracts/ covers the protocol; these tests cover the options and handle.

let plugin: StandInPlugin;

afterEach(() => plugin.stop());

async function connectToNewPlugin(options?: StandInPluginOptions) {
  plugin = await startStandInPlugin(options);
  return TestClient.connectToPort(plugin.port);
}

async function pairWithNewPlugin(options?: StandInPluginOptions) {
  const client = await connectToNewPlugin(options);
  await client.openSession(plugin.getCode());
  return client;
}

describe('options', () => {
  it('announces the given identity, without an id if it is null', async () => {
    const client = await connectToNewPlugin({
      name: 'Studio-PC',
      hostApp: 'houdini',
      os: 'linux',
      version: '1.9',
      id: null,
    });
    const hello = await client.waitForLatest('hello');
    expect(hello).toMatchObject({ name: 'Studio-PC', host: 'houdini', os: 'linux', ver: '1.9' });
    expect(hello).not.toHaveProperty('id');
  });

  it('selects nothing in a scene without cameras, and survives a pose there', async () => {
    const client = await pairWithNewPlugin({ cameras: [] });
    await client.sendAndFlush({ t: 'want', upTo: 2 }, buildPose(IDENTITY));
    expect(await client.waitForLatest('scene')).toMatchObject({ cameras: [], selected: null });
  });

  it("fails a take with the camera's problem", async () => {
    const client = await pairWithNewPlugin({
      cameras: [{ name: 'Crane', problem: 'It is locked.' }],
    });
    expect(await client.sendTake(buildTakeBegin('camera-1', 1))).toMatchObject({
      reason: 'It is locked.',
    });
  });

  it('accepts a fractional frame rate that the phone has rounded', async () => {
    const client = await pairWithNewPlugin({ fps: 24000 / 1001 });
    await client.sendAndFlush({ ...buildTakeBegin('camera-1', 1), fps: 23.976024 });
    expect(plugin.getTimeline().playing).toBe(true);
  });
});

describe('fixed code', () => {
  const options = { code: FIXED_PAIRING_CODE, isCodeFixed: true };

  it('stays after a pairing', async () => {
    await pairWithNewPlugin(options);
    expect(plugin.getCode()).toBe(FIXED_PAIRING_CODE);
  });

  it('works again 10 s after a lockout', async () => {
    let nowMs = 0;
    const client = await connectToNewPlugin({ ...options, clock: { getMonotonicMs: () => nowMs } });
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await client.sendPair('9999');
    }
    nowMs = 9999;
    expect(await client.sendPair(FIXED_PAIRING_CODE)).toMatchObject({ t: 'denied', left: 0 });
    nowMs = 10_000;
    expect(await client.sendPair(FIXED_PAIRING_CODE)).toMatchObject({ t: 'paired' });
  });
});

describe('handle', () => {
  it('reports well-formed messages until the listener unsubscribes', async () => {
    const client = await pairWithNewPlugin();
    const types: string[] = [];
    const unsubscribe = plugin.subscribeToMessages(({ t }) => types.push(t));
    await client.sendAndFlush({ t: 'play' }, { t: 'scrub' });
    unsubscribe();
    await client.sendAndFlush({ t: 'pause' });
    expect(types).toEqual(['play', 'ping']);
  });

  it('lists a committed take with its keys', async () => {
    const client = await pairWithNewPlugin();
    const keys = buildPanKeys(3);
    await client.sendTake(...buildTake('camera-2', 7, keys));
    expect(plugin.getTakes()).toEqual([
      { id: TAKE_ID, cameraId: 'camera-2', startFrame: 7, fps: 24, keys },
    ]);
  });

  it('denies a token after forgetPhones', async () => {
    const token = await (await connectToNewPlugin()).openSession(plugin.getCode());
    plugin.forgetPhones();
    const client = await TestClient.connectToPort(plugin.port);
    expect(await client.sendAuth(token)).toMatchObject({ reason: 'token' });
  });

  it('accepts a reconnect after dropConnections', async () => {
    const droppedClient = await connectToNewPlugin();
    const token = await droppedClient.openSession(plugin.getCode());
    plugin.dropConnections();
    await droppedClient.waitUntilClosed();
    const client = await TestClient.connectToPort(plugin.port);
    expect(await client.sendAuth(token)).toMatchObject({ t: 'welcome' });
  });
});

describe('playback and preview', () => {
  it('plays a recorded zoom back', async () => {
    const client = await pairWithNewPlugin();
    const keys = [30, 40, 50].map((focalMm) => buildKey(IDENTITY, ZERO_VECTOR, focalMm));
    await client.sendTake(...buildTake('camera-1', 1, keys));
    await client.sendAndFlush({ t: 'release' }, { t: 'scrub', frame: 2 });
    expect(plugin.getCameraState('camera-1').lens.focalMm).toBe(40);
  });

  it('sends a second JPEG only when the view has changed', async () => {
    const client = await pairWithNewPlugin();
    client.sendMessages({ t: 'want', upTo: 10 });
    const firstJpeg = await waitUntil('the first JPEG arrives', () => client.jpegs[0]);
    await client.sendAndFlush(buildPose(IDENTITY), { t: 'play' });
    await delay(200);
    expect(client.jpegs.length).toBe(1);
    client.sendMessages(buildPose(buildPan(10)));
    const secondJpeg = await waitUntil('the second JPEG arrives', () => client.jpegs[1]);
    expect(secondJpeg.equals(firstJpeg)).toBe(false);
  });
});
