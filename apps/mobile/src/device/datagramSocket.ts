import UdpSockets from 'react-native-udp';

import type { Address, OpenDatagramSocket } from '@link/transport';

type UdpSocket = ReturnType<typeof UdpSockets.createSocket>;

export const SEND_TIMEOUT_MS = 500;

function sendDatagram(socket: UdpSocket, text: string, { ip, port }: Address): Promise<void> {
  return new Promise((resolve, reject) => {
    // When iOS refuses a datagram, it closes the socket and never calls back.
    const timer = setTimeout(() => {
      reject(new Error(`UDP send to ${ip}:${port} timed out after ${SEND_TIMEOUT_MS} ms`));
    }, SEND_TIMEOUT_MS);

    socket.send(text, undefined, undefined, port, ip, (error) => {
      clearTimeout(timer);
      if (error) {
        reject(new Error(`UDP send to ${ip}:${port} failed`, { cause: error }));
      } else {
        resolve();
      }
    });
  });
}

function bindSocket(socket: UdpSocket): Promise<void> {
  return new Promise((resolve, reject) => {
    // Never removed: an error event with no listener throws. A later error also fails `send`.
    socket.on('error', (error: unknown) => reject(new Error('UDP bind failed', { cause: error })));
    socket.once('listening', resolve);
    socket.bind(0);
  });
}

export const openDatagramSocket: OpenDatagramSocket = async (onDatagram) => {
  const socket = UdpSockets.createSocket({ type: 'udp4' });
  socket.on('message', (payload: Buffer, sender: { address: string }) => {
    onDatagram(payload.toString('utf8'), sender.address);
  });

  try {
    await bindSocket(socket);
  } catch (error) {
    socket.close();
    throw error;
  }
  socket.setBroadcast(true);

  return {
    send: (text, address) => sendDatagram(socket, text, address),
    close() {
      socket.close();
    },
  };
};
