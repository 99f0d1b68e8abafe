import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { EXPO_ENVIRONMENT } from '../../dev/cli/expoEnvironment';

const DEV_DIRECTORY = path.join(__dirname, '../../dev');
const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/** Exports the dev entry for the web and serves it on a free loopback port. */
export async function serveWebApp() {
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform',
      'web',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    { cwd: DEV_DIRECTORY, env: { ...process.env, ...EXPO_ENVIRONMENT } },
  );
  const server = createServer(sirv(OUTPUT_DIRECTORY, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
