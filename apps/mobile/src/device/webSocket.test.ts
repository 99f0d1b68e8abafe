import { openSocket } from './webSocket';

const CONNECTING = 0;
const OPEN = 1;

function connect() {
  const webSocket = { readyState: CONNECTING, send: jest.fn(), close: jest.fn() };
  globalThis.WebSocket = Object.assign(
    jest.fn(() => webSocket),
    { OPEN },
  );
  const listener = { onText: jest.fn(), onBinary: jest.fn(), onClose: jest.fn() };
  const socket = openSocket({ ip: '127.0.0.1', port: 47800 }, listener);
  return { listener, socket, webSocket };
}

function createBlob(size, type = '') {
  return {
    size,
    type,
    close: jest.fn(),
    slice: jest.fn((start, end, sliceType) => createBlob(end - start, sliceType)),
  };
}

test('connects to the address and receives binary messages as blobs', () => {
  const { webSocket } = connect();

  expect(WebSocket).toHaveBeenCalledWith('ws://127.0.0.1:47800');
  expect(webSocket.binaryType).toBe('blob');
});

test('sends only while open', () => {
  const { socket, webSocket } = connect();

  socket.send('while connecting');
  webSocket.readyState = OPEN;
  socket.send('while open');

  expect(webSocket.send.mock.calls).toEqual([['while open']]);
});

test('delivers text', () => {
  const { listener, webSocket } = connect();

  webSocket.onmessage({ data: '{"t":"pong"}' });

  expect(listener.onText).toHaveBeenCalledWith('{"t":"pong"}');
});

test('reports a close by the peer once', () => {
  const { listener, webSocket } = connect();

  webSocket.onclose();
  webSocket.onclose();

  expect(listener.onClose).toHaveBeenCalledTimes(1);
});

test('closes again on open if it was closed while connecting', () => {
  const { socket, webSocket } = connect();

  socket.close();
  webSocket.onopen();

  expect(webSocket.close).toHaveBeenCalledTimes(2);
});

test('reports no event after close', () => {
  const { listener, socket, webSocket } = connect();

  socket.close();
  webSocket.onmessage({ data: 'text' });
  webSocket.onmessage({ data: createBlob(100) });
  webSocket.onclose();

  expect(Object.values(listener).flatMap((callback) => callback.mock.calls)).toEqual([]);
});

test('releases a blob that arrives after close', () => {
  const { socket, webSocket } = connect();
  const blob = createBlob(100);

  socket.close();
  webSocket.onmessage({ data: blob });

  expect(blob.close).toHaveBeenCalledTimes(1);
});

describe('a binary message', () => {
  function receiveBlob(blob, readerEvent = 'onload') {
    globalThis.FileReader = class {
      readAsDataURL({ type, size }) {
        this.result = `data:${type};base64,${size} bytes`;
        this[readerEvent]();
      }
    };
    const { listener, webSocket } = connect();
    webSocket.onmessage({ data: blob });
    return listener.onBinary.mock.lastCall[0];
  }

  test('has the size of its blob', () => {
    expect(receiveBlob(createBlob(100)).byteLength).toBe(100);
  });

  test('reads all of its bytes as a JPEG data URI', async () => {
    const message = receiveBlob(createBlob(100));

    expect(await message.readJpegDataUri()).toBe('data:image/jpeg;base64,100 bytes');
  });

  test('rejects a failed read', async () => {
    const message = receiveBlob(createBlob(100), 'onerror');

    await expect(message.readJpegDataUri()).rejects.toThrow('readAsDataURL failed');
  });

  test.each(['onload', 'onerror'])('releases its slice after %s', async (readerEvent) => {
    const blob = createBlob(100);

    await Promise.allSettled([receiveBlob(blob, readerEvent).readJpegDataUri()]);

    expect(blob.slice.mock.results[0].value.close).toHaveBeenCalledTimes(1);
  });

  test('releases its blob once when disposed twice', () => {
    const blob = createBlob(100);
    const message = receiveBlob(blob);

    message.dispose();
    message.dispose();

    expect(blob.close).toHaveBeenCalledTimes(1);
  });
});
