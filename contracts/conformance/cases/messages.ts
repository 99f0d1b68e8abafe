import phoneMessages from '../../fixtures/phoneMessages.json';
import { expectPanFrom } from '../assertions';
import type { Harness } from '../harness';
import { buildPan, buildPose } from '../messageBuilders';

export function defineMessageTests(harness: Harness) {
  async function expectNoEffect(data: string | Buffer) {
    const { client, camera } = await harness.openSession();
    const messageCount = client.messages.length;
    client.socket.send(data);
    // A polling plugin reports changes after it has answered the first ping.
    await client.sendAndFlush();
    await client.sendAndFlush();
    expect(client.messages.slice(messageCount)).toMatchObject([{ t: 'pong' }, { t: 'pong' }]);
    expect(client.jpegs).toEqual([]);
    expect(await harness.getCamera()).toEqual(camera);
  }

  it('answers ping with the same n', async () => {
    const { client } = await harness.openSession();
    expect(await client.sendRequest([{ t: 'ping', n: 41 }], 'pong')).toEqual({ t: 'pong', n: 41 });
  });

  it('stays open through every valid message', async () => {
    const { client } = await harness.openSession();
    await client.sendAndFlush(...phoneMessages.validSession.map(({ message }) => message));
    expect(await client.isOpen()).toBe(true);
  });

  it('ignores an unknown field', async () => {
    const { client, camera } = await harness.openSession();
    await client.sendAndFlush({ ...buildPose(buildPan(90)), battery: { level: 0.5 } });
    expectPanFrom(camera, await harness.getCamera(), 90);
  });

  it.each(phoneMessages.malformedSession)('drops $name', ({ text }) => expectNoEffect(text));

  it('drops a binary message', () =>
    expectNoEffect(Buffer.from(JSON.stringify(buildPose(buildPan(90))))));

  it.each(phoneMessages.malformedHandshake)(
    'drops $name without using an attempt',
    async ({ text }) => {
      const client = await harness.connectClient();
      client.socket.send(text);
      await client.sendPair(await harness.getWrongCode());
      await client.isOpen();
      expect(client.listMessages('denied')).toEqual([{ t: 'denied', reason: 'code', left: 4 }]);
    },
  );
}
