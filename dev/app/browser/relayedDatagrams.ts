import type { OpenDatagramSocket } from '@link/transport';

import {
  type IncomingDatagram,
  type OutgoingDatagram,
  RELAY_PORT,
} from '../../relay/relayProtocol';

/** A browser has no UDP, so the dev process sends its datagrams, to loopback only. */
export const openRelayedDatagramSocket: OpenDatagramSocket = (onDatagram) =>
  new Promise((resolve, reject) => {
    const port = globalThis.dollyhandTest?.relayPort ?? RELAY_PORT;
    const socket = new WebSocket(`ws://127.0.0.1:${port}`);
    socket.onerror = () => reject(new Error(`The datagram relay on port ${port} is unreachable.`));
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      const { text, ip } = JSON.parse(data) as IncomingDatagram;
      onDatagram(text, ip);
    };
    socket.onopen = () =>
      resolve({
        send(text, address) {
          socket.send(JSON.stringify({ ...address, text } satisfies OutgoingDatagram));
          return Promise.resolve();
        },
        close: () => socket.close(),
      });
  });
