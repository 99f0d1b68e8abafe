import { MAX_JPEG_BYTES } from './limits';
import type { BinaryMessage, Clock, Unsubscribe } from './transport';

/** Frames that the plugin may send beyond those already shown or dropped. */
const WINDOW_SIZE = 2;
const DISPLAY_TIMEOUT_MS = 1000;

/** Paces preview JPEGs: one is being decoded, at most one waits, and the plugin sends no more. */
export class PreviewFeed {
  private listener: ((uri: string) => void) | null = null;
  private isActive = false;
  private consumedCount = 0;
  private decodingJpeg: BinaryMessage | null = null;
  private waitingJpeg: BinaryMessage | null = null;
  private lastUri: string | null = null;
  private cancelDisplayTimeout: Unsubscribe | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly requestFrames: (upTo: number) => void,
  ) {}

  /** The one subscriber must call `acknowledgeFrame` once it has shown, or failed to show, a URI. */
  subscribe(listener: (uri: string) => void): Unsubscribe {
    this.listener = listener;
    if (this.lastUri !== null) {
      listener(this.lastUri);
    }
    return () => {
      this.listener = null;
    };
  }

  setActive(isActive: boolean): void {
    this.isActive = isActive;
    this.extendWindow();
  }

  /** Call when the socket changes: the frame count belongs to one socket. */
  reset(): void {
    this.cancelDisplayTimeout?.();
    this.decodingJpeg?.dispose();
    this.waitingJpeg?.dispose();
    this.decodingJpeg = null;
    this.waitingJpeg = null;
    this.consumedCount = 0;
    this.extendWindow();
  }

  addJpeg(jpeg: BinaryMessage): void {
    if (jpeg.byteLength > MAX_JPEG_BYTES) {
      this.consumeJpeg(jpeg);
    } else if (this.decodingJpeg) {
      if (this.waitingJpeg) {
        this.consumeJpeg(this.waitingJpeg);
      }
      this.waitingJpeg = jpeg;
    } else {
      void this.showJpeg(jpeg);
    }
  }

  acknowledgeFrame(): void {
    if (!this.decodingJpeg) {
      return;
    }
    this.cancelDisplayTimeout?.();
    this.consumeJpeg(this.decodingJpeg);
    const nextJpeg = this.waitingJpeg;
    this.decodingJpeg = null;
    this.waitingJpeg = null;
    if (nextJpeg) {
      void this.showJpeg(nextJpeg);
    }
  }

  private async showJpeg(jpeg: BinaryMessage): Promise<void> {
    this.decodingJpeg = jpeg;
    this.cancelDisplayTimeout = this.clock.setTimeout(
      () => this.acknowledgeFrame(),
      DISPLAY_TIMEOUT_MS,
    );
    const uri = await jpeg.readJpegDataUri().catch(() => null);
    if (this.decodingJpeg !== jpeg) {
      return;
    }
    // The image view raises no event for a URI that it already shows.
    if (uri === null || uri === this.lastUri) {
      return this.acknowledgeFrame();
    }
    this.lastUri = uri;
    this.listener?.(uri);
  }

  private consumeJpeg(jpeg: BinaryMessage): void {
    jpeg.dispose();
    this.consumedCount += 1;
    this.extendWindow();
  }

  private extendWindow(): void {
    if (this.isActive) {
      this.requestFrames(this.consumedCount + WINDOW_SIZE);
    }
  }
}
