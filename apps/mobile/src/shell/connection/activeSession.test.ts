import { flushPromises } from '../../../../../test/support/fakeClock';
import { startPairedApp } from '../../../../../test/support/headlessApp';
import { fromDegrees, toDegrees } from '../../../../../test/support/motionScript';
import { disconnectAtom, lostConnectionAtom, sessionAtom } from './activeSession';

async function startSilentLink() {
  const app = await startPairedApp();
  app.plugin.isSilent = true;
  return { ...app, isReconnecting: () => app.store.get(app.session.isReconnectingAtom) };
}

describe('a silent link', () => {
  test('is reported as stalled after 2 s', async () => {
    const { store, session, clock } = await startSilentLink();
    await clock.advance(1999);
    expect(store.get(session.isStalledAtom)).toBe(false);
    await clock.advance(1);
    expect(store.get(session.isStalledAtom)).toBe(true);
  });

  test('is lost after 10 s', async () => {
    const { clock, isReconnecting } = await startSilentLink();
    await clock.advance(9999);
    expect(isReconnecting()).toBe(false);
    await clock.advance(1);
    expect(isReconnecting()).toBe(true);
  });

  test("is lost after 2 s if the phone's network has changed", async () => {
    const { clock, device, isReconnecting } = await startSilentLink();
    device.network.emit({ route: 'none', hasInternet: false });
    await clock.advance(2000);
    expect(isReconnecting()).toBe(true);
  });

  test('queues only the newest pose', async () => {
    const { plugin, clock, holdStill } = await startSilentLink();
    await clock.advance(1000);
    plugin.received = [];
    holdStill(5);
    plugin.isSilent = false;
    await clock.advance(500);
    expect(plugin.getReceived('pose')).toMatchObject([{ ts: 5.1 }]);
  });

  test('sends no queued pose after a release', async () => {
    const { session, plugin, clock, holdStill } = await startSilentLink();
    await clock.advance(1000);
    holdStill(1);
    session.camera.release();
    plugin.isSilent = false;
    await clock.advance(500);
    expect(plugin.received.filter(({ t }) => t !== 'ping').at(-1)).toEqual({ t: 'release' });
  });
});

describe('reconnecting', () => {
  test('tries every 2 s and gives up at 30 s', async () => {
    const { store, plugin, clock } = await startSilentLink();
    plugin.dropConnection();
    plugin.connectionCount = 0;
    await clock.advance(29_999);
    expect([plugin.connectionCount, store.get(lostConnectionAtom)]).toEqual([14, null]);
    await clock.advance(1);
    expect(store.get(sessionAtom)).toBeNull();
    expect(store.get(lostConnectionAtom)?.failure).toEqual({ status: 'unreachable' });
  });

  test('keeps the origin and sends no select', async () => {
    const { plugin, clock, device, motion, holdStill } = await startPairedApp();
    device.feedSamples(motion.turnTo(fromDegrees(40), 1));
    plugin.dropConnection();
    plugin.received = [];
    await clock.advance(2000);
    holdStill(1);
    expect(plugin.getReceived('select')).toEqual([]);
    expect(toDegrees(plugin.getReceived('pose').at(-1)!.q).pan).toBeCloseTo(40, 0);
  });

  test('selects the camera again if the plugin has restarted with another', async () => {
    const { session, plugin, clock } = await startPairedApp();
    session.camera.switchCamera('close');
    await flushPromises();
    plugin.dropConnection();
    plugin.scene.selected = 'wide';
    await clock.advance(2000);
    expect(plugin.scene.selected).toBe('close');
  });

  test('stops at once if the plugin no longer has the token', async () => {
    const { store, plugin, clock } = await startPairedApp();
    plugin.dropConnection();
    plugin.unansweredTypes = ['auth'];
    await clock.advance(2000);
    plugin.send({ t: 'denied', reason: 'token' });
    await flushPromises();
    expect(store.get(lostConnectionAtom)?.failure.status).toBe('tokenRejected');
  });
});

test.each([
  '',
  'null',
  '[]',
  '{"t":"scene"}',
  '{"t":"frame","frame":1e999,"playing":true}',
  '{"t":"future"}',
])('the message %j is dropped', async (text) => {
  const { store, session, plugin } = await startPairedApp();
  plugin.listener!.onText(text);
  expect([store.get(session.timeline.frameAtom), store.get(session.isReadyToRecordAtom)]).toEqual([
    1,
    true,
  ]);
});

test('a message over 1 MiB closes the socket', async () => {
  const { store, session, plugin } = await startPairedApp();
  plugin.send({ t: 'released', reason: 'x'.repeat(1024 * 1024) });
  await flushPromises();
  expect([plugin.listener, store.get(session.isReconnectingAtom)]).toEqual([null, true]);
});

test('disconnecting stops the sensors and the position tracker', async () => {
  const { store, device } = await startPairedApp();
  const countListeners = () => device.sensors.listeners.size + device.tracker.listeners.size;
  expect(countListeners()).toBe(2);
  store.set(disconnectAtom);
  expect(countListeners()).toBe(0);
});
