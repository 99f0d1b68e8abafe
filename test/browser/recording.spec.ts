import type { Locator } from '@playwright/test';

import { fromDegrees, toDegrees } from '../support/motionScript';
import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { watchPan } from './support/pluginProbes';

async function expectStillRecording(app: AppDriver) {
  const timer = app.page.getByRole('timer');
  const readElapsedSec = async () => Number(/[\d.]+/.exec(await timer.innerText())![0]);
  const initialSec = await readElapsedSec();
  await expect.poll(readElapsedSec).toBeGreaterThan(initialSec + 0.3);
}

async function getTouchPoint(locator: Locator, id: number) {
  await locator.hover({ trial: true });
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { id, x: x + width / 2, y: y + height / 2 };
}

test('a take goes on when the thumb slides off and the phone turns', async ({
  app,
  page,
  launchPaired,
}) => {
  const plugin = await launchPaired();
  await app.pressRecord();
  await expect(page.getByTestId('recording-frame')).toBeVisible();
  await page.mouse.move(300, 200, { steps: 5 });
  await page.setViewportSize({ width: 390, height: 844 });
  await expectStillRecording(app);
  await app.releaseRecord();

  await app.expectText('Take saved');
  const [x, y, z, w] = plugin.getTakes()[0]!.keys.at(-1)!;
  expect(toDegrees([x, y, z, w]).pan).toBeGreaterThan(50);
});

test('Recenter, Live and scrubbing are disabled during a take', async ({ app, launchPaired }) => {
  await launchPaired();
  await app.pressRecord();
  await expect(app.getButton('Recenter')).toBeDisabled();
  await expect(app.getSwitch('Live')).toBeDisabled();
  await expect(app.getSlider('Frame')).toBeDisabled();
  await expect(app.getButton(/^Camera:/)).toHaveCount(0);
});

test('holding Space records while the arrow keys turn the phone', async ({
  app,
  page,
  launchPaired,
}) => {
  const getPanDeg = watchPan(await launchPaired());
  await app.getButton('Recenter').click();
  await page.keyboard.down('Space');
  await page.keyboard.down('ArrowLeft');
  await expect.poll(getPanDeg).toBeGreaterThan(10);
  await expectStillRecording(app);
  await page.keyboard.up('Space');
  await app.expectText('Take saved');
});

for (const input of ['Enter', 'a screen reader']) {
  test(`${input} starts and stops a take`, async ({ app, launchPaired }) => {
    const activate = (button: Locator) =>
      input === 'Enter'
        ? button.press('Enter')
        : button.evaluate((element: HTMLElement) => element.click());
    await launchPaired();
    await activate(app.getButton('Record'));
    await expectStillRecording(app);
    await activate(app.getButton('Stop recording'));
    await app.expectText('Take saved');
  });
}

test('the toast blocks no control', async ({ app, page, launchPaired }) => {
  await page.clock.install();
  await launchPaired({ sensors: 'scripted' });
  await app.pressRecordAndFeed((await app.startMotion()).holdStill(1));
  // A stopped clock keeps the toast on screen.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
  await app.releaseRecord();
  await app.expectText('Take saved');

  await app.getButton('Review').click();
  await expect(app.getSwitch('Live')).not.toBeChecked();
  await app.expectText('Take saved');
});

test('a tap shows "Hold to record"', async ({ app, launchPaired }) => {
  await launchPaired({ sensors: 'scripted' });
  await app.startMotion();
  await app.getButton('Record').click();
  await app.expectText('Hold to record');
});

test.describe('with touch', () => {
  test.use({ hasTouch: true });

  test('a second finger opens the drawer and pulls zoom during a take', async ({
    app,
    page,
    launchPaired,
  }) => {
    const plugin = await launchPaired();
    const client = await page.context().newCDPSession(page);
    const thumb = await getTouchPoint(app.getButton('Record'), 0);
    const sendTouch = (
      type: 'touchStart' | 'touchMove' | 'touchEnd',
      ...touchPoints: (typeof thumb)[]
    ) => client.send('Input.dispatchTouchEvent', { type, touchPoints });

    await sendTouch('touchStart', thumb);
    const lensFinger = await getTouchPoint(app.getButton('Lens'), 1);
    await sendTouch('touchStart', thumb, lensFinger);
    await sendTouch('touchEnd', lensFinger);
    await expectStillRecording(app);
    const finger = await getTouchPoint(app.getSlider('Focal length'), 1);
    await sendTouch('touchStart', thumb, finger);
    for (const offset of [20, 40, 60]) {
      await sendTouch('touchMove', thumb, { ...finger, x: finger.x + offset });
    }
    await sendTouch('touchEnd', { ...finger, x: finger.x + 60 });
    await expectStillRecording(app);
    await sendTouch('touchEnd');

    await app.expectText('Take saved');
    const { keys } = plugin.getTakes()[0]!;
    expect(keys.at(-1)![7]).toBeGreaterThan(1.5 * keys[0]![7]);
  });

  test('a cancelled touch commits the take', async ({ app, page, launchPaired }) => {
    await launchPaired();
    const client = await page.context().newCDPSession(page);
    const touchPoints = [await getTouchPoint(app.getButton('Record'), 0)];
    await client.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
    await expectStillRecording(app);
    await client.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
    await app.expectText('Take saved');
  });
});

test('Review turns Live off, plays the take and returns to its start', async ({
  app,
  launchPaired,
}) => {
  const plugin = await launchPaired({ sensors: 'scripted' });
  const getPanDeg = watchPan(plugin);
  const motion = await app.startMotion();
  await app.getButton('Next frame').click();
  await app.recordTake([...motion.turnTo(fromDegrees(20), 0.5), ...motion.holdStill(3)]);
  await app.feedSamples(motion.turnTo(fromDegrees(-40), 1));

  await app.getButton('Review').click();
  await expect.poll(getPanDeg).toBeCloseTo(20, 0);
  await expect(app.getSwitch('Live')).not.toBeChecked();
  await expect.poll(() => plugin.getTimeline()).toMatchObject({ frame: 2, playing: false });
});

test('a reconnect restores the camera and the framing after a take', async ({
  app,
  launchPaired,
}) => {
  const plugin = await launchPaired({ sensors: 'scripted' });
  const getPanDeg = watchPan(plugin, 'camera-2');
  await app.selectCamera('Close-up');
  const motion = await app.startMotion();
  await app.feedSamples(motion.turnTo(fromDegrees(15), 1));
  await app.recordTake(motion.turnTo(fromDegrees(35), 1));

  plugin.dropConnections();
  await app.expectText('Reconnecting…');
  await app.expectConnected();
  await app.feedSamples(motion.holdStill(1));
  await expect.poll(getPanDeg).toBeCloseTo(35, 0);
});

test('deleting a take removes its record and leaves its keys', async ({ app, launchPaired }) => {
  const plugin = await launchPaired({ sensors: 'scripted' });
  await app.recordTake((await app.startMotion()).holdStill(1));
  await app.getButton('Takes').click();
  await app.getButton(/^Delete take/).click();
  await app.expectText('Its keyframes remain');
  await app.getButton('Delete').click();

  await app.expectText('No takes yet');
  expect(plugin.getKeyedFrames('camera-1')).toHaveLength(25);
});
