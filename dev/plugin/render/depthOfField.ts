import { formatColor } from './lighting';
import { SENSOR_WIDTH_MM, type Pixel, type Viewport } from './viewport';

/** Props whose blur rounds to the same step share one blur pass. */
const BLUR_STEP_PX = 0.75;
const MAX_BLUR_PX = 10;

/** 0 at the focus distance, 1 at infinity and above 1 close to the camera. */
function getDefocus({ camera: { lens } }: Viewport, distanceM: number): number {
  return lens.dofOn ? Math.abs(1 - lens.focusM / Math.max(distanceM, Number.EPSILON)) : 0;
}

export function getBlurPx(viewport: Viewport, distanceM: number): number {
  const { focalMm, aperture, focusM } = viewport.camera.lens;
  const confusionMm = focalMm ** 2 / Math.max(1, aperture * (focusM * 1000 - focalMm));
  const confusionPx = (confusionMm / SENSOR_WIDTH_MM) * viewport.width;
  // The square root makes a wide lens's blur visible on a phone and keeps a long lens's readable.
  const blurPx = 1.5 * Math.sqrt(confusionPx) * getDefocus(viewport, distanceM);
  return Math.min(MAX_BLUR_PX, Math.floor(blurPx / BLUR_STEP_PX) * BLUR_STEP_PX);
}

function copyWithBlur(source: Viewport, { context }: Viewport, blurPx: number): void {
  context.filter = `blur(${blurPx}px)`;
  context.drawImage(source.context.canvas, 0, 0);
  context.filter = 'none';
}

/** Blurs what has been drawn, except the floor near the focus distance. */
export function blurBackdrop(viewport: Viewport, layer: Viewport): void {
  layer.clearCanvas();
  copyWithBlur(viewport, layer, getBlurPx(viewport, Infinity));
  layer.context.globalCompositeOperation = 'destination-in';
  layer.fillByElevation((elevationSine) => {
    const defocus = getDefocus(viewport, viewport.getFloorDistance(elevationSine));
    return formatColor([0, 0, 0], Math.min(1, 2 * defocus));
  });
  layer.context.globalCompositeOperation = 'source-over';
  viewport.context.drawImage(layer.context.canvas, 0, 0);
}

/** A blur costs time for each pixel, so it is limited to the bounding box of `outline`. */
export function drawBlurredLayer(
  viewport: Viewport,
  layer: Viewport,
  blurPx: number,
  outline: Pixel[],
): void {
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
  copyWithBlur(layer, viewport, blurPx);
  context.restore();
}
