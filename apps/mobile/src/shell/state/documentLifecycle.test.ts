import { watchAdAtom } from '@shell/credits/ads';
import { DOCUMENT_KEY, getBackupKey, getPairingTokenKey, PRO_TOKEN_KEY } from '@shell/storage/keys';

import { buildDocument } from '../../../../../test/support/documents';
import { flushPromises } from '../../../../../test/support/fakeClock';
import { FakeDevice } from '../../../../../test/support/fakeDevice';
import { startHeadlessApp, startPairedApp } from '../../../../../test/support/headlessApp';
import documentVersion1 from './fixtures/documentVersion1.json';
import { loadStatusAtom } from './document';
import {
  eraseStoredDataAtom,
  loadDocumentAtom,
  replaceUnreadableDocumentAtom,
} from './documentLifecycle';
import { hasWriteFailedAtom } from './store';

function startWithText(text: string, device = new FakeDevice()) {
  device.storage.items.set(DOCUMENT_KEY, text);
  return startHeadlessApp({ device });
}

test('a version 1 document opens whole', async () => {
  const { getDocument } = await startWithText(JSON.stringify(documentVersion1));
  expect(getDocument()).toEqual(documentVersion1);
});

test.each([
  ['invalid', ''],
  ['invalid', '{"version":1,'],
  ['invalid', JSON.stringify(buildDocument({ wallet: { secondsRemaining: -1 } }))],
  ['newerVersion', '{"version":2}'],
])('an unreadable document is reported as %s and left untouched', async (status, text) => {
  const { store, device, clock } = await startWithText(text);
  await clock.advance(60_000);
  expect([store.get(loadStatusAtom), device.storage.items.get(DOCUMENT_KEY)]).toEqual([
    status,
    text,
  ]);
});

test('a read error can be retried', async () => {
  const device = new FakeDevice();
  device.storage.isFailing = true;
  const { store, getDocument } = await startWithText(JSON.stringify(documentVersion1), device);
  expect(store.get(loadStatusAtom)).toBe('readError');
  device.storage.isFailing = false;
  await store.set(loadDocumentAtom);
  expect(getDocument()).toEqual(documentVersion1);
});

test('starting fresh keeps a backup of every unreadable document', async () => {
  const device = new FakeDevice();
  for (const text of ['first', 'second']) {
    const { store } = await startWithText(text, device);
    await store.set(replaceUnreadableDocumentAtom);
  }
  expect([...device.storage.items.values()]).toEqual(['first', 'second']);
});

test('a failed write is reported, then retried with the newest state', async () => {
  const { store, device, clock } = await startHeadlessApp();
  device.storage.isFailing = true;
  await store.set(watchAdAtom);
  await store.set(watchAdAtom);
  await flushPromises();
  expect(store.get(hasWriteFailedAtom)).toBe(true);
  device.storage.isFailing = false;
  await clock.advance(3000);
  expect(store.get(hasWriteFailedAtom)).toBe(false);
  expect(JSON.parse(device.storage.items.get(DOCUMENT_KEY)!).wallet.secondsRemaining).toBe(60);
});

test('a failed token write is retried', async () => {
  const device = new FakeDevice();
  device.secureStore.isFailing = true;
  const { store, clock } = await startPairedApp({ device });
  expect(store.get(hasWriteFailedAtom)).toBe(true);
  device.secureStore.isFailing = false;
  await clock.advance(3000);
  expect(device.secureStore.items.size).toBe(1);
});

test('a slider drag is written once', async () => {
  const { session, device, clock } = await startPairedApp();
  const setItem = jest.spyOn(device.storage, 'setItem');
  for (let smoothing = 0; smoothing <= 20; smoothing += 1) {
    session.controls.changeMotionSettings({ smoothing });
    await clock.advance(16);
  }
  await clock.advance(1000);
  expect(setItem.mock.calls).toEqual([[DOCUMENT_KEY, expect.stringContaining('"smoothing":20')]]);
});

test('erasing removes backups, and secrets left by an earlier install', async () => {
  const { store, device } = await startWithText(JSON.stringify(documentVersion1));
  device.storage.items.set(getBackupKey(0), 'old document');
  device.secureStore.items.set(getPairingTokenKey(57), 'old token').set(PRO_TOKEN_KEY, 'receipt');
  await store.set(eraseStoredDataAtom);
  expect([...device.storage.items, ...device.secureStore.items]).toEqual([]);
});
