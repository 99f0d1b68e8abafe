import { test as base, expect } from '@playwright/test';

import {
  type StandInPlugin,
  type StandInPluginOptions,
  startStandInPlugin,
} from '../../../dev/plugin/standInPlugin';
import { startDatagramRelay } from '../../../dev/relay/datagramRelay';
import { startTcpProxy } from '../../support/tcpProxy';
import { AppDriver, type OpenOptions } from './appDriver';

type LaunchOptions = OpenOptions & { plugin?: StandInPluginOptions };

/** Starts servers on free loopback ports, and stops them after the test. */
class TestServers {
  private readonly servers: { stop(): unknown }[] = [];

  async startPlugin(options?: StandInPluginOptions) {
    return this.track(
      await startStandInPlugin({ name: 'Studio-PC', os: 'windows', code: '0427', ...options }),
    );
  }

  async startRelay({ discoveryPort }: { discoveryPort: number }) {
    return this.track(await startDatagramRelay({ port: 0, discoveryPort }));
  }

  async startProxy({ port }: { port: number }) {
    return this.track(await startTcpProxy(port));
  }

  track<Server extends { stop(): unknown }>(server: Server) {
    this.servers.push(server);
    return server;
  }

  async stopAll() {
    await Promise.all(this.servers.map((server) => server.stop()));
  }
}

interface Fixtures {
  app: AppDriver;
  servers: TestServers;
  /** Opens the app beside a discoverable plugin. */
  launch: (options?: LaunchOptions) => Promise<StandInPlugin>;
  /** Also pairs with it, ending on Camera. */
  launchPaired: (options?: LaunchOptions) => Promise<StandInPlugin>;
}

export const test = base.extend<Fixtures>({
  app: async ({ page }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(new AppDriver(page));
    expect(pageErrors).toEqual([]);
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  servers: async ({}, provide) => {
    const servers = new TestServers();
    await provide(servers);
    await servers.stopAll();
  },
  launch: ({ app, servers }, provide) =>
    provide(async (options) => {
      const plugin = await servers.startPlugin(options?.plugin);
      const relay = await servers.startRelay(plugin);
      await app.open({ relayPort: relay.port, ...options });
      return plugin;
    }),
  launchPaired: ({ app, launch }, provide) =>
    provide(async (options) => {
      const plugin = await launch(options);
      await app.getComputerRow(options?.plugin?.name ?? 'Studio-PC').click();
      await app.enterCode(plugin.getCode());
      await app.expectConnected();
      return plugin;
    }),
});

export { expect };
