import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { desktopDirectory, ensureWebsocketsVendored } from './python';

export const blenderExecutable = process.env['BLENDER'] ?? 'blender';

export interface BlenderOptions {
  /** Path under apps/desktop. */
  script: string;
  /** Passed after `--`. */
  scriptArguments: string[];
  /** Opens a window of this size under Xvfb. Without it, Blender runs in background mode. */
  windowSize?: { width: number; height: number };
  onOutput?: (text: string) => void;
}

export interface BlenderProcess {
  /** Rejects, with Blender's output, unless the exit code is 0. */
  exited: Promise<void>;
  kill: () => void;
}

const XVFB_ARGUMENTS = ['--auto-servernum', '--server-args=-screen 0 1280x800x24'];

/** Runs a script in Blender with a clean profile, which is deleted when Blender exits. */
export function spawnBlender(options: BlenderOptions): BlenderProcess {
  ensureWebsocketsVendored();
  const { script, scriptArguments, windowSize, onOutput } = options;
  const profileDirectory = mkdtempSync(path.join(tmpdir(), 'dollyhand-blender-'));
  const modeArguments = windowSize
    ? [
        ...XVFB_ARGUMENTS,
        blenderExecutable,
        '--window-geometry',
        ...[0, 0, windowSize.width, windowSize.height].map(String),
      ]
    : ['--background'];
  const child = spawn(
    windowSize ? 'xvfb-run' : blenderExecutable,
    [
      ...modeArguments,
      ...['--factory-startup', '-noaudio', '--python-exit-code', '1'],
      ...['--python', path.join(desktopDirectory, script), '--', ...scriptArguments],
    ],
    {
      // Its own process group, because xvfb-run does not forward signals.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        BLENDER_USER_RESOURCES: profileDirectory,
        TMPDIR: profileDirectory,
        WAYLAND_DISPLAY: '',
        XDG_CONFIG_HOME: profileDirectory,
        XDG_RUNTIME_DIR: profileDirectory,
      },
    },
  );

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      output += text;
      onOutput?.(text);
    });
  }

  function kill(): void {
    if (child.pid !== undefined && child.exitCode === null && child.signalCode === null) {
      process.kill(-child.pid, 'SIGTERM');
    }
  }

  async function waitForExit(): Promise<void> {
    process.once('exit', kill);
    try {
      await once(child, 'close');
    } finally {
      process.off('exit', kill);
      rmSync(profileDirectory, { recursive: true, force: true });
    }
    if (child.exitCode !== 0) {
      const status = String(child.exitCode ?? child.signalCode);
      throw new Error(`Blender exited with ${status} while running ${script}:\n${output}`);
    }
  }

  return { exited: waitForExit(), kill };
}
