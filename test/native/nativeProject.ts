import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { runExpo } from '../../scripts/mobile/runExpo';
import { createWorkspace, REPOSITORY_DIRECTORY } from './temporaryWorkspace';

const NATIVE_BUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules'];
const MAIN_MANIFEST_PATH = 'src/main/AndroidManifest.xml';

/** Copies the app to a temporary directory, because prebuild writes into its project. */
export function copyProject() {
  const projectDirectory = createWorkspace();
  for (const name of NATIVE_BUILD_INPUTS) {
    const sourcePath = path.join(REPOSITORY_DIRECTORY, 'apps/mobile', name);
    cpSync(sourcePath, path.join(projectDirectory, name), { recursive: true });
  }
  return projectDirectory;
}

export function prebuildProject(platform: 'all' | 'ios', environment: Record<string, string>) {
  const projectDirectory = copyProject();
  runExpo(['prebuild', '--no-install', '--platform', platform], {
    projectDirectory,
    stdio: 'pipe',
    environment,
  });
  return projectDirectory;
}

export function readPlist(projectDirectory: string, fileName: string) {
  const filePath = path.join(projectDirectory, 'ios/Dollyhand', fileName);
  return plist.parse(readFileSync(filePath, 'utf8'));
}

async function readManifest(moduleDirectory: string) {
  const filePath = path.join(moduleDirectory, MAIN_MANIFEST_PATH);
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(filePath)).manifest;
}

export function readAppManifest(projectDirectory: string) {
  return readManifest(path.join(projectDirectory, 'android/app'));
}

function runAutolinking(projectDirectory: string, command: string, platform: string) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'],
    { cwd: projectDirectory, encoding: 'utf8' },
  );
  return JSON.parse(output);
}

export function resolveExpoModules(projectDirectory: string, platform: string) {
  return runAutolinking(projectDirectory, 'resolve', platform).modules;
}

function listAndroidLibraryDirectories(projectDirectory: string): string[] {
  const expoProjects = resolveExpoModules(projectDirectory, 'android').flatMap(
    (expoModule) => expoModule.projects ?? [],
  );
  const { dependencies } = runAutolinking(projectDirectory, 'react-native-config', 'android');
  const reactNativeProjects = Object.keys(dependencies).map(
    (name) => dependencies[name].platforms.android,
  );
  return [...expoProjects, ...reactNativeProjects].map((project) => project.sourceDir);
}

/**
 * The permissions of a release build: those of the app and its linked libraries, less the removed
 * ones. The manifests of Maven dependencies are not available offline, and so are not included.
 */
export async function listMergedPermissions(projectDirectory: string) {
  const libraryManifests = listAndroidLibraryDirectories(projectDirectory)
    .filter((directory) => existsSync(path.join(directory, MAIN_MANIFEST_PATH)))
    .map(readManifest);
  const manifests = await Promise.all([...libraryManifests, readAppManifest(projectDirectory)]);

  const permissions = new Set<string>();
  for (const { $: attributes } of manifests.flatMap((entry) => entry['uses-permission'] ?? [])) {
    if (attributes['tools:node'] === 'remove') {
      permissions.delete(attributes['android:name']);
    } else {
      permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}
