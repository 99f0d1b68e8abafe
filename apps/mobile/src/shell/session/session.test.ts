import { IDENTITY } from '@motion/quaternion';

import { flushPromises } from '../../../../../test/support/fakeClock';
import { buildCamera, FakePlugin } from '../../../../../test/support/fakePlugin';
import { startPairedApp } from '../../../../../test/support/headlessApp';
import {
  fromDegrees,
  getAngleDeg,
  MotionScript,
  toDegrees,
} from '../../../../../test/support/motionScript';

async function startTurnedApp() {
  const app = await startPairedApp();
  app.device.feedSamples(app.motion.turnTo(fromDegrees(40), 1));
  app.plugin.received = [];
  const getLastPanDeg = () => toDegrees(app.plugin.getReceived('pose').at(-1)!.q).pan;
  return { ...app, getLastPanDeg };
}

describe('cameras', () => {
  test('a new connection selects before its first pose', async () => {
    const { plugin } = await startPairedApp();
    expect(plugin.received.find(({ t }) => t === 'select' || t === 'pose')).toEqual({
      t: 'select',
      camera: 'wide',
    });
  });

  test('no pose is sent between a select and its scene', async () => {
    const { session, plugin, holdStill } = await startTurnedApp();
    session.camera.switchCamera('close');
    holdStill(1);
    expect(plugin.getReceived('pose')).toEqual([]);
  });

  test('switching recenters', async () => {
    const { session, holdStill, getLastPanDeg } = await startTurnedApp();
    session.camera.switchCamera('close');
    await flushPromises();
    holdStill(0.1);
    expect(getLastPanDeg()).toBeCloseTo(0, 1);
  });

  test('the first camera added to an empty scene is selected', async () => {
    const plugin = new FakePlugin();
    plugin.changeScene({ cameras: [], selected: null });
    const { store, session } = await startPairedApp({ plugin });
    plugin.changeScene({ cameras: [buildCamera('added')] });
    await flushPromises();
    expect([plugin.scene.selected, store.get(session.isReadyToRecordAtom)]).toEqual([
      'added',
      true,
    ]);
  });

  test('a camera with a problem gets no pose and no take', async () => {
    const { plugin, recordTake } = await startTurnedApp();
    plugin.changeScene({ cameras: [buildCamera('wide', { problem: 'It is linked.' })] });
    await flushPromises();
    await recordTake(1);
    expect(plugin.received).toEqual([]);
  });
});

describe('Live', () => {
  test('a release by the host is answered and stops the poses', async () => {
    const { store, session, plugin, holdStill } = await startTurnedApp();
    plugin.send({ t: 'released', reason: 'Undo.' });
    await flushPromises();
    holdStill(1);
    expect(plugin.received).toEqual([{ t: 'release' }]);
    expect(store.get(session.camera.releaseReasonAtom)).toBe('Undo.');
  });

  test('hiding the viewfinder pauses the poses and keeps the framing', async () => {
    const { session, plugin, holdStill, getLastPanDeg } = await startTurnedApp();
    session.setViewfinderVisible(false);
    holdStill(1);
    expect(plugin.received).toEqual([]);
    session.setViewfinderVisible(true);
    holdStill(0.1);
    expect(getLastPanDeg()).toBeCloseTo(40, 0);
  });
});

describe('lens', () => {
  test("connecting takes the camera's lens and sends none", async () => {
    const { store, session, plugin } = await startPairedApp();
    expect(store.get(session.controls.settingsAtom)).toMatchObject({ focalMm: 50, aperture: 4 });
    expect(plugin.getReceived('lens')).toEqual([]);
    expect(plugin.getReceived('pose')[0]!.focal).toBe(50);
  });

  test("the host's keyed zoom is shown but not echoed in poses", async () => {
    const { store, session, plugin, holdStill } = await startTurnedApp();
    plugin.changeScene({ cameras: [buildCamera('wide', { focalMm: 70 })] });
    await flushPromises();
    holdStill(0.1);
    expect(store.get(session.controls.settingsAtom).focalMm).toBe(70);
    expect(plugin.getReceived('pose').at(-1)!.focal).toBe(50);
  });

  test("a stale scene does not undo the user's change", async () => {
    const { store, session, plugin } = await startPairedApp();
    plugin.changeScene({});
    session.controls.changeLens({ focalMm: 24 });
    await flushPromises();
    expect(store.get(session.controls.settingsAtom).focalMm).toBe(24);
  });

  test("only the user's changes reach a take's keys", async () => {
    const { session, plugin, holdStill } = await startPairedApp();
    session.startTake();
    plugin.changeScene({ cameras: [buildCamera('wide', { focalMm: 70 })] });
    await flushPromises();
    session.controls.changeLens({ focusM: 9 });
    holdStill(1);
    expect(plugin.getReceived('take.keys').at(-1)!.keys[0]!.slice(7)).toEqual([50, 4, 9]);
  });
});

describe('timeline', () => {
  test.each([
    [-5, 1],
    [17.4, 17],
    [999, 240],
  ])('scrubbing to %f sends frame %i', async (requestedFrame, frame) => {
    const { session, plugin } = await startPairedApp();
    session.timeline.scrubTo(requestedFrame);
    expect(plugin.getReceived('scrub')).toEqual([{ t: 'scrub', frame }]);
  });

  test('a take starts at the last scrubbed frame, not at the echo of an earlier scrub', async () => {
    const { session, plugin } = await startPairedApp();
    session.timeline.scrubTo(60);
    session.timeline.scrubTo(100);
    plugin.send({ t: 'frame', frame: 60, playing: false });
    await flushPromises();
    session.startTake();
    expect(plugin.getReceived('take.begin')).toMatchObject([{ start: 100 }]);
  });

  test("the host's frame is shown again once it has read a scrub", async () => {
    const { store, session, plugin } = await startPairedApp();
    session.timeline.scrubTo(60);
    plugin.send({ t: 'frame', frame: 5, playing: false });
    await flushPromises();
    expect(store.get(session.timeline.frameAtom)).toBe(5);
  });

  test("a scrub lost with the link gives way to the host's frame", async () => {
    const { store, session, plugin, clock } = await startPairedApp();
    session.timeline.scrubTo(60);
    plugin.dropConnection();
    await clock.advance(2000);
    expect(store.get(session.timeline.frameAtom)).toBe(1);
  });

  test.each([
    ['reaches its end', [210, 224]],
    ['loops before its last frame is reported', [210, 2]],
  ])('Review returns to the start when playback %s', async (_name, frames) => {
    const { session, plugin, recordTake } = await startPairedApp();
    session.timeline.scrubTo(200);
    await recordTake(1);
    plugin.received = [];
    session.reviewLastTake();
    frames.forEach((frame) => plugin.send({ t: 'frame', frame, playing: true }));
    await flushPromises();
    const scrub = { t: 'scrub', frame: 200 };
    expect(plugin.received.filter(({ t }) => t !== 'ping')).toEqual([
      { t: 'release' },
      scrub,
      { t: 'play' },
      { t: 'pause' },
      scrub,
    ]);
  });
});

describe('tracking', () => {
  test('a phone paired flat in landscape arrives at the framing if its rotation is reported late', async () => {
    const motion = new MotionScript(fromDegrees(0, -90, 90));
    const { plugin, device, holdStill } = await startPairedApp({ motion });
    device.rotation.emit(90);
    holdStill(0.1);
    device.feedSamples(motion.turnTo(fromDegrees(0, 0, 90), 1));
    holdStill(1);
    expect(getAngleDeg(plugin.getReceived('pose').at(-1)!.q, IDENTITY)).toBeCloseTo(0, 0);
  });

  test('a later screen rotation keeps the origin', async () => {
    const { plugin, device, motion, holdStill } = await startPairedApp();
    device.rotation.emit(0);
    holdStill(0.1);
    device.feedSamples(motion.turnTo(fromDegrees(40, 0, 90), 1));
    device.rotation.emit(90);
    holdStill(1);
    expect(toDegrees(plugin.getReceived('pose').at(-1)!.q).pan).toBeCloseTo(40, 0);
  });

  test('the mode follows the position tracker', async () => {
    const { store, session, plugin, device, holdStill } = await startPairedApp();
    const modes = [{ orientation: IDENTITY, position: [0, 0, 0] as [0, 0, 0] }, null].map(
      (sample) => {
        device.tracker.emit(sample);
        holdStill(0.1);
        return [store.get(session.tracking.statusAtom), plugin.getReceived('pose').at(-1)!.mode];
      },
    );
    expect(modes).toEqual([
      ['rotationAndPosition', 'rot+pos'],
      ['positionLost', 'rot'],
    ]);
  });

  test('without the camera permission the tracker never starts', async () => {
    const { device } = await startPairedApp({
      services: { requestCameraPermission: async () => false },
    });
    expect(device.tracker.listeners.size).toBe(0);
  });

  test('without a tracker the camera permission is never requested', async () => {
    const requestCameraPermission = jest.fn();
    await startPairedApp({ services: { positionTracker: null, requestCameraPermission } });
    expect(requestCameraPermission).not.toHaveBeenCalled();
  });
});
