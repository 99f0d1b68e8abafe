import type { Services } from '@shell/services';

declare global {
  /** Set by a browser test before the page loads, to pass in its own relay and stand-ins. */
  var dollyhandTest: { relayPort?: number; services?: Partial<Services> } | undefined;
}
