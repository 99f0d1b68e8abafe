import type { Clock, Unsubscribe } from '@link/transport';
import type { KeyValueStore } from '@shell/services';

const RETRY_DELAY_MS = 3000;

/** Returns the text to store, or null to remove the key. Called only when the write starts. */
type Serializer = () => string | null;

/** Writes one key at a time, keeps only the newest value of each, and retries until it succeeds. */
export class WriteQueue {
  private readonly pendingWrites = new Map<string, Serializer>();
  private activeFlush: Promise<void> = Promise.resolve();
  private cancelScheduledFlush: Unsubscribe | null = null;

  constructor(
    private readonly store: KeyValueStore,
    private readonly clock: Clock,
    private readonly onFlush: (hasFailed: boolean) => void,
  ) {}

  /** Sees pending writes. */
  read(key: string): Promise<string | null> {
    const serialize = this.pendingWrites.get(key);
    return serialize ? Promise.resolve(serialize()) : this.store.getItem(key);
  }

  write(key: string, serialize: Serializer, delayMs = 0): void {
    this.pendingWrites.set(key, serialize);
    if (delayMs === 0) {
      void this.flush();
    } else {
      this.scheduleFlush(delayMs);
    }
  }

  /** Resolves once every pending write is stored or one has failed; `onFlush` reports which. */
  flush(): Promise<void> {
    this.cancelScheduledFlush?.();
    this.activeFlush = this.activeFlush.then(() => this.storePendingWrites());
    return this.activeFlush;
  }

  private scheduleFlush(delayMs: number): void {
    this.cancelScheduledFlush?.();
    this.cancelScheduledFlush = this.clock.setTimeout(() => void this.flush(), delayMs);
  }

  private async storePendingWrites(): Promise<void> {
    try {
      for (const [key, serialize] of [...this.pendingWrites]) {
        const text = serialize();
        await (text === null ? this.store.removeItem(key) : this.store.setItem(key, text));
        if (this.pendingWrites.get(key) === serialize) {
          this.pendingWrites.delete(key);
        }
      }
    } catch {
      this.onFlush(true);
      this.scheduleFlush(RETRY_DELAY_MS);
      return;
    }
    this.onFlush(false);
  }
}
