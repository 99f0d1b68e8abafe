import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

const PROJECT_ROOT = join(__dirname, '../..');
const directory = mkdtempSync(join(tmpdir(), 'replay-'));

afterAll(() => rmSync(directory, { recursive: true }));

/** Runs npm outside the project, with a relative path. */
async function runReplay(rows: string[], { closesPipe = false } = {}) {
  writeFileSync(join(directory, 'take.csv'), ['t,gx,gy,gz,ax,ay,az', ...rows].join('\n'));
  const child = spawn('npm', ['--prefix', PROJECT_ROOT, 'run', '-s', 'replay', '--', 'take.csv'], {
    cwd: directory,
  });
  if (closesPipe) {
    child.stdout.destroy();
  }
  const [stdout, stderr, [exitCode]] = await Promise.all([
    closesPipe ? Promise.resolve('') : text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, exitCode };
}

test('prints one quaternion per row and nothing else', async () => {
  const { stdout, ...rest } = await runReplay([0, 0.1, 0.1, 0.4].map((t) => `${t},0,0,1,0,0,9.81`));
  const quaternions = stdout
    .trimEnd()
    .split('\n')
    .map((line) => line.split(',').map(Number));
  const expected = [0, 0.05, 0.05, 0.2].map((halfAngle) =>
    [0, 0, Math.sin(halfAngle), Math.cos(halfAngle)].map((value) => expect.closeTo(value, 9)),
  );
  expect(quaternions).toEqual(expected);
  expect(rest).toEqual({ stderr: '', exitCode: 0 });
});

test('prints only the cause when a row is invalid', async () => {
  expect(await runReplay(['0,0,0,0,0,0,9.81', '0.01,x,0,0,0,0,9.81'])).toEqual({
    stdout: '',
    stderr: 'take.csv: line 3, column gx: "x" is not a finite number.\n',
    exitCode: 1,
  });
});

test('warns about milliseconds and g', async () => {
  const { stderr } = await runReplay([0, 10, 20].map((t) => `${t},0,0,0,0,0,1`));
  expect(stderr).toMatch(/Is t in seconds\?\n.*Are they in m\/s²\?/);
});

test('ends quietly when the reader closes the pipe', async () => {
  const result = await runReplay(['0,0,0,0,0,0,9.81'], { closesPipe: true });
  expect(result).toMatchObject({ stderr: '', exitCode: 0 });
});
