import { createCanvas } from '@napi-rs/canvas';

import { fromPanTiltRoll, IDENTITY } from '@motion/quaternion';

import { Viewport } from './viewport';

/** 200 × 100 pixels with a horizontal field of view of 90°. */
function createViewport(orientation = IDENTITY, focalMm = 18) {
  const lens = { focalMm, dofOn: false, aperture: 2.8, focusM: 10 };
  return new Viewport(createCanvas(200, 100).getContext('2d'), {
    orientation,
    position: [0, 1, 0],
    lens,
  });
}

function expectPixels(actual: number[][], expected: number[][]) {
  expect(actual).toEqual(expected.map((pixel) => pixel.map((value) => expect.closeTo(value))));
}

it('projects +X to the right and +Y up', () => {
  expectPixels(createViewport().projectPolygon([[2, 2, -4]]), [[150, 25]]);
});

it('doubles the offset from the centre at twice the focal length', () => {
  expectPixels(createViewport(IDENTITY, 36).projectPolygon([[2, 2, -4]]), [[200, 0]]);
});

it('looks along −X after a pan 90° left', () => {
  const viewport = createViewport(fromPanTiltRoll(Math.PI / 2, 0, 0));
  expectPixels(viewport.projectPolygon([[-4, 1, 0]]), [[100, 50]]);
});

it('drops a polygon behind the camera', () => {
  expect(
    createViewport().projectPolygon([
      [-1, 0, 4],
      [1, 0, 4],
      [0, 2, 4],
    ]),
  ).toEqual([]);
});

it('keeps a floor that passes behind the camera below the horizon', () => {
  const outline = createViewport().projectPolygon([
    [-1, 0, -4],
    [1, 0, -4],
    [1, 0, 4],
    [-1, 0, 4],
  ]);
  const rows = outline.map(([, y]) => y);
  expect(Math.min(...rows)).toBeCloseTo(75);
  expect(Math.max(...rows)).toBeGreaterThan(100);
});

it('puts the sky on the right when the camera rolls 90° counter-clockwise', () => {
  const viewport = createViewport(fromPanTiltRoll(0, 0, Math.PI / 2));
  viewport.fillByElevation((elevationSine) => (elevationSine > 0 ? 'white' : 'black'));
  const redValues = [10, 190].map((x) => viewport.context.getImageData(x, 50, 1, 1).data[0]);
  expect(redValues).toEqual([0, 255]);
});
