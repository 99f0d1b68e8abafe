import type { Harness } from '../harness';
import { padMessage } from '../messageBuilders';
import { TestClient } from '../testClient';
import { waitUntil } from '../waitUntil';

const DISCOVER = { t: 'discover' };

export function defineDiscoveryTests(harness: Harness) {
  async function requestHello(message: object = DISCOVER) {
    const { replies, sendText } = await harness.openDatagramClient();
    await sendText(JSON.stringify(message));
    return waitUntil('a hello arrives', () => replies[0]);
  }

  it('answers discover with a hello that has its port, version and id', async () => {
    expect(await requestHello()).toMatchObject({
      t: 'hello',
      port: harness.plugin.port,
      ver: '2.1',
      id: expect.stringMatching(/./),
    });
  });

  it('opens a WebSocket with the same hello and a nonce', async () => {
    const client = await harness.connectClient();
    expect(client.messages).toEqual([{ ...(await requestHello()), nonce: expect.any(String) }]);
  });

  it('answers a datagram of exactly 2 KiB', async () => {
    expect(await requestHello(padMessage(DISCOVER, 2048))).toMatchObject({ t: 'hello' });
  });

  it.each([
    ['over 2 KiB', JSON.stringify(padMessage(DISCOVER, 2049))],
    ['that is not JSON', 'discover'],
    ['that is not an object', '["discover"]'],
    ['of another type', '{"t":"hello"}'],
  ])('ignores a datagram %s', async (_, text) => {
    const { replies, sendText } = await harness.openDatagramClient();
    await sendText(text);
    // Datagrams are answered in order, so a reply to `text` would arrive before this one.
    await requestHello();
    expect(replies).toEqual([]);
  });

  it('takes a higher port and reports it when its TCP port is in use', async () => {
    const second = await harness.startPlugin({ port: harness.plugin.port, discoveryPort: 0 });
    const client = await TestClient.connectToPort(second.port);
    expect(second.port).toBeGreaterThan(harness.plugin.port);
    expect(client.messages).toMatchObject([{ t: 'hello', port: second.port }]);
  });

  it('starts to answer when its UDP port becomes free', async () => {
    const second = await harness.startPlugin({
      port: 0,
      discoveryPort: harness.plugin.discoveryPort,
    });
    const { replies, sendText } = await harness.openDatagramClient();
    await harness.plugin.stop();

    const hello = await waitUntil('the second plugin answers', async () => {
      await second.advanceClock(1);
      await sendText(JSON.stringify(DISCOVER));
      return replies[0];
    });
    expect(hello).toMatchObject({ port: second.port });
  });
}
