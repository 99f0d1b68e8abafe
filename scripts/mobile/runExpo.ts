import { execFileSync } from 'node:child_process';

import { EXPO_ENVIRONMENT } from '../../dev/cli/expoEnvironment';

export interface ExpoRunOptions {
  projectDirectory: string;
  /** With `pipe`, the CLI's output appears only in the error that a failure throws. */
  stdio: 'inherit' | 'pipe';
  environment?: Record<string, string>;
}

/** Runs the Expo CLI offline and to completion. Throws if it fails. */
export function runExpo(
  cliArguments: string[],
  { projectDirectory, stdio, environment }: ExpoRunOptions,
): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    stdio,
  });
}
