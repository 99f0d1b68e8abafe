import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { LOOPBACK_IP } from '../plugin/network/addresses';
import { EXPO_ENVIRONMENT } from './expoEnvironment';

export const EXPO_PORT = 8081;

const STATUS_POLL_INTERVAL_MS = 200;

export function spawnExpo(isLan: boolean): ChildProcess {
  const args = ['start', '--dev-client', isLan ? '--lan' : '--localhost', `--port=${EXPO_PORT}`];
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: path.resolve(__dirname, '..'),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    // With a pipe for stdout, Expo does not start its interactive interface.
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function isExpoReady(): Promise<boolean> {
  return fetch(`http://${LOOPBACK_IP}:${EXPO_PORT}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

export async function waitUntilExpoIsReady(): Promise<void> {
  while (!(await isExpoReady())) {
    await delay(STATUS_POLL_INTERVAL_MS);
  }
}
