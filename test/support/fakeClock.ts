import { setImmediate } from 'node:timers/promises';

import type { Clock } from '@link/transport';

export function flushPromises() {
  return setImmediate();
}

export class FakeClock implements Clock {
  private readonly timers = new Set<{ dueAtMs: number; callback: () => void }>();
  private nowMs = 0;
  private epochMs = new Date(2027, 0, 8, 12).getTime();

  getMonotonicMs() {
    return this.nowMs;
  }

  getDate() {
    return new Date(this.epochMs + this.nowMs);
  }

  setDate(date: Date) {
    this.epochMs = date.getTime() - this.nowMs;
  }

  setTimeout(callback: () => void, delayMs: number) {
    const timer = { dueAtMs: this.nowMs + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Runs the timers that fall due, in order, and settles promises after each. */
  async advance(durationMs: number) {
    const endMs = this.nowMs + durationMs;
    for (;;) {
      await flushPromises();
      const timer = [...this.timers].sort((first, second) => first.dueAtMs - second.dueAtMs)[0];
      if (!timer || timer.dueAtMs > endMs) {
        this.nowMs = endMs;
        return;
      }
      this.nowMs = timer.dueAtMs;
      this.timers.delete(timer);
      timer.callback();
    }
  }
}
