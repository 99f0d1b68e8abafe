import { spawn } from 'node:child_process';
import path from 'node:path';

import { blenderExecutable } from './process';
import { desktopDirectory, ensureWebsocketsVendored } from './python';

ensureWebsocketsVendored();

// First, so that the add-on is listening when a script in the caller's arguments runs.
const startupArguments = ['--python', path.join(desktopDirectory, 'dev/start_blender.py')];
const blender = spawn(blenderExecutable, [...startupArguments, ...process.argv.slice(2)], {
  stdio: 'inherit',
});

for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  process.on(signal, () => blender.kill('SIGTERM'));
}
blender.on('error', (error) => {
  console.error(`Cannot start Blender (${error.message}). Put it on PATH or set BLENDER.`);
  process.exitCode = 1;
});
blender.on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 1;
});
