import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';

import type { CameraState } from '../scene/hostCamera';
import { drawSet } from './drawSet';
import { Viewport } from './viewport';

const MAX_WIDTH_PX = 960;
const MAX_HEIGHT_PX = 540;
const JPEG_QUALITY = 88;

export class JpegRenderer {
  private readonly context: SKRSContext2D;
  private readonly layerContext: SKRSContext2D;

  constructor(aspect: number) {
    const height = Math.round(Math.min(MAX_HEIGHT_PX, MAX_WIDTH_PX / aspect));
    const width = Math.round(Math.min(MAX_WIDTH_PX, MAX_HEIGHT_PX * aspect));
    this.context = createCanvas(width, height).getContext('2d');
    this.layerContext = createCanvas(width, height).getContext('2d');
  }

  /** Encodes on a worker thread. Await the result before the next call. */
  renderJpeg(camera: CameraState): Promise<Buffer> {
    drawSet(new Viewport(this.context, camera), new Viewport(this.layerContext, camera));
    return this.context.canvas.encode('jpeg', JPEG_QUALITY);
  }
}
