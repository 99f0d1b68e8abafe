import type { Harness } from '../harness';
import { padMessage } from '../messageBuilders';

const KIB = 1024;
const MIB = 1024 * 1024;
const PING = { t: 'ping', n: 1 };

// A plugin's clock may keep running in real time, so the tests that expect an open socket stop
// well short of the timeout.
export function defineLimitTests(harness: Harness) {
  async function buildPaddedPair(byteCount: number) {
    const pair = { t: 'pair', code: await harness.getCode(), phone: 'phone-1', name: 'Phone' };
    return padMessage(pair, byteCount);
  }

  async function connectClients(clientCount: number) {
    const clients = [];
    while (clients.length < clientCount) {
      clients.push(await harness.connectClient());
    }
    return clients;
  }

  it('accepts 4 KiB before a session opens', async () => {
    const client = await harness.connectClient();
    const answer = await client.sendRequest([await buildPaddedPair(4 * KIB)], 'paired', 'denied');
    expect(answer.t).toBe('paired');
  });

  it('closes a socket that sends over 4 KiB before a session opens', async () => {
    const client = await harness.connectClient();
    client.sendMessages(await buildPaddedPair(4 * KIB + 1));
    expect(await client.isOpen()).toBe(false);
    expect(client.listMessages('paired')).toEqual([]);
  });

  it('accepts 1 MiB in a session', async () => {
    const { client } = await harness.openSession();
    expect(await client.sendRequest([padMessage(PING, MIB)], 'pong')).toMatchObject({ n: 1 });
  });

  it('closes a socket that sends over 1 MiB, and accepts the next', async () => {
    const { client, token } = await harness.openSession();
    client.sendMessages(padMessage(PING, MIB + 1));
    expect(await client.isOpen()).toBe(false);
    expect(await (await harness.resumeSession(token)).isOpen()).toBe(true);
  });

  it('closes only the oldest of nine sockets that wait to authenticate', async () => {
    const clients = await connectClients(9);
    const openStates = await Promise.all(clients.map((client) => client.isOpen()));
    expect(openStates).toEqual([false, ...Array(8).fill(true)]);
  });

  it('does not count the session among the waiting sockets', async () => {
    const clients = [(await harness.openSession()).client, ...(await connectClients(8))];
    expect(await Promise.all(clients.map((client) => client.isOpen()))).not.toContain(false);
  });

  it('pairs a socket that has waited 45 s', async () => {
    const client = await harness.connectClient();
    await harness.plugin.advanceClock(45);
    expect(await client.sendPair(await harness.getCode())).toMatchObject({ t: 'paired' });
  });

  it('closes an unauthenticated socket after 60 s, even if it sent a code meanwhile', async () => {
    const client = await harness.connectClient();
    await harness.plugin.advanceClock(45);
    await client.sendPair(await harness.getWrongCode());
    await harness.plugin.advanceClock(15.1);
    expect(await client.isOpen()).toBe(false);
  });

  it('keeps a session open while the phone pings', async () => {
    const { client } = await harness.openSession();
    for (let elapsedSec = 0; elapsedSec < 70; elapsedSec += 12) {
      await harness.plugin.advanceClock(12);
      await client.sendAndFlush();
    }
    expect(await client.isOpen()).toBe(true);
  });

  it('closes a session after 20 s of silence and admits another phone', async () => {
    const { client } = await harness.openSession();
    await harness.plugin.advanceClock(20.1);
    expect(await client.isOpen()).toBe(false);
    const otherClient = await harness.connectClient();
    expect((await otherClient.sendPair(await harness.getCode(), 'phone-2')).t).toBe('paired');
  });
}
