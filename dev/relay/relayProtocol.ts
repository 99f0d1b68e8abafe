// The browser imports this file, so it must not depend on Node.

export const RELAY_PORT = 47790;

/** Browser to relay, as JSON: a datagram and its destination. */
export interface OutgoingDatagram {
  ip: string;
  port: number;
  text: string;
}

/** Relay to browser, as JSON: a datagram and its sender. */
export interface IncomingDatagram {
  ip: string;
  text: string;
}
