import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import { WebSocketServer, type WebSocket } from 'ws';

import { isAddressInUseError } from './errors';

const HTTP_FORBIDDEN = 403;
const HTTP_UPGRADE_REQUIRED = 426;

export interface WebSocketListenerOptions {
  bindAddress: string;
  port: number;
  maxMessageBytes: number;
  isRequestAllowed: (request: IncomingMessage) => boolean;
  onConnection: (socket: WebSocket) => void;
}

export interface WebSocketListener {
  port: number;
  dropConnections: () => void;
  stop: () => Promise<void>;
}

export async function listenOnPort(options: WebSocketListenerOptions): Promise<WebSocketListener> {
  const httpServer = createServer((_, response) => response.writeHead(HTTP_UPGRADE_REQUIRED).end());
  await once(httpServer.listen(options.port, options.bindAddress), 'listening');

  const server = new WebSocketServer({
    server: httpServer,
    maxPayload: options.maxMessageBytes,
    verifyClient: ({ req }, respond) => respond(options.isRequestAllowed(req), HTTP_FORBIDDEN),
  });
  server.on('connection', (socket) => {
    socket.on('error', () => socket.terminate());
    options.onConnection(socket);
  });

  function dropConnections(): void {
    server.clients.forEach((socket) => socket.terminate());
  }

  function stop(): Promise<void> {
    return new Promise((resolve) => {
      httpServer.close(() => resolve());
      httpServer.closeAllConnections();
      dropConnections();
    });
  }

  return { port: (httpServer.address() as AddressInfo).port, dropConnections, stop };
}

/** Tries `options.port`, then each higher port. */
export async function listenOnFirstFreePort(
  options: WebSocketListenerOptions,
): Promise<WebSocketListener> {
  try {
    return await listenOnPort(options);
  } catch (error) {
    if (!isAddressInUseError(error)) {
      throw error;
    }
    return listenOnFirstFreePort({ ...options, port: options.port + 1 });
  }
}
