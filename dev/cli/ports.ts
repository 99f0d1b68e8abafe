import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK_IP } from '../plugin/network/addresses';
import { isAddressInUseError } from '../plugin/network/errors';

export async function assertPortIsFree(port: number, serverName: string): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_IP);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw isAddressInUseError(error)
      ? new Error(
          `Cannot start ${serverName}: port ${port} is in use. ` +
            'Stop the process that has it, such as another `npm run dev`.',
        )
      : error;
  }
  await once(server.close(), 'close');
}
