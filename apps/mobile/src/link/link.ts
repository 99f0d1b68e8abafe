import type { Channel } from './channel';
import type { PhoneMessage, PluginMessage } from './messages';
import type { BinaryMessage, Clock, Unsubscribe } from './transport';

const PING_INTERVAL_MS = 500;
const STALL_TIMEOUT_MS = 2000;
const LOSS_TIMEOUT_MS = 10_000;
const LOSS_TIMEOUT_AFTER_NETWORK_CHANGE_MS = 2000;
/** A pong this much later than the last round trip means that messages are queueing. */
const CONGESTION_MARGIN_MS = 250;

export interface LinkQuality {
  roundTripMs: number | null;
  isStalled: boolean;
}

export interface LinkListener {
  onMessage(message: PluginMessage): void;
  onJpeg(jpeg: BinaryMessage): void;
  onQuality(quality: LinkQuality): void;
  /** Called once, when the socket closes or stays silent. Not called after `close`. */
  onLost(): void;
}

/** Only the newest message of each of these types matters. */
type StateMessage = Extract<PhoneMessage, { t: 'pose' | 'lens' | 'scrub' }>;

interface PendingPing {
  sequence: number;
  sentAtMs: number;
  onPong?: () => void;
}

/**
 * An open session's socket: heartbeat, loss detection and back-pressure. React Native's WebSocket
 * has no `bufferedAmount`, so pongs serve as acknowledgements.
 */
export class Link {
  private readonly deferredMessages = new Map<string, StateMessage>();
  private pendingPings: PendingPing[] = [];
  private nextPingSequence = 1;
  private roundTripMs: number | null = null;
  private lastReceivedAtMs: number;
  private networkChangedAtMs = -Infinity;
  private cancelHeartbeat: Unsubscribe | null = null;

  constructor(
    private readonly channel: Channel,
    private readonly clock: Clock,
    private readonly listener: LinkListener,
  ) {
    this.lastReceivedAtMs = clock.getMonotonicMs();
    channel.beginSession({
      onMessage: (message) => this.handleMessage(message),
      onJpeg: (jpeg) => {
        this.lastReceivedAtMs = clock.getMonotonicMs();
        listener.onJpeg(jpeg);
      },
      onClose: () => this.reportLoss(),
    });
    this.sendHeartbeat();
  }

  /** Sends a message whose order relative to state messages does not matter. */
  send(message: PhoneMessage): void {
    this.channel.send(message);
  }

  /** Sends after any deferred state, so that an old pose cannot follow a `release` or `select`. */
  sendCommand(message: PhoneMessage): void {
    this.flushDeferredMessages();
    this.channel.send(message);
  }

  /** Sends at once, or replaces the deferred message of the same type while congested. */
  sendState(message: StateMessage): void {
    if (this.isCongested()) {
      this.deferredMessages.set(message.t, message);
    } else {
      this.channel.send(message);
    }
  }

  /** `onAcknowledged` runs once the plugin has read everything sent before this call. */
  requestAcknowledgement(onAcknowledged: () => void): void {
    this.flushDeferredMessages();
    this.sendPing(onAcknowledged);
  }

  handleNetworkChange(): void {
    this.networkChangedAtMs = this.clock.getMonotonicMs();
  }

  close(): void {
    this.cancelHeartbeat?.();
    this.channel.close();
  }

  private handleMessage(message: PluginMessage): void {
    this.lastReceivedAtMs = this.clock.getMonotonicMs();
    if (message.t === 'ping') {
      this.channel.send({ t: 'pong', n: message.n });
    } else if (message.t === 'pong') {
      this.handlePong(message.n);
    } else {
      this.listener.onMessage(message);
    }
  }

  private handlePong(sequence: number): void {
    const answeredPing = this.pendingPings.find((ping) => ping.sequence === sequence);
    if (!answeredPing) {
      return;
    }
    const acknowledgedPings = this.pendingPings.filter((ping) => ping.sequence <= sequence);
    this.pendingPings = this.pendingPings.filter((ping) => ping.sequence > sequence);
    this.roundTripMs = Math.round(this.lastReceivedAtMs - answeredPing.sentAtMs);
    this.flushDeferredMessages();
    this.listener.onQuality({ roundTripMs: this.roundTripMs, isStalled: false });
    acknowledgedPings.forEach((ping) => ping.onPong?.());
  }

  private sendPing(onPong?: () => void): void {
    const sequence = this.nextPingSequence++;
    this.pendingPings.push({ sequence, sentAtMs: this.clock.getMonotonicMs(), onPong });
    this.channel.send({ t: 'ping', n: sequence });
  }

  private sendHeartbeat(): void {
    this.sendPing();
    this.cancelHeartbeat = this.clock.setTimeout(() => this.checkSilence(), PING_INTERVAL_MS);
  }

  private checkSilence(): void {
    const silenceMs = this.clock.getMonotonicMs() - this.lastReceivedAtMs;
    // Messages already in flight can arrive shortly after the change is reported.
    const hasNetworkChanged = this.networkChangedAtMs > this.lastReceivedAtMs - STALL_TIMEOUT_MS;
    if (silenceMs >= (hasNetworkChanged ? LOSS_TIMEOUT_AFTER_NETWORK_CHANGE_MS : LOSS_TIMEOUT_MS)) {
      return this.reportLoss();
    }
    if (silenceMs >= STALL_TIMEOUT_MS) {
      this.listener.onQuality({ roundTripMs: this.roundTripMs, isStalled: true });
    }
    this.sendHeartbeat();
  }

  private isCongested(): boolean {
    const oldestPing = this.pendingPings[0];
    if (!oldestPing) {
      return false;
    }
    const pingAgeMs = this.clock.getMonotonicMs() - oldestPing.sentAtMs;
    return pingAgeMs > (this.roundTripMs ?? 0) + CONGESTION_MARGIN_MS;
  }

  private flushDeferredMessages(): void {
    this.deferredMessages.forEach((message) => this.channel.send(message));
    this.deferredMessages.clear();
  }

  private reportLoss(): void {
    this.close();
    this.listener.onLost();
  }
}
