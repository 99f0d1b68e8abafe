import { getHelloPluginKey } from './identity';
import { BROADCAST_IP, DISCOVERY_PORT, exceedsByteLimit, MAX_DATAGRAM_BYTES } from './limits';
import { type Hello, parsePluginMessage } from './messages';
import type { Clock, OpenDatagramSocket } from './transport';

const DISCOVER_TEXT = JSON.stringify({ t: 'discover' });
const REPLY_TIMEOUT_MS = 1000;
const ROUND_PAUSE_MS = 500;
/** About four rounds, so that a lost datagram does not make a computer flicker. */
const EXPIRY_MS = 6000;
const SWEEP_BATCH_SIZE = 8;
const BATCH_INTERVAL_MS = 40;
const MAX_FAILED_SWEEP_BATCHES = 3;
const MAX_PLUGIN_COUNT = 200;

export interface DiscoveredPlugin {
  hello: Hello;
  ip: string;
}

export interface DiscoveryState {
  /** `searching` lasts for the first round. `blocked` means that no datagram could be sent. */
  status: 'searching' | 'listening' | 'blocked';
  plugins: DiscoveredPlugin[];
}

export interface DiscoveryOptions {
  openDatagramSocket: OpenDatagramSocket;
  clock: Clock;
  /** Plugins from an earlier run. They stay listed until they expire. */
  initialPlugins: DiscoveredPlugin[];
  getRememberedIps: () => string[];
  getSubnetIps: () => Promise<string[]>;
  onChange: (state: DiscoveryState) => void;
}

/**
 * Finds plugins until stopped. Each round broadcasts and probes known addresses directly. If
 * nobody answers, it sweeps the subnet once, because iOS and hotspots can block broadcast.
 */
export class Discovery {
  private readonly entries = new Map<string, { plugin: DiscoveredPlugin; seenAtMs: number }>();
  private status: DiscoveryState['status'] = 'searching';
  private sentCount = 0;
  private replyCount = 0;
  private hasSwept = false;
  private isStopped = false;

  constructor(private readonly options: DiscoveryOptions) {
    const seenAtMs = options.clock.getMonotonicMs();
    for (const plugin of options.initialPlugins) {
      this.entries.set(getHelloPluginKey(plugin.hello), { plugin, seenAtMs });
    }
    this.publishState();
    void this.runRounds();
  }

  stop(): void {
    this.isStopped = true;
  }

  private async runRounds(): Promise<void> {
    while (!this.isStopped) {
      this.sentCount = 0;
      this.replyCount = 0;
      await this.probeKnownAddresses();
      await this.wait(REPLY_TIMEOUT_MS);
      if (this.replyCount === 0 && !this.hasSwept) {
        await this.sweepSubnet();
      }
      await this.wait(ROUND_PAUSE_MS);
      this.finishRound();
    }
  }

  private async probeKnownAddresses(): Promise<void> {
    const discoveredIps = [...this.entries.values()].map((entry) => entry.plugin.ip);
    for (const ip of new Set([
      BROADCAST_IP,
      ...this.options.getRememberedIps(),
      ...discoveredIps,
    ])) {
      // One socket each: on iOS a refused send closes the socket and loses its pending replies.
      void this.probeAddresses([ip]);
      await this.wait(BATCH_INTERVAL_MS);
    }
  }

  private async sweepSubnet(): Promise<void> {
    let remainingIps = await this.options.getSubnetIps();
    let failedBatchCount = 0;
    while (remainingIps.length > 0 && !this.isStopped) {
      const batch = remainingIps.slice(0, SWEEP_BATCH_SIZE);
      const sentCount = await this.probeAddresses(batch);
      this.hasSwept ||= sentCount > 0;
      if (!this.hasSwept && ++failedBatchCount === MAX_FAILED_SWEEP_BATCHES) {
        return;
      }
      // Skips the one address that was refused, if any.
      remainingIps = remainingIps.slice(Math.min(sentCount + 1, batch.length));
      await this.wait(BATCH_INTERVAL_MS);
    }
  }

  /** Sends from a fresh socket until the first failure. Returns the number of datagrams sent. */
  private async probeAddresses(ips: string[]): Promise<number> {
    let sentCount = 0;
    if (this.isStopped) {
      return sentCount;
    }
    try {
      const socket = await this.options.openDatagramSocket((text, ip) =>
        this.handleReply(text, ip),
      );
      this.options.clock.setTimeout(() => socket.close(), REPLY_TIMEOUT_MS + ROUND_PAUSE_MS);
      for (const ip of ips) {
        await socket.send(DISCOVER_TEXT, { ip, port: DISCOVERY_PORT });
        sentCount += 1;
      }
    } catch {
      // Refusals are routine. A round with nothing but refusals is reported as `blocked`.
    }
    this.sentCount += sentCount;
    return sentCount;
  }

  private handleReply(text: string, ip: string): void {
    const hello = exceedsByteLimit(text, MAX_DATAGRAM_BYTES) ? null : parsePluginMessage(text);
    if (hello?.t !== 'hello') {
      return;
    }
    const key = getHelloPluginKey(hello);
    const previous = this.entries.get(key)?.plugin;
    if (!previous && this.entries.size >= MAX_PLUGIN_COUNT) {
      return;
    }
    const plugin = { hello, ip };
    this.replyCount += 1;
    this.entries.set(key, { plugin, seenAtMs: this.options.clock.getMonotonicMs() });
    if (JSON.stringify(plugin) !== JSON.stringify(previous)) {
      this.publishState();
    }
  }

  private finishRound(): void {
    const nowMs = this.options.clock.getMonotonicMs();
    const previousSize = this.entries.size;
    for (const [key, { seenAtMs }] of this.entries) {
      if (nowMs - seenAtMs > EXPIRY_MS) {
        this.entries.delete(key);
      }
    }
    // After a sweep that found nothing, a phone that may not broadcast has no address to probe.
    const status = this.sentCount > 0 || this.hasSwept ? 'listening' : 'blocked';
    if (status !== this.status || this.entries.size !== previousSize) {
      this.status = status;
      this.publishState();
    }
  }

  private publishState(): void {
    if (!this.isStopped) {
      const plugins = [...this.entries.values()].map((entry) => entry.plugin);
      this.options.onChange({ status: this.status, plugins });
    }
  }

  private wait(delayMs: number): Promise<void> {
    return new Promise((resolve) => this.options.clock.setTimeout(resolve, delayMs));
  }
}
