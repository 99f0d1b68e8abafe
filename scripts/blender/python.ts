import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

export const pythonExecutable = process.env['PYTHON'] ?? 'python3';
export const desktopDirectory = path.resolve(__dirname, '../../apps/desktop');
export const fakeHostScript = path.join(desktopDirectory, 'tests/serve_fake_host.py');

const requirementsFile = path.join(desktopDirectory, 'requirements.txt');
const vendoredDirectory = path.join(desktopDirectory, 'core/_websockets');

function runPython(program: string): string {
  return execFileSync(pythonExecutable, ['-c', program], { encoding: 'utf8' }).trim();
}

function readPinnedVersion(): string {
  return readFileSync(requirementsFile, 'utf8').trim().replace('websockets==', '');
}

function hasVersion(packageDirectory: string, version: string): boolean {
  const versionFile = path.join(packageDirectory, 'version.py');
  return existsSync(versionFile) && readFileSync(versionFile, 'utf8').includes(`= "${version}"`);
}

function findInstalledWebsockets(version: string): string {
  const initFile = runPython(
    'from importlib.util import find_spec; print(getattr(find_spec("websockets"), "origin", ""))',
  );
  if (!initFile || !hasVersion(path.dirname(initFile), version)) {
    throw new Error(
      `${pythonExecutable} does not have websockets ${version}. Install ${requirementsFile} ` +
        'with pip, or set PYTHON to an interpreter that has it.',
    );
  }
  return path.dirname(initFile);
}

/** Copies the pinned websockets release into the core, as pure Python with its licence. */
export function ensureWebsocketsVendored(): void {
  const version = readPinnedVersion();
  if (hasVersion(vendoredDirectory, version)) {
    return;
  }

  const installedDirectory = findInstalledWebsockets(version);
  // Staged and renamed, so that an interrupted copy is never taken for a complete one.
  const stagingDirectory = mkdtempSync(`${vendoredDirectory}-`);
  cpSync(installedDirectory, stagingDirectory, {
    recursive: true,
    filter: (source) => !/^(__pycache__|speedups\..*)$/.test(path.basename(source)),
  });
  const licenseFile = runPython(
    'from importlib.metadata import files; ' +
      'print(next(file for file in files("websockets") if file.name == "LICENSE").locate())',
  );
  cpSync(licenseFile, path.join(stagingDirectory, 'LICENSE'));
  rmSync(vendoredDirectory, { recursive: true, force: true });
  renameSync(stagingDirectory, vendoredDirectory);
}
