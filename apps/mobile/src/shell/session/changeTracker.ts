import type { SessionContext } from './context';

/**
 * Tracks whether the plugin has read the user's changes to a value that the host also reports.
 * Until it has, a report may echo an older change.
 */
export class ChangeTracker {
  private revision = 0;
  private acknowledgedRevision = 0;

  constructor(private readonly context: SessionContext) {}

  hasPendingChanges(): boolean {
    return this.acknowledgedRevision < this.revision;
  }

  /** Call after sending a change. One acknowledgement is in flight at a time. */
  trackChange(): void {
    const isRequestInFlight = this.hasPendingChanges();
    this.revision += 1;
    if (!isRequestInFlight) {
      this.requestAcknowledgement();
    }
  }

  clearPendingChanges(): void {
    this.acknowledgedRevision = this.revision;
  }

  private requestAcknowledgement(): void {
    const sentRevision = this.revision;
    this.context.getLink()?.requestAcknowledgement(() => {
      this.acknowledgedRevision = Math.max(this.acknowledgedRevision, sentRevision);
      if (this.hasPendingChanges()) {
        this.requestAcknowledgement();
      }
    });
  }
}
