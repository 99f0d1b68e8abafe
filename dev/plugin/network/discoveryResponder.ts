import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { clearTimeout, setTimeout } from 'node:timers';

import * as v from 'valibot';

import { MAX_DATAGRAM_BYTES } from '@link/limits';
import type { Hello } from '@link/messages';

import { isAddressInUseError } from './errors';

const BIND_RETRY_INTERVAL_MS = 2000;

const discoverSchema = v.pipe(v.string(), v.parseJson(), v.object({ t: v.literal('discover') }));

export interface DiscoveryResponder {
  port: number;
  /** False while another process has the port. */
  isListening: () => boolean;
  stop: () => Promise<void>;
}

export async function startDiscoveryResponder(
  bindAddress: string,
  port: number,
  hello: Hello,
): Promise<DiscoveryResponder> {
  const socket = createSocket('udp4');
  let isListening = false;
  let retryTimer: NodeJS.Timeout | undefined;

  socket.on('message', (data, sender) => {
    if (data.length <= MAX_DATAGRAM_BYTES && v.safeParse(discoverSchema, data.toString()).success) {
      socket.send(JSON.stringify(hello), sender.port, sender.address);
    }
  });
  socket.on('listening', () => {
    isListening = true;
  });
  socket.on('error', (error) => {
    if (isAddressInUseError(error)) {
      retryTimer = setTimeout(() => socket.bind(port, bindAddress), BIND_RETRY_INTERVAL_MS);
    }
  });

  try {
    await once(socket.bind(port, bindAddress), 'listening');
  } catch (error) {
    if (!isAddressInUseError(error)) {
      throw error;
    }
  }

  return {
    port: port === 0 ? socket.address().port : port,
    isListening: () => isListening,
    stop: () => {
      clearTimeout(retryTimer);
      return new Promise((resolve) => socket.close(resolve));
    },
  };
}
