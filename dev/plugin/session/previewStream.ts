import { setTimeout as delay } from 'node:timers/promises';

import { JpegRenderer } from '../render/jpegRenderer';
import type { HostScene } from '../scene/hostScene';

const MIN_JPEG_INTERVAL_MS = Math.ceil(1000 / 24);

/** A JSON replacer that hides changes of much less than a pixel. */
function roundNumbers(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Math.round(value * 1e5) : value;
}

/** Sends one socket a JPEG whenever the view has changed and the phone has asked for more. */
export class PreviewStream {
  private readonly renderer: JpegRenderer;
  private jpegLimit = 0;
  private sentJpegCount = 0;
  private sentViewJson: string | null = null;
  private isThrottled = false;

  constructor(
    private readonly scene: HostScene,
    private readonly sendJpeg: (jpeg: Buffer) => void,
  ) {
    this.renderer = new JpegRenderer(scene.aspect, scene.previewHeightPx);
  }

  setJpegLimit(jpegLimit: number): void {
    this.jpegLimit = jpegLimit;
  }

  async sendJpegIfDue(): Promise<void> {
    const camera = this.scene.getSelectedCamera();
    if (!camera || this.isThrottled || this.sentJpegCount >= this.jpegLimit) {
      return;
    }
    const view = camera.getState();
    const viewJson = JSON.stringify([camera.id, view], roundNumbers);
    if (viewJson === this.sentViewJson) {
      return;
    }
    this.sentViewJson = viewJson;
    this.sentJpegCount += 1;
    this.isThrottled = true;
    await Promise.all([
      delay(MIN_JPEG_INTERVAL_MS),
      this.renderer.renderJpeg(view).then(this.sendJpeg),
    ]);
    this.isThrottled = false;
    void this.sendJpegIfDue();
  }
}
