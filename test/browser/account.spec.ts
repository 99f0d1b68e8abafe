import { buildSeats } from '../support/documents';
import { fromDegrees } from '../support/motionScript';
import { expect, test } from './support/fixtures';
import { collectMessages, watchPan } from './support/pluginProbes';

const WATCH_AD = 'Watch ad for +15 s';

test('a double click on Watch ad rewards once', async ({ app }) => {
  await app.open({ path: '/account' });
  await app.getButton(WATCH_AD).dblclick({ position: { x: 30, y: 20 } });
  await app.expectText('15 s added.');
  await app.expectText('45 s');
  await app.expectText('9 of 10 ads left today');
});

test('an ad closed early earns nothing', async ({ app }) => {
  await app.open({ path: '/account' });
  await app.getButton(WATCH_AD).click();
  await app.getButton('Close ad').click();
  await app.expectText('The ad was closed early');
  await app.expectText('10 of 10 ads left today');
});

test('the daily limit lifts at local midnight', async ({ app, page }) => {
  await page.clock.install({ time: new Date(2027, 0, 8, 23, 50) });
  await app.open({
    path: '/account',
    document: { wallet: { adsWatchedToday: 10, adDay: '2027-01-08' } },
  });
  await app.expectText("You've watched today's 10 ads");
  await page.clock.fastForward('11:00');
  await expect(app.getButton(WATCH_AD)).toBeEnabled();
});

test('offline, ads and purchases are disabled and the cached wallet shows', async ({ app }) => {
  await app.open({ path: '/account', document: { wallet: { secondsRemaining: 42 } } });
  await expect(app.getButton(WATCH_AD)).toBeEnabled();
  await app.setOnline(false);
  await expect(app.getButton(WATCH_AD)).toBeDisabled();
  await expect(app.getButton(/^Buy Ad-Free/)).toBeDisabled();
  await app.expectText('42 s');
});

test('the connection and the framing survive an ad on Camera', async ({ app, launchPaired }) => {
  const plugin = await launchPaired({
    sensors: 'scripted',
    document: { wallet: { secondsRemaining: 0 } },
  });
  const getPanDeg = watchPan(plugin);
  const reconnects = collectMessages(plugin, 'auth');
  const motion = await app.startMotion();
  await app.feedSamples(motion.turnTo(fromDegrees(25), 1));
  await app.getButton(WATCH_AD).click();
  await app.expectText('15 s added.');

  await app.feedSamples([...motion.turnTo(fromDegrees(30), 1), ...motion.holdStill(1)]);
  await expect.poll(getPanDeg).toBeCloseTo(30, 0);
  expect(reconnects).toEqual([]);
});

test('a dismissed ad offer returns on the next press of record', async ({ app, launchPaired }) => {
  await launchPaired({ document: { wallet: { secondsRemaining: 0.9 } } });
  await app.getButton('Dismiss').click();
  await expect(app.getButton(WATCH_AD)).toBeHidden();
  await app.getButton('Record').click({ force: true });
  await expect(app.getButton(WATCH_AD)).toBeVisible();
});

test('a fourth computer takes the seat that the user removes', async ({ app, launchPaired }) => {
  await launchPaired({ sensors: 'scripted', document: { seats: buildSeats(3) } });
  await app.buyPro();
  await app.getButton('Record').click();
  await app.getButton('Remove Workstation 2').click();
  await app.recordTake((await app.startMotion()).holdStill(1));

  const { seats, wallet } = await app.readDocument();
  expect(seats.map((seat) => seat.name)).toEqual(['Workstation 1', 'Workstation 3', 'Studio-PC']);
  expect(wallet.secondsRemaining).toBe(30);
});

test('Restore purchase brings Pro back after Delete my data', async ({ app }) => {
  await app.open();
  await app.buyPro();
  await app.openTab('Account');
  await app.getButton('Delete my data').click();
  await app.getButton('Delete').click();
  await expect(app.getButton('Manual connection')).toBeVisible();
  await app.openTab('Account');
  await expect(app.getButton(/^Buy Ad-Free/)).toBeVisible();
  await app.getButton('Restore purchase').click();
  await app.expectText('Pro is active');
});

test('a failed write is shown until a retry succeeds', async ({ app, page }) => {
  await app.open({ path: '/account' });
  const restoreStorage = await page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      throw new Error('The storage is full.');
    };
    return () => (Storage.prototype.setItem = setItem);
  });
  await app.getButton(WATCH_AD).click();
  await app.expectText("Couldn't save to this phone");

  await restoreStorage.evaluate((restore) => void restore());
  await expect(app.getText("Couldn't save to this phone")).toBeHidden();
  expect((await app.readDocument()).wallet.secondsRemaining).toBe(45);
});
