import { SENSOR_WIDTH_MM, type Pixel, type Viewport } from './viewport';

const MIN_BLUR_PX = 0.5;
const MAX_BLUR_PX = 10;

/** 0 at the focus distance, 1 at infinity and above 1 close to the camera. */
export function getDefocus({ camera: { lens } }: Viewport, distanceM: number): number {
  return lens.dofOn ? Math.abs(1 - lens.focusM / Math.max(distanceM, Number.EPSILON)) : 0;
}

export function getBlurPx(viewport: Viewport, distanceM: number): number {
  const { focalMm, aperture, focusM } = viewport.camera.lens;
  const confusionMm = focalMm ** 2 / Math.max(1, aperture * (focusM * 1000 - focalMm));
  const confusionPx = (confusionMm / SENSOR_WIDTH_MM) * viewport.width;
  // The square root makes a wide lens's blur visible on a phone and keeps a long lens's readable.
  return Math.min(MAX_BLUR_PX, 1.5 * Math.sqrt(confusionPx) * getDefocus(viewport, distanceM));
}

/**
 * Runs `draw` on a layer that is blurred as a whole. A blur costs time for every pixel that it
 * covers, so it is limited to the bounding box of `outline`.
 */
export function drawBlurred(
  viewport: Viewport,
  layer: Viewport,
  blurPx: number,
  outline: Pixel[],
  draw: (target: Viewport) => void,
): void {
  if (blurPx < MIN_BLUR_PX) {
    draw(viewport);
    return;
  }
  layer.context.clearRect(0, 0, layer.width, layer.height);
  draw(layer);

  const marginPx = 3 * blurPx;
  const xs = outline.map(([x]) => x);
  const ys = outline.map(([, y]) => y);
  const left = Math.floor(Math.min(...xs) - marginPx);
  const top = Math.floor(Math.min(...ys) - marginPx);
  const right = Math.ceil(Math.max(...xs) + marginPx);
  const bottom = Math.ceil(Math.max(...ys) + marginPx);
  const { context } = viewport;
  context.save();
  context.beginPath();
  context.rect(left, top, right - left, bottom - top);
  context.clip();
  context.filter = `blur(${blurPx.toFixed(2)}px)`;
  context.drawImage(layer.context.canvas, 0, 0);
  context.restore();
}
