import { expect, type Page } from '@playwright/test';

import type { ImuSample } from '@motion/types';
import { clamp } from '@shared/math';
import type { AppDocument } from '@shell/document/schema';
import { DOCUMENT_KEY } from '@shell/storage/keys';

import { buildDocument, type DocumentOverrides } from '../../support/documents';
import { MotionScript } from '../../support/motionScript';

declare global {
  var feedSamples: ((samples: ImuSample[]) => void) | undefined;
}

export interface OpenOptions {
  path?: string;
  /** Without a relay, no datagram can be sent. */
  relayPort?: number;
  /** Stored before the first load. A string is stored as it is. */
  document?: DocumentOverrides | string;
  /** `scripted` sensors report only what the test feeds. The default follows drags and keys. */
  sensors?: 'scripted' | 'missing';
}

/** Runs in the page, before the app. */
function configurePage({
  relayPort,
  sensors,
  documentKey,
  documentText,
}: Pick<OpenOptions, 'relayPort' | 'sensors'> & { documentKey: string; documentText?: string }) {
  const services = { ...globalThis.dollyhandTest?.services };
  globalThis.dollyhandTest = { relayPort, services };
  if (relayPort === undefined) {
    Object.assign(services, {
      async openDatagramSocket() {
        throw new Error('Datagrams are blocked.');
      },
    });
  }
  if (sensors) {
    services.motionSensors = {
      async isAvailable() {
        return sensors === 'scripted';
      },
      subscribe(listener) {
        globalThis.feedSamples = (samples) => samples.forEach((sample) => listener(sample));
        return () => (globalThis.feedSamples = undefined);
      },
    };
  }
  if (documentText !== undefined && !sessionStorage.getItem('isSeeded')) {
    sessionStorage.setItem('isSeeded', 'true');
    localStorage.setItem(documentKey, documentText);
  }
}

/** Operates the app as a user does, through roles and visible text. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async open({ path = '/', relayPort, document, sensors }: OpenOptions = {}) {
    const documentText =
      typeof document === 'object' ? JSON.stringify(buildDocument(document)) : document;
    await this.page.addInitScript(configurePage, {
      relayPort,
      sensors,
      documentKey: DOCUMENT_KEY,
      documentText,
    });
    await this.page.goto(`${process.env.APP_URL}${path}`);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getSwitch(name: string) {
    return this.page.getByRole('switch', { name });
  }

  getSlider(name: string) {
    return this.page.getByRole('slider', { name });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getBadge(name: 'Credit' | 'Latency' | 'Tracking') {
    return this.page.getByRole('group', { name: `${name}:` }).locator('> :last-child');
  }

  getComputerRow(name: string) {
    return this.page.getByRole('button').filter({ hasText: name });
  }

  getPreview() {
    return this.page.getByRole('img', { name: 'Live preview' }).last();
  }

  /** The preview scaled down to 16 × 9, as a data URI. */
  readPreviewPixels() {
    return this.getPreview().evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      const canvas = Object.assign(document.createElement('canvas'), { width: 16, height: 9 });
      canvas.getContext('2d')!.drawImage(image, 0, 0, 16, 9);
      return canvas.toDataURL();
    });
  }

  async expectText(text: string | RegExp) {
    await expect(this.getText(text)).toBeVisible();
  }

  async openTab(name: 'Connect' | 'Camera' | 'Account') {
    await this.page.getByRole('tab', { name }).click();
  }

  async enterCode(code: string) {
    await this.page.getByRole('textbox', { name: 'Pairing code' }).fill(code);
  }

  async submitAddress(ip: string, port?: string | number) {
    await this.page.getByRole('textbox', { name: 'IP address' }).fill(ip);
    if (port !== undefined) {
      await this.page.getByRole('textbox', { name: 'Port' }).fill(String(port));
    }
    await this.getButton('Connect').click();
  }

  async connectManually(port: number) {
    await this.getButton('Manual connection').click();
    await this.submitAddress('127.0.0.1', port);
  }

  async pairManually(port: number, code: string) {
    await this.connectManually(port);
    await this.enterCode(code);
    await this.expectConnected();
  }

  async expectConnected() {
    await expect(this.getBadge('Latency')).toHaveText(/^\d+ ms$/);
    await expect(this.getSlider('Frame')).toBeVisible();
  }

  async feedSamples(samples: ImuSample[]) {
    await this.page.evaluate((text) => feedSamples!(JSON.parse(text)), JSON.stringify(samples));
  }

  /** Feeds scripted sensors their first second, and returns the script to continue. */
  async startMotion() {
    const motion = new MotionScript();
    await this.feedSamples(motion.holdStill(1));
    return motion;
  }

  async selectCamera(name: string) {
    await this.getButton(/^Camera:/).click();
    await this.page.getByRole('radio', { name }).click();
  }

  /** Ends on Camera. */
  async buyPro() {
    await this.openTab('Account');
    await this.getButton(/^Buy Ad-Free/).click();
    await this.expectText('Pro is active');
    await this.openTab('Camera');
  }

  async pressRecord() {
    await expect(this.getButton('Record')).toBeEnabled();
    await this.getButton('Record').hover();
    await this.page.mouse.down();
  }

  /** The page feeds `samples` right after the press, so a slow machine cannot starve the take. */
  async pressRecordAndFeed(samples: ImuSample[]) {
    const feeding = await this.page.evaluateHandle(
      (text) => ({
        done: new Promise((resolve) =>
          addEventListener('pointerdown', () => setTimeout(resolve), true),
        ).then(() => feedSamples!(JSON.parse(text))),
      }),
      JSON.stringify(samples),
    );
    await this.pressRecord();
    await feeding.evaluate(({ done }) => done);
  }

  async releaseRecord() {
    await this.page.mouse.up();
  }

  async recordTake(samples: ImuSample[]) {
    await this.pressRecordAndFeed(samples);
    await this.releaseRecord();
    await this.expectText('Take saved');
  }

  /** Taps the slider's track at `fraction` of its length. */
  async setSlider(name: string, fraction: number) {
    const slider = this.getSlider(name);
    await slider.hover();
    const { width, height } = (await slider.boundingBox())!;
    const x = clamp(width * fraction, 1, width - 1);
    await slider.click({ position: { x, y: height / 2 } });
  }

  async setSmoothing(percent: 0 | 100) {
    await this.getButton('Lens').click();
    await this.setSlider('Smoothing', percent / 100);
    await expect(this.getSlider('Smoothing')).toHaveAttribute('aria-valuetext', `${percent}%`);
    await this.getButton('Lens').click();
  }

  async readDocument(): Promise<AppDocument> {
    return this.page.evaluate((key) => JSON.parse(localStorage.getItem(key)!), DOCUMENT_KEY);
  }

  /** Changes the network state that the app sees. Loopback sockets stay open. */
  async setOnline(isOnline: boolean) {
    await this.page.evaluate(
      (type) => dispatchEvent(new Event(type)),
      isOnline ? 'online' : 'offline',
    );
  }
}
