import { loadImage } from '@napi-rs/canvas';

import { fromPanTiltRoll } from '@motion/quaternion';

import { getInitialCameraState } from '../scene/cameraPresets';
import type { CameraState } from '../scene/hostCamera';
import { JpegRenderer } from './jpegRenderer';

const camera = getInitialCameraState(0);
const shallowLens = { ...camera.lens, dofOn: true, aperture: 1.2, focusM: 0.5 };

function renderJpeg(changes: Partial<CameraState> = {}, aspect = 16 / 9) {
  return new JpegRenderer(aspect, 540).renderJpeg({ ...camera, ...changes });
}

it.each([
  [2.39, 960, 402],
  [9 / 16, 304, 540],
])('draws aspect %d at %d × %d', async (aspect, width, height) => {
  const image = await loadImage(await renderJpeg({}, aspect));
  expect([image.width, image.height]).toEqual([width, height]);
});

it('loses detail, and so JPEG bytes, when the set is out of focus', async () => {
  const sharpJpeg = await renderJpeg();
  expect((await renderJpeg({ lens: shallowLens })).length).toBeLessThan(0.7 * sharpJpeg.length);
});

it('ignores aperture and focus while depth of field is off', async () => {
  const jpeg = await renderJpeg({ lens: { ...shallowLens, dofOn: false } });
  expect(jpeg.equals(await renderJpeg())).toBe(true);
});

it('leaves nothing of one picture in the next', async () => {
  const renderer = new JpegRenderer(16 / 9, 540);
  await renderer.renderJpeg({ ...getInitialCameraState(1), lens: shallowLens });
  expect((await renderer.renderJpeg(camera)).equals(await renderJpeg())).toBe(true);
});

it.each<[string, Partial<CameraState>]>([
  ['straight down', { orientation: fromPanTiltRoll(0, -Math.PI / 2, 0) }],
  ['on the floor', { position: [0, 0, 0], lens: shallowLens }],
  ['1e308 m away', { position: [1e308, 1e308, 1e308], lens: shallowLens }],
  ['with aperture and focus at zero', { lens: { ...shallowLens, aperture: 0, focusM: 0 } }],
  ['with a 1e308 mm lens', { lens: { ...camera.lens, focalMm: 1e308 } }],
])('still draws a camera %s', async (_, changes) => {
  expect((await loadImage(await renderJpeg(changes))).height).toBe(540);
});
