import BackgroundTimer from 'react-native-background-timer';

import type { Clock } from '@link/transport';

interface Timeout {
  deadlineMs: number;
  callback: () => void;
}

/**
 * A clock whose timeouts also fire while the app is in the background.
 *
 * react-native-background-timer cannot cancel a native timer, and on iOS each one holds a UIKit
 * background task until it fires. So timeouts share native timers: one is started only if none is
 * due by the earliest deadline. Restarting a timeout on every frame then costs no native call.
 */
export function createClock(): Clock {
  const timeouts = new Set<Timeout>();
  const nativeDeadlinesMs = new Set<number>();

  function scheduleNativeTimer(): void {
    const deadlineMs = Math.min(...[...timeouts].map((timeout) => timeout.deadlineMs));
    if (deadlineMs >= Math.min(...nativeDeadlinesMs)) {
      return;
    }
    nativeDeadlinesMs.add(deadlineMs);
    // Android truncates the delay to whole milliseconds.
    const delayMs = Math.max(0, Math.ceil(deadlineMs - performance.now()));
    BackgroundTimer.setTimeout(() => {
      try {
        runDueTimeouts();
      } finally {
        nativeDeadlinesMs.delete(deadlineMs);
        scheduleNativeTimer();
      }
    }, delayMs);
  }

  function runDueTimeouts(): void {
    const nowMs = performance.now();
    const dueTimeouts = [...timeouts]
      .filter((timeout) => timeout.deadlineMs <= nowMs)
      .sort((first, second) => first.deadlineMs - second.deadlineMs);
    for (const timeout of dueTimeouts) {
      // An earlier callback may have cancelled this timeout.
      if (timeouts.delete(timeout)) {
        timeout.callback();
      }
    }
  }

  return {
    getMonotonicMs: () => performance.now(),
    getDate: () => new Date(),
    setTimeout(callback, delayMs) {
      const timeout = { deadlineMs: performance.now() + delayMs, callback };
      timeouts.add(timeout);
      scheduleNativeTimer();
      return () => {
        timeouts.delete(timeout);
      };
    },
  };
}
