import { hasHermesCompiler } from './exportBundles';

test.each([
  ['linux', 'x64', true],
  ['linux', 'arm64', false],
  ['darwin', 'arm64', true],
  ['win32', 'x64', true],
] as const)('hasHermesCompiler on %s %s is %s', (platform, arch, expected) => {
  expect(hasHermesCompiler({ platform, arch })).toBe(expected);
});
