import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';

const OUTPUT_DIRECTORY = path.join(__dirname, '../apps/mobile/assets');

const AMBER = '#FFB340';
const BLACK = '#000000';
const WHITE = '#FFFFFF';

// The mark, on a square grid: keyframes that grow along an arc, inside a viewfinder.
const GRID_SIZE = 100;
const VIEWFINDER_STROKE_WIDTH = 8;
const VIEWFINDER_CORNER_PATHS = [
  'M4 26 V17 A13 13 0 0 1 17 4 H26',
  'M74 4 H83 A13 13 0 0 1 96 17 V26',
  'M96 74 V83 A13 13 0 0 1 83 96 H74',
  'M26 96 H17 A13 13 0 0 1 4 83 V74',
];
const KEYFRAME_CORNER_RADIUS = 2;
const KEYFRAMES = [
  { x: 24.5, y: 72, radius: 4.5 },
  { x: 35, y: 52.5, radius: 9 },
  { x: 64, y: 39, radius: 17 },
];

interface Icon {
  fileName: string;
  sizePx: number;
  /** The mark's width as a fraction of the image's. */
  markScale: number;
  markColor: string;
  /** Draws a black background with this corner radius, as a fraction of the image's width. */
  backgroundRadius?: number;
}

// Android guarantees only the central circle of an adaptive icon, 66/108 of its width.
const ICONS: Icon[] = [
  { fileName: 'icon.png', sizePx: 1024, markScale: 0.6, markColor: AMBER, backgroundRadius: 0 },
  { fileName: 'adaptive-icon.png', sizePx: 1024, markScale: 0.38, markColor: AMBER },
  { fileName: 'adaptive-icon-monochrome.png', sizePx: 1024, markScale: 0.38, markColor: WHITE },
  { fileName: 'splash-dark.png', sizePx: 512, markScale: 0.75, markColor: AMBER },
  {
    fileName: 'splash-light.png',
    sizePx: 512,
    markScale: 0.6,
    markColor: AMBER,
    backgroundRadius: 0.225,
  },
  {
    fileName: 'favicon.png',
    sizePx: 96,
    markScale: 0.72,
    markColor: AMBER,
    backgroundRadius: 0.225,
  },
  { fileName: 'mark.png', sizePx: 192, markScale: 1, markColor: AMBER },
];

function drawMark(context: SKRSContext2D, color: string): void {
  context.fillStyle = color;
  context.strokeStyle = color;
  context.lineCap = 'round';
  context.lineJoin = 'round';

  context.lineWidth = VIEWFINDER_STROKE_WIDTH;
  context.stroke(new Path2D(VIEWFINDER_CORNER_PATHS.join(' ')));

  context.lineWidth = 2 * KEYFRAME_CORNER_RADIUS;
  for (const { x, y, radius } of KEYFRAMES) {
    const diamond = new Path2D(
      `M${x} ${y - radius} L${x + radius} ${y} L${x} ${y + radius} L${x - radius} ${y} Z`,
    );
    context.fill(diamond);
    context.stroke(diamond);
  }
}

function renderIcon({ sizePx, markScale, markColor, backgroundRadius }: Icon): Buffer {
  const canvas = createCanvas(sizePx, sizePx);
  const context = canvas.getContext('2d');
  if (backgroundRadius !== undefined) {
    context.fillStyle = BLACK;
    context.roundRect(0, 0, sizePx, sizePx, backgroundRadius * sizePx);
    context.fill();
  }
  const marginPx = (sizePx * (1 - markScale)) / 2;
  const pxPerGridUnit = (sizePx * markScale) / GRID_SIZE;
  context.translate(marginPx, marginPx);
  context.scale(pxPerGridUnit, pxPerGridUnit);
  drawMark(context, markColor);
  return canvas.toBuffer('image/png');
}

for (const icon of ICONS) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, icon.fileName), renderIcon(icon));
}
