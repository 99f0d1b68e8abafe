import { fromDegrees } from '../support/motionScript';
import { expect, test } from './support/fixtures';
import { watchPan } from './support/pluginProbes';

test('a phone without a gyroscope cannot record', async ({ app, launchPaired }) => {
  await launchPaired({ sensors: 'missing' });
  await app.expectText('Sensor unsupported');
  await expect(app.getButton('Record')).toBeDisabled();
});

test('an empty scene asks for a camera, and uses it once it is added', async ({
  app,
  launchPaired,
}) => {
  const plugin = await launchPaired({ plugin: { cameras: [] } });
  await app.expectText('Add a camera in your scene');
  await expect(app.getButton('Record')).toBeDisabled();
  plugin.setCameras(['New']);
  await expect(app.getButton('Record')).toBeEnabled();
  await expect(app.getPreview()).toBeVisible();
});

test("a camera that cannot be driven shows the plugin's reason", async ({ app, launchPaired }) => {
  await launchPaired({
    plugin: { cameras: ['Wide', { name: 'Crane', problem: 'Mute its Track To constraint.' }] },
  });
  await app.selectCamera('Crane');
  await app.expectText('Mute its Track To constraint.');
  await expect(app.getButton('Record')).toBeDisabled();
});

test('a release by the host turns Live off and shows why', async ({ app, launchPaired }) => {
  const plugin = await launchPaired();
  plugin.releaseCamera('The take was undone.');
  await app.expectText('The take was undone.');
  await expect(app.getSwitch('Live')).not.toBeChecked();
});

test('Recenter returns the camera to the framing', async ({ app, launchPaired }) => {
  const getPanDeg = watchPan(await launchPaired({ sensors: 'scripted' }));
  const motion = await app.startMotion();
  await app.feedSamples(motion.turnTo(fromDegrees(50), 1));
  await expect.poll(getPanDeg).toBeGreaterThan(45);
  await app.getButton('Recenter').click();
  await app.feedSamples(motion.holdStill(0.2));
  await expect.poll(getPanDeg).toBeCloseTo(0, 1);
});

test('the keyboard operates Live, the drawer and its controls', async ({ app, launchPaired }) => {
  const plugin = await launchPaired();
  await app.getSwitch('Live').press('Enter');
  await expect(app.getSwitch('Live')).not.toBeChecked();
  await app.getButton('Lens').press('Enter');
  const { focalMm } = plugin.getScene().cameras[0]!;
  await app.getSlider('Focal length').press('ArrowRight');
  await expect.poll(() => plugin.getScene().cameras[0]!.focalMm).toBeGreaterThan(focalMm);
});

test("the lens sliders span the spec's ranges", async ({ app, launchPaired }) => {
  const plugin = await launchPaired();
  await app.getButton('Lens').click();
  await app.getSwitch('Depth of field').click();
  for (const [fraction, lens] of [
    [0, { focalMm: 10, aperture: 1.2, focusM: 0.1 }],
    [1, { focalMm: 300, aperture: 22, focusM: 100 }],
  ] as const) {
    for (const name of ['Focal length', 'Aperture', 'Focus distance']) {
      await app.setSlider(name, fraction);
    }
    await expect.poll(() => plugin.getScene().cameras[0]).toMatchObject({ ...lens, dofOn: true });
  }
});

test('settings are kept for each computer', async ({ app, servers, launchPaired }) => {
  const firstPlugin = await launchPaired();
  const secondPlugin = await servers.startPlugin({ name: 'Laptop' });
  await app.setSmoothing(100);

  await app.openTab('Connect');
  await app.pairManually(secondPlugin.port, secondPlugin.getCode());
  await app.getButton('Lens').click();
  await expect(app.getSlider('Smoothing')).toHaveAttribute('aria-valuetext', '50%');

  await app.openTab('Connect');
  await app.connectManually(firstPlugin.port);
  await app.getButton('Lens').click();
  await expect(app.getSlider('Smoothing')).toHaveAttribute('aria-valuetext', '100%');
});

test('the timeline plays and pauses', async ({ app, launchPaired }) => {
  const plugin = await launchPaired();
  await app.getButton('Play').click();
  await expect.poll(() => plugin.getTimeline().frame).toBeGreaterThan(5);
  await app.getButton('Pause').click();
  await expect.poll(() => plugin.getTimeline().playing).toBe(false);
  await app.expectText(`${plugin.getTimeline().frame}/240`);
});

test('scrubbing clamps to the range and reaches a single frame', async ({ app, launchPaired }) => {
  const plugin = await launchPaired();
  await app.setSlider('Frame', 1);
  await app.getButton('Next frame').click();
  await app.getButton('Previous frame').click();
  await expect.poll(() => plugin.getTimeline().frame).toBe(239);
  await app.expectText('239/240');
});

test('a camera list too short to scroll shows the cameras above the selected one', async ({
  app,
  page,
  launchPaired,
}) => {
  await launchPaired({ plugin: { cameras: ['Wide', 'Medium', 'Close-up', 'Crane'] } });
  await app.selectCamera('Crane');
  await app.getButton('Camera: Crane').click();
  await expect(page.getByRole('radio')).toHaveCount(4);
});

test('a long camera list opens at the selected camera', async ({ app, page, launchPaired }) => {
  const cameras = Array.from({ length: 200 }, (_, index) => `Shot ${index + 1}`);
  const lastOption = page.getByRole('radio', { name: 'Shot 200' });
  await launchPaired({ plugin: { cameras } });
  await app.getButton('Camera: Shot 1').click();
  await page.getByRole('radiogroup').evaluate((list) => (list.scrollTop = list.scrollHeight));
  await lastOption.click();

  await app.getButton('Camera: Shot 200').click();
  await expect(lastOption).toBeInViewport();
});

test('a mostly vertical drag over a slider leaves its value alone', async ({
  app,
  page,
  launchPaired,
}) => {
  await launchPaired();
  await app.getButton('Lens').click();
  const slider = app.getSlider('Smoothing');
  await slider.hover();
  const { x, y, width, height } = (await slider.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 30, y + height / 2 - 60, { steps: 30 });
  await page.mouse.up();
  await expect(slider).toHaveAttribute('aria-valuetext', '50%');
});
