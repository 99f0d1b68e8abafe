import { MAX_COMPUTERS } from '@shell/document/computers';

import { buildComputer } from '../../../../../test/support/documents';
import { flushPromises } from '../../../../../test/support/fakeClock';
import { FAKE_TOKEN } from '../../../../../test/support/fakePlugin';
import {
  PLUGIN_ADDRESS as address,
  startHeadlessApp,
  startPairedApp,
} from '../../../../../test/support/headlessApp';
import { sessionAtom } from './activeSession';
import { cancelConnectAtom, connectAtom, forgetComputerAtom } from './connect';

test('the token is stored in the secure store only', async () => {
  const { device } = await startPairedApp();
  expect([...device.secureStore.items.values()]).toEqual([FAKE_TOKEN]);
  expect([...device.storage.items.values()].join()).not.toContain(FAKE_TOKEN);
});

test('after a restart the phone connects without a code and without sending the token', async () => {
  const { device } = await startPairedApp();
  const { store, plugin } = await startHeadlessApp({ device });
  expect(await store.set(connectAtom, { address })).toEqual({ status: 'connected' });
  expect(JSON.stringify(plugin.received)).not.toContain(FAKE_TOKEN);
});

test('a new address updates the same computer', async () => {
  const { store, getDocument } = await startPairedApp();
  await store.set(connectAtom, { address: { ip: '127.0.0.2', port: 47805 } });
  expect(getDocument().computers).toMatchObject([{ ip: '127.0.0.2', port: 47805 }]);
});

test('a plugin that cannot prove that it has the token is refused', async () => {
  const { store, plugin } = await startPairedApp();
  plugin.token = 'cd'.repeat(32);
  expect(await store.set(connectAtom, { address })).toMatchObject({ status: 'invalidProof' });
});

test('a rejected token is kept', async () => {
  const { store, plugin, device } = await startPairedApp();
  plugin.unansweredTypes = ['auth'];
  const result = store.set(connectAtom, { address });
  await flushPromises();
  plugin.send({ t: 'denied', reason: 'token' });
  expect(await result).toMatchObject({ status: 'tokenRejected' });
  expect([...device.secureStore.items.values()]).toEqual([FAKE_TOKEN]);
});

test('another computer at the expected address counts as unreachable', async () => {
  const { store } = await startHeadlessApp();
  expect(await store.set(connectAtom, { address, pluginKey: 'blender/id:other' })).toEqual({
    status: 'unreachable',
  });
});

test('an outdated plugin is never sent the code', async () => {
  const { store, plugin } = await startHeadlessApp();
  plugin.hello.ver = '1.9';
  expect(await store.set(connectAtom, { address, code: '0427' })).toMatchObject({
    status: 'outdated',
  });
  expect(plugin.received).toEqual([]);
});

test('a silent server is unreachable at 5 s and no sooner', async () => {
  const { store, plugin, clock } = await startHeadlessApp();
  const onResult = jest.fn();
  plugin.isSilent = true;
  void store.set(connectAtom, { address }).then(onResult);
  await clock.advance(4999);
  expect(onResult).not.toHaveBeenCalled();
  await clock.advance(1);
  expect(onResult).toHaveBeenCalledWith({ status: 'unreachable' });
});

test('a message over 4 KiB before the session closes the socket', async () => {
  const { store, plugin } = await startHeadlessApp();
  plugin.hello.name = 'x'.repeat(5000);
  expect(await store.set(connectAtom, { address })).toEqual({ status: 'unreachable' });
  expect(plugin.listener).toBeNull();
});

test('a cancelled attempt opens no session', async () => {
  const { store } = await startHeadlessApp();
  void store.set(connectAtom, { address, code: '0427' });
  store.set(cancelConnectAtom);
  await flushPromises();
  expect(store.get(sessionAtom)).toBeNull();
});

test('pairing past the computer limit is refused and evicts nothing', async () => {
  const computers = Array.from({ length: MAX_COMPUTERS }, (_, index) => buildComputer(index));
  const { store, plugin, getDocument } = await startHeadlessApp({ document: { computers } });
  plugin.hello.id = 'new-machine';
  expect(await store.set(connectAtom, { address, code: '0427' })).toEqual({
    status: 'tooManyComputers',
  });
  expect(getDocument().computers).toEqual(computers);
});

test('forgetting a computer removes its token, settings and takes', async () => {
  const { store, session, device, recordTake, getDocument } = await startPairedApp();
  await recordTake(1);
  store.set(forgetComputerAtom, session.computer);
  await flushPromises();
  const { computers, settings, takes } = getDocument();
  expect({ computers, settings, takes }).toEqual({ computers: [], settings: {}, takes: [] });
  expect(device.secureStore.items.size).toBe(0);
});
