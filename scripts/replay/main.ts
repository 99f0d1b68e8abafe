import { resolve } from 'node:path';

import { vec3 } from 'gl-matrix';

import { MAX_INTERVAL_SEC, OrientationFilter } from '@motion/fusion/orientationFilter';
import { GRAVITY_M_PER_SEC2 } from '@motion/fusion/state';

import { readRecording, type RecordingRow } from './recording';

const USAGE = `Usage: npm run -s replay -- FILE.csv

Runs the app's orientation filter over the columns t (s), gx,gy,gz (rad/s) and ax,ay,az (m/s²),
and prints one x,y,z,w line per row: sensor to world, Z up.`;
const LINES_PER_WRITE = 10_000;

/** Other units give valid but meaningless quaternions, so they deserve a warning. */
function warnAboutUnits(rows: RecordingRow[]): void {
  const gaps = rows.filter(
    ({ timeSec }, index) => timeSec - (rows[index - 1]?.timeSec ?? timeSec) > MAX_INTERVAL_SEC,
  );
  if (gaps.length > rows.length / 2) {
    console.warn(`Warning: most steps of t exceed ${MAX_INTERVAL_SEC} s. Is t in seconds?`);
  }
  const weakForces = rows.filter(({ accel }) => vec3.length(accel) < GRAVITY_M_PER_SEC2 / 3);
  if (weakForces.length > rows.length / 2) {
    console.warn('Warning: ax,ay,az are mostly far below gravity. Are they in m/s²?');
  }
}

function printOrientations(rows: RecordingRow[]): void {
  const filter = new OrientationFilter();
  for (let index = 0; index < rows.length; index += LINES_PER_WRITE) {
    const batch = rows.slice(index, index + LINES_PER_WRITE);
    process.stdout.write(batch.map((row) => `${filter.update(row).join(',')}\n`).join(''));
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
    const rows = readRecording(resolve(process.env.INIT_CWD ?? '.', path));
    warnAboutUnits(rows);
    printOrientations(rows);
  } catch (error) {
    console.error(`${path}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
