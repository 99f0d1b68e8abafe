import { startAppAtom } from '@shell/boot/lifecycle';
import { sessionAtom } from '@shell/connection/activeSession';
import { connectAtom } from '@shell/connection/connect';
import type { Services } from '@shell/services';
import { takeOutcomeAtom } from '@shell/session/takeOutcome';
import { documentAtom } from '@shell/state/document';
import { createStoreWithServices } from '@shell/state/store';
import { DOCUMENT_KEY } from '@shell/storage/keys';

import { buildDocument, type DocumentOverrides } from './documents';
import { FakeClock, flushPromises } from './fakeClock';
import { FakeDevice } from './fakeDevice';
import { FakePlugin } from './fakePlugin';
import { MotionScript } from './motionScript';

export const PLUGIN_ADDRESS = { ip: '127.0.0.1', port: 47800 };

export interface HeadlessOptions {
  document?: DocumentOverrides;
  services?: Partial<Services>;
  device?: FakeDevice;
  plugin?: FakePlugin;
  clock?: FakeClock;
}

/** The app's whole state and logic without React, on fake services. */
export async function startHeadlessApp(options: HeadlessOptions = {}) {
  const { device = new FakeDevice(), plugin = new FakePlugin(), clock = new FakeClock() } = options;
  if (options.document) {
    device.storage.items.set(DOCUMENT_KEY, JSON.stringify(buildDocument(options.document)));
  }
  const store = createStoreWithServices(
    device.createServices(clock, plugin.openSocket, options.services),
  );
  store.set(startAppAtom);
  await flushPromises();
  return {
    store,
    device,
    plugin,
    clock,
    getDocument: () => store.get(documentAtom),
    getOutcome: () => store.get(takeOutcomeAtom),
  };
}

/** Also pairs, shows the viewfinder and feeds the first sensor samples. */
export async function startPairedApp({
  motion = new MotionScript(),
  ...options
}: HeadlessOptions & { motion?: MotionScript } = {}) {
  const app = await startHeadlessApp(options);
  await app.store.set(connectAtom, { address: PLUGIN_ADDRESS, code: '0427' });
  await flushPromises();
  const session = app.store.get(sessionAtom)!;
  const holdStill = (durationSec: number) => app.device.feedSamples(motion.holdStill(durationSec));
  session.setViewfinderVisible(true);
  holdStill(0.1);

  async function recordTake(durationSec: number) {
    session.startTake();
    holdStill(durationSec);
    session.stopTake();
    await flushPromises();
  }

  return { ...app, session, motion, holdStill, recordTake };
}
