import { mkdirSync, mkdtempSync, realpathSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');

const workspaceDirectories: string[] = [];

/** Creates a directory outside the work tree that holds `files` and shares its node_modules. */
export function createWorkspace(files: Record<string, string> = {}) {
  const directory = realpathSync(mkdtempSync(path.join(os.tmpdir(), 'dollyhand-')));
  workspaceDirectories.push(directory);
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
  return directory;
}

export function removeWorkspaces() {
  for (const directory of workspaceDirectories.splice(0)) {
    rmSync(directory, { recursive: true });
  }
}
