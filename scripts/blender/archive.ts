import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { zipSync, type Zippable } from 'fflate';

import { desktopDirectory, ensureWebsocketsVendored } from './python';

function listSourceFiles(packageName: string): string[] {
  return readdirSync(path.join(desktopDirectory, packageName), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter((file) => file.endsWith('.py') || path.basename(file) === 'LICENSE')
    .map((file) => [packageName, ...file.split(path.sep)].join('/'))
    .sort();
}

/** Writes the zip that installs as a legacy add-on and as an extension, and returns its path. */
export function writeAddonArchive(outputDirectory: string): string {
  ensureWebsocketsVendored();
  const readSource = (file: string): Buffer => readFileSync(path.join(desktopDirectory, file));
  const entries: Zippable = { '__init__.py': readSource('blender_addon.py') };
  for (const file of ['blender_manifest.toml', ...['blender', 'core'].flatMap(listSourceFiles)]) {
    entries[file] = readSource(file);
  }
  const archivePath = path.join(outputDirectory, 'dollyhand-blender.zip');
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(archivePath, zipSync({ dollyhand: entries }));
  return archivePath;
}
