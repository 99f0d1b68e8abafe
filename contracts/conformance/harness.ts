import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { parsePluginMessage } from '@link/messages';

import type { PluginUnderTest, Ports, StartPlugin } from './pluginUnderTest';
import { TestClient } from './testClient';

/** Gives each test in the enclosing `describe` a new plugin, and closes what the test opened. */
export class Harness {
  plugin!: PluginUnderTest;
  private cleanups: (() => unknown)[] = [];
  private clients: TestClient[] = [];

  constructor(private readonly startPluginUnderTest: StartPlugin) {
    beforeEach(async () => {
      this.plugin = await this.startPlugin({ port: 0, discoveryPort: 0 });
    });

    afterEach(async () => {
      const clients = this.clients.splice(0);
      clients.forEach((client) => client.socket.terminate());
      await Promise.all(this.cleanups.splice(0).map((cleanup) => cleanup()));
      expect(clients.flatMap((client) => client.unparsedTexts)).toEqual([]);
    });
  }

  async startPlugin(ports: Ports) {
    const plugin = await this.startPluginUnderTest(ports);
    this.cleanups.push(() => plugin.stop());
    return plugin;
  }

  async getCode() {
    return (await this.plugin.getState()).code;
  }

  async getWrongCode() {
    return (await this.getCode()) === '0000' ? '0001' : '0000';
  }

  async getCamera(cameraIndex = 0) {
    return (await this.plugin.getState()).cameras[cameraIndex]!;
  }

  async connectClient(origin?: string) {
    const client = await TestClient.connectToPort(this.plugin.port, origin);
    this.clients.push(client);
    return client;
  }

  /** Pairs and selects the first camera. `camera` is its state before the phone has moved it. */
  async openSession() {
    const client = await this.connectClient();
    const token = await client.openSession(await this.getCode());
    const camera = await this.getCamera();
    await client.sendRequest([{ t: 'select', camera: camera.id }], 'scene');
    return { client, token, camera };
  }

  /** Authenticates without `select`, as the phone does after a lost link. */
  async resumeSession(token: string) {
    const client = await this.connectClient();
    await client.sendAuth(token);
    await client.waitForLatest('scene');
    return client;
  }

  /** Gives the plugin the chance to send something that a test expects it not to send. */
  async waitForSeveralFrames(client: TestClient) {
    await delay(200);
    await client.sendAndFlush();
  }

  async openDatagramClient() {
    const socket = createSocket('udp4');
    const replies: ReturnType<typeof parsePluginMessage>[] = [];
    socket.on('message', (data) => replies.push(parsePluginMessage(data.toString())));
    await once(socket.bind(0, '127.0.0.1'), 'listening');
    this.cleanups.push(() => socket.close());
    const sendText = (text: string) =>
      new Promise((resolve) => socket.send(text, this.plugin.discoveryPort, '127.0.0.1', resolve));
    return { replies, sendText };
  }
}
