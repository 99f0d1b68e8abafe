import type { Harness } from '../harness';
import { buildPan, buildPanKeys, buildPose, buildTake } from '../messageBuilders';

export function defineAccessTests(harness: Harness) {
  it.each([
    undefined,
    'http://localhost:8081',
    'https://localhost',
    'http://127.0.0.1:3000',
    'http://[::1]:8081',
  ])('accepts the Origin %s', async (origin) => {
    expect((await harness.connectClient(origin)).messages).toMatchObject([{ t: 'hello' }]);
  });

  it.each([
    'https://example.com',
    'http://localhost.example.com',
    'http://127.0.0.1.example.com',
    'null',
  ])('refuses the Origin %s', async (origin) => {
    await expect(harness.connectClient(origin)).rejects.toThrow('403');
  });

  it('refuses an Origin with its own port on another address', async () => {
    const origin = `http://192.0.2.1:${harness.plugin.port}`;
    await expect(harness.connectClient(origin)).rejects.toThrow('403');
  });

  describe.each(['before any attempt', 'after a denial'])(
    'an unauthenticated socket, %s',
    (phase) => {
      async function sendSessionMessages() {
        const client = await harness.connectClient();
        if (phase === 'after a denial') {
          await client.sendProof('');
        }
        const { id } = await harness.getCamera();
        client.sendMessages(
          { t: 'ping', n: 1 },
          { t: 'want', upTo: 5 },
          { t: 'select', camera: id },
          { t: 'lens', focalMm: 200, dofOn: true, aperture: 2, focusM: 1 },
          buildPose(buildPan(90)),
          ...buildTake(id, 1, buildPanKeys(3)),
        );
        await client.isOpen();
        return client;
      }

      it('receives no session message or JPEG', async () => {
        const client = await sendSessionMessages();
        expect(client.messages).toEqual(client.listMessages('hello', 'denied'));
        expect(client.jpegs).toEqual([]);
      });

      it('changes nothing in the scene', async () => {
        const expectedState = await harness.plugin.getState();
        await sendSessionMessages();
        expect(await harness.plugin.getState()).toEqual(expectedState);
      });
    },
  );
}
