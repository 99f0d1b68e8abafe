import { invert, multiply } from '@motion/quaternion';

import { fromDegrees, getAngleDeg, MotionScript, toDegrees } from '../support/motionScript';
import { expect, test } from './support/fixtures';
import { collectMessages, watchPan } from './support/pluginProbes';

test('check 1: a fresh install lists the computer and pairs with its code', async ({
  app,
  page,
  launch,
}) => {
  const plugin = await launch();
  await expect(app.getComputerRow('Studio-PC')).toContainText('Blender · WindowsNot paired');
  await app.getComputerRow('Studio-PC').click();
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.type(plugin.getCode());

  await expect(page).toHaveURL(/\/camera$/);
  await expect(app.getPreview()).toBeVisible();
});

test('check 2: wrong codes count down, then ask for a new code', async ({ app, launch }) => {
  const plugin = await launch();
  await app.getComputerRow('Studio-PC').click();
  for (const remaining of ['4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
    await app.enterCode('1111');
    await app.expectText(`Wrong code. ${remaining} remaining.`);
  }
  await app.enterCode('1111');
  await app.expectText('Get a new code');

  await app.enterCode(plugin.issueNewCode());
  await app.expectConnected();
});

test('check 3: manual connection validates the address and connects', async ({ app, servers }) => {
  const plugin = await servers.startPlugin();
  await app.open();
  await app.expectText("Can't search this network");
  await app.getButton('Manual connection').click();
  await app.submitAddress('300.1.1.1');
  await app.expectText('IP address must be');

  await app.submitAddress(` 127,0,0,１:${plugin.port} `);
  await app.enterCode(plugin.getCode());
  await app.expectConnected();
});

test('check 4: the host camera follows a 90° turn', async ({ app, launchPaired }) => {
  const plugin = await launchPaired({ sensors: 'scripted' });
  const initialOrientation = plugin.getCameraState('camera-1').orientation;
  const motion = new MotionScript();
  await app.feedSamples([
    ...motion.holdStill(1),
    ...motion.turnTo(fromDegrees(90), 2),
    ...motion.holdStill(1),
  ]);

  const getTurn = () =>
    multiply(plugin.getCameraState('camera-1').orientation, invert(initialOrientation));
  await expect.poll(() => getAngleDeg(getTurn(), fromDegrees(90))).toBeLessThan(0.1);
  await expect(app.getBadge('Tracking')).toHaveText('Rotation');
  await expect(app.getBadge('Latency')).toHaveText(/^\d{1,2} ms$/);
});

test('check 5: a 10 s take leaves 20 s', async ({ app, launchPaired }) => {
  const plugin = await launchPaired({ sensors: 'scripted' });
  const motion = await app.startMotion();
  await expect(app.getBadge('Credit')).toHaveText('30 s');
  await app.recordTake(motion.holdStill(10));

  await app.expectText('10.0 s of credit used');
  await expect(app.getBadge('Credit')).toHaveText('20 s');
  expect(plugin.getKeyedFrames('camera-1')).toHaveLength(241);
  await app.getButton('Takes').click();
  await app.expectText('10.0 s from frame 1');
  await app.expectText('Saved as Take 1');
});

test('check 6: recording stops at 0, and an ad gives 15 s', async ({ app, launchPaired }) => {
  const plugin = await launchPaired({ document: { wallet: { secondsRemaining: 3 } } });
  await app.pressRecord();
  await app.expectText('Take saved · 3.0 s');
  await expect(app.getBadge('Credit')).toHaveText('0.0 s');
  await expect(app.getButton('Record')).toBeDisabled();
  expect(plugin.getKeyedFrames('camera-1')).toHaveLength(73);
  await app.releaseRecord();

  await app.getButton('Watch ad for +15 s').click();
  await expect(app.getBadge('Credit')).toHaveText('15 s');
  await expect(app.getButton('Record')).toBeEnabled();
});

test('check 7: Pro records 60 s without credit and shows no ad button', async ({
  app,
  launchPaired,
}) => {
  await launchPaired({ sensors: 'scripted' });
  await app.buyPro();
  const motion = await app.startMotion();
  await app.recordTake(motion.holdStill(1));
  await app.recordTake(motion.holdStill(60));

  await app.expectText('Take saved · 60.0 s');
  await expect(app.getBadge('Credit')).toHaveText('Unlimited');
  expect((await app.readDocument()).wallet.secondsRemaining).toBe(30);
  await app.openTab('Account');
  await expect(app.getButton('Remove Studio-PC')).toBeVisible();
  await expect(app.getButton(/Watch ad/)).toHaveCount(0);
});

for (const linkFailure of ['closed', 'silent']) {
  test(`check 8: a ${linkFailure} link fails the take and leaves the balance whole`, async ({
    app,
    servers,
  }) => {
    const plugin = await servers.startPlugin();
    const proxy = await servers.startProxy(plugin);
    await app.open();
    await app.pairManually(proxy.port, plugin.getCode());
    await app.pressRecord();
    await expect(app.getBadge('Credit')).toHaveText(/^2\d s$/);

    if (linkFailure === 'closed') {
      proxy.stop();
    } else {
      proxy.setSilent(true);
      await expect(app.getBadge('Latency')).toHaveText('No reply');
    }

    await app.expectText('Take failed · No credit used');
    await app.expectText('Reconnecting…');
    await expect(app.getBadge('Credit')).toHaveText('30 s');
    expect((await app.readDocument()).takes).toMatchObject([{ status: 'failed' }]);
    expect(plugin.getKeyedFrames('camera-1')).toEqual([]);
  });
}

test('check 9: smoothing at 100% damps a shake', async ({ app, launchPaired }) => {
  const plugin = await launchPaired({ sensors: 'scripted' });
  const poses = collectMessages(plugin, 'pose');
  const motion = await app.startMotion();

  // Measured on a take's keys, because live poses are skipped on a congested link.
  async function measureShakeDeg(smoothing: 0 | 100) {
    await app.setSmoothing(smoothing);
    await app.recordTake(
      motion.follow(2, (timeSec) => fromDegrees(3 * Math.sin(2 * Math.PI * 6 * timeSec))),
    );
    const panAngles = plugin
      .getTakes()
      .at(-1)!
      .keys.map(([x, y, z, w]) => toDegrees([x, y, z, w]).pan);
    return Math.max(...panAngles) - Math.min(...panAngles);
  }

  expect(await measureShakeDeg(0)).toBeGreaterThan(5);
  poses.length = 0;
  expect(await measureShakeDeg(100)).toBeLessThan(0.8);
  expect(Math.max(...poses.map((pose) => Math.abs(toDegrees(pose.q).pan)))).toBeLessThan(0.6);
});

test('check 10: the preview and the motion switch to the second camera', async ({
  app,
  launchPaired,
}) => {
  const plugin = await launchPaired({ sensors: 'scripted' });
  const getFirstPanDeg = watchPan(plugin, 'camera-1');
  const getSecondPanDeg = watchPan(plugin, 'camera-2');
  const firstPicture = await app.readPreviewPixels();

  await app.selectCamera('Close-up');
  await expect.poll(() => app.readPreviewPixels()).not.toBe(firstPicture);
  const motion = await app.startMotion();
  await app.feedSamples([...motion.turnTo(fromDegrees(30), 1), ...motion.holdStill(1)]);

  await expect.poll(getSecondPanDeg).toBeCloseTo(30, 0);
  expect(getFirstPanDeg()).toBeCloseTo(0);
});

test('check 11: Delete my data returns to an empty Connect screen', async ({
  app,
  page,
  launchPaired,
}) => {
  const plugin = await launchPaired({ sensors: 'scripted' });
  await app.recordTake((await app.startMotion()).holdStill(1));
  await app.openTab('Account');
  await plugin.stop();
  await app.getButton('Delete my data').click();
  await app.getButton('Delete').click();

  await app.expectText('No computers found. Start the plugin and join the same Wi-Fi or hotspot');
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
