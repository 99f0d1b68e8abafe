import type { ChildProcess } from 'node:child_process';

/** A signal's default action would end the process without running its `exit` listeners. */
export function exitOnStopRequest(): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit(0));
  }
}

/** When either process exits, the other does too. */
export function linkToChildProcess(child: ChildProcess): void {
  child.stdout?.pipe(process.stdout);
  child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  process.on('exit', () => child.kill());
}
