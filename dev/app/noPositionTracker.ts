import type { PositionTracker } from '@shell/services';

/** Returns no position, so the app stays rotation-only. */
export const noPositionTracker: PositionTracker = {
  isAvailable: () => Promise.resolve(false),
  subscribe: () => () => undefined,
};
