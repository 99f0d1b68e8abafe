import path from 'node:path';

import { createWorkspace, removeWorkspaces } from '../../test/native/temporaryWorkspace';
import { exportBundles } from './exportBundles';
import { verifyBundles } from './verifyBundles';

const ENTRY_PATH = '/apps/mobile/index.tsx';

afterAll(removeWorkspaces);

describe('on a real export', () => {
  function exportProject(moduleSource) {
    const directory = createWorkspace({
      'package.json': JSON.stringify({ private: true, workspaces: ['apps/mobile', 'dev'] }),
      'apps/mobile/package.json': JSON.stringify({ name: 'app', main: 'index.tsx' }),
      'apps/mobile/index.tsx': "import './services';",
      'apps/mobile/services.ts': moduleSource,
      'dev/package.json': JSON.stringify({ name: 'dev' }),
      'dev/ads.ts': "console.log('ads');",
      'test/billing.ts': "console.log('billing');",
    });
    const outputDirectory = path.join(directory, 'dist');
    const projectDirectory = path.join(directory, 'apps/mobile');
    exportBundles(outputDirectory, { projectDirectory, stdio: 'pipe' });
    return outputDirectory;
  }

  test('accepts an app that imports only its own modules', () => {
    const outputDirectory = exportProject("console.log('services');");

    expect(() => verifyBundles(outputDirectory)).not.toThrow();
  });

  test('names the modules that an app imports from dev/ and test/', () => {
    const outputDirectory = exportProject("import '../../dev/ads'; import '../../test/billing';");

    expect(() => verifyBundles(outputDirectory)).toThrow('contains /dev/ads.ts, /test/billing.ts');
  });
});

describe('on source map fixtures', () => {
  function createExport(androidSources) {
    const fileMetadata = { ios: { bundle: 'ios.hbc' }, android: { bundle: 'android.hbc' } };
    return createWorkspace({
      'metadata.json': JSON.stringify({ fileMetadata }),
      'ios.hbc.map': JSON.stringify({ sources: [ENTRY_PATH] }),
      'android.hbc.map': JSON.stringify({ sources: androidSources }),
    });
  }

  test('rejects a module that only the Android bundle contains', () => {
    const outputDirectory = createExport([ENTRY_PATH, '/dev/ads.ts']);

    expect(() => verifyBundles(outputDirectory)).toThrow('android release bundle contains');
  });

  test('reads Windows path separators', () => {
    const outputDirectory = createExport(['/apps\\mobile\\index.tsx', '/dev\\ads.ts']);

    expect(() => verifyBundles(outputDirectory)).toThrow('contains /dev/ads.ts');
  });

  test("accepts a library's own dev directory", () => {
    const outputDirectory = createExport([ENTRY_PATH, '/node_modules/library/dev/index.js']);

    expect(() => verifyBundles(outputDirectory)).not.toThrow();
  });

  test('rejects source paths in another format', () => {
    const outputDirectory = createExport(['index.tsx', '../../dev/ads.ts']);

    expect(() => verifyBundles(outputDirectory)).toThrow(`does not list ${ENTRY_PATH}`);
  });
});
