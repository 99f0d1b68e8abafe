import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { createInterface } from 'node:readline';

import { spawnBlender } from './process';

export interface LaunchOptions {
  /** The add-on's TCP port on loopback. The default, 0, is any free port. */
  port?: number;
  /** The add-on's UDP port on loopback. The default, 0, is any free port. */
  discoveryPort?: number;
  /** Small by default, because software OpenGL redraws slowly. At most 1280×800. */
  windowSize?: { width: number; height: number };
}

export interface RunningBlender {
  port: number;
  /** Null if another process has the requested port. */
  discoveryPort: number | null;
  /** The first pairing code. Later ones are `plugin.server.authenticator.code`. */
  code: string;
  /**
   * Runs Python on Blender's main thread and returns the value of its last expression as JSON,
   * with vectors and matrices as arrays. `bpy` and `plugin` are defined, and names persist.
   */
  evaluatePython: <Value = unknown>(source: string) => Promise<Value>;
  stop: () => Promise<void>;
}

const QUIT_TIMEOUT_MS = 20_000;

/** Starts Blender's default scene in a window under Xvfb, with the add-on listening. */
export async function launchBlender(options: LaunchOptions = {}): Promise<RunningBlender> {
  const { port = 0, discoveryPort = 0, windowSize = { width: 640, height: 480 } } = options;
  const controlServer = createServer().listen(0, '127.0.0.1').unref();
  await once(controlServer, 'listening');
  const controlPort = (controlServer.address() as AddressInfo).port;
  const blender = spawnBlender({
    script: 'tests/serve_blender.py',
    scriptArguments: [controlPort, port, discoveryPort].map(String),
    windowSize,
  });

  async function rejectOnExit(): Promise<never> {
    await blender.exited;
    throw new Error('Blender quit before it answered.');
  }

  const [control] = (await Promise.race([once(controlServer, 'connection'), rejectOnExit()])) as [
    Socket,
  ];
  controlServer.close();
  const replies = createInterface({ input: control })[Symbol.asyncIterator]();

  async function evaluatePython<Value>(source: string): Promise<Value> {
    control.write(`${JSON.stringify(source)}\n`);
    const line = await replies.next();
    if (line.done) {
      return rejectOnExit();
    }
    const reply = JSON.parse(line.value) as { value: Value } | { error: string };
    if ('error' in reply) {
      throw new Error(reply.error);
    }
    return reply.value;
  }

  async function stop(): Promise<void> {
    control.end();
    const timeout = setTimeout(blender.kill, QUIT_TIMEOUT_MS);
    try {
      await blender.exited;
    } finally {
      clearTimeout(timeout);
    }
  }

  const endpoints = await evaluatePython<Pick<RunningBlender, 'port' | 'discoveryPort' | 'code'>>(
    'dict(port=plugin.server.port, discoveryPort=plugin.server.discovery.port, ' +
      'code=plugin.server.authenticator.code)',
  );
  return { ...endpoints, evaluatePython, stop };
}
