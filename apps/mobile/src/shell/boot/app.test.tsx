import path from 'node:path';

import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Profiler, type ReactNode } from 'react';
import { AppState, Dimensions, Keyboard } from 'react-native';

import type { Services } from '@shell/services';
import { DOCUMENT_KEY } from '@shell/storage/keys';

import { buildComputer, buildDocument } from '../../../../../test/support/documents';
import { FakeClock, flushPromises } from '../../../../../test/support/fakeClock';
import { FakeDevice, MemoryStore } from '../../../../../test/support/fakeDevice';
import { buildHello, FakePlugin } from '../../../../../test/support/fakePlugin';
import { fromDegrees, MotionScript } from '../../../../../test/support/motionScript';
import { ServicesProvider } from './ServicesProvider';

// The router's testing library mocks Reanimated, and that mock's shared values have no get().
jest.dontMock('react-native-reanimated');
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  __esModule: true,
}));

const ROUTES_DIRECTORY = path.join(__dirname, '../../app');

async function renderApp(initialUrl: string, overrides: Partial<Services> = {}) {
  const device = new FakeDevice();
  const plugin = new FakePlugin();
  const clock = new FakeClock();
  const services = device.createServices(clock, plugin.openSocket, overrides);
  const onCommit = jest.fn();
  const wrapper = ({ children }: { children: ReactNode }) => (
    <Profiler id="app" onRender={onCommit}>
      <ServicesProvider services={services}>{children}</ServicesProvider>
    </Profiler>
  );
  renderRouter(ROUTES_DIRECTORY, { initialUrl, wrapper });
  await act(flushPromises);
  return { device, plugin, clock, onCommit };
}

async function submitPairingCode() {
  await act(async () => router.navigate('/pair?ip=127.0.0.1&port=47800'));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Pairing code'), '0427'));
}

async function renderPairedApp() {
  const app = await renderApp('/');
  await submitPairingCode();
  const motion = new MotionScript();
  const turnPhone = (panDeg: number, durationSec: number) =>
    act(async () => app.device.feedSamples(motion.turnTo(fromDegrees(panDeg), durationSec)));
  await turnPhone(0, 1);
  return { ...app, turnPhone };
}

function activateByScreenReader(label: string) {
  return act(async () =>
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    }),
  );
}

test('a screen reader records a take, which ends in the toast', async () => {
  const { turnPhone } = await renderPairedApp();
  await activateByScreenReader('Record');
  await turnPhone(20, 2);
  await activateByScreenReader('Stop recording');
  expect(screen.getByText('Take saved · 2.0 s')).toBeOnTheScreen();
}, 240_000);

test('a slider has the role that lets VoiceOver adjust it', async () => {
  await renderPairedApp();
  const { role, accessibilityRole } = screen.getByLabelText('Frame').props;
  expect(role ?? accessibilityRole).toBe('adjustable');
});

test.each([
  ['hides the keyboard in landscape', { width: 844, height: 390 }, 1],
  ['keeps the keyboard in portrait', { width: 390, height: 844 }, 0],
])('a wrong pairing code %s', async (_name, size, expectedDismissCount) => {
  const { plugin } = await renderApp('/');
  plugin.unansweredTypes = ['pair'];
  await submitPairingCode();
  const window = { ...Dimensions.get('window'), ...size };
  const spies = [
    jest.spyOn(Dimensions, 'get').mockReturnValue(window),
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true),
    jest.spyOn(Keyboard, 'dismiss'),
  ];
  await act(async () => plugin.send({ t: 'denied', reason: 'code', left: 4 }));
  expect(Keyboard.dismiss).toHaveBeenCalledTimes(expectedDismissCount);
  spies.forEach((spy) => spy.mockRestore());
});

test('without broadcast, tapping an offline computer finds it at its new address', async () => {
  const document = buildDocument({ computers: [buildComputer(0)] });
  let pluginIp: string | null = null;
  const { plugin, clock } = await renderApp('/', {
    storage: new MemoryStore(new Map([[DOCUMENT_KEY, JSON.stringify(document)]])),
    network: { subscribe: () => jest.fn(), getIpAddress: async () => '192.168.1.2' },
    openDatagramSocket: async (onDatagram) => ({
      async send(_text, { ip }) {
        if (ip === pluginIp) {
          onDatagram(JSON.stringify(buildHello()), ip);
        }
      },
      close: jest.fn(),
    }),
  });
  plugin.isSilent = true;
  await act(() => clock.advance(10_000));
  pluginIp = '192.168.1.9';
  fireEvent.press(screen.getByText('Paired · Offline'));
  await act(() => clock.advance(10_000));
  expect(screen.getByText('Paired')).toBeOnTheScreen();
});

test('poses cause no render', async () => {
  const { turnPhone, plugin, onCommit } = await renderPairedApp();
  onCommit.mockClear();
  plugin.received = [];
  await turnPhone(90, 2);
  expect(plugin.getReceived('pose')).toHaveLength(120);
  expect(onCommit).not.toHaveBeenCalled();
});

test('a preview frame renders only the preview', async () => {
  const { plugin } = await renderPairedApp();
  const readControlProps = () =>
    ['Record', 'Recenter', 'Frame', /^Credit/].map((label) => screen.getByLabelText(label).props);
  const propsBefore = readControlProps();
  const uri = 'data:image/jpeg;base64,AAAA';
  await act(async () =>
    plugin.listener!.onBinary({
      byteLength: 3,
      readJpegDataUri: async () => uri,
      dispose: jest.fn(),
    }),
  );
  expect(screen.getByLabelText('Live preview').props.source).toEqual([{ uri }]);
  // A render creates new props objects.
  expect(readControlProps().filter((props, index) => props !== propsBefore[index])).toHaveLength(0);
});

test('the screen stays awake only on Camera', async () => {
  const { device } = await renderPairedApp();
  expect(device.isAwake).toBe(true);
  await act(async () => router.navigate('/account'));
  expect(device.isAwake).toBe(false);
});

test('the rotation is locked only during a take', async () => {
  const { device } = await renderPairedApp();
  await activateByScreenReader('Record');
  expect(device.isRotationLocked).toBe(true);
  await activateByScreenReader('Stop recording');
  expect(device.isRotationLocked).toBe(false);
});

test('backgrounding the app commits the take', async () => {
  const addListener = jest.spyOn(AppState, 'addEventListener').mockClear();
  const { turnPhone } = await renderPairedApp();
  await activateByScreenReader('Record');
  await turnPhone(20, 1);
  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('background')));
  expect(screen.getByText('Take saved · 1.0 s')).toBeOnTheScreen();
});

test('without providers, Account says that ads and purchases are unavailable', async () => {
  await renderApp('/account', { rewardedAds: null, billing: null });
  expect(screen.getByText('Ads are unavailable in this version.')).toBeOnTheScreen();
  expect(screen.getByText('Purchases are unavailable in this version.')).toBeOnTheScreen();
});

test('a screen that throws shows the error screen', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const isReady = () => {
    throw new Error('The ad provider crashed.');
  };
  await renderApp('/', { rewardedAds: { isReady, show: jest.fn() } });
  await act(async () => router.navigate('/account'));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  logError.mockRestore();
});
