import { FakeClock } from '../../../../test/support/fakeClock';
import { buildHello } from '../../../../test/support/fakePlugin';
import { Discovery, type DiscoveryState } from './discovery';
import { listSubnetIps } from './subnet';

const BROADCAST_IP = '255.255.255.255';
const PLUGIN_IP = '192.168.1.250';

/** An in-memory LAN. As on iOS, a refused send closes its socket. */
function startDiscovery(overrides = {}) {
  const network = {
    replyText: JSON.stringify(buildHello()) as string | null,
    deliversBroadcast: true,
    isRefused: (ip: string) => ip === '',
    rememberedIps: [] as string[],
    ...overrides,
  };
  const clock = new FakeClock();
  const sentIps: string[] = [];
  const openSockets = new Set<object>();
  const states: DiscoveryState[] = [];
  const discovery = new Discovery({
    clock,
    initialPlugins: [],
    getRememberedIps: () => network.rememberedIps,
    getSubnetIps: async () => listSubnetIps('192.168.1.9'),
    onChange: (state) => states.push(state),
    openDatagramSocket: async (onDatagram) => {
      const socket = {
        close: () => void openSockets.delete(socket),
        async send(_text: string, { ip }: { ip: string }) {
          if (network.isRefused(ip) || !openSockets.has(socket)) {
            socket.close();
            throw new Error(`Send to ${ip} was refused.`);
          }
          sentIps.push(ip);
          const { replyText } = network;
          if (
            replyText &&
            (ip === PLUGIN_IP || (ip === BROADCAST_IP && network.deliversBroadcast))
          ) {
            clock.setTimeout(() => openSockets.has(socket) && onDatagram(replyText, PLUGIN_IP), 5);
          }
        },
      };
      openSockets.add(socket);
      return socket;
    },
  });
  const getState = () => states.at(-1)!;
  const getFoundIps = () => getState().plugins.map((plugin) => plugin.ip);
  return { discovery, network, clock, sentIps, openSockets, getState, getFoundIps };
}

test('a plugin that answers the broadcast is listed once, with no sweep', async () => {
  const { clock, sentIps, getFoundIps } = startDiscovery();
  await clock.advance(10_000);
  expect(getFoundIps()).toEqual([PLUGIN_IP]);
  expect(new Set(sentIps)).toEqual(new Set([BROADCAST_IP, PLUGIN_IP]));
});

test('a remembered address is probed directly, before any sweep', async () => {
  const { clock, getFoundIps } = startDiscovery({
    deliversBroadcast: false,
    rememberedIps: [PLUGIN_IP],
  });
  await clock.advance(200);
  expect(getFoundIps()).toEqual([PLUGIN_IP]);
});

test('when broadcast is refused, the sweep finds the plugin within 5 s and it stays listed', async () => {
  const { clock, getFoundIps } = startDiscovery({ isRefused: (ip: string) => ip === BROADCAST_IP });
  await clock.advance(5000);
  expect(getFoundIps()).toEqual([PLUGIN_IP]);
  await clock.advance(30_000);
  expect(getFoundIps()).toEqual([PLUGIN_IP]);
});

test('the sweep probes each address once', async () => {
  const { clock, sentIps } = startDiscovery({ replyText: null });
  await clock.advance(30_000);
  expect(sentIps.filter((ip) => ip !== BROADCAST_IP)).toEqual(listSubnetIps('192.168.1.9'));
});

test('the status is blocked until a datagram can be sent', async () => {
  const { clock, network, getState } = startDiscovery({ isRefused: () => true });
  await clock.advance(3000);
  expect(getState().status).toBe('blocked');
  network.isRefused = (ip) => ip === BROADCAST_IP;
  await clock.advance(6000);
  expect(getState()).toMatchObject({ status: 'listening', plugins: [{ ip: PLUGIN_IP }] });
});

test('a plugin that stops answering expires', async () => {
  const { clock, network, getFoundIps } = startDiscovery();
  await clock.advance(1000);
  network.replyText = null;
  await clock.advance(8000);
  expect(getFoundIps()).toEqual([]);
});

test.each([
  ['malformed', '{"t":"hello"'],
  ['oversized', JSON.stringify({ ...buildHello(), padding: 'é'.repeat(1100) })],
])('a %s datagram is ignored', async (_name, replyText) => {
  const { clock, getFoundIps } = startDiscovery({ replyText });
  await clock.advance(1000);
  expect(getFoundIps()).toEqual([]);
});

test('stopping in mid-sweep sends nothing more and closes every socket', async () => {
  const { clock, discovery, sentIps, openSockets } = startDiscovery({ replyText: null });
  await clock.advance(1500);
  discovery.stop();
  sentIps.length = 0;
  await clock.advance(10_000);
  expect(sentIps).toEqual([]);
  expect(openSockets.size).toBe(0);
});

test('a public subnet is never swept', () => {
  expect(listSubnetIps('203.0.113.7')).toEqual([]);
});

test("without a LAN address, only an iPhone hotspot's clients are swept", () => {
  expect(listSubnetIps(null)).toEqual(
    Array.from({ length: 13 }, (_, index) => `172.20.10.${index + 2}`),
  );
});
