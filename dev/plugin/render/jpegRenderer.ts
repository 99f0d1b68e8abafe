import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';

import type { CameraState } from '../scene/hostCamera';
import { drawSet } from './drawSet';
import { Viewport } from './viewport';

const JPEG_QUALITY = 88;

export class JpegRenderer {
  private readonly context: SKRSContext2D;
  private readonly layerContext: SKRSContext2D;

  /** The picture fits in a 16:9 box of `maxHeightPx`. */
  constructor(aspect: number, maxHeightPx: number) {
    const maxWidthPx = (maxHeightPx * 16) / 9;
    const height = Math.round(Math.min(maxHeightPx, maxWidthPx / aspect));
    const width = Math.round(Math.min(maxWidthPx, maxHeightPx * aspect));
    this.context = createCanvas(width, height).getContext('2d');
    this.layerContext = createCanvas(width, height).getContext('2d');
  }

  /** Encodes on a worker thread. Await the result before the next call. */
  renderJpeg(camera: CameraState): Promise<Buffer> {
    drawSet(new Viewport(this.context, camera), new Viewport(this.layerContext, camera));
    return this.context.canvas.encode('jpeg', JPEG_QUALITY);
  }
}
