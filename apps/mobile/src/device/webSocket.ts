import type { BinaryMessage, OpenSocket } from '@link/transport';

/** React Native adds `close`, which releases a blob's native bytes before garbage collection. */
type ClosableBlob = Blob & { close?(): void };

function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('readAsDataURL failed', { cause: reader.error }));
    reader.readAsDataURL(blob);
  });
}

function createBinaryMessage(blob: ClosableBlob): BinaryMessage {
  let isDisposed = false;
  return {
    byteLength: blob.size,
    async readJpegDataUri() {
      // A slice shares the bytes and sets the media type. The bytes stay until both are closed.
      const jpegBlob: ClosableBlob = blob.slice(0, blob.size, 'image/jpeg');
      try {
        return await readDataUri(jpegBlob);
      } finally {
        jpegBlob.close?.();
      }
    },
    dispose() {
      // Closing a blob twice throws.
      if (!isDisposed) {
        isDisposed = true;
        blob.close?.();
      }
    },
  };
}

export const openSocket: OpenSocket = ({ ip, port }, listener) => {
  const webSocket = new WebSocket(`ws://${ip}:${port}`);
  // With 'arraybuffer', React Native decodes each frame from base64 on the JavaScript thread.
  webSocket.binaryType = 'blob';
  let isClosed = false;

  webSocket.onopen = () => {
    // Android ignores close() while connecting.
    if (isClosed) {
      webSocket.close();
    }
  };
  webSocket.onmessage = ({ data }: MessageEvent<string | ClosableBlob>) => {
    if (typeof data === 'string') {
      if (!isClosed) {
        listener.onText(data);
      }
    } else if (isClosed) {
      data.close?.();
    } else {
      listener.onBinary(createBinaryMessage(data));
    }
  };
  // A close event follows every error event.
  webSocket.onclose = () => {
    if (!isClosed) {
      isClosed = true;
      listener.onClose();
    }
  };

  return {
    send(text) {
      if (webSocket.readyState === WebSocket.OPEN) {
        webSocket.send(text);
      }
    },
    close() {
      isClosed = true;
      webSocket.close();
    },
  };
};
