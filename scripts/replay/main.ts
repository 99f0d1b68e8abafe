import { resolve } from 'node:path';

import { OrientationFilter } from '@motion/fusion/orientationFilter';

import { forEachRecordingRow } from './recording';

const USAGE = `Usage: npm run -s replay -- FILE.csv

Runs the app's orientation filter over the columns t (s), gx,gy,gz (rad/s) and ax,ay,az (m/s²),
and prints one x,y,z,w line per row: sensor to world, Z up.`;
const LINES_PER_WRITE = 10_000;

/** Prints nothing unless the whole file is valid. */
function replayRecording(path: string): void {
  const filter = new OrientationFilter();
  const lines: string[] = [];
  forEachRecordingRow(path, (row) => lines.push(filter.update(row).join(',')));
  for (let index = 0; index < lines.length; index += LINES_PER_WRITE) {
    process.stdout.write(`${lines.slice(index, index + LINES_PER_WRITE).join('\n')}\n`);
  }
}

process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  // A reader such as `head` may close the pipe early.
  if (error.code !== 'EPIPE') {
    throw error;
  }
});

const [path, ...extraArguments] = process.argv.slice(2);
if (path === '--help' || path === '-h') {
  console.log(USAGE);
} else if (path === undefined || extraArguments.length > 0) {
  console.error(USAGE);
  process.exitCode = 2;
} else {
  try {
    // npm runs scripts in the project's root; INIT_CWD is where the user ran npm.
    replayRecording(resolve(process.env.INIT_CWD ?? '.', path));
  } catch (error) {
    console.error(`${path}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
