import { MAX_SESSION_TEXT_BYTES, MAX_TAKE_KEYS } from '@link/limits';
import { MAX_STORED_TAKES } from '@shell/document/takes';

import { buildSeats, buildTake } from '../../../../../test/support/documents';
import { flushPromises } from '../../../../../test/support/fakeClock';
import { FakePlugin } from '../../../../../test/support/fakePlugin';
import {
  type HeadlessOptions,
  startHeadlessApp,
  startPairedApp,
} from '../../../../../test/support/headlessApp';
import { fromDegrees } from '../../../../../test/support/motionScript';

async function startRecording(durationSec: number, options?: HeadlessOptions) {
  const app = await startPairedApp(options);
  app.session.startTake();
  app.holdStill(durationSec);
  await flushPromises();
  return { ...app, takeId: app.plugin.getReceived('take.begin')[0]!.take };
}

const FAILED_FOR_FREE = {
  takes: [{ status: 'failed', creditsUsedSec: 0 }],
  wallet: { secondsRemaining: 30 },
};

describe('a committed take', () => {
  test('of 10 s has 241 keys and leaves 20 s', async () => {
    const { recordTake, getDocument } = await startPairedApp();
    await recordTake(10);
    expect(getDocument()).toMatchObject({
      takes: [{ status: 'committed', frames: 241, durationSec: 10, nameInHost: 'Take 1' }],
      wallet: { secondsRemaining: 20 },
    });
  });

  test('starts at the frame shown', async () => {
    const { session, plugin, recordTake } = await startPairedApp();
    session.timeline.scrubTo(100);
    await recordTake(1);
    expect(plugin.getReceived('take.begin')).toMatchObject([
      { start: 100, camera: 'wide', fps: 24 },
    ]);
  });

  test('is charged once if it is confirmed twice', async () => {
    const { session, plugin, takeId, getDocument } = await startRecording(2);
    session.stopTake();
    plugin.send({ t: 'take.done', take: takeId, frames: 49 });
    await flushPromises();
    expect(getDocument().wallet.secondsRemaining).toBe(28);
  });

  test('started with Live off begins at the framing', async () => {
    const { session, plugin, device, motion, recordTake } = await startPairedApp();
    session.camera.release();
    device.feedSamples(motion.turnTo(fromDegrees(50), 1));
    await recordTake(1);
    expect(plugin.getReceived('take.keys')[0]!.keys[0]).toEqual([0, 0, 0, 1, 0, 0, 0, 50, 4, 3]);
  });

  test('evicts the oldest of 1,000 stored takes', async () => {
    const takes = Array.from({ length: MAX_STORED_TAKES }, (_, index) => buildTake(index));
    const { recordTake, getDocument } = await startPairedApp({ document: { takes } });
    await recordTake(1);
    expect(getDocument().takes.slice(1)).toEqual(takes.slice(0, -1));
  });
});

describe('credits', () => {
  test('the shown balance falls while the stored one waits for the commit', async () => {
    const { store, session, getDocument } = await startRecording(4);
    expect([
      store.get(session.recorder.balanceSecAtom),
      getDocument().wallet.secondsRemaining,
    ]).toEqual([26, 30]);
  });

  test('recording stops and commits at exactly 0', async () => {
    const { getDocument } = await startRecording(5, {
      document: { wallet: { secondsRemaining: 2.345 } },
    });
    expect(getDocument()).toMatchObject({
      takes: [{ status: 'committed', durationSec: 2.345, frames: 57 }],
      wallet: { secondsRemaining: 0 },
    });
  });

  test.each([
    [0.999, 0],
    [1, 1],
  ])('a balance of %f s starts %i takes', async (secondsRemaining, takeCount) => {
    const { recordTake, getDocument } = await startPairedApp({
      document: { wallet: { secondsRemaining } },
    });
    await recordTake(0.5);
    expect(getDocument().takes).toHaveLength(takeCount);
  });
});

describe('a take ends and commits', () => {
  test('when the viewfinder is hidden', async () => {
    const { session, getOutcome } = await startRecording(2);
    session.setViewfinderVisible(false);
    await flushPromises();
    expect(getOutcome()).toMatchObject({ status: 'committed', result: { durationSec: 2 } });
  });

  test('when the sensor goes silent', async () => {
    const { clock, getOutcome } = await startRecording(2);
    await clock.advance(2000);
    expect(getOutcome()).toMatchObject({
      stopCause: 'sensorSilent',
      result: { creditsUsedSec: 2 },
    });
  });

  test('before a gap in the samples, which is not charged', async () => {
    const { motion, holdStill, getOutcome } = await startRecording(2);
    motion.holdStill(20);
    holdStill(1);
    await flushPromises();
    expect(getOutcome()).toMatchObject({
      stopCause: 'sensorSilent',
      result: { creditsUsedSec: 2 },
    });
  });

  test('at the key limit, with every message within the size limit', async () => {
    const plugin = new FakePlugin();
    plugin.scene.fps = 100_000;
    const { getOutcome } = await startRecording(2, { plugin });
    expect(getOutcome()).toMatchObject({
      stopCause: 'keyLimit',
      result: { frames: MAX_TAKE_KEYS },
    });
    const messageSizes = plugin.received.map((message) => JSON.stringify(message).length);
    expect(Math.max(...messageSizes)).toBeLessThan(MAX_SESSION_TEXT_BYTES);
  });
});

describe('a take fails for free', () => {
  test('when the link drops', async () => {
    const { plugin, getDocument } = await startRecording(2);
    plugin.dropConnection();
    expect(getDocument()).toMatchObject(FAILED_FOR_FREE);
  });

  test('when the plugin refuses it', async () => {
    const { plugin, takeId, getDocument } = await startRecording(2);
    plugin.send({ t: 'take.failed', take: takeId, reason: 'The frame rate changed.' });
    await flushPromises();
    expect(getDocument()).toMatchObject(FAILED_FOR_FREE);
  });

  test('when the host takes the camera back', async () => {
    const { plugin, getDocument } = await startRecording(2);
    plugin.send({ t: 'released', reason: 'Undo.' });
    await flushPromises();
    expect(getDocument()).toMatchObject(FAILED_FOR_FREE);
  });

  test('when its confirmation comes after 30 s', async () => {
    const { session, plugin, clock, takeId, getDocument } = await startRecording(2);
    plugin.unansweredTypes = ['take.end'];
    session.stopTake();
    await clock.advance(30_000);
    plugin.send({ t: 'take.done', take: takeId, frames: 49 });
    await flushPromises();
    expect(getDocument()).toMatchObject(FAILED_FOR_FREE);
  });

  test('when the app is killed', async () => {
    const { device } = await startRecording(2);
    const { getDocument } = await startHeadlessApp({ device });
    expect(getDocument()).toMatchObject(FAILED_FOR_FREE);
  });
});

test('a press shorter than two frames makes no take', async () => {
  const { plugin, recordTake, getDocument, getOutcome } = await startPairedApp();
  await recordTake(4 / 60);
  expect([getOutcome(), getDocument().takes]).toEqual([{ status: 'tooShort' }, []]);
  expect(plugin.getReceived('take.end')).toMatchObject([{ frames: 0 }]);
});

test('the next take cannot start before the last is confirmed', async () => {
  const { plugin, recordTake } = await startPairedApp();
  plugin.unansweredTypes = ['take.end'];
  await recordTake(1);
  await recordTake(1);
  expect(plugin.getReceived('take.begin')).toHaveLength(1);
});

describe('with Pro', () => {
  const wallet = { proActive: true };

  test('a take is free and registers a free seat', async () => {
    const { recordTake, getDocument } = await startPairedApp({ document: { wallet } });
    await recordTake(40);
    expect(getDocument()).toMatchObject({
      takes: [{ durationSec: 40, creditsUsedSec: 0 }],
      wallet: { secondsRemaining: 30 },
      seats: [{ name: 'Studio-PC' }],
    });
  });

  test('two host applications on one computer share a seat', async () => {
    const blenderApp = await startPairedApp({ document: { wallet } });
    await blenderApp.recordTake(1);
    const plugin = new FakePlugin();
    plugin.hello.host = 'houdini';
    const { recordTake, getDocument } = await startPairedApp({ device: blenderApp.device, plugin });
    await recordTake(1);
    expect([getDocument().computers.length, getDocument().seats.length]).toEqual([2, 1]);
  });

  test('a fourth computer records only after the user chooses credits', async () => {
    const { store, session, recordTake, getDocument } = await startPairedApp({
      document: { wallet, seats: buildSeats(3) },
    });
    await recordTake(1);
    store.set(session.entitlement.hasChosenCreditsAtom, true);
    await recordTake(2);
    expect(getDocument()).toMatchObject({ takes: [{ creditsUsedSec: 2 }], seats: buildSeats(3) });
  });
});
