import type { ChildProcess } from 'node:child_process';

const PARENT_CHECK_INTERVAL_MS = 250;

export function exitOnStopRequest(): void {
  // A signal's default action would end the process without running its `exit` listeners.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit(0));
  }
  // npm passes SIGTERM only to the script's shell, which dies without passing it on.
  const parentPid = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentPid) {
      process.exit(0);
    }
  }, PARENT_CHECK_INTERVAL_MS);
}

/** When either process exits, the other does too. */
export function linkToChildProcess(child: ChildProcess): void {
  child.stdout?.pipe(process.stdout);
  child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  process.on('exit', () => child.kill());
}
