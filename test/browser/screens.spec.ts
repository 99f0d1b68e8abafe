import path from 'node:path';

import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { buildComputer, buildSeats, buildTake } from '../support/documents';
import { fromDegrees } from '../support/motionScript';
import { expect, test } from './support/fixtures';

// Visits every screen and state, with long names and many cameras, and audits each with axe.
// With SCREENSHOT_DIRECTORY set, it saves a picture of each at every size and in both themes.

const screenshotDirectory = process.env.SCREENSHOT_DIRECTORY;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 320, height: 568 },
];
const ALL_VARIANTS = VIEWPORTS.flatMap((viewport) =>
  (['light', 'dark'] as const).map((colorScheme) => ({ viewport, colorScheme })),
);
const VARIANTS = screenshotDirectory ? ALL_VARIANTS : ALL_VARIANTS.slice(3, 5);

const LONG_NAME = 'Compositing workstation by the north window, second floor 07';
const CAMERAS = [
  'Hero close-up on the rooftop, handheld, second unit',
  {
    name: 'Linked crane',
    problem: 'This camera is linked from another file. Make it local to drive it.',
  },
  ...Array.from({ length: 38 }, (_, index) => `Shot ${index + 1}`),
];
const PLUGIN = { name: LONG_NAME, id: 'machine-0', cameras: CAMERAS };

async function expectAccessibleScreen(page: Page, name: string) {
  // Lets sheets and transitions come to rest.
  await page.waitForTimeout(screenshotDirectory ? 700 : 200);
  if (screenshotDirectory) {
    const variantName = test.info().titlePath[1]!;
    await page.screenshot({ path: path.join(screenshotDirectory, variantName, `${name}.png`) });
  }
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect.soft(seriousViolations, name).toEqual([]);
}

for (const { viewport, colorScheme } of VARIANTS) {
  test.describe(`${viewport.width}x${viewport.height}-${colorScheme}`, () => {
    test.use({ viewport, colorScheme });

    test('Connect and pairing', async ({ app, page, launch }) => {
      const computers = [
        buildComputer(1, { hostApp: 'c4d', os: 'mac' }),
        buildComputer(2, { hostApp: 'aftereffects' }),
      ];
      const plugin = await launch({ plugin: PLUGIN, document: { computers } });
      await app.expectText(LONG_NAME);
      await expectAccessibleScreen(page, 'connect-list');
      await app.getComputerRow(LONG_NAME).click();
      await app.enterCode('04');
      await expectAccessibleScreen(page, 'pairing');
      await app.enterCode('1111');
      await app.expectText('Wrong code');
      await expectAccessibleScreen(page, 'pairing-wrong-code');
      await app.enterCode(plugin.getCode());
      await app.expectConnected();
      await app.openTab('Connect');
      await app.getButton(`Options for ${LONG_NAME}`).click();
      await expectAccessibleScreen(page, 'connect-options');
      await app.getButton('Disconnect').click();
      plugin.forgetPhones();
      await app.getComputerRow(LONG_NAME).click();
      await app.expectText('forgot you');
      await expectAccessibleScreen(page, 'connect-forgotten');
      await app.getButton(`Options for ${LONG_NAME}`).click();
      await app.getButton('Forget this computer').click();
      await expectAccessibleScreen(page, 'connect-forget');
    });

    test('without a computer', async ({ app, page, launch }) => {
      const plugin = await launch({ path: '/camera' });
      await plugin.stop();
      await app.expectText('Not connected');
      await expectAccessibleScreen(page, 'camera-not-connected');
      await app.openTab('Connect');
      await app.expectText('No computers found');
      await expectAccessibleScreen(page, 'connect-empty');
      await app.getButton('Manual connection').click();
      await app.submitAddress('300.1.1.1', 0);
      await expectAccessibleScreen(page, 'manual-errors');
    });

    test('recovery, not found and blocked', async ({ app, page }) => {
      await app.open({ path: '/nowhere', document: '{"version":1,' });
      await app.expectText("Can't open your saved data");
      await expectAccessibleScreen(page, 'recovery');
      await app.getButton('Start fresh').click();
      await page.getByRole('dialog').getByRole('button', { name: 'Start fresh' }).click();
      await app.expectText('Page not found');
      await expectAccessibleScreen(page, 'not-found');
      await app.getButton('Go to Connect').click();
      await app.setOnline(false);
      await app.expectText("Can't search this network");
      await expectAccessibleScreen(page, 'connect-blocked');
    });

    test('error screen', async ({ app, page }) => {
      await page.addInitScript(() => {
        const throwError = () => {
          throw new Error('The ad provider crashed.');
        };
        globalThis.dollyhandTest = {
          services: { rewardedAds: { isReady: throwError, show: throwError } },
        };
      });
      await app.open({ path: '/account' });
      await app.expectText('Something went wrong');
      await expectAccessibleScreen(page, 'error');
    });

    test('Camera and Takes', async ({ app, page, launchPaired }) => {
      const takes = [buildTake(1, { status: 'failed' }), buildTake(2)];
      const document = { computers: [buildComputer(0)], takes, wallet: { secondsRemaining: 14 } };
      await launchPaired({ plugin: PLUGIN, document, sensors: 'scripted' });
      const motion = await app.startMotion();
      await expectAccessibleScreen(page, 'camera');
      await app.getButton('Lens').click();
      await app.getSwitch('Depth of field').click();
      await expectAccessibleScreen(page, 'camera-drawer');
      await app.getButton('Lens').click();
      await app.recordTake(motion.turnTo(fromDegrees(10, 4), 11));
      await expectAccessibleScreen(page, 'camera-take-saved');
      await app.recordTake(motion.holdStill(4));
      await expectAccessibleScreen(page, 'camera-out-of-credit');
      await app.getButton('Takes').click();
      await expectAccessibleScreen(page, 'takes');
      await app
        .getButton(/^Delete take/)
        .first()
        .click();
      await expectAccessibleScreen(page, 'takes-delete');
    });

    test('Camera states', async ({ app, page, launchPaired }) => {
      const plugin = await launchPaired({ plugin: PLUGIN });
      await app.getButton('Takes').click();
      await expectAccessibleScreen(page, 'takes-empty');
      await app.getButton('Back').click();
      await app.pressRecord();
      await expectAccessibleScreen(page, 'camera-recording');
      await app.releaseRecord();
      await app.getButton(/^Camera:/).click();
      await expect(app.getText('Take saved')).toBeHidden();
      await expectAccessibleScreen(page, 'camera-selector');
      await page.getByRole('radio', { name: 'Linked crane' }).click();
      await expectAccessibleScreen(page, 'camera-problem');
      plugin.setCameras([]);
      await app.expectText('Add a camera in your scene');
      await expectAccessibleScreen(page, 'camera-none');
      await plugin.stop();
      await app.expectText('Reconnecting…');
      await expectAccessibleScreen(page, 'camera-reconnecting');
    });

    test('Account', async ({ app, page, launchPaired }) => {
      const computers = [buildComputer(1, { customName: LONG_NAME })];
      await launchPaired({ document: { computers, seats: buildSeats(3) } });
      await app.openTab('Account');
      await expectAccessibleScreen(page, 'account');
      await app.setOnline(false);
      await expectAccessibleScreen(page, 'account-offline');
      await app.setOnline(true);
      await app.getButton(/^Buy Ad-Free/).click();
      await expectAccessibleScreen(page, 'account-pro');
      await app.getButton('Help').click();
      await expectAccessibleScreen(page, 'help');
      await app.getButton('Back').click();
      await app.getButton('Delete my data').click();
      await expectAccessibleScreen(page, 'account-delete');
      await app.getButton('Cancel').click();
      await app.openTab('Camera');
      await app.getButton('Record').click();
      await expectAccessibleScreen(page, 'seat-choice');
    });
  });
}
