import type { Link } from '@link/link';
import type { Services } from '@shell/services';
import type { StateAccess } from '@shell/state/store';

/** What the parts of one session share. */
export interface SessionContext extends StateAccess {
  services: Services;
  computerId: string;
  /** Null while reconnecting. */
  getLink: () => Link | null;
}
