import type { IncomingMessage } from 'node:http';

export const LOOPBACK_IP = '127.0.0.1';

const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?$/;

/** Browsers always send an Origin, so a request without one is not from a web page. */
export function hasLoopbackOrNoOrigin({ headers }: IncomingMessage): boolean {
  return headers.origin === undefined || LOOPBACK_ORIGIN.test(headers.origin);
}

/** React Native sends the address that it connects to as its Origin. */
export function hasServerAddressOrigin({ headers, socket }: IncomingMessage): boolean {
  return headers.origin === `http://${socket.localAddress}:${socket.localPort}`;
}
