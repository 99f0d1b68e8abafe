import { defineAccessTests } from './cases/access';
import { defineAuthenticationTests } from './cases/authentication';
import { defineDiscoveryTests } from './cases/discovery';
import { defineHostEditTests } from './cases/hostEdits';
import { defineLensTests } from './cases/lens';
import { defineLimitTests } from './cases/limits';
import { defineMessageTests } from './cases/messages';
import { definePairingTests } from './cases/pairing';
import { definePoseTests } from './cases/pose';
import { definePreviewTests } from './cases/preview';
import { defineSceneTests } from './cases/scene';
import { defineTakeTests } from './cases/takes';
import { Harness } from './harness';
import type { StartPlugin } from './pluginUnderTest';

/** Checks a plugin against docs/protocol.md over real loopback sockets. */
export function defineConformanceTests(startPlugin: StartPlugin) {
  const harness = new Harness(startPlugin);

  describe('discovery', () => defineDiscoveryTests(harness));
  describe('access', () => defineAccessTests(harness));
  describe('pairing', () => definePairingTests(harness));
  describe('authentication', () => defineAuthenticationTests(harness));
  describe('scene and timeline', () => defineSceneTests(harness));
  describe('preview', () => definePreviewTests(harness));
  describe('pose', () => definePoseTests(harness));
  describe('lens', () => defineLensTests(harness));
  describe('takes', () => defineTakeTests(harness));
  describe('edits in the host', () => defineHostEditTests(harness));
  describe('message validation', () => defineMessageTests(harness));
  describe('limits and timeouts', () => defineLimitTests(harness));
}
