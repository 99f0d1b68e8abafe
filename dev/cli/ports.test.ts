import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { assertPortIsFree } from './ports';

it('names the port that is in use and the server that needs it', async () => {
  const server = createServer().listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await expect(assertPortIsFree(port, 'the app')).rejects.toThrow(
    `Cannot start the app: port ${port} is in use`,
  );
  server.close();
});
