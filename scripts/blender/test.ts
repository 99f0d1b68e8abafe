import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { writeAddonArchive } from './archive';
import { spawnBlender, type BlenderOptions } from './process';
import { desktopDirectory, pythonExecutable } from './python';

interface TestCounts {
  passed: number;
  failed: number;
}

const RUNNER_SCRIPT = 'tests/run_suite.py';
const SUITE_TIMEOUT_MS = 10 * 60_000;

async function runInBlender(
  scriptArguments: string[],
  options: Pick<BlenderOptions, 'windowSize'> = {},
): Promise<void> {
  const blender = spawnBlender({
    ...options,
    script: RUNNER_SCRIPT,
    scriptArguments,
    onOutput: (text) => process.stdout.write(text),
  });
  setTimeout(blender.kill, SUITE_TIMEOUT_MS).unref();
  await blender.exited;
}

/** By directory under apps/desktop/tests. */
const suiteRunners: Record<string, (scriptArguments: string[]) => unknown> = {
  core: (scriptArguments) =>
    execFileSync(
      pythonExecutable,
      [path.join(desktopDirectory, RUNNER_SCRIPT), ...scriptArguments],
      {
        stdio: 'inherit',
      },
    ),
  background: runInBlender,
  window: (scriptArguments) =>
    runInBlender(scriptArguments, { windowSize: { width: 640, height: 480 } }),
  install: runInBlender,
};

async function runSuites(outputDirectory: string): Promise<TestCounts> {
  const { values, positionals } = parseArgs({
    options: { filter: { type: 'string', short: 'k', default: '' } },
    allowPositionals: true,
  });
  process.env['DOLLYHAND_ARCHIVE'] = writeAddonArchive(outputDirectory);
  const total = { passed: 0, failed: 0 };
  for (const suite of positionals.length > 0 ? positionals : Object.keys(suiteRunners)) {
    const runSuite = suiteRunners[suite];
    if (!runSuite) {
      throw new Error(`Unknown suite "${suite}". Use ${Object.keys(suiteRunners).join(', ')}.`);
    }
    const resultFile = path.join(outputDirectory, `${suite}.json`);
    console.log(`\nSuite: ${suite}`);
    await runSuite([suite, resultFile, `*${values.filter}*`]);
    const counts = JSON.parse(readFileSync(resultFile, 'utf8')) as TestCounts;
    total.passed += counts.passed;
    total.failed += counts.failed;
  }
  return total;
}

async function main(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'dollyhand-tests-'));
  // Exiting runs the hook that stops Blender, which is in another process group.
  process.once('SIGINT', () => process.exit(130));
  try {
    const { passed, failed } = await runSuites(outputDirectory);
    console.log(`${String(passed)} passed, ${String(failed)} failed`);
    process.exitCode = passed > 0 && failed === 0 ? 0 : 1;
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

void main();
