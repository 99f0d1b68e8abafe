import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** Returns how long to hold a chunk that has just arrived. Chunks keep their order. */
export type DelayModel = (chunk: Buffer) => number;

export interface ProxyOptions {
  upstream?: DelayModel;
  downstream?: DelayModel;
}

/** A loopback proxy that can delay traffic, or discard it as a dead Wi-Fi link does. */
export async function startTcpProxy(targetPort: number, options: ProxyOptions = {}) {
  const sockets = new Set<Socket>();
  let isSilent = false;

  function forward(source: Socket, destination: Socket, getDelayMs: DelayModel = () => 0) {
    let delivery = Promise.resolve();
    sockets.add(source.setNoDelay());
    source.on('error', () => source.destroy());
    source.on('close', () => void delivery.then(() => isSilent || destination.end()));
    source.on('data', (chunk) => {
      if (isSilent) {
        return;
      }
      const dueAtMs = performance.now() + getDelayMs(chunk);
      delivery = delivery.then(async () => {
        if (dueAtMs > performance.now()) {
          await sleep(dueAtMs - performance.now(), undefined, { ref: false });
        }
        destination.write(chunk);
      });
    });
  }

  const server = createServer((client) => {
    const target = connect(targetPort, '127.0.0.1');
    forward(client, target, options.upstream);
    forward(target, client, options.downstream);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    setSilent(value: boolean) {
      isSilent = value;
    },
    stop() {
      sockets.forEach((socket) => socket.destroy());
      server.close();
    },
  };
}
