import { type ExpoRunOptions, runExpo } from './runExpo';

export const PLATFORMS = ['ios', 'android'] as const;

/** The Hermes compiler ships for macOS and Windows, but on Linux only for x64. */
export function hasHermesCompiler({
  platform,
  arch,
}: Pick<NodeJS.Process, 'platform' | 'arch'>): boolean {
  return platform !== 'linux' || arch === 'x64';
}

/** Writes each platform's release bundle and its source map to `outputDirectory`. */
export function exportBundles(outputDirectory: string, options: ExpoRunOptions): void {
  runExpo(
    [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...(hasHermesCompiler(process) ? [] : ['--no-bytecode']),
      '--output-dir',
      outputDirectory,
      '--source-maps',
    ],
    options,
  );
}
