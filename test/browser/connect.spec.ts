import { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';

for (const [hostApp, label] of [
  ['aftereffects', 'After Effects'],
  ['c4d', 'Cinema 4D'],
  ['houdini', 'Houdini'],
] as const) {
  test(`${label} is accepted and shown`, async ({ app, launchPaired }) => {
    await launchPaired({ plugin: { hostApp, os: 'mac' } });
    await app.openTab('Connect');
    await expect(app.getComputerRow('Studio-PC')).toContainText(`${label} · MacConnected`);
  });
}

test('pasted text pairs, even after the sheet has been open for minutes', async ({
  app,
  launch,
}) => {
  let nowMs = 0;
  await launch({ plugin: { clock: { getMonotonicMs: () => nowMs } } });
  await app.getComputerRow('Studio-PC').click();
  await app.enterCode('042781');
  await app.expectText('The code has exactly 4 digits.');
  nowMs += 600_000;
  await app.enterCode('Pairing code: 0427');
  await app.expectConnected();
});

test('a computer whose address changed connects with no new code', async ({
  app,
  servers,
  launchPaired,
}) => {
  const identity = { id: 'machine-0', tokenStore: new Map<string, string>() };
  const plugin = await launchPaired({ plugin: identity });
  await plugin.stop();
  const movedPlugin = await servers.startPlugin({
    ...identity,
    discoveryPort: plugin.discoveryPort,
  });
  await app.getButton('Cancel').click();
  await app.page.reload();

  await expect(app.getComputerRow('Studio-PC')).toHaveText(/Paired$/);
  await app.getComputerRow('Studio-PC').click();
  await app.expectConnected();
  expect((await app.readDocument()).computers).toMatchObject([{ port: movedPlugin.port }]);
});

test('an old plugin is blocked when discovered', async ({ app, launch }) => {
  await launch({ plugin: { version: '1.9' } });
  await expect(app.getComputerRow('Studio-PC')).toContainText('Update plugin');
  await app.getComputerRow('Studio-PC').click();
  await app.expectText('This computer has version 1.9');
});

test('an old plugin is blocked when entered by hand', async ({ app, servers }) => {
  const plugin = await servers.startPlugin({ version: '1.9' });
  await app.open();
  await app.connectManually(plugin.port);
  await app.expectText('Update plugin');
});

test('a server that accepts and stays silent is unreachable', async ({ app, servers }) => {
  const proxy = await servers.startProxy(await servers.startPlugin());
  proxy.setSilent(true);
  await app.open();
  await app.connectManually(proxy.port);
  await app.expectText("Can't reach computer");
});

test('a second phone is told that the computer is busy', async ({ browser, launchPaired }) => {
  const plugin = await launchPaired();
  const secondPhone = new AppDriver(await browser.newPage());
  await secondPhone.open();
  await secondPhone.connectManually(plugin.port);
  await secondPhone.enterCode(plugin.getCode());
  await secondPhone.expectText('Another phone is connected');
  await secondPhone.page.close();
});

test('a computer that forgot the phone offers to pair again', async ({ app, launchPaired }) => {
  const plugin = await launchPaired();
  plugin.forgetPhones();
  plugin.dropConnections();
  await app.expectText('This computer forgot you');
  await app.expectText(`127.0.0.1:${plugin.port}`);

  await app.getButton('Pair again').click();
  await app.enterCode(plugin.getCode());
  await app.expectConnected();
  expect((await app.readDocument()).computers).toHaveLength(1);
});

test('a long press renames a computer, and the name stays text', async ({
  app,
  page,
  launchPaired,
}) => {
  const name = '<b>カメラ</b> "é" \\ 1';
  await launchPaired();
  await app.openTab('Connect');
  await app.getComputerRow('Studio-PC').hover();
  await page.mouse.down();
  await page.getByRole('textbox', { name: 'Rename' }).waitFor();
  await page.mouse.up();
  await page.getByRole('textbox', { name: 'Rename' }).fill(` ${name} `);
  await app.getButton('Done').click();

  await expect(app.getComputerRow(name)).toBeVisible();
  await expect.poll(async () => (await app.readDocument()).computers[0]?.customName).toBe(name);
});

test('a forgotten computer is listed as not paired', async ({ app, launchPaired }) => {
  await launchPaired();
  await app.openTab('Connect');
  await app.getButton('Options for Studio-PC').click();
  await app.getButton('Forget this computer').click();
  await app.getButton('Forget').click();
  await expect(app.getComputerRow('Studio-PC')).toContainText('Not paired');
});

test('a phone that looks offline shows the banner and still pairs', async ({ app, launch }) => {
  const plugin = await launch();
  await app.expectText('On Wi-Fi');
  await app.setOnline(false);
  await app.expectText('Join Wi-Fi or enable hotspot');
  await app.getComputerRow('Studio-PC').click();
  await app.enterCode(plugin.getCode());
  await app.expectConnected();
});

test('after 30 s of reconnecting the app returns to Connect', async ({
  app,
  page,
  launchPaired,
}) => {
  await page.clock.install();
  const plugin = await launchPaired({ sensors: 'scripted' });
  await plugin.stop();
  await app.expectText('Reconnecting…');
  await page.clock.runFor(30_000);

  await app.expectText("Can't reach computer");
  await expect(app.getComputerRow('Studio-PC')).toContainText('Offline');
});
