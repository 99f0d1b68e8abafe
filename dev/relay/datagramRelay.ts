import { createSocket } from 'node:dgram';

import * as v from 'valibot';
import type { WebSocket } from 'ws';

import { BROADCAST_IP } from '@link/limits';

import { hasLoopbackOrNoOrigin, LOOPBACK_IP } from '../plugin/network/addresses';
import { listenOnPort } from '../plugin/network/webSocketListener';
import type { IncomingDatagram, OutgoingDatagram } from './relayProtocol';

const MAX_MESSAGE_BYTES = 16 * 1024;

const deliverableDatagramSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ ip: v.picklist([BROADCAST_IP, LOOPBACK_IP]), port: v.number(), text: v.string() }),
) satisfies v.GenericSchema<string, OutgoingDatagram>;

export interface DatagramRelayOptions {
  /** 0 takes any free port. */
  port: number;
  /** Every relayed datagram goes to this loopback port, whatever port the browser named. */
  discoveryPort: number;
}

export interface DatagramRelay {
  port: number;
  stop(): Promise<void>;
}

function relayDatagrams(client: WebSocket, discoveryPort: number): void {
  const udpSocket = createSocket('udp4').bind(0, LOOPBACK_IP);
  udpSocket.on('message', (data, sender) => {
    const datagram: IncomingDatagram = { ip: sender.address, text: data.toString() };
    client.send(JSON.stringify(datagram));
  });
  udpSocket.on('error', () => client.terminate());
  client.on('message', (data: Buffer) => {
    const datagram = v.safeParse(deliverableDatagramSchema, data.toString());
    if (datagram.success) {
      udpSocket.send(datagram.output.text, discoveryPort, LOOPBACK_IP);
    }
  });
  client.on('close', () => udpSocket.close());
}

/** Gives a browser, which has no UDP, a datagram socket that reaches loopback only. */
export function startDatagramRelay({
  port,
  discoveryPort,
}: DatagramRelayOptions): Promise<DatagramRelay> {
  return listenOnPort({
    bindAddress: LOOPBACK_IP,
    port,
    maxMessageBytes: MAX_MESSAGE_BYTES,
    isRequestAllowed: hasLoopbackOrNoOrigin,
    onConnection: (client) => relayDatagrams(client, discoveryPort),
  });
}
