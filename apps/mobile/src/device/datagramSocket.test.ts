import { DeviceEventEmitter, NativeModules } from 'react-native';

const ADDRESS = { ip: '127.0.0.1', port: 47801 };

// Only the native side is mocked. The library reads it on import, so the adapter loads afterwards.
const nativeModule = {
  createSocket: jest.fn(),
  bind: jest.fn((_id, port, address, _options, callback) => callback(null, { address, port })),
  setBroadcast: jest.fn(),
  send: jest.fn((_id, _base64, _port, _ip, callback) => callback()),
  close: jest.fn((_id, callback) => callback()),
};
NativeModules.UdpSockets = nativeModule;
const { openDatagramSocket, SEND_TIMEOUT_MS } = jest.requireActual('./datagramSocket');

function encodeBase64(text) {
  return Buffer.from(text).toString('base64');
}

function receiveDatagram(text) {
  const [socketId] = nativeModule.createSocket.mock.lastCall;
  const event = { data: encodeBase64(text), address: ADDRESS.ip, port: ADDRESS.port };
  DeviceEventEmitter.emit(`udp-${socketId}-data`, event);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  // The library logs each step in development.
  jest.spyOn(console, 'log').mockImplementation();
});

test('binds to a free port and enables broadcast', async () => {
  await openDatagramSocket(jest.fn());

  expect(nativeModule.bind.mock.lastCall[1]).toBe(0);
  expect(nativeModule.setBroadcast.mock.lastCall[1]).toBe(true);
});

test('sends the whole text as UTF-8', async () => {
  const socket = await openDatagramSocket(jest.fn());

  await socket.send('{"name":"Zoë"}', ADDRESS);

  const [, base64, port, ip] = nativeModule.send.mock.lastCall;
  expect({ base64, ip, port }).toEqual({ base64: encodeBase64('{"name":"Zoë"}'), ...ADDRESS });
});

test("delivers a datagram's text and sender", async () => {
  const onDatagram = jest.fn();
  await openDatagramSocket(onDatagram);

  receiveDatagram('{"name":"Zoë"}');

  expect(onDatagram.mock.calls).toEqual([['{"name":"Zoë"}', ADDRESS.ip]]);
});

test('delivers nothing after close', async () => {
  const onDatagram = jest.fn();
  const socket = await openDatagramSocket(onDatagram);

  socket.close();
  receiveDatagram('{}');

  expect(onDatagram).not.toHaveBeenCalled();
});

test('rejects a send that the system refuses', async () => {
  nativeModule.send.mockImplementationOnce((_id, _base64, _port, _ip, callback) =>
    callback({ code: 'sendError', message: 'ENETUNREACH' }),
  );
  const socket = await openDatagramSocket(jest.fn());

  await expect(socket.send('{}', ADDRESS)).rejects.toThrow('UDP send to 127.0.0.1:47801 failed');
});

test('rejects a send that never calls back, as on iOS', async () => {
  nativeModule.send.mockImplementationOnce(jest.fn());
  const socket = await openDatagramSocket(jest.fn());

  const result = socket.send('{}', ADDRESS);
  jest.advanceTimersByTime(SEND_TIMEOUT_MS);

  await expect(result).rejects.toThrow('timed out');
});

test('a failed bind rejects and frees the native socket', async () => {
  nativeModule.bind.mockImplementationOnce((_id, _port, _address, _options, callback) =>
    callback('Operation not permitted'),
  );

  await expect(openDatagramSocket(jest.fn())).rejects.toThrow('UDP bind failed');
  expect(nativeModule.close).toHaveBeenCalledTimes(1);
});

test('an error event after binding does not throw', async () => {
  nativeModule.close.mockImplementationOnce((_id, callback) => callback('no client found'));
  const socket = await openDatagramSocket(jest.fn());

  expect(() => socket.close()).not.toThrow();
});
