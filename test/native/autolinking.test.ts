import { execSync } from 'node:child_process';

import { copyProject, resolveExpoModules } from './nativeProject';
import { removeWorkspaces } from './temporaryWorkspace';

const MODULE_NAME = 'position-tracker';

afterAll(removeWorkspaces);

test.each(['apple', 'android'])('the position module is not linked on %s', (platform) => {
  const names = resolveExpoModules(copyProject(), platform).map((entry) => entry.packageName);

  expect(names).toContain('expo-sensors');
  expect(names).not.toContain(MODULE_NAME);
});

describe('after the documented command', () => {
  let projectDirectory;

  function findPositionModule(platform) {
    const expoModules = resolveExpoModules(projectDirectory, platform);
    return expoModules.find((entry) => entry.packageName === MODULE_NAME);
  }

  beforeAll(() => {
    projectDirectory = copyProject();
    execSync('npm pkg delete expo.autolinking.exclude', {
      cwd: projectDirectory,
      env: { ...process.env, npm_config_update_notifier: 'false' },
    });
  });

  test('the position module is linked on apple', () => {
    expect(findPositionModule('apple')).toMatchObject({
      pods: [{ podName: 'PositionTracker' }],
      modules: [{ class: 'PositionTrackerModule' }],
    });
  });

  test('the position module is linked on android', () => {
    expect(findPositionModule('android').projects).toMatchObject([
      { modules: [{ classifier: 'app.dollyhand.positiontracker.PositionTrackerModule' }] },
    ]);
  });
});
