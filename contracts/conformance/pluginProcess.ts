import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import type { PluginUnderTest, Ports } from './pluginUnderTest';

/** Runs a plugin as a child process that is controlled with JSON lines (see docs/protocol.md). */
export async function startPluginProcess(
  executable: string,
  args: string[],
  ports: Ports,
): Promise<PluginUnderTest> {
  const configDirectory = await mkdtemp(path.join(tmpdir(), 'dollyhand-conformance-'));
  const options = Object.entries({
    '--config-directory': configDirectory,
    '--port': String(ports.port),
    '--discovery-port': String(ports.discoveryPort),
  });
  const child = spawn(executable, [...args, ...options.flat()], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  await once(child, 'spawn');
  const exit = once(child, 'exit');
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();

  async function readAnswer() {
    const line = await lines.next();
    if (line.done) {
      throw new Error(`${executable} closed stdout before it answered`);
    }
    return JSON.parse(line.value);
  }

  function sendCommand(request: object) {
    child.stdin.write(`${JSON.stringify(request)}\n`);
    return readAnswer();
  }

  const { port, discoveryPort } = await readAnswer();
  return {
    port,
    discoveryPort,
    getState: () => sendCommand({ command: 'state' }),
    issueNewCode: async () => (await sendCommand({ command: 'newCode' })).code,
    advanceClock: (seconds) => sendCommand({ command: 'advanceClock', seconds }),
    setCameras: (cameras) => sendCommand({ command: 'setCameras', cameras }),
    setFrameRate: (fps) => sendCommand({ command: 'setFrameRate', fps }),
    releaseCamera: (reason) => sendCommand({ command: 'releaseCamera', reason }),
    stop: async () => {
      child.stdin.end();
      await exit;
      await rm(configDirectory, { recursive: true, force: true });
    },
  };
}
