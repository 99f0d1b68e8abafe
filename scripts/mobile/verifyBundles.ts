import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PLATFORMS } from './exportBundles';

// Metro writes each source path relative to the workspace root, with a leading slash.
const RELEASE_ENTRY_PATH = '/apps/mobile/index.tsx';
const FORBIDDEN_PATH_PATTERN = /^\/(dev|test)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

interface SourceMap {
  sources: string[];
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

/**
 * Throws if an exported bundle contains a module from dev/ or test/. A bytecode source map omits
 * JSON modules, so only ESLint's import rule guards against those.
 */
export function verifyBundles(outputDirectory: string): void {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));

  for (const platform of PLATFORMS) {
    const sourceMapPath = path.join(outputDirectory, `${fileMetadata[platform].bundle}.map`);
    const { sources } = readJson<SourceMap>(sourceMapPath);
    const modulePaths = sources.map((source) => source.replaceAll('\\', '/'));

    // Without this, a change in Metro's path format would make every bundle pass.
    if (!modulePaths.includes(RELEASE_ENTRY_PATH)) {
      throw new Error(`The ${platform} source map does not list ${RELEASE_ENTRY_PATH}`);
    }
    const forbiddenPaths = modulePaths.filter((modulePath) =>
      FORBIDDEN_PATH_PATTERN.test(modulePath),
    );
    if (forbiddenPaths.length > 0) {
      throw new Error(`The ${platform} release bundle contains ${forbiddenPaths.join(', ')}`);
    }
  }
}
