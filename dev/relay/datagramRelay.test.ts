import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';

import { WebSocket } from 'ws';

import { startDatagramRelay, type DatagramRelay } from './datagramRelay';

let echoServer: Socket;
let relay: DatagramRelay;

beforeEach(async () => {
  echoServer = createSocket('udp4', (data, { port, address }) =>
    echoServer.send(data, port, address),
  );
  await once(echoServer.bind(0, '127.0.0.1'), 'listening');
  relay = await startDatagramRelay({ port: 0, discoveryPort: echoServer.address().port });
});

afterEach(async () => {
  await relay.stop();
  echoServer.close();
});

async function connectToRelay(origin = 'http://localhost:8081') {
  const socket = new WebSocket(`ws://127.0.0.1:${relay.port}`, { origin });
  await once(socket, 'open');
  return socket;
}

async function getFirstReply(...texts: string[]) {
  const socket = await connectToRelay();
  texts.forEach((text) => socket.send(text));
  const [data] = await once(socket, 'message');
  return JSON.parse(data.toString());
}

function encodeDatagram(ip: string, text: string) {
  return JSON.stringify({ ip, port: 47801, text });
}

it.each(['255.255.255.255', '127.0.0.1'])(
  'delivers a datagram for %s to discoveryPort',
  async (ip) => {
    expect(await getFirstReply(encodeDatagram(ip, 'héllo'))).toEqual({
      ip: '127.0.0.1',
      text: 'héllo',
    });
  },
);

it.each([
  ['a datagram for another address', encodeDatagram('127.0.0.2', 'first')],
  ['text that is not JSON', 'first'],
  ['a datagram without text', '{"ip":"127.0.0.1","port":47801}'],
])('drops %s', async (_, text) => {
  expect((await getFirstReply(text, encodeDatagram('127.0.0.1', 'second'))).text).toBe('second');
});

it('refuses a web page that is not on loopback', async () => {
  await expect(connectToRelay('https://example.com')).rejects.toThrow('403');
});

it('rejects when its port is in use', async () => {
  await expect(startDatagramRelay({ port: relay.port, discoveryPort: 1 })).rejects.toMatchObject({
    code: 'EADDRINUSE',
  });
});
